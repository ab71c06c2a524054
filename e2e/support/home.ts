import { expect, type Page } from '@playwright/test';

import type { Position } from '../../dev/services/open-meteo/geography.ts';
import type { Schemas } from './api.ts';
import { openApp } from './app.ts';
import { formatStepTime } from './clock.ts';

const STEPS_PER_DAY = 8;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the app at `position` and closes the Summary sheet. */
export async function openHome(page: Page, position: Position): Promise<void> {
  await openApp(page, position);
  await pressButton(page, 'Close');
  // The card is whole in the viewport once Home has measured its height.
  await expect(page.getByTestId('status-card')).toBeInViewport({ ratio: 0.9 });
}

/** Returns the beginning of Home's label for `step`: "Sat 9 Jan · 03:00". */
export function formatStepStart(step: Schemas['ForecastStep']): string {
  return formatStepTime(step, 0, 'EEE d MMM · HH:mm');
}

export async function readSelectedIndex(page: Page, run: Schemas['ForecastRun']): Promise<number> {
  const label = await page.getByTestId('step-label').textContent();
  return run.steps.findIndex((step) => label?.startsWith(formatStepStart(step)));
}

/** Presses the step buttons until `step` of `run` is selected, and leaves Home in 3-hour mode. */
export async function selectStep(
  page: Page,
  run: Schemas['ForecastRun'],
  step: Schemas['ForecastStep'],
): Promise<void> {
  const offset = run.steps.indexOf(step) - (await readSelectedIndex(page, run));
  const direction = offset > 0 ? 'Forward' : 'Back';
  let remainingCount = Math.abs(offset);
  while (remainingCount > 0) {
    const stride = remainingCount > STEPS_PER_DAY ? STEPS_PER_DAY : 1;
    await pressButton(page, `${direction} ${3 * stride} hours`);
    remainingCount -= stride;
  }
  await expect(page.getByTestId('step-label')).toContainText(formatStepStart(step));
}

export function findStep(
  run: Schemas['ForecastRun'],
  predicate: (step: Schemas['ForecastStep']) => boolean,
): Schemas['ForecastStep'] {
  const step = run.steps.find(predicate);
  if (!step) throw new Error(`No step matches ${String(predicate)}.`);
  return step;
}
