import { fillField, openHomeSignedIn, selectTab } from '../support/account.ts';
import { openHome, pressButton } from '../support/home.ts';
import {
  captureScreen,
  createAccount,
  createPosition,
  expect,
  goOffline,
  goOnline,
  submitObservation,
  test,
  type Position,
} from '../support/index.ts';
import {
  chooseSurface,
  endOtherSessions,
  getBadge,
  getCards,
  openMyObservations,
  reportSurface,
} from '../support/observations.ts';

function getPastTime(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

async function submitSampleObservations(token: string, { lat, lon }: Position): Promise<void> {
  await submitObservation(token, {
    lat,
    lon,
    surfaceState: 'snow',
    snowDepthCm: 12,
    surfaceTempC: -3.1,
    observedAt: getPastTime(20),
  });
  await submitObservation(token, {
    lat: lat + 0.02,
    lon,
    surfaceState: 'slush',
    note: 'Deep ruts on the bridge. The northbound lane has not been ploughed.',
    observedAt: getPastTime(95),
  });
  await submitObservation(token, {
    lat: lat - 0.04,
    lon,
    surfaceState: 'wet',
    observedAt: getPastTime(250),
  });
}

test('Observe, signed out, and nearby reports', async ({ page }) => {
  const position = createPosition();
  await openHome(page, position);
  await selectTab(page, 'Observe');
  await captureScreen(page, 'observe-signed-out');

  await page.getByRole('button', { name: 'Nearby reports' }).click();
  await expect(page.getByText('No reports nearby')).toBeVisible();
  await captureScreen(page, 'nearby-reports-none');

  const { token } = await createAccount();
  await submitSampleObservations(token, position);
  await expect(getCards(page)).toHaveCount(3);
  await captureScreen(page, 'nearby-reports');

  await pressButton(page, 'Close');
  await selectTab(page, 'Forecast');
  await expect(getBadge(page)).toBeVisible();
  await captureScreen(page, 'home-adjusted-by-observation');
});

test('Observe form', async ({ page }) => {
  await openHomeSignedIn(page, createPosition());
  await selectTab(page, 'Observe');
  await captureScreen(page, 'observe-form');

  await fillField(page, 'Road temperature', '-75');
  await fillField(page, 'Snow depth', '1200');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Choose how the road is.')).toBeVisible();
  await captureScreen(page, 'observe-field-errors');

  await fillField(page, 'Road temperature', '-3');
  await fillField(page, 'Snow depth', '12');
  await chooseSurface(page, 'Snow');
  await page.getByRole('button', { name: /^Time: / }).click();
  await pressButton(page, '1 hour earlier');
  await captureScreen(page, 'observe-time');

  await page.route('**/api/observations', () => null);
  await pressButton(page, 'Submit');
  await captureScreen(page, 'observe-sending');
  await expect(page.getByText(/took too long/)).toBeVisible();
  await captureScreen(page, 'observe-timed-out');
});

test('Observe, offline and far from the place', async ({ page }) => {
  const position = createPosition();
  await openHomeSignedIn(page, position);
  await goOffline(page);
  await page.context().setGeolocation({ latitude: position.lat + 0.04, longitude: position.lon });
  await page.goto('/');
  await selectTab(page, 'Observe');
  await chooseSurface(page, 'Ice');
  await expect(page.getByRole('button', { name: 'Use my position' })).toBeVisible();
  await captureScreen(page, 'observe-far-from-place');

  await pressButton(page, 'Submit');
  await expect(page.getByText('1 report waiting to send')).toBeVisible();
  await captureScreen(page, 'home-observation-waiting');
  await selectTab(page, 'Observe');
  await captureScreen(page, 'observe-queued');
});

test('My observations', async ({ page }) => {
  const position = createPosition();
  const { token } = await openHomeSignedIn(page, position);
  await openMyObservations(page);
  await expect(page.getByText('No observations yet')).toBeVisible();
  await captureScreen(page, 'my-observations-empty');

  await submitSampleObservations(token, position);
  await expect(getCards(page)).toHaveCount(3);
  await captureScreen(page, 'my-observations-list');

  await page.getByRole('button', { name: /^Edit Snow/ }).click();
  await captureScreen(page, 'my-observations-edit');
});

test('My observations, queued, rejected and signed out', async ({ page }) => {
  const { token } = await openHomeSignedIn(page, createPosition());
  await goOffline(page);
  await reportSurface(page, 'Ice');
  await pressButton(page, 'View');
  await expect(page.getByText('Waiting to send', { exact: true })).toBeVisible();
  await captureScreen(page, 'my-observations-queued');

  const fieldErrors = { observedAt: 'Must be within the last 30 days.' };
  await page.route('**/api/observations', (route) =>
    route.fulfill({ status: 422, json: { fieldErrors } }),
  );
  await goOnline(page);
  await expect(page.getByText(/^Not accepted/)).toBeVisible();
  await captureScreen(page, 'my-observations-rejected');

  await endOtherSessions(token);
  await page.goto('/');
  await pressButton(page, 'Close');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreen(page, 'home-signed-out-notice');
});
