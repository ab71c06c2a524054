import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/time';
import { useServices } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';
import { createForecastQuery, restoreStoredRun } from '@/services/forecast-queries';
import { createTripStoreQuery } from '@/services/trip-store';

const START_DELAY_MS = SECOND_MS;

async function preloadRuns(services: AppServices): Promise<void> {
  const { queryClient, savedPlaces } = services;
  for (const place of savedPlaces.getState().places) {
    // The query's own gcTime keeps an unobserved run in memory for longer than the default does.
    queryClient.getQueryCache().build(queryClient, createForecastQuery(services, place, 'area'));
    await restoreStoredRun(services, place, 'area');
    // Yields, so that touches are handled between two runs.
    await new Promise((resolve) => setTimeout(resolve));
  }
  await queryClient.query(createTripStoreQuery(services));
}

/**
 * Reads the stored runs of the saved places one at a time, then the trip, shortly after launch. The
 * overview needs every run for its order, and decoding 50 takes longer than drawing it.
 */
export function RunPreloader(): null {
  const services = useServices();
  useEffect(() => {
    const timer = setTimeout(() => void preloadRuns(services), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);
  return null;
}
