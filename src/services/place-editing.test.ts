import { loadPlaceServices } from '@test/place-services';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { savePlace } from './place-editing';
import type { PlaceServices } from './place-sync';

const DOMBAS = { name: 'Dombås', lat: 62.0755, lon: 9.1278 };

let services: PlaceServices;
beforeEach(async () => {
  services = await loadPlaceServices();
});

// Waits for the queued writes, which would otherwise reach the next test's storage.
afterEach(() => services.savedPlaces.updateState((state) => state));

function saveSites(count: number): void {
  for (let lon = 0; lon < count; lon += 1) savePlace(services, { name: 'Site', lat: 60, lon });
}

test('returns the existing place for a position that is already saved', () => {
  const place = savePlace(services, { ...DOMBAS, name: 'Depot' });
  expect(savePlace(services, DOMBAS)).toMatchObject({ id: place?.id, name: 'Depot' });
  expect(services.savedPlaces.getState().places).toHaveLength(1);
});

test('saves a second pin 50 m away under a numbered name', () => {
  savePlace(services, DOMBAS);
  expect(savePlace(services, { ...DOMBAS, lat: 62.076 })?.name).toBe('Dombås 2');
});

test('refuses the 51st place', () => {
  saveSites(50);
  expect(savePlace(services, DOMBAS)).toBeNull();
  expect(services.savedPlaces.getState().places).toHaveLength(50);
});

test('still finds a saved place at the limit', () => {
  savePlace(services, DOMBAS);
  saveSites(49);
  expect(savePlace(services, DOMBAS)).toMatchObject(DOMBAS);
});
