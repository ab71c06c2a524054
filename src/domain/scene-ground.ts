import { mean } from 'd3-array';

import type { ForecastRun, ForecastStep } from './forecast';
import { filterHazardsBetween, getHazards } from './hazards';
import { getStepCondition, isSlippery, type RoadCondition } from './road-condition';
import { getStepEndMs, getStepStartMs } from './steps';

export type RoadSurface = RoadCondition | 'glazedSnow';
export type GroundCover = 'green' | 'dormant' | 'frost' | 'patchySnow' | 'snow';

const PATCHY_SNOW_DEPTH_CM = 0.2;
const FULL_SNOW_DEPTH_CM = 2;
const GROWING_SEASON_TEMP_C = 5;

function overlapsSnowPeriod(run: ForecastRun, step: ForecastStep): boolean {
  const hazards = filterHazardsBetween(getHazards(run), getStepStartMs(step), getStepEndMs(step));
  return hazards.some(({ type }) => type === 'snow');
}

export function getRoadSurface(run: ForecastRun, step: ForecastStep): RoadSurface {
  const isGlazedSnow = step.surfaceState === 'ice' && overlapsSnowPeriod(run, step);
  return isGlazedSnow ? 'glazedSnow' : getStepCondition(step);
}

export function getGroundCover(
  run: ForecastRun,
  step: ForecastStep,
  surface: RoadSurface,
): GroundCover {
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
