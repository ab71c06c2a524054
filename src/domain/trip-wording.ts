import { greatest } from 'd3-array';

import { createTimeFormatter, formatAge } from '@/utils/time';
import type { UnitSystem } from '@/utils/units';

import { ALERT_LABELS } from './alerts';
import { isOutdated } from './auto-update';
import { describeStepCause } from './hazard-cause';
import { filterHazardsBetween, getHazards } from './hazards';
import { isOutlook } from './outlook';
import { ROAD_CONDITION_LABELS } from './road-condition';
import { getStepEndMs, getStepStartMs } from './steps';
import { getRiskScore, STRIP_HOUR_COUNT, type Arrival, type Departure } from './trip-rating';

export interface TripWordingContext {
  nowMs: number;
  uses24HourClock: boolean;
  units: UnitSystem;
}

interface TripVerdict {
  title: string;
  headline: string;
  explanation: string;
}

function isHazardous({ level }: Arrival): boolean {
  return level === 'slippery' || level === 'alert';
}

export function isArrivalOutlook({ stop, step, timeMs }: Arrival): boolean {
  return stop.run !== null && step !== null && isOutlook(stop.run, timeMs);
}

/** "05:10" or "Sat 05:10" at the stop, with its zone where it differs from the phone's. */
function formatArrivalTime({ stop, timeMs }: Arrival, context: TripWordingContext): string {
  const time = createTimeFormatter(stop.run, context.uses24HourClock);
  return `${time.formatDateTime(timeMs, context.nowMs)}${time.formatZoneSuffix(timeMs)}`;
}

/** "now", "21:00" or "Sat 11:00", at the first stop. */
export function formatDepartureTime(
  { timeMs, arrivals }: Departure,
  context: TripWordingContext,
): string {
  const [origin] = arrivals;
  return origin && timeMs > context.nowMs ? formatArrivalTime(origin, context) : 'now';
}

/** "Black ice", or "Strong gusts" on a road that is not slippery. */
function getHazardLabel({ level, condition, alerts: [firstAlert] }: Arrival): string {
  return level === 'alert' && firstAlert
    ? ALERT_LABELS[firstAlert]
    : ROAD_CONDITION_LABELS[condition];
}

/** "frost at Otta". */
function describeHazard(arrival: Arrival): string {
  return `${getHazardLabel(arrival).toLowerCase()} at ${arrival.stop.name}`;
}

/** "Otta" for one arrival, otherwise "3 stops". */
function nameStops(arrivals: readonly Arrival[]): string {
  const [firstArrival] = arrivals;
  return firstArrival && arrivals.length === 1
    ? firstArrival.stop.name
    : `${arrivals.length} stops`;
}

function isLoading({ arrivals }: Departure): boolean {
  return arrivals.some(({ stop }) => stop.isLoading);
}

function describeMissingData(departure: Departure): string | null {
  const unknownArrivals = departure.arrivals.filter(({ level }) => level === 'unknown');
  if (unknownArrivals.length === 0) return null;
  return `No forecast${isLoading(departure) ? ' yet' : ''} for ${nameStops(unknownArrivals)}.`;
}

function describeOtherHazards({ arrivals, worstArrival }: Departure): string | null {
  const otherArrivals = arrivals.filter(
    (arrival) => arrival !== worstArrival && isHazardous(arrival),
  );
  const nextWorstArrival = greatest(otherArrivals, getRiskScore);
  if (!nextWorstArrival) return null;
  const remainder = otherArrivals.length > 1 ? `, and ${otherArrivals.length - 1} more` : '';
  return `Also ${describeHazard(nextWorstArrival)}${remainder}.`;
}

function describeCause({ stop: { run }, step, level }: Arrival, units: UnitSystem): string | null {
  if (!run || !step || level !== 'slippery') return null;
  const hazards = filterHazardsBetween(getHazards(run), getStepStartMs(step), getStepEndMs(step));
  return describeStepCause(step, hazards, units);
}

