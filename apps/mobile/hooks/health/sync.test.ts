import { dogsApi } from '@dos/core/api/dogs';
import { healthApi } from '@dos/core/api/health';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { refresh } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { expireSession, resumeSession } from '@/stores/account/session-lifecycle';
import { useHealthQueue } from '@/stores/health/queue';
import { FakeRefusal } from '@/test/fake-server';
import { entryOf, launchApp, serveRecord } from '@/test/health';
import { server, signIn } from '@/test/phone';
import { discardRefused, queueAdd, queueChange, queueDelete } from './edits';

beforeEach(() => signIn());

const queued = () => useHealthQueue.getState().edits;
const drained = () => waitFor(() => expect(queued()).toEqual([]));
const writes = () => server.requests.filter(({ method }) => method !== 'GET');
const change = (entry, fields) => act(() => queueChange('rex', entry, { ...entry, ...fields }));

function setOffline(isOffline) {
  server.isOffline = isOffline;
  return act(async () => noteReachability(!isOffline));
}

/** Answers the next call with `first`, and later ones as usual. */
function once(name, answers, first) {
  server.on(healthApi[name], jest.fn(answers[name]).mockImplementationOnce(first));
}

it('sends an entry that was added offline exactly once, after a restart', async () => {
  const { entries } = serveRecord(entryOf('old'));
  const first = await launchApp();
  await setOffline(true);
  act(() => queueAdd('rex', entryOf('new')));
  first.unmount();

  await resumeSession();
  const { result } = await launchApp();
  expect(result.current.data).toMatchObject([{ id: 'old' }, { id: 'new', isPending: true }]);
  await setOffline(false);
  await drained();
  expect([...entries.keys()]).toEqual(['old', 'new']);
  expect(writes()).toHaveLength(1);
});

it('leaves nothing of an entry that was added, edited and deleted offline', async () => {
  const { entries } = serveRecord();
  const { result } = await launchApp();
  await setOffline(true);
  act(() => queueAdd('rex', entryOf('a')));
  change(entryOf('a'), { notes: 'Sore leg' });
  act(() => queueDelete('rex', entryOf('a')));
  await setOffline(false);
  await drained();

  expect([entries.size, result.current.data]).toEqual([0, []]);
  expect(writes().map(({ method }) => method)).toEqual(['DELETE']);
});

it('sends an edit made while the add is in flight after it, with only its own fields', async () => {
  const { answers, entries } = serveRecord();
  const { result } = await launchApp();
  let reply;
  once(
    'create',
    answers,
    (request) => new Promise((r) => (reply = () => r(answers.create(request)))),
  );
  act(() => queueAdd('rex', entryOf('a')));
  change(entryOf('a'), { notes: 'Sore leg' });
  expect(writes()).toHaveLength(1);
  reply();
  await drained();

  expect(writes()[1].body).toEqual({
    notes: 'Sore leg',
    base: { notes: null },
    editId: expect.any(String),
  });
  expect(entries.get('a').notes).toBe('Sore leg');
  await waitFor(() => expect(result.current.data).toMatchObject([{ notes: 'Sore leg' }]));
});

it.each([
  ['create', () => queueAdd('rex', entryOf('b')), ['a', 'b']],
  ['update', () => queueChange('rex', entryOf('a'), entryOf('a', { title: 'c' })), ['c']],
  ['remove', () => queueDelete('rex', entryOf('a')), []],
])('repeats the same %s when its reply is lost', async (name, edit, titles) => {
  const { answers, entries } = serveRecord(entryOf('a'));
  await launchApp();
  once(name, answers, (request) => {
    answers[name](request);
    throw new TypeError('Network request failed');
  });
  await act(async () => edit());
  await setOffline(false);
  await drained();

  expect(writes()).toEqual([writes()[0], writes()[0]]);
  expect([...entries.values()].map(({ title }) => title)).toEqual(titles);
});

it('lets go of an add whose entry another carer has deleted since', async () => {
  serveRecord();
  const { result } = await launchApp();
  server.on(healthApi.create, new FakeRefusal('already_deleted'));
  act(() => queueAdd('rex', entryOf('a')));
  await drained();
  expect(result.current.data).toEqual([]);
});

it.each(['internal', 'rate_limited'])('tries again, in order, after %s', async (code) => {
  const { answers } = serveRecord();
  await launchApp();
  await setOffline(true);
  once('create', answers, () => new FakeRefusal(code));
  act(() => ['a', 'b'].forEach((id) => queueAdd('rex', entryOf(id))));
  await setOffline(false);
  await drained();
  expect(writes().map(({ body }) => body.id)).toEqual(['a', 'a', 'b']);
});

it('does not lose an acknowledged entry to a read that began before it', async () => {
  const { answers } = serveRecord();
  const { result } = await launchApp();
  const replies = [];
  server.on(healthApi.list, (request) => {
    const page = answers.list(request);
    return new Promise((resolve) => replies.push(() => resolve(page)));
  });
  act(() => void refresh(healthApi.list));
  act(() => queueAdd('rex', entryOf('a')));
  await drained();
  await act(async () => replies[0]());

  await waitFor(() => expect(result.current.expected).toMatchObject([{ id: 'a' }]));
  replies.forEach((reply) => reply());
});

it('flags a refused edit, syncs the next, and sends the fix in its place', async () => {
  const { answers, entries } = serveRecord(entryOf('a'));
  const { result } = await launchApp();
  await setOffline(true);
  once('update', answers, () => new FakeRefusal('invalid', 'Check the date.'));
  change(entryOf('a'), { nextDueDate: '2026-04-01', notes: 'Kept' });
  act(() => queueAdd('rex', entryOf('b')));
  await setOffline(false);
  await waitFor(() => expect(queued()).toHaveLength(1));

  expect(entries.has('b')).toBe(true);
  expect(result.current.data[0]).toMatchObject({ notes: 'Kept', problem: 'Check the date.' });
  expect(result.current.badge).toBe(1);
  change(entryOf('a'), { notes: 'Kept', nextDueDate: '2026-09-01' });
  await drained();
  expect(entries.get('a')).toMatchObject({ nextDueDate: '2026-09-01', notes: 'Kept' });
});

it('keeps refused text when access is lost, and nothing else of the record', async () => {
  const { takeAway } = serveRecord(entryOf('private'));
  const { result } = await launchApp();
  takeAway();
  act(() => queueAdd('rex', entryOf('mine')));
  await waitFor(() => expect(result.current.hasLostAccess).toBe(true));

  expect(result.current.data).toMatchObject([{ id: 'mine', problem: expect.any(String) }]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('private');
  act(() => discardRefused('mine'));
  expect(queued()).toEqual([]);
});

it('keeps the queue through a 401, and from any other account', async () => {
  const { entries, answers } = serveRecord();
  const first = await launchApp();
  once('create', answers, () => new FakeRefusal('unauthenticated'));
  await act(async () => queueAdd('rex', entryOf('a')));
  first.unmount();

  await signIn({ id: 'someone-else' });
  const other = await launchApp();
  await act(() => refresh(dogsApi.mine));
  expect([other.result.current.data, writes().length]).toEqual([[], 1]);
  other.unmount();

  await expireSession();
  await signIn();
  await launchApp();
  await drained();
  expect([...entries.keys()]).toEqual(['a']);
});

it('reads every page of a long record', async () => {
  serveRecord(...Array.from({ length: 120 }, (_, index) => entryOf(`e${index}`)));
  expect((await launchApp()).result.current.data).toHaveLength(120);
});
