import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';

import { readVariable } from '../../dev/services/environment.ts';
import type { Position } from '../../dev/services/open-meteo/geography.ts';
import { fetchLatestCode } from '../../dev/services/smtp-sink.ts';
import { signInWithCode, type BackendUrls } from '../../dev/services/test-logins.ts';
import type { components } from '../../src/services/api/schema.ts';

export type Schemas = components['schemas'];

export function getBackendUrls(): BackendUrls {
  return { apiUrl: readVariable('E2E_API_URL'), inboxUrl: readVariable('E2E_INBOX_URL') };
}

/** A client that calls the API directly, also while the page is offline. */
export function createApiClient(token?: string): AxiosInstance {
  return axios.create({
    baseURL: getBackendUrls().apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
}

export function createEmail(): string {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits until a code has been sent to `email`, and returns the latest. */
export async function readCode(email: string): Promise<string> {
  const fetchCode = (): Promise<string> => fetchLatestCode(getBackendUrls().inboxUrl, email);
  await expect(fetchCode).toPass({ timeout: 10_000 });
  return fetchCode();
}

/** Creates an account with a unique e-mail address. */
export async function createAccount(password?: string): Promise<Schemas['Session']> {
  const { token, user } = await signInWithCode(getBackendUrls(), createEmail());
  if (password) await createApiClient(token).put('/account/password', { password });
  return { token, user: { ...user, hasPassword: Boolean(password) } };
}

export async function fetchForecast(
  position: Position,
  { refine, token }: { refine?: boolean; token?: string } = {},
): Promise<Schemas['ForecastRun']> {
  const response = await createApiClient(token).get<Schemas['ForecastRun']>('/forecast', {
    params: { lat: position.lat, lon: position.lon, refine },
  });
  return response.data;
}

export async function submitObservation(
  token: string,
  input: Omit<Schemas['ObservationInput'], 'id' | 'observedAt'> & { observedAt?: string },
): Promise<Schemas['Observation']> {
  const response = await createApiClient(token).post<Schemas['Observation']>('/observations', {
    id: randomUUID(),
    observedAt: new Date().toISOString(),
    ...input,
  });
  return response.data;
}

/** The step that starts `dayIndex` days and `hour` hours after 00:00 today at the position. */
export function getStep(
  run: Schemas['ForecastRun'],
  dayIndex: number,
  hour: number,
): Schemas['ForecastStep'] {
  const step = run.steps[(dayIndex * 24 + hour) / 3];
  if (!step) throw new Error(`No step starts at dayIndex ${dayIndex}, hour ${hour}.`);
  return step;
}
