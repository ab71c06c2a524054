import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { fakeApi } from '@test/fake-api';
import {
  setAppState,
  setConnected,
  setLocationPermission,
  setPhonePosition,
} from '@test/fake-device';
import {
  createObservationValues,
  listServerObservations,
  serveObservations,
} from '@test/fake-observation-api';
import { createPlace, LILLEHAMMER, NOW_MS } from '@test/fixtures';
import { pressControl, typeText } from '@test/form-events';
import {
  advanceTime,
  flushUpdates,
  launchHome,
  navigateTo,
  pressButton,
  seedSession,
  TEST_USER,
} from '@test/launch-app';
import { seedStoredState } from '@test/memory-storage';

async function launchObserve(): ReturnType<typeof launchHome> {
  seedSession();
  const app = await launchHome();
  await navigateTo('/observe');
  return app;
}

async function signInByCode(): Promise<void> {
  await typeText('E-mail address', TEST_USER.email);
  await pressButton('Send code');
  await typeText('Six-digit code', '123456');
}

async function submitSurface(name: string): Promise<void> {
  await pressControl('radio', name);
  await pressButton('Submit');
}

async function submitWithEndedSession(): Promise<void> {
  fakeApi.setHandler('POST /observations', () => ({ status: 401 }));
  await submitSurface('Ice');
  serveObservations(TEST_USER.id);
  await signInByCode();
}

function getObservedMinuteOffsets(): number[] {
  return listServerObservations().map(({ observedAt }) =>
    Math.round((Date.parse(observedAt) - NOW_MS) / MINUTE_MS),
  );
}

beforeEach(() => {
  serveObservations(TEST_USER.id);
  fakeApi.setHandler('POST /auth/code', () => ({ status: 202 }));
  fakeApi.setHandler('POST /auth/verify', () => ({
    body: { token: 'new-token', user: TEST_USER },
  }));
});

test('acceptance 7: after sign-in, "snow, 12 cm" corrects the current step and is listed', async () => {
  const app = await launchHome();
  await pressButton('Forward 24 hours');
  await navigateTo('/observe');
  await pressButton('Sign in');
  await signInByCode();

  await typeText('Snow depth', '12');
  await submitSurface('Snow');

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Snow, 12 cm')).toBeOnTheScreen();
  expect(screen.getByText('Adjusted by observation · just now')).toBeOnTheScreen();
  await navigateTo('/my-observations');
  expect(screen.getByTestId('observation-card')).toHaveTextContent(/Snow 12 cm/);
});

test('a double tap on Submit stores one report, at the viewed place', async () => {
  await launchObserve();
  await pressControl('radio', 'Snow');
  const button = screen.getByRole('button', { name: 'Submit' });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await flushUpdates();

  expect(listServerObservations()).toMatchObject([
    createObservationValues({ observedAt: expect.any(String) as string }),
  ]);
});

test('consecutive reports are separate observations', async () => {
  await launchObserve();
  await typeText('Note', 'Bridge');
  await submitSurface('Ice');

  await navigateTo('/observe');
  await submitSurface('Wet');

  expect(listServerObservations()).toMatchObject([{ note: 'Bridge' }, { note: null }]);
});

test('an untouched time is the moment of Submit', async () => {
  await launchObserve();
  await pressControl('radio', 'Ice');
  jest.setSystemTime(NOW_MS + 45 * MINUTE_MS);

  await pressButton('Submit');

  expect(getObservedMinuteOffsets()).toEqual([45]);
});

test('the time can be set earlier', async () => {
  await launchObserve();

  await pressButton(/^Time: Now/);
  await pressButton('1 hour earlier');
  await pressButton('5 minutes later');
  await submitSurface('Ice');

  expect(getObservedMinuteOffsets()).toEqual([-55]);
});

test('the sign control makes a temperature negative', async () => {
  await launchObserve();

  await typeText('Road temperature', '3');
  await pressButton('Change sign of Road temperature');
  await submitSurface('Frost');

  expect(listServerObservations()).toMatchObject([{ surfaceTempC: -3 }]);
});

