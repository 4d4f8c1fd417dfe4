import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';

function openPicker(name) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  fireEvent.press(screen.getByRole('button', { name }));
  return Platform.OS === 'android'
    ? open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

it("gives the day picked in the system's picker, whatever the hour", () => {
  const onChange = jest.fn();
  render(<DateField label="Born" value="2020-07-22" max="2027-01-06" onChange={onChange} />);
  const picker = openPicker('Born, 22 July 2020');
  picker.onValueChange({}, new Date(2021, 2, 4, 23, 59));

  expect(picker.value.getDate()).toBe(22);
  expect(picker.maximumDate).toEqual(new Date(2027, 0, 6, 23, 59, 59));
  expect(onChange).toHaveBeenLastCalledWith('2021-03-04');
});

it('gives a time of day', () => {
  const onChange = jest.fn();
  render(<DateField label="Time" mode="time" value="" onChange={onChange} />);
  openPicker('Time, Choose').onValueChange({}, new Date(2027, 0, 6, 7, 5));

  expect(onChange).toHaveBeenLastCalledWith('07:05');
});
