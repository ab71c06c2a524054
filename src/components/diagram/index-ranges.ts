import { range } from 'd3-array';

import type { Position } from '@/domain/position';
import { STEP_DURATION_MS } from '@/domain/steps';
import { getLightPhase, getSolarElevationDeg } from '@/domain/sun';

/** `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

/** One sample each 20 minutes. */
const SUN_SAMPLES_PER_STEP = 9;

/** Returns the ranges of consecutive true values. */
export function findTrueRanges(flags: readonly boolean[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (const [index, flag] of flags.entries()) {
    if (!flag) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.end === index) lastRange.end += 1;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}

/** Returns the times from sunset to sunrise, in fractional steps after `startMs`. */
export function findNightRanges(
  position: Position,
  startMs: number,
  stepCount: number,
): IndexRange[] {
  const nightFlags = range(stepCount * SUN_SAMPLES_PER_STEP).map((sampleIndex) => {
    const timeMs = startMs + ((sampleIndex + 0.5) * STEP_DURATION_MS) / SUN_SAMPLES_PER_STEP;
    return getLightPhase(getSolarElevationDeg(timeMs, position)) !== 'day';
  });
  return findTrueRanges(nightFlags).map(({ start, end }) => ({
    start: start / SUN_SAMPLES_PER_STEP,
    end: end / SUN_SAMPLES_PER_STEP,
  }));
}
