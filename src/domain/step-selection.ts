import type { ForecastRun } from './forecast';
import { getNearestStepIndex, getStepStartMs, STEPS_PER_DAY } from './steps';

export const OVERLAY_DAY_OPTIONS = [4, 7, 14, 16] as const;

export type OverlayDays = (typeof OVERLAY_DAY_OPTIONS)[number];
export type StepMode = '3h' | '24h';
export type StepDirection = -1 | 1;

export interface StepSelection {
  /** A time rather than an index, so that it survives a refresh. Null follows the clock. */
  timeMs: number | null;
  stepMode: StepMode;
  /** The chosen interval. Null follows the step mode. */
  overlayDays: OverlayDays | null;
}

const STEP_MODES = {
  '3h': { stride: 1, overlayDayCount: 1 },
  '24h': { stride: STEPS_PER_DAY, overlayDayCount: 4 },
} as const;

export function getSelectedIndex(
  selection: StepSelection,
  run: ForecastRun,
  nowMs: number,
): number {
  return getNearestStepIndex(run, selection.timeMs ?? nowMs);
}

export function getOverlayDayCount(selection: StepSelection): 1 | OverlayDays {
  return selection.overlayDays ?? STEP_MODES[selection.stepMode].overlayDayCount;
}

/** Returns the start of the step one move from `index`, or null beyond either end of the run. */
export function findAdjacentTimeMs(
  run: ForecastRun,
  index: number,
  stepMode: StepMode,
  direction: StepDirection,
): number | null {
  const step = run.steps[index + direction * STEP_MODES[stepMode].stride];
  return step ? getStepStartMs(step) : null;
}

/** Moves one step of `stepMode`. A change of mode clears the chosen interval. */
export function moveSelection(
  selection: StepSelection,
  move: { run: ForecastRun; nowMs: number; stepMode: StepMode; direction: StepDirection },
): StepSelection {
  const { run, nowMs, stepMode, direction } = move;
  const timeMs = findAdjacentTimeMs(
    run,
    getSelectedIndex(selection, run, nowMs),
    stepMode,
    direction,
  );
  if (timeMs === null) return selection;
  return {
    timeMs,
    stepMode,
    overlayDays: stepMode === selection.stepMode ? selection.overlayDays : null,
  };
}
