import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { resumeSession } from '@/stores/account/session-lifecycle';
import { entryOf, launchApp, serveRecord } from '@/test/health';
import { server, signIn } from '@/test/phone';
import { cacheEntry, cachedRecord } from './records';

beforeEach(() => signIn());

/** Each takes about 100 KB. */
const bulkyEntries = (length) =>
  Array.from({ length }, (_, index) => entryOf(`e${index}`, { notes: 'x'.repeat(100_000) }));

async function recordRowSizes() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/:id/health'));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value.length);
}

async function restartOffline(app) {
  app.unmount();
  server.isOffline = true;
  await resumeSession();
}

it('keeps a record of 3 MB in parts, and reads it offline after a restart', async () => {
  serveRecord(...bulkyEntries(30));
  const app = await launchApp();
  expect(app.result.current.isKeptOnPhone).toBe(true);
  expect(Math.max(...(await recordRowSizes()))).toBeLessThan(1_900_000);

  await restartOffline(app);
  expect(cachedRecord('rex').map(({ notes }) => notes.length)).toEqual(Array(30).fill(100_000));
});

it('leaves no part behind when the record shrinks', async () => {
  const entries = bulkyEntries(7);
  serveRecord(...entries);
  const app = await launchApp();
  expect(await recordRowSizes()).toHaveLength(2);

  await act(async () => entries.slice(1).forEach(({ id }) => cacheEntry('rex', id, null)));
  expect(await recordRowSizes()).toHaveLength(1);
  await restartOffline(app);
  expect(cachedRecord('rex').map(({ id }) => id)).toEqual(['e0']);
});

it('says so when a record would crowd out the queue and the drafts', async () => {
  serveRecord(...bulkyEntries(45));
  const { result } = await launchApp();
  await waitFor(() => expect(result.current.isKeptOnPhone).toBe(false));
  expect([result.current.data.length, await recordRowSizes()]).toEqual([45, []]);
});
