import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ForecastRun } from '@/domain/forecast';
import {
  createForecastQuery,
  invalidateForecasts,
  loadForecasts,
  restoreStoredRun,
  type ForecastTarget,
} from '@/services/forecast-queries';

import { useAutoUpdate } from './use-auto-update';
import { useServices } from './use-services';

export interface AreaForecast {
  /** The newest run, stored or fetched. It can be outdated or expired. */
  run: ForecastRun | null;
  /** True until there is a run or a request has failed. */
  isLoading: boolean;
  /** The failure of the latest request. `run` is kept. */
  error: Error | null;
}

interface AreaForecasts {
  /** In the order of `targets`. */
  forecasts: AreaForecast[];
  /** False until the stored runs have been read for the first time. */
  isRestored: boolean;
  /** True while requests are in flight or waiting for their turn. */
  isFetching: boolean;
  refreshForecasts: () => Promise<void>;
}

/** As `combine`, its result keeps its identity until a value changes. */
function combineResults(results: UseQueryResult<ForecastRun>[]): AreaForecast[] {
  return results.map(({ data, isPending, error }) => ({
    run: data ?? null,
    isLoading: isPending,
    error,
  }));
}

/**
 * Loads the area runs of `targets`, whose ids must be distinct: stored runs first, then a few requests
 * at a time. It loads when the screen gains focus, the targets change or the network returns.
 */
export function useAreaForecasts(targets: readonly ForecastTarget[]): AreaForecasts {
  const services = useServices();
  const isFocused = useIsFocused();
  const queries = targets.map((target) => ({
    ...createForecastQuery(services, target, 'area'),
    enabled: false,
  }));
  const forecasts = useQueries({ queries, combine: combineResults });

  const [wasRestored, setWasRestored] = useState(false);
  const [activeLoadCount, setActiveLoadCount] = useState(0);
  async function loadTargets(signal?: AbortSignal): Promise<void> {
    await Promise.all(targets.map((target) => restoreStoredRun(services, target, 'area')));
    setWasRestored(true);
    setActiveLoadCount((count) => count + 1);
    await loadForecasts(services, targets, signal);
    setActiveLoadCount((count) => count - 1);
  }

  const targetsKey = JSON.stringify(queries.map((query) => query.queryKey));
  const startLoading = useEffectEvent(loadTargets);
  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // The timer lets the screen draw the runs in memory before the requests start.
    const timer = setTimeout(() => void startLoading(controller.signal));
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void startLoading(controller.signal);
    });
    return () => {
      clearTimeout(timer);
      controller.abort();
      subscription.remove();
    };
  }, [isFocused, targetsKey]);

  async function refreshForecasts(): Promise<void> {
    await Promise.all([invalidateForecasts(services), loadTargets()]);
  }
  useAutoUpdate(isFocused ? forecasts.map((forecast) => forecast.run) : [], refreshForecasts);

  return {
    forecasts,
    isRestored: wasRestored || forecasts.every((forecast) => !forecast.isLoading),
    isFetching: activeLoadCount > 0,
    refreshForecasts,
  };
}
