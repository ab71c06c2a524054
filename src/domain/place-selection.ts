import * as z from 'zod';

import { placeSchema, type Place } from './place';

export const placeSelectionSchema = z.object({
  selectedPlaceId: z.string().nullable(),
  currentPlace: placeSchema.nullable(),
  /** The place that was refined last, and which of its two runs is shown. */
  refinement: z.object({ placeId: z.string(), variant: z.enum(['area', 'refined']) }).nullable(),
  /** After a denial, only the user's own action may show the permission prompt again. */
  wasLocationDenied: z.boolean(),
});

export type PlaceSelection = z.infer<typeof placeSelectionSchema>;

export const EMPTY_PLACE_SELECTION: PlaceSelection = {
  selectedPlaceId: null,
  currentPlace: null,
  refinement: null,
  wasLocationDenied: false,
};

/** Falls back to the current position, then the first saved place, if the selected one was deleted. */
export function getSelectedPlace(
  selection: PlaceSelection,
  savedPlaces: readonly Place[],
): Place | null {
  const savedPlace = savedPlaces.find((place) => place.id === selection.selectedPlaceId);
  return savedPlace ?? selection.currentPlace ?? savedPlaces[0] ?? null;
}
