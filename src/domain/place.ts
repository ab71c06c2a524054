import * as z from 'zod';

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  isCurrent: z.boolean(),
  createdAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

/** The current position is one place that moves, so its id is constant. */
export const CURRENT_PLACE_ID = '00000000-0000-0000-0000-000000000000';
