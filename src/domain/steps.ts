import { DAY_MS, HOUR_MS, SECOND_MS } from '@/constants/time';
import { clampValue } from '@/utils/numbers';

import type { ForecastRun, ForecastStep } from './forecast';

export const STEP_DURATION_MS = 3 * HOUR_MS;
export const STEPS_PER_DAY = 8;
export const STEP_COUNT = 128;

/** The steps that start on one calendar date at the place. */
export interface ForecastDay {
  dayNumber: number;
  startIndex: number;
  startMs: number;
  steps: ForecastStep[];
}

export function hasData(step: ForecastStep): boolean {
  return step.surfaceState !== 'unknown';
}

export function getStepStartMs(step: ForecastStep): number {
  return Date.parse(step.time);
}

export function getStepEndMs(step: ForecastStep): number {
  return getStepStartMs(step) + STEP_DURATION_MS;
}

export function getStep(run: ForecastRun, index: number): ForecastStep {
  const step = run.steps[index];
  if (!step) throw new RangeError(`Step index ${index} is outside 0..${run.steps.length - 1}.`);
  return step;
}

function getUnboundedStepIndex(run: ForecastRun, timeMs: number): number {
  return Math.floor((timeMs - getStepStartMs(getStep(run, 0))) / STEP_DURATION_MS);
}

/** Returns the step that contains `timeMs`, or undefined outside the run. */
export function findStepAt(run: ForecastRun, timeMs: number): ForecastStep | undefined {
  return run.steps[getUnboundedStepIndex(run, timeMs)];
}

/** Returns the index of the step that contains `timeMs`, clamped to the run. */
export function getNearestStepIndex(run: ForecastRun, timeMs: number): number {
  return clampValue(getUnboundedStepIndex(run, timeMs), 0, run.steps.length - 1);
}

export function isRunExpired(run: ForecastRun, nowMs: number): boolean {
  return getUnboundedStepIndex(run, nowMs) >= run.steps.length;
}

export function getUtcOffsetSeconds(run: ForecastRun, timeMs: number): number {
  return getStep(run, getNearestStepIndex(run, timeMs)).utcOffsetSeconds;
}

/** Counts calendar days at the place since 1970-01-01. */
export function getLocalDayNumber(run: ForecastRun, timeMs: number): number {
  return Math.floor((timeMs + getUtcOffsetSeconds(run, timeMs) * SECOND_MS) / DAY_MS);
}

export function groupStepsByDay(run: ForecastRun): ForecastDay[] {
  const days: ForecastDay[] = [];
  for (const [index, step] of run.steps.entries()) {
    const startMs = getStepStartMs(step);
    const dayNumber = getLocalDayNumber(run, startMs);
    const lastDay = days.at(-1);
    if (lastDay?.dayNumber === dayNumber) lastDay.steps.push(step);
    else days.push({ dayNumber, startIndex: index, startMs, steps: [step] });
  }
  return days;
}
