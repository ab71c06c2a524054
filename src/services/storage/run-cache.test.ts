import { BLACK_ICE_STEP, createHazardPeriod, createRun, UNKNOWN_STEP } from '@test/fixtures';
import { storedItems } from '@test/memory-storage';
import { expect, test } from 'vitest';

import { MAX_STORED_RUN_COUNT, readStoredRun, writeStoredRun } from './run-cache';

const run = createRun({
  steps: { 9: BLACK_ICE_STEP, 127: UNKNOWN_STEP },
  hazards: [createHazardPeriod(9, 10)],
});

function seedAreaRuns(runCount: number): string[] {
  const placeIds = Array.from({ length: runCount }, (_, index) => `place-${index}`);
  for (const placeId of placeIds) storedItems.set(`run.${placeId}.area`, '');
  return placeIds;
}

test('reads back a stored run with its place id', async () => {
  await writeStoredRun('moss', run, []);

  expect(await readStoredRun('moss', 'area')).toEqual({ ...run, placeId: 'moss' });
});

test('stores a run in under 25 kB', async () => {
  await writeStoredRun('moss', run, []);

  expect(storedItems.get('run.moss.area')?.length).toBeLessThan(25_000);
});

test('a corrupt entry costs only that entry', async () => {
  await writeStoredRun('moss', run, []);
  storedItems.set(
    'run.dombas.area',
    String(storedItems.get('run.moss.area')).replace('"dry"', '"damp"'),
  );

  expect(await readStoredRun('dombas', 'area')).toBeNull();
  expect(await readStoredRun('moss', 'area')).toMatchObject(run);
});

test('evicts a refined run before any area run', async () => {
  seedAreaRuns(MAX_STORED_RUN_COUNT - 1);
  await writeStoredRun('moss', { ...run, refined: true }, []);

  await writeStoredRun('dombas', run, []);

  expect(storedItems.has('run.moss.refined')).toBe(false);
  expect(storedItems.size).toBe(MAX_STORED_RUN_COUNT);
});

test("never evicts a saved place's area run", async () => {
  const savedPlaceIds = seedAreaRuns(MAX_STORED_RUN_COUNT);

  await writeStoredRun('dombas', run, savedPlaceIds);

  expect(storedItems.size).toBe(MAX_STORED_RUN_COUNT + 1);
});
