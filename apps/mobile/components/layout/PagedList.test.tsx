import { dogsApi } from '@dos/core/api/dogs';
import { favouritesApi } from '@dos/core/api/nearby';
import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useApiPages } from '@/hooks/api/use-api';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import { refresh } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { FakeRefusal } from '@/test/fake-server';
import { neighbour } from '@/test/neighbours';
import { renderScreen, server, signIn } from '@/test/phone';
import { PagedList } from './PagedList';

/** Long enough that its end is out of reach until the test scrolls there. */
const firstPage = (name) => ({
  items: Array.from({ length: 40 }, (_, index) => neighbour(index, `${name} ${index}`)),
  nextCursor: 'more',
});
const serve = (first) =>
  server.on(favouritesApi.list, ({ query }) =>
    query.cursor ? { items: [neighbour(99, 'Last')], nextCursor: null } : first(),
  );
const list = () => screen.UNSAFE_getByType(FlashList).props;
const names = () => list().data.map(({ name }) => name);
const reachEnd = () => act(async () => list().onEndReached());

function List() {
  const query = useApiPages(favouritesApi.list, { query: {} });
  return <PagedList query={query} renderItem={({ name }) => <Text>{name}</Text>} empty={null} />;
}

beforeEach(async () => {
  await signIn();
  serve(() => firstPage('Old'));
});

it('loads the page that failed offline once the connection is back', async () => {
  renderScreen(List);
  await screen.findByText('Old 0');
  server.isOffline = true;
  await reachEnd();
  await screen.findByRole('button', { name: /more/i });

  server.isOffline = false;
  await act(async () => noteReachability(true));
  await waitFor(() => expect(names().at(-1)).toBe('Last'));
});

it('finishes a refresh before the page that scrolling asked for', async () => {
  renderScreen(List);
  await screen.findByText('Old 0');
  let answer;
  serve(() => new Promise((resolve) => (answer = resolve)));
  await act(async () => list().onRefresh());
  await reachEnd();

  await act(async () => answer(firstPage('New')));
  await waitFor(() => expect([names()[0], names().at(-1)]).toEqual(['New 0', 'Last']));
});

it('drops the card of a dog that turns out to be gone', async () => {
  const { id } = neighbour(0, '');
  const Profile = () => <Text>Profile: {useDogProfile(id).data?.name ?? 'none'}</Text>;
  server.on(dogsApi.read, neighbour(0, 'Old 0'));
  renderScreen(() => [<List key="list" />, <Profile key="profile" />]);
  await screen.findByText('Old 0');

  server.on(dogsApi.read, new FakeRefusal('not_found'));
  serve(() => new FakeRefusal('unavailable'));
  await act(() => refresh(dogsApi.read));
  await waitFor(() => expect(names()[0]).toBe('Old 1'));
  expect(screen.getByText('Profile: none')).toBeOnTheScreen();
});
