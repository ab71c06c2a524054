import { z } from 'zod';

import { VARIABLES } from './variables.ts';

export const positionQuerySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
});

/** Units and time formats that the fake does not implement are rejected, never ignored. */
export const forecastQuerySchema = positionQuerySchema.extend({
  hourly: z
    .string()
    .transform((names) => names.split(','))
    .pipe(z.array(z.enum(Object.keys(VARIABLES)))),
  past_hours: z.coerce.number().int().min(0).max(2232).default(0),
  forecast_hours: z.coerce.number().int().min(0).max(384).default(168),
  timezone: z.enum(['auto', 'GMT']).default('GMT'),
  timeformat: z.literal('unixtime'),
  wind_speed_unit: z.literal('ms'),
});

export type ForecastQuery = z.infer<typeof forecastQuerySchema>;
