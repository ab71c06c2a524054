import { pairs, reverse } from 'd3-array';
import * as z from 'zod';

import { getDistanceKm } from './position';
import { MINUTES_PER_HOUR } from './trip-duration';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 10;

/** Road distance over straight-line distance. */
const DETOUR_FACTOR = 1.3;
const MEAN_SPEED_KMH = 70;

/** `id` identifies the stop, not its place, so a trip can visit one place twice. */
const tripStopSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
});

const editedLegSchema = z.object({
  stopIds: z.tuple([z.string(), z.string()]),
  durationMinutes: z.number(),
});

export const tripSchema = z.object({
  stops: z.array(tripStopSchema),
  /** An edit applies whenever its two stops are adjacent, in either direction. */
  editedLegs: z.array(editedLegSchema),
  /** Null means now. */
  departureMs: z.number().nullable(),
});

export type Trip = z.infer<typeof tripSchema>;
export type TripRoute = Omit<Trip, 'departureMs'>;
export type TripStop = z.infer<typeof tripStopSchema>;
type EditedLeg = z.infer<typeof editedLegSchema>;

export interface TripLeg {
  from: TripStop;
  to: TripStop;
  estimatedMinutes: number;
  /** The user's duration if `isEdited`, otherwise `estimatedMinutes`. */
  durationMinutes: number;
  isEdited: boolean;
}

export const EMPTY_TRIP: Trip = { stops: [], editedLegs: [], departureMs: null };

function connectsStops({ stopIds }: EditedLeg, from: TripStop, to: TripStop): boolean {
  return stopIds.includes(from.id) && stopIds.includes(to.id);
}

export function getLegs({ stops, editedLegs }: TripRoute): TripLeg[] {
  return pairs(stops, (from, to) => {
    const estimatedHours = (getDistanceKm(from, to) * DETOUR_FACTOR) / MEAN_SPEED_KMH;
    const estimatedMinutes = Math.round(estimatedHours * MINUTES_PER_HOUR);
    const editedLeg = editedLegs.find((candidate) => connectsStops(candidate, from, to));
    return {
      from,
      to,
      estimatedMinutes,
      durationMinutes: editedLeg?.durationMinutes ?? estimatedMinutes,
      isEdited: editedLeg !== undefined,
    };
  });
}

/** A null `durationMinutes` restores the estimate. */
export function setLegDuration(
  trip: Trip,
  { from, to }: Pick<TripLeg, 'from' | 'to'>,
  durationMinutes: number | null,
): Trip {
  const editedLegs = trip.editedLegs.filter((editedLeg) => !connectsStops(editedLeg, from, to));
  if (durationMinutes !== null) editedLegs.push({ stopIds: [from.id, to.id], durationMinutes });
  return { ...trip, editedLegs };
}

/** Returns `trip` unchanged if it already has MAX_STOP_COUNT stops. */
export function insertStop(trip: Trip, index: number, stop: TripStop): Trip {
  if (trip.stops.length >= MAX_STOP_COUNT) return trip;
  return { ...trip, stops: [...trip.stops.slice(0, index), stop, ...trip.stops.slice(index)] };
}

export function moveStop(trip: Trip, stop: TripStop, targetIndex: number): Trip {
  const stops = trip.stops.filter(({ id }) => id !== stop.id);
  return insertStop({ ...trip, stops }, targetIndex, stop);
}

export function removeStop(trip: Trip, stopId: string): Trip {
  return {
    ...trip,
    stops: trip.stops.filter(({ id }) => id !== stopId),
    editedLegs: trip.editedLegs.filter(({ stopIds }) => !stopIds.includes(stopId)),
  };
}

export function reverseStops(trip: Trip): Trip {
  return { ...trip, stops: reverse(trip.stops) };
}

/** A departure in the past counts as now. */
export function getDepartureMs({ departureMs }: Trip, nowMs: number): number {
  return Math.max(departureMs ?? nowMs, nowMs);
}
