export interface Backoff {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles the delay for each of `retryCount` earlier retries. */
export function getBackoffDelayMs(
  { initialDelayMs, maxDelayMs }: Backoff,
  retryCount: number,
): number {
  return Math.min(initialDelayMs * 2 ** retryCount, maxDelayMs);
}
