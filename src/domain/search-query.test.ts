import { expect, test } from 'vitest';

import { parseSearchQuery } from './search-query';

test.each([
  ['  Paris \u00A0Texas\n', 'Paris Texas'],
  [' \t', null],
  ['𠮷'.repeat(100), '𠮷'.repeat(100)],
])('parses query %#', (text, query) => {
  expect(parseSearchQuery(text)).toEqual({ query });
});

test('refuses 101 characters and names the limit', () => {
  expect(parseSearchQuery('a'.repeat(101))).toEqual({
    query: null,
    message: 'A search can have at most 100 characters. This one has 101.',
  });
});
