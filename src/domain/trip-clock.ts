import { UTCDateMini } from '@date-fns/utc/date/mini';
import { transpose } from 'date-fns/transpose';

import { SECOND_MS } from '@/constants/time';

import type { ForecastRun } from './forecast';
import { getUtcOffsetSeconds } from './steps';

/**
 * Returns a Date whose fields in the phone's zone equal the wall clock of `run` at `timeMs`, because
 * the Android picker has no time zone option. Without `run` it uses the phone's zone.
 */
export function convertToWallClock(run: ForecastRun | null, timeMs: number): Date {
  if (!run) return new Date(timeMs);
  return transpose(
    new UTCDateMini(timeMs + getUtcOffsetSeconds(run, timeMs) * SECOND_MS),
    new Date(0),
  );
}

/** The inverse of convertToWallClock. */
export function convertFromWallClock(run: ForecastRun | null, wallClock: Date): number {
  if (!run) return wallClock.getTime();
  const wallClockMs = transpose(wallClock, new UTCDateMini(0)).getTime();
  // The offset depends on the result, so a first estimate selects it.
  const estimatedMs = wallClockMs - getUtcOffsetSeconds(run, wallClockMs) * SECOND_MS;
  return wallClockMs - getUtcOffsetSeconds(run, estimatedMs) * SECOND_MS;
}
