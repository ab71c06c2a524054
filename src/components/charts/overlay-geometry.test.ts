import { expect, test } from 'vitest';

import type { ForecastRun } from '@/domain/forecast';
import type { UnitSystem } from '@/utils/units';
import { BLACK_ICE_STEP, createRun, UNKNOWN_STEP } from '@test/fixtures';
import { createWordingContext, fillSteps } from '@test/wording-fixtures';

import { createOverlayGeometry, type OverlayGeometry } from './overlay-geometry';

function createGeometry(
  run: ForecastRun,
  [startIndex, endIndex]: [number, number],
  units: UnitSystem = 'metric',
): OverlayGeometry {
  const context = createWordingContext(run, { units });
  return createOverlayGeometry(context, { startIndex, endIndex }, 320, 1);
}

test('labels 24 hours by hour, with the weekday at midnight', () => {
  const { timeLabels } = createGeometry(createRun(), [4, 12]);

  expect(timeLabels.map((label) => label.text).join(' ')).toBe('12 15 18 21 Sat 03 06 09');
});

test('puts a triangle on each step with an alert', () => {
  const run = createRun({ steps: { 5: { gustMs: 20 }, 9: BLACK_ICE_STEP } });

  expect(createGeometry(run, [4, 12]).triangleXs).toEqual([60, 220]);
});

test('lets adjacent steps share a triangle over 16 days', () => {
  const run = createRun({ steps: { ...fillSteps(8, 11, BLACK_ICE_STEP), 60: BLACK_ICE_STEP } });

  expect(createGeometry(run, [0, 128]).triangleXs).toEqual([21.25, 151.25]);
});

test('draws a frozen road below the freezing line', () => {
  const { roadYs, freezingY } = createGeometry(createRun({ steps: { 1: BLACK_ICE_STEP } }), [0, 8]);

  expect(roadYs[0]).toBeLessThan(freezingY);
  expect(roadYs[1]).toBeGreaterThan(freezingY);
});

test('labels the freezing line 32 °F in imperial units', () => {
  const { temperatureLabels, freezingY } = createGeometry(createRun(), [0, 8], 'imperial');

  expect(temperatureLabels).toContainEqual({ y: freezingY, text: '32 °F' });
});

test('draws no curve or bar for steps without data', () => {
  const { curves, bars } = createGeometry(createRun({ everyStep: UNKNOWN_STEP }), [0, 8]);

  expect([...curves, ...bars].map(({ path }) => path)).toEqual(['', '', '', '']);
});
