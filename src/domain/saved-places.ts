import * as z from 'zod';

import { placeSchema } from './place';

export const savedPlacesSchema = z.object({ places: z.array(placeSchema) });

export type SavedPlaces = z.infer<typeof savedPlacesSchema>;

export const EMPTY_SAVED_PLACES: SavedPlaces = { places: [] };