test('a typed measurement keeps its meaning when the units change', async () => {
  await launchObserve();
  await typeText('Road temperature', '-5');

  await navigateTo('/settings');
  await pressControl('radio', 'Imperial');
  await navigateTo('/observe');

  expect(screen.getByHintText('In °F')).toHaveDisplayValue('23');
});

test('invalid input is named and nothing is sent', async () => {
  await launchObserve();

  await typeText('Snow depth', '1200');
  await pressButton('Submit');

  expect(screen.getByText('Choose how the road is.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a value from 0 to 1000 cm.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /observations')).toEqual([]);
});

test('a 422 shows on its field and leaves nothing queued', async () => {
  const fieldErrors = { note: 'Contains an unsupported character.' };
  fakeApi.setHandler('POST /observations', () => ({ status: 422, body: { fieldErrors } }));
  await launchObserve();

  await submitSurface('Ice');

  expect(screen.getByText(fieldErrors.note)).toBeOnTheScreen();
  await navigateTo('/my-observations');
  expect(screen.getByText('No observations yet')).toBeOnTheScreen();
});

test('one tap moves a report to the phone when it is far from the viewed place', async () => {
  seedSession();
  await launchHome();
  await setConnected(false);
  const phonePosition = { ...LILLEHAMMER, lat: 61.4153 };
  setPhonePosition(phonePosition);
  await navigateTo('/observe');
  expect(screen.getByText(/33\.4 km from/)).toBeOnTheScreen();

  await pressButton('Use my position');
  await submitSurface('Ice');
  await setConnected(true);
  await flushUpdates();

  expect(listServerObservations()).toMatchObject([phonePosition]);
});

test('a report for another saved place opens that forecast without Summary', async () => {
  const depot = createPlace({ ...LILLEHAMMER, id: 'depot', name: 'Depot' });
  seedStoredState('saved-places', { places: [createPlace(), depot] });
  setLocationPermission(false);
  const app = await launchObserve();

  await pressButton('Position: Dombås');
  await pressButton(/Depot/);
  await submitSurface('Ice');

  expect(listServerObservations()).toMatchObject([LILLEHAMMER]);
  expect(screen.getByTestId('place-name')).toHaveTextContent('Depot');
  expect(app.getPathname()).toBe('/');
});

test('a slow server gives a spinner for 10 seconds, then a retry', async () => {
  fakeApi.setHandler('POST /observations', () => 'timeout');
  const app = await launchObserve();
  await submitSurface('Ice');
  await advanceTime(9900);
  expect(screen.getByRole('button', { name: 'Sending…' })).toBeBusy();
  await advanceTime(100);
  serveObservations(TEST_USER.id);

  await pressButton('Retry');

  expect(listServerObservations()).toHaveLength(1);
  expect(app.getPathname()).toBe('/');
});

test('a report that met a network error is sent on resume', async () => {
  await launchObserve();
  fakeApi.isReachable = false;
  await submitSurface('Ice');
  expect(screen.getByText('1 report waiting to send')).toBeOnTheScreen();

  await setAppState('background');
  fakeApi.isReachable = true;
  await setAppState('active');
  await flushUpdates();

  expect(listServerObservations()).toHaveLength(1);
  expect(screen.queryByText(/waiting to send|^Offline/)).toBeNull();
});

test('a 401 leads to sign-in and back to the intact form', async () => {
  const app = await launchObserve();
  await typeText('Note', 'Bridge');

  await submitWithEndedSession();

  expect(app.getPathname()).toBe('/observe');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bridge');
  await submitSurface('Frost');
  expect(listServerObservations()).toMatchObject([{ surfaceState: 'frost', note: 'Bridge' }]);
});

test('leaving the form after a 401 sends its report and clears it', async () => {
  await launchObserve();
  await submitWithEndedSession();

  await navigateTo('/');
  await navigateTo('/observe');

  expect(listServerObservations()).toMatchObject([{ surfaceState: 'ice' }]);
  expect(screen.getByRole('radio', { name: 'Ice' })).not.toBeChecked();
});
