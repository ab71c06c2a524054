import { expect, test } from 'vitest';

import { createStep } from '@test/fixtures';

import {
  createBarsPath,
  createCurvePath,
  createHangingScale,
  getHangingAmountMm,
  type ChartPoint,
} from './chart-paths';

function createPoints(...values: (number | null)[]): ChartPoint[] {
  return values.map((y, index) => ({ x: index * 10, y }));
}

test('a curve has a gap at a missing value', () => {
  expect(createCurvePath(createPoints(1, 2, null, 4, 5))).toBe('M0,1L10,2M30,4L40,5');
});

test('a curve without values is empty', () => {
  expect(createCurvePath(createPoints(null, null))).toBe('');
});

test('missing and zero amounts have no bar', () => {
  expect(createBarsPath(createPoints(null, 50, 80), 50, 4)).toBe('M18 50V80h4V50z');
});

test('snow amounts are converted to millimetres', () => {
  const step = createStep({ snowDepthCm: 30, surfaceWaterMm: 0.3, newSnowCm: null });

  expect(getHangingAmountMm(step, 'snowDepthCm')).toBe(300);
  expect(getHangingAmountMm(step, 'surfaceWaterMm')).toBeCloseTo(0.3);
  expect(getHangingAmountMm(step, 'newSnowCm')).toBeNull();
});

test('the hanging scale separates 0, 0.3 mm, 300 mm and 2 m by a tenth of its length', () => {
  const getY = createHangingScale(2000, [0, 100]);

  expect(getY(0.3) - getY(0)).toBeGreaterThan(10);
  expect(getY(300) - getY(0.3)).toBeGreaterThan(10);
  expect(getY(2000) - getY(300)).toBeGreaterThan(10);
});
