import { createRun, getStepTime, NOW_MS, RUN_START_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';

import { findStepAt, groupStepsByDay, isRunExpired } from './steps';

const RUN_END_MS = RUN_START_MS + 16 * DAY_MS;

test('finds the step whose interval contains a time', () => {
  expect(findStepAt(createRun(), NOW_MS)?.time).toBe(getStepTime(4));
});

test.each([RUN_START_MS - 1, RUN_END_MS])('finds no step at %i, outside the run', (timeMs) => {
  expect(findStepAt(createRun(), timeMs)).toBeUndefined();
});

test('a run expires when its last step ends', () => {
  expect([
    isRunExpired(createRun(), RUN_END_MS - 1),
    isRunExpired(createRun(), RUN_END_MS),
  ]).toEqual([false, true]);
});

test("groups steps by the place's date, not the phone's", () => {
  const denverRun = createRun({
    startMs: Date.parse('2027-01-14T07:00Z'),
    everyStep: { utcOffsetSeconds: -25_200 },
  });

  expect(groupStepsByDay(denverRun).map((day) => day.steps.length)).toEqual(
    Array.from({ length: 16 }, () => 8),
  );
});

test('gives the 25-hour day of a daylight-saving change nine steps', () => {
  const run = createRun({
    startMs: Date.parse('2026-10-24T22:00Z'),
    steps: { 0: { utcOffsetSeconds: 7200 } },
  });

  expect(groupStepsByDay(run)[0]?.steps).toHaveLength(9);
});
