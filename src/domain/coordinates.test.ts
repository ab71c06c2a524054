import { expect, test } from 'vitest';

import { coordinatesSchema, normalizePosition } from './coordinates';

test.each([
  ['61.125', '10.51', 61.125, 10.51],
  [' 61,125 ', '10,510', 61.125, 10.51],
  ['−41.15', '–71.3', -41.15, -71.3],
  ['41.15° s', 'W 71,3', -41.15, -71.3],
  ['0', '180°E', 0, 180],
])('parses "%s" and "%s"', (latText, lonText, lat, lon) => {
  expect(coordinatesSchema.parse({ lat: latText, lon: lonText })).toEqual({ lat, lon });
});

test.each([
  ['', 'Enter the latitude in degrees, such as 61.1153.'],
  ['10 E', 'Enter the latitude in degrees, such as 61.1153.'],
  ['-10 N', 'Enter the latitude in degrees, such as 61.1153.'],
  ['6°7', 'Enter the latitude in degrees, such as 61.1153.'],
  ['90.1', 'Enter a latitude from −90 to 90.'],
])('refuses the latitude "%s"', (lat, expectedMessage) => {
  const { error } = coordinatesSchema.safeParse({ lat, lon: '10' });
  expect(error?.issues).toMatchObject([{ path: ['lat'], message: expectedMessage }]);
});

test('wraps a longitude beyond the antimeridian', () => {
  expect(normalizePosition({ lat: 64.123_456_7, lon: 190.5 })).toEqual({
    lat: 64.123_46,
    lon: -169.5,
  });
});
