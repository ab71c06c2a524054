import { ascending, greatest, min, range } from 'd3-array';

import { HOUR_MS } from '@/constants/time';

import type { ForecastRun, ForecastStep } from './forecast';
import { filterHazardsBetween, getHazards, type Hazard } from './hazards';
import { isOutlook } from './outlook';
import type { Place } from './place';
import { getSeverity } from './road-condition';
import { findStepAt, getStep, getStepStartMs, hasData, STEP_DURATION_MS } from './steps';

export const OVERVIEW_DURATION_MS = 48 * HOUR_MS;

export interface PlaceRun {
  place: Place;
  run: ForecastRun | null;
}

/** What a run says about the steps that overlap the next 48 hours. */
export interface PlaceOverview {
  /** Only the steps with data. */
  steps: ForecastStep[];
  /** The end of the last step, with or without data. */
  endMs: number;
  /** The hazards that have not ended, earliest first. */
  hazards: Hazard[];
  /** The worst hazard in progress, or else the first to start. */
  nextHazard: Hazard | null;
  /** The worst hazard, where it is worse than `nextHazard`. */
  worseHazard: Hazard | null;
  roadLowC: number | null;
  /** The start of the first step without data. */
  missingFromMs: number | null;
}

function getWorstHazard(hazards: readonly Hazard[]): Hazard | undefined {
  return greatest(hazards, (hazard) => getSeverity(hazard.condition));
}

function computePlaceOverview(run: ForecastRun, nowMs: number): PlaceOverview {
  const runStartMs = getStepStartMs(getStep(run, 0));
  const startMs =
    runStartMs + Math.floor((nowMs - runStartMs) / STEP_DURATION_MS) * STEP_DURATION_MS;
  const stepTimes = range(startMs, nowMs + OVERVIEW_DURATION_MS, STEP_DURATION_MS);
  const endMs = startMs + stepTimes.length * STEP_DURATION_MS;

  const steps: ForecastStep[] = [];
  let missingFromMs: number | null = null;
  for (const timeMs of stepTimes) {
    const step = findStepAt(run, timeMs);
    if (step && hasData(step)) steps.push(step);
    else missingFromMs ??= timeMs;
  }

  const hazards = filterHazardsBetween(getHazards(run), nowMs, endMs);
  const nextHazard =
    getWorstHazard(hazards.filter((hazard) => hazard.startMs <= nowMs)) ?? hazards[0];
  const worstHazard = getWorstHazard(hazards);
  return {
    steps,
    endMs,
    hazards,
    nextHazard: nextHazard ?? null,
    worseHazard: worstHazard?.condition === nextHazard?.condition ? null : (worstHazard ?? null),
    roadLowC: min(steps, (step) => step.surfaceTempMinC) ?? null,
    missingFromMs,
  };
}

const overviewCache = new WeakMap<ForecastRun, { nowMs: number; overview: PlaceOverview }>();

/** Cached for each run, because the whole list is sorted again whenever one run arrives. */
export function getPlaceOverview(run: ForecastRun, nowMs: number): PlaceOverview {
  const cached = overviewCache.get(run);
  if (cached?.nowMs === nowMs) return cached.overview;
  const overview = computePlaceOverview(run, nowMs);
  overviewCache.set(run, { nowMs, overview });
  return overview;
}

interface SortKey {
  hazardStartMs: number;
  severity: number;
  roadLowC: number;
}

function getSortKey(run: ForecastRun | null, nowMs: number): SortKey {
  const overview = run && getPlaceOverview(run, nowMs);
  const hazard = overview?.nextHazard;
  const isReliable = run && overview?.missingFromMs === null && !isOutlook(run, nowMs);
  const conditionWithoutHazard = isReliable ? 'dry' : 'unknown';
  return {
    hazardStartMs: hazard ? Math.max(hazard.startMs, nowMs) : Infinity,
    severity: getSeverity(hazard?.condition ?? conditionWithoutHazard),
    roadLowC: overview?.roadLowC ?? Infinity,
  };
}

/** Sorts by earliest hazard, then worst, then coldest. Missing or old data comes before a clear road. */
export function sortByNextHazard<Entry extends PlaceRun>(
  entries: readonly Entry[],
  nowMs: number,
): Entry[] {
  return entries
    .map((entry) => ({ entry, ...getSortKey(entry.run, nowMs) }))
    .sort(
      (a, b) =>
        ascending(a.hazardStartMs, b.hazardStartMs) ||
        b.severity - a.severity ||
        ascending(a.roadLowC, b.roadLowC),
    )
    .map(({ entry }) => entry);
}
