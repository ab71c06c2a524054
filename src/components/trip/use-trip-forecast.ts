import { useSyncExternalStore } from 'react';

import { findPlaceAt } from '@/domain/saved-places';
import type { TripRoute } from '@/domain/trip';
import { scheduleStops, type ScheduledStop } from '@/domain/trip-rating';
import { useAreaForecasts } from '@/hooks/use-area-forecasts';
import { useServices, useStore } from '@/hooks/use-services';
import type { ForecastTarget } from '@/services/forecast-queries';
import { getStopTarget, type TripStore } from '@/services/trip-store';

export interface TripForecast {
  /** A stop at a saved place has that place's current name. */
  route: TripRoute;
  stops: ScheduledStop[];
  refreshForecasts: () => Promise<void>;
}

/** Does not subscribe to the departure, so that a drag on the strip reuses the hourly ratings. */
function useTripRoute({ subscribe, getState }: TripStore): {
  route: TripRoute;
  targets: ForecastTarget[];
} {
  const storedStops = useSyncExternalStore(subscribe, () => getState().stops);
  const editedLegs = useSyncExternalStore(subscribe, () => getState().editedLegs);
  const { places } = useStore(useServices().savedPlaces);
  const stops = storedStops.map((stop) => ({
    ...stop,
    name: findPlaceAt(places, stop)?.name ?? stop.name,
  }));
  return {
    route: { stops, editedLegs },
    targets: storedStops.map((stop) => getStopTarget(stop, places)),
  };
}

export function useTripForecast(store: TripStore): TripForecast {
  const { route, targets } = useTripRoute(store);
  const distinctTargets = [...new Map(targets.map((target) => [target.id, target])).values()];
  const { forecasts, refreshForecasts } = useAreaForecasts(distinctTargets);
  const stopForecasts = targets.map(
    (target) => forecasts[distinctTargets.findIndex(({ id }) => id === target.id)],
  );

  return { route, stops: scheduleStops(route, stopForecasts), refreshForecasts };
}
