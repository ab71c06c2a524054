import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { fakeApi } from '@test/fake-api';
import { setConnected, setPhonePosition } from '@test/fake-device';
import {
  BLACK_ICE_STEP,
  createHazardPeriod,
  createPlace,
  createRun,
  LILLEHAMMER,
  NOW_MS,
} from '@test/fixtures';
import { flushUpdates, launchHome, navigateTo, pressButton } from '@test/launch-app';
import { seedStoredState, storedItems } from '@test/memory-storage';
import { createTrip, DOMBAS_STOP, LILLEHAMMER_STOP, OTTA_STOP } from '@test/trip-fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { CURRENT_PLACE_ID } from '@/domain/place';
import { MAX_STOP_COUNT, type Trip } from '@/domain/trip';
import { readStoredRun } from '@/services/storage/run-cache';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn() }));

/** Black ice from 15:00 to 21:00, with strong gusts until 18:00. The clock reads 14:00. */
const RUN = createRun({
  steps: { 5: { ...BLACK_ICE_STEP, gustMs: 24 }, 6: BLACK_ICE_STEP },
  hazards: [createHazardPeriod(5, 7)],
});
const STRIP_LABEL = 'Departures in the next 48 hours';

async function openTrip(trip?: Trip): Promise<void> {
  if (trip) seedStoredState('trip', trip);
  await launchHome();
  await navigateTo('/trip');
}

async function restartAndOpenTrip(elapsedMs = 0): Promise<void> {
  await screen.unmount();
  jest.setSystemTime(NOW_MS + elapsedMs);
  await openTrip();
}

function expectStops(...patterns: RegExp[]): void {
  const rows = screen.getAllByTestId('trip-stop');
  expect(rows).toHaveLength(patterns.length);
  for (const [index, pattern] of patterns.entries()) expect(rows[index]).toHaveTextContent(pattern);
}

function expectVerdict(pattern: RegExp): void {
  expect(screen.getByTestId('trip-verdict')).toHaveTextContent(pattern);
}

function setOttaResponse(response: 'timeout' | { status: number }): void {
  fakeApi.setHandler('GET /forecast', ({ params: { lat, lon } }) =>
    lat === OTTA_STOP.lat ? response : { body: createRun({ lat: Number(lat), lon: Number(lon) }) },
  );
}

function getStoredRunKeys(): string[] {
  return [...storedItems.keys()]
    .filter((key) => key.startsWith('run.'))
    .sort((a, b) => a.localeCompare(b));
}

async function typeFirstLegDuration(...texts: string[]): Promise<void> {
  await pressButton(/^Driving time to Otta/);
  for (const text of texts) await fireEvent.changeText(screen.getByLabelText('Time to Otta'), text);
  await pressButton('Done');
}

beforeEach(() => {
  fakeApi.setRun(RUN);
  seedStoredState('saved-places', { places: [createPlace()] });
});

describe('stops', () => {
  test('builds a trip from the current position and a saved place', async () => {
    await openTrip();

    await pressButton('Choose the start');
    await pressButton('Current position');
    await pressButton('Choose the destination');
    await pressButton(/^Dombås/);

    expectStops(
      /^Lillehammer14:00DryTodayRoad3.0 °CGusts7 m\/sVisibility15 km$/,
      /^Dombås16:23Black iceTodayRoad−1.0 °CGusts24 m\/sVisibility15 kmStrong gusts 24 m\/s$/,
    );
  });

  test('inserts a stop between two others', async () => {
    await openTrip(createTrip({ stops: [LILLEHAMMER_STOP, OTTA_STOP] }));

    await pressButton('Add a stop between Lillehammer and Otta');
    await pressButton(/^Dombås/);

    expectStops(/^Lillehammer/, /^Dombås/, /^Otta/);
  });

  test('reorders the stops', async () => {
    await openTrip(createTrip());

    await pressButton('Edit stops');
    await pressButton('Move Dombås earlier');
    await pressButton('Done editing stops');

    expectStops(/^Lillehammer/, /^Dombås/, /^Otta/);
  });

  test('offers no further stop at the limit', async () => {
    const stops = Array.from({ length: MAX_STOP_COUNT }, (_, index) => ({
      ...OTTA_STOP,
      id: `${index}`,
    }));

    await openTrip(createTrip({ stops }));

    expect(screen.getByText(/A trip has at most 10 stops/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add a stop/ })).toBeNull();
  });

  test('clearing the trip removes only the runs that no place owns', async () => {
    await openTrip(createTrip());
    expect(getStoredRunKeys()).toHaveLength(4);

    await pressButton('Edit stops');
    await pressButton('Clear trip');

    expect(getStoredRunKeys()).toEqual([
      `run.${CURRENT_PLACE_ID}.area`,
      `run.${createPlace().id}.area`,
    ]);
  });

  test('removing one visit of a round trip keeps the run for the other', async () => {
    await openTrip(
      createTrip({ stops: [OTTA_STOP, DOMBAS_STOP, { ...OTTA_STOP, id: 'd', name: 'Return' }] }),
    );
    await setConnected(false);

    await pressButton('Edit stops');
    await pressButton('Remove Return');
    await restartAndOpenTrip();

    expectStops(/^Otta14:00Dry/, /^Dombås14:45Dry/);
  });

  test('a stop made from the current position does not overwrite its run after a move', async () => {
    await openTrip(createTrip({ stops: [DOMBAS_STOP] }));
    await pressButton('Choose the destination');
    await pressButton('Current position');
    const newPosition = { lat: LILLEHAMMER.lat - 1, lon: LILLEHAMMER.lon };
    setPhonePosition(newPosition);

    await restartAndOpenTrip();

    expect(await readStoredRun(CURRENT_PLACE_ID, 'area')).toMatchObject(newPosition);
  });
});

