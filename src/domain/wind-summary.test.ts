import { expect, test } from 'vitest';

import { createStep, UNKNOWN_STEP } from '@test/fixtures';

import { getWindSummary } from './wind-summary';

test('gives the frequency and mean speed of each direction', () => {
  const summary = getWindSummary(
    [
      { windDirDeg: 350, windMs: 4 },
      { windDirDeg: 10, windMs: 8 },
      { windDirDeg: 90, windMs: 12 },
      { windDirDeg: 90, windMs: 0.2 },
      UNKNOWN_STEP,
    ].map(createStep),
  );

  expect(summary?.sectors.slice(0, 3)).toEqual([
    { point: 'N', frequencyPct: 50, meanSpeedMs: 6 },
    { point: 'NE', frequencyPct: 0, meanSpeedMs: null },
    { point: 'E', frequencyPct: 25, meanSpeedMs: 12 },
  ]);
  expect(summary?.prevailingSector?.point).toBe('N');
});

test('calm wind has no prevailing direction', () => {
  expect(getWindSummary([createStep({ windMs: 0, windDirDeg: null })])).toMatchObject({
    prevailingSector: null,
    calmPct: 100,
  });
});

test('missing wind is not calm', () => {
  expect(getWindSummary([createStep(UNKNOWN_STEP)])).toBeNull();
});
