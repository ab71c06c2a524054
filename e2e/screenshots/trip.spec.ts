import type { Locator } from '@playwright/test';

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
  HAPARANDA,
  KALIX,
  LULEA,
  matchForecastUrl,
  openTrip,
  OULU,
  planTrip,
  setDeparture,
} from '../support/trip.ts';

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

test('trip with fewer than two stops', async ({ page }) => {
  await openTrip(page);
  await captureScreen(page, 'trip-empty');
  await addStop(page, 'Choose the start', LULEA);
  await captureScreen(page, 'trip-one-stop');
  await pressButton(page, 'Choose the destination');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'trip-stop-picker');
});

test('trip timeline', async ({ page }) => {
  const run = await fetchForecast(LULEA);
  const stopsHeading = page.getByRole('heading', { name: '4 stops' });
  await planTrip(page, [LULEA, KALIX, HAPARANDA, OULU]);
  await setDeparture(page, getStep(run, 1, 3), 120);
  await expect(page.getByTestId('trip-verdict')).toContainText('Black ice');
  await captureScreen(page, 'trip-slippery');
  await page.getByRole('button', { name: /^(Safest|Least risk): leave/ }).click();
  await captureScreen(page, 'trip-safest');
  await setDeparture(page, getStep(run, 3, 9), 140);
  await scrollToTop(stopsHeading);
  await captureScreen(page, 'trip-timeline');
  await page.getByRole('button', { name: /^Driving time to Kalix/ }).click();
  await page.getByRole('textbox', { name: 'Time to Kalix' }).fill('2');
  await pressButton(page, 'Done');
  await captureScreen(page, 'trip-leg-error');
  await pressButton(page, 'Edit stops');
  await captureScreen(page, 'trip-edit');
});

test('trip while loading', async ({ page }) => {
  await page.route('**/api/forecast*', () => null);
  await planTrip(page, [LULEA, KALIX]);
  await expect(page.getByTestId('trip-verdict')).toContainText('Checking…');
  await captureScreen(page, 'trip-loading');
});

test('trip with a stop without data', async ({ page }) => {
  await page.route(matchForecastUrl(KALIX), (route) => route.fulfill({ status: 503 }));
  await planTrip(page, [LULEA, KALIX, HAPARANDA]);
  await setDeparture(page, getStep(await fetchForecast(LULEA), 1, 12));
  await expect(page.getByRole('alert')).toContainText('Couldn’t update 1 of 3 stops');
  await captureScreen(page, 'trip-partly-failed');
  await scrollToTop(page.getByRole('heading', { name: '3 stops' }));
  await captureScreen(page, 'trip-partly-failed-timeline');
});

test('trip offline', async ({ page }) => {
  await planTrip(page, [LULEA, KALIX]);
  await expect(page.getByTestId('trip-stop').last()).toContainText('Gusts');
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 5 * 3_600_000);
  await openTrip(page);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await captureScreen(page, 'trip-offline');
});

test('treatment times', async ({ page }) => {
  await openHome(page, LULEA);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Road crew tools' }).click();
  await page.getByRole('tab', { name: 'Forecast' }).click();
  await expect(page.getByTestId('treatment-list')).toBeVisible();
  await page
    .getByTestId('treatment-list')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'treatment-times');
});
