import {
  acceptConfirmation,
  fillField,
  openHomeSignedIn,
  selectTab,
  TEST_PASSWORD,
} from '../support/account.ts';
import { openHome, pressButton } from '../support/home.ts';
import {
  captureScreen,
  createEmail,
  createPosition,
  expect,
  goOffline,
  readCode,
  test,
} from '../support/index.ts';

test('Sign-in', async ({ page }) => {
  const email = createEmail();
  await openHome(page, createPosition());
  await selectTab(page, 'Observe');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-email');

  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', '481');
  await captureScreen(page, 'sign-in-code');

  await fillField(
    page,
    'Six-digit code',
    (await readCode(email)) === '481516' ? '234248' : '481516',
  );
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await pressButton(page, 'Use another address');
  await pressButton(page, 'Send code');
  await expect(page.getByText(/^Too many attempts/)).toBeVisible();
  await captureScreen(page, 'sign-in-rate-limited');

  await pressButton(page, 'Use a password instead');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
  await captureScreen(page, 'sign-in-password');

  await pressButton(page, 'Use a code instead');
  await goOffline(page);
  await expect(page.getByText('You’re offline. Connect to sign in.')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('Account', async ({ page }) => {
  await openHomeSignedIn(page, createPosition());
  await selectTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-signed-in');

  await page.route('**/api/account', (route) => route.fulfill({ status: 503, json: {} }));
  acceptConfirmation(page);
  await pressButton(page, 'Delete account');
  await page.getByText(/^Couldn’t delete your account/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-deletion-failed');

  await pressButton(page, 'Change password');
  await fillField(page, 'New password', TEST_PASSWORD);
  await captureScreen(page, 'account-set-password');

  await page.route('**/api/account/password', (route) => route.fulfill({ status: 403, json: {} }), {
    times: 1,
  });
  await pressButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Confirm it’s you' })).toBeVisible();
  await captureScreen(page, 'account-confirm-identity');

  await pressButton(page, 'Close');
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  await captureScreen(page, 'account-password-saved');
});
