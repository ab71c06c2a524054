import type { SecureStore } from '@/services/platform-adapters';

export function createMemorySecureStore(items: Map<string, string>): SecureStore {
  return {
    getItemAsync: (key) => Promise.resolve(items.get(key) ?? null),
    setItemAsync: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
    deleteItemAsync: (key) => {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
