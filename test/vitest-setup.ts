import { afterEach, vi } from 'vitest';

import { memoryStorage, storedItems } from './memory-storage';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage }));

afterEach(() => {
  storedItems.clear();
  vi.restoreAllMocks();
});
