import { fakeApi, type FakeResponse } from '@test/fake-api';
import { setConnected, setLocationPermission, setRegion, setWindow } from '@test/fake-device';
import { installFakePlacesApi } from '@test/fake-places-api';
import { BLACK_ICE_STEP, createHazardPeriod, createPlace, createRun, NOW_MS } from '@test/fixtures';
import {
  advanceTime,
  flushUpdates,
  launchHome,
  navigateTo,
  pressButton,
  seedSession,
  seedSettings,
  TEST_TOKEN,
} from '@test/launch-app';
import { seedStoredState, storedItems } from '@test/memory-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { DAY_MS, HOUR_MS } from '@/constants/time';

const SITES = [
  { place: createPlace({ id: 'moss', name: 'Moss', lat: 59 }), run: createRun() },
  {
    place: createPlace({ id: 'depot', name: 'Depot', lat: 60 }),
    run: createRun({
      hazards: [createHazardPeriod(9, 10, { type: 'frost' }), createHazardPeriod(17, 18)],
    }),
  },
  {
    place: createPlace({ id: 'bridge', name: 'Bridge', lat: 61 }),
    run: createRun({ steps: { 7: BLACK_ICE_STEP } }),
  },
];

/** `alterBridgeResponse` delays or replaces the response for Bridge. */
function serveSites(
  alterBridgeResponse?: (response: FakeResponse) => FakeResponse | Promise<FakeResponse>,
): void {
  fakeApi.setHandler('GET /forecast', ({ params: { lat, lon } }) => {
    const site = SITES.find(({ place }) => place.lat === lat);
    const response = { body: { ...site?.run, lat, lon } };
    return site?.place.id === 'bridge' && alterBridgeResponse
      ? alterBridgeResponse(response)
      : response;
  });
}

beforeEach(() => {
  setLocationPermission(false);
  seedStoredState('saved-places', { places: SITES.map((site) => site.place) });
  serveSites();
});

async function openOverview(): ReturnType<typeof launchHome> {
  const app = await launchHome();
  await navigateTo('/places');
  return app;
}

async function reopenOffline(elapsedMs: number): Promise<void> {
  await screen.unmount();
  await setConnected(false);
  jest.setSystemTime(NOW_MS + elapsedMs);
  await openOverview();
}

function getRowNames(): unknown[] {
  return screen.getAllByTestId('overview-name').flatMap((name) => name.children);
}

function expectRowText(name: string, pattern: RegExp): void {
  expect(screen.getAllByTestId('overview-row')[getRowNames().indexOf(name)]).toHaveTextContent(
    pattern,
  );
}

async function pressRowAction(name: string, action: string): Promise<void> {
  await pressButton(`Actions for ${name}`);
  await pressButton(action);
}

