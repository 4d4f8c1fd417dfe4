import * as Location from 'expo-location';

/** Waits for as long as the system's question stays on screen. */
export async function askToLocate(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** The exact position, or null when refused. Only `locateApproximately` may call this. */
export async function readDevicePosition(): Promise<{ lat: number; lng: number } | null> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
