import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { createTripStoreQuery, type TripStore } from '@/services/trip-store';

/** Undefined while the store loads. */
export function useTripStore(): TripStore | undefined {
  return useQuery(createTripStoreQuery(useServices())).data;
}
