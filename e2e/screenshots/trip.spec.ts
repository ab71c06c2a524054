import type { Locator } from '@playwright/test';

import { HOUR_MS } from '../../src/constants/time.ts';
import { openHome, pressButton } from '../support/home.ts';
import {
  captureScreen,
  expect,
  fetchForecast,
  getStep,
  goOffline,
  test,
} from '../support/index.ts';
import {
  addStop,
  KAUTOKEINO,
  ALTA,
  HAMMERFEST,
  matchForecastUrl,
  openTrip,
  MUONIO,
  planTrip,
  SAFEST_BUTTON_NAME,
  setDeparture,
} from '../support/trip.ts';

async function scrollIntoView(locator: Locator, block: ScrollLogicalPosition): Promise<void> {
  await locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

test('trip with fewer than two stops', async ({ page }) => {
  await openTrip(page);
  await captureScreen(page, 'trip-empty');
  await addStop(page, 'Choose the start', HAMMERFEST);
  await captureScreen(page, 'trip-one-stop');
  await pressButton(page, 'Choose the destination');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'trip-stop-picker');
});

test('trip timeline', async ({ page }) => {
  const run = await fetchForecast(HAMMERFEST);
  const stopsHeading = page.getByRole('heading', { name: '4 stops' });
  await planTrip(page, [HAMMERFEST, ALTA, KAUTOKEINO, MUONIO]);
  await setDeparture(page, getStep(run, 1, 3), 120);
  await expect(page.getByTestId('trip-verdict')).toContainText('Black ice');
  await scrollIntoView(page.getByTestId('trip-verdict'), 'end');
  await captureScreen(page, 'trip-slippery');
  await page.getByRole('button', { name: SAFEST_BUTTON_NAME }).click();
  await captureScreen(page, 'trip-safest');
  await setDeparture(page, getStep(run, 3, 9), 140);
  await scrollIntoView(stopsHeading, 'start');
  await captureScreen(page, 'trip-timeline');
  await page.getByRole('button', { name: /^Driving time to Alta/ }).click();
  await page.getByRole('textbox', { name: 'Time to Alta' }).fill('2');
  await pressButton(page, 'Done');
  await captureScreen(page, 'trip-leg-error');
  await pressButton(page, 'Edit stops');
  await captureScreen(page, 'trip-edit');
});

test('trip while loading', async ({ page }) => {
  await page.route('**/api/forecast*', () => null);
  await planTrip(page, [HAMMERFEST, ALTA]);
  await expect(page.getByTestId('trip-verdict')).toContainText('Checking…');
  await captureScreen(page, 'trip-loading');
});

test('trip with a stop without data', async ({ page }) => {
  await page.route(matchForecastUrl(ALTA), (route) => route.fulfill({ status: 503 }));
  await planTrip(page, [HAMMERFEST, ALTA, KAUTOKEINO]);
  await setDeparture(page, getStep(await fetchForecast(HAMMERFEST), 1, 12));
  await expect(page.getByRole('alert')).toContainText('Couldn’t update 1 of 3 stops');
  await scrollIntoView(page.getByRole('alert'), 'end');
  await captureScreen(page, 'trip-partly-failed');
  await scrollIntoView(page.getByRole('heading', { name: '3 stops' }), 'start');
  await captureScreen(page, 'trip-partly-failed-timeline');
});

test('trip offline', async ({ page }) => {
  const fetchedAt = new Date(Date.now() - 5 * HOUR_MS).toISOString();
  const oldRun = { ...(await fetchForecast(ALTA)), fetchedAt };
  await page.route(matchForecastUrl(ALTA), (route) => route.fulfill({ json: oldRun }), {
    times: 1,
  });
  await planTrip(page, [HAMMERFEST, ALTA]);
  await expect(page.getByTestId('trip-stop').last()).toContainText('Gusts');
  await goOffline(page);
  await openTrip(page);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await captureScreen(page, 'trip-offline');
});

test('treatment times', async ({ page }) => {
  await openHome(page, HAMMERFEST);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Road crew tools' }).click();
  await page.getByRole('tab', { name: 'Forecast' }).click();
  await scrollIntoView(page.getByTestId('treatment-list'), 'center');
  await captureScreen(page, 'treatment-times');
});
