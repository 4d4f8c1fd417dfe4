import { act, render, screen } from '@testing-library/react-native';
import { FocusPicker } from './FocusPicker';

it('keeps the point at the edge when the finger slides onto another view', () => {
  const onChange = jest.fn();
  render(<FocusPicker url="file:///photo" focus={{ x: 0.5, y: 0.5 }} onChange={onChange} />);
  const send = (handler, nativeEvent) =>
    act(() => void screen.UNSAFE_getAllByProps({ role: 'img' })[0].props[handler]({ nativeEvent }));

  send('onLayout', { layout: { width: 200, height: 100 } });
  send('onResponderGrant', { pageX: 70, pageY: 350, locationX: 50, locationY: 50 });
  send('onResponderMove', { pageX: 120, pageY: 420, locationX: 8, locationY: 4 });
  expect(onChange.mock.calls).toEqual([[{ x: 0.25, y: 0.5 }], [{ x: 0.5, y: 1 }]]);
});