function getHazardVerdict(departure: Departure, context: TripWordingContext): TripVerdict {
  const { arrivals, worstArrival } = departure;
  const affectedCount = arrivals.filter(({ level }) => level === worstArrival.level).length;
  const subject = worstArrival.level === 'slippery' ? 'Slippery' : 'Alert';
  return {
    title: `${subject} at ${affectedCount} of ${arrivals.length} stops`,
    headline: getHazardLabel(worstArrival),
    explanation: [
      `At ${worstArrival.stop.name}, ${formatArrivalTime(worstArrival, context)}.`,
      describeOtherHazards(departure) ?? describeCause(worstArrival, context.units),
      describeMissingData(departure),
    ]
      .filter(Boolean)
      .join(' '),
  };
}

function getUnknownVerdict(departure: Departure): TripVerdict {
  const warning = describeOtherHazards(departure) ?? 'The road there may be slippery.';
  return {
    title: 'Not every stop is checked',
    headline: isLoading(departure) ? 'Checking…' : 'Unknown',
    explanation: [describeMissingData(departure), warning].join(' '),
  };
}

function getClearVerdict(
  { arrivals, worstArrival }: Departure,
  context: TripWordingContext,
): TripVerdict {
  const lastArrival = arrivals.at(-1) ?? worstArrival;
  const wetArrivals = arrivals.filter(({ condition }) => condition === 'wet');
  const surface =
    wetArrivals.length > 0 ? `Wet at ${nameStops(wetArrivals)}.` : 'Dry at every stop.';
  return {
    title: 'No ice or snow at the stops',
    headline: ROAD_CONDITION_LABELS[worstArrival.condition],
    explanation: `${surface} You reach ${lastArrival.stop.name} at ${formatArrivalTime(lastArrival, context)}.`,
  };
}

/** Says whether `departure` meets a slippery road, where and when. */
export function getTripVerdict(departure: Departure, context: TripWordingContext): TripVerdict {
  if (isHazardous(departure.worstArrival)) return getHazardVerdict(departure, context);
  return departure.worstArrival.level === 'unknown'
    ? getUnknownVerdict(departure)
    : getClearVerdict(departure, context);
}

/** Only a departure without any hazard is called safest. */
export function getSafestLabel({ worstArrival }: Departure): string {
  return worstArrival.level === 'clear' ? 'Safest' : 'Least risk';
}

/** `departure` is the result of findSafestDeparture. */
export function describeSafestDeparture(
  departure: Departure,
  context: TripWordingContext,
): { title: string; detail: string } {
  const { worstArrival } = departure;
  const title = `${getSafestLabel(departure)}: leave ${formatDepartureTime(departure, context)}`;
  if (isHazardous(worstArrival)) return { title, detail: `Still ${describeHazard(worstArrival)}` };
  const quality = worstArrival.condition === 'dry' ? 'dry trip' : 'trip without a hazard';
  return { title, detail: `The first ${quality} in ${STRIP_HOUR_COUNT} h` };
}

export function getArrivalLabel({ stop, step, condition }: Arrival): string {
  if (step) return ROAD_CONDITION_LABELS[condition];
  return stop.isLoading ? 'Loading…' : 'No forecast';
}

/** Says why an arrival has no data, or how far its data can be trusted. Empty if there is nothing. */
export function describeArrivalData(arrival: Arrival, nowMs: number): string {
  const { run, error } = arrival.stop;
  if (!run) return error ? 'Couldn’t load the forecast for this stop.' : '';
  const isOld = error !== null || isOutdated(run.fetchedAt, nowMs);
  return [
    !arrival.step && 'The forecast doesn’t cover this time',
    isArrivalOutlook(arrival) && 'Outlook, less certain',
    arrival.step?.observationAdjusted && 'Adjusted by observation',
    isOld && `Updated ${formatAge(Date.parse(run.fetchedAt), nowMs)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
