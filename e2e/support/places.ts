import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Position } from '../../dev/services/open-meteo/geography.ts';
import { openApp } from './app.ts';
import { pressButton } from './home.ts';

export interface Site extends Position {
  name: string;
}

/** Sites out of range of createPosition's grid, so that no test's observation changes them. */
export function createSites(count: number): Site[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Site ${String(index + 1).padStart(2, '0')}`,
    lat: 58.5 + 0.25 * Math.floor(index / 10),
    lon: 6 + 0.5 * (index % 10),
  }));
}

/** Stores `sites` as saved places before the first launch. */
export async function seedPlaces(page: Page, sites: readonly Site[]): Promise<void> {
  const createdAt = new Date().toISOString();
  const places = sites.map((site) => ({ ...site, id: randomUUID(), isCurrent: false, createdAt }));
  await page.addInitScript(
    (text) => {
      if (location.href === 'about:blank') return;
      if (!localStorage.getItem('saved-places')) localStorage.setItem('saved-places', text);
    },
    JSON.stringify({ version: 1, data: { places } }),
  );
}

export function getOverviewRow(page: Page, name: string): Locator {
  return page.getByTestId('overview-row').filter({ has: page.getByText(name, { exact: true }) });
}

/** Waits until every forecast has settled and the rows are in order. */
export async function waitForOverview(page: Page): Promise<void> {
  await expect(page.getByTestId('overview-row').first()).toBeVisible();
  await expect(page.getByText('Loading…', { exact: true })).toHaveCount(0);
  await expect(page.getByText('Earliest hazard first')).toBeVisible();
}

export async function openOverview(page: Page, sites: readonly Site[]): Promise<void> {
  await seedPlaces(page, sites);
  await openApp(page, null, '/places');
  await waitForOverview(page);
}

export async function searchPlace(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(query);
}

export async function pressRowAction(page: Page, placeName: string, action: string): Promise<void> {
  await pressButton(page, `Actions for ${placeName}`);
  await pressButton(page, action);
}

export async function renamePlace(page: Page, oldName: string, newName: string): Promise<void> {
  await pressRowAction(page, oldName, 'Rename');
  await page.getByLabel('Place name').fill(newName);
  await pressButton(page, 'Save name');
}
