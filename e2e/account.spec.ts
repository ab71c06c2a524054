import {
  acceptConfirmation,
  fillField,
  openHomeSignedIn,
  selectTab,
  signInByCode,
  signInByPassword,
  TEST_PASSWORD,
} from './support/account.ts';
import { openHome, pressButton } from './support/home.ts';
import { createEmail, createPosition, expect, goOffline, goOnline, test } from './support/index.ts';
import { fetchOwnObservations, getBadge, reportSurface } from './support/observations.ts';

test('a password set after a sign-in by code works after sign-out', async ({ page }) => {
  const email = createEmail();
  await openHome(page, createPosition());
  await selectTab(page, 'Settings');
  await pressButton(page, 'Sign in');
  await signInByCode(page, email);

  await pressButton(page, 'Set a password');
  await fillField(page, 'New password', TEST_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Done');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await signInByPassword(page, email.toUpperCase());

  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('an offline sign-out applies at once and ends the server session on reconnect', async ({
  page,
}) => {
  await openHomeSignedIn(page, createPosition());
  await selectTab(page, 'Settings');
  await goOffline(page);

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse('**/api/auth/session'),
    goOnline(page),
  ]);
  expect(response.status()).toBe(204);
});

test('deleting the account removes its observations and its data on the phone', async ({
  page,
}) => {
  const { token, user } = await openHomeSignedIn(page, createPosition());
  await reportSurface(page, 'Ice');
  await expect(getBadge(page)).toBeVisible();
  await selectTab(page, 'Settings');

  acceptConfirmation(page);
  await pressButton(page, 'Delete account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await selectTab(page, 'Forecast');
  await expect(page.getByTestId('status-card')).toBeVisible();
  await expect(getBadge(page)).toBeHidden();
  await expect(fetchOwnObservations(token)).rejects.toMatchObject({ status: 401 });
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`${user.id}|${user.email}|session.token`));
});
