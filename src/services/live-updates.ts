import { SECOND_MS } from '@/constants/time';
import { getBackoffDelayMs, type Backoff } from '@/utils/backoff';

interface LiveUpdateOptions {
  url: string;
  /** Whether the data on screen was fetched before this subscription began. */
  isDataStale: () => boolean;
  /** Must not reject. Calls never overlap. */
  refreshData: () => Promise<void>;
}

const COALESCING_DELAY_MS = SECOND_MS;
const RECONNECT_BACKOFF: Backoff = { initialDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

/** A connection that closes sooner than this does not reset the backoff. */
const STABLE_CONNECTION_MS = 10 * SECOND_MS;

/** Spreads the reconnections that follow a server restart. */
function addJitter(delayMs: number): number {
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Calls `refreshData` after each burst of messages from the WebSocket at `url`, and after each
 * reconnection, because messages are not replayed. Returns the function that ends the subscription.
 */
export function subscribeToLiveUpdates({
  url,
  isDataStale,
  refreshData,
}: LiveUpdateOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let changeCount = 0;
  let isStopped = false;

  async function applyChanges(): Promise<void> {
    const appliedCount = changeCount;
    await refreshData();
    refreshTimer = undefined;
    if (changeCount > appliedCount) recordChange();
  }

  function recordChange(): void {
    if (isStopped) return;
    changeCount += 1;
    refreshTimer ??= setTimeout(() => void applyChanges(), COALESCING_DELAY_MS);
  }

  function connectSocket(): void {
    let openedMs = Infinity;
    socket = new WebSocket(url);
    socket.addEventListener('open', () => {
      // Android ignores close() on a socket that is still connecting.
      if (isStopped) socket.close();
      openedMs = Date.now();
      if (retryCount > 0 || isDataStale()) recordChange();
    });
    socket.addEventListener('message', recordChange);
    socket.addEventListener('close', () => {
      if (isStopped) return;
      // On a network that blocks WebSockets, stale data is still refreshed once.
      if (retryCount === 0 && openedMs === Infinity && isDataStale()) recordChange();
      if (Date.now() - openedMs >= STABLE_CONNECTION_MS) retryCount = 0;
      const delayMs = addJitter(getBackoffDelayMs(RECONNECT_BACKOFF, retryCount));
      retryCount += 1;
      reconnectTimer = setTimeout(connectSocket, delayMs);
    });
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    clearTimeout(refreshTimer);
    socket.close();
  };
}
