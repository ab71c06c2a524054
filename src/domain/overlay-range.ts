import { bisectRight, range } from 'd3-array';

import type { ForecastRun } from './forecast';
import type { OverlayDays } from './step-selection';
import { groupStepsByDay, STEPS_PER_DAY } from './steps';

/** The steps from `startIndex` up to, but excluding, `endIndex`. */
export interface StepRange {
  startIndex: number;
  endIndex: number;
}

/** 1 stands for 24 hours from any step. The others are calendar days at the place. */
export type IntervalDayCount = 1 | OverlayDays;

export function formatInterval(dayCount: IntervalDayCount): string {
  return dayCount === 1 ? '24 h' : `${dayCount} days`;
}

export function containsIndex({ startIndex, endIndex }: StepRange, index: number): boolean {
  return startIndex <= index && index < endIndex;
}

/**
 * Divides the run into pages of `dayCount`, one of which begins at `nowIndex` (or with its day), and
 * returns the page that holds `selectedIndex`. A page at either end shifts so that it stays full.
 */
export function getOverlayRange(
  run: ForecastRun,
  dayCount: IntervalDayCount,
  nowIndex: number,
  selectedIndex = nowIndex,
): StepRange {
  const startIndexes =
    dayCount === 1 ? range(run.steps.length) : groupStepsByDay(run).map((day) => day.startIndex);
  const pageSize = dayCount === 1 ? STEPS_PER_DAY : dayCount;
  const nowOffset = bisectRight(startIndexes, nowIndex) - 1;
  const selectedOffset = bisectRight(startIndexes, selectedIndex) - 1;
  const pageOffset = nowOffset + Math.floor((selectedOffset - nowOffset) / pageSize) * pageSize;
  const startOffset = Math.max(0, Math.min(pageOffset, startIndexes.length - pageSize));
  return {
    startIndex: startIndexes[startOffset] ?? 0,
    endIndex: startIndexes[startOffset + pageSize] ?? run.steps.length,
  };
}
