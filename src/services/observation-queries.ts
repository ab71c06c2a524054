import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Observation } from '@/domain/observation';
import type { Position } from '@/domain/position';
import type { QueueEntry } from '@/domain/queued-observations';

import type { AppServices } from './app-services';
import { invalidateForecasts } from './forecast-queries';

export interface ObservationPage {
  observations: Observation[];
  nextOffset: number | null;
}

const OBSERVATIONS_QUERY_KEY = ['observations'];

export function getOwnObservationsKey(userId: string): QueryKey {
  return [...OBSERVATIONS_QUERY_KEY, 'own', userId];
}

export function getNearbyObservationsKey({ lat, lon }: Position): QueryKey {
  return [...OBSERVATIONS_QUERY_KEY, 'nearby', lat, lon];
}

/** Applies a sent entry to its author's cached list, which is then correct even if no refetch succeeds. */
export function cacheSentEntry(
  { queryClient }: AppServices,
  entry: QueueEntry,
  stored: Observation | null,
): void {
  const updatePage = (page: ObservationPage, index: number): ObservationPage => {
    const others = page.observations.filter(({ id }) => id !== entry.id);
    return { ...page, observations: stored && index === 0 ? [stored, ...others] : others };
  };
  queryClient.setQueryData<InfiniteData<ObservationPage>>(
    getOwnObservationsKey(entry.userId),
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

/** Refetches the lists and forecasts that a changed observation affects. */
export async function refreshObservedData(services: AppServices): Promise<void> {
  const filters = { queryKey: OBSERVATIONS_QUERY_KEY };
  // Invalidation alone would reuse a list's first request, which can predate the change.
  await services.queryClient.cancelQueries(filters);
  await Promise.all([
    services.queryClient.invalidateQueries(filters),
    invalidateForecasts(services),
  ]);
}
