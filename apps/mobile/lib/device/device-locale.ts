/** What is left out is the engine's default. */
export interface DeviceLocale {
  languageTag?: string;
  hourCycle?: 'h12' | 'h23';
}
