import { sort } from 'd3-array';
import * as z from 'zod';

import { observationValuesSchema, type Observation, type ObservationValues } from './observation';

const rejectionSchema = z.object({
  status: z.number(),
  fieldErrors: z.record(z.string(), z.string()),
});

/**
 * The server may have stored a `create` whose response never arrived. Editing such an entry therefore
 * makes it an `upsert`, and deleting it a `discard`: a deletion that the user is not told about.
 */
const queueEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  values: observationValuesSchema,
  operation: z.enum(['create', 'upsert', 'update', 'delete', 'discard']),
  /** Increases with each change, so that a response applies only to the revision that was sent. */
  revision: z.number(),
  rejection: rejectionSchema.nullable(),
});

/** At most one entry per observation. */
export const queueEntriesSchema = z.array(queueEntrySchema);

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

export interface OwnObservation {
  id: string;
  userId: string;
  values: ObservationValues;
}

export interface ObservationChange extends OwnObservation {
  operation: 'create' | 'update' | 'delete';
}

export interface ListedObservation extends OwnObservation {
  /** The change that the server has not accepted yet. */
  entry: QueueEntry | null;
}

const FIELD_LABELS: Partial<Record<string, string>> = {
  lat: 'Position',
  lon: 'Position',
  observedAt: 'Time',
  surfaceState: 'Road surface',
  surfaceTempC: 'Road temperature',
  snowDepthCm: 'Snow depth',
  note: 'Note',
};

export function isCreation({ operation }: QueueEntry): boolean {
  return operation === 'create' || operation === 'upsert';
}

export function isDeletion({ operation }: QueueEntry): boolean {
  return operation === 'delete' || operation === 'discard';
}

function mergeOperations(queued: QueueEntry, change: ObservationChange): QueueEntry['operation'] {
  if (!isCreation(queued)) return change.operation;
  return change.operation === 'delete' ? 'discard' : 'upsert';
}

/** Appends `change`, or merges it into the entry for the same observation. */
export function enqueueChange(entries: QueueEntry[], change: ObservationChange): QueueEntry[] {
  const { id, userId, values } = change;
  const queued = entries.find((entry) => entry.id === id);
  const next: QueueEntry = {
    id,
    userId,
    values,
    operation: queued ? mergeOperations(queued, change) : change.operation,
    revision: queued ? queued.revision + 1 : 0,
    rejection: null,
  };
  return queued ? entries.map((entry) => (entry === queued ? next : entry)) : [...entries, next];
}

function isSameRevision(first: QueueEntry, second: QueueEntry): boolean {
  return first.id === second.id && first.revision === second.revision;
}

export function removeSentEntry(entries: QueueEntry[], sent: QueueEntry): QueueEntry[] {
  return entries.filter((entry) => !isSameRevision(entry, sent));
}

export function rejectSentEntry(
  entries: QueueEntry[],
  sent: QueueEntry,
  rejection: Rejection,
): QueueEntry[] {
  return entries.map((entry) => (isSameRevision(entry, sent) ? { ...entry, rejection } : entry));
}

/** Returns the entries that the user `userId` is told about. */
export function getVisibleEntries(entries: QueueEntry[], userId?: string): QueueEntry[] {
  return entries.filter((entry) => entry.userId === userId && entry.operation !== 'discard');
}

/** Applies one user's `entries` to their stored observations. The result is newest first. */
export function listObservations(
  stored: readonly Observation[],
  entries: readonly QueueEntry[],
): ListedObservation[] {
  const byId = new Map<string, ListedObservation>();
  for (const observation of stored) {
    const { id, userId } = observation;
    byId.set(id, { id, userId, values: observationValuesSchema.parse(observation), entry: null });
  }
  for (const entry of entries) {
    const { id, userId, values } = entry;
    if (isDeletion(entry) && !entry.rejection) byId.delete(id);
    else byId.set(id, { id, userId, values, entry });
  }
  return sort(byId.values(), ({ values }) => -Date.parse(values.observedAt));
}

/** "1 report", "3 reports", or "2 report changes" if `entries` include an edit or a deletion. */
export function describeEntryCount(entries: readonly QueueEntry[]): string {
  const noun = entries.every(isCreation) ? 'report' : 'report change';
  return `${entries.length} ${noun}${entries.length === 1 ? '' : 's'}`;
}

export function describeRejection({ status, fieldErrors }: Rejection): string {
  if (status === 404) return 'This report was deleted on another device.';
  const reasons = Object.entries(fieldErrors).map(
    ([field, message]) => `${FIELD_LABELS[field] ?? 'Report'}: ${message}`,
  );
  return reasons.join(' ') || 'Rimeline can’t store this report. Delete it and report again.';
}
