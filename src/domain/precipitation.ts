import { sum } from 'd3-array';

import type { ForecastStep } from './forecast';

const SNOW_CM_PER_WATER_MM = 0.7;

/** A smaller remainder comes from rounding `precipMm` and `newSnowCm`. */
const MIN_RAIN_MM = 0.02;

function getRainMm({ precipMm, newSnowCm }: ForecastStep): number {
  const rainMm = (precipMm ?? 0) - (newSnowCm ?? 0) / SNOW_CM_PER_WATER_MM;
  return rainMm < MIN_RAIN_MM ? 0 : rainMm;
}

/** Sums the liquid part of the precipitation, so that snow does not count as rain. */
export function sumRainMm(steps: readonly ForecastStep[]): number {
  return Math.round(sum(steps, getRainMm) * 10) / 10;
}

export function sumNewSnowCm(steps: readonly ForecastStep[]): number {
  return sum(steps, (step) => step.newSnowCm);
}
