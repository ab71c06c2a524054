import { BLACK_ICE_STEP, createHazardPeriod, createRun, getStepTime } from '@test/fixtures';
import { expect, test } from 'vitest';

import { filterHazardsBetween, getHazards } from './hazards';

test('counts a step alert without a period as a hazard', () => {
  expect(getHazards(createRun({ steps: { 9: BLACK_ICE_STEP } }))).toEqual([
    {
      type: 'ice',
      condition: 'blackIce',
      startMs: Date.parse(getStepTime(9)),
      endMs: Date.parse(getStepTime(10)),
      minSurfaceTempC: -1,
      cause: null,
    },
  ]);
});

test('adds nothing for an alert that a period covers', () => {
  const run = createRun({ steps: { 9: BLACK_ICE_STEP }, hazards: [createHazardPeriod(9, 10)] });

  expect(getHazards(run).map((hazard) => hazard.cause)).toEqual(['wetRoad']);
});

test('lists an ice alert before the snow period that starts with it', () => {
  const run = createRun({
    steps: { 9: BLACK_ICE_STEP },
    hazards: [createHazardPeriod(9, 12, { type: 'snow' })],
  });

  expect(getHazards(run).map((hazard) => hazard.condition)).toEqual(['blackIce', 'snow']);
});

test('a hazard does not overlap the interval that starts at its end', () => {
  const hazards = getHazards(createRun({ hazards: [createHazardPeriod(9, 10)] }));

  expect(filterHazardsBetween(hazards, Date.parse(getStepTime(10)), Infinity)).toEqual([]);
});
