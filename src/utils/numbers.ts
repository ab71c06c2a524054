const MINUS_SIGN = '−';
const LEADING_MINUS = /^[\p{Pd}−]\s*/u;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Formats with exactly `decimalCount` decimals, a typographic minus and no negative zero. */
export function formatFixed(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(magnitude) !== 0 ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

/** Like formatFixed, without trailing zeros. */
export function formatNumber(value: number, maxDecimalCount: number): string {
  return String(Number(value.toFixed(maxDecimalCount))).replace('-', MINUS_SIGN);
}

export type ParsedNumber =
  { isValid: true; value: number | null } | { isValid: false; message: string };

/**
 * Parses a typed number with a decimal point or comma, any dash as the minus sign, and spaces between
 * thousands. Blank text is null. `message` is written for the user.
 */
export function parseNumberInput(text: string): ParsedNumber {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(LEADING_MINUS, '-')
    .replaceAll(/(?<=\d)\s(?=\d{3}(?!\d))/g, '');
  if (normalized === '') return { isValid: true, value: null };
  const decimalText = normalized.replace(',', '.');
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(normalized)) {
    return {
      isValid: false,
      message: `The comma is unclear. Enter ${normalized.replace(',', '')} or ${Number(decimalText)}.`,
    };
  }
  if (!/^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(decimalText)) {
    return { isValid: false, message: 'Enter a number, such as 12 or 2.5.' };
  }
  // Adding 0 converts negative zero to zero.
  return { isValid: true, value: Number(decimalText) + 0 };
}

/** Adds or removes the minus sign of a typed number. */
export function toggleSign(text: string): string {
  const trimmed = text.trim().replace(/^\+/, '');
  return LEADING_MINUS.test(trimmed) ? trimmed.replace(LEADING_MINUS, '') : `-${trimmed}`;
}
