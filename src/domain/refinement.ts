import { mean } from 'd3-array';

import { formatQuantity, type UnitSystem } from '@/utils/units';

import type { ForecastRun } from './forecast';
import { findStepAt, getStepStartMs } from './steps';

/** A smaller difference rounds to 0.0 °C. */
const MIN_DIFFERENCE_C = 0.05;

/** Steps are paired by time, because the two runs can begin on different days. */
function getAirDifferenceC(refinedRun: ForecastRun, areaRun: ForecastRun): number | undefined {
  return mean(refinedRun.steps, (step) => {
    const areaTempC = findStepAt(areaRun, getStepStartMs(step))?.airTempC ?? null;
    return step.airTempC === null || areaTempC === null ? null : step.airTempC - areaTempC;
  });
}

/** "640 m, 1.2 °C colder than the area". */
export function describeRefinement(
  refinedRun: ForecastRun,
  areaRun: ForecastRun | null,
  units: UnitSystem,
): string {
  const elevation = formatQuantity('elevation', refinedRun.elevationM, units);
  const differenceC = areaRun ? getAirDifferenceC(refinedRun, areaRun) : undefined;
  if (differenceC === undefined) return `Elevation ${elevation}`;
  if (Math.abs(differenceC) < MIN_DIFFERENCE_C) return `${elevation}, same temperature as the area`;
  const difference = formatQuantity('temperatureDifference', Math.abs(differenceC), units);
  return `${elevation}, ${difference} ${differenceC < 0 ? 'colder' : 'warmer'} than the area`;
}
