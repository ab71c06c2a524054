import { randomBytes } from 'node:crypto';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';

import { buildApiServer, waitUntilHealthy } from '../../dev/services/api-server.ts';
import { dropDatabase, ensureDatabase, replaceDatabaseName } from '../../dev/services/database.ts';
import { readVariable } from '../../dev/services/environment.ts';
import { findFreePort, LOOPBACK_HOST } from '../../dev/services/loopback.ts';
import { SAMPLE_SOURCE_NAME, startFakeOpenMeteo } from '../../dev/services/open-meteo/server.ts';
import {
  BUILD_DIRECTORY,
  isRunning,
  runCommand,
  startProcess,
  stopProcess,
} from '../../dev/services/processes.ts';
import { startSmtpSink } from '../../dev/services/smtp-sink.ts';
import type { BackendUrls } from '../../dev/services/test-logins.ts';
import { API_PREFIX, startAppServer } from './app-server.ts';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'e2e');
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');
const SERVER_BINARY_PATH = path.join(OUTPUT_DIRECTORY, 'server');
const SERVER_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'server.log');

async function exportPreview(): Promise<void> {
  await mkdir(EXPORT_DIRECTORY, { recursive: true });
  if (process.env.E2E_SKIP_EXPORT) return;
  await runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'],
    {
      // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so this export has its own.
      env: { ...process.env, EXPO_PUBLIC_API_URL: API_PREFIX, TMPDIR: OUTPUT_DIRECTORY },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function startBackend(resources: AsyncDisposableStack): Promise<BackendUrls> {
  const databaseName = `rimeline_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readVariable('TEST_DATABASE_URL'), databaseName);
  await ensureDatabase(databaseUrl);
  resources.defer(() => dropDatabase(databaseUrl));
  const openMeteo = await startFakeOpenMeteo({ recordingPath: process.env.E2E_RECORDING });
  resources.defer(openMeteo.close);
  const smtpSink = await startSmtpSink();
  resources.defer(smtpSink.close);

  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const logFile = resources.use(await open(SERVER_LOG_PATH, 'w'));
  const server = startProcess(SERVER_BINARY_PATH, [], {
    stdio: ['ignore', logFile.fd, logFile.fd],
    env: {
      ...process.env,
      HTTP_ADDR: address,
      DATABASE_URL: databaseUrl,
      REDIS_URL: readVariable('E2E_REDIS_URL'),
      SMTP_URL: smtpSink.smtpUrl,
      OPEN_METEO_URL: openMeteo.url,
      FORECAST_SOURCE_NAME: SAMPLE_SOURCE_NAME,
      // The sample weather is relative to today, so no cached response may outlive a midnight.
      FORECAST_CACHE_TTL: '1ms',
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
  });
  resources.defer(() => stopProcess(server));
  const apiUrl = `http://${address}`;
  await waitUntilHealthy(`${apiUrl}/healthz`, () => isRunning(server)).catch((error: unknown) => {
    throw new Error(`The API server did not start; see ${SERVER_LOG_PATH}.`, { cause: error });
  });
  return { apiUrl, inboxUrl: smtpSink.inboxUrl };
}

/** Starts every service on a free port, and returns the teardown function. */
export default async function startServices(): Promise<() => Promise<void>> {
  await Promise.all([buildApiServer(SERVER_BINARY_PATH), exportPreview()]);
  const resources = new AsyncDisposableStack();
  try {
    const { apiUrl, inboxUrl } = await startBackend(resources);
    const appServer = await startAppServer(EXPORT_DIRECTORY, apiUrl);
    resources.defer(appServer.close);
    // Worker processes inherit these.
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_INBOX_URL = inboxUrl;
    process.env.E2E_APP_URL = appServer.url;
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
  return () => resources.disposeAsync();
}
