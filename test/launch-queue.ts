import { vi } from 'vitest';

import type { ObservationValues } from '@/domain/observation';
import type { ObservationChange } from '@/domain/queued-observations';
import { createApiClient } from '@/services/api/api-client';
import {
  createObservationQueue,
  loadQueueStore,
  type ObservationQueue,
} from '@/services/observation-queue';
import { loadSessionStore, type SessionStore } from '@/services/session';
import type { FailedSaves } from '@/services/storage/persisted-store';
import { createStore, type Store } from '@/services/store';

import { createObservationValues } from './fake-observation-api';
import { createMemorySecureStore } from './memory-secure-store';

export const AUTHOR = { id: 'author', email: 'kari@example.com', hasPassword: false };

export interface LaunchedQueue {
  queue: ObservationQueue;
  session: SessionStore;
  isOffline: Store<boolean>;
  onBatchSent: () => void;
  stopSending: () => void;
}

/** Loads the stored queue, signed in as AUTHOR with the token `author-token`, and starts sending. */
export async function launchQueue(): Promise<LaunchedQueue> {
  const failedSaves = createStore<FailedSaves>(new Map());
  const isOffline = createStore(false);
  const session = await loadSessionStore(createMemorySecureStore(new Map()), failedSaves);
  await session.startSession({ token: 'author-token', user: AUTHOR });
  const api = createApiClient({
    apiUrl: 'https://api.test',
    onReachabilityChange: (isReachable) => isOffline.updateState(() => !isReachable),
    onTokenRejected: session.expireSession,
  });
  const store = await loadQueueStore(failedSaves);
  const onBatchSent = vi.fn();
  const queue = createObservationQueue({
    store,
    api,
    session,
    isOffline,
    onEntrySent: vi.fn(),
    onBatchSent,
  });
  const stopSending = queue.startSending();
  await vi.advanceTimersByTimeAsync(0);
  return { queue, session, isOffline, onBatchSent, stopSending };
}

export function createChange(
  operation: ObservationChange['operation'],
  id: string,
  values?: Partial<ObservationValues>,
): ObservationChange {
  return { operation, id, userId: AUTHOR.id, values: createObservationValues(values) };
}
