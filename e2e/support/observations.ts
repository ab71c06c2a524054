import type { Locator, Page } from '@playwright/test';

import { selectTab, TEST_PASSWORD } from './account.ts';
import { createApiClient, type Schemas } from './api.ts';
import { pressButton } from './home.ts';

export function getBadge(page: Page): Locator {
  return page.getByRole('button', { name: /^Adjusted by observation/ });
}

export function getCards(page: Page): Locator {
  return page.getByTestId('observation-card').filter({ visible: true });
}

export async function chooseSurface(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function reportSurface(page: Page, name: string): Promise<void> {
  await selectTab(page, 'Observe');
  await chooseSurface(page, name);
  await pressButton(page, 'Submit');
}

export async function openMyObservations(page: Page): Promise<void> {
  await selectTab(page, 'Observe');
  await pressButton(page, 'My observations');
}

export async function fetchOwnObservations(token: string): Promise<Schemas['Observation'][]> {
  const response = await createApiClient(token).get<Schemas['Observation'][]>('/observations/mine');
  return response.data;
}

/** Ends every session of the account except that of `token`, as a password change does. */
export async function endOtherSessions(token: string): Promise<void> {
  await createApiClient(token).put('/account/password', { password: TEST_PASSWORD });
}
