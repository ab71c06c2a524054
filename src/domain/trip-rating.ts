import { greatest, least, range, sum } from 'd3-array';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { getStepAlerts, type AlertThresholds, type AlertType } from './alerts';
import type { ForecastRun, ForecastStep } from './forecast';
import {
  getSeverity,
  getStepCondition,
  isSlippery,
  ROAD_CONDITIONS,
  type RoadCondition,
} from './road-condition';
import { findStepAt, getUtcOffsetSeconds, hasData } from './steps';
import { getLegs, type TripRoute, type TripStop } from './trip';

export const STRIP_HOUR_COUNT = 48;

/** From safest to worst. `alert` is a dry or wet road with an alert, such as strong gusts. */
const RISK_LEVELS = ['clear', 'alert', 'unknown', 'slippery'] as const;

type RiskLevel = (typeof RISK_LEVELS)[number];

export interface StopForecast {
  run: ForecastRun | null;
  isLoading: boolean;
  error: Error | null;
}

export interface ScheduledStop extends TripStop, StopForecast {
  /** The time from the departure to the arrival at this stop. */
  elapsedMs: number;
}

/** The forecast for one stop at the time that the trip reaches it. */
export interface Arrival {
  stop: ScheduledStop;
  timeMs: number;
  /** Null without data at `timeMs`. */
  step: ForecastStep | null;
  condition: RoadCondition;
  alerts: AlertType[];
  level: RiskLevel;
}

export interface Departure {
  timeMs: number;
  arrivals: Arrival[];
  /** The first arrival with the highest risk. */
  worstArrival: Arrival;
}

const PENDING_FORECAST: StopForecast = { run: null, isLoading: true, error: null };

/** `forecasts` is in the order of `route.stops`. */
export function scheduleStops(
  route: TripRoute,
  forecasts: readonly (StopForecast | undefined)[],
): ScheduledStop[] {
  const legs = getLegs(route);
  return route.stops.map((stop, index) => ({
    ...stop,
    ...(forecasts[index] ?? PENDING_FORECAST),
    elapsedMs: sum(legs.slice(0, index), (leg) => leg.durationMinutes) * MINUTE_MS,
  }));
}

function getRiskLevel(condition: RoadCondition, alerts: readonly AlertType[]): RiskLevel {
  if (isSlippery(condition)) return 'slippery';
  if (condition === 'unknown') return 'unknown';
  return alerts.length > 0 ? 'alert' : 'clear';
}

/** Orders by level, then by road condition, then by having an alert beyond ice and frost. */
export function getRiskScore({ level, condition, alerts, step }: Arrival): number {
  const hasWeatherAlert = alerts.length > (step?.alerts.length ?? 0);
  const rank = RISK_LEVELS.indexOf(level) * ROAD_CONDITIONS.length + getSeverity(condition);
  return hasWeatherAlert ? rank + 0.5 : rank;
}

function getArrival(
  stop: ScheduledStop,
  departureMs: number,
  thresholds: AlertThresholds,
): Arrival {
  const timeMs = departureMs + stop.elapsedMs;
  const foundStep = stop.run && findStepAt(stop.run, timeMs);
  const step = foundStep && hasData(foundStep) ? foundStep : null;
  const condition = step ? getStepCondition(step) : 'unknown';
  const alerts = step ? getStepAlerts(step, thresholds) : [];
  return { stop, timeMs, step, condition, alerts, level: getRiskLevel(condition, alerts) };
}

/** `stops` must not be empty. */
export function rateDeparture(
  stops: readonly ScheduledStop[],
  timeMs: number,
  thresholds: AlertThresholds,
): Departure {
  const arrivals = stops.map((stop) => getArrival(stop, timeMs, thresholds));
  const worstArrival = greatest(arrivals, getRiskScore);
  if (!worstArrival) throw new RangeError('stops is empty.');
  return { timeMs, arrivals, worstArrival };
}

/** Rates leaving at `nowMs` and at each of the next STRIP_HOUR_COUNT whole hours at the first stop. */
export function rateHourlyDepartures(
  stops: readonly ScheduledStop[],
  nowMs: number,
  thresholds: AlertThresholds,
): Departure[] {
  const originRun = stops[0]?.run;
  const offsetMs = originRun ? getUtcOffsetSeconds(originRun, nowMs) * SECOND_MS : 0;
  const hourStartMs = nowMs - ((nowMs + offsetMs) % HOUR_MS);
  return range(STRIP_HOUR_COUNT + 1).map((index) =>
    rateDeparture(stops, Math.max(hourStartMs + index * HOUR_MS, nowMs), thresholds),
  );
}

/** Returns the earliest departure with the lowest risk, among those with data at every stop. */
export function findSafestDeparture(departures: readonly Departure[]): Departure | undefined {
  return least(
    departures.filter(({ arrivals }) => arrivals.every(({ step }) => step !== null)),
    ({ worstArrival }) => getRiskScore(worstArrival),
  );
}
