import type { Page } from '@playwright/test';

import { LOOPBACK_HOST } from '../../dev/services/loopback.ts';
import type { Position } from '../../dev/services/open-meteo/geography.ts';
import { API_PREFIX } from './app-server.ts';

/** Opens the app with location allowed at `position`, or denied where it is null. */
export async function openApp(page: Page, position: Position | null, path = '/'): Promise<void> {
  await page.context().grantPermissions(position ? ['geolocation'] : []);
  if (position) {
    await page.context().setGeolocation({ latitude: position.lat, longitude: position.lon });
  }
  await page.goto(path);
}

function isAppFile(url: URL): boolean {
  return url.hostname === LOOPBACK_HOST && !url.pathname.startsWith(`${API_PREFIX}/`);
}

/** Airplane mode. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(isAppFile, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
