import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { fakeApi } from './fake-api';
import { setLocationPermission, setPhonePosition } from './fake-device';
import { LILLEHAMMER } from './fixtures';
import { advanceTime, flushUpdates, launchApp } from './launch-app';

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
