import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { fakeApi } from './fake-api';
import { setAppState, setConnected, setLocationPermission, setPhonePosition } from './fake-device';
import { createPlace, createRun, LILLEHAMMER, NOW_MS } from './fixtures';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  launchHome,
  navigateTo,
  seedSettings,
} from './launch-app';
import { memoryStorage, storedItems } from './memory-storage';

const DOMBAS = { lat: createPlace().lat, lon: createPlace().lon };

/** Leaves the current place and its run in storage, as an earlier use of the app would. */
async function launchAndQuit(): Promise<void> {
  await launchApp();
  await screen.unmount();
  fakeApi.requests = [];
}

async function resumeAfter(durationMs: number): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await flushUpdates();
}

function countForecastRequests(): number {
  return fakeApi.getRequests('GET /forecast').length;
}

describe('launch', () => {
  test('acceptance 1: a fresh install loads the current place and shows Summary', async () => {
    const app = await launchApp();

    expect(fakeApi.getRequests('GET /forecast').map((request) => request.params)).toEqual([
      { ...LILLEHAMMER, refine: false },
    ]);
    expect(app.getPathname()).toBe('/summary');
  });

  test('acceptance 2: denied location without saved places shows the search', async () => {
    setLocationPermission(false);

    const app = await launchApp();

    expect(app.getPathname()).toBe('/places');
  });

  test('does not ask for location again after a denial', async () => {
    setLocationPermission(false);
    await launchApp();
    await screen.unmount();

    await launchApp();

    expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('shows the search when the position request times out', async () => {
    setPhonePosition('pending');
    const app = await launchApp();
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();

    await advanceTime(10_000);
    await flushUpdates();

    expect(app.getPathname()).toBe('/places');
  });

  test('shows the stored run while the position and the refresh are pending', async () => {
    await launchAndQuit();
    setPhonePosition('pending');
    fakeApi.setHandler('GET /forecast', () => 'timeout');

    await launchApp();

    expect(screen.getByTestId('road-scene-dry')).toBeOnTheScreen();
  });

  test('loads the last place when location is denied', async () => {
    await launchAndQuit();
    setLocationPermission(false);

    const app = await launchApp();

    expect(fakeApi.getRequests('GET /forecast')[0]?.params).toMatchObject(LILLEHAMMER);
    expect(app.getPathname()).toBe('/summary');
  });

  test('stores one run for the current position wherever it moves', async () => {
    await launchAndQuit();
    setPhonePosition(DOMBAS);

    await launchApp();

    const storedRuns = [...storedItems]
      .filter(([key]) => key.startsWith('run.'))
      .map(([, text]) => text);
    expect(storedRuns).toEqual([expect.stringContaining(`"lat":${DOMBAS.lat}`)]);
  });

  test('keeps the name of the stored place when the phone has moved offline', async () => {
    await launchAndQuit();
    setPhonePosition(DOMBAS);
    fakeApi.isReachable = false;

    await launchApp();

    expect(screen.getByRole('heading', { name: /Lillehammer/ })).toBeOnTheScreen();
  });

  test('says so when a change cannot be saved', async () => {
    jest.spyOn(memoryStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await launchHome();

    expect(screen.getByText(/isn’t saved on this phone/)).toBeOnTheScreen();
  });

  test('offers a way back from an unknown route', async () => {
    await launchHome();

    await navigateTo('./no-such-screen');

    expect(screen.getByRole('button', { name: 'Go to the forecast' })).toBeOnTheScreen();
  });
});

describe('auto-update', () => {
  test('refreshes a run older than an hour on resume, without opening Summary', async () => {
    const app = await launchHome();

    await resumeAfter(2 * HOUR_MS);

    expect(countForecastRequests()).toBe(2);
    expect(app.getPathname()).toBe('/');
  });

  test('does nothing when it is switched off', async () => {
    seedSettings({ autoUpdate: false });
    await launchHome();

    await resumeAfter(2 * HOUR_MS);

    expect(countForecastRequests()).toBe(1);
  });

  test('stops retrying an old run 5 minutes after the last interaction', async () => {
    fakeApi.setRun(createRun({ fetchedAt: new Date(NOW_MS - 2 * HOUR_MS).toISOString() }));
    await launchApp();

    for (let minute = 0; minute < 8; minute += 1) await advanceTime(MINUTE_MS + 1);

    expect(countForecastRequests()).toBe(5);
  });
});

describe('connection', () => {
  test('repeats a failed request when the network returns', async () => {
    await launchAndQuit();
    fakeApi.isReachable = false;
    await launchApp();

    await setConnected(true);
    await flushUpdates();

    expect(countForecastRequests()).toBe(2);
  });

  test('clears the offline banner on resume if a network event was missed', async () => {
    await launchHome();
    await setConnected(false);
    expect(screen.getByText(/^Offline, updated/)).toBeOnTheScreen();
    fakeApi.isReachable = true;

    await resumeAfter(MINUTE_MS);

    expect(screen.queryByText(/^Offline, updated/)).toBeNull();
  });
});
