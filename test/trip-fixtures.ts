import type { ForecastRun } from '@/domain/forecast';
import { EMPTY_TRIP, type Trip, type TripStop } from '@/domain/trip';
import { scheduleStops, type ScheduledStop, type StopForecast } from '@/domain/trip-rating';

import { LILLEHAMMER } from './fixtures';

export const LILLEHAMMER_STOP: TripStop = { id: 'a', name: 'Lillehammer', ...LILLEHAMMER };
export const OTTA_STOP: TripStop = { id: 'b', name: 'Otta', lat: 61.7712, lon: 9.5353 };
export const DOMBAS_STOP: TripStop = { id: 'c', name: 'Dombås', lat: 62.0755, lon: 9.1278 };

/** Creates a trip whose legs are estimated at 1 h 38 min and 45 min. */
export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return { ...EMPTY_TRIP, stops: [LILLEHAMMER_STOP, OTTA_STOP, DOMBAS_STOP], ...overrides };
}

/** Schedules the stops of createTrip with one run, or one state without a run, for each. */
export function scheduleTestStops(
  ...states: (ForecastRun | 'loading' | 'failed')[]
): ScheduledStop[] {
  const forecasts = states.map((state): StopForecast => ({
    run: typeof state === 'string' ? null : state,
    isLoading: state === 'loading',
    error: state === 'failed' ? new Error('Request failed.') : null,
  }));
  return scheduleStops(createTrip(), forecasts);
}
