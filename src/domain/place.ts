import * as z from 'zod';

import { countCharacters, normalizeSpaces } from '@/utils/text';

import type { Position } from './position';

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  isCurrent: z.boolean(),
  createdAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

/** A named position from search, the map or the phone. `id` is set where it is an existing place. */
export interface PickedPlace extends Position {
  name: string;
  id?: string;
}

/** The current position is one place that moves, so its id is constant. */
export const CURRENT_PLACE_ID = '00000000-0000-0000-0000-000000000000';

const MAX_NAME_LENGTH = 100;

export const placeNameSchema = z
  .string()
  .overwrite(normalizeSpaces)
  .min(1, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  );
