import { range } from 'd3-array';
import { expect, test } from 'vitest';

import {
  durationSchema,
  formatDuration,
  MAX_DURATION_MINUTES,
  stepDuration,
} from './trip-duration';

function getErrorMessage(text: string): string | undefined {
  return durationSchema.safeParse(text).error?.issues[0]?.message;
}

test.each([
  '1 h 30 min',
  '1h30',
  '1h30m',
  '1:30',
  '01:30',
  '1 30',
  '1:30 h',
  '90',
  '90 min',
  '90 Mins.',
  '1.5',
  '1,5',
  '1,5 h',
  '1.5hrs',
  '  1 Hour, 30 Minutes ',
  '1 hour and 30 minutes',
  '1\u00A0h\u00A030',
  '１：３０',
])('parses "%s" as 90 minutes', (text) => {
  expect(durationSchema.parse(text)).toBe(90);
});

test('parses every formatted duration back', () => {
  const durations = range(MAX_DURATION_MINUTES + 1);
  expect(durations.map((minutes) => durationSchema.parse(formatDuration(minutes)))).toEqual(
    durations,
  );
});

test.each([
  ['2', 'Add the unit: 2 h or 2 min.'],
  ['1.30', 'Enter 1:30 for hours and minutes, or 1.30 h.'],
  ['73 h', 'Enter at most 72 h.'],
])('refuses "%s" and names the cause', (text, expected) => {
  expect(getErrorMessage(text)).toBe(expected);
});

test.each(['', ' ', 'h', 'soon', '-20', '1.2.3 h', '20 km', '1e3'])(
  'refuses "%s" with an example',
  (text) => {
    expect(getErrorMessage(text)).toBe('Enter a time such as 1 h 30 min, 1:30 or 45 min.');
  },
);

test.each([
  [98, 1, 105],
  [98, -1, 90],
  [90, 1, 105],
  [90, -1, 75],
  [0, -1, 0],
  [MAX_DURATION_MINUTES, 1, MAX_DURATION_MINUTES],
] as const)('steps %i minutes in direction %i to %i', (minutes, direction, expected) => {
  expect(stepDuration(minutes, direction)).toBe(expected);
});
