/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import 'react-native-gesture-handler/jestSetup';
// Before React's scheduler loads, since it keeps the timers that it finds.
import './act';
import { configure } from '@testing-library/react-native';
import '@/lib/i18n/all-strings';
import { lendSessionToClient } from '@/stores/account/session-lifecycle';
import { throwFaults } from './faults';

// The default of a second would make every wait a timing, which a busy machine fails.
configure({ asyncUtilTimeout: 30_000 });
lendSessionToClient();
afterEach(throwFaults);
afterAll(throwFaults);

// Node has these, and Hermes does not.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
// The gesture libraries are slow to load, so only their own tests do.
jest.mock('@/components/shell/GestureRoot', () => ({ GestureRoot: require('react-native').View }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `dogownersocial:/${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));
jest.mock('expo-notifications', () => require('./fake-notifications'));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
// Android's dialogs are native modules that Jest does not have.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
