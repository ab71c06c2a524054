import { describeEntryCount, type QueueEntry } from './queued-observations';

/** Says what signing out does to unsent changes. It is empty if there are none. */
export function describeUnsentChanges(
  entries: readonly QueueEntry[],
  placeChangeCount: number,
): string {
  const placeChanges = placeChangeCount === 1 ? '1 change' : `${placeChangeCount} changes`;
  return [
    entries.length > 0 &&
      `${describeEntryCount(entries)} will wait on this phone until you sign in again.`,
    placeChangeCount > 0 && `${placeChanges} to your places will not reach your account.`,
  ]
    .filter(Boolean)
    .join(' ');
}
