import { NOW_MS } from '@test/fixtures';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/constants/time';

import { isAutoUpdateDue, type AutoUpdateState } from './auto-update';

const DUE_STATE: AutoUpdateState = {
  nowMs: NOW_MS,
  isForeground: true,
  fetchedAt: new Date(NOW_MS - 61 * MINUTE_MS).toISOString(),
  lastInteractionMs: NOW_MS - 5 * MINUTE_MS,
  lastAttemptMs: NOW_MS - MINUTE_MS,
};

test('an update is due when every condition holds', () => {
  expect(isAutoUpdateDue(DUE_STATE)).toBe(true);
});

test.each<[string, Partial<AutoUpdateState>]>([
  ['in the background', { isForeground: false }],
  ['for a run of 60 minutes', { fetchedAt: new Date(NOW_MS - 60 * MINUTE_MS).toISOString() }],
  ['after 5 idle minutes', { lastInteractionMs: NOW_MS - 5 * MINUTE_MS - 1 }],
  ['within a minute of the last attempt', { lastAttemptMs: NOW_MS - MINUTE_MS + 1 }],
])('no update is due %s', (_, overrides) => {
  expect(isAutoUpdateDue({ ...DUE_STATE, ...overrides })).toBe(false);
});
