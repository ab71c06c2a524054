import {
  BLACK_ICE_STEP,
  createHazardPeriod,
  createPlace,
  createRun,
  NOW_MS,
  RUN_START_MS,
  UNKNOWN_STEP,
} from '@test/fixtures';
import { createWordingContext, FROST_PERIOD, SNOW_PERIOD } from '@test/wording-fixtures';
import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/constants/time';

import { getOverviewAxis, getSlotConditions } from './overview-axis';
import { getOverviewStatus, getOverviewTreatment, type OverviewStatus } from './overview-status';
import { getPlaceOverview, sortByNextHazard } from './place-overview';

const DENVER = { startMs: RUN_START_MS + 8 * HOUR_MS, everyStep: { utcOffsetSeconds: -7 * 3600 } };

function getStatus(options: Parameters<typeof createRun>[0], nowMs = NOW_MS): OverviewStatus {
  const run = createRun(options);
  return getOverviewStatus(createWordingContext(run, { nowMs }), getPlaceOverview(run, nowMs));
}

describe('status on Friday at 14:00', () => {
  test.each([
    ['Black ice from 21:00', 'Slippery until Sat 09:00', [createHazardPeriod(7, 11)]],
    ['Black ice now', 'Slippery until 18:00', [createHazardPeriod(2, 6)]],
    [
      'Black ice now',
      'Slippery until 21:00',
      [createHazardPeriod(2, 6), createHazardPeriod(6, 7, FROST_PERIOD)],
    ],
    [
      'Black ice now',
      'Slippery until Sat 00:00',
      [createHazardPeriod(1, 8, SNOW_PERIOD), createHazardPeriod(3, 6)],
    ],
    [
      'Black ice from 21:00',
      'Slippery until Sat 03:00, again Sun 03:00',
      [createHazardPeriod(7, 9), createHazardPeriod(17, 18, FROST_PERIOD)],
    ],
    [
      'Frost from 18:00',
      'Then black ice from Sun 03:00',
      [
        createHazardPeriod(6, 7, FROST_PERIOD),
        createHazardPeriod(9, 10, SNOW_PERIOD),
        createHazardPeriod(17, 18),
      ],
    ],
    [
      'Frost now',
      'Until 18:00, then black ice from Sat 03:00',
      [createHazardPeriod(2, 6, FROST_PERIOD), createHazardPeriod(9, 10)],
    ],
    [
      'Frost now',
      'Then black ice from 18:00',
      [createHazardPeriod(2, 6, FROST_PERIOD), createHazardPeriod(6, 10)],
    ],
    ['Snow now', 'Slippery to the end of the forecast', [createHazardPeriod(0, 128, SNOW_PERIOD)]],
    [
      'No ice, frost or snow',
      'Dry throughout',
      [createHazardPeriod(0, 4), createHazardPeriod(21, 22)],
    ],
  ])('%s; %s', (headline, detail, hazards) => {
    expect(getStatus({ hazards })).toMatchObject({ headline, detail });
  });

  test('counts an alert without a period as a hazard', () => {
    expect(getStatus({ steps: { 9: BLACK_ICE_STEP } }).headline).toBe('Black ice from Sat 03:00');
  });

  test('gives the start in the zone of the place', () => {
    expect(getStatus({ ...DENVER, steps: { 7: BLACK_ICE_STEP } }).headline).toBe(
      'Black ice from 21:00 UTC−7',
    );
  });

  test('mentions ice that ended within the current step', () => {
    const endTime = new Date(NOW_MS - HOUR_MS).toISOString();
    const status = getStatus({
      steps: { 4: BLACK_ICE_STEP },
      hazards: [createHazardPeriod(3, 5, { endTime })],
    });
    expect(status).toMatchObject({
      headline: 'No more ice, frost or snow',
      detail: 'Black ice has only just cleared',
    });
  });

  test.each([
    [4, 'Wet until 15:00'],
    [7, 'Wet from 21:00'],
  ])('a wet step %i reads "%s"', (index, expectedDetail) => {
    expect(getStatus({ steps: { [index]: { surfaceState: 'wet' } } }).detail).toBe(expectedDetail);
  });

  test.each([
    ['No forecast from Sun 12:00', { steps: { 20: UNKNOWN_STEP } }, NOW_MS],
    ['No forecast for right now', { steps: { 4: UNKNOWN_STEP } }, NOW_MS],
    ['No forecast for these hours', { everyStep: UNKNOWN_STEP }, NOW_MS],
    ['No forecast from Sun 00:00', {}, NOW_MS + 15 * DAY_MS],
    ['Forecast expired', {}, NOW_MS + 17 * DAY_MS],
    ['Too old to rely on', {}, NOW_MS + 5 * DAY_MS],
  ])('"%s" is not a clear road', (headline, options, nowMs) => {
    expect(getStatus(options, nowMs)).toMatchObject({ kind: 'unknown', headline });
  });

  test('names both a hazard and missing data', () => {
    expect(getStatus({ steps: { 7: BLACK_ICE_STEP, 12: UNKNOWN_STEP } })).toMatchObject({
      headline: 'Black ice from 21:00',
      missingDataNote: 'No forecast from Sat 12:00',
    });
  });
});