async function renamePlace(oldName: string, newName: string): Promise<void> {
  await pressRowAction(oldName, 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Place name'), newName);
  await pressButton('Save name');
}

test('shows each next hazard and road low, earliest hazard first', async () => {
  await openOverview();

  expect(getRowNames()).toEqual(['Bridge', 'Depot', 'Moss']);
  expectRowText('Bridge', /road low −1\.0 °C.*Black ice from 21:00/);
  expectRowText('Depot', /Frost from Sat 03:00.*Then black ice from Sun 03:00/);
  expectRowText('Moss', /No ice, frost or snow/);
  expect(screen.queryByText(/Treat by/)).toBeNull();
});

test('follows imperial units and a 12-hour clock at font scale 2 on a narrow phone', async () => {
  setRegion('US', false);
  setWindow({ width: 320, height: 568, fontScale: 2 });

  await openOverview();

  expectRowText('Bridge', /low 30\.2 °F.*Black ice from 9:00 PM/);
  expect(screen.getByTestId('time-axis', { includeHiddenElements: true })).toHaveTextContent(
    '12pSat12pSun',
  );
});

test('shows treatment times with Road crew tools on', async () => {
  seedSettings({ roadCrewTools: true });

  await openOverview();

  expectRowText('Bridge', /Treat by 19:00/);
});

test('a row fills where it stands, and moves only after touches have ended', async () => {
  serveSites((response) => new Promise((resolve) => setTimeout(resolve, 1000, response)));
  await openOverview();
  expectRowText('Depot', /Frost/);
  expectRowText('Bridge', /Loading…/);

  await fireEvent(screen.getByTestId('places-list'), 'touchStart');
  await advanceTime(1000);
  await flushUpdates();

  expectRowText('Bridge', /Black ice/);
  expect(getRowNames()).toEqual(['Depot', 'Bridge', 'Moss']);
  await advanceTime(1000);
  expect(getRowNames()).toEqual(['Bridge', 'Depot', 'Moss']);
});

test('a failed place is unknown until a retry loads it', async () => {
  serveSites(() => ({ status: 503 }));
  await openOverview();
  expectRowText('Bridge', /Couldn’t load this forecast.*The road’s state is unknown/);
  expect(screen.getByText('Couldn’t update 1 of 3 places.')).toBeOnTheScreen();
  serveSites();

  await pressButton('Retry');

  expectRowText('Bridge', /Black ice from 21:00/);
});

test('stored runs show offline with their age', async () => {
  await openOverview();

  await reopenOffline(3 * HOUR_MS);

  expect(screen.getByText('Offline. Showing saved forecasts.')).toBeOnTheScreen();
  expectRowText('Bridge', /Black ice from 21:00.*3 h ago/);
});

test('an expired run does not look safe', async () => {
  await openOverview();

  await reopenOffline(17 * DAY_MS);

  expectRowText('Moss', /Forecast expired.*17 days ago/);
});

test('pull to refresh fetches every place again', async () => {
  await openOverview();
  fakeApi.requests = [];
  const refreshControl = screen.getByTestId('places-list').props
    .refreshControl as ReactElement<RefreshControlProps>;

  await act(() => refreshControl.props.onRefresh?.());
  await flushUpdates();

  expect(fakeApi.getRequests('GET /forecast')).toHaveLength(3);
});

test('opening a row loads that place', async () => {
  await openOverview();

  await pressButton(/^Bridge/);

  await pressButton('Close');
  expect(screen.getByTestId('place-name')).toHaveTextContent('Bridge');
});

test('shares the overview', async () => {
  const { adapters } = await openOverview();

  await pressButton('Share overview');

  expect(adapters.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Bridge\nBlack ice.*Depot\nFrost.*Moss\nNo ice/s),
  );
});

test('a rename shows at once and reaches the account', async () => {
  const server = installFakePlacesApi();
  seedSession();
  await openOverview();

  await renamePlace('Depot', '  North   yard ');

  expect(getRowNames()).toEqual(['Bridge', 'North yard', 'Moss']);
  expect(server.getPlaces(TEST_TOKEN).get('depot')?.name).toBe('North yard');
});

test.each([
  ['Enter a name.', ' '],
  ['Use at most 100 characters.', 'a'.repeat(101)],
])('refuses a name with "%s"', async (expectedMessage, name) => {
  await openOverview();

  await renamePlace('Depot', name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getRowNames()).toContain('Depot');
});

test('undo restores a deleted place with its stored run', async () => {
  await openOverview();
  await setConnected(false);
  await pressRowAction('Depot', 'Delete');
  expect(getRowNames()).toEqual(['Bridge', 'Moss']);

  await pressButton('Undo');

  expect(getRowNames()).toEqual(['Bridge', 'Depot', 'Moss']);
  expect(storedItems.has('run.depot.area')).toBe(true);
});

test('removes the stored run once the undo has lapsed', async () => {
  await openOverview();
  await pressRowAction('Depot', 'Delete');

  await advanceTime(20_000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(storedItems.has('run.depot.area')).toBe(false);
});
