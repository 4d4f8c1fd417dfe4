import type { PositionRequest } from './position-request';

/** The browser starts this clock only once its question is answered. */
const TIMEOUT_MS = 12_000;

/** expo-location would accept a position of any age here, so the browser is asked directly. */
function readPosition(): PositionRequest['position'] {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
      { maximumAge: 0, timeout: TIMEOUT_MS },
    );
  });
}

/** A browser asks its question as part of the reading, so a first one is waited for in full. */
export async function requestPosition(): Promise<PositionRequest> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  const position = readPosition();
  if (state === 'prompt') await position;
  return { position };
}
