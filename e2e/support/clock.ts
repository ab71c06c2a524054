import { setTimeout } from 'node:timers/promises';

import { UTCDate } from '@date-fns/utc';
import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time.ts';
import type { Schemas } from './api.ts';

export const TEST_TIMEOUT_MS = 90 * SECOND_MS;

/**
 * Adds `offsetMs` to Date.now() from the next page load. page.clock replaces the Date class, which
 * breaks the UTC subclass that formats times if it is installed before the app loads.
 */
export async function shiftClock(page: Page, offsetMs: number): Promise<void> {
  await page.addInitScript((shiftMs) => {
    const getRealNow = Date.now;
    Date.now = () => getRealNow() + shiftMs;
  }, offsetMs);
}

/**
 * The server runs on the real clock, and days, steps and hazards all change on a whole hour. If one is
 * within TEST_TIMEOUT_MS, this waits until it has passed.
 */
export async function waitPastHourBoundary(): Promise<void> {
  const remainingMs = HOUR_MS - (Date.now() % HOUR_MS);
  if (remainingMs <= TEST_TIMEOUT_MS) await setTimeout(remainingMs + SECOND_MS);
}

/**
 * Formats the place's time `minuteCount` minutes into `step`. After a daylight-saving change, steps
 * start an hour off the hours that getStep takes.
 */
export function formatStepTime(
  step: Schemas['ForecastStep'],
  minuteCount: number,
  pattern = 'HH:mm',
): string {
  const localStartMs = Date.parse(step.time) + step.utcOffsetSeconds * SECOND_MS;
  return format(new UTCDate(localStartMs + minuteCount * MINUTE_MS), pattern);
}
