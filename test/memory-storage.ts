export const storedItems = new Map<string, string>();

/** The part of AsyncStorage that the app uses, backed by `storedItems`. */
export const memoryStorage = {
  getItem: (key: string): Promise<string | null> => Promise.resolve(storedItems.get(key) ?? null),
  getAllKeys: (): Promise<string[]> => Promise.resolve([...storedItems.keys()]),
  setItem: (key: string, value: string): Promise<void> => {
    storedItems.set(key, value);
    return Promise.resolve();
  },
  multiRemove: (keys: string[]): Promise<void> => {
    for (const key of keys) storedItems.delete(key);
    return Promise.resolve();
  },
  removeItem: (key: string): Promise<void> => memoryStorage.multiRemove([key]),
};

/** Stores `data` as a persisted store of format version 1 would. */
export function seedStoredState(key: string, data: unknown): void {
  storedItems.set(key, JSON.stringify({ version: 1, data }));
}
