import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/services/processes.ts';

/** The last variant is the default configuration, so a test continues where it was. */
const VARIANTS = [
  { colorScheme: 'light', width: 430, height: 932 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Covers onLayout passes and JavaScript-driven transitions, which emit no completion event. */
const TRANSITION_DURATION_MS = 400;

/** Saves the page's current state as screenshots/<name>-<colour scheme>-<width>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    // eslint-disable-next-line sonarjs/no-fixed-wait-in-tests
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}-${width}.png`),
    });
  }
}
