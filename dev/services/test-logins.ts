import axios, { type AxiosInstance } from 'axios';

import type { components } from '../../src/services/api/schema.ts';
import { fetchLatestCode } from './smtp-sink.ts';

type Credentials = components['schemas']['PasswordCredentials'];
type Session = components['schemas']['Session'];

export interface BackendUrls {
  apiUrl: string;
  inboxUrl: string;
}

// eslint-disable-next-line sonarjs/no-hardcoded-passwords -- Valid in development databases only.
const TEST_PASSWORD = 'winter-roads';

/** Two accounts, so that one can watch the other's observations arrive. */
export const TEST_LOGINS: Credentials[] = [
  { email: 'driver@example.com', password: TEST_PASSWORD },
  { email: 'crew@example.com', password: TEST_PASSWORD },
];

function createClient({ apiUrl }: BackendUrls): AxiosInstance {
  return axios.create({ baseURL: apiUrl, proxy: false });
}

export async function signInWithCode(urls: BackendUrls, email: string): Promise<Session> {
  const client = createClient(urls);
  await client.post('/auth/code', { email });
  const code = await fetchLatestCode(urls.inboxUrl, email);
  const response = await client.post<Session>('/auth/verify', { email, code });
  return response.data;
}

/** Creates the account through the public API, unless its password already works. */
export async function ensureLogin(urls: BackendUrls, credentials: Credentials): Promise<void> {
  const client = createClient(urls);
  const response = await client.post('/auth/password', credentials, {
    validateStatus: (status) => status === 200 || status === 401,
  });
  if (response.status === 200) return;
  const { token } = await signInWithCode(urls, credentials.email);
  await client.put(
    '/account/password',
    { password: credentials.password },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}
