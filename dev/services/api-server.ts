import { setTimeout } from 'node:timers/promises';

import { runCommand } from './processes.ts';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function buildApiServer(binaryPath: string): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/server']);
}

/** Polls `healthUrl` until it returns 200. Throws as soon as `isRunning` returns false. */
export async function waitUntilHealthy(healthUrl: string, isRunning: () => boolean): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(healthUrl, { signal }).catch(() => null);
    if (!isRunning()) throw new Error('A server exited during startup.');
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${healthUrl} did not return 200 within ${STARTUP_TIMEOUT_MS} ms.`);
}
