import { BLACK_ICE_STEP, createRun, NOW_MS, UNKNOWN_STEP } from '@test/fixtures';
import { scheduleTestStops } from '@test/trip-fixtures';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/constants/time';

import { DEFAULT_THRESHOLDS } from './alerts';
import type { ForecastRun } from './forecast';
import { rateDeparture, type Departure } from './trip-rating';
import { describeArrivalData, describeSafestDeparture, getTripVerdict } from './trip-wording';

const CONTEXT = { nowMs: NOW_MS, uses24HourClock: true, units: 'metric' } as const;
const DRY_RUN = createRun();
const ICY_RUN = createRun({ everyStep: BLACK_ICE_STEP });
const GUSTY_RUN = createRun({ everyStep: { gustMs: 24 } });

function rateNow(...states: Parameters<typeof scheduleTestStops>): Departure {
  return rateDeparture(scheduleTestStops(...states), NOW_MS, DEFAULT_THRESHOLDS);
}

function createOldRun(ageMs: number): ForecastRun {
  return createRun({ fetchedAt: new Date(NOW_MS - ageMs).toISOString() });
}

test('names the worst stop, the next hazard and the missing data', () => {
  expect(getTripVerdict(rateNow('failed', GUSTY_RUN, ICY_RUN), CONTEXT)).toEqual({
    title: 'Slippery at 1 of 3 stops',
    headline: 'Black ice',
    explanation: 'At Dombås, 16:23. Also strong gusts at Otta. No forecast for Lillehammer.',
  });
});

test('gives the cause of the only hazard', () => {
  expect(getTripVerdict(rateNow(DRY_RUN, ICY_RUN, DRY_RUN), CONTEXT).explanation).toBe(
    'At Otta, 15:38. Water freezes on the road.',
  );
});

test('leads with an alert on a dry road', () => {
  expect(getTripVerdict(rateNow(DRY_RUN, GUSTY_RUN, DRY_RUN), CONTEXT)).toEqual({
    title: 'Alert at 1 of 3 stops',
    headline: 'Strong gusts',
    explanation: 'At Otta, 15:38.',
  });
});

test('gives an arrival in another time zone on its own clock', () => {
  const helsinkiRun = createRun({ everyStep: { utcOffsetSeconds: 7200 } });
  const context = { ...CONTEXT, uses24HourClock: false };
  expect(getTripVerdict(rateNow(DRY_RUN, DRY_RUN, helsinkiRun), context).explanation).toBe(
    'Dry at every stop. You reach Dombås at 5:23 PM UTC+2.',
  );
});

test.each([
  ['failed', 'Unknown', 'No forecast for Otta. The road there may be slippery.'],
  ['loading', 'Checking…', 'No forecast yet for Otta. The road there may be slippery.'],
] as const)('does not call a trip with a %s stop dry', (state, headline, explanation) => {
  expect(getTripVerdict(rateNow(DRY_RUN, state, DRY_RUN), CONTEXT)).toMatchObject({
    headline,
    explanation,
  });
});

test.each([
  ['Safest: leave now', 'The first dry trip in 48 h', DRY_RUN],
  ['Least risk: leave now', 'Still black ice at Otta', ICY_RUN],
  ['Least risk: leave now', 'Still strong gusts at Otta', GUSTY_RUN],
])('words the best departure as "%s. %s"', (title, detail, run) => {
  expect(describeSafestDeparture(rateNow(DRY_RUN, run, DRY_RUN), CONTEXT)).toEqual({
    title,
    detail,
  });
});

test.each([
  ['', DRY_RUN],
  ['Couldn’t load the forecast for this stop.', 'failed'],
  ['The forecast doesn’t cover this time', createRun({ everyStep: UNKNOWN_STEP })],
  ['Updated 5 h ago', createOldRun(5 * HOUR_MS)],
  ['Outlook, less certain · Updated 3 days ago', createOldRun(3 * DAY_MS)],
] as const)('notes "%s" on a stop', (expected, state) => {
  expect(describeArrivalData(rateNow(state, DRY_RUN, DRY_RUN).worstArrival, NOW_MS)).toBe(expected);
});
