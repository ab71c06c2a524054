import type { Page } from '@playwright/test';

import { BLACK_ICE_INDEX, selectDiagramStep } from '../support/diagram.ts';
import {
  captureScreen,
  expect,
  fetchForecast,
  goOffline,
  LILLEHAMMER,
  openApp,
  test,
} from '../support/index.ts';

const STORM_INDEX = 28;
const LAST_INDEX = 127;

async function setEveryVariable(page: Page, isChecked: boolean): Promise<void> {
  await expect(page.getByRole('checkbox').first()).toBeAttached();
  for (const checkbox of await page.getByRole('checkbox').all())
    await checkbox.setChecked(isChecked);
}

async function openText(page: Page): Promise<void> {
  await page.goto('/text');
  await expect(page.getByTestId('text-step').first()).toBeVisible();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('diagram', async ({ page }) => {
  const { steps } = await fetchForecast(LILLEHAMMER);
  await openApp(page, LILLEHAMMER, '/diagram');
  await selectDiagramStep(page, BLACK_ICE_INDEX);
  await captureScreen(page, 'diagram-selected');
  await selectDiagramStep(
    page,
    steps.findLastIndex((step) => Number(step.newSnowCm) >= 5),
  );
  await captureScreen(page, 'diagram-snow');
  await selectDiagramStep(page, LAST_INDEX);
  await captureScreen(page, 'diagram-no-data');
  await selectDiagramStep(page, STORM_INDEX);
  await page.getByRole('button', { name: 'All values' }).tap();
  await captureScreen(page, 'diagram-all-values');
});

test('diagram with the step card minimized', async ({ page }) => {
  await openApp(page, LILLEHAMMER, '/diagram');
  await page.getByRole('button', { name: 'Minimise this step' }).tap();
  await expect(page.getByRole('button', { name: 'Enlarge this step' })).toBeVisible();
  await captureScreen(page, 'diagram-minimized');
});

test('diagram variables', async ({ page }) => {
  await openApp(page, LILLEHAMMER, '/diagram');
  await page.getByRole('button', { name: 'Diagram variables' }).tap();
  await setEveryVariable(page, false);
  await page.goBack();
  await captureScreen(page, 'diagram-no-variables');
  await page.getByRole('button', { name: 'Choose variables' }).tap();
  await setEveryVariable(page, true);
  await captureScreen(page, 'diagram-variables');
  await page.goBack();
  await scrollToText(page, 'Gusts');
  await captureScreen(page, 'diagram-every-variable');
  await scrollToText(page, 'Visibility');
  await captureScreen(page, 'diagram-key');
});

test('text', async ({ page }) => {
  await openApp(page, LILLEHAMMER, '/text');
  await expect(page.getByTestId('text-step').first()).toBeVisible();
  await captureScreen(page, 'text-now');
  await expect(page.getByTestId('day-chip')).toHaveCount(16);
  await page.getByTestId('day-chip').last().tap();
  await expect(async () => {
    await page.getByTestId('text-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByTestId('text-step').last()).toContainText('No forecast yet', {
      timeout: 500,
    });
  }).toPass();
  await page.getByTestId('text-step').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'text-no-data');
  await goOffline(page);
  await page.getByTestId('day-chip').nth(1).tap();
  await captureScreen(page, 'text-offline');
});

for (const { name, role, control } of [
  { name: 'imperial', role: 'radio', control: 'Imperial' },
  { name: 'air-minus', role: 'switch', control: 'Air-' },
] as const) {
  test(`diagram and text: ${name}`, async ({ page }) => {
    await openApp(page, LILLEHAMMER, '/settings');
    await page.getByRole(role, { name: control }).click();
    await page.goto('/diagram');
    await selectDiagramStep(page, BLACK_ICE_INDEX);
    await captureScreen(page, `diagram-${name}`);
    await openText(page);
    await page.getByTestId('day-chip').nth(3).tap();
    await captureScreen(page, `text-${name}`);
  });
}

test('settings', async ({ page }) => {
  await openApp(page, LILLEHAMMER, '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings');
  await page.getByLabel('Surface water threshold').fill('150');
  await expect(page.getByText('Enter a value from 0.1 to 50 mm.')).toBeVisible();
  await scrollToText(page, 'Alerts');
  await captureScreen(page, 'settings-threshold-error');
  await scrollToText(page, 'Default interval');
  await captureScreen(page, 'settings-interval');
  await page.getByRole('button', { name: 'Credits and licences' }).tap();
  await captureScreen(page, 'settings-credits');
});
