import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { isOutdated } from '@/domain/auto-update';
import type { ForecastRun } from '@/domain/forecast';
import type { Place } from '@/domain/place';
import { getSelectedPlace } from '@/domain/place-selection';
import { isRunExpired } from '@/domain/steps';
import { refreshCurrentPlace } from '@/services/current-place';
import { createForecastQuery, getForecastQueryKey } from '@/services/forecast-queries';
import { locateAtLaunch } from '@/services/place-loading';
import type { RunVariant } from '@/services/storage/run-cache';

import { useNow } from './use-now';
import { useRefinement, type Refinement } from './use-refinement';
import { useRequiredContext, useServices, useStore } from './use-services';

export interface ViewedForecast {
  place: Place | null;
  /** The run to show: refined or area. Null while there is none, and once it has expired. */
  run: ForecastRun | null;
  areaRun: ForecastRun | null;
  refinedRun: ForecastRun | null;
  /** True if the only run for the place ends before now. */
  isExpired: boolean;
  isFetching: boolean;
  /** The failure of the latest request. `run` is kept. */
  error: Error | null;
  refinement: Refinement;
  /** Fetches again and keeps the selected time. The current place also follows the phone. Never rejects. */
  refreshForecast: () => Promise<void>;
}

const ForecastContext = createContext<ViewedForecast | null>(null);

function useRunQuery(place: Place | null, variant: RunVariant): UseQueryResult<ForecastRun> {
  const services = useServices();
  return useQuery<ForecastRun>(
    place
      ? createForecastQuery(services, place, variant)
      : { queryKey: ['no-place'], queryFn: skipToken },
  );
}

/** A refined run that fails to refresh must not hide the hazards of a much newer area run. */
function isSuperseded(
  { data, isError }: UseQueryResult<ForecastRun>,
  areaRun: ForecastRun | null,
): boolean {
  if (!isError || !data || !areaRun) return false;
  return isOutdated(data.fetchedAt, Date.parse(areaRun.fetchedAt));
}

/** Holds the only active observers of the viewed place's runs, so opening a screen fetches nothing. */
export function ForecastProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const nowMs = useNow();
  const place = getSelectedPlace(
    useStore(services.placeSelection),
    useStore(services.savedPlaces).places,
  );
  const refinement = useRefinement(place);
  const areaQuery = useRunQuery(place, 'area');
  const refinedQuery = useRunQuery(refinement.variant ? place : null, 'refined');

  useEffect(() => {
    void locateAtLaunch(services);
  }, [services]);

  async function refreshForecast(): Promise<void> {
    if (!place) return;
    if (place.isCurrent) refreshCurrentPlace(services);
    await services.queryClient.invalidateQueries({ queryKey: getForecastQueryKey(place) });
  }

  const dropExpiredRun = (run?: ForecastRun): ForecastRun | null =>
    run && !isRunExpired(run, nowMs) ? run : null;
  const areaRun = dropExpiredRun(areaQuery.data);
  const refinedRun = isSuperseded(refinedQuery, areaRun) ? null : dropExpiredRun(refinedQuery.data);
  const showsRefinedRun = refinement.variant === 'refined' && refinedRun !== null;
  const run = showsRefinedRun ? refinedRun : areaRun;
  const { data, isFetching, error } = showsRefinedRun ? refinedQuery : areaQuery;
  const isExpired = run === null && data !== undefined;

  return (
    <ForecastContext
      value={{
        place,
        run,
        areaRun,
        refinedRun,
        isExpired,
        isFetching,
        error,
        refinement,
        refreshForecast,
      }}
    >
      {children}
    </ForecastContext>
  );
}

export function useForecast(): ViewedForecast {
  return useRequiredContext(ForecastContext, 'ForecastProvider');
}
