import { createHazardPeriod, createRun, NOW_MS, RUN_START_MS } from '@test/fixtures';
import { createWordingContext, SNOW_PERIOD } from '@test/wording-fixtures';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/constants/time';
import type { UnitSystem } from '@/utils/units';

import type { ForecastStep, HazardPeriod } from './forecast';
import { getHazards } from './hazards';
import { getTreatment, type Treatment } from './treatment';

interface Scenario {
  period?: Partial<HazardPeriod>;
  steps?: Record<number, Partial<ForecastStep>>;
  nowMs?: number;
  leadHours?: number;
  units?: UnitSystem;
}

const RAIN: Partial<ForecastStep> = { precipMm: 1, precipType: 'rain' };
const SNOW_STEPS = { 8: { newSnowCm: 5 }, 9: { newSnowCm: 7 }, 20: { newSnowCm: 30 } };

/** Returns the treatment of a hazard from Saturday 00:00 to 09:00, seen on Friday at 14:00. */
function getTestTreatment(scenario: Scenario = {}): Treatment | undefined {
  const { period, steps, nowMs = NOW_MS, leadHours = 2, units = 'metric' } = scenario;
  const run = createRun({ steps, hazards: [createHazardPeriod(8, 11, period)] });
  const context = createWordingContext(run, { nowMs, units });
  return getHazards(run).map((hazard) => getTreatment(context, hazard, leadHours))[0];
}

test('treats by the start minus the lead time', () => {
  expect(getTestTreatment()).toEqual({
    isDue: false,
    action: 'Treat by 22:00',
    snowDepth: null,
    warnings: [],
  });
});

test('applies a lead time of half an hour', () => {
  expect(getTestTreatment({ leadHours: 0.5 })?.action).toBe('Treat by 23:30');
});

test.each([22, 23, 26])('says to treat now at hour %i', (hour) => {
  expect(getTestTreatment({ nowMs: RUN_START_MS + hour * HOUR_MS })).toMatchObject({
    isDue: true,
    action: 'Treat now',
  });
});

test.each(['rain', 'sleet', 'freezingRain'] as const)(
  'warns of %s between the treatment and the start',
  (precipType) => {
    expect(getTestTreatment({ steps: { 7: { precipMm: 1, precipType } } })?.warnings).toEqual([
      'Rain may wash the salt off.',
    ]);
  },
);

test('ignores rain before the treatment and after the start', () => {
  expect(getTestTreatment({ steps: { 6: RAIN, 8: RAIN } })?.warnings).toEqual([]);
});

test('ignores rain that has already fallen', () => {
  const nowMs = RUN_START_MS + 22 * HOUR_MS;
  expect(getTestTreatment({ steps: { 6: RAIN }, leadHours: 6, nowMs })?.warnings).toEqual([]);
});

test.each([
  [-10, 'metric', []],
  [-10.1, 'metric', ['Salt works poorly below −10 °C.']],
  [-10.1, 'imperial', ['Salt works poorly below 14 °F.']],
] as const)('on a road at %d °C in %s units, warns %j', (minSurfaceTempC, units, expected) => {
  expect(getTestTreatment({ period: { minSurfaceTempC }, units })?.warnings).toEqual(expected);
});

test.each([
  [14, '12 cm expected'],
  [28, '7 cm more expected'],
  [31, 'No new snow expected'],
])('at hour %i, the depth of a snow hazard is "%s"', (hour, expected) => {
  const nowMs = RUN_START_MS + hour * HOUR_MS;
  const treatment = getTestTreatment({ period: SNOW_PERIOD, steps: SNOW_STEPS, nowMs });
  expect(treatment?.snowDepth).toBe(expected);
});
