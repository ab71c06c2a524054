import { randomUUID } from 'node:crypto';

import { ensureLogin } from '../dev/services/test-logins.ts';
import {
  createAccount,
  createApiClient,
  createEmail,
  expect,
  getBackendUrls,
  test,
} from './support/index.ts';

test('a missing test login is created with its password', async () => {
  const credentials = { email: createEmail(), password: randomUUID() };
  await ensureLogin(getBackendUrls(), credentials);
  const response = await createApiClient().post('/auth/password', credentials);
  expect(response.data).toMatchObject({ user: { email: credentials.email, hasPassword: true } });
});

test('a working test login keeps its sessions', async () => {
  const password = randomUUID();
  const { token, user } = await createAccount(password);
  await ensureLogin(getBackendUrls(), { email: user.email, password });
  const response = await createApiClient(token).get('/observations/mine');
  expect(response.status).toBe(200);
});
