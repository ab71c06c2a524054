import { createRun, NOW_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { getStep } from '@/domain/steps';

import { createTimeFormatter, formatAge } from './time';

test('labels a step in the zone of its place and names that zone', () => {
  const run = createRun({
    startMs: Date.parse('2027-01-15T04:00Z'),
    everyStep: { utcOffsetSeconds: -25_200 },
  });

  expect(createTimeFormatter(run, true).formatStep(getStep(run, 0))).toBe(
    'Thu 14 Jan · 21:00–00:00 UTC−7',
  );
});

test("omits the zone where it is the phone's", () => {
  const run = createRun();

  expect(createTimeFormatter(run, true).formatStep(getStep(run, 9))).toBe(
    'Sat 9 Jan · 03:00–06:00',
  );
});

test('follows a daylight-saving change within the run', () => {
  const startMs = Date.parse('2027-03-27T03:00Z');
  const { formatClock } = createTimeFormatter(
    createRun({ startMs, steps: { 8: { utcOffsetSeconds: 7200 } } }),
    true,
  );

  expect([formatClock(startMs), formatClock(startMs + DAY_MS)]).toEqual(['04:00', '05:00']);
});

test('handles a fractional offset', () => {
  const run = createRun({
    startMs: Date.parse('2027-06-30T23:30Z'),
    everyStep: { utcOffsetSeconds: 34_200 },
  });

  expect(createTimeFormatter(run, true).formatStep(getStep(run, 0))).toBe(
    'Thu 1 Jul · 09:00–12:00 UTC+9:30',
  );
});

test('uses the 12-hour clock where the phone does', () => {
  const run = createRun();

  expect(createTimeFormatter(run, false).formatStepHours(getStep(run, 3))).toBe('9 AM–12 PM');
});

test.each([
  [0, '14:00'],
  [2, 'Sun 14:00'],
  [7, 'Fri 15 Jan 14:00'],
  [-1, 'Thu 7 Jan 14:00'],
])('writes a time %i days from now as %s', (dayCount, expected) => {
  expect(createTimeFormatter(null, true).formatDateTime(NOW_MS + dayCount * DAY_MS, NOW_MS)).toBe(
    expected,
  );
});

test.each([
  [0, 'Today'],
  [10, 'Tomorrow'],
  [48, 'Sun 10'],
])('names the day %i hours from now %s', (hourCount, expected) => {
  expect(
    createTimeFormatter(createRun(), true).formatDay(NOW_MS + hourCount * HOUR_MS, NOW_MS),
  ).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [20 * MINUTE_MS, '20 min ago'],
  [14.5 * HOUR_MS, '14 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('writes an age of %i ms as %s', (ageMs, expected) => {
  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});
