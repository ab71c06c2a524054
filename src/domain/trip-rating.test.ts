import { BLACK_ICE_STEP, createRun, NOW_MS, RUN_START_MS, UNKNOWN_STEP } from '@test/fixtures';
import { scheduleTestStops } from '@test/trip-fixtures';
import { FROST_STEP } from '@test/wording-fixtures';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import { DEFAULT_THRESHOLDS } from './alerts';
import {
  findSafestDeparture,
  rateDeparture,
  rateHourlyDepartures,
  type Arrival,
  type Departure,
  type ScheduledStop,
} from './trip-rating';

const DRY_RUN = createRun();
const ICY_RUN = createRun({ everyStep: BLACK_ICE_STEP });

function getWorstArrival(stops: ScheduledStop[], thresholds = DEFAULT_THRESHOLDS): Arrival {
  return rateDeparture(stops, NOW_MS, thresholds).worstArrival;
}

function findSafest(stops: ScheduledStop[]): Departure | undefined {
  return findSafestDeparture(rateHourlyDepartures(stops, NOW_MS, DEFAULT_THRESHOLDS));
}

test('checks each stop at its arrival time', () => {
  const run = createRun({ steps: { 5: BLACK_ICE_STEP } });

  const { arrivals } = rateDeparture(scheduleTestStops(run, run, run), NOW_MS, DEFAULT_THRESHOLDS);

  expect(arrivals).toMatchObject([
    { timeMs: NOW_MS, condition: 'dry' },
    { timeMs: NOW_MS + 98 * MINUTE_MS, condition: 'blackIce' },
    { timeMs: NOW_MS + 143 * MINUTE_MS, condition: 'blackIce' },
  ]);
});

test('finds the step of a stop in another time zone by the instant of arrival', () => {
  // The arrival at 15:23 UTC is 08:23 in Denver, in step 2 of a run that starts at midnight there.
  const denverRun = createRun({
    startMs: Date.parse('2027-01-08T07:00:00Z'),
    everyStep: { utcOffsetSeconds: -7 * 3600 },
    steps: { 2: BLACK_ICE_STEP },
  });
  expect(getWorstArrival(scheduleTestStops(DRY_RUN, DRY_RUN, denverRun)).condition).toBe(
    'blackIce',
  );
});

test('rates a departure by the first of its worst stops', () => {
  const stops = scheduleTestStops(createRun({ everyStep: FROST_STEP }), ICY_RUN, ICY_RUN);
  expect(getWorstArrival(stops)).toMatchObject({ level: 'slippery', stop: { name: 'Otta' } });
});

test.each([
  ['is loading', 'loading'],
  ['failed to load', 'failed'],
  ['has steps without data', createRun({ everyStep: UNKNOWN_STEP })],
  ['has an expired run', createRun({ startMs: RUN_START_MS - 17 * DAY_MS })],
] as const)('a stop that %s never counts as safe', (_, state) => {
  const stops = scheduleTestStops(DRY_RUN, state, DRY_RUN);

  expect(getWorstArrival(stops).level).toBe('unknown');
  expect(findSafest(stops)).toBeUndefined();
});

test('a stop without data does not hide ice at another', () => {
  expect(getWorstArrival(scheduleTestStops('failed', DRY_RUN, ICY_RUN)).condition).toBe('blackIce');
});

test('applies the user’s alert thresholds', () => {
  const thresholds = { ...DEFAULT_THRESHOLDS, gust: { value: 7, enabled: true } };
  expect(getWorstArrival(scheduleTestStops(DRY_RUN, DRY_RUN, DRY_RUN), thresholds).level).toBe(
    'alert',
  );
});

test('offers now and the next 48 whole hours at the first stop', () => {
  const kathmanduRun = createRun({ everyStep: { utcOffsetSeconds: 5.75 * 3600 } });
  const stops = scheduleTestStops(kathmanduRun, DRY_RUN, DRY_RUN);

  const departures = rateHourlyDepartures(stops, NOW_MS, DEFAULT_THRESHOLDS);

  expect(departures.map(({ timeMs }) => (timeMs - NOW_MS) / HOUR_MS)).toEqual([
    0,
    ...Array.from({ length: 48 }, (_, index) => index + 0.25),
  ]);
});

test('the safest departure is the earliest that reaches the last stop after its ice', () => {
  // The ice lasts until 21:00, and the drive takes 2 h 23 min.
  const run = createRun({ steps: { 5: BLACK_ICE_STEP, 6: BLACK_ICE_STEP } });
  expect(findSafest(scheduleTestStops(DRY_RUN, DRY_RUN, run))?.timeMs).toBe(
    RUN_START_MS + 19 * HOUR_MS,
  );
});

test('a calm wet road is safer than a dry one in strong gusts', () => {
  const run = createRun({
    everyStep: { gustMs: 25 },
    steps: { 7: { gustMs: 5, surfaceState: 'wet' } },
  });
  expect(findSafest(scheduleTestStops(run, DRY_RUN, DRY_RUN))?.timeMs).toBe(
    RUN_START_MS + 21 * HOUR_MS,
  );
});

test('prefers a known hazard to a departure without data', () => {
  const run = createRun({ everyStep: UNKNOWN_STEP, steps: { 4: BLACK_ICE_STEP, 5: FROST_STEP } });
  expect(findSafest(scheduleTestStops(run, DRY_RUN, DRY_RUN))?.worstArrival.condition).toBe(
    'frost',
  );
});
