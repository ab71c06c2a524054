import type { Page } from '@playwright/test';

import { BLACK_ICE_INDEX, selectDiagramStep } from './support/diagram.ts';
import { createPosition, expect, fetchForecast, openApp, test } from './support/index.ts';

/** Reloads the app, so the settings that a screen shows have come from storage. */
async function restartApp(page: Page, path: string): Promise<void> {
  await page.goto(path);
}

test('acceptance 6: imperial units show °F and mph, on the diagram axes too', async ({ page }) => {
  await openApp(page, createPosition(), '/diagram');
  const axes = page.getByTestId('diagram-axes');
  await expect(axes).toContainText('0 °C');

  await restartApp(page, '/settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();

  await restartApp(page, '/diagram');
  await selectDiagramStep(page, BLACK_ICE_INDEX);
  await expect(axes).toContainText('32 °F');
  await expect(axes).toContainText('mph');
  await expect(page.getByTestId('enlarged-step')).toContainText('30.2 °F');
  await expect(page.locator('body')).not.toContainText(/°C|m\/s|\d mm/);

  await restartApp(page, '/text');
  await expect(page.getByTestId('text-step').first()).toContainText(/°F.*mph.*inHg/);
  await expect(page.locator('body')).not.toContainText(/°C|m\/s|\d mm|hPa/);
});

test('acceptance 10: a gust threshold of 15 adds triangles at 15 to 20 m/s', async ({ page }) => {
  const position = createPosition();
  const { steps } = await fetchForecast(position);
  const index = steps.findIndex((step) => step.gustMs === 17);
  await openApp(page, position, '/diagram');
  await selectDiagramStep(page, index);
  await expect(page.getByTestId(`diagram-alert-${index}`)).toHaveCount(0);

  await restartApp(page, '/settings');
  await page.getByLabel('Gust threshold').fill('15');

  await restartApp(page, '/diagram');
  await selectDiagramStep(page, index);
  await expect(page.getByTestId(`diagram-alert-${index}`)).toBeVisible();
  await expect(page.getByTestId('enlarged-step')).toContainText('Strong gusts 17 m/s');
});

test('acceptance 11: turning dew point off removes its curve', async ({ page }) => {
  await openApp(page, createPosition(), '/diagram');
  await expect(page.getByTestId('series-dewPointC').first()).toBeAttached();

  await restartApp(page, '/settings');
  await page.getByRole('checkbox', { name: 'Dew point' }).uncheck();

  await restartApp(page, '/diagram');
  await expect(page.getByTestId('series-surfaceTempC').first()).toBeAttached();
  await expect(page.getByTestId('series-dewPointC')).toHaveCount(0);
});

test('diagram: the enlarged card is in view after a tap on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, createPosition(), '/diagram');

  await selectDiagramStep(page, BLACK_ICE_INDEX);

  const card = page.getByTestId('enlarged-step');
  await expect(card.getByText('Black ice')).toBeInViewport({ ratio: 1 });
  await expect(card.getByLabel('= Road −1.0 °C')).toBeInViewport({ ratio: 1 });
});

test('diagram: Now scrolls back to the now marker', async ({ page }) => {
  await openApp(page, createPosition(), '/diagram');
  await selectDiagramStep(page, 100);

  await page.getByTestId('enlarged-step').getByRole('button', { name: 'Now' }).tap();

  await expect(page.getByTestId('diagram-now')).toBeInViewport();
});

test('text: the day header stays in view while its steps scroll', async ({ page }) => {
  await openApp(page, createPosition(), '/text');
  await page.getByTestId('day-chip').nth(1).tap();
  const list = page.getByTestId('text-list');
  const steps = list.getByTestId('text-step');
  await expect(list.getByText('Today')).toHaveCount(0);

  await steps.nth(3).evaluate((element) => element.scrollIntoView());

  await expect(steps.first()).not.toBeInViewport();
  await expect(list.getByText('Tomorrow')).toBeInViewport();
});
