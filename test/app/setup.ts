/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories load lazily */
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Only native modules are mocked, each with the mock that its makers ship where there is one.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
    getRandomBytes: crypto.randomBytes,
    randomUUID: crypto.randomUUID,
  };
});

// Expo's own fetch is a native module too.
globalThis.fetch = globalThis.nodeFetch;
