import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getViewedPlace } from '@/services/place-loading';

import { useServices, useStore } from './use-services';

/** Leaves Home for the place search if launch ends with no position and no earlier place. */
export function useSearchWithoutPlace(): void {
  const services = useServices();
  const { isAwaitingLaunchPosition } = useStore(services.placeLoad);
  const pathname = usePathname();

  const showSearchIfNeeded = useEffectEvent(() => {
    if (pathname === '/' && !getViewedPlace(services)) router.navigate('/places');
  });

  useEffect(() => {
    if (!isAwaitingLaunchPosition) showSearchIfNeeded();
  }, [isAwaitingLaunchPosition]);
}
