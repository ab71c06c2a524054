import { least } from 'd3-array';
import * as z from 'zod';

import type { components } from '@/services/api/schema';
import type { TimeFormatter } from '@/utils/time';
import { formatQuantity, type UnitSystem } from '@/utils/units';

import type { Place } from './place';
import { formatPosition, getDistanceKm, type Position } from './position';
import { ROAD_CONDITION_LABELS, type RoadCondition } from './road-condition';

export type Observation = components['schemas']['Observation'];
export type NearbyObservation = components['schemas']['NearbyObservation'];
export type ObservedState = components['schemas']['ObservedState'];

export const OBSERVED_STATES = [
  'dry',
  'wet',
  'slush',
  'snow',
  'frost',
  'ice',
] as const satisfies ObservedState[];

/** An observation corrects forecasts up to this distance. */
export const OBSERVATION_RADIUS_KM = 10;

const SAME_PLACE_DISTANCE_KM = 0.5;

/** The part of an observation that its author chooses. */
export const observationValuesSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  observedAt: z.string(),
  surfaceState: z.enum(OBSERVED_STATES),
  surfaceTempC: z.number().nullable(),
  snowDepthCm: z.number().nullable(),
  note: z.string().nullable(),
});

export type ObservationValues = z.infer<typeof observationValuesSchema>;

/** The forecast treats reported ice as black ice. */
export function getObservedCondition(state: ObservedState): RoadCondition {
  return state === 'ice' ? 'blackIce' : state;
}

export function getObservedLabel(state: ObservedState): string {
  return state === 'ice' ? 'Ice' : ROAD_CONDITION_LABELS[state];
}

/** Returns a text for each measurement that was taken: "Road −3.0 °C", "Snow 12 cm". */
export function describeMeasurements(
  { surfaceTempC, snowDepthCm }: ObservationValues,
  units: UnitSystem,
): string[] {
  return [
    surfaceTempC !== null && `Road ${formatQuantity('temperature', surfaceTempC, units)}`,
    snowDepthCm !== null && `Snow ${formatQuantity('snow', snowDepthCm, units)}`,
  ].filter((text) => text !== false);
}

/** Returns the nearest of `places` whose forecast an observation at `position` corrects. */
export function findAffectedPlace(position: Position, places: readonly Place[]): Place | null {
  const nearest = least(places, (place) => getDistanceKm(place, position));
  return nearest && getDistanceKm(nearest, position) < OBSERVATION_RADIUS_KM ? nearest : null;
}

/** "Dombås", "Dombås, 2.1 km away", or coordinates if none of `places` is near. */
export function describePosition(
  position: Position,
  places: readonly Place[],
  units: UnitSystem,
): string {
  const place = findAffectedPlace(position, places);
  if (!place) return formatPosition(position);
  return getDistanceKm(place, position) <= SAME_PLACE_DISTANCE_KM
    ? place.name
    : `${place.name}, ${describeDistance(position, place, units)}`;
}

/** "Fri 8 Jan · 14:00", followed by the zone where it differs from the phone's. */
export function formatObservedTime(timeMs: number, time: TimeFormatter): string {
  return `${time.formatDate(timeMs)} · ${time.formatClock(timeMs)}${time.formatZoneSuffix(timeMs)}`;
}

/** "At this spot" or "2.1 km away". Shared positions are rounded to about 100 m. */
export function describeDistance(position: Position, origin: Position, units: UnitSystem): string {
  const distanceKm = getDistanceKm(origin, position);
  return distanceKm <= 0.1
    ? 'At this spot'
    : `${formatQuantity('distance', distanceKm, units)} away`;
}
