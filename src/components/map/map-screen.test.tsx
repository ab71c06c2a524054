import { fakeApi } from '@test/fake-api';
import { setConnected } from '@test/fake-device';
import { createPlace } from '@test/fixtures';
import { advanceTime, flushUpdates, launchHome, navigateTo, pressButton } from '@test/launch-app';
import { seedStoredState, storedItems } from '@test/memory-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import type * as ReactNative from 'react-native';

interface MockMapboxModule {
  EventTypes: Record<string, string>;
  setAccessToken: jest.Mock;
  setTelemetryEnabled: jest.Mock;
}

const reactNative = jest.requireActual<typeof ReactNative>('react-native');
const mapboxModule = reactNative.NativeModules.RNMBXModule as MockMapboxModule;
// The library's mock lacks this constant, which both native modules export.
mapboxModule.EventTypes.MapLoadingError = 'MapLoadingError';

const PIN = { lat: 62.2231, lon: 9.5507 };

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  // Mapbox addresses its view by native handle, which the test renderer lacks.
  jest
    .spyOn(reactNative as { findNodeHandle: unknown }, 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
});

async function openMap(): ReturnType<typeof launchHome> {
  const app = await launchHome();
  fakeApi.setHandler('GET /places/nearest', () => ({ body: { name: 'Dombås', distanceKm: 27 } }));
  await navigateTo('/map');
  return app;
}

/** Sends an event of the native view, so that it passes through the library's own handlers. */
async function sendMapEvent(eventName: string, type: string, payload: unknown = {}): Promise<void> {
  const layout = { width: 390, height: 600 };
  // The library's wrapper has the test id until its first layout, and the native view after it.
  const view = screen.getByTestId('map');
  if (view.props.onLayout) await fireEvent(view, 'layout', { nativeEvent: { layout } });
  await fireEvent(screen.getByTestId('map'), eventName, {
    nativeEvent: { type, payload: JSON.stringify(payload) },
  });
  await flushUpdates();
}

async function dropPin(): Promise<void> {
  await sendMapEvent('mapChange', 'DidFinishLoadingStyle');
  await sendMapEvent('press', 'press', { geometry: { coordinates: [PIN.lon, PIN.lat] } });
}

async function typeCoordinates(lat: string, lon: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Latitude'), lat);
  await fireEvent.changeText(screen.getByLabelText('Longitude'), lon);
}

test('acceptance 12: confirming a pin loads that place and saves it', async () => {
  const app = await openMap();
  await dropPin();
  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
  expect(screen.getByTestId('pin-name')).toHaveTextContent('Near Dombås');

  await pressButton('Save place');

  expect(fakeApi.getRequests('GET /forecast').at(-1)?.params).toMatchObject(PIN);
  expect(app.getPathname()).toBe('/summary');
  await pressButton('Close');
  expect(screen.getByTestId('place-name')).toHaveTextContent('Near Dombås');
  await navigateTo('/places');
  expect(within(screen.getByTestId('places-list')).getByText('Near Dombås')).toBeOnTheScreen();
});

test('mounts the map only after the token is set, with telemetry off', async () => {
  mapboxModule.setAccessToken.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000)),
  );
  await openMap();
  expect(screen.getByText('Loading the map…')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();

  await advanceTime(1000);

  expect(screen.getByTestId('map')).toBeOnTheScreen();
  expect(mapboxModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(mapboxModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('without a token, says so and saves typed coordinates', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
  await openMap();
  expect(screen.getByText(/The map isn’t set up/)).toBeOnTheScreen();
  expect(mapboxModule.setAccessToken).not.toHaveBeenCalled();

  await typeCoordinates('62,2231', '9,5507');
  await pressButton('Save place');

  expect(fakeApi.getRequests('GET /forecast').at(-1)?.params).toMatchObject(PIN);
});

test.each([
  ['reports an error', () => sendMapEvent('mapChange', 'MapLoadingError')],
  ['sends no event for 10 s', () => advanceTime(10_000)],
])('offers coordinates and a retry when the map %s', async (_, failLoad) => {
  await openMap();

  await failLoad();

  expect(screen.getByText(/Couldn’t load the map/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  await pressButton('Retry');
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('keeps the map and the pin when a tile fails later', async () => {
  await openMap();
  await dropPin();

  await sendMapEvent('mapChange', 'MapLoadingError');

  expect(screen.getByText('Parts of the map couldn’t load.')).toBeOnTheScreen();
  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
});

test('names a pin by its coordinates offline', async () => {
  await openMap();
  await setConnected(false);
  await dropPin();

  await pressButton('Save place');

  await navigateTo('/places');
  expect(
    screen.getByRole('button', { name: 'Actions for 62.2231° N, 9.5507° E' }),
  ).toBeOnTheScreen();
});

test('refuses a pin at the limit of 50 places', async () => {
  const places = Array.from({ length: 50 }, (_, index) =>
    createPlace({ id: `id-${index}`, lon: index }),
  );
  seedStoredState('saved-places', { places });
  const app = await openMap();
  await dropPin();

  await pressButton('Save place');

  expect(screen.getByText(/Not saved\. You’ve reached the limit of 50/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/map');
});

test('the picker yields a pin without saving it', async () => {
  await launchHome();
  await navigateTo('/trip');
  await navigateTo('/trip-stop');
  await pressButton('Choose on the map');
  fakeApi.setHandler('GET /places/nearest', () => ({ body: { name: 'Hjerkinn', distanceKm: 1 } }));
  await dropPin();

  await pressButton('Use this spot');

  expect(screen.getByText('Hjerkinn')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(storedItems.has('saved-places')).toBe(false);
});
