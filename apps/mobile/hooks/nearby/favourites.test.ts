import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { FakeRefusal } from '@/test/fake-server';
import { neighbour, pageOf } from '@/test/neighbours';
import { Providers, server, signIn } from '@/test/phone';
import { setFavourite, useHeartWishes } from './favourites';
import { useFavourites, useIsFavourite } from './use-favourites';
import { useNearbyDogs } from './use-nearby-dogs';

const rex = neighbour(1, 'Rex');

function gate() {
  let open;
  return {
    passed: new Promise((resolve) => (open = resolve)),
    open: (value) => act(async () => open(value)),
  };
}

async function watchRex() {
  await signIn();
  const { result } = renderHook(
    () => {
      const list = useNearbyDogs();
      const listed = list.data?.[0] ?? rex;
      return { list: { ...list }, heart: useIsFavourite(listed), favourites: useFavourites().data };
    },
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current.list.data && result.current.favourites).toBeDefined());
  return result;
}

const tap = (isFavourite) => act(async () => void setFavourite(rex, isFavourite));
const settled = () => waitFor(() => expect(useHeartWishes.getState()[rex.id]).toBeUndefined());
const writes = () =>
  server.requests.map(({ method }) => method).filter((method) => method !== 'GET');

it.each([
  [5, ['PUT'], true],
  [6, ['PUT', 'DELETE'], false],
])('ends on the last of %i quick taps, one write at a time', async (taps, sent, outcome) => {
  const reply = gate();
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(favouritesApi.add, () => reply.passed);
  server.on(favouritesApi.remove);
  const result = await watchRex();

  for (let count = 0; count < taps; count++) {
    await tap(count % 2 === 0);
    expect(result.current.heart).toBe(count % 2 === 0);
  }
  expect(writes()).toEqual(['PUT']);
  await reply.open();
  await settled();

  expect(writes()).toEqual(sent);
  await waitFor(() => expect(result.current.list.data[0].isFavourite).toBe(outcome));
});

it('falls back to what the server last accepted', async () => {
  const reply = gate();
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(favouritesApi.add, () => reply.passed);
  server.on(favouritesApi.remove, new FakeRefusal('rate_limited'));
  const result = await watchRex();
  server.on(favouritesApi.list, pageOf({ ...rex, isFavourite: true }));

  await tap(true);
  await tap(false);
  await reply.open();
  await settled();

  await waitFor(() => expect(result.current.heart).toBe(true));
  expect(result.current.favourites.map(({ name }) => name)).toEqual(['Rex']);
});

it('keeps a heart that was tapped while the next page was loading', async () => {
  server.on(favouritesApi.add);
  const nextPage = gate();
  server.on(nearbyApi.dogs, ({ query }) =>
    query.cursor ? nextPage.passed : { items: [rex], nextCursor: 'next' },
  );
  const result = await watchRex();

  await act(async () => void result.current.list.fetchNextPage());
  await tap(true);
  await nextPage.open(pageOf(neighbour(2, 'Bella')));
  await settled();

  await waitFor(() => expect(result.current.list.data).toHaveLength(2));
  expect(result.current.heart).toBe(true);
});

it('sends an un-heart at once, although a read that began before the heart is still on its way', async () => {
  server.on(favouritesApi.add);
  server.on(favouritesApi.remove);
  const nextPage = gate();
  server.on(nearbyApi.dogs, ({ query }) =>
    query.cursor ? nextPage.passed : { items: [rex], nextCursor: 'next' },
  );
  const result = await watchRex();

  await act(async () => void result.current.list.fetchNextPage());
  await tap(true);
  await tap(false);
  await waitFor(() => expect(writes()).toEqual(['PUT', 'DELETE']));

  await nextPage.open(pageOf(neighbour(2, 'Bella')));
  await waitFor(() => expect(result.current.list.data).toHaveLength(2));
  expect(result.current.heart).toBe(false);
});
