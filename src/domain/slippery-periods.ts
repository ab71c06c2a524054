import type { ForecastRun } from './forecast';
import { getHazards, type Hazard } from './hazards';
import { findStepAt, hasData, STEP_DURATION_MS } from './steps';

/** Consecutive hours with any hazard. Ice that gives way to frost is one period. */
export interface SlipperyPeriod {
  startMs: number;
  endMs: number;
  /** False if the data begins at `startMs`, so the road may have been slippery before. */
  isStartKnown: boolean;
  /** False if the data may stop at `endMs`, so the road may stay slippery. */
  isEndKnown: boolean;
  hazards: [Hazard, ...Hazard[]];
}

function hasDataAt(run: ForecastRun, timeMs: number): boolean {
  const step = findStepAt(run, timeMs);
  return step !== undefined && hasData(step);
}

/** The data can stop inside a step, so an end inside a step is known only if the next step has data. */
function hasDataAfter(run: ForecastRun, endMs: number): boolean {
  return hasDataAt(run, endMs) && hasDataAt(run, endMs + STEP_DURATION_MS - 1);
}

export function getSlipperyPeriods(run: ForecastRun): SlipperyPeriod[] {
  const periods: SlipperyPeriod[] = [];
  for (const hazard of getHazards(run)) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod && hazard.startMs <= lastPeriod.endMs) {
      lastPeriod.endMs = Math.max(lastPeriod.endMs, hazard.endMs);
      lastPeriod.isEndKnown = hasDataAfter(run, lastPeriod.endMs);
      lastPeriod.hazards.push(hazard);
    } else {
      periods.push({
        startMs: hazard.startMs,
        endMs: hazard.endMs,
        isStartKnown: hasDataAt(run, hazard.startMs - 1),
        isEndKnown: hasDataAfter(run, hazard.endMs),
        hazards: [hazard],
      });
    }
  }
  return periods;
}

/** Returns the periods that overlap the interval from `startMs` up to, but excluding, `endMs`. */
export function filterPeriodsBetween(
  periods: readonly SlipperyPeriod[],
  startMs: number,
  endMs: number,
): SlipperyPeriod[] {
  return periods.filter((period) => period.startMs < endMs && period.endMs > startMs);
}
