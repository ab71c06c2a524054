import { expect, test } from 'vitest';

import { createObservation, createObservationValues } from '@test/fake-observation-api';

import {
  describeEntryCount,
  describeRejection,
  getVisibleEntries,
  listObservations,
  type QueueEntry,
} from './queued-observations';
import { describeUnsentChanges } from './sign-out';

function createEntry(id: string, operation: QueueEntry['operation']): QueueEntry {
  const values = createObservationValues({ surfaceState: 'ice' });
  return { id, userId: 'user-1', values, operation, revision: 0, rejection: null };
}

test('lists stored and queued observations newest first, whatever their UTC offset', () => {
  const stored = [
    createObservation({ id: 'older', observedAt: '2027-01-08T13:30:00+01:00' }),
    createObservation({ id: 'newer', observedAt: '2027-01-08T13:01:00Z' }),
  ];

  const listed = listObservations(stored, [createEntry('queued', 'create')]);

  expect(listed.map(({ id }) => id)).toEqual(['newer', 'queued', 'older']);
});

test('lists an observation that is both stored and queued once, with its queued values', () => {
  const listed = listObservations([createObservation({ id: 'a' })], [createEntry('a', 'upsert')]);

  expect(listed).toMatchObject([{ values: { surfaceState: 'ice' } }]);
});

test.each(['delete', 'discard'] as const)('omits an observation with a queued %s', (operation) => {
  expect(listObservations([createObservation({ id: 'a' })], [createEntry('a', operation)])).toEqual(
    [],
  );
});

test('hides discarded entries and those of other users', () => {
  const entries = [
    createEntry('a', 'create'),
    createEntry('b', 'discard'),
    { ...createEntry('c', 'create'), userId: 'user-2' },
  ];

  expect(getVisibleEntries(entries, 'user-1')).toMatchObject([{ id: 'a' }]);
});

test('counts entries as changes if one is not a new report', () => {
  expect(describeEntryCount([createEntry('a', 'create'), createEntry('b', 'delete')])).toBe(
    '2 report changes',
  );
});

test('names the field of a rejection', () => {
  const fieldErrors = { observedAt: 'Must not be in the future.' };

  expect(describeRejection({ status: 422, fieldErrors })).toBe('Time: Must not be in the future.');
});

test('warns about both kinds of unsent change before sign-out', () => {
  expect(describeUnsentChanges([createEntry('a', 'create')], 2)).toBe(
    '1 report will wait on this phone until you sign in again. 2 changes to your places will not reach your account.',
  );
});
