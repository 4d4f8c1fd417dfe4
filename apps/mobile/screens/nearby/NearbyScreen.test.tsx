import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { placesApi } from '@dos/core/api/places';
import { cellOf } from '@dos/core/places/grid';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { today } from '@/lib/i18n/dates';
import { expireSession } from '@/stores/account/session-lifecycle';
import { NO_FILTERS } from '@/stores/nearby/filters';
import { setFilters, setRadius, useNearbySearch } from '@/stores/nearby/search';
import { FakeRefusal } from '@/test/fake-server';
import { Nearby, button, countsOf, press } from '@/test/nearby';
import { neighbour, pageOf } from '@/test/neighbours';
import { renderScreen, server, signIn } from '@/test/phone';

const rex = neighbour(1, 'Rex', { temperament: ['calm', 'prefers-calm-dogs', 'sniff'] });

beforeEach(async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await signIn();
});

it('shows a dog once when a later page repeats it', async () => {
  server.on(nearbyApi.dogs, ({ query }) =>
    query.cursor
      ? pageOf({ ...rex, distanceKm: 3 }, neighbour(2, 'Pip'))
      : { items: [rex], nextCursor: 'more' },
  );
  renderScreen(Nearby);
  await button(/^Rex, /);
  fireEvent(screen.getByTestId('nearby-list'), 'endReached');

  await button(/^Pip, /);
  expect(screen.getAllByRole('button', { name: /^Rex, / })).toHaveLength(1);
});

it('fills the heart before the server answers, and empties it with a toast if refused', async () => {
  let answer;
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(favouritesApi.add, () => new Promise((resolve) => (answer = resolve)));
  renderScreen(Nearby);

  await press('Add Rex to favourites');
  expect(screen.getByRole('button', { name: 'Remove Rex from favourites' })).toBeOnTheScreen();
  await act(async () => answer(new FakeRefusal('not_found', 'That dog is gone.')));

  expect(await button('Add Rex to favourites')).toBeOnTheScreen();
  expect(screen.getByText('That dog is gone.')).toBeOnTheScreen();
});

it('counts matches before the filters apply, and remembers them for the account', async () => {
  server.on(nearbyApi.counts, ({ query }) =>
    query.size ? countsOf(0, 2, 2, 2) : countsOf(1, 7, 7, 7),
  );
  renderScreen(Nearby);
  await press('Filters');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Small' }));
  await button('Show 2 dogs');
  expect(useNearbySearch.getState().filters).toEqual(NO_FILTERS);

  await press('Show 2 dogs');
  await waitFor(() =>
    expect(server.requestsTo(nearbyApi.dogs).at(-1).query).toEqual({
      radiusKm: '3',
      sort: 'match',
      size: 'S',
      today: today(),
    }),
  );

  screen.unmount();
  await expireSession();
  await signIn();
  renderScreen(Nearby);
  expect(await button('Remove filter: Small')).toBeOnTheScreen();
});

it.each([
  ['the nearest radius with dogs', countsOf(0, 0, 4, 9), 'Show 4 dogs within 5 km', 5],
  ['the next radius when counting fails', new FakeRefusal('internal'), 'Try 3 km', 3],
])('offers %s', async (_, counts, label, radiusKm) => {
  setRadius(1);
  server.on(nearbyApi.counts, counts);
  renderScreen(Nearby);

  expect(await screen.findByText('No dogs nearby yet – widen radius')).toBeOnTheScreen();
  await press(label);
  expect(
    await screen.findByRole('radio', { name: `${radiusKm} km`, checked: true }),
  ).toBeOnTheScreen();
});

it('does not blame the filters where there are no dogs at all', async () => {
  setFilters({ ...NO_FILTERS, sex: 'female' });
  server.on(nearbyApi.counts, countsOf(0, 0, 0, 0));
  renderScreen(Nearby);

  expect(await button('Try 10 km')).toBeOnTheScreen();
  expect(screen.getByText('No dogs nearby yet – widen radius')).toBeOnTheScreen();
});

it('refreshes the list and its count on a pull', async () => {
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(nearbyApi.counts, countsOf(0, 1, 1, 1));
  renderScreen(Nearby);
  await screen.findByText('1 dog within 3 km');

  server.on(nearbyApi.dogs, pageOf(rex, neighbour(2, 'Bella')));
  server.on(nearbyApi.counts, countsOf(0, 2, 2, 2));
  await act(async () => screen.getByTestId('nearby-list').props.refreshControl.props.onRefresh());

  expect(await button(/^Bella/)).toBeOnTheScreen();
  expect(await screen.findByText('2 dogs within 3 km')).toBeOnTheScreen();
});

it('saves the covers of cards that are not yet on screen', async () => {
  const photo = (number) => `/media/${neighbour(number, '').id}/hash/full.webp`;
  const dogs = Array.from({ length: 20 }, (_, n) =>
    neighbour(n, `Dog ${n}`, { photoUrls: [photo(n)] }),
  );
  server.on(nearbyApi.dogs, pageOf(...dogs));
  renderScreen(Nearby);

  await button(/^Dog 0,/);
  expect(Image.prefetch).toHaveBeenCalledTimes(20);
  expect(Image.prefetch).toHaveBeenLastCalledWith(
    expect.stringContaining(`${dogs[19].id}/hash/card.webp`),
    'disk',
  );
});

it("lists a marker's dogs by asking for its cells", async () => {
  const cell = cellOf({ lat: 51.51, lng: -0.12 });
  server.on(placesApi.tile, { towns: [], settled: [] });
  server.on(nearbyApi.cells, pageOf({ cell, distanceKm: 2, count: 1, photoUrl: null }));
  server.on(nearbyApi.dogs, ({ query }) => (query.cell === String(cell) ? pageOf(rex) : pageOf()));
  renderScreen(Nearby);
  await press('Show map');
  fireEvent(screen.UNSAFE_getByType(PlaceMap).children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

  await press('1 dog, ~2 km');
  const sheet = within(screen.getByLabelText('1 dog in this area'));
  expect(
    await sheet.findByRole('button', { name: /^Rex, ~2 km · Male · Medium, Beagle/ }),
  ).toBeOnTheScreen();
});
