import * as z from 'zod';

import { clampValue, parseNumberInput } from '@/utils/numbers';
import { normalizeSpaces } from '@/utils/text';

export const MINUTES_PER_HOUR = 60;

const MAX_DURATION_HOURS = 72;
export const MAX_DURATION_MINUTES = MAX_DURATION_HOURS * MINUTES_PER_HOUR;
const DURATION_INCREMENT_MINUTES = 15;

/** A whole number without a unit is minutes above this value, and ambiguous up to it. */
const MAX_AMBIGUOUS_NUMBER = 12;

/** "45 min", "2 h" or "1 h 20 min". */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns the next multiple of DURATION_INCREMENT_MINUTES in `direction`, within the limits. */
export function stepDuration(durationMinutes: number, direction: 1 | -1): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  const incrementCount = round(durationMinutes / DURATION_INCREMENT_MINUTES) + direction;
  return clampValue(incrementCount * DURATION_INCREMENT_MINUTES, 0, MAX_DURATION_MINUTES);
}

/** Rewrites "1 Hour 30 mins", "1:30" and "1 30" as "1h30m" or "1h30". */
function normalizeDuration(text: string): string {
  return normalizeSpaces(text.normalize('NFKC').toLowerCase())
    .replace(/^(\d+)[ :](\d\d?)(?: ?h)?$/, '$1h$2')
    .replace(/ ?(?:hours?|hrs?|h|:)[., ]*(?:and )?/, 'h')
    .replace(/ ?m(?:in(?:ute)?s?)?\.?$/, 'm');
}

/** Returns the message for a number without a unit that has two plausible readings, or null. */
function describeAmbiguity(text: string): string | null {
  if (/^\d+[.,][0-5]\d$/.test(text) && !text.endsWith('00'))
    return `Enter ${text.replace(/[.,]/, ':')} for hours and minutes, or ${text} h.`;
  const isSmallInteger = /^0*[1-9]\d?$/.test(text) && Number(text) <= MAX_AMBIGUOUS_NUMBER;
  return isSmallInteger ? `Add the unit: ${text} h or ${text} min.` : null;
}

/** Returns 0 for an absent part and NaN for an invalid one. */
function parseDurationPart(text = ''): number {
  const result = parseNumberInput(text);
  return result.isValid ? (result.value ?? 0) : Number.NaN;
}

/** Returns NaN if the normalized `text` is not a duration. A decimal without a unit is hours. */
function parseMinutes(text: string): number {
  const textWithUnit = /^\d*[.,]\d+$/.test(text) ? `${text}h` : text;
  const match = /^(?:([\d.,]+)h)?(?:([\d.,]+)m|(\d+))?$/.exec(textWithUnit);
  if (!match || text === '') return Number.NaN;
  const [, hours, minutes, bareMinutes] = match;
  return Math.round(
    parseDurationPart(hours) * MINUTES_PER_HOUR + parseDurationPart(minutes ?? bareMinutes),
  );
}

/** Parses a typed duration into whole minutes. Its messages are written for the user. */
export const durationSchema = z
  .string()
  .overwrite(normalizeDuration)
  .superRefine((text, context) => {
    const message = describeAmbiguity(text);
    if (message) context.addIssue(message);
  })
  .transform(parseMinutes)
  .pipe(
    z
      .number('Enter a time such as 1 h 30 min, 1:30 or 45 min.')
      .max(MAX_DURATION_MINUTES, `Enter at most ${MAX_DURATION_HOURS} h.`),
  );
