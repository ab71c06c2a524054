import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createSearchQuery, type SearchResult } from '@/services/place-queries';

import { useServices } from './use-services';

const DEBOUNCE_DELAY_MS = 200;

interface PlaceSearch {
  /** While `isSearching`, these are the results of the previous query. */
  results: SearchResult[];
  isSearching: boolean;
  error: Error | null;
  retrySearch: () => void;
}

/** Searches once `query` has stopped changing. A new request cancels the one that it supersedes. */
export function usePlaceSearch(query: string): PlaceSearch {
  const { api } = useServices();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isFetching, error, refetch } = useQuery({
    ...createSearchQuery(api, debouncedQuery),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
  const isSearching = isFetching || debouncedQuery !== query;
  return {
    results: data ?? [],
    isSearching,
    error: isSearching ? null : error,
    retrySearch: () => void refetch(),
  };
}
