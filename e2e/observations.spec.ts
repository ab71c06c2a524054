import {
  acceptConfirmation,
  fillField,
  openHomeSignedIn,
  selectTab,
  signInByCode,
  signInByPassword,
} from './support/account.ts';
import { openHome, pressButton } from './support/home.ts';
import {
  createAccount,
  createApiClient,
  createEmail,
  createPosition,
  expect,
  goOffline,
  goOnline,
  submitObservation,
  test,
} from './support/index.ts';
import {
  chooseSurface,
  endOtherSessions,
  fetchOwnObservations,
  getBadge,
  getCards,
  openMyObservations,
  reportSurface,
} from './support/observations.ts';

test('acceptance 7: after sign-in, "snow, 12 cm" corrects the current step and is listed', async ({
  page,
}) => {
  await openHome(page, createPosition());
  await pressButton(page, 'Forward 24 hours');
  await selectTab(page, 'Observe');
  await expect(page.getByRole('heading', { name: 'Sign in to report the road' })).toBeVisible();
  await pressButton(page, 'Sign in');
  await signInByCode(page, createEmail());

  await chooseSurface(page, 'Snow');
  await fillField(page, 'Snow depth', '12');
  await pressButton(page, 'Submit');

  await expect(getBadge(page)).toBeVisible();
  await expect(page.getByLabel('Snow cover 12 cm').first()).toBeVisible();
  await openMyObservations(page);
  await expect(getCards(page)).toHaveText([/Snow 12 cm/]);
});

test('a report returns to the corrected card on a Home that was scrolled down', async ({
  page,
}) => {
  await openHome(page, createPosition());
  await page.getByTestId('day-list').scrollIntoViewIfNeeded();
  await selectTab(page, 'Observe');
  await pressButton(page, 'Sign in');
  await signInByCode(page, createEmail());

  await reportSurface(page, 'Ice');

  await expect(getBadge(page)).toBeInViewport();
  await expect(page.getByTestId('compact-header')).toBeHidden();
});

test('acceptance 8: deleting an observation removes it and reverts the forecast', async ({
  page,
}) => {
  const position = createPosition();
  const { token } = await openHomeSignedIn(page, position);
  await submitObservation(token, { ...position, surfaceState: 'snow', snowDepthCm: 12 });
  await expect(page.getByLabel('Snow cover 12 cm').first()).toBeVisible();
  await openMyObservations(page);

  acceptConfirmation(page);
  await page.getByRole('button', { name: /^Delete Snow/ }).click();

  await expect(page.getByText('No observations yet')).toBeVisible();
  await pressButton(page, 'Report the road');
  await selectTab(page, 'Forecast');
  await expect(page.getByLabel('Snow cover 0 cm').first()).toBeVisible();
  await expect(getBadge(page)).toBeHidden();
});

test('another user’s report, edit and deletion change an open forecast at its selected step', async ({
  page,
}) => {
  const position = createPosition();
  await openHome(page, position);
  await pressButton(page, 'Forward 3 hours');
  const stepLabel = await page.getByTestId('step-label').textContent();
  const statusCard = page.getByTestId('status-card');
  const { token } = await createAccount();

  const { id } = await submitObservation(token, {
    ...position,
    surfaceState: 'ice',
    note: 'Bridge',
  });
  await expect(statusCard).toContainText('Black ice');
  await getBadge(page).click();
  await expect(getCards(page)).toHaveText([/Ice.*At this spot.*Bridge/]);

  await createApiClient(token).patch(`/observations/${id}`, { note: 'Both lanes' });
  await expect(getCards(page)).toHaveText([/Both lanes/]);
  await pressButton(page, 'Close');
  await expect(getBadge(page)).toBeVisible();

  await createApiClient(token).delete(`/observations/${id}`);
  await expect(getBadge(page)).toBeHidden();
  expect(await page.getByTestId('step-label').textContent()).toBe(stepLabel);
});

test('a report made offline survives a restart and is sent once on reconnect', async ({ page }) => {
  const { token } = await openHomeSignedIn(page, createPosition());
  await goOffline(page);
  await reportSurface(page, 'Ice');
  await expect(page.getByText('1 report waiting to send')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('1 report waiting to send')).toBeVisible();

  await goOnline(page);

  await expect(page.getByTestId('status-card')).toContainText('Black ice');
  await expect(page.getByText('1 report waiting to send')).toBeHidden();
  expect(await fetchOwnObservations(token)).toMatchObject([{ surfaceState: 'ice' }]);
});

test('a report whose response was lost can be edited while queued, and is stored once', async ({
  page,
}) => {
  const { token } = await openHomeSignedIn(page, createPosition());
  await page.route('**/api/observations', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await reportSurface(page, 'Wet');
  await pressButton(page, 'View');
  await page.getByRole('button', { name: /^Edit Wet/ }).click();
  await chooseSurface(page, 'Slush');
  await fillField(page, 'Road temperature', '0');
  await page.unrouteAll({ behavior: 'wait' });

  await pressButton(page, 'Save changes');

  await expect(getCards(page)).toHaveText([/Slush.*Road 0\.0 °C/]);
  await expect
    .poll(() => fetchOwnObservations(token))
    .toMatchObject([{ surfaceState: 'slush', surfaceTempC: 0, snowDepthCm: null }]);
});

test('an ended session leads to sign-in and back to the intact form', async ({ page }) => {
  const { token, user } = await openHomeSignedIn(page, createPosition());
  await selectTab(page, 'Observe');
  await chooseSurface(page, 'Frost');
  await fillField(page, 'Road temperature', '3');
  await pressButton(page, 'Change sign of Road temperature');
  await endOtherSessions(token);

  await pressButton(page, 'Submit');
  await signInByPassword(page, user.email);

  await expect(page.getByRole('textbox', { name: 'Road temperature' })).toHaveValue('-3');
  await pressButton(page, 'Submit');
  await expect(getBadge(page)).toBeVisible();
  expect(await fetchOwnObservations(token)).toMatchObject([
    { surfaceState: 'frost', surfaceTempC: -3 },
  ]);
});

test('a report can be placed by search', async ({ page }) => {
  const { token } = await openHomeSignedIn(page, createPosition());
  await selectTab(page, 'Observe');
  await chooseSurface(page, 'Wet');

  await page.getByRole('button', { name: /^Position: / }).click();
  await page.getByRole('searchbox', { name: 'Search places' }).fill('Invercargill');
  await page
    .getByRole('button', { name: /^Invercargill/ })
    .first()
    .click();
  await pressButton(page, 'Submit');

  await expect(getCards(page)).toHaveText([/46\.4\d+° S, 168\.3\d+° E/]);
  expect(await fetchOwnObservations(token)).toMatchObject([{ lat: expect.closeTo(-46.4, 1) }]);
});
