import { describe, expect, test } from 'vitest';

import { BLACK_ICE_STEP, createRun, UNKNOWN_STEP } from '@test/fixtures';
import {
  createHourlyPeriod,
  createWordingContext,
  fillSteps,
  FROST_PERIOD,
  FROST_STEP,
} from '@test/wording-fixtures';

import { DEFAULT_THRESHOLDS } from './alerts';
import { getDayHazard, getDayOverview } from './day-status';
import type { ForecastRun } from './forecast';
import { getSlipperyPeriods } from './slippery-periods';
import { groupStepsByDay } from './steps';

function listDayHazards(run: ForecastRun): string[] {
  return groupStepsByDay(run)
    .map((day) => getDayHazard(createWordingContext(run), getSlipperyPeriods(run), day))
    .map(({ title, detail }) => `${title}. ${detail}`);
}

function listOverviews(run: ForecastRun): ReturnType<typeof getDayOverview>[] {
  return groupStepsByDay(run).map((day) => getDayOverview(day, DEFAULT_THRESHOLDS));
}

describe('getDayHazard', () => {
  test('names an icy night on both of its days', () => {
    const run = createRun({
      steps: fillSteps(15, 18, BLACK_ICE_STEP),
      hazards: [createHourlyPeriod(46, 53)],
    });

    expect(listDayHazards(run).slice(1, 3)).toEqual([
      'Worst on Saturday: black ice. Slippery from 22:00',
      'Worst on Sunday: black ice. Slippery until 05:00',
    ]);
  });

  test('lists a frosty evening beside a worse morning', () => {
    const run = createRun({
      steps: { 9: BLACK_ICE_STEP, 15: FROST_STEP },
      hazards: [createHourlyPeriod(27, 30), createHourlyPeriod(45, 48, FROST_PERIOD)],
    });

    expect(listDayHazards(run)[1]).toBe(
      'Worst on Saturday: black ice. Slippery 03:00–06:00 and from 21:00',
    );
  });

  test('leaves out the hours of today that are over', () => {
    const run = createRun({ steps: { 1: BLACK_ICE_STEP, 7: FROST_STEP } });

    expect(listDayHazards(run)[0]).toBe('Worst today: frost. Slippery from 21:00');
  });

  test('does not call a partly missing day safe', () => {
    const run = createRun({ steps: fillSteps(124, 128, UNKNOWN_STEP) });

    expect(listDayHazards(run).slice(-2)).toEqual([
      'All of Friday. No ice, frost or snow',
      'All of Saturday. Not fully forecast yet',
    ]);
  });
});

describe('getDayOverview', () => {
  test('names the worst condition, with the hourly road low', () => {
    const run = createRun({
      steps: { 8: FROST_STEP, 9: { ...BLACK_ICE_STEP, surfaceTempMinC: -2.4 } },
    });

    expect(listOverviews(run)[1]).toEqual({
      label: 'Black ice',
      keyStep: run.steps[9],
      alerts: ['frost', 'ice'],
      roadHighC: 3,
      roadLowC: -2.4,
    });
  });

  test('names the alert of a day that is not slippery', () => {
    const run = createRun({ steps: { 12: { gustMs: 24 } } });

    expect(listOverviews(run)[1]).toMatchObject({ label: 'Strong gusts', keyStep: run.steps[12] });
  });

  test('invents nothing for days without data', () => {
    const run = createRun({ steps: fillSteps(116, 128, UNKNOWN_STEP) });

    expect(listOverviews(run).slice(-2)).toMatchObject([
      { label: 'Partly forecast', roadHighC: 3 },
      { label: 'No forecast yet', roadHighC: null, roadLowC: null },
    ]);
  });
});
