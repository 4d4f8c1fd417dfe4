import { onlineManager } from '@tanstack/react-query';
import { exchange } from './client';
import { noteReachability } from './connection';
import { OfflineError } from './failures';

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

describe('while offline', () => {
  const answered = (text) => exchange(async () => ({ status: 200, text }));
  const lost = () => exchange(() => Promise.reject(new TypeError('Network request failed')));
  let changes;
  let unsubscribe;

  beforeEach(() => {
    noteReachability(false);
    changes = [];
    unsubscribe = onlineManager.subscribe((isOnline) => changes.push(isOnline));
  });
  afterEach(() => unsubscribe());

  it('comes back on a reply to a later request, but not to one sent beside a failure', async () => {
    await Promise.allSettled([lost(), answered('{}')]);
    expect(changes).toEqual([]);
    await answered('{}');
    expect(changes).toEqual([true]);
  });

  it("does not come back, even for a moment, on a captive portal's page", async () => {
    await expect(answered('<html>')).rejects.toThrow(OfflineError);
    expect(changes).toEqual([]);
  });
});
