import { range } from 'd3-array';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import type { ForecastRun } from './forecast';
import { OVERVIEW_DURATION_MS } from './place-overview';
import { getStepCondition, getWorstCondition, type RoadCondition } from './road-condition';
import { findStepAt, getStepStartMs, STEP_DURATION_MS } from './steps';

/** The time axis that all strips share. A slot is the same three hours in every row. */
export interface OverviewAxis {
  startMs: number;
  /** The run whose zone labels the axis, or null for the phone's zone. */
  zoneRun: ForecastRun | null;
  hasForeignZone: boolean;
}

/** Aligns the slots with the steps of a run in the phone's zone, or else with those of the first run. */
export function getOverviewAxis(runs: readonly ForecastRun[], nowMs: number): OverviewAxis {
  const phoneOffsetMs = -new Date(nowMs).getTimezoneOffset() * MINUTE_MS;
  const candidates = runs.flatMap((run) => {
    const step = findStepAt(run, nowMs);
    return step
      ? [{ run, step, isForeign: step.utcOffsetSeconds * SECOND_MS !== phoneOffsetMs }]
      : [];
  });
  const reference = candidates.find((candidate) => !candidate.isForeign) ?? candidates[0];
  return {
    startMs: reference
      ? getStepStartMs(reference.step)
      : nowMs - ((nowMs + phoneOffsetMs) % STEP_DURATION_MS),
    zoneRun: reference?.run ?? null,
    hasForeignZone: candidates.some((candidate) => candidate.isForeign),
  };
}

export function getSlotStartTimes(axisStartMs: number, nowMs: number): number[] {
  return range(axisStartMs, nowMs + OVERVIEW_DURATION_MS, STEP_DURATION_MS);
}

/** In another zone a slot overlaps two steps, and takes the worse one. */
export function getSlotConditions(
  run: ForecastRun | null,
  axisStartMs: number,
  nowMs: number,
): RoadCondition[] {
  function getConditionAt(timeMs: number): RoadCondition {
    const step = run && findStepAt(run, timeMs);
    return step ? getStepCondition(step) : 'unknown';
  }
  return getSlotStartTimes(axisStartMs, nowMs).map((startMs) => {
    const endMs = Math.min(startMs + STEP_DURATION_MS, nowMs + OVERVIEW_DURATION_MS);
    return getWorstCondition([getConditionAt(Math.max(startMs, nowMs)), getConditionAt(endMs - 1)]);
  });
}
