import * as z from 'zod';

import { placeSchema, type Place } from './place';
import { getDistanceKm, type Position } from './position';

/** Applies only to adding. A merge with an account may exceed it. */
export const MAX_SAVED_PLACE_COUNT = 50;

/** Small enough that a bridge and its approach can be separate places. */
const SAME_PLACE_DISTANCE_KM = 0.02;

const savedPlaceSchema = placeSchema.extend({
  /** True if the place arrived by sync, false if it was made on this phone. */
  isFromAccount: z.boolean().default(false),
  /** True once the account has held the place, so that its absence there means a deletion. */
  isUploaded: z.boolean().default(false),
  hasUnsentName: z.boolean().default(false),
});

export const savedPlacesSchema = z.object({
  places: z.array(savedPlaceSchema),
  /** The account that `isUploaded` and `deletedIds` refer to. */
  userId: z.string().nullable().default(null),
  /** Deletions that the account has not confirmed. */
  deletedIds: z.array(z.string()).default([]),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedPlaces = z.infer<typeof savedPlacesSchema>;

export const EMPTY_SAVED_PLACES: SavedPlaces = { places: [], userId: null, deletedIds: [] };

export function isSamePosition(first: Position, second: Position): boolean {
  return getDistanceKm(first, second) <= SAME_PLACE_DISTANCE_KM;
}

export function findPlaceAt(places: readonly Place[], position: Position): Place | undefined {
  return places.find((place) => isSamePosition(place, position));
}

/** Numbers a name that is taken, so that two pins near one town can be told apart. */
export function createUniqueName(places: readonly Place[], name: string): string {
  const takenNames = new Set(places.map((place) => place.name));
  if (!takenNames.has(name)) return name;
  let suffix = 2;
  while (takenNames.has(`${name} ${suffix}`)) suffix += 1;
  return `${name} ${suffix}`;
}

/** Adds a new place or restores a deleted one. Either is uploaded unless the account has it. */
export function insertPlace(state: SavedPlaces, place: Place | SavedPlace): SavedPlaces {
  return {
    ...state,
    places: [
      ...state.places.filter(({ id }) => id !== place.id),
      { isFromAccount: false, hasUnsentName: false, ...place, isUploaded: false },
    ],
    deletedIds: state.deletedIds.filter((id) => id !== place.id),
  };
}

export function setPlaceName(state: SavedPlaces, placeId: string, name: string): SavedPlaces {
  return {
    ...state,
    places: state.places.map((place) =>
      place.id === placeId && place.name !== name ? { ...place, name, hasUnsentName: true } : place,
    ),
  };
}

/** Records the deletion even if `isUploaded` is false, because an upload can commit and time out. */
export function removePlace(state: SavedPlaces, placeId: string): SavedPlaces {
  return {
    ...state,
    places: state.places.filter((place) => place.id !== placeId),
    deletedIds: state.userId === null ? [] : [...state.deletedIds, placeId],
  };
}
