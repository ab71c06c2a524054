import * as z from 'zod';

import { clampValue, formatNumber, parseNumberInput } from './numbers';
import {
  convertToDisplay,
  convertToMetric,
  getUnit,
  type Quantity,
  type UnitSystem,
} from './units';

/** Inclusive bounds in the quantity's metric unit. */
export interface QuantityLimits {
  quantity: Quantity;
  min: number;
  max: number;
}

/** Keeps three significant digits of a small value, such as 0.1 mm in inches. */
function roundForInput(displayValue: number): number {
  return Number(
    Math.abs(displayValue) < 10 ? displayValue.toPrecision(3) : displayValue.toFixed(1),
  );
}

/** Returns the text that prefills a field with `metricValue`, without its unit. */
export function formatQuantityInput(
  quantity: Quantity,
  metricValue: number | null,
  units: UnitSystem,
): string {
  if (metricValue === null) return '';
  return formatNumber(roundForInput(convertToDisplay(quantity, metricValue, units)), 5);
}

/** Creates a schema from text typed in `units` to a metric value within `limits`, or null if blank. */
export function createQuantitySchema(
  { quantity, min, max }: QuantityLimits,
  units: UnitSystem,
): z.ZodType<number | null, string> {
  const displayMin = roundForInput(convertToDisplay(quantity, min, units));
  const displayMax = roundForInput(convertToDisplay(quantity, max, units));
  const range = [min, max].map((limit) => formatQuantityInput(quantity, limit, units)).join(' to ');

  return z.string().transform((text, context) => {
    const parsed = parseNumberInput(text);
    if (!parsed.isValid) {
      context.addIssue(parsed.message);
      return null;
    }
    if (parsed.value === null) return null;
    if (parsed.value < displayMin || parsed.value > displayMax) {
      context.addIssue(`Enter a value from ${range} ${getUnit(quantity, units).label}.`);
      return null;
    }
    // The stated limits are rounded, so a value at a limit can convert to just beyond it.
    const metricValue = Number(convertToMetric(quantity, parsed.value, units).toFixed(4));
    return clampValue(metricValue, min, max);
  });
}
