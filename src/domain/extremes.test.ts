import { expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { createRun, NOW_MS, UNKNOWN_STEP } from '@test/fixtures';
import { fillSteps } from '@test/wording-fixtures';

import { getExtremes, getRemainingDays } from './extremes';
import type { ForecastRun } from './forecast';

function getRunExtremes(run: ForecastRun, nowMs = NOW_MS): ReturnType<typeof getExtremes> {
  return getExtremes(getRemainingDays(run, nowMs));
}

test('warmest and coldest use the air temperature', () => {
  const run = createRun({
    steps: { 20: { airTempC: 6.2 }, 30: { surfaceTempC: -30 }, 90: { airTempC: -14.1 } },
  });

  expect(getRunExtremes(run)).toMatchObject({
    warmest: { value: 6.2, step: run.steps[20] },
    coldest: { value: -14.1, step: run.steps[90] },
  });
});

test('rainiest uses the daily total and points at its heaviest step', () => {
  const run = createRun({ steps: { 8: { precipMm: 3 }, 9: { precipMm: 4 }, 20: { precipMm: 6 } } });

  expect(getRunExtremes(run).rainiest).toEqual({ value: 7, step: run.steps[9] });
});

test('daily totals use the date at the place', () => {
  // In Denver, steps 5 and 7 share a date but lie on two dates in UTC and in Oslo.
  const run = createRun({
    startMs: Date.parse('2027-01-08T07:00:00Z'),
    everyStep: { utcOffsetSeconds: -7 * 3600 },
    steps: { 5: { newSnowCm: 2 }, 7: { newSnowCm: 3 }, 8: { newSnowCm: 4 } },
  });

  expect(getRunExtremes(run).snowiest).toEqual({ value: 5, step: run.steps[7] });
});

test('snow does not count as rain', () => {
  const run = createRun({ steps: fillSteps(8, 16, { precipMm: 1.35, newSnowCm: 0.94 }) });

  expect(getRunExtremes(run).rainiest).toBeUndefined();
});

test('windiest uses the maximum gust', () => {
  const run = createRun({ steps: { 10: { windMs: 15, gustMs: 16 }, 50: { gustMs: 19 } } });

  expect(getRunExtremes(run).windiest).toEqual({ value: 19, step: run.steps[50] });
});

test('sunniest and cloudiest use the daily mean cloud cover', () => {
  const run = createRun({
    steps: {
      ...fillSteps(8, 16, { cloudCoverPct: 10 }),
      16: { cloudCoverPct: 0 },
      24: { cloudCoverPct: 80 },
    },
  });

  expect(getRunExtremes(run)).toMatchObject({
    sunniest: { value: 10, step: run.steps[12] },
    cloudiest: { value: 45, step: run.steps[28] },
  });
});

test('the end of the data sets no extreme', () => {
  const run = createRun({
    steps: { 120: { cloudCoverPct: 0 }, ...fillSteps(121, 128, UNKNOWN_STEP) },
  });

  expect(getRunExtremes(run)).toMatchObject({ coldest: { value: 4 }, sunniest: { value: 40 } });
});

test('past days of an old run set no extreme', () => {
  const run = createRun({ steps: { 4: { airTempC: 15 } } });

  expect(getRunExtremes(run, NOW_MS + DAY_MS).warmest?.value).toBe(4);
});
