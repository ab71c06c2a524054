import { expect, test } from 'vitest';

import { BLACK_ICE_STEP, createRun, UNKNOWN_STEP } from '@test/fixtures';
import {
  createHourlyPeriod,
  createWordingContext,
  fillSteps,
  FROST_STEP,
} from '@test/wording-fixtures';

import type { ForecastRun } from './forecast';
import type { IntervalDayCount } from './overlay-range';
import { describeInterval, describeRange, type TextSummary } from './text-summary';

const WINTER_RUN = createRun({
  steps: {
    ...fillSteps(8, 11, BLACK_ICE_STEP),
    6: { precipMm: 2, precipType: 'rain' },
    20: { gustMs: 24 },
    38: { surfaceState: 'snow', precipMm: 10, newSnowCm: 7 },
    120: FROST_STEP,
  },
  hazards: [createHourlyPeriod(26, 33)],
});

function describeRun(run: ForecastRun, dayCount: IntervalDayCount): TextSummary {
  return describeInterval(createWordingContext(run), dayCount);
}

test.each([
  [1, 'Black ice early tomorrow. Slippery for 7 of 24 hours.'],
  [4, 'Black ice early tomorrow. Slippery on 1 of 4 days.'],
  [7, 'Black ice early tomorrow, then snow possible on Tuesday evening. Slippery on 2 of 7 days.'],
  [
    16,
    'Black ice early tomorrow, then snow possible on Tuesday evening. Slippery on 3 of 16 days.',
  ],
] as const)('covers the hazards of %i days', (dayCount, expected) => {
  expect(describeRun(WINTER_RUN, dayCount).hazards).toBe(expected);
});

test('names the first hazard before the worst', () => {
  const run = createRun({ steps: { 4: FROST_STEP, 17: BLACK_ICE_STEP } });

  expect(describeRun(run, 4).hazards).toMatch(/^Frost now, then black ice early on Sunday\./);
});

test('leaves out a hazard that is over', () => {
  const run = createRun({ steps: { 1: BLACK_ICE_STEP } });

  expect(describeRun(run, 4).hazards).toBe('No ice, frost or snow expected in the next 4 days.');
});

test('does not call a later range the next hours', () => {
  const summary = describeRange(createWordingContext(WINTER_RUN), { startIndex: 12, endIndex: 20 });

  expect(summary.hazards).toBe('No ice, frost or snow expected in these 24 hours.');
});

test('gives temperatures, rain, snow and strong gusts', () => {
  expect(describeRun(WINTER_RUN, 7).weather).toBe(
    'Road down to −1.0 °C, air from −2.6 °C to 4.0 °C. In all, 2 mm of rain and 7 cm of snow. Gusts of 24 m/s on Sunday afternoon.',
  );
});

test('uses imperial units throughout', () => {
  const context = createWordingContext(WINTER_RUN, { units: 'imperial' });

  expect(describeInterval(context, 7).weather).toBe(
    'Road down to 30.2 °F, air from 27.3 °F to 39.2 °F. In all, 0.079 in of rain and 2.8 in of snow. Gusts of 54 mph on Sunday afternoon.',
  );
});

test('counts all of today’s rain, as the rainiest day does', () => {
  const run = createRun({ steps: { 1: { precipMm: 7 } } });

  expect(describeRun(run, 16).weather).toContain('7 mm of rain');
});

test('says that a period has no snow', () => {
  expect(describeRun(WINTER_RUN, 4).weather).toContain('No snow, and 2 mm of rain.');
});

test('counts only days with data as free of hazards', () => {
  const summary = describeRun(createRun({ steps: fillSteps(56, 128, UNKNOWN_STEP) }), 16);

  expect(summary.hazards).toBe(
    'No ice, frost or snow expected in the next 7 days with a forecast.',
  );
  expect(summary.weather).toContain('No forecast yet from Fri 15 Jan 00:00.');
});

test('says only that there is no forecast for a period without data', () => {
  expect(describeRun(createRun({ everyStep: UNKNOWN_STEP }), 4)).toEqual({
    hazards: 'No forecast yet for this period.',
    weather: '',
  });
});
