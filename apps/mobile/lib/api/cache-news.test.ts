import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { editQuery, refreshQuery } from './cache-news';
import { queryClient } from './query-client';

const tick = () => new Promise((resolve) => setTimeout(resolve));

/** A read on screen whose replies arrive when the test says so. */
function watch(options = {}) {
  const pending = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['record'],
    queryFn: () => new Promise((resolve) => pending.push(resolve)),
    staleTime: 60_000,
    ...options,
  });
  const close = observer.subscribe(() => {});
  const answer = (index, reply) => (pending[index](reply), tick());
  return { query: observer.getCurrentQuery(), pending, answer, close };
}

afterEach(() => queryClient.clear());

it('makes an edit again on a reply that set out before it', async () => {
  const { query, answer } = watch();
  editQuery(query, (names) => names.filter((name) => name !== 'gone'));
  await answer(0, ['kept', 'gone']);
  expect(query.state.data).toEqual(['kept']);

  void refreshQuery(query);
  await answer(1, ['kept', 'gone']);
  expect(query.state.data).toEqual(['kept', 'gone']);
});

it('answers any number of changes during a read with one more read', async () => {
  const { query, pending, answer } = watch();
  for (let count = 0; count < 50; count++) void refreshQuery(query);
  expect(pending).toHaveLength(1);

  await answer(0, 'old');
  await answer(1, 'new');
  expect([query.state.data, pending.length]).toEqual(['new', 2]);
});

it('leaves a closed screen for its next visit, also when its last read lands late', async () => {
  const { query, pending, answer, close } = watch();
  close();
  void refreshQuery(query);
  await answer(0, 'old');
  expect([query.state.isInvalidated, pending.length]).toEqual([true, 1]);
});

it.each([
  ['a reconnect', (isBack) => onlineManager.setOnline(isBack)],
  ['a return to the foreground', (isBack) => focusManager.setFocused(isBack)],
])('fetches again after %s, past a read that hangs, but not what never changes', async (_, set) => {
  const [fresh, fixed] = [watch(), watch({ queryKey: ['tile'], staleTime: Infinity })];
  const hanging = watch({ queryKey: ['hanging'] });
  await Promise.all([fresh.answer(0, 'old'), fixed.answer(0, 'tile')]);
  set(false);
  set(true);

  await Promise.all([fresh.answer(1, 'new'), hanging.answer(1, 'new')]);
  expect([fresh.query.state.data, hanging.query.state.data]).toEqual(['new', 'new']);
  expect(fixed.pending).toHaveLength(1);
});
