import { expect, test } from 'vitest';

import { createObservationValues } from '@test/fake-observation-api';
import { createPlace, LILLEHAMMER } from '@test/fixtures';

import { describeDistance, describeMeasurements, describePosition } from './observation';

test('describes measurements of zero', () => {
  const values = createObservationValues({ surfaceTempC: 0, snowDepthCm: 0 });

  expect(describeMeasurements(values, 'imperial')).toEqual(['Road 32.0 °F', 'Snow 0 in']);
});

test.each([
  [61.116, 'Lillehammer'],
  [61.1353, 'Lillehammer, 2.2 km away'],
  [61.3, '61.3000° N, 10.4662° E'],
])('describes latitude %d by the nearest known place', (lat, expected) => {
  const places = [createPlace(), createPlace({ ...LILLEHAMMER, name: 'Lillehammer' })];

  expect(describePosition({ ...LILLEHAMMER, lat }, places, 'metric')).toBe(expected);
});

test('treats a position that the server has rounded as the same spot', () => {
  expect(describeDistance({ lat: 61.115, lon: 10.466 }, LILLEHAMMER, 'metric')).toBe(
    'At this spot',
  );
});
