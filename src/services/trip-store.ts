import type { UseQueryOptions } from '@tanstack/react-query';

import { CURRENT_PLACE_ID, type PickedPlace, type Place } from '@/domain/place';
import type { Position } from '@/domain/position';
import { findPlaceAt } from '@/domain/saved-places';
import { EMPTY_TRIP, insertStop, tripSchema, type Trip } from '@/domain/trip';

import type { AppServices } from './app-services';
import { createId } from './create-id';
import { getForecastQueryKey, restoreStoredRun, type ForecastTarget } from './forecast-queries';
import { loadPersistedStore } from './storage/persisted-store';
import { readStoredRun, removeStoredRuns, writeStoredRun } from './storage/run-cache';
import type { ReadonlyStore } from './store';

export interface TripStore extends ReadonlyStore<Trip> {
  /** Applies `update` at once, and removes the runs that no remaining stop uses. */
  updateTrip: (update: (trip: Trip) => Trip) => void;
  addStop: (index: number, place: PickedPlace) => Promise<void>;
}

/** The id derives from the position, so stops at one position share a run that no place owns. */
function createAdHocTarget({ lat, lon }: Position): ForecastTarget {
  return { id: `trip:${lat},${lon}`, lat, lon };
}

/** A stop at a saved place shares that place's run. */
export function getStopTarget(stop: Position, savedPlaces: readonly Place[]): ForecastTarget {
  return findPlaceAt(savedPlaces, stop) ?? createAdHocTarget(stop);
}

function releaseRuns({ queryClient }: AppServices, previousTrip: Trip, trip: Trip): void {
  const retainedIds = new Set(trip.stops.map((stop) => createAdHocTarget(stop).id));
  for (const target of previousTrip.stops.map(createAdHocTarget)) {
    if (retainedIds.has(target.id)) continue;
    // Removing the query aborts its request, which would otherwise store the run again.
    queryClient.removeQueries({ queryKey: getForecastQueryKey(target) });
    void removeStoredRuns(target.id);
  }
}

/** Gives a stop at the current position its own copy of that place's run, for use offline. */
async function copyCurrentPlaceRun(services: AppServices, position: Position): Promise<void> {
  const targetId = createAdHocTarget(position).id;
  const run = await readStoredRun(CURRENT_PLACE_ID, 'area');
  if (!run || (await readStoredRun(targetId, 'area'))) return;
  const savedPlaceIds = services.savedPlaces.getState().places.map(({ id }) => id);
  await writeStoredRun(targetId, run, [CURRENT_PLACE_ID, ...savedPlaceIds]);
}

/** Reads the last trip and its stored runs, so that the first render shows a verdict. */
async function loadTripStore(services: AppServices): Promise<TripStore> {
  const { getState, subscribe, updateState } = await loadPersistedStore({
    key: 'trip',
    version: 1,
    schema: tripSchema,
    defaultState: EMPTY_TRIP,
    failedSaves: services.failedSaves,
  });
  const { places } = services.savedPlaces.getState();
  await Promise.all(
    getState().stops.map((stop) => restoreStoredRun(services, getStopTarget(stop, places), 'area')),
  );

  function updateTrip(update: (trip: Trip) => Trip): void {
    const previousTrip = getState();
    // SaveFailureBanner reports a failed write.
    void updateState(update);
    releaseRuns(services, previousTrip, getState());
  }

  async function addStop(index: number, { id, name, lat, lon }: PickedPlace): Promise<void> {
    const stop = { id: createId(), name, lat, lon };
    // Without the copy, the stop fetches its run like any other.
    if (id === CURRENT_PLACE_ID) await copyCurrentPlaceRun(services, stop).catch(() => null);
    updateTrip((trip) => insertStop(trip, index, stop));
  }

  return { getState, subscribe, updateTrip, addStop };
}

/** The query loads the store once and keeps it until the app exits. */
export function createTripStoreQuery(services: AppServices): UseQueryOptions<TripStore> {
  return {
    queryKey: ['trip-store'],
    queryFn: () => loadTripStore(services),
    staleTime: 'static',
    gcTime: Infinity,
  };
}
