import { MINUTE_MS } from '@/constants/time';

const MAX_RUN_AGE_MS = 60 * MINUTE_MS;
const MAX_IDLE_MS = 5 * MINUTE_MS;
const MIN_ATTEMPT_INTERVAL_MS = MINUTE_MS;

export interface AutoUpdateState {
  nowMs: number;
  isForeground: boolean;
  fetchedAt: string;
  lastInteractionMs: number;
  lastAttemptMs: number;
}

export function isOutdated(fetchedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) > MAX_RUN_AGE_MS;
}

export function isAutoUpdateDue(state: AutoUpdateState): boolean {
  return (
    state.isForeground &&
    isOutdated(state.fetchedAt, state.nowMs) &&
    state.nowMs - state.lastInteractionMs <= MAX_IDLE_MS &&
    state.nowMs - state.lastAttemptMs >= MIN_ATTEMPT_INTERVAL_MS
  );
}
