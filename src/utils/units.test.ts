import { expect, test } from 'vitest';

import { convertToMetric, formatDegrees, formatQuantity, type Quantity } from './units';

test.each<[Quantity, number | null, string, string]>([
  ['temperature', -5, '−5.0 °C', '23.0 °F'],
  ['temperature', -0.3, '−0.3 °C', '31.5 °F'],
  ['temperature', -0.04, '0.0 °C', '31.9 °F'],
  ['temperature', null, '–', '–'],
  ['temperatureDifference', 1, '1.0 °C', '1.8 °F'],
  ['speed', 20, '20 m/s', '45 mph'],
  ['water', 0.3, '0.3 mm', '0.012 in'],
  ['water', 0.01, '0.01 mm', '<0.001 in'],
  ['water', 0, '0 mm', '0 in'],
  ['snow', 12, '12 cm', '4.7 in'],
  ['visibility', 160, '160 m', '525 ft'],
  ['visibility', 4500, '4.5 km', '2.8 mi'],
  ['visibility', 82_340, '20+ km', '12+ mi'],
  ['elevation', 640, '640 m', '2100 ft'],
  ['pressure', 1013, '1013 hPa', '29.91 inHg'],
  ['percent', 65, '65%', '65%'],
])('formats %s %j as %s and %s', (quantity, value, expectedMetric, expectedImperial) => {
  expect(formatQuantity(quantity, value, 'metric')).toBe(expectedMetric);
  expect(formatQuantity(quantity, value, 'imperial')).toBe(expectedImperial);
});

test('converts 32 °F to 0 °C', () => {
  expect(convertToMetric('temperature', 32, 'imperial')).toBe(0);
});

test('formats whole degrees in the chosen units', () => {
  expect([formatDegrees(-2.4, 'metric'), formatDegrees(0, 'imperial')]).toEqual(['−2°', '32°']);
});
