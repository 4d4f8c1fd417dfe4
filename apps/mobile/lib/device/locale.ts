import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from './device-locale';

/** Hermes knows neither Android's 24-hour switch nor, on iOS, a language that the app lacks. */
export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, hourCycle: uses24hourClock ? 'h23' : 'h12' };
}
