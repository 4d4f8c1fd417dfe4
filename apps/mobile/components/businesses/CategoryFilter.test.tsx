import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { CategoryFilter } from './CategoryFilter';

it('offers the categories in a menu in large text, which leaves the map its room', () => {
  const window = Dimensions.get('window');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, fontScale: 2 });
  const onChange = jest.fn();
  render(<CategoryFilter value={undefined} onChange={onChange} />);
  expect(screen.queryByRole('radio')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Category, All services' }));
  fireEvent.press(screen.getByRole('button', { name: 'Vet' }));
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  expect(onChange.mock.calls).toEqual([['vet']]);
});
