import { profileApi } from '@dos/core/api/account/profile';
import { nearbyApi } from '@dos/core/api/nearby';
import { placesApi } from '@dos/core/api/places';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useSavingUpkeep } from '@/hooks/saving/use-saving-upkeep';
import { cacheReply, keyOf } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { queryClient } from '@/lib/api/query-client';
import { FakeRefusal, LostReply } from '@/test/fake-server';
import { account, renderScreen, server, signIn } from '@/test/phone';
import { HomeAreaScreen } from './HomeAreaScreen';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  enableNetworkProviderAsync: jest.fn(async () => {}),
  getCurrentPositionAsync: jest.fn(),
}));

const munich = {
  name: 'Munich',
  region: 'Bavaria',
  country: 'Germany',
  lat: 48.13743,
  lng: 11.57549,
};
const fix = { coords: { latitude: 51.75321, longitude: -1.25789 } };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const savedAreas = () => server.requestsTo(profileApi.update).map(({ body }) => body);

async function findMunich() {
  fireEvent.changeText(await screen.findByLabelText('Town or city'), 'münchen');
  await press('Munich, Bavaria, Germany');
}

beforeEach(async () => {
  await signIn();
  server.on(profileApi.update, ({ body }) => ({ ...account, ...body }));
  server.on(placesApi.search, { items: [munich], nextCursor: null });
  server.on(placesApi.nearest, munich);
  renderScreen(HomeAreaScreen);
});

it("sends only the approximate position, and drops the old area's lists", async () => {
  const counts = { query: {} };
  cacheReply(nearbyApi.counts, counts, { items: [{ radiusKm: 1, count: 4 }], nextCursor: null });
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
  await press('Use my location');

  await screen.findByText('Your area is saved.');
  expect(savedAreas()).toEqual([{ approxLat: 51.751, approxLng: -1.259 }]);
  expect(queryClient.getQueryData(keyOf(nearbyApi.counts, counts))).toBeUndefined();
});

it('offers the city picker when permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Use my location');
  await screen.findByText(/Location is not allowed/);
  await findMunich();
  await press('Use this place');

  await screen.findByText('Your area is saved.');
  expect(savedAreas()).toEqual([{ approxLat: 48.141, approxLng: 11.581 }]);
});

it('ignores a position that arrives after the user turned to the picker', async () => {
  const late = {};
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => (late.resolve = resolve)),
  );
  await press('Use my location');
  await press('Choose a city');
  await findMunich();
  await act(async () => late.resolve(fix));

  expect(savedAreas()).toEqual([]);
  expect(screen.getByText('Munich, Bavaria, Germany')).toBeOnTheScreen();
});

it('keeps the chosen city when saving fails', async () => {
  server.on(profileApi.update, new FakeRefusal('unavailable', 'Try again in a moment.'));
  await press('Choose a city');
  await findMunich();
  await press('Use this place');

  await screen.findByText('Try again in a moment.');
  expect(screen.getByText('Munich, Bavaria, Germany')).toBeOnTheScreen();
});

it('tells the result of a lost reply, also after the screen is left', async () => {
  server.on(profileApi.read, account);
  server.on(profileApi.update, () => {
    server.isOffline = true;
    throw new LostReply();
  });
  await press('Choose a city');
  await findMunich();
  await press('Use this place');
  await screen.findByText(/^No answer came/);

  screen.unmount();
  renderScreen(function Elsewhere() {
    useSavingUpkeep();
    return null;
  });
  server.isOffline = false;
  await act(async () => noteReachability(true));
  await screen.findByText('Your change of area went through.');
  expect(savedAreas()).toHaveLength(1);
});
