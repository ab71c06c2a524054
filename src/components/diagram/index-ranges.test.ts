import { LILLEHAMMER, RUN_START_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { findNightRanges, findTrueRanges } from './index-ranges';

const TROMSO = { lat: 69.65, lon: 18.96 };

test('consecutive true values form one range', () => {
  expect(findTrueRanges([true, false, true, true])).toEqual([
    { start: 0, end: 1 },
    { start: 2, end: 4 },
  ]);
});

test('a January day in Lillehammer is unshaded from 09:20 to 15:20', () => {
  const ranges = findNightRanges(LILLEHAMMER, RUN_START_MS, 8);
  const boundaryMinutes = ranges
    .flatMap(({ start, end }) => [start, end])
    .map((stepCount) => Math.round(stepCount * 180));

  expect(boundaryMinutes).toEqual([0, 9 * 60 + 20, 15 * 60 + 20, 24 * 60]);
});

test('a polar night is shaded throughout', () => {
  expect(findNightRanges(TROMSO, Date.parse('2026-12-20T23:00Z'), 8)).toEqual([
    { start: 0, end: 8 },
  ]);
});

test('a polar day has no shading', () => {
  expect(findNightRanges(TROMSO, Date.parse('2027-06-20T22:00Z'), 8)).toEqual([]);
});
