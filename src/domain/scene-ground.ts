import { mean } from 'd3-array';

import type { ForecastRun, ForecastStep } from './forecast';
import { getStepCondition, isSlippery, type RoadCondition } from './road-condition';

export type RoadSurface = RoadCondition | 'glazedSnow';
export type GroundCover = 'green' | 'dormant' | 'frost' | 'patchySnow' | 'snow';

export const STEP_DURATION_MS = 10_800_000;
const PATCHY_SNOW_DEPTH_CM = 0.2;
const FULL_SNOW_DEPTH_CM = 2;
const GROWING_SEASON_TEMP_C = 5;

function overlapsSnowPeriod(run: ForecastRun, step: ForecastStep): boolean {
  const startMs = Date.parse(step.time);
  return run.hazards.some(
    ({ type, startTime, endTime }) =>
      type === 'snow' &&
      Date.parse(startTime) < startMs + STEP_DURATION_MS &&
      Date.parse(endTime) > startMs,
  );
}

export function getRoadSurface(run: ForecastRun, step: ForecastStep): RoadSurface {
  const isGlazedSnow = step.surfaceState === 'ice' && overlapsSnowPeriod(run, step);
  return isGlazedSnow ? 'glazedSnow' : getStepCondition(step);
}

export function getGroundCover(run: ForecastRun, step: ForecastStep): GroundCover {
  const surface = getRoadSurface(run, step);
  const snowDepthCm = step.snowDepthCm ?? 0;
  if (surface === 'snow' || surface === 'glazedSnow' || snowDepthCm >= FULL_SNOW_DEPTH_CM) {
    return 'snow';
  }
  if (surface === 'slush' || snowDepthCm >= PATCHY_SNOW_DEPTH_CM) return 'patchySnow';
  if (step.frost || isSlippery(surface)) return 'frost';
  if (surface === 'unknown') return 'dormant';
  // The mean of the whole run keeps the grass from changing color between day and night.
  const meanTempC = mean(run.steps, ({ airTempC }) => airTempC);
  return meanTempC !== undefined && meanTempC >= GROWING_SEASON_TEMP_C ? 'green' : 'dormant';
}
