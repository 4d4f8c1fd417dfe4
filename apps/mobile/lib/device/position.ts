import * as Location from 'expo-location';
import type { PositionRequest } from './position-request';

/** Resolves once the user has answered the system's questions, however long that takes. */
export async function requestPosition(): Promise<PositionRequest> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { position: Promise.resolve(null) };
  // With location switched off, Android would otherwise ask a second question during the reading.
  await Location.enableNetworkProviderAsync();
  const reading = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return {
    position: reading.then(({ coords }) => ({ lat: coords.latitude, lng: coords.longitude })),
  };
}
