import type { Page } from '@playwright/test';
import { min } from 'd3-array';

import { HOUR_MS } from '../src/constants/time.ts';
import { selectTab, signInByPassword, TEST_PASSWORD } from './support/account.ts';
import { shiftClock } from './support/clock.ts';
import { pressButton } from './support/home.ts';
import {
  createAccount,
  createApiClient,
  expect,
  fetchForecast,
  goOffline,
  goOnline,
  openApp,
  test,
  type Schemas,
} from './support/index.ts';
import {
  createSites,
  getOverviewRow,
  openOverview,
  pressRowAction,
  renamePlace,
  seedPlaces,
  waitForOverview,
  type Site,
} from './support/places.ts';

const HAZARD_PATTERN = /(ice|Frost|Snow) (now|from)/;

interface SiteForecast {
  hazardStartMs: number;
  startText: string;
  roadLowText: string;
}

async function fetchSiteForecast(site: Site, nowMs: number): Promise<SiteForecast> {
  const run = await fetchForecast(site);
  const hazard = run.hazards.find((period) => Date.parse(period.endTime) > nowMs);
  const hazardStartMs = Math.max(Date.parse(hazard?.startTime ?? ''), nowMs);
  const steps = run.steps.filter(
    ({ time }) => Date.parse(time) > nowMs - 3 * HOUR_MS && Date.parse(time) < nowMs + 48 * HOUR_MS,
  );
  const roadLowC = min(steps, (step) => step.surfaceTempMinC) ?? Number.NaN;
  const clockText = new Date(hazardStartMs).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: run.timeZone,
  });
  return {
    hazardStartMs,
    startText: hazardStartMs === nowMs ? ' now' : String.raw` from (\w+ )?${clockText}`,
    roadLowText: `road low ${roadLowC.toFixed(1).replace('-', '−')} °C`,
  };
}

async function signIn(page: Page, email: string): Promise<void> {
  await selectTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await signInByPassword(page, email);
  await selectTab(page, 'Places');
}

async function readSortedNames(page: Page): Promise<string[]> {
  const names = await page.getByTestId('overview-name').allTextContents();
  return names.sort((a, b) => a.localeCompare(b));
}

test('places overview: 12 sites are read after one tap from Home, earliest hazard first', async ({
  page,
}) => {
  const sites = createSites(12);
  // Half past the current hour, so that no hazard starts or ends during the test.
  const nowMs = (Math.floor(Date.now() / HOUR_MS) + 0.5) * HOUR_MS;
  await shiftClock(page, nowMs - Date.now());
  await seedPlaces(page, sites);
  await openApp(page, null);
  await pressButton(page, 'Close');

  await selectTab(page, 'Places');

  await waitForOverview(page);
  await expect(page.getByTestId('overview-row')).toHaveCount(12);
  const names = await page.getByTestId('overview-name').allTextContents();
  const startTimes: number[] = [];
  for (const site of sites) {
    const { hazardStartMs, startText, roadLowText } = await fetchSiteForecast(site, nowMs);
    await expect(getOverviewRow(page, site.name)).toContainText(
      new RegExp(`(ice|Frost|Snow)${startText}`),
    );
    await expect(getOverviewRow(page, site.name)).toContainText(roadLowText);
    startTimes[names.indexOf(site.name)] = hazardStartMs;
  }
  expect(startTimes).toEqual(startTimes.toSorted((a, b) => a - b));
});

test('places overview: opening a row loads that place', async ({ page }) => {
  await openOverview(page, createSites(3));

  await page.getByRole('button', { name: /^Site 03/ }).click();

  await pressButton(page, 'Close');
  await expect(page.getByTestId('place-name')).toHaveText('Site 03');
});

test('places overview: a failed site says so until a retry loads it', async ({ page }) => {
  await page.route('**/api/forecast*lon=6.5*', (route) => route.fulfill({ status: 503, json: {} }));
  await openOverview(page, createSites(3));
  await expect(getOverviewRow(page, 'Site 02')).toContainText('The road’s state is unknown');
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(getOverviewRow(page, 'Site 02')).toContainText(HAZARD_PATTERN);
});

test('places overview: stored runs show offline with their age', async ({ page }) => {
  await openOverview(page, createSites(3));

  await goOffline(page);
  await shiftClock(page, 2 * HOUR_MS);
  await page.goto('/places');

  await expect(page.getByText('Offline. Showing saved forecasts.')).toBeVisible();
  const rows = page.getByTestId('overview-row');
  await expect(rows.filter({ hasText: HAZARD_PATTERN }).filter({ hasText: '2 h ago' })).toHaveCount(
    3,
  );
});

test('places overview: the shared text has treatment times, forecast time, zone and source', async ({
  page,
}) => {
  await openOverview(page, createSites(2));
  await selectTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Road crew tools' }).click();
  await selectTab(page, 'Places');
  await expect(getOverviewRow(page, 'Site 01')).toContainText(/Treat (by|now)/);
  let sharedText = '';
  page.once('dialog', (dialog) => {
    sharedText = dialog.message();
    void dialog.accept();
  });

  await pressButton(page, 'Share overview');

  await expect.poll(() => sharedText).toMatch(/Site 02\n.*\n• .* Treat (by|now)/);
  expect(sharedText).toMatch(/Forecast of \w+ \d+ \w+ \d\d:\d\d\. Times are Europe\/Oslo/);
  expect(sharedText).toContain('Source: Sample data');
});

test('places overview: two phones merge, and a deletion wins over an offline rename', async ({
  page,
  browser,
}) => {
  const { token, user } = await createAccount(TEST_PASSWORD);
  async function fetchAccountNames(): Promise<string[]> {
    const response = await createApiClient(token).get<Schemas['SavedPlace'][]>('/places');
    return response.data.map((place) => place.name);
  }
  const sites = createSites(3);
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await openOverview(page, sites.slice(0, 2));
  await openOverview(otherPage, sites.slice(2));

  await signIn(page, user.email);
  await expect.poll(fetchAccountNames).toEqual(['Site 01', 'Site 02']);
  await signIn(otherPage, user.email);
  await expect.poll(fetchAccountNames).toEqual(['Site 01', 'Site 02', 'Site 03']);

  await goOffline(page);
  await renamePlace(page, 'Site 01', 'Bridge');
  await renamePlace(page, 'Site 02', 'Depot');
  await pressRowAction(otherPage, 'Site 02', 'Delete');
  await expect.poll(fetchAccountNames).toEqual(['Site 01', 'Site 03']);
  await goOnline(page);

  await expect.poll(fetchAccountNames).toEqual(['Bridge', 'Site 03']);
  await expect.poll(() => readSortedNames(page)).toEqual(['Bridge', 'Site 03']);
  await otherPage.goto('/places');
  await expect.poll(() => readSortedNames(otherPage)).toEqual(['Bridge', 'Site 03']);
  await otherContext.close();
});
