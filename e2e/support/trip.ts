import { expect, type Page } from '@playwright/test';

import type { Position } from '../../dev/services/open-meteo/geography.ts';
import type { Schemas } from './api.ts';
import { openApp } from './app.ts';
import { formatStepTime } from './clock.ts';
import { pressButton } from './home.ts';

type Town = Position & { name: string };

// These towns are outside the grid of createPosition, so no test's observation reaches them.
export const HAMMERFEST: Town = { name: 'Hammerfest', lat: 70.6634, lon: 23.6821 };
export const ALTA: Town = { name: 'Alta', lat: 69.9689, lon: 23.2717 };
export const KAUTOKEINO: Town = { name: 'Kautokeino', lat: 69.0125, lon: 23.0412 };
/** One hour ahead of the others. */
export const MUONIO: Town = { name: 'Muonio', lat: 67.9593, lon: 23.6772 };

export const SAFEST_BUTTON_NAME = /^(Safest|Least risk): leave/;

/** Presses `buttonName` and picks `town` by search. */
export async function addStop(page: Page, buttonName: string, town: Town): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByRole('searchbox', { name: 'Search places' }).fill(town.name);
  await page
    .getByRole('button', { name: new RegExp(`^${town.name}`) })
    .first()
    .click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}

/** Launches the app with location denied, which shows Places, and opens Trip. */
export async function openTrip(page: Page): Promise<void> {
  await openApp(page, null);
  await pressButton(page, 'Plan a trip');
}

export async function planTrip(page: Page, towns: readonly Town[]): Promise<void> {
  const buttonNames = ['Choose the start', 'Choose the destination'];
  await openTrip(page);
  for (const [index, town] of towns.entries())
    await addStop(page, buttonNames[index] ?? 'Add a stop at the end', town);
}

/** Sets the departure field to the clock time `minuteCount` minutes after the start of `step`. */
export async function setDeparture(
  page: Page,
  step: Schemas['ForecastStep'],
  minuteCount = 0,
): Promise<void> {
  const field = page.getByLabel('Departure date and time');
  await field.fill(formatStepTime(step, minuteCount, "yyyy-MM-dd'T'HH:mm"));
  await field.blur();
}

/** Matches the forecast requests for `town`. */
export function matchForecastUrl(town: Town): (url: URL) => boolean {
  return (url) =>
    url.pathname.endsWith('/forecast') &&
    Math.abs(Number(url.searchParams.get('lon')) - town.lon) < 0.1;
}
