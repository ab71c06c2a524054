import { createAuthConfig, type ApiClient } from './api-client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Credentials = Schemas['CodeCredentials'] | Schemas['PasswordCredentials'];

export async function requestCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code', { email });
}

export async function createSession(
  api: ApiClient,
  credentials: Credentials,
): Promise<Schemas['Session']> {
  const path = 'code' in credentials ? '/auth/verify' : '/auth/password';
  const response = await api.post<Schemas['Session']>(path, credentials);
  return response.data;
}

export async function deleteSession(api: ApiClient, token: string): Promise<void> {
  await api.delete('/auth/session', createAuthConfig(token));
}

export async function putPassword(api: ApiClient, password: string, token: string): Promise<void> {
  await api.put('/account/password', { password }, createAuthConfig(token));
}

export async function requestAccountDeletion(api: ApiClient, token: string): Promise<void> {
  await api.delete('/account', createAuthConfig(token));
}
