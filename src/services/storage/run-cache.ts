import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ForecastRun } from '@/domain/forecast';

import { parseRun, serializeRun } from './run-codec';

export type RunVariant = 'area' | 'refined';

/** A run takes under 25 kB, so this many stay well within AsyncStorage's 6 MB on Android. */
export const MAX_STORED_RUN_COUNT = 150;

const KEY_PREFIX = 'run.';

function getRunKey(placeId: string, variant: RunVariant): string {
  return `${KEY_PREFIX}${placeId}.${variant}`;
}

/** Returns null if the run is missing, corrupt or unreadable. */
export async function readStoredRun(
  placeId: string,
  variant: RunVariant,
): Promise<ForecastRun | null> {
  const text = await AsyncStorage.getItem(getRunKey(placeId, variant)).catch(() => null);
  return text === null ? null : parseRun(text);
}

/** Makes room for `newKey`: refined runs go first, and area runs of `retainedPlaceIds` never. */
async function evictRuns(newKey: string, retainedPlaceIds: readonly string[]): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX) && key !== newKey);
  const excessCount = keys.length + 1 - MAX_STORED_RUN_COUNT;
  if (excessCount <= 0) return;
  const retainedKeys = new Set(retainedPlaceIds.map((placeId) => getRunKey(placeId, 'area')));
  const refinedKeys = keys.filter((key) => key.endsWith('.refined'));
  const areaKeys = keys.filter((key) => key.endsWith('.area') && !retainedKeys.has(key));
  const evictedKeys = [...refinedKeys, ...areaKeys].slice(0, excessCount);
  await Promise.all(evictedKeys.map((key) => AsyncStorage.removeItem(key)));
}

export async function writeStoredRun(
  placeId: string,
  run: ForecastRun,
  retainedPlaceIds: readonly string[],
): Promise<void> {
  const key = getRunKey(placeId, run.refined ? 'refined' : 'area');
  await evictRuns(key, retainedPlaceIds);
  await AsyncStorage.setItem(key, serializeRun(run, placeId));
}

/** Never rejects: a run that is left behind is evicted later. */
export async function removeStoredRuns(placeId: string): Promise<void> {
  await AsyncStorage.multiRemove([getRunKey(placeId, 'area'), getRunKey(placeId, 'refined')]).catch(
    () => null,
  );
}
