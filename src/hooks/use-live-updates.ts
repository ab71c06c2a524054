import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import { getLiveUrl } from '@/services/api/observation-api';
import { getForecastQueryKey } from '@/services/forecast-queries';
import { subscribeToLiveUpdates } from '@/services/live-updates';
import { refreshObservedData } from '@/services/observation-queries';

import { useForecast } from './use-forecast';
import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';

/** A place load fetches its run just before it subscribes, and need not fetch it twice. */
const FRESH_RUN_AGE_MS = SECOND_MS;

/** Changes when the phone moves to another kind of network, which can break a socket without closing it. */
function useNetworkKey(): string {
  const [networkKey, setNetworkKey] = useState('');
  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected, type }) =>
      setNetworkKey(JSON.stringify([isConnected, type])),
    );
    return () => subscription.remove();
  }, []);
  return networkKey;
}

/** In the foreground, refetches the viewed forecast whenever an observation near it changes. */
export function useLiveUpdates(): void {
  const services = useServices();
  const { place } = useForecast();
  const isForeground = useIsForeground();
  const networkKey = useNetworkKey();
  const url = place && isForeground ? getLiveUrl(services.api, place) : null;

  const wasRunFetchedBefore = useEffectEvent((timeMs: number) => {
    const state = place && services.queryClient.getQueryState(getForecastQueryKey(place, 'area'));
    if (state?.fetchStatus !== 'idle') return false;
    return Math.max(state.dataUpdatedAt, state.errorUpdatedAt) < timeMs;
  });

  useEffect(() => {
    if (url === null) return;
    const startMs = Date.now();
    return subscribeToLiveUpdates({
      url,
      isDataStale: () => wasRunFetchedBefore(startMs - FRESH_RUN_AGE_MS),
      refreshData: () => refreshObservedData(services),
    });
  }, [services, url, networkKey]);
}
