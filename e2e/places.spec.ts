import { selectTab } from './support/account.ts';
import { openHome, pressButton } from './support/home.ts';
import { createPosition, expect, openApp, test } from './support/index.ts';
import {
  createSites,
  getOverviewRow,
  openOverview,
  pressRowAction,
  renamePlace,
  searchPlace,
} from './support/places.ts';

test('acceptance 2: denied location without saved places shows the place search', async ({
  page,
}) => {
  await openApp(page, null);

  await expect(page.getByRole('searchbox', { name: 'Search places' })).toBeVisible();
  await expect(page.getByText('No places yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('acceptance 12: confirming a pin loads that place and saves it', async ({ page }) => {
  const position = createPosition();
  await openHome(page, position);
  await pressButton(page, 'Map');
  await page.getByTestId('map').tap({ position: { x: 260, y: 345 } });
  const pinName = page.getByTestId('pin-name');
  await expect(pinName).not.toHaveText(/Drop a pin|Finding/);
  const name = (await pinName.textContent()) ?? '';
  const forecastRequest = page.waitForRequest('**/api/forecast*');

  await pressButton(page, 'Save place');

  const request = await forecastRequest;
  // The tap is 65 points east of the centre, on a world that is 8,192 points wide.
  expect(Number(new URL(request.url()).searchParams.get('lon'))).toBeCloseTo(
    position.lon + (65 / 8192) * 360,
    1,
  );
  await pressButton(page, 'Close');
  await expect(page.getByTestId('place-name')).toHaveText(name);
  await selectTab(page, 'Places');
  await expect(getOverviewRow(page, name)).toBeVisible();
});

for (const [query, expectedResult] of [
  ['tromso', /^Tromsø.*Norway/],
  ['Portland, ME', /^Portland.*Maine, United States/],
  ['Paris Texas', /^Paris.*Texas, United States/],
  ['garmisch partenkirchen', /^Garmisch-Partenkirchen.*Germany/],
  ['61,125; 10,51', /^Lillehammer.*61\.1250° N, 10\.5100° E/],
] as const) {
  test(`place search: "${query}" finds the intended place first`, async ({ page }) => {
    await openApp(page, null);

    await searchPlace(page, query);

    await expect(page.getByTestId('search-result').first()).toHaveText(expectedResult);
  });
}

test('place search: choosing a result twice loads it and saves it once', async ({ page }) => {
  await openApp(page, null);

  for (const query of ['tromso', 'TROMSØ ']) {
    await searchPlace(page, query);
    await page.getByTestId('search-result').first().click();
    await pressButton(page, 'Close');
    await expect(page.getByTestId('place-name')).toHaveText('Tromsø');
    await selectTab(page, 'Places');
  }

  await expect(page.getByTestId('overview-name')).toHaveText(['Tromsø']);
});

test('saved places: a rename, a deletion and an undo survive a restart', async ({ page }) => {
  await openOverview(page, createSites(2));

  await renamePlace(page, 'Site 01', 'Depot north');
  await pressRowAction(page, 'Site 02', 'Delete');
  await pressRowAction(page, 'Depot north', 'Delete');
  await pressButton(page, 'Undo');
  await page.goto('/places');

  await expect(page.getByTestId('overview-name')).toHaveText(['Depot north']);
});
