import type { ForecastRun, ForecastStep, HazardCause, HazardPeriod, HazardType } from './forecast';
import {
  getHazardCondition,
  getSeverity,
  getStepCondition,
  type RoadCondition,
} from './road-condition';
import { getStepEndMs, getStepStartMs } from './steps';

export interface Hazard {
  type: HazardType;
  /** The worst condition of the period. */
  condition: RoadCondition;
  startMs: number;
  endMs: number;
  minSurfaceTempC: number | null;
  /** Null for a hazard derived from a step's alert. */
  cause: HazardCause | null;
}

function convertPeriod(period: HazardPeriod): Hazard {
  return {
    type: period.type,
    condition: getHazardCondition(period),
    startMs: Date.parse(period.startTime),
    endMs: Date.parse(period.endTime),
    minSurfaceTempC: period.minSurfaceTempC,
    cause: period.cause,
  };
}

function convertAlerts(step: ForecastStep): Hazard[] {
  return step.alerts.map((type) => ({
    type,
    condition: getStepCondition({ surfaceState: type, iceLevel: step.iceLevel }),
    startMs: getStepStartMs(step),
    endMs: getStepEndMs(step),
    minSurfaceTempC: step.surfaceTempMinC,
    cause: null,
  }));
}

/** Returns the hazards that overlap the interval from `startMs` up to, but excluding, `endMs`. */
export function filterHazardsBetween(
  hazards: readonly Hazard[],
  startMs: number,
  endMs: number,
): Hazard[] {
  return hazards.filter((hazard) => hazard.startMs < endMs && hazard.endMs > startMs);
}

/** Frost under ice or snow has no period of its own, so any period covers a frost alert. */
function isCoveredByPeriod(alert: Hazard, periods: readonly Hazard[]): boolean {
  return filterHazardsBetween(periods, alert.startMs, alert.endMs).some(
    (period) => alert.type === 'frost' || period.type === alert.type,
  );
}

/**
 * Returns the server's hazard periods plus each step alert that no period covers, earliest first and
 * worst first at equal starts. Use this instead of `run.hazards`.
 */
export function getHazards(run: ForecastRun): Hazard[] {
  const periods = run.hazards.map(convertPeriod);
  const alerts = run.steps
    .flatMap(convertAlerts)
    .filter((alert) => !isCoveredByPeriod(alert, periods));
  return [...periods, ...alerts].sort(
    (a, b) => a.startMs - b.startMs || getSeverity(b.condition) - getSeverity(a.condition),
  );
}
