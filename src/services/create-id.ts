import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Returns a version 4 UUID. The bytes come from expo-crypto, because Hermes has no global `crypto`. */
export function createId(): string {
  return createUuid({ random: getRandomBytes(16) });
}
