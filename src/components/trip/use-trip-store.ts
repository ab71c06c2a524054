import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { loadTripStore, type TripStore } from '@/services/trip-store';

/** Loads the store at first use and keeps it until the app exits. Undefined while it loads. */
export function useTripStore(): TripStore | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['trip-store'],
    queryFn: () => loadTripStore(services),
    staleTime: 'static',
    gcTime: Infinity,
  }).data;
}
