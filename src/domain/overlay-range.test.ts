import { expect, test } from 'vitest';

import { createRun } from '@test/fixtures';
import { fillSteps } from '@test/wording-fixtures';

import { containsIndex, getOverlayRange } from './overlay-range';
import { OVERLAY_DAY_OPTIONS } from './step-selection';

const NOW_INDEX = 4;

test.each([
  { dayCount: 1, selectedIndex: 11, startIndex: 4, endIndex: 12 },
  { dayCount: 1, selectedIndex: 12, startIndex: 12, endIndex: 20 },
  { dayCount: 1, selectedIndex: 3, startIndex: 0, endIndex: 8 },
  { dayCount: 1, selectedIndex: 127, startIndex: 120, endIndex: 128 },
  { dayCount: 4, selectedIndex: 12, startIndex: 0, endIndex: 32 },
  { dayCount: 7, selectedIndex: 127, startIndex: 72, endIndex: 128 },
  { dayCount: 16, selectedIndex: 4, startIndex: 0, endIndex: 128 },
] as const)(
  '$dayCount days around step $selectedIndex span $startIndex to $endIndex',
  ({ dayCount, selectedIndex, ...expected }) => {
    expect(getOverlayRange(createRun(), dayCount, NOW_INDEX, selectedIndex)).toEqual(expected);
  },
);

test.each([1, ...OVERLAY_DAY_OPTIONS] as const)(
  '%i days hold every selected step when the clocks change',
  (dayCount) => {
    const run = createRun({ steps: fillSteps(17, 128, { utcOffsetSeconds: 0 }) });

    const missedIndexes = [...run.steps.keys()].filter(
      (index) => !containsIndex(getOverlayRange(run, dayCount, NOW_INDEX, index), index),
    );

    expect(missedIndexes).toEqual([]);
  },
);
