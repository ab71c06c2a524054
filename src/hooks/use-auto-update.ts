import { useEffect, useEffectEvent, useRef } from 'react';

import { isAutoUpdateDue } from '@/domain/auto-update';
import type { ForecastRun } from '@/domain/forecast';

import { useIsForeground } from './use-is-foreground';
import { useNow } from './use-now';
import { useServices } from './use-services';

/** Calls `refresh` when an update is due for any of `runs`. It checks each minute and at each touch. */
export function useAutoUpdate(
  runs: readonly (ForecastRun | null)[],
  refresh: () => Promise<void>,
): void {
  const { settings, lastInteractionMs } = useServices();
  const isForeground = useIsForeground();
  const minuteMs = useNow();
  // Mounting loads the runs, which counts as the first attempt.
  const lastAttemptMs = useRef(minuteMs);

  const refreshIfDue = useEffectEvent(() => {
    const state = {
      nowMs: Date.now(),
      isForeground,
      lastInteractionMs: lastInteractionMs.getState(),
      lastAttemptMs: lastAttemptMs.current,
    };
    const isDue = runs.some(
      (run) => run && isAutoUpdateDue({ ...state, fetchedAt: run.fetchedAt }),
    );
    if (!isDue || !settings.getState().autoUpdate) return;
    lastAttemptMs.current = state.nowMs;
    void refresh();
  });

  useEffect(() => {
    refreshIfDue();
    return lastInteractionMs.subscribe(() => refreshIfDue());
  }, [lastInteractionMs, isForeground, minuteMs]);
}
