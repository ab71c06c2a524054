import { expect, type Page } from '@playwright/test';

const STEP_COUNT = 128;
/** Tomorrow at 03:00, with 0.3 mm of water on a road at −1 °C. */
export const BLACK_ICE_INDEX = 9;

/** Scrolls the open Diagram until step `index` is in the middle, and taps it. */
export async function selectDiagramStep(page: Page, index: number): Promise<void> {
  await expect(page.getByTestId('diagram-segment').first()).toBeAttached();
  await page.getByTestId('diagram-scroller').evaluate((scroller, fraction) => {
    scroller.scrollLeft = scroller.scrollWidth * fraction - scroller.clientWidth / 2;
  }, index / STEP_COUNT);
  await page.getByTestId(`diagram-step-${index}`).tap({ position: { x: 8, y: 80 } });
}
