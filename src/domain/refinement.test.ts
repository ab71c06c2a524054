import { expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { createRun, RUN_START_MS } from '@test/fixtures';

import { describeRefinement } from './refinement';

test.each([
  { airTempC: 2.8, units: 'metric', expected: '640 m, 1.2 °C colder than the area' },
  { airTempC: 5, units: 'imperial', expected: '2100 ft, 1.8 °F warmer than the area' },
  { airTempC: 4, units: 'metric', expected: '640 m, same temperature as the area' },
] as const)('says "$expected"', ({ airTempC, units, expected }) => {
  const refinedRun = createRun({ elevationM: 640, everyStep: { airTempC } });

  expect(describeRefinement(refinedRun, createRun(), units)).toBe(expected);
});

test('compares equal times when the runs begin on different days', () => {
  const areaRun = createRun({ startMs: RUN_START_MS - DAY_MS, steps: { 0: { airTempC: -30 } } });

  expect(describeRefinement(createRun(), areaRun, 'metric')).toContain('same temperature');
});

test('gives only the elevation without an area run', () => {
  expect(describeRefinement(createRun(), null, 'metric')).toBe('Elevation 180 m');
});
