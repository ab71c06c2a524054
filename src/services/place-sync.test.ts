import { fakeApi, resetFakeApi } from '@test/fake-api';
import { installFakePlacesApi, type FakePlacesApi } from '@test/fake-places-api';
import { memoryStorage, storedItems } from '@test/memory-storage';
import { loadPlaceServices } from '@test/place-services';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { deletePlace, renamePlace, restorePlace, savePlace } from './place-editing';
import {
  countUnsentPlaceChanges,
  releaseAccountPlaces,
  startPlaceSync,
  syncPlaces,
  type PlaceServices,
} from './place-sync';

let services: PlaceServices;
let server: FakePlacesApi;
let nextLon: number;

beforeEach(async () => {
  vi.useFakeTimers();
  resetFakeApi();
  server = installFakePlacesApi();
  services = await loadPlaceServices();
  nextLon = 0;
});
afterEach(() => vi.useRealTimers());

async function flushPromises(): Promise<void> {
  await vi.advanceTimersByTimeAsync(0);
}

async function runSync(): Promise<void> {
  await syncPlaces(services);
  await flushPromises();
}

/** A user's id is also their token. */
async function startSession(id = 'kari'): Promise<void> {
  await services.session.startSession({ token: id, user: { id, email: id, hasPassword: false } });
}

async function signIn(userId?: string): Promise<void> {
  await startSession(userId);
  await runSync();
}

async function signOut(): Promise<undefined> {
  await services.session.endSession();
  await releaseAccountPlaces(services);
}

async function expireSession(): Promise<void> {
  server.interceptResponse('GET', () => ({ status: 401 }));
  await runSync();
}

function addPhonePlace(name: string, lon = nextLon++): string {
  return savePlace(services, { name, lat: 60, lon })?.id ?? '';
}

/** The place's id is its name. */
function addAccountPlace(name: string, lon = nextLon++): void {
  server.getPlaces('kari').set(name, { id: name, name, lat: 60, lon, createdAt: '' });
}

function getPhoneNames(): string[] {
  return services.savedPlaces.getState().places.map((place) => place.name);
}

function getAccountNames(userId = 'kari'): string[] {
  return [...server.getPlaces(userId).values()].map((place) => place.name);
}

function expectSyncedNames(...expectedNames: string[]): void {
  for (const names of [getPhoneNames(), getAccountNames()])
    expect(names.toSorted((a, b) => a.localeCompare(b))).toEqual(expectedNames);
  expect(countUnsentPlaceChanges(services)).toBe(0);
}

