import { fakeApi } from '@test/fake-api';
import { setAppState, setConnected, setLocationPermission } from '@test/fake-device';
import { createPlace } from '@test/fixtures';
import { advanceTime, flushUpdates, launchHome, navigateTo, pressButton } from '@test/launch-app';
import { seedStoredState } from '@test/memory-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';

const SPRINGFIELDS = [
  { name: 'Springfield', lat: 39.8, lon: -89.64, region: 'Illinois', country: 'United States' },
  { name: 'Springfield', lat: 37.21, lon: -93.3, region: 'Missouri', country: 'United States' },
];

beforeEach(() => {
  setLocationPermission(false);
  fakeApi.setHandler('GET /places/search', ({ params }) => ({
    body: params.q === 'Springfield' ? SPRINGFIELDS : [],
  }));
});

async function openPlaces(): ReturnType<typeof launchHome> {
  const app = await launchHome();
  await navigateTo('/places');
  return app;
}

async function typeQuery(text: string, pauseMs = 200): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Search places'), text);
  await advanceTime(pauseMs);
  await flushUpdates();
}

function getSentQueries(): unknown[] {
  return fakeApi.getRequests('GET /places/search').map((request) => request.params.q);
}

test('lists results with region and country after one request for fast typing', async () => {
  await openPlaces();
  await typeQuery('Spring', 100);
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await typeQuery('Springfield ');

  expect(getSentQueries()).toEqual(['Springfield']);
  expect(screen.getByText('Illinois, United States')).toBeOnTheScreen();
  expect(screen.getByText('Missouri, United States')).toBeOnTheScreen();
});

test('cancels a superseded request', async () => {
  const adapter = jest.fn(axios.defaults.adapter as AxiosAdapter);
  axios.defaults.adapter = adapter;
  fakeApi.setHandler('GET /places/search', () => 'timeout');
  await openPlaces();

  await typeQuery('Spring');
  await typeQuery('Springfield');

  expect(adapter.mock.calls.map(([config]) => config.signal?.aborted)).toEqual([true, false]);
});

test('choosing a result loads it and saves it', async () => {
  const app = await openPlaces();
  await typeQuery('Springfield');

  await pressButton(/Missouri/);

  expect(fakeApi.getRequests('GET /forecast')).toMatchObject([
    { params: { lat: 37.21, lon: -93.3 } },
  ]);
  expect(app.getPathname()).toBe('/summary');
  await pressButton('Close');
  await navigateTo('/places');
  expect(screen.getByTestId('overview-name')).toHaveTextContent('Springfield');
});

test('says when nothing matches', async () => {
  await openPlaces();

  await typeQuery('qqqxxzz');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

test('a failed search offers a retry instead of "No places found"', async () => {
  fakeApi.setHandler('GET /places/search', () => ({ status: 503 }));
  await openPlaces();
  await typeQuery('Springfield');
  expect(screen.queryByText('No places found')).toBeNull();
  fakeApi.setHandler('GET /places/search', () => ({ body: SPRINGFIELDS }));

  await pressButton('Retry search');

  expect(screen.getAllByTestId('search-result')).toHaveLength(2);
});

test('finds a saved place offline, without its diacritics', async () => {
  seedStoredState('saved-places', { places: [createPlace({ name: 'Mjøsa på tvers' })] });
  await openPlaces();
  await setConnected(false);

  await typeQuery('MJOSA PA');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mjøsa på tvers' })).toBeOnTheScreen();
});

test('refuses a query over 100 characters without a request', async () => {
  await openPlaces();

  await typeQuery('a'.repeat(101));

  expect(screen.getByText(/at most 100 characters/)).toBeOnTheScreen();
  expect(getSentQueries()).toEqual([]);
});

test('at 50 places, says so and offers only results that are already saved', async () => {
  const places = Array.from({ length: 49 }, (_, index) =>
    createPlace({ id: `id-${index}`, lon: index }),
  );
  seedStoredState('saved-places', { places: [...places, createPlace({ lat: 39.8, lon: -89.64 })] });
  await openPlaces();

  await typeQuery('Springfield');

  expect(screen.getByText(/limit of 50 saved places/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Illinois/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Missouri/ })).toBeDisabled();
});

test('lists the current position after it is allowed in the system settings', async () => {
  const { adapters } = await openPlaces();

  await pressButton('Open settings');
  await setAppState('background');
  setLocationPermission(true);
  await setAppState('active');
  await flushUpdates();

  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('overview-name')).toHaveTextContent('Lillehammer');
});

test('"Use my location" loads the current position', async () => {
  await openPlaces();
  setLocationPermission(true);

  await pressButton('Use my location');

  await pressButton('Close');
  expect(screen.getByTestId('place-name')).toHaveTextContent('Lillehammer');
});

test('the picker links to the system settings when location is denied', async () => {
  await launchHome();
  await navigateTo('/trip-stop');

  await pressButton('Current position');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
