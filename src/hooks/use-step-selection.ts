import { selectionAsync } from 'expo-haptics';

import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import {
  getSelectedIndex,
  moveSelection,
  type OverlayDays,
  type StepDirection,
  type StepMode,
  type StepSelection,
} from '@/domain/step-selection';
import { getStep, getStepStartMs } from '@/domain/steps';

import { useNow } from './use-now';
import { useServices, useStore } from './use-services';

interface StepActions {
  selectStep: (step: ForecastStep) => void;
  selectNow: () => void;
  moveStep: (run: ForecastRun, stepMode: StepMode, direction: StepDirection) => void;
  /** Applies until the step mode changes. Null follows the step mode. */
  setOverlayDays: (overlayDays: OverlayDays | null) => void;
}

export function useStepSelection(): StepSelection {
  return useStore(useServices().stepSelection);
}

export function useSelectedStep(run: ForecastRun): { index: number; step: ForecastStep } {
  const index = getSelectedIndex(useStepSelection(), run, useNow());
  return { index, step: getStep(run, index) };
}

/** The actions give haptic feedback when the time changes. This hook does not subscribe to the selection. */
export function useStepActions(): StepActions {
  const { stepSelection } = useServices();

  function updateSelection(update: (selection: StepSelection) => StepSelection): void {
    const previousTimeMs = stepSelection.getState().timeMs;
    stepSelection.updateState(update);
    if (stepSelection.getState().timeMs !== previousTimeMs) void selectionAsync();
  }

  return {
    selectStep: (step) =>
      updateSelection((selection) => {
        const timeMs = getStepStartMs(step);
        return timeMs === selection.timeMs ? selection : { ...selection, timeMs };
      }),
    selectNow: () => updateSelection((selection) => ({ ...selection, timeMs: null })),
    moveStep: (run, stepMode, direction) =>
      updateSelection((selection) =>
        moveSelection(selection, { run, nowMs: Date.now(), stepMode, direction }),
      ),
    setOverlayDays: (overlayDays) =>
      updateSelection((selection) => ({ ...selection, overlayDays })),
  };
}
