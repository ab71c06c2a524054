import { skipToken, useInfiniteQuery } from '@tanstack/react-query';

import {
  getVisibleEntries,
  listObservations,
  type ListedObservation,
  type QueueEntry,
} from '@/domain/queued-observations';
import { fetchOwnObservations } from '@/services/api/observation-api';
import { getOwnObservationsKey, type ObservationPage } from '@/services/observation-queries';

import { useServices, useStore } from './use-services';
import { useSession } from './use-session';

const PAGE_SIZE = 100;

interface OwnObservations {
  /** The loaded pages with the queued changes applied. */
  observations: ListedObservation[];
  isFetching: boolean;
  /** True once every page has loaded. */
  isComplete: boolean;
  error: Error | null;
  nextPageError: Error | null;
  loadNextPage: () => void;
  refetchPages: () => Promise<unknown>;
}

/** Returns the current user's unsent changes. */
export function useQueueEntries(): QueueEntry[] {
  const { user } = useSession();
  return getVisibleEntries(useStore(useServices().observationQueue), user?.id);
}

export function useOwnObservations(userId: string): OwnObservations {
  const { api, observationQueue } = useServices();
  const { token } = useSession();
  const entries = useStore(observationQueue).filter((entry) => entry.userId === userId);
  const { data, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: getOwnObservationsKey(userId),
      queryFn:
        token === null
          ? skipToken
          : async ({ pageParam: offset, signal }): Promise<ObservationPage> => {
              const params = { limit: PAGE_SIZE, offset };
              const observations = await fetchOwnObservations(api, params, { token, signal });
              const nextOffset = observations.length === PAGE_SIZE ? offset + PAGE_SIZE : null;
              return { observations, nextOffset };
            },
      initialPageParam: 0,
      getNextPageParam: (page) => page.nextOffset,
    });
  const retryableError = token === null || isFetching ? null : error;

  return {
    observations: listObservations(data?.pages.flatMap((page) => page.observations) ?? [], entries),
    isFetching,
    isComplete: data !== undefined && !hasNextPage,
    error: isFetchNextPageError ? null : retryableError,
    nextPageError: isFetchNextPageError ? retryableError : null,
    loadNextPage: () => {
      if (token !== null && hasNextPage && !isFetching) void fetchNextPage();
    },
    refetchPages: () => (token === null ? Promise.resolve() : refetch()),
  };
}
