import { beforeEach, expect, test, vi } from 'vitest';

import { createMemorySecureStore } from '@test/memory-secure-store';
import { memoryStorage, storedItems } from '@test/memory-storage';

import { loadSessionStore, type SessionStore } from './session';
import type { FailedSaves } from './storage/persisted-store';
import { createStore } from './store';

const USER = { id: 'user-1', email: 'kari@example.com', hasPassword: false };
const secureItems = new Map<string, string>();
const secureStore = createMemorySecureStore(secureItems);

function loadSession(): Promise<SessionStore> {
  return loadSessionStore(secureStore, createStore<FailedSaves>(new Map()));
}

async function loadSignedInSession(): Promise<SessionStore> {
  const session = await loadSession();
  await session.startSession({ token: 'token-1', user: USER });
  return session;
}

async function getStateAfterRestart(): Promise<unknown> {
  const session = await loadSession();
  return session.getState();
}

beforeEach(() => secureItems.clear());

test('restores a session after a restart', async () => {
  await loadSignedInSession();

  expect(await getStateAfterRestart()).toEqual({
    status: 'signedIn',
    user: USER,
    token: 'token-1',
  });
});

test('keeps the token out of AsyncStorage', async () => {
  await loadSignedInSession();

  expect([...storedItems.values()].join(' ')).not.toContain('token-1');
});

test('deletes a token that an earlier install left in the keychain', async () => {
  secureItems.set('session.token', 'token-1');

  expect(await getStateAfterRestart()).toMatchObject({ status: 'signedOut' });
  expect(secureItems.size).toBe(0);
});

test('starts without a token if the secure store cannot be read', async () => {
  await loadSignedInSession();
  vi.spyOn(secureStore, 'getItemAsync').mockRejectedValue(new Error('Could not decrypt.'));

  expect(await getStateAfterRestart()).toMatchObject({ status: 'expired', token: null });
});

test('stays signed out if the token cannot be stored', async () => {
  const session = await loadSession();
  vi.spyOn(secureStore, 'setItemAsync').mockRejectedValue(new Error('Keychain error.'));

  await expect(session.startSession({ token: 'token-1', user: USER })).rejects.toThrow('Keychain');
  expect(session.getState().status).toBe('signedOut');
});

test('never pairs a token with the previous user after a failed write', async () => {
  const session = await loadSignedInSession();
  vi.spyOn(memoryStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await session.startSession({ token: 'token-2', user: { ...USER, id: 'user-2' } });

  expect(await getStateAfterRestart()).toMatchObject({ user: USER, token: null });
});

test('keeps the user and deletes the token when a session expires', async () => {
  const session = await loadSignedInSession();

  session.expireSession('token-1');

  expect(await getStateAfterRestart()).toMatchObject({ status: 'expired', user: USER });
});

test('ignores the rejection of a token that has been replaced', async () => {
  const session = await loadSignedInSession();
  await session.startSession({ token: 'token-2', user: USER });

  session.expireSession('token-1');

  expect(session.getState().token).toBe('token-2');
});

test('keeps a new token if the previous one is rejected during sign-in', async () => {
  const session = await loadSignedInSession();

  const signIn = session.startSession({ token: 'token-2', user: USER });
  session.expireSession('token-1');
  await signIn;

  expect(await getStateAfterRestart()).toMatchObject({ token: 'token-2' });
});

test('remembers a dismissed expiry notice until the next expiry', async () => {
  const session = await loadSignedInSession();
  session.expireSession('token-1');
  session.dismissExpiryNotice();
  await vi.waitFor(async () =>
    expect(await getStateAfterRestart()).toMatchObject({ isNoticeDismissed: true }),
  );

  await session.startSession({ token: 'token-2', user: USER });
  session.expireSession('token-2');

  expect(await getStateAfterRestart()).toMatchObject({ isNoticeDismissed: false });
});

test('stays signed out after a restart even if the token could not be deleted', async () => {
  const session = await loadSignedInSession();
  vi.spyOn(secureStore, 'deleteItemAsync').mockRejectedValueOnce(new Error('Keychain error.'));

  await session.endSession();

  expect(await getStateAfterRestart()).toMatchObject({ status: 'signedOut' });
});
