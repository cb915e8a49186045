// Stand-ins for the native modules, which do not exist under Node.
import { readdirSync } from 'node:fs';
import 'react-native-gesture-handler/jestSetup';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import './native/linking';
import { resetPhone } from './native/phone';

Object.assign(globalThis, {
  FormData: NativeFormData,
  requestIdleCallback: (work) => setTimeout(work),
  cancelIdleCallback: (request) => clearTimeout(request),
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItem: jest.fn((key) => keychain.get(key) ?? null),
    setItem: jest.fn((key, value) => keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
  };
});

for (const name of [
  'expo-application',
  'expo-audio',
  'expo-camera',
  'expo-document-picker',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'react-native-passkeys',
]) {
  jest.doMock(name, () => require(`./native/${name}`));
}
beforeEach(resetPhone);

// Jest would give every sound the same number.
for (const sound of readdirSync(`${__dirname}/../assets/sounds`)) {
  jest.doMock(`../assets/sounds/${sound}`, () => sound);
}

// FlashList draws no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}`,
    () => require('./native/android-pickers')[picker] ?? {},
  );
}
