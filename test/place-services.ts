import { randomBytes } from 'node:crypto';

import { vi } from 'vitest';

import { loadAppServices, type AppServices } from '@/services/app-services';
import type { PlatformAdapters } from '@/services/platform-adapters';

import { createMemorySecureStore } from './memory-secure-store';

vi.mock('expo-crypto', () => ({ getRandomBytes: (byteCount: number) => randomBytes(byteCount) }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'NO' }] }));
vi.mock('expo-location', () => ({}));

/** Loads the app's services under Vitest. A second call is a restart that loses the session token. */
export function loadPlaceServices(): Promise<AppServices> {
  return loadAppServices({
    adapters: { secureStore: createMemorySecureStore(new Map()) } as PlatformAdapters,
    apiUrl: 'https://api.test',
  });
}
