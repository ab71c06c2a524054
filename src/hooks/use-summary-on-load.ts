import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useForecast } from './use-forecast';
import { useServices, useStore } from './use-services';

/**
 * Opens Summary over Home once after each place load. It stays closed if the request failed, where it
 * would cover the banner, and if the user has already started stepping through the stored run.
 */
export function useSummaryOnLoad(): void {
  const { placeLoad, stepSelection } = useServices();
  const { isSummaryPending, isAwaitingLaunchPosition } = useStore(placeLoad);
  const { run, isFetching, error } = useForecast();
  const pathname = usePathname();
  const hasSettled = isSummaryPending && !isAwaitingLaunchPosition && run !== null && !isFetching;

  useEffect(() => {
    if (!hasSettled || (pathname !== '/' && pathname !== '/summary')) return;
    placeLoad.updateState((state) => ({ ...state, isSummaryPending: false }));
    if (pathname === '/' && !error && stepSelection.getState().timeMs === null)
      router.push('/summary');
  }, [hasSettled, pathname, error, placeLoad, stepSelection]);
}
