/** A browser asks its question as part of reading the position. */
export async function askToLocate(): Promise<boolean> {
  return true;
}

/** expo-location would accept a position of any age here, so the browser is asked directly. */
export function readDevicePosition(): Promise<{ lat: number; lng: number } | null> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
      { maximumAge: 0 },
    );
  });
}
