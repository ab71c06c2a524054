import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { readAddresses, type Addresses } from './services/addresses.ts';
import { buildApiServer, waitUntilHealthy } from './services/api-server.ts';
import {
  deleteProviderResponses,
  ensureDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from './services/database.ts';
import { loadEnvironment, readVariable } from './services/environment.ts';
import { describeError } from './services/errors.ts';
import { SAMPLE_SOURCE_NAME, startFakeOpenMeteo } from './services/open-meteo/server.ts';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './services/processes.ts';
import { startSmtpSink } from './services/smtp-sink.ts';
import { ensureLogin, TEST_LOGINS, type BackendUrls } from './services/test-logins.ts';

const SERVER_BINARY_PATH = path.join(BUILD_DIRECTORY, 'dev/server');

/** Live weather has a database of its own, so it never shares stored responses with samples. */
async function prepareDatabase(isLive: boolean): Promise<string> {
  const sampleUrl = readVariable('DATABASE_URL');
  try {
    const databaseUrl = isLive
      ? replaceDatabaseName(sampleUrl, `${getDatabaseName(sampleUrl)}_live`)
      : sampleUrl;
    await ensureDatabase(databaseUrl);
    // The previous run may have served another recording or scenario.
    if (!isLive) await deleteProviderResponses(databaseUrl);
    return databaseUrl;
  } catch (error) {
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${describeError(error)}`, {
      cause: error,
    });
  }
}

/** Returns one line for each login. A failure, such as a rate limit, does not stop the servers. */
async function prepareLogins(urls: BackendUrls): Promise<string[]> {
  return Promise.all(
    TEST_LOGINS.map((login) =>
      ensureLogin(urls, login).then(
        () => `${login.email} / ${login.password}`,
        (error: unknown) => `${login.email} was not created: ${describeError(error)}`,
      ),
    ),
  );
}

function printSummary(addresses: Addresses, logins: string[]): void {
  const { apiUrl, lanHost, metroPort, previewPort } = addresses;
  const lines = [
    'Rimeline is running. Ctrl-C stops it.',
    `  Browser preview  http://localhost:${previewPort}`,
    `  Metro (phone)    http://${lanHost}:${metroPort}`,
    `  API              ${apiUrl}`,
    `  Weather          ${process.env.FORECAST_SOURCE_NAME ?? 'Open-Meteo'}`,
    ...logins.map((login) => `  Test login       ${login}`),
    '  Sign-in codes for any e-mail address are printed here.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function runServers(addresses: Addresses, inboxUrl: string): Promise<void> {
  const { apiUrl, metroPort, previewPort } = addresses;
  const { commands, result } = concurrently(
    [
      { name: 'api', command: `"${SERVER_BINARY_PATH}"` },
      { name: 'metro', command: `expo start --dev-client --port ${metroPort}` },
      { name: 'preview', command: `expo start dev --port ${previewPort}` },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  const exitCode = result.then(
    () => 0,
    () => 1,
  );
  const isRunning = (): boolean => commands.every((command) => command.state === 'started');
  try {
    await Promise.all([
      waitUntilHealthy(`${apiUrl}/healthz`, isRunning),
      waitUntilHealthy(`http://localhost:${metroPort}/status`, isRunning),
      waitUntilHealthy(`http://localhost:${previewPort}/status`, isRunning),
    ]);
    printSummary(addresses, await prepareLogins({ apiUrl, inboxUrl }));
  } catch (error) {
    for (const command of commands) command.kill();
    throw error;
  } finally {
    process.exitCode = await exitCode;
  }
}

async function startDevelopment(isLive: boolean): Promise<void> {
  loadEnvironment();
  const { env } = process;
  env.DATABASE_URL = await prepareDatabase(isLive);
  const addresses = await readAddresses();
  env.EXPO_PUBLIC_API_PORT ??= String(addresses.apiPort);
  env.CORS_ORIGINS ??= addresses.previewOrigins.join(',');

  await using resources = new AsyncDisposableStack();
  const smtpSink = await startSmtpSink((email, code) => {
    console.log(`[mail] Sign-in code for ${email}: ${code}`);
  });
  resources.defer(smtpSink.close);
  env.SMTP_URL ??= smtpSink.smtpUrl;
  if (!isLive) {
    const openMeteo = await startFakeOpenMeteo({ recordingPath: env.FORECAST_RECORDING });
    resources.defer(openMeteo.close);
    env.OPEN_METEO_URL ??= openMeteo.url;
    env.FORECAST_SOURCE_NAME ??= SAMPLE_SOURCE_NAME;
  }

  console.log('Building the API server…');
  await buildApiServer(SERVER_BINARY_PATH);
  await runServers(addresses, smtpSink.inboxUrl);
}

try {
  const { values } = parseArgs({ options: { live: { type: 'boolean', default: false } } });
  await startDevelopment(values.live);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
