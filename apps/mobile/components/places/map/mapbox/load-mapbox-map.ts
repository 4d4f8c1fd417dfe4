import { NativeModules } from 'react-native';
import type * as Body from './MapboxMap';

/** The library throws on import without its native module, and crashes Android without a token. */
export function loadMapboxMap(): typeof Body.MapboxMap | null {
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN || !NativeModules.RNMBXModule) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It must not load before the check.
  return (require('./MapboxMap') as typeof Body).MapboxMap;
}
