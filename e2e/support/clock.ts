import type { Page } from '@playwright/test';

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
