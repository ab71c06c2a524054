import { EMPTY_PLACE_SELECTION, placeSelectionSchema } from '@/domain/place-selection';
import { EMPTY_SAVED_PLACES, savedPlacesSchema } from '@/domain/saved-places';
import { createApiClient } from '@/services/api/api-client';
import type { PlaceServices, PlaceSyncStatus } from '@/services/place-sync';
import { loadSessionStore } from '@/services/session';
import { loadPersistedStore, type FailedSaves } from '@/services/storage/persisted-store';
import { createStore } from '@/services/store';

/** Loads the services that place logic needs, without native modules. The token is not kept. */
export async function loadPlaceServices(): Promise<PlaceServices> {
  const failedSaves = createStore<FailedSaves>(new Map());
  const isOffline = createStore(false);
  const secureStore = {
    getItemAsync: () => Promise.resolve(null),
    setItemAsync: () => Promise.resolve(),
    deleteItemAsync: () => Promise.resolve(),
  };
  const session = await loadSessionStore(secureStore, failedSaves);
  return {
    session,
    isOffline,
    placeSyncStatus: createStore<PlaceSyncStatus>('idle'),
    api: createApiClient({
      apiUrl: 'https://api.test',
      onReachabilityChange: (isReachable) => isOffline.updateState(() => !isReachable),
      onTokenRejected: session.expireSession,
    }),
    savedPlaces: await loadPersistedStore({
      key: 'saved-places',
      version: 1,
      schema: savedPlacesSchema,
      defaultState: EMPTY_SAVED_PLACES,
      failedSaves,
    }),
    placeSelection: await loadPersistedStore({
      key: 'place-selection',
      version: 1,
      schema: placeSelectionSchema,
      defaultState: EMPTY_PLACE_SELECTION,
      failedSaves,
    }),
  };
}