describe('at sign-in', () => {
  test('merges both lists, also past the limit of 50', async () => {
    for (let index = 0; index < 40; index += 1) {
      addPhonePlace(`Phone ${index}`);
      addAccountPlace(`Account ${index}`);
    }
    await signIn();
    expect(getPhoneNames()).toHaveLength(80);
    expect(new Set(getAccountNames())).toEqual(new Set(getPhoneNames()));
  });

  test('joins identical places and keeps the selection', async () => {
    const selectedPlaceId = addPhonePlace('Oslo', 10);
    await services.placeSelection.updateState((state) => ({ ...state, selectedPlaceId }));
    addAccountPlace('Oslo', 10);
    await signIn();
    expectSyncedNames('Oslo');
    expect(services.placeSelection.getState().selectedPlaceId).toBe('Oslo');
  });

  test('keeps both names of one position', async () => {
    addPhonePlace('Depot', 10);
    addAccountPlace('Oslo', 10);
    await signIn();
    expectSyncedNames('Depot', 'Oslo');
  });

  test('deletes nothing when the stored list is corrupt', async () => {
    storedItems.set('saved-places', '{"version":1,"da');
    services = await loadPlaceServices();
    addAccountPlace('Oslo');
    await signIn();
    expectSyncedNames('Oslo');
  });

  test('loses neither list when storage is unreadable for a while', async () => {
    addPhonePlace('Depot');
    await flushPromises();
    const getItem = vi.spyOn(memoryStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    services = await loadPlaceServices();
    addAccountPlace('Oslo');
    await signIn();
    expectSyncedNames('Oslo');
    getItem.mockRestore();
    await runSync();
    expectSyncedNames('Depot', 'Oslo');
  });
});

describe('with one place from the phone and one from the account', () => {
  let depotId: string;
  beforeEach(async () => {
    depotId = addPhonePlace('Depot');
    addAccountPlace('Oslo');
    await signIn();
  });

  test('sends offline changes after a restart', async () => {
    fakeApi.isReachable = false;
    renamePlace(services, depotId, 'Yard');
    deletePlace(services, 'Oslo');
    addPhonePlace('Bridge');
    await flushPromises();
    services = await loadPlaceServices();
    expect(countUnsentPlaceChanges(services)).toBe(3);
    fakeApi.isReachable = true;
    await signIn();
    expectSyncedNames('Bridge', 'Yard');
  });

  test('takes a rename from another phone', async () => {
    server
      .getPlaces('kari')
      .set(depotId, { id: depotId, name: 'Yard', lat: 60, lon: 0, createdAt: '' });
    await runSync();
    expectSyncedNames('Oslo', 'Yard');
  });

  test('drops a place that another phone deleted, even with a pending rename', async () => {
    server.getPlaces('kari').delete(depotId);
    renamePlace(services, depotId, 'Yard');
    await flushPromises();
    expectSyncedNames('Oslo');
  });

  test('makes the upload of a rename conditional, but not that of a new place', async () => {
    const put = vi.spyOn(services.api, 'put');
    renamePlace(services, depotId, 'Yard');
    addPhonePlace('Bridge');
    await flushPromises();
    const conditions = put.mock.calls.map((call): unknown => call[2]?.headers?.['If-Match']);
    expect(conditions).toEqual(['*', undefined]);
  });

  test('drops a renamed place that another phone deletes after the download', async () => {
    fakeApi.setHandler('PUT /places/:id', () => {
      server.getPlaces('kari').delete(depotId);
      return { status: 412 };
    });
    renamePlace(services, depotId, 'Yard');
    await flushPromises();
    expectSyncedNames('Oslo');
    expect(services.placeSyncStatus.getState()).toBe('idle');
  });

  test('deletes a place whose upload committed without a response', async () => {
    server.interceptResponse('PUT', () => 'networkError');
    const bridgeId = addPhonePlace('Bridge');
    await flushPromises();
    deletePlace(services, bridgeId);
    await flushPromises();
    expectSyncedNames('Depot', 'Oslo');
  });

  test('keeps changes made during the download', async () => {
    server.interceptResponse('GET', (): undefined => {
      renamePlace(services, depotId, 'Yard');
      deletePlace(services, 'Oslo');
      addPhonePlace('Bridge');
    });
    await runSync();
    expectSyncedNames('Bridge', 'Yard');
  });

  test('keeps a rename made during the upload of an earlier one', async () => {
    server.interceptResponse('PUT', (): undefined => {
      renamePlace(services, depotId, 'Depot');
    });
    renamePlace(services, depotId, 'Yard');
    await flushPromises();
    expectSyncedNames('Depot', 'Oslo');
  });

  test('keeps a deletion made during the upload', async () => {
    server.interceptResponse('PUT', (): undefined => {
      deletePlace(services, depotId);
    });
    renamePlace(services, depotId, 'Yard');
    await flushPromises();
    expectSyncedNames('Oslo');
  });

  test('keeps an undo made during the deletion', async () => {
    const deletedPlace = deletePlace(services, 'Oslo');
    server.interceptResponse('DELETE', (): undefined => {
      if (deletedPlace) restorePlace(services, deletedPlace);
    });
    await flushPromises();
    expectSyncedNames('Depot', 'Oslo');
  });

  test.each([401, 429, 503])(
    'removes nothing on status %i, and sends the change later',
    async (status) => {
      server.interceptResponse('GET', () => ({ status }));
      renamePlace(services, depotId, 'Yard');
      await flushPromises();
      expect(getPhoneNames()).toEqual(['Yard', 'Oslo']);
      await signIn();
      expectSyncedNames('Oslo', 'Yard');
    },
  );

  test('keeps a refused place without blocking the next', async () => {
    fakeApi.setHandler('PUT /places/:id', ({ body }) => ({
      status: JSON.stringify(body).includes('Bridge') ? 422 : 200,
    }));
    addPhonePlace('Bridge');
    addPhonePlace('Pass');
    await flushPromises();
    expect(getPhoneNames()).toContain('Bridge');
    expect(JSON.stringify(fakeApi.requests)).toContain('Pass');
    expect(services.placeSyncStatus.getState()).toBe('failed');
  });

  test('sign-out keeps only the place made on this phone, with its run', async () => {
    for (const id of [depotId, 'Oslo']) storedItems.set(`run.${id}.area`, '');
    await signOut();
    expect(getPhoneNames()).toEqual(['Depot']);
    expect([...storedItems.keys()].filter((key) => key.startsWith('run.'))).toEqual([
      `run.${depotId}.area`,
    ]);
    expect(getAccountNames()).toEqual(['Oslo', 'Depot']);
  });

  test('ignores a download that arrives after sign-out', async () => {
    server.interceptResponse('GET', signOut);
    await runSync();
    expect(getPhoneNames()).toEqual(['Depot']);
  });

  test.each([
    ['a sign-out', signOut],
    ['an expired session', expireSession],
  ])('gives the next user none of the account’s places after %s', async (_, endSession) => {
    const deletedPlace = deletePlace(services, 'Oslo');
    await flushPromises();
    if (deletedPlace) restorePlace(services, deletedPlace);
    await endSession();
    await signIn('ola');
    expect([getPhoneNames(), getAccountNames('ola')]).toEqual([['Depot'], ['Depot']]);
  });
});

describe('startPlaceSync', () => {
  beforeEach(async () => {
    onTestFinished(startPlaceSync(services));
    addPhonePlace('Depot');
    await flushPromises();
  });

  test('sends nothing while signed out', () => {
    expect(fakeApi.requests).toEqual([]);
  });

  test('syncs when the connection returns', async () => {
    fakeApi.isReachable = false;
    await startSession();
    await flushPromises();
    fakeApi.isReachable = true;
    services.isOffline.updateState(() => false);
    await flushPromises();
    expectSyncedNames('Depot');
  });

  test('repeats a failing upload every 30 seconds', async () => {
    fakeApi.setHandler('PUT /places/:id', () => 'networkError');
    await startSession();
    await vi.advanceTimersByTimeAsync(65_000);
    expect(fakeApi.getRequests('GET /places')).toHaveLength(3);
  });
});
