import * as z from 'zod';

import { parseNumberInput } from '@/utils/numbers';

import type { Position } from './position';

/** About one metre. */
const DECIMAL_COUNT = 5;

interface Axis {
  name: string;
  limit: number;
  positiveLetter: string;
  negativeLetter: string;
  example: string;
}

const LATITUDE: Axis = {
  name: 'latitude',
  limit: 90,
  positiveLetter: 'N',
  negativeLetter: 'S',
  example: '61.1153',
};
const LONGITUDE: Axis = {
  name: 'longitude',
  limit: 180,
  positiveLetter: 'E',
  negativeLetter: 'W',
  example: '10.4662',
};

/** Parses decimal degrees with a sign or a hemisphere letter. Returns null for any other text. */
function parseDegrees(text: string, { positiveLetter, negativeLetter }: Axis): number | null {
  const degreesText = text.toUpperCase().replace(/[°º]/, ' ').trim();
  const letterPattern = new RegExp(
    `^[${positiveLetter}${negativeLetter}]|[${positiveLetter}${negativeLetter}]$`,
  );
  const letter = letterPattern.exec(degreesText)?.[0];
  // Degrees have no thousands, so a comma is always the decimal separator.
  const parsed = parseNumberInput(degreesText.replace(letterPattern, '').replace(',', '.'));
  if (!parsed.isValid || parsed.value === null) return null;
  if (letter === positiveLetter && parsed.value < 0) return null;
  return letter === negativeLetter ? -Math.abs(parsed.value) : parsed.value;
}

function createDegreesSchema(axis: Axis): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDegrees(text, axis))
    .pipe(
      z
        .number(`Enter the ${axis.name} in degrees, such as ${axis.example}.`)
        .refine(
          (degrees) => Math.abs(degrees) <= axis.limit,
          `Enter a ${axis.name} from −${axis.limit} to ${axis.limit}.`,
        ),
    );
}

export const coordinatesSchema = z.object({
  lat: createDegreesSchema(LATITUDE),
  lon: createDegreesSchema(LONGITUDE),
});

/** Rounds a map position and wraps its longitude, which leaves ±180° after a pan across the antimeridian. */
export function normalizePosition({ lat, lon }: Position): Position {
  const wrappedLon = lon - 360 * Math.round(lon / 360);
  return {
    lat: Number(lat.toFixed(DECIMAL_COUNT)),
    lon: Number(wrappedLon.toFixed(DECIMAL_COUNT)),
  };
}
