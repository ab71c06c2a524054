import { randomBytes } from 'node:crypto';

import { vi } from 'vitest';

import { loadAppServices, type AppServices } from '@/services/app-services';
import type { PlatformAdapters, SecureStore } from '@/services/platform-adapters';

vi.mock('expo-crypto', () => ({ getRandomBytes: (byteCount: number) => randomBytes(byteCount) }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'NO' }] }));
vi.mock('expo-location', () => ({}));

const secureStore: SecureStore = {
  getItemAsync: () => Promise.resolve(null),
  setItemAsync: () => Promise.resolve(),
  deleteItemAsync: () => Promise.resolve(),
};

/** Loads the app's services under Vitest. A second call is a restart that loses the session token. */
export function loadPlaceServices(): Promise<AppServices> {
  return loadAppServices({
    adapters: { secureStore } as PlatformAdapters,
    apiUrl: 'https://api.test',
  });
}