test('the road low covers only the next 48 hours', () => {
  const steps = {
    3: { surfaceTempMinC: -9 },
    20: { surfaceTempMinC: -2 },
    21: { surfaceTempMinC: -8 },
  };
  expect(getPlaceOverview(createRun({ steps }), NOW_MS).roadLowC).toBe(-2);
});

test('treatment covers the next hazard and a worse one', () => {
  const run = createRun({
    steps: { 7: { newSnowCm: 12 }, 16: { precipType: 'rain' } },
    hazards: [createHazardPeriod(7, 9, SNOW_PERIOD), createHazardPeriod(17, 18)],
  });
  expect(getOverviewTreatment(createWordingContext(run), getPlaceOverview(run, NOW_MS), 2)).toEqual(
    {
      action: 'Treat by 19:00',
      notes: [
        'Snow: 12 cm expected.',
        'Black ice: treat by Sun 01:00. Rain may wash the salt off.',
      ],
    },
  );
});

test('sorts by earliest hazard, then old or missing data, then clear roads from the coldest', () => {
  const runs = {
    'ice now': createRun({ hazards: [createHazardPeriod(4, 6)] }),
    'frost now': createRun({ hazards: [createHazardPeriod(0, 6, FROST_PERIOD)] }),
    'frost tonight': createRun({ hazards: [createHazardPeriod(7, 9, FROST_PERIOD)] }),
    'ice tonight in Denver': createRun({ ...DENVER, steps: { 6: BLACK_ICE_STEP } }),
    old: createRun({
      fetchedAt: new Date(NOW_MS - 4 * DAY_MS).toISOString(),
      everyStep: { surfaceTempMinC: 2 },
    }),
    partial: createRun({ steps: { 12: UNKNOWN_STEP } }),
    'no run': null,
    cold: createRun({ everyStep: { surfaceTempMinC: 0.5 } }),
    mild: createRun(),
  };
  const entries = Object.entries(runs).map(([name, run]) => ({
    place: createPlace({ name }),
    run,
  }));
  const sortedNames = sortByNextHazard(entries.toReversed(), NOW_MS).map(({ place }) => place.name);
  expect(sortedNames).toEqual(Object.keys(runs));
});

describe('time axis', () => {
  const axisStartMs = RUN_START_MS + 12 * HOUR_MS;

  test('follows the run in the zone of the phone', () => {
    const osloRun = createRun();
    expect(getOverviewAxis([createRun(DENVER), osloRun], NOW_MS)).toEqual({
      startMs: axisStartMs,
      zoneRun: osloRun,
      hasForeignZone: true,
    });
  });

  test('marks both slots that an icy step of another zone overlaps', () => {
    const run = createRun({ ...DENVER, steps: { 3: BLACK_ICE_STEP } });
    expect(getSlotConditions(run, axisStartMs, NOW_MS).slice(0, 4)).toEqual([
      'dry',
      'blackIce',
      'blackIce',
      'dry',
    ]);
  });

  test.each([null, createRun({ startMs: RUN_START_MS - 17 * DAY_MS })])(
    'is unknown without data (%#)',
    (run) => {
      expect(new Set(getSlotConditions(run, axisStartMs, NOW_MS))).toEqual(new Set(['unknown']));
    },
  );
});
