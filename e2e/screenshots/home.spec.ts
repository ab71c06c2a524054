import type { Page } from '@playwright/test';

import { DAY_MS } from '../../src/constants/time.ts';
import { shiftClock } from '../support/clock.ts';
import { findStep, openHome, pressButton, selectStep } from '../support/home.ts';
import {
  captureScreen,
  expect,
  fetchForecast,
  getStep,
  goOffline,
  LILLEHAMMER,
  openApp,
  test,
} from '../support/index.ts';

const FORECAST_URL = '**/api/forecast*';

test.use({ reducedMotion: 'reduce' });

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '130px';
    heading.scrollIntoView();
  });
}

test('black ice', async ({ page }) => {
  const run = await fetchForecast(LILLEHAMMER);
  await openHome(page, LILLEHAMMER);
  await captureScreen(page, 'home-now');
  await selectStep(page, run, getStep(run, 1, 3));
  await captureScreen(page, 'home-black-ice');
  await page.getByRole('switch', { name: 'Air-' }).click();
  await captureScreen(page, 'home-air-minus');
  await scrollToHeading(page, 'In the air');
  await captureScreen(page, 'home-air-minus-days');
});

test('values and days', async ({ page }) => {
  await openHome(page, LILLEHAMMER);
  await scrollToHeading(page, 'On the ground');
  await captureScreen(page, 'home-values');
  await scrollToHeading(page, 'Day by day');
  await captureScreen(page, 'home-days');
});

test('24-hour mode and intervals', async ({ page }) => {
  await openHome(page, LILLEHAMMER);
  await pressButton(page, 'Forward 24 hours');
  await captureScreen(page, 'home-24-hour-mode');
  await pressButton(page, 'Interval: 4 days');
  await page.getByRole('radio', { name: '16 days' }).click();
  await captureScreen(page, 'home-16-days');
});

test('later steps', async ({ page }) => {
  const run = await fetchForecast(LILLEHAMMER);
  const snowStep = findStep(run, (step) => (step.newSnowCm ?? 0) >= 5);
  const unknownStep = findStep(run, (step) => step.surfaceState === 'unknown');
  await openHome(page, LILLEHAMMER);
  await selectStep(page, run, getStep(run, 3, 12));
  await captureScreen(page, 'home-storm');
  await selectStep(page, run, snowStep);
  await captureScreen(page, 'home-heavy-snow');
  await selectStep(page, run, unknownStep);
  await captureScreen(page, 'home-step-without-data');
});

test('refine', async ({ page }) => {
  await openHome(page, LILLEHAMMER);
  const failure = Promise.withResolvers<{ status: number }>();
  await page.route('**/api/forecast*refine=true*', async (route) =>
    route.fulfill(await failure.promise),
  );
  await pressButton(page, 'Refine here');
  await captureScreen(page, 'home-refining');
  failure.resolve({ status: 503 });
  await expect(page.getByText('Couldn’t refine')).toBeVisible();
  await captureScreen(page, 'home-refine-failed');
  await page.unrouteAll();
  await pressButton(page, 'Refine here');
  await expect(page.getByRole('radio', { name: 'Exact spot' })).toBeChecked();
  await captureScreen(page, 'home-refined');
});

test('stored run', async ({ page }) => {
  await openHome(page, LILLEHAMMER);
  await page.route(FORECAST_URL, (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await captureScreen(page, 'home-refresh-failed');
  await page.unrouteAll();
  await goOffline(page);
  await page.goto('/');
  await expect(page.getByText('Offline, updated')).toBeVisible();
  await captureScreen(page, 'home-offline');
  await shiftClock(page, 17 * DAY_MS);
  await page.goto('/');
  await expect(page.getByText('This forecast has expired')).toBeVisible();
  await captureScreen(page, 'home-expired');
});

test('locating', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => null;
  });
  await openApp(page, LILLEHAMMER);
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await captureScreen(page, 'home-locating');
});

test('first load', async ({ page }) => {
  const failure = Promise.withResolvers<{ status: number }>();
  await page.route(FORECAST_URL, async (route) => route.fulfill(await failure.promise));
  await openApp(page, LILLEHAMMER);
  await expect(page.getByText('Loading the forecast…')).toBeVisible();
  await captureScreen(page, 'home-loading');
  failure.resolve({ status: 503 });
  await expect(page.getByText('Couldn’t load the forecast')).toBeVisible();
  await captureScreen(page, 'home-failed');
});
