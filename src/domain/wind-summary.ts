import { greatest, mean } from 'd3-array';

import { COMPASS_POINTS, getCompassPoint, type CompassPoint } from '@/utils/compass';

import type { ForecastStep } from './forecast';

export interface WindSector {
  /** Where the wind comes from. */
  point: CompassPoint;
  /** Share of the steps that have wind data. */
  frequencyPct: number;
  meanSpeedMs: number | null;
}

export interface WindSummary {
  sectors: WindSector[];
  /** Null if it is calm throughout. */
  prevailingSector: WindSector | null;
  calmPct: number;
}

/** The upper limit of Beaufort force 0. */
const CALM_LIMIT_MS = 0.5;

function classifyWind({ windMs, windDirDeg }: ForecastStep): CompassPoint | 'calm' | null {
  if (windMs === null) return null;
  if (windMs < CALM_LIMIT_MS) return 'calm';
  return windDirDeg === null ? null : getCompassPoint(windDirDeg);
}

/** Returns null if no step has wind data. */
export function getWindSummary(steps: readonly ForecastStep[]): WindSummary | null {
  const knownSteps = steps.filter((step) => classifyWind(step) !== null);
  if (knownSteps.length === 0) return null;
  const filterSteps = (windClass: CompassPoint | 'calm'): ForecastStep[] =>
    knownSteps.filter((step) => classifyWind(step) === windClass);

  const sectors = COMPASS_POINTS.map((point) => {
    const sectorSteps = filterSteps(point);
    return {
      point,
      frequencyPct: (100 * sectorSteps.length) / knownSteps.length,
      meanSpeedMs: mean(sectorSteps, (step) => step.windMs) ?? null,
    };
  });
  const windySectors = sectors.filter((sector) => sector.frequencyPct > 0);
  return {
    sectors,
    prevailingSector: greatest(windySectors, (sector) => sector.frequencyPct) ?? null,
    calmPct: (100 * filterSteps('calm').length) / knownSteps.length,
  };
}
