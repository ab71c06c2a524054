import { createRun, NOW_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { convertFromWallClock, convertToWallClock } from './trip-clock';

/** Denver moves from UTC−7 to UTC−6 after the first step, two weeks before the phone's zone does. */
const DENVER_RUN = createRun({
  startMs: Date.parse('2027-03-14T07:00:00Z'),
  everyStep: { utcOffsetSeconds: -6 * 3600 },
  steps: { 0: { utcOffsetSeconds: -7 * 3600 } },
});

test.each([
  ['2027-03-14T08:15:00Z', '2027-03-14T01:15'],
  ['2027-03-14T12:30:00Z', '2027-03-14T06:30'],
])('converts between %s and %s in Denver', (instant, wallClock) => {
  expect(convertToWallClock(DENVER_RUN, Date.parse(instant))).toEqual(new Date(wallClock));
  expect(convertFromWallClock(DENVER_RUN, new Date(wallClock))).toBe(Date.parse(instant));
});

test('uses the phone’s zone without a run', () => {
  expect(convertFromWallClock(null, new Date('2027-01-08T14:00'))).toBe(NOW_MS);
});
