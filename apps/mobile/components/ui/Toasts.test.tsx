import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { showToast } from '@/lib/toast';
import { Providers } from '@/test/phone';
import { Sheet } from './Sheet';

const sheet = (
  <Sheet visible title="Sheet" onClose={() => {}}>
    {null}
  </Sheet>
);

beforeEach(() => void jest.useFakeTimers({ advanceTimers: false }));
afterEach(() => void jest.useRealTimers());

it('draws on an open sheet, also after a toast behind it has timed out', async () => {
  render(<></>, { wrapper: Providers });
  act(() => showToast('Earlier'));
  screen.rerender(sheet);
  await act(() => jest.advanceTimersByTimeAsync(6000));
  act(() => showToast('Refused'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Refused')).toBeOnTheScreen();
});

it.each([
  [0, 1],
  [2000, 0],
])('keeps a toast whose sheet closes only if it is unread (%i ms old)', async (age, count) => {
  render(<></>, { wrapper: Providers });
  screen.rerender(sheet);
  act(() => showToast('Saved'));
  await act(() => jest.advanceTimersByTimeAsync(age));
  screen.rerender(<></>);
  expect(screen.queryAllByText('Saved')).toHaveLength(count);
});
