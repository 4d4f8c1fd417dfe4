import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Alert } from 'react-native';
import { DeleteDogButton } from '@/components/dogs/editor/DeleteDogButton';
import { FocusPicker } from '@/components/photos/FocusPicker';
import { renderScreen } from '@/test/phone';
import { Tappable } from './Tappable';

let now = 0;
beforeEach(() => (now += 10_000));

function tap(name, { after = 150, x = 200, y = 300 } = {}) {
  now += after;
  const nativeEvent = { pageX: x, pageY: y, timestamp: now };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

function Queue() {
  const [names, setNames] = useState(['Rex', 'Bella', 'Pip', 'Moss']);
  return names.map((name) => (
    <Tappable
      key={name}
      aria-label={name}
      onPress={() => setNames(names.filter((other) => other !== name))}
    />
  ));
}
const left = () => screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);

it('ignores further taps on whatever slid under the finger, until there is a pause', () => {
  render(<Queue />);
  tap('Rex');
  tap('Bella', { after: 300, x: 208, y: 310 });
  tap('Bella', { after: 300 });
  expect(left()).toEqual(['Bella', 'Pip', 'Moss']);
  tap('Bella', { after: 500 });
  expect(left()).toEqual(['Pip', 'Moss']);
});

it('takes quick taps on neighbouring controls, and quick presses from a screen reader', () => {
  render(<Queue />);
  tap('Rex');
  tap('Bella', { after: 50, y: 344 });
  for (const name of ['Pip', 'Moss']) {
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { target: 1 } });
  }
  expect(left()).toEqual([]);
});

it('counts every tap on a repeatable control', () => {
  const zoom = jest.fn();
  render(<Tappable aria-label="Zoom in" repeatable onPress={zoom} />);
  tap('Zoom in');
  tap('Zoom in');
  expect(zoom).toHaveBeenCalledTimes(2);
});

it('keeps the second tap from a repeatable control that slid under the finger', () => {
  const zoom = jest.fn();
  render(
    <>
      <Tappable aria-label="Open map" onPress={() => {}} />
      <Tappable aria-label="Zoom in" repeatable onPress={zoom} />
    </>,
  );
  tap('Open map');
  tap('Zoom in');
  expect(zoom).not.toHaveBeenCalled();
});

it('moves a focal point one step for each quick tap on an arrow', () => {
  const onChange = jest.fn();
  render(<FocusPicker url="file:///rex.jpg" focus={{ x: 0.5, y: 0.5 }} onChange={onChange} />);
  for (let count = 0; count < 3; count++) tap(/left/i);
  expect(onChange).toHaveBeenCalledTimes(3);
});

it('asks once after a double tap on Delete', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  renderScreen(() => <DeleteDogButton dog={{ id: 'rex', name: 'Rex' }} />);
  await act(async () => {
    tap(/^Delete/);
    tap(/^Delete/);
  });
  expect(alert).toHaveBeenCalledTimes(1);
});
