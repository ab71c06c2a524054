import type { components } from '@/services/api/schema';

import { isSamePosition, type SavedPlace, type SavedPlaces } from './saved-places';

export type AccountPlace = components['schemas']['SavedPlace'];

export function needsUpload(place: SavedPlace): boolean {
  return !place.isUploaded || place.hasUnsentName;
}

/** Keeps only the places made on this phone. */
export function detachAccount(state: SavedPlaces): SavedPlaces {
  return {
    places: state.places
      .filter((place) => !place.isFromAccount)
      .map((place) => ({ ...place, isUploaded: false })),
    userId: null,
    deletedIds: [],
  };
}

export function attachAccount(state: SavedPlaces, userId: string): SavedPlaces {
  return state.userId === userId ? state : { ...detachAccount(state), userId };
}

function convertAccountPlace(accountPlace: AccountPlace, isFromAccount: boolean): SavedPlace {
  return {
    ...accountPlace,
    isCurrent: false,
    isFromAccount,
    isUploaded: true,
    hasUnsentName: false,
  };
}

/** Returns `place` itself if nothing changes, so that its row does not render again. */
function mergePlace(place: SavedPlace, accountPlace: AccountPlace): SavedPlace {
  const name = place.hasUnsentName ? place.name : accountPlace.name;
  return place.isUploaded && name === place.name ? place : { ...place, name, isUploaded: true };
}

/**
 * Applies the account's complete list. An uploaded place that the list lacks was deleted on another
 * phone. A new place with the name and position of one in the list takes that one's id.
 */
export function mergeAccountPlaces(
  state: SavedPlaces,
  accountPlaces: readonly AccountPlace[],
): SavedPlaces {
  const knownIds = new Set([...state.places.map((place) => place.id), ...state.deletedIds]);
  const incomingPlaces = accountPlaces.filter((accountPlace) => !knownIds.has(accountPlace.id));
  const duplicateIds = new Set<string>();
  const places: SavedPlace[] = [];

  for (const place of state.places) {
    const accountPlace = accountPlaces.find(({ id }) => id === place.id);
    if (accountPlace) places.push(mergePlace(place, accountPlace));
    if (accountPlace || place.isUploaded) continue;
    const duplicate = incomingPlaces.find(
      (incoming) => incoming.name === place.name && isSamePosition(incoming, place),
    );
    if (duplicate) duplicateIds.add(duplicate.id);
    else places.push(place);
  }
  for (const incoming of incomingPlaces) {
    places.push(convertAccountPlace(incoming, !duplicateIds.has(incoming.id)));
  }
  return { ...state, places };
}

/** A name that changed while `sentPlace` was in flight stays unsent. */
export function confirmUpload(state: SavedPlaces, sentPlace: SavedPlace): SavedPlaces {
  return {
    ...state,
    places: state.places.map((place) =>
      place.id === sentPlace.id
        ? { ...place, isUploaded: true, hasUnsentName: place.name !== sentPlace.name }
        : place,
    ),
  };
}

/** Applies another phone's deletion, unless the user has restored the place on this phone since. */
export function applyRemoteDeletion(state: SavedPlaces, placeId: string): SavedPlaces {
  return {
    ...state,
    places: state.places.filter((place) => place.id !== placeId || !place.isUploaded),
  };
}

export function confirmDeletion(state: SavedPlaces, placeId: string): SavedPlaces {
  return { ...state, deletedIds: state.deletedIds.filter((id) => id !== placeId) };
}
