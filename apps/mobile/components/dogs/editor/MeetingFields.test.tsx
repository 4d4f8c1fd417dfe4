import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { MeetingFields } from './MeetingFields';

const FEMALE = { sex: 'female', isNeutered: null, inSeasonUntil: null, meetsDogsFrom: null };

function Form({ start }) {
  const [value, setValue] = useState({ ...FEMALE, ...start });
  return <MeetingFields value={value} onChange={(change) => setValue({ ...value, ...change })} />;
}

const seasonSwitch = () => screen.queryByLabelText('In season');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

it("offers a season of three weeks, and takes another end from the system's picker", () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  render(<Form />);
  fireEvent(seasonSwitch(), 'valueChange', true);
  fireEvent.press(screen.getByRole('button', { name: 'In season until, 31 January 2027' }));
  const picker =
    Platform.OS === 'android'
      ? open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.minimumDate).toEqual(new Date(2027, 0, 10));

  act(() => picker.onValueChange({}, new Date(2027, 0, 10)));
  expect(screen.getByRole('button', { name: 'In season until, 10 January 2027' })).toBeTruthy();
});

it('shows dates that have lapsed as switched off', () => {
  render(<Form start={{ inSeasonUntil: '2027-01-09', meetsDogsFrom: '2027-01-10' }} />);
  expect(seasonSwitch()).toBeTruthy();
  expect(screen.queryByRole('button', { name: /January 2027/ })).toBeNull();
});

it.each([{ sex: 'male' }, { isNeutered: true }])('does not ask %j about a season', (start) => {
  render(<Form start={start} />);
  expect(seasonSwitch()).toBeNull();
});
