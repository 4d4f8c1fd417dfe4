import * as Location from 'expo-location';
import { locateApproximately } from './locate';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const offset = { lat: 0.001, lng: -0.002 };
const at = (latitude, longitude) => ({ coords: { latitude, longitude }, timestamp: 0 });
const { requestForegroundPermissionsAsync: ask, getCurrentPositionAsync: read } = Location;

beforeEach(() => {
  jest.resetAllMocks();
  ask.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

it('gives the same position anywhere in a cell, and asks for no more accuracy than it needs', async () => {
  read.mockResolvedValueOnce(at(51.7463, -1.2563)).mockResolvedValueOnce(at(51.7541, -1.2644));
  const expected = { position: { lat: 51.751, lng: -1.262 } };
  expect(await locateApproximately(offset)).toEqual(expected);
  expect(await locateApproximately(offset)).toEqual(expected);
  expect(read).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Balanced });
});

it('reads nothing when permission is refused', async () => {
  ask.mockResolvedValue({ granted: false });
  expect(await locateApproximately(offset)).toEqual({ problem: 'denied' });
  expect(read).not.toHaveBeenCalled();
});

it('reports location services that are switched off', async () => {
  read.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locateApproximately(offset)).toEqual({ problem: 'unavailable' });
});

it('reports a position beyond the grid', async () => {
  read.mockResolvedValue(at(-89.99, 0));
  expect(await locateApproximately(offset)).toEqual({ problem: 'tooNearPole' });
});

it('gives up on a position that never comes', async () => {
  jest.useFakeTimers();
  read.mockReturnValue(new Promise(() => {}));
  const result = locateApproximately(offset);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ problem: 'timedOut' });
});

it('does not count the time spent on the permission question', async () => {
  jest.useFakeTimers();
  ask.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })));
  read.mockResolvedValue(at(51.75, -1.26));
  const result = locateApproximately(offset);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toHaveProperty('position');
});

it("nor on Android's question about switching location on", async () => {
  jest.useFakeTimers();
  let answer;
  const switchOn = () => (answer ??= new Promise((resolve) => setTimeout(resolve, 60_000)));
  Location.enableNetworkProviderAsync.mockImplementation(switchOn);
  read.mockImplementation(() => switchOn().then(() => at(51.75, -1.26)));
  const result = locateApproximately(offset);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toHaveProperty('position');
});
