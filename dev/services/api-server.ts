import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { isRunning, runCommand } from './processes.ts';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export async function buildApiServer(binaryPath: string): Promise<void> {
  await runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/server']);
}

export async function waitUntilHealthy(server: ChildProcess, apiUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(`${apiUrl}/healthz`, { signal }).catch(() => null);
    if (!isRunning(server)) throw new Error('The API server exited during startup.');
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl}/healthz did not return 200 within ${STARTUP_TIMEOUT_MS} ms.`);
}
