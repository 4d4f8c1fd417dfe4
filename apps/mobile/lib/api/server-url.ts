import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** In development the API runs beside Expo's server, whose host the phone can already reach. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const origin = process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${DEVELOPMENT_PORT}`;

export function serverUrl(path: string): string {
  return origin.replace(/\/+$/, '') + path;
}
