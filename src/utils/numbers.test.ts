import { describe, expect, test } from 'vitest';

import { formatFixed, formatNumber, parseNumberInput, toggleSign } from './numbers';

describe('parseNumberInput', () => {
  test.each([
    ['-0,5', -0.5],
    ['−2.5', -2.5],
    ['– 3', -3],
    [' +12 ', 12],
    [',5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['10 000', 10_000],
    ['1\u00A0500', 1500],
    ['１２', 12],
    ['-0', 0],
    ['', null],
    ['  ', null],
  ])('reads %j as %j', (text, expected) => {
    expect(parseNumberInput(text)).toEqual({ isValid: true, value: expected });
  });

  test.each(['abc', '-', '1.2.3', '1e3', '0x10', 'Infinity', '1 2', '--1'])(
    'rejects %j',
    (text) => {
      expect(parseNumberInput(text)).toEqual({
        isValid: false,
        message: 'Enter a number, such as 12 or 2.5.',
      });
    },
  );

  test('asks about a comma that could separate thousands', () => {
    expect(parseNumberInput('1,500')).toEqual({
      isValid: false,
      message: 'The comma is unclear. Enter 1500 or 1.5.',
    });
  });
});

test('formatting never shows a negative zero', () => {
  expect([formatFixed(-0.04, 1), formatNumber(-0.04, 1)]).toEqual(['0.0', '0']);
});

test.each([
  ['3', '-3'],
  ['-3', '3'],
  ['−2,5', '2,5'],
  ['+4', '-4'],
  ['', '-'],
])('toggleSign turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
