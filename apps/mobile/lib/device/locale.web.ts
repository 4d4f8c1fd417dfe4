import type { DeviceLocale } from './device-locale';

/** A browser's defaults are all that it tells a page about the device. */
export function readDeviceLocale(): DeviceLocale {
  return {};
}
