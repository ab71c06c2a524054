import { expect, type Page } from '@playwright/test';

import type { Position } from '../../dev/services/open-meteo/geography.ts';
import { createAccount, readCode, type Schemas } from './api.ts';
import { openHome, pressButton } from './home.ts';

export const TEST_PASSWORD = 'gritty winter road';

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Completes the open Sign-in sheet with the code that the server e-mails. */
export async function signInByCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await readCode(email));
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
}

/** Completes the open Sign-in sheet with TEST_PASSWORD. */
export async function signInByPassword(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Use a password instead');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByLabel('E-mail address')).toBeHidden();
}

/** Opens Home at `position`, signed in to a new account. The returned session is a second one. */
export async function openHomeSignedIn(
  page: Page,
  position: Position,
): Promise<Schemas['Session']> {
  const session = await createAccount(TEST_PASSWORD);
  await openHome(page, position);
  await selectTab(page, 'Observe');
  await pressButton(page, 'Sign in');
  await signInByPassword(page, session.user.email);
  await selectTab(page, 'Forecast');
  return session;
}

/** Accepts the next confirmation dialog. */
export function acceptConfirmation(page: Page): void {
  page.once('dialog', (dialog) => void dialog.accept());
}
