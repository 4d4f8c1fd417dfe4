import Constants from 'expo-constants';
import { Platform } from 'react-native';

function defaultOrigin(): string {
  // The API serves the web build, so they share an origin.
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  // In development the API runs beside Expo's server, whose host the phone can already reach.
  const { hostUri = 'localhost' } = Constants.expoConfig ?? {};
  return `http://${hostUri.split(':')[0]}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}

const origin = (process.env.EXPO_PUBLIC_API_URL || defaultOrigin()).replace(/\/+$/, '');

export function serverUrl(path: string): string {
  return origin + path;
}
