import { expect, test } from 'vitest';

import { getWorstCondition, type RoadCondition } from './road-condition';

test.each<[RoadCondition[], RoadCondition]>([
  [['dry', 'blackIce', 'snow'], 'blackIce'],
  [['dry', 'unknown', 'wet'], 'unknown'],
  [['unknown', 'localIce'], 'localIce'],
  [[], 'unknown'],
])('the worst of %j is %s', (conditions, expected) => {
  expect(getWorstCondition(conditions)).toBe(expected);
});
