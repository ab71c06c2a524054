import type { Page } from '@playwright/test';

import { HOUR_MS } from '../../src/constants/time.ts';
import { shiftClock } from '../support/clock.ts';
import { pressButton } from '../support/home.ts';
import { captureScreen, expect, goOffline, LILLEHAMMER, openApp, test } from '../support/index.ts';
import {
  createSites,
  pressRowAction,
  searchPlace,
  seedPlaces,
  waitForOverview,
} from '../support/places.ts';

const SITES = [
  { name: 'Mjøsa bridge', lat: 60.9236, lon: 10.6705 },
  { name: 'Depot north', lat: 61.31, lon: 10.3 },
  { name: 'Dombås', lat: 62.0755, lon: 9.1278 },
  { name: 'Moss', lat: 59.434, lon: 10.6577 },
];
const FOREIGN_SITES = [
  { name: 'Eisenhower Tunnel, eastbound approach from Silverthorne', lat: 39.68, lon: -105.92 },
  { name: 'Kathmandu', lat: 27.7, lon: 85.32 },
];
const MAP_SCRIPT_PATTERN = '**/outline-map*';

/** Leaves matching requests unanswered. */
async function stallRequests(page: Page, pattern: string): Promise<void> {
  await page.route(pattern, () => null);
}

test('places without any', async ({ page }) => {
  await openApp(page, null);
  await expect(page.getByText('Location is off for Rimeline.')).toBeVisible();
  await captureScreen(page, 'places-empty');

  await searchPlace(page, 'Springfield');
  await expect(page.getByText('Illinois, United States')).toBeVisible();
  await captureScreen(page, 'places-results');

  await searchPlace(page, '62,03; 9,6');
  await expect(page.getByText(/62.0300° N/)).toBeVisible();
  await captureScreen(page, 'places-coordinates');

  await searchPlace(page, 'qqqxxzz');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'places-no-results');

  await stallRequests(page, '**/api/places/search*');
  await searchPlace(page, 'Oslo');
  await captureScreen(page, 'places-searching');
  await expect(page.getByText('Couldn’t search')).toBeVisible();
  await captureScreen(page, 'places-search-failed');
});

test('places overview', async ({ page }) => {
  await seedPlaces(page, SITES);
  await openApp(page, LILLEHAMMER, '/places');
  await expect(page.getByTestId('overview-name').getByText('Lillehammer')).toBeVisible();
  await waitForOverview(page);
  await captureScreen(page, 'places-overview');

  await pressButton(page, 'Actions for Dombås');
  await captureScreen(page, 'places-actions');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'places-rename');
  await pressButton(page, 'Cancel');

  await pressRowAction(page, 'Moss', 'Delete');
  await captureScreen(page, 'places-undo');

  await goOffline(page);
  await shiftClock(page, 5 * HOUR_MS);
  await page.goto('/places');
  await expect(page.getByText('Offline. Showing saved forecasts.')).toBeVisible();
  await captureScreen(page, 'places-offline');

  await searchPlace(page, 'mjosa');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'places-search-offline');
});

test('places while loading and partly failed', async ({ page }) => {
  await seedPlaces(page, SITES);
  await stallRequests(page, '**/api/forecast?lat=6{1,2}*');
  await openApp(page, null, '/places');
  await expect(page.getByText('Loading…', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'places-loading');
  await waitForOverview(page);
  await captureScreen(page, 'places-partly-failed');
});

test('places for a road crew across time zones', async ({ page }) => {
  await seedPlaces(page, [...SITES, ...FOREIGN_SITES]);
  await openApp(page, null, '/settings');
  await page.getByRole('switch', { name: 'Road crew tools' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('tab', { name: 'Places' }).click();
  await waitForOverview(page);
  await captureScreen(page, 'places-road-crew');
  await page.getByRole('link', { name: /Open-Meteo/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'places-footer');
});

test('places at the limit', async ({ page }) => {
  await seedPlaces(page, createSites(50));
  await openApp(page, null, '/places');
  await waitForOverview(page);
  await page.getByTestId('overview-row').nth(12).scrollIntoViewIfNeeded();
  await captureScreen(page, 'places-scrolled');
  await searchPlace(page, 'Tromsø');
  await expect(page.getByText('Results')).toBeVisible();
  await captureScreen(page, 'places-limit');
});

test('map', async ({ page }) => {
  await seedPlaces(page, SITES);
  await openApp(page, null, '/places');
  await pressButton(page, 'Map');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'map');
  await page.getByTestId('map').tap({ position: { x: 100, y: 300 } });
  await expect(page.getByTestId('map-pin')).toBeVisible();
  await captureScreen(page, 'map-pin');
  await pressButton(page, 'Coordinates');
  await page.getByLabel('Latitude', { exact: true }).fill('91');
  await pressButton(page, 'Drop pin');
  await captureScreen(page, 'map-coordinates');
});

test('map that does not load', async ({ page }) => {
  await openApp(page, null, '/map?noToken=1');
  await expect(page.getByText(/The map isn’t set up/)).toBeVisible();
  await captureScreen(page, 'map-no-token');

  await page.goto('/places');
  await stallRequests(page, MAP_SCRIPT_PATTERN);
  await pressButton(page, 'Map');
  await captureScreen(page, 'map-loading');
  await expect(page.getByText(/Couldn’t load the map/)).toBeVisible();
  await captureScreen(page, 'map-failed');
});

test('place picker', async ({ page }) => {
  await seedPlaces(page, SITES);
  await openApp(page, null, '/trip-stop');
  await pressButton(page, 'Current position');
  await expect(page.getByText('Location is off for Rimeline.')).toBeVisible();
  await captureScreen(page, 'place-picker');
});
