import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { dateTimePickerModules } from './native/date-time-picker';
import { resetAudioDevice } from './native/expo-audio';
import { resetNotificationDevice } from './native/expo-notifications';
import { keychain } from './native/expo-secure-store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./native/expo-audio'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => jest.requireActual('./native/expo-notifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./native/expo-secure-store'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
Object.assign(NativeModules, dateTimePickerModules);

const errorSpy = jest.spyOn(console, 'error').mockReturnValue();
const warnSpy = jest.spyOn(console, 'warn').mockReturnValue();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 10) });
  resetAudioDevice();
  resetNotificationDevice();
  keychain.clear();
});

// Any `console.error` or `console.warn` call fails the test that made it.
afterEach(() => {
  const consoleCalls = [...errorSpy.mock.calls, ...warnSpy.mock.calls];
  jest.clearAllMocks();
  expect(consoleCalls).toEqual([]);
});
