import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { ForecastRun } from '@/domain/forecast';
import { CURRENT_PLACE_ID, type Place } from '@/domain/place';
import { getDistanceKm } from '@/domain/position';

import { fetchForecast } from './api/forecast-api';
import type { AppServices } from './app-services';
import { readStoredRun, writeStoredRun, type RunVariant } from './storage/run-cache';

/** Anything that has a stored run of its own: a place or a trip stop. */
export type ForecastTarget = Pick<Place, 'id' | 'lat' | 'lon'>;

interface ForecastQueryOptions {
  queryKey: QueryKey;
  queryFn: (context: QueryFunctionContext) => Promise<ForecastRun>;
  staleTime: number;
  gcTime: number;
}

const FORECAST_QUERY_KEY = ['forecast'];
const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** The current place keeps its id when it moves, so its stored run may be for another position. */
const MAX_STORED_RUN_DISTANCE_KM = 1;

export function getForecastQueryKey(target: ForecastTarget, variant?: RunVariant): QueryKey {
  const targetKey = [...FORECAST_QUERY_KEY, target.id, target.lat, target.lon];
  return variant ? [...targetKey, variant] : targetKey;
}

/** Copies the stored run into the query cache as stale data, unless the cache already has a run. */
export async function restoreStoredRun(
  { queryClient }: AppServices,
  target: ForecastTarget,
  variant: RunVariant,
): Promise<void> {
  const queryKey = getForecastQueryKey(target, variant);
  if (queryClient.getQueryData(queryKey)) return;
  const run = await readStoredRun(target.id, variant);
  if (!run || getDistanceKm(run, target) > MAX_STORED_RUN_DISTANCE_KM) return;
  queryClient.setQueryData<ForecastRun>(queryKey, (cachedRun) => (cachedRun ? undefined : run), {
    updatedAt: 0,
  });
}

/** The query shows the stored run first, then fetches a new one and stores it. */
export function createForecastQuery(
  services: AppServices,
  target: ForecastTarget,
  variant: RunVariant,
): ForecastQueryOptions {
  return {
    queryKey: getForecastQueryKey(target, variant),
    queryFn: async ({ signal }) => {
      await restoreStoredRun(services, target, variant);
      const run = await fetchForecast(
        services.api,
        { lat: target.lat, lon: target.lon, refine: variant === 'refined' },
        { token: services.session.getState().token, signal },
      );
      if (variant === 'refined' && !run.refined) throw new MissingElevationError();
      const savedPlaceIds = services.savedPlaces.getState().places.map((place) => place.id);
      // A full disk must not hide a new forecast. The previous run stays stored, with its own age.
      writeStoredRun(target.id, run, [CURRENT_PLACE_ID, ...savedPlaceIds]).catch(() => null);
      return run;
    },
    staleTime: MINUTE_MS,
    gcTime: HOUR_MS,
  };
}

export class MissingElevationError extends Error {
  constructor() {
    super('The server answered refine=true with refined=false.');
    this.name = 'MissingElevationError';
  }
}

/** Restores the area run of every target, then fetches the stale ones a few at a time. */
export async function loadForecasts(
  services: AppServices,
  targets: readonly ForecastTarget[],
  signal?: AbortSignal,
): Promise<void> {
  await Promise.all(targets.map((target) => restoreStoredRun(services, target, 'area')));
  const pendingTargets = targets.values();
  async function fetchPendingTargets(): Promise<void> {
    for (const target of pendingTargets) {
      if (signal?.aborted) return;
      // A failure reaches the screen through the query's state.
      await services.queryClient
        .query(createForecastQuery(services, target, 'area'))
        .catch(() => null);
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUEST_COUNT }, fetchPendingTargets));
}

/** Marks every run as stale and refetches the viewed one. The selected step does not move. */
export function invalidateForecasts({ queryClient }: AppServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FORECAST_QUERY_KEY });
}
