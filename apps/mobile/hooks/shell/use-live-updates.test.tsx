import { profileApi } from '@dos/core/api/account/profile';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { chatApi } from '@dos/core/api/chat';
import { dogsApi } from '@dos/core/api/dogs';
import { healthApi } from '@dos/core/api/health';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { walksApi } from '@dos/core/api/walks';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAccountQuery } from '@/hooks/account/use-account';
import { useApiPages } from '@/hooks/api/use-api';
import { useListingSearch } from '@/hooks/businesses/use-listings';
import { useConversation, useConversations } from '@/hooks/chat/use-chat';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { useHealthDues } from '@/hooks/health/use-health-reminders';
import { useNearbyDogs } from '@/hooks/nearby/use-nearby-dogs';
import { useWalkQuery } from '@/hooks/walks/use-walks';
import { request } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { FakeRefusal } from '@/test/fake-server';
import { entryOf, rex, serveRecord } from '@/test/health';
import { neighbour, pageOf } from '@/test/neighbours';
import { Providers, acceptSocket, account, server, signIn } from '@/test/phone';
import { useLiveUpdates } from './use-live-updates';

const settled = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
const hear = (subject, id) =>
  act(async () => server.sockets.at(-1).emit({ type: 'changed', subject, id }));

async function show(useScreen, wrapper = Providers) {
  const { result } = renderHook(() => (useLiveUpdates(), useScreen()), { wrapper });
  await acceptSocket();
  await settled();
  return result;
}

async function readsDuring(action) {
  const before = server.requests.length;
  await action();
  await settled();
  return server.requests.slice(before).map(({ path }) => path);
}

beforeEach(() => signIn());

it("sets the reminder for a co-carer's new vaccination, with one read", async () => {
  const { entries } = serveRecord();
  const dues = await show(useHealthDues);
  await waitFor(() => expect(server.requestsTo(healthApi.list)).not.toEqual([]));
  await settled();

  entries.set('Rabies', entryOf('Rabies', { nextDueDate: '2099-01-01' }));
  expect(await readsDuring(() => hear('health', 'another-dog'))).toEqual([]);
  expect(await readsDuring(() => hear('health', rex.id))).toEqual(['/dogs/rex/health']);
  await waitFor(() => expect(dues.current).toMatchObject([{ title: 'Rabies' }]));
});

it('takes away a dog that is no longer cared for, without any notification', async () => {
  const { takeAway } = serveRecord();
  const dogs = await show(() => useMyDogs().data?.items);
  takeAway();
  await hear('dog', rex.id);
  await waitFor(() => expect(dogs.current).toEqual([]));
});

it('fetches the open walk that someone joined or left, and no other', async () => {
  server.on(walksApi.read, new FakeRefusal('unavailable'));
  await show(() => [useWalkQuery('one'), useWalkQuery('two')]);
  expect(await readsDuring(() => hear('walk', 'two'))).toEqual(['/walks/two']);
});

it('does not bring a blocked chat back from the list that still holds it', async () => {
  const chat = {
    id: 'chat',
    person: { id: 'friend', displayName: 'Owner B', avatarUrl: null },
    lastMessage: null,
    unreadCount: 0,
    memberIds: [],
    isOpen: true,
    lastMessageAt: null,
  };
  server.on(chatApi.list, pageOf(chat));
  server.on(chatApi.read, chat);
  const shown = await show(() => (useConversations(), { ...useConversation('chat') }));
  await waitFor(() => expect(shown.current.data).toBeDefined());

  server.on(chatApi.read, new FakeRefusal('not_found'));
  server.on(chatApi.list, new FakeRefusal('unavailable'));
  await hear('conversation', 'chat');
  await waitFor(() => expect(shown.current.error).toMatchObject({ code: 'not_found' }));
  expect(shown.current.data).toBeUndefined();
});

it("follows another device's name and area, and never shows the old area's dogs in the new", async () => {
  server.on(favouritesApi.list, pageOf(neighbour(1, 'Rex')));
  const seen = new Set();
  await show(() => {
    const { displayName, areaName } = useAccountQuery().data;
    const dog = useApiPages(favouritesApi.list, { query: {} }).data?.[0]?.name;
    if (dog) seen.add(`${displayName} in ${areaName} sees ${dog}`);
  });
  await waitFor(() => expect(seen.size).toBe(1));

  server.on(profileApi.read, { ...account, displayName: 'Sam', areaName: 'Leeds', approxLat: 54 });
  server.on(favouritesApi.list, pageOf(neighbour(2, 'Pip')));
  await hear('account', account.id);
  await waitFor(() =>
    expect([...seen]).toEqual(['Owner A in London sees Rex', 'Sam in Leeds sees Pip']),
  );
});

it('fetches a public view on each return to it and not before, and leaves fresh private ones', async () => {
  const listeners = { focus: new Set(), blur: new Set() };
  const navigation = {
    isFocused: () => true,
    addListener: (name, listener) => (
      listeners[name].add(listener),
      () => listeners[name].delete(listener)
    ),
  };
  const emit = (name) => act(async () => listeners[name].forEach((listener) => listener()));
  const OnScreen = ({ children }) => (
    <NavigationContext value={navigation}>
      <Providers>{children}</Providers>
    </NavigationContext>
  );
  await show(() => [useListingSearch(undefined), useMyDogs()], OnScreen);

  expect(await readsDuring(() => emit('focus'))).toEqual([]);
  await emit('blur');
  expect(await readsDuring(() => hear('business', 'listing'))).toEqual([]);
  expect(await readsDuring(() => emit('focus'))).toEqual([businessesApi.search.path]);
});

it('fetches what is on screen after the socket was down', async () => {
  await show(useMyDogs);
  await act(async () => server.sockets.at(-1).drop());
  expect(await readsDuring(acceptSocket)).toEqual([dogsApi.mine.path]);
});

it("fetches what this phone's own write outdates", async () => {
  const { takeAway } = serveRecord();
  const dogs = await show(() => useMyDogs().data?.items);
  server.on(dogsApi.remove, takeAway);
  await request(dogsApi.remove, { params: { id: rex.id } });
  await waitFor(() => expect(dogs.current).toEqual([]));
});

it('drops the card of a dog that a heart finds to be gone', async () => {
  const gone = neighbour(1, 'Rex');
  server.on(nearbyApi.dogs, pageOf(gone));
  const dogs = await show(() => useNearbyDogs().data);
  await waitFor(() => expect(dogs.current).toHaveLength(1));

  server.on(nearbyApi.dogs, pageOf());
  server.on(favouritesApi.add, new FakeRefusal('not_found'));
  await expect(request(favouritesApi.add, { params: { dogId: gone.id } })).rejects.toThrow();
  await waitFor(() => expect(dogs.current).toEqual([]));
});
