import { expect, test } from 'vitest';

import { emailSchema, extractCode, formatWaitTime, newPasswordSchema } from './credentials';

test.each([
  [' Kari@Example.COM ', 'kari@example.com'],
  ['bjørn+vei@blåbær.no', 'bjørn+vei@blåbær.no'],
])('normalizes the address %j', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

test.each(['', 'kari', 'kari nordmann@example.com'])('refuses the address %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['012345', '012345'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['１２３４５６', '123456'],
  ['Valid for 10 minutes: 481516', '481516'],
  ['12a', '12'],
  ['1234567', '123456'],
])('extracts the code from %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  ['7 letters', 'a'.repeat(7), false],
  ['8 letters', 'a'.repeat(8), true],
  ['4 emoji', '🚗'.repeat(4), false],
  ['72 bytes', 'å'.repeat(36), true],
  ['74 bytes', 'å'.repeat(37), false],
])('validates a password of %s', (_name, password, expected) => {
  expect(newPasswordSchema.safeParse(password).success).toBe(expected);
});

test('rounds a wait of over a minute up', () => {
  expect([60, 61, 3600].map(formatWaitTime)).toEqual(['60 seconds', '2 minutes', '60 minutes']);
});