describe('legs', () => {
  test('a typed duration moves every later arrival', async () => {
    await openTrip(createTrip());

    await typeFirstLegDuration('2,5 h');

    expectStops(/14:00/, /16:30/, /17:15/);
    expect(screen.getByText('2 h 30 min · edited')).toBeOnTheScreen();
  });

  test('an invalid duration names its cause and keeps the estimate', async () => {
    await openTrip(createTrip());

    await typeFirstLegDuration('100', '100 h');

    expect(screen.getByText('Enter at most 72 h.')).toBeOnTheScreen();
    expect(screen.getByText('1 h 38 min · estimate')).toBeOnTheScreen();
  });
});

describe('departure', () => {
  test('one press selects the safest departure', async () => {
    await openTrip(createTrip());
    expectVerdict(/^Slippery at 2 of 3 stopsBlack iceAt Otta, 15:38/);

    await pressButton(/^Safest: leave 21:00/);

    expectStops(/21:00Dry/, /22:38Dry/, /23:23Dry/);
  });

  test('dragging past the end of the strip selects its last hour', async () => {
    await openTrip(createTrip());

    await act(() => fireGestureHandler(getByGestureTestId('departure-drag'), [{ x: 900 }]));

    expectStops(/14:00DrySun 10/, /15:38DrySun 10/, /16:23DrySun 10/);
  });

  test('a screen reader adjusts the strip by the hour', async () => {
    await openTrip(createTrip());

    await fireEvent(screen.getByLabelText(STRIP_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable', { name: STRIP_LABEL })).toHaveAccessibilityValue({
      text: /^Leave 15:00\. Black ice\. At Lillehammer/,
    });
  });

  test('the native picker sets a departure on the first stop’s clock', async () => {
    fakeApi.setRun(createRun({ everyStep: { utcOffsetSeconds: -7 * 3600 } }));
    await openTrip(createTrip());
    if (Platform.OS === 'android') await pressButton('Departure time, 06:00');
    const pickedDate = new Date('2027-01-14T05:20');

    const pickerProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];
    const nativeEvent = { timestamp: pickedDate.getTime(), utcOffset: 60 };
    await act(() => pickerProps?.onValueChange?.({ nativeEvent }, pickedDate));

    expectVerdict(/Outlook, leaving Thu 05:20 UTC−7/);
  });

  test('remembers the departure and the durations after a restart', async () => {
    await openTrip(createTrip());
    await typeFirstLegDuration('2:00');
    await pressButton(/^Safest/);

    await restartAndOpenTrip();

    expectStops(/21:00/, /23:00/, /23:45/);
  });

  test('a remembered departure in the past becomes now', async () => {
    await openTrip(createTrip({ departureMs: NOW_MS - DAY_MS }));

    expectStops(/14:00DryToday/, /15:38/, /16:23/);
  });
});

describe('missing data', () => {
  test('suggests no departure while a stop loads', async () => {
    setOttaResponse('timeout');

    await openTrip(createTrip());

    expectVerdict(/Checking….*No departure to suggest/);
    expectStops(/Dry/, /Loading…/, /Dry/);
  });

  test('a failed stop is unknown until a retry succeeds', async () => {
    setOttaResponse({ status: 503 });
    await openTrip(createTrip());
    expectVerdict(/UnknownNo forecast for Otta/);
    fakeApi.setRun(createRun());

    await pressButton('Retry');

    expectVerdict(/Dry at every stop/);
  });

  test('works offline from stored runs and shows their age', async () => {
    await openTrip(createTrip());
    await setConnected(false);

    await restartAndOpenTrip(5 * HOUR_MS);

    expect(screen.getByText('Offline, updated 5 h ago')).toBeOnTheScreen();
    expectStops(/Black ice.*Updated 5 h ago/, /Black ice/, /Dry.*Updated 5 h ago/);
  });

  test('a stop made from the current position has its forecast offline', async () => {
    await openTrip(createTrip({ stops: [DOMBAS_STOP] }));
    await setConnected(false);

    await pressButton('Choose the destination');
    await pressButton('Current position');
    await flushUpdates();

    expectStops(/^Dombås/, /^Lillehammer16:23Black ice/);
  });
});
