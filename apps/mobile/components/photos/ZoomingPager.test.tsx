import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ZoomingPager } from './ZoomingPager';

jest.useFakeTimers();

const urls = ['a', 'b', 'c', 'd'].map((name) => `file:///${name}.jpg`);
const loaded = () => [
  ...new Set(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)),
];
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

it('loads the photo in view and its neighbours, and follows the buttons', async () => {
  const onIndexChange = jest.fn();
  render(<ZoomingPager urls={urls} index={0} onIndexChange={onIndexChange} />);
  await settle();
  expect(loaded()).toEqual(urls.slice(0, 2));

  screen.rerender(<ZoomingPager urls={urls} index={3} onIndexChange={onIndexChange} />);
  await settle();
  expect(loaded()).toEqual(urls.slice(2));
  expect(onIndexChange).toHaveBeenLastCalledWith(3);
});
