import { NOW_MS } from '@test/fixtures';
import { createTrip, DOMBAS_STOP, LILLEHAMMER_STOP, OTTA_STOP } from '@test/trip-fixtures';
import { expect, test } from 'vitest';

import {
  getDepartureMs,
  getLegs,
  insertStop,
  MAX_STOP_COUNT,
  moveStop,
  removeStop,
  reverseStops,
  setLegDuration,
  type Trip,
} from './trip';

const FIRST_LEG = { from: LILLEHAMMER_STOP, to: OTTA_STOP };
const EDITED_TRIP = setLegDuration(createTrip(), FIRST_LEG, 120);
const RINGEBU_STOP = { id: 'd', name: 'Ringebu', lat: 61.5297, lon: 10.1389 };

function getDurations(trip: Trip): number[] {
  return getLegs(trip).map((leg) => leg.durationMinutes);
}

function getNames(trip: Trip): string[] {
  return trip.stops.map((stop) => stop.name);
}

test.each([
  [0, 1],
  [179.5, -179.5],
])('estimates 111.2 km, from longitude %d to %d, as × 1.3 at 70 km/h', (fromLon, toLon) => {
  const stops = [
    { ...OTTA_STOP, lat: 0, lon: fromLon },
    { ...DOMBAS_STOP, lat: 0, lon: toLon },
  ];
  expect(getLegs(createTrip({ stops }))).toMatchObject([{ durationMinutes: 124, isEdited: false }]);
});

test('an edit replaces the estimate of one leg', () => {
  expect(getDurations(EDITED_TRIP)).toEqual([120, 45]);
});

test('a null duration restores the estimate', () => {
  expect(getDurations(setLegDuration(EDITED_TRIP, FIRST_LEG, null))).toEqual([98, 45]);
});

test('inserts a stop between two others', () => {
  expect(getNames(insertStop(createTrip(), 1, RINGEBU_STOP))).toEqual([
    'Lillehammer',
    'Ringebu',
    'Otta',
    'Dombås',
  ]);
});

test('both halves of a split leg are estimates', () => {
  const legs = getLegs(insertStop(EDITED_TRIP, 1, RINGEBU_STOP));
  expect(legs.map((leg) => leg.isEdited)).toEqual([false, false, false]);
});

test('refuses a stop beyond the limit', () => {
  const stops = Array.from({ length: MAX_STOP_COUNT }, (_, index) => ({
    ...OTTA_STOP,
    id: `${index}`,
  }));
  expect(insertStop(createTrip({ stops }), 0, RINGEBU_STOP).stops).toEqual(stops);
});

test('the return leg of a round trip has its own duration', () => {
  const stops = [LILLEHAMMER_STOP, OTTA_STOP, { ...LILLEHAMMER_STOP, id: 'return' }];
  expect(getDurations({ ...EDITED_TRIP, stops })).toEqual([120, 98]);
});

test('moves a stop', () => {
  expect(getNames(moveStop(createTrip(), LILLEHAMMER_STOP, 1))).toEqual([
    'Otta',
    'Lillehammer',
    'Dombås',
  ]);
});

test('reversing keeps an edit on its leg', () => {
  expect(getDurations(reverseStops(EDITED_TRIP))).toEqual([45, 120]);
});

test('removing a stop removes the edits of its legs', () => {
  expect(removeStop(EDITED_TRIP, OTTA_STOP.id)).toEqual(
    createTrip({ stops: [LILLEHAMMER_STOP, DOMBAS_STOP] }),
  );
});

test.each([
  [null, NOW_MS],
  [NOW_MS - 1, NOW_MS],
  [NOW_MS + 1, NOW_MS + 1],
])('a stored departure of %s resolves to %s', (departureMs, expectedMs) => {
  expect(getDepartureMs(createTrip({ departureMs }), NOW_MS)).toBe(expectedMs);
});
