import { memoryStorage, seedStoredState, storedItems } from '@test/memory-storage';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';

import { createStore } from '../store';
import { loadPersistedStore, type FailedSaves, type PersistedStore } from './persisted-store';

function loadNames(
  failedSaves = createStore<FailedSaves>(new Map()),
): Promise<PersistedStore<string[]>> {
  return loadPersistedStore({
    key: 'names',
    version: 1,
    schema: z.array(z.string()),
    defaultState: [],
    failedSaves,
  });
}

async function readNames(): Promise<string[]> {
  const store = await loadNames();
  return store.getState();
}

test('an update survives a restart', async () => {
  const store = await loadNames();

  await store.updateState(() => ['Moss']);

  expect(await readNames()).toEqual(['Moss']);
});

test('writes nothing while the stored state cannot be read', async () => {
  seedStoredState('names', ['Moss']);
  const getItem = vi.spyOn(memoryStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const store = await loadNames();

  expect(await store.updateState((names) => [...names, 'Dombås'])).toBe(false);

  getItem.mockRestore();
  expect(await readNames()).toEqual(['Moss']);
});

test('applies updates to the stored state once a read succeeds', async () => {
  seedStoredState('names', ['Moss']);
  vi.spyOn(memoryStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const store = await loadNames();

  await store.updateState((names) => [...names, 'Dombås']);

  expect(await readNames()).toEqual(['Moss', 'Dombås']);
});

test.each(['{"version":1,"da', '{"version":2,"data":["Moss"]}', '{"version":1,"data":[7]}'])(
  'keeps a copy of the unreadable text %s',
  async (text) => {
    storedItems.set('names', text);
    const store = await loadNames();

    await store.updateState(() => ['Dombås']);

    expect(storedItems.get('names.invalid')).toBe(text);
  },
);

test('reports a failed save until its retry succeeds', async () => {
  const failedSaves = createStore<FailedSaves>(new Map());
  const store = await loadNames(failedSaves);
  vi.spyOn(memoryStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await store.updateState(() => ['Moss']);

  expect(await failedSaves.getState().get('names')?.()).toBe(true);

  expect(failedSaves.getState().size).toBe(0);
  expect(await readNames()).toEqual(['Moss']);
});
