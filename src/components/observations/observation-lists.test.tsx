import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fakeApi } from '@test/fake-api';
import { setAppState, setConnected } from '@test/fake-device';
import {
  createObservationValues,
  listServerObservations,
  seedServerObservation,
  serveObservations,
} from '@test/fake-observation-api';
import { fakeSockets, getLatestSocket } from '@test/fake-web-socket';
import { typeText } from '@test/form-events';
import {
  advanceTime,
  flushUpdates,
  launchHome,
  navigateTo,
  pressButton,
  seedSession,
  seedSettings,
  TEST_USER,
} from '@test/launch-app';
import { seedStoredState } from '@test/memory-storage';

const BADGE_TEXT = /^Adjusted by observation/;

async function launchMyObservations(): ReturnType<typeof launchHome> {
  seedSession();
  const app = await launchHome();
  await navigateTo('/my-observations');
  return app;
}

async function emitSocketEvent(event: 'open' | 'message'): Promise<void> {
  getLatestSocket().emitEvent(event);
  await advanceTime(1000);
  await flushUpdates();
}

beforeEach(() => serveObservations(TEST_USER.id));

describe('My observations', () => {
  beforeEach(() => seedServerObservation({ userId: TEST_USER.id, snowDepthCm: 12 }));

  test('acceptance 8: deleting an observation removes it and reverts the forecast', async () => {
    seedSession();
    await launchHome();
    expect(screen.getByText('Snow, 12 cm')).toBeOnTheScreen();
    await navigateTo('/my-observations');

    await pressButton('Delete Snow, Lillehammer');

    expect(screen.getByText('No observations yet')).toBeOnTheScreen();
    await act(() => router.back());
    expect(screen.getByTestId('status-card')).toHaveTextContent(/Dry/);
    expect(screen.queryByText(BADGE_TEXT)).toBeNull();
  });

  test('a cancelled deletion keeps the observation', async () => {
    const { adapters } = await launchMyObservations();
    jest.mocked(adapters.confirmAction).mockResolvedValue(false);

    await pressButton(/^Delete Snow/);

    expect(listServerObservations()).toHaveLength(1);
  });

  test('an edit in imperial units leaves the untouched depth exact', async () => {
    seedSettings({ units: 'imperial' });
    const app = await launchMyObservations();
    const [original] = listServerObservations();

    await pressButton(/^Edit Snow/);
    await typeText('Note', 'Bridge');
    await pressButton('Save changes');

    expect(listServerObservations()).toEqual([{ ...original, note: 'Bridge' }]);
    expect(app.getPathname()).toBe('/my-observations');
    expect(app.adapters.confirmAction).not.toHaveBeenCalled();
  });

  test('the list shows a saved edit even if its refetch fails', async () => {
    await launchMyObservations();
    await pressButton(/^Edit Snow/);
    fakeApi.setHandler('GET /observations/mine', () => ({ status: 503 }));

    await typeText('Snow depth', '0');
    await pressButton('Save changes');

    expect(screen.getByTestId('observation-card')).toHaveTextContent(/Snow 0 cm/);
  });

  test('an offline edit is listed as waiting', async () => {
    await launchMyObservations();
    await setConnected(false);

    await pressButton(/^Edit Snow/);
    await typeText('Snow depth', '20');
    await pressButton('Save changes');

    expect(screen.getByTestId('observation-card')).toHaveTextContent(
      /Snow 20 cm.*Change waiting to send/,
    );
  });

  test('going back from a changed form asks first', async () => {
    const app = await launchMyObservations();
    await pressButton(/^Edit Snow/);
    await typeText('Note', 'Bridge');
    jest.mocked(app.adapters.confirmAction).mockResolvedValueOnce(false);

    await act(() => router.back());
    await flushUpdates();
    expect(app.getPathname()).toBe('/edit-observation');

    await act(() => router.back());
    await flushUpdates();
    expect(app.getPathname()).toBe('/my-observations');
  });

  test('a rejected entry is announced on Home and listed with its reason', async () => {
    const fieldErrors = { observedAt: 'Must be within the last 30 days.' };
    fakeApi.setHandler('POST /observations', () => ({ status: 422, body: { fieldErrors } }));
    seedStoredState('observation-queue', [
      {
        id: 'queued',
        userId: TEST_USER.id,
        values: createObservationValues(),
        operation: 'create',
        revision: 0,
        rejection: null,
      },
    ]);
    seedSession();
    await launchHome();
    expect(screen.getByText('1 report not accepted')).toBeOnTheScreen();

    await pressButton('View');

    expect(
      screen.getByText('Not accepted. Time: Must be within the last 30 days.'),
    ).toBeOnTheScreen();
  });

  test('the end of the list loads pages of 100 until one is short', async () => {
    for (let index = 0; index < 120; index += 1)
      seedServerObservation({ id: String(index), userId: TEST_USER.id });
    await launchMyObservations();

    for (let count = 0; count < 2; count += 1) {
      await fireEvent(screen.getByTestId('own-observations'), 'endReached');
      await flushUpdates();
    }

    expect(
      fakeApi.getRequests('GET /observations/mine').map(({ params }) => params.offset),
    ).toEqual([0, 100]);
    expect(screen.getByTestId('own-observations').props.data).toHaveLength(121);
  });

  test('a 401 opens sign-in', async () => {
    fakeApi.setHandler('GET /observations/mine', () => ({ status: 401 }));

    const app = await launchMyObservations();

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('Nearby reports', () => {
  test('the badge opens each report’s state, age, distance and note', async () => {
    seedServerObservation({
      lat: 61.135,
      observedAt: '2027-01-08T12:40:00Z',
      surfaceState: 'slush',
      note: 'Bridge',
    });
    await launchHome();

    await pressButton('Adjusted by observation · 20 min ago');

    expect(screen.getByTestId('observation-card')).toHaveTextContent(
      /Slush.*20 min ago.*2\.2 km away.*Bridge/,
    );
  });

  test('a failed request does not read as no reports', async () => {
    fakeApi.setHandler('GET /observations', () => ({ status: 503 }));
    await launchHome();
    await navigateTo('/nearby-reports');
    expect(screen.queryByText('No reports nearby')).toBeNull();
    serveObservations(TEST_USER.id);

    await pressButton('Retry');

    expect(screen.getByText('No reports nearby')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('another user’s report updates the forecast without moving the selected step', async () => {
    await launchHome();
    await pressButton('Forward 3 hours');

    seedServerObservation({ snowDepthCm: 12 });
    await emitSocketEvent('message');

    expect(screen.getByTestId('step-label')).toHaveTextContent(/15:00–18:00/);
    await pressButton('Now');
    expect(screen.getByText('Snow, 12 cm')).toBeOnTheScreen();
  });

  test('the socket for the viewed place closes in the background', async () => {
    await launchHome();

    await setAppState('background');
    await advanceTime(40_000);

    expect(fakeSockets).toMatchObject([
      { url: 'wss://api.test/observations/live?lat=61.1153&lon=10.4662', isClosed: true },
    ]);
  });

  test('a report made while the app was in the background shows on resume', async () => {
    await launchHome();
    await setAppState('background');
    await advanceTime(5000);
    seedServerObservation({ snowDepthCm: 12 });

    await setAppState('active');
    await emitSocketEvent('open');

    expect(screen.getByText(BADGE_TEXT)).toBeOnTheScreen();
  });
});
