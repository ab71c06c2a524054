import { afterEach, expect, test, vi } from 'vitest';

import { createId } from './create-id';

vi.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) => new Uint8Array(byteCount).fill(17),
}));

afterEach(() => {
  vi.unstubAllGlobals();
});

test('creates a version 4 UUID from expo-crypto’s bytes without a global crypto', () => {
  vi.stubGlobal('crypto', null);

  expect(createId()).toBe('11111111-1111-4111-9111-111111111111');
});
