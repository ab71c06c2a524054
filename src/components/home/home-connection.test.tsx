import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { fakeApi, type FakeResponse } from '@test/fake-api';
import { setAppState, setConnected } from '@test/fake-device';
import { BLACK_ICE_STEP, createRun, NOW_MS } from '@test/fixtures';
import { advanceTime, flushUpdates, launchApp, launchHome, pressButton } from '@test/launch-app';

const REFINED_RUN = createRun({
  refined: true,
  elevationM: 640,
  everyStep: { ...BLACK_ICE_STEP, airTempC: 2.8 },
});

function setRefineResponse(response: FakeResponse): void {
  fakeApi.setHandler('GET /forecast', ({ params }) =>
    params.refine ? response : { body: createRun() },
  );
}

async function relaunchOffline(delayMs: number): Promise<void> {
  await screen.unmount();
  fakeApi.isReachable = false;
  jest.setSystemTime(NOW_MS + delayMs);
  await launchApp();
}

async function pullToRefresh(): Promise<void> {
  const refreshControl = screen.getByTestId('home-scroll-view').props
    .refreshControl as ReactElement<RefreshControlProps>;
  await act(() => refreshControl.props.onRefresh?.());
  await flushUpdates();
}

describe('offline', () => {
  beforeEach(async () => {
    fakeApi.setRun(createRun({ steps: { 4: { surfaceState: 'wet' }, 9: BLACK_ICE_STEP } }));
    await launchHome();
  });

  test('acceptance 9: reopening offline shows the same data with the offline banner', async () => {
    await relaunchOffline(0);

    expect(screen.getByRole('heading', { name: 'Lillehammer' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Wet road' })).toBeOnTheScreen();
    expect(screen.getByText('Offline, updated 14:00 (just now)')).toBeOnTheScreen();
  });

  test('resuming at 04:30 shows that step, and the date and age of the run', async () => {
    await setAppState('background');
    await setConnected(false);
    jest.setSystemTime(NOW_MS + 14.5 * HOUR_MS);

    await setAppState('active');
    await flushUpdates();

    expect(screen.getByTestId('step-label')).toHaveTextContent('Sat 9 Jan · 03:00–06:00');
    expect(screen.getByText('Offline, updated Fri 8 Jan 14:00 (14 h ago)')).toBeOnTheScreen();
  });

  test('a cold start after 12 hours shows the stored run at the current step', async () => {
    await relaunchOffline(12 * HOUR_MS);

    expect(screen.getByTestId('step-label')).toHaveTextContent('Sat 9 Jan · 00:00–03:00');
    expect(screen.getByText(/^Offline, updated/)).toBeOnTheScreen();
  });

  test('a cold start after 17 days shows a notice and no road state', async () => {
    await relaunchOffline(17 * DAY_MS);

    expect(screen.getByText('This forecast has expired')).toBeOnTheScreen();
    expect(screen.queryByTestId('status-card')).toBeNull();
  });

  test('Refine is disabled', async () => {
    await setConnected(false);

    expect(screen.getByRole('button', { name: 'Refine here' })).toBeDisabled();
  });
});

describe('Refine', () => {
  test('shows the exact spot with its elevation and what changed', async () => {
    setRefineResponse({ body: REFINED_RUN });
    await launchHome();

    await pressButton('Refine here');

    expect(screen.getByRole('radio', { name: 'Exact spot' })).toBeChecked();
    expect(screen.getByText('640 m, 1.2 °C colder than the area')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Black ice' })).toBeOnTheScreen();
  });

  test('keeps the area run one tap away', async () => {
    setRefineResponse({ body: REFINED_RUN });
    await launchHome();
    await pressButton('Refine here');

    await fireEvent.press(screen.getByRole('radio', { name: 'Area' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Dry road' })).toBeOnTheScreen();
  });

  test('shows the exact spot after reopening offline', async () => {
    setRefineResponse({ body: REFINED_RUN });
    await launchHome();
    await pressButton('Refine here');

    await relaunchOffline(2 * HOUR_MS);

    expect(screen.getByRole('heading', { name: 'Black ice' })).toBeOnTheScreen();
  });

  test('shows a much newer area run when the exact spot fails to refresh', async () => {
    setRefineResponse({ body: createRun({ refined: true }) });
    await launchHome();
    await pressButton('Refine here');
    jest.setSystemTime(NOW_MS + 2 * HOUR_MS);
    const areaRun = createRun({ fetchedAt: new Date().toISOString(), everyStep: BLACK_ICE_STEP });
    fakeApi.setHandler('GET /forecast', () => ({ body: areaRun }));

    await pullToRefresh();

    expect(screen.getByRole('heading', { name: 'Black ice' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refine here' })).toBeOnTheScreen();
  });

  test('keeps the area run and says why when it times out', async () => {
    setRefineResponse('timeout');
    await launchHome();
    await pressButton('Refine here');
    expect(screen.getByRole('button', { name: 'Refining…' })).toBeBusy();

    await advanceTime(10_000);
    await flushUpdates();

    expect(
      screen.getByText('Couldn’t refine. Rimeline took too long to answer.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Dry road' })).toBeOnTheScreen();
  });
});

test('pull to refresh shows the new run at the selected time', async () => {
  await launchHome();
  await pressButton('Forward 3 hours');
  fakeApi.setRun(createRun({ steps: { 5: BLACK_ICE_STEP } }));

  await pullToRefresh();

  expect(screen.getByRole('heading', { name: 'Black ice' })).toBeOnTheScreen();
});

test('a failed refresh keeps the forecast and says so', async () => {
  await launchHome();
  fakeApi.setHandler('GET /forecast', () => ({ status: 503 }));

  await pullToRefresh();

  expect(screen.getByText(/^Couldn’t refresh, updated 14:00/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Dry road' })).toBeOnTheScreen();
});

test('Retry loads the forecast after a first load has failed', async () => {
  fakeApi.setHandler('GET /forecast', () => ({ status: 503 }));
  await launchApp();
  expect(screen.getByText('Couldn’t load the forecast')).toBeOnTheScreen();
  fakeApi.setRun(createRun());

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Next 16 days' })).toBeOnTheScreen();
});
