import { findPlaceAt } from '@/domain/saved-places';
import type { Trip } from '@/domain/trip';
import { scheduleStops, type ScheduledStop } from '@/domain/trip-rating';
import { useAreaForecasts } from '@/hooks/use-area-forecasts';
import { useServices, useStore } from '@/hooks/use-services';
import { getStopTarget, type TripStore } from '@/services/trip-store';

export interface TripForecast {
  /** A stop at a saved place has that place's current name. */
  trip: Trip;
  stops: ScheduledStop[];
  refreshForecasts: () => Promise<void>;
}

export function useTripForecast(store: TripStore): TripForecast {
  const storedTrip = useStore(store);
  const { places } = useStore(useServices().savedPlaces);
  const trip = {
    ...storedTrip,
    stops: storedTrip.stops.map((stop) => ({
      ...stop,
      name: findPlaceAt(places, stop)?.name ?? stop.name,
    })),
  };

  const targets = trip.stops.map((stop) => getStopTarget(stop, places));
  const distinctTargets = [...new Map(targets.map((target) => [target.id, target])).values()];
  const { forecasts, refreshForecasts } = useAreaForecasts(distinctTargets);
  const stopForecasts = targets.map(
    (target) => forecasts[distinctTargets.findIndex(({ id }) => id === target.id)],
  );

  return { trip, stops: scheduleStops(trip, stopForecasts), refreshForecasts };
}
