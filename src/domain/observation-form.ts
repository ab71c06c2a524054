import * as z from 'zod';

import { DAY_MS } from '@/constants/time';
import {
  createQuantitySchema,
  formatQuantityInput,
  type QuantityLimits,
} from '@/utils/quantity-input';
import { countCharacters } from '@/utils/text';
import type { UnitSystem } from '@/utils/units';

import { OBSERVED_STATES, type ObservationValues, type ObservedState } from './observation';
import type { Position } from './position';
import type { Rejection } from './queued-observations';

export const MAX_NOTE_LENGTH = 280;
export const MAX_OBSERVATION_AGE_MS = 30 * DAY_MS;

export const MEASUREMENT_LIMITS = {
  surfaceTempC: { quantity: 'temperature', min: -60, max: 80 },
  snowDepthCm: { quantity: 'snow', min: 0, max: 1000 },
} satisfies Record<string, QuantityLimits>;

export type Measurement = keyof typeof MEASUREMENT_LIMITS;

export interface FormPosition extends Position {
  name: string;
}

export interface ObservationInput {
  surfaceState: ObservedState | null;
  /** Null follows the viewed place. */
  position: FormPosition | null;
  /** Null is the moment of submission. */
  observedAt: string | null;
  /** The two measurements are text in the user's units. */
  surfaceTempC: string;
  snowDepthCm: string;
  note: string;
}

export const EMPTY_OBSERVATION_INPUT: ObservationInput = {
  surfaceState: null,
  position: null,
  observedAt: null,
  surfaceTempC: '',
  snowDepthCm: '',
  note: '',
};

interface SchemaContext {
  units: UnitSystem;
  viewedPlace: Position | null;
  /** The observation being edited. */
  original?: ObservationValues;
}

function formatMeasurement(name: Measurement, value: number | null, units: UnitSystem): string {
  return formatQuantityInput(MEASUREMENT_LIMITS[name].quantity, value, units);
}

export function createObservationInput(
  values: ObservationValues,
  positionName: string,
  units: UnitSystem,
): ObservationInput {
  return {
    surfaceState: values.surfaceState,
    position: { name: positionName, lat: values.lat, lon: values.lon },
    observedAt: values.observedAt,
    surfaceTempC: formatMeasurement('surfaceTempC', values.surfaceTempC, units),
    snowDepthCm: formatMeasurement('snowDepthCm', values.snowDepthCm, units),
    note: values.note ?? '',
  };
}

/** Rewrites typed text for other units. Invalid text is returned unchanged. */
export function convertMeasurementText(
  name: Measurement,
  text: string,
  { from, to }: { from: UnitSystem; to: UnitSystem },
): string {
  const result = createQuantitySchema(MEASUREMENT_LIMITS[name], from).safeParse(text);
  return result.success ? formatMeasurement(name, result.data, to) : text;
}

/** Prefilled text is rounded, so text that the user has not changed yields the original value. */
function createMeasurementSchema(
  name: Measurement,
  { units, original }: SchemaContext,
): z.ZodType<number | null, string> {
  const schema = createQuantitySchema(MEASUREMENT_LIMITS[name], units);
  if (!original) return schema;
  const prefilledValue = schema.safeParse(formatMeasurement(name, original[name], units)).data;
  return schema.transform((value) => (value === prefilledValue ? original[name] : value));
}

export function createObservationSchema(
  schemaContext: SchemaContext,
): z.ZodType<ObservationValues, ObservationInput> {
  return z
    .object({
      surfaceState: z
        .enum(OBSERVED_STATES)
        .nullable()
        .pipe(z.enum(OBSERVED_STATES, 'Choose how the road is.')),
      position: z
        .object({ name: z.string(), lat: z.number(), lon: z.number() })
        .nullable()
        .transform((position) => position ?? schemaContext.viewedPlace)
        .pipe(z.object({ lat: z.number(), lon: z.number() }, 'Choose where the road is.')),
      observedAt: z
        .string()
        .nullable()
        .transform((observedAt) => observedAt ?? new Date().toISOString()),
      surfaceTempC: createMeasurementSchema('surfaceTempC', schemaContext),
      snowDepthCm: createMeasurementSchema('snowDepthCm', schemaContext),
      note: z
        .string()
        .trim()
        .refine(
          (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
          `Use at most ${MAX_NOTE_LENGTH} characters.`,
        )
        .transform((note) => note || null),
    })
    .transform(({ position: { lat, lon }, ...values }) => ({ lat, lon, ...values }));
}

function getInputName(apiField: string): keyof ObservationInput | null {
  if (apiField === 'lat' || apiField === 'lon') return 'position';
  return apiField in EMPTY_OBSERVATION_INPUT ? (apiField as keyof ObservationInput) : null;
}

/** Maps the server's field errors to the form's fields. */
export function getInputErrors(
  rejection: Rejection,
): { name: keyof ObservationInput; message: string }[] {
  return Object.entries(rejection.fieldErrors).flatMap(([apiField, message]) => {
    const name = getInputName(apiField);
    return name ? [{ name, message }] : [];
  });
}

/** Moves the form's time by `offsetMs`. A result at or after `nowMs` is null, which means now. */
export function shiftObservedAt(
  observedAt: string | null,
  offsetMs: number,
  nowMs: number,
): string | null {
  const timeMs = (observedAt === null ? nowMs : Date.parse(observedAt)) + offsetMs;
  return timeMs >= nowMs ? null : new Date(timeMs).toISOString();
}
