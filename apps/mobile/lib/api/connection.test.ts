import { onlineManager } from '@tanstack/react-query';
import { noteReachability } from './connection';

/** Like a phone's: a request waits for one of five connections, and holds it until it ends. */
function installNetwork() {
  const network = { isUp: false, hung: 0 };
  globalThis.fetch = (_url, { signal } = {}) =>
    new Promise((resolve, reject) => {
      if (network.isUp && network.hung < 5) return resolve({ ok: true, text: async () => '' });
      network.hung += 1;
      signal?.addEventListener('abort', () => {
        network.hung -= 1;
        reject(new Error('Aborted'));
      });
    });
  return network;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gives up on hung probes, comes back online, and stays so as the last of them end', async () => {
  const network = installNetwork();
  noteReachability(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(network.hung).toBe(3);

  const changes = [];
  onlineManager.subscribe((isOnline) => changes.push(isOnline));
  network.isUp = true;
  await jest.advanceTimersByTimeAsync(2000);
  expect(changes).toEqual([true]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([changes, network.hung]).toEqual([[true], 0]);
});
