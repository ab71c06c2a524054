import { createRun, NOW_MS, RUN_START_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';

import {
  getOverlayDayCount,
  getSelectedIndex,
  moveSelection,
  type StepSelection,
} from './step-selection';

const run = createRun();
const AT_NOW: StepSelection = { timeMs: null, stepMode: '3h', overlayDays: null };
const FORWARD = { run, nowMs: NOW_MS, direction: 1 } as const;

test.each([
  ['3h', 5, 1],
  ['24h', 12, 4],
] as const)(
  'a %s move selects step %i and spans %i days',
  (stepMode, expectedIndex, expectedDayCount) => {
    const selection = moveSelection(AT_NOW, { ...FORWARD, stepMode });

    expect(getSelectedIndex(selection, run, NOW_MS)).toBe(expectedIndex);
    expect(getOverlayDayCount(selection)).toBe(expectedDayCount);
  },
);

test('a chosen interval holds while the step mode stays', () => {
  expect(
    moveSelection({ ...AT_NOW, overlayDays: 16 }, { ...FORWARD, stepMode: '3h' }).overlayDays,
  ).toBe(16);
});

test('a change of step mode clears the chosen interval', () => {
  expect(
    moveSelection({ ...AT_NOW, overlayDays: 16 }, { ...FORWARD, stepMode: '24h' }).overlayDays,
  ).toBeNull();
});

test('a move beyond the run changes nothing', () => {
  expect(moveSelection(AT_NOW, { ...FORWARD, stepMode: '24h', direction: -1 })).toBe(AT_NOW);
});

test('keeps the selected time in a run that starts a day later', () => {
  const selection = { ...AT_NOW, timeMs: RUN_START_MS + 2 * DAY_MS };

  expect(getSelectedIndex(selection, createRun({ startMs: RUN_START_MS + DAY_MS }), NOW_MS)).toBe(
    8,
  );
});
