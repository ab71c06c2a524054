import * as z from 'zod';

import { countCharacters } from '@/utils/text';

export const CODE_LENGTH = 6;

/** The server sends one code per address in this time. */
export const CODE_INTERVAL_SECONDS = 60;

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTE_COUNT = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address, such as name@example.com.');

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
    `Use at most ${MAX_PASSWORD_BYTE_COUNT} characters. Letters such as å and emoji count as two or more.`,
  );

/** Returns the digits of a typed code, or the code within pasted text such as "Your code: 123 456". */
export function extractCode(text: string): string {
  const normalized = text.normalize('NFKC');
  const code = /\d{3}[\s-]?\d{3}/.exec(normalized)?.[0] ?? normalized;
  return code.replaceAll(/\D/g, '').slice(0, CODE_LENGTH);
}

/** "42 seconds" up to a minute, then whole minutes rounded up. */
export function formatWaitTime(seconds: number): string {
  if (seconds > 60) return `${Math.ceil(seconds / 60)} minutes`;
  return seconds === 1 ? '1 second' : `${seconds} seconds`;
}
