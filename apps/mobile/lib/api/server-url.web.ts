/** The API serves the web build, so by default they share an origin. */
const origin = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

export function serverUrl(path: string): string {
  return origin.replace(/\/+$/, '') + path;
}
