import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Observation } from '@/domain/observation';
import {
  enqueueChange,
  isCreation,
  queueEntriesSchema,
  rejectSentEntry,
  removeSentEntry,
  type ObservationChange,
  type QueueEntry,
  type Rejection,
} from '@/domain/queued-observations';
import { getBackoffDelayMs, type Backoff } from '@/utils/backoff';

import type { ApiClient } from './api/api-client';
import { ApiError, hasStatus } from './api/api-error';
import { applyQueueEntry } from './api/observation-api';
import type { SessionState } from './session';
import {
  loadPersistedStore,
  type FailedSaves,
  type PersistedStore,
} from './storage/persisted-store';
import { createStore, type ReadonlyStore, type Store } from './store';

/** After `failed` and `signedOut` the entry stays queued and is sent later. */
export type SendResult =
  | { status: 'sent' }
  | { status: 'signedOut' }
  | { status: 'failed'; error: unknown }
  | { status: 'rejected'; rejection: Rejection };

/** Every change to an observation is stored here first, and removed once the server has accepted it. */
export interface ObservationQueue extends ReadonlyStore<QueueEntry[]> {
  /** Why entries are still waiting, or null. */
  lastError: ReadonlyStore<unknown>;
  /** Stores `change`, then sends it. Never rejects. */
  submitChange: (change: ObservationChange) => Promise<SendResult>;
  /** The user's retry: sends every waiting entry now, regardless of Retry-After. */
  retryEntries: () => Promise<void>;
  /** Sends now, on reconnect, on sign-in and with backoff, until the returned function is called. */
  startSending: () => () => void;
  /** Leaves the sending of an entry to the form that shows it, until the returned function is called. */
  holdEntry: (id: string) => () => void;
  removeUserEntries: (userId: string) => Promise<void>;
}

interface QueueOptions {
  store: PersistedStore<QueueEntry[]>;
  api: ApiClient;
  session: ReadonlyStore<SessionState>;
  isOffline: ReadonlyStore<boolean>;
  /** Called before `entry` leaves the queue. `stored` is null after a deletion. */
  onEntrySent: (entry: QueueEntry, stored: Observation | null) => void;
  /** Called once after one or more entries were sent. */
  onBatchSent: () => void;
}

const RETRY_BACKOFF: Backoff = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS };
const REJECTION_STATUSES = new Set([400, 409, 413, 422]);

export function loadQueueStore(
  failedSaves: Store<FailedSaves>,
): Promise<PersistedStore<QueueEntry[]>> {
  return loadPersistedStore({
    key: 'observation-queue',
    version: 1,
    schema: queueEntriesSchema,
    defaultState: [],
    failedSaves,
  });
}

/** Returns null if sending `entry` again can succeed. */
function getRejection(error: unknown, entry: QueueEntry): Rejection | null {
  if (!(error instanceof ApiError) || error.status === null) return null;
  const { status, fieldErrors } = error;
  const isDeleted = status === 404 && entry.operation === 'update';
  return isDeleted || REJECTION_STATUSES.has(status) ? { status, fieldErrors } : null;
}

function isUnanswered(result: SendResult): boolean {
  if (result.status !== 'failed') return false;
  return !(result.error instanceof ApiError && result.error.kind === 'response');
}

export function createObservationQueue(options: QueueOptions): ObservationQueue {
  const { store, api, session, isOffline } = options;
  const lastError = createStore<unknown>(null);
  const activeSends = new Map<string, Promise<SendResult>>();
  const heldIds = new Set<string>();
  let lastWrite = Promise.resolve(true);
  let rateLimitEndMs = 0;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  /** Rejects only if the entry must be sent again. */
  async function sendRevision(entry: QueueEntry, token: string): Promise<void> {
    try {
      options.onEntrySent(entry, await applyQueueEntry(api, entry, token));
      await store.updateState((entries) => removeSentEntry(entries, entry));
    } catch (error) {
      const rejection = getRejection(error, entry);
      if (!rejection) throw error;
      await store.updateState((entries) => rejectSentEntry(entries, entry, rejection));
    }
  }

  /** Loops because the entry can be edited or deleted while its request is in flight. */
  async function sendAllRevisions(id: string): Promise<SendResult> {
    try {
      for (;;) {
        await lastWrite;
        const entry = store.getState().find((queued) => queued.id === id);
        const { user, token } = session.getState();
        if (!entry) return { status: 'sent' };
        if (entry.rejection) return { status: 'rejected', rejection: entry.rejection };
        if (token === null || user.id !== entry.userId) return { status: 'signedOut' };
        await sendRevision(entry, token);
      }
    } catch (error) {
      if (hasStatus(error, 401)) return { status: 'signedOut' };
      if (hasStatus(error, 429)) {
        rateLimitEndMs = Date.now() + (error.retryAfterSeconds ?? 0) * SECOND_MS;
      }
      lastError.updateState(() => error);
      return { status: 'failed', error };
    } finally {
      activeSends.delete(id);
    }
  }

  /** Keeps at most one request in flight per observation, so that its revisions arrive in order. */
  function sendEntry(id: string): Promise<SendResult> {
    const send = activeSends.get(id) ?? sendAllRevisions(id);
    activeSends.set(id, send);
    return send;
  }

  function getSendableEntries(): QueueEntry[] {
    const { user, token } = session.getState();
    if (token === null) return [];
    return store
      .getState()
      .filter((entry) => entry.userId === user.id && !entry.rejection && !heldIds.has(entry.id));
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (getSendableEntries().length === 0) {
      retryCount = 0;
      lastError.updateState(() => null);
    } else if (isStarted) {
      retryTimer = setTimeout(
        () => {
          retryCount += 1;
          void flushEntries();
        },
        getBackoffDelayMs(RETRY_BACKOFF, retryCount),
      );
    }
  }

  async function flushEntries(): Promise<void> {
    let hasSent = false;
    for (const entry of getSendableEntries()) {
      // The hourly limit applies to new observations only, so it must not delay an edit or a deletion.
      if (isCreation(entry) && Date.now() < rateLimitEndMs) continue;
      const result = await sendEntry(entry.id);
      hasSent ||= result.status === 'sent';
      if (isUnanswered(result)) break;
    }
    scheduleRetry();
    if (hasSent) options.onBatchSent();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    lastError,
    submitChange: async (change) => {
      lastWrite = store.updateState((entries) => enqueueChange(entries, change));
      const result = await sendEntry(change.id);
      scheduleRetry();
      if (result.status === 'sent') options.onBatchSent();
      return result;
    },
    retryEntries: () => {
      rateLimitEndMs = 0;
      return flushEntries();
    },
    startSending: () => {
      isStarted = true;
      const unsubscribeFromSession = session.subscribe(() => void flushEntries());
      const unsubscribeFromConnection = isOffline.subscribe(() => {
        if (!isOffline.getState()) void flushEntries();
      });
      void flushEntries();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeFromSession();
        unsubscribeFromConnection();
      };
    },
    holdEntry: (id) => {
      heldIds.add(id);
      return () => {
        heldIds.delete(id);
        if (isStarted) void flushEntries();
      };
    },
    removeUserEntries: async (userId) => {
      await store.updateState((entries) => entries.filter((entry) => entry.userId !== userId));
    },
  };
}
