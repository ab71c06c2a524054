import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStore, type ReadonlyStore, type Store } from '../store';
import { parseVersioned, serializeVersioned, type StorageFormat } from './versioned-json';

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /**
   * Applies the pure function `update` at once, and resolves to whether the result reached storage.
   * It never rejects.
   */
  updateState: (update: (state: State) => State) => Promise<boolean>;
}

/** Maps the key of each store with an unsaved change to the function that retries the save. */
export type FailedSaves = ReadonlyMap<string, () => Promise<boolean>>;

interface PersistedStoreOptions<State> extends StorageFormat<State> {
  key: string;
  defaultState: State;
  failedSaves: Store<FailedSaves>;
}

/** Text that does not parse is copied to `<key>.invalid`, so that a later write cannot destroy it. */
async function readState<State>(options: PersistedStoreOptions<State>): Promise<State> {
  const text = await AsyncStorage.getItem(options.key);
  if (text === null) return options.defaultState;
  const state = parseVersioned(options, text);
  if (state === null) await AsyncStorage.setItem(`${options.key}.invalid`, text);
  return state ?? options.defaultState;
}

/**
 * Loads the store under `key`. After a failed read it starts from `defaultState` and writes nothing
 * until a read succeeds; the updates made meanwhile are then applied to the stored state.
 */
export async function loadPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  const store = createStore(options.defaultState);
  const updatesBeforeRead: ((state: State) => State)[] = [];
  let isRead = false;

  async function restoreState(): Promise<void> {
    let state: State = await readState(options);
    for (const update of updatesBeforeRead) state = update(state);
    isRead = true;
    store.updateState(() => state);
  }

  async function writeState(): Promise<boolean> {
    try {
      if (!isRead) await restoreState();
      await AsyncStorage.setItem(options.key, serializeVersioned(options, store.getState()));
      return true;
    } catch {
      return false;
    }
  }

  let lastWrite = Promise.resolve(true);
  async function saveState(): Promise<boolean> {
    lastWrite = lastWrite.then(writeState);
    const isSaved = await lastWrite;
    options.failedSaves.updateState((previous) => {
      const failedSaves = new Map(previous);
      if (isSaved) failedSaves.delete(options.key);
      else failedSaves.set(options.key, saveState);
      return failedSaves.size === previous.size ? previous : failedSaves;
    });
    return isSaved;
  }

  await Promise.allSettled([restoreState()]);
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateState: (update) => {
      if (!isRead) updatesBeforeRead.push(update);
      store.updateState(update);
      return saveState();
    },
  };
}
