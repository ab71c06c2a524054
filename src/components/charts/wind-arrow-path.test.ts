import { expect, test } from 'vitest';

import { createWindArrowPath } from './wind-arrow-path';

function getShaftVector(windMs: number, windDirDeg: number): { x: number; y: number } {
  const path = createWindArrowPath({ windMs, windDirDeg }, 100, 100, 100);
  const [startX = 0, startY = 0, endX = 0, endY = 0] = path?.match(/[\d.]+/g)?.map(Number) ?? [];
  return { x: endX - startX, y: endY - startY };
}

test.each([
  { windDirDeg: 0, expected: { x: 0, y: 100 } },
  { windDirDeg: 90, expected: { x: -100, y: 0 } },
  { windDirDeg: 180, expected: { x: 0, y: -100 } },
  { windDirDeg: 270, expected: { x: 100, y: 0 } },
])('points away from a wind direction of $windDirDeg degrees', ({ windDirDeg, expected }) => {
  expect(getShaftVector(30, windDirDeg)).toEqual(expected);
});

test('grows in proportion to the speed', () => {
  expect([10, 20, 30].map((windMs) => getShaftVector(windMs, 0).y)).toEqual([52, 76, 100]);
});

test('caps the length at 30 m/s', () => {
  expect(getShaftVector(45, 0)).toEqual(getShaftVector(30, 0));
});

test.each([
  { windMs: 0, windDirDeg: 90 },
  { windMs: null, windDirDeg: 90 },
  { windMs: 5, windDirDeg: null },
])('draws nothing for windMs $windMs and windDirDeg $windDirDeg', (wind) => {
  expect(createWindArrowPath(wind, 0, 0, 40)).toBeNull();
});
