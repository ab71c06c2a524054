import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices, useStore } from './use-services';

export function useIsOffline(): boolean {
  return useStore(useServices().isOffline);
}

/** Keeps `isOffline` current and repeats failed queries when the connection returns. */
export function useConnectionMonitor(): void {
  const { isOffline, queryClient } = useServices();

  useEffect(() => {
    const networkSubscription = addNetworkStateListener(({ isConnected }) =>
      isOffline.updateState(() => isConnected === false),
    );
    // A suspended app misses network events, so it probes the server on resume.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isOffline.getState())
        void queryClient.refetchQueries({ type: 'active' });
    });
    const unsubscribe = isOffline.subscribe(() => {
      if (isOffline.getState()) return;
      void queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [isOffline, queryClient]);
}
