import { QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import {
  EMPTY_PLACE_SELECTION,
  placeSelectionSchema,
  type PlaceSelection,
} from '@/domain/place-selection';
import { EMPTY_SAVED_PLACES, savedPlacesSchema, type SavedPlaces } from '@/domain/saved-places';
import { createDefaultSettings, settingsSchema, type Settings } from '@/domain/settings';
import type { StepSelection } from '@/domain/step-selection';

import { createApiClient, type ApiClient } from './api/api-client';
import { restoreStoredRun } from './forecast-queries';
import { cacheSentEntry, refreshObservedData } from './observation-queries';
import { createObservationQueue, loadQueueStore, type ObservationQueue } from './observation-queue';
import { getViewedPlace, type LocationState, type PlaceLoad } from './place-loading';
import type { PlaceSyncStatus } from './place-sync';
import type { PlatformAdapters } from './platform-adapters';
import { loadSessionStore, type SessionStore } from './session';
import {
  loadPersistedStore,
  type FailedSaves,
  type PersistedStore,
} from './storage/persisted-store';
import { createStore, type Store } from './store';

/** What an entry point injects. */
export interface AppEnvironment {
  adapters: PlatformAdapters;
  apiUrl: string;
}

/** Everything that lives from launch to exit. */
export interface AppServices extends AppEnvironment {
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
  observationQueue: ObservationQueue;
  settings: PersistedStore<Settings>;
  savedPlaces: PersistedStore<SavedPlaces>;
  placeSelection: PersistedStore<PlaceSelection>;
  failedSaves: Store<FailedSaves>;
  /** Follows the latest evidence: a network event or the outcome of a request. */
  isOffline: Store<boolean>;
  isHomeScrollResetPending: Store<boolean>;
  lastInteractionMs: Store<number>;
  location: Store<LocationState>;
  placeLoad: Store<PlaceLoad>;
  placeSyncStatus: Store<PlaceSyncStatus>;
  stepSelection: Store<StepSelection>;
}

/** Calls are attempted even when the phone seems offline, and only the user or a feature retries. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

async function restoreViewedRuns(services: AppServices): Promise<void> {
  const place = getViewedPlace(services);
  if (!place) return;
  await restoreStoredRun(services, place, 'area');
  if (services.placeSelection.getState().refinement?.placeId === place.id)
    await restoreStoredRun(services, place, 'refined');
}

/** Reads stored state, including the last viewed run, so that the first render shows a forecast. */
export async function loadAppServices(environment: AppEnvironment): Promise<AppServices> {
  const failedSaves = createStore<FailedSaves>(new Map());
  const isOffline = createStore(false);
  const [session, queueStore, settings, savedPlaces, placeSelection] = await Promise.all([
    loadSessionStore(environment.adapters.secureStore, failedSaves),
    loadQueueStore(failedSaves),
    loadPersistedStore({
      key: 'settings',
      version: 1,
      schema: settingsSchema,
      defaultState: createDefaultSettings(getLocales()[0].regionCode),
      failedSaves,
    }),
    loadPersistedStore({
      key: 'saved-places',
      version: 1,
      schema: savedPlacesSchema,
      defaultState: EMPTY_SAVED_PLACES,
      failedSaves,
    }),
    loadPersistedStore({
      key: 'place-selection',
      version: 1,
      schema: placeSelectionSchema,
      defaultState: EMPTY_PLACE_SELECTION,
      failedSaves,
    }),
  ]);

  const api = createApiClient({
    apiUrl: environment.apiUrl,
    onReachabilityChange: (isReachable) => isOffline.updateState(() => !isReachable),
    onTokenRejected: session.expireSession,
  });
  const services: AppServices = {
    ...environment,
    api,
    queryClient: createQueryClient(),
    session,
    observationQueue: createObservationQueue({
      store: queueStore,
      api,
      session,
      isOffline,
      onEntrySent: (entry, stored) => cacheSentEntry(services, entry, stored),
      onBatchSent: () => void refreshObservedData(services),
    }),
    settings,
    savedPlaces,
    placeSelection,
    failedSaves,
    isOffline,
    isHomeScrollResetPending: createStore(false),
    lastInteractionMs: createStore(Date.now()),
    location: createStore<LocationState>({ status: 'locating', phonePosition: null }),
    placeLoad: createStore<PlaceLoad>({ isSummaryPending: true, isAwaitingLaunchPosition: true }),
    placeSyncStatus: createStore<PlaceSyncStatus>('idle'),
    stepSelection: createStore<StepSelection>({
      timeMs: null,
      stepMode: '3h',
      overlayDays: settings.getState().overlayDays,
    }),
  };

  await restoreViewedRuns(services);
  return services;
}
