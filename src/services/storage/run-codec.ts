import * as z from 'zod';

import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { STEP_COUNT } from '@/domain/steps';

import { parseVersioned, serializeVersioned } from './versioned-json';

/** Steps are stored as one array per field, which takes a quarter of the space of 128 objects. */
type StepColumns = { [Field in keyof ForecastStep]: ForecastStep[Field][] };

function createColumnSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.array(valueSchema).length(STEP_COUNT);
}

const timeSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const iceLevelSchema = z.enum(['none', 'local', 'moderate', 'black']);
const measurements = createColumnSchema(z.number().nullable());
const flags = createColumnSchema(z.boolean());

const stepColumnsSchema = z.object({
  time: createColumnSchema(timeSchema),
  utcOffsetSeconds: createColumnSchema(z.number()),
  airTempC: measurements,
  dewPointC: measurements,
  humidityPct: measurements,
  pressureHpa: measurements,
  visibilityM: measurements,
  windMs: measurements,
  gustMs: measurements,
  windDirDeg: measurements,
  precipMm: measurements,
  precipType: createColumnSchema(
    z.enum(['none', 'rain', 'sleet', 'snow', 'freezingRain']).nullable(),
  ),
  cloudCoverPct: measurements,
  cloudType: createColumnSchema(
    z.enum(['clear', 'cumulus', 'stratus', 'cirrus', 'cumulonimbus', 'fog']).nullable(),
  ),
  surfaceTempC: measurements,
  surfaceTempMinC: measurements,
  pavementCorrectionC: measurements,
  dewDeficitC: measurements,
  frost: flags,
  iceLevel: createColumnSchema(iceLevelSchema),
  surfaceState: createColumnSchema(
    z.enum(['dry', 'wet', 'frost', 'slush', 'snow', 'ice', 'unknown']),
  ),
  surfaceWaterMm: measurements,
  evaporationMm: measurements,
  newSnowCm: measurements,
  snowDepthCm: measurements,
  meltMm: measurements,
  runoffMm: measurements,
  tempTrend: createColumnSchema(z.enum(['cold', 'neutral', 'warm'])),
  alerts: createColumnSchema(z.array(z.enum(['ice', 'frost']))),
  observationAdjusted: flags,
}) satisfies z.ZodType<StepColumns>;

const STEP_FIELDS = Object.keys(stepColumnsSchema.shape) as (keyof ForecastStep)[];

const RUN_FORMAT = {
  version: 1,
  schema: z.object({
    placeId: z.string(),
    lat: z.number(),
    lon: z.number(),
    elevationM: z.number().nullable(),
    timeZone: z.string(),
    fetchedAt: timeSchema,
    source: z.string(),
    refined: z.boolean(),
    observationCount: z.number(),
    latestObservationAt: timeSchema.nullable(),
    hazards: z.array(
      z.object({
        type: z.enum(['ice', 'snow', 'frost']),
        iceLevel: iceLevelSchema,
        startTime: timeSchema,
        endTime: timeSchema,
        minSurfaceTempC: z.number().nullable(),
        cause: z.enum(['observation', 'snowfall', 'freezingRain', 'wetRoad', 'condensation']),
      }),
    ),
    steps: stepColumnsSchema,
  }),
};

export function serializeRun(run: ForecastRun, placeId: string): string {
  const columns = STEP_FIELDS.map((field) => [field, run.steps.map((step) => step[field])]);
  return serializeVersioned(RUN_FORMAT, {
    ...run,
    placeId,
    steps: Object.fromEntries(columns) as StepColumns,
  });
}

/** Returns null if `text` is not a valid stored run. */
export function parseRun(text: string): ForecastRun | null {
  const storedRun = parseVersioned(RUN_FORMAT, text);
  if (!storedRun) return null;
  const steps = Array.from({ length: STEP_COUNT }, (_, index) => {
    const step: Partial<Record<keyof ForecastStep, unknown>> = {};
    for (const field of STEP_FIELDS) step[field] = storedRun.steps[field][index];
    return step as ForecastStep;
  });
  return { ...storedRun, steps };
}
