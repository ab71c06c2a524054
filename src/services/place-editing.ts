import type { PickedPlace, Place } from '@/domain/place';
import {
  createUniqueName,
  findPlaceAt,
  insertPlace,
  MAX_SAVED_PLACE_COUNT,
  removePlace,
  setPlaceName,
  type SavedPlace,
  type SavedPlaces,
} from '@/domain/saved-places';

import { createId } from './create-id';
import { syncPlaces, type PlaceServices } from './place-sync';

/** The change applies at once. SaveFailureBanner reports a failed write. */
function editPlaces(services: PlaceServices, update: (state: SavedPlaces) => SavedPlaces): void {
  void services.savedPlaces.updateState(update);
  void syncPlaces(services);
}

/** Returns the saved place at that position, adding it if necessary, or null if the list is full. */
export function savePlace(services: PlaceServices, { name, lat, lon }: PickedPlace): Place | null {
  const { places } = services.savedPlaces.getState();
  const existingPlace = findPlaceAt(places, { lat, lon });
  if (existingPlace) return existingPlace;
  if (places.length >= MAX_SAVED_PLACE_COUNT) return null;
  const place: Place = {
    id: createId(),
    name: createUniqueName(places, name),
    lat,
    lon,
    isCurrent: false,
    createdAt: new Date().toISOString(),
  };
  editPlaces(services, (state) => insertPlace(state, place));
  return place;
}

export function renamePlace(services: PlaceServices, placeId: string, name: string): void {
  editPlaces(services, (state) => setPlaceName(state, placeId, name));
}

/** Returns the deleted place, for restorePlace. Its stored runs are kept. */
export function deletePlace(services: PlaceServices, placeId: string): SavedPlace | null {
  const place = services.savedPlaces.getState().places.find(({ id }) => id === placeId);
  if (place) editPlaces(services, (state) => removePlace(state, placeId));
  return place ?? null;
}

export function restorePlace(services: PlaceServices, place: SavedPlace): void {
  editPlaces(services, (state) => insertPlace(state, place));
}
