import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
// UTCDateMini must extend the real Date, so it loads before fake timers replace that class.
import '@date-fns/utc/date/mini';

import type * as NodeCrypto from 'node:crypto';

import type * as MemoryStorage from './memory-storage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual<typeof MemoryStorage>('./memory-storage').memoryStorage,
);
jest.mock('../node_modules/@expo/ui/build/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) =>
    new Uint8Array(jest.requireActual<typeof NodeCrypto>('node:crypto').randomBytes(byteCount)),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), useCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
