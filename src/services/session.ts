import * as z from 'zod';

import type { components } from './api/schema';
import type { SecureStore } from './platform-adapters';
import { loadPersistedStore, type FailedSaves } from './storage/persisted-store';
import { createStore, type ReadonlyStore, type Store } from './store';

export type User = components['schemas']['User'];

/** An expired session keeps its user, whose unsent changes wait for the next sign-in. */
export type SessionState =
  | { status: 'signedOut'; user: null; token: null }
  | { status: 'expired'; user: User; token: null; isNoticeDismissed: boolean }
  | { status: 'signedIn'; user: User; token: string };

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Rejects, and changes nothing, if the token cannot be stored. */
  startSession: (session: components['schemas']['Session']) => Promise<void>;
  /** Has no effect if `token` has already been replaced. */
  expireSession: (token: string) => void;
  endSession: () => Promise<void>;
  dismissExpiryNotice: () => void;
  recordPasswordSet: () => void;
}

const TOKEN_KEY = 'session.token';
const SIGNED_OUT: SessionState = { status: 'signedOut', user: null, token: null };

const accountSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), hasPassword: z.boolean() }).nullable(),
  isNoticeDismissed: z.boolean().optional(),
});

type Account = z.infer<typeof accountSchema>;

function createSessionState(
  { user, isNoticeDismissed = false }: Account,
  token: string | null,
): SessionState {
  if (!user) return SIGNED_OUT;
  return token === null
    ? { status: 'expired', user, token, isNoticeDismissed }
    : { status: 'signedIn', user, token };
}

export async function loadSessionStore(
  secureStore: SecureStore,
  failedSaves: Store<FailedSaves>,
): Promise<SessionStore> {
  const [account, storedToken] = await Promise.all([
    loadPersistedStore<Account>({
      key: 'account',
      version: 1,
      schema: accountSchema,
      defaultState: { user: null },
      failedSaves,
    }),
    secureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  ]);
  // A token that cannot be deleted now has no user at the next launch, which deletes it.
  const deleteToken = (): Promise<unknown> =>
    secureStore.deleteItemAsync(TOKEN_KEY).catch(() => null);

  // The iOS keychain outlives an uninstall, so a token without a user is from an earlier install.
  if (storedToken !== null && !account.getState().user) await deleteToken();

  const store = createStore(createSessionState(account.getState(), storedToken));
  let lastWrittenToken = storedToken;

  function updateAccount(update: (state: Account) => Account): void {
    void account.updateState(update);
    store.updateState(({ token }) => createSessionState(account.getState(), token));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    startSession: async ({ token, user }) => {
      lastWrittenToken = token;
      await secureStore.setItemAsync(TOKEN_KEY, token);
      const isUserSaved = await account.updateState(() => ({ user }));
      // The next launch would otherwise pair this token with the previous user.
      if (!isUserSaved) await deleteToken();
      store.updateState(() => createSessionState({ user }, token));
    },
    expireSession: (token) => {
      if (store.getState().token !== token) return;
      store.updateState(({ user }) => createSessionState({ user }, null));
      // A sign-in in progress has already replaced the stored token.
      if (lastWrittenToken === token) void deleteToken();
    },
    endSession: async () => {
      store.updateState(() => SIGNED_OUT);
      await Promise.all([account.updateState(() => ({ user: null })), deleteToken()]);
    },
    dismissExpiryNotice: () => updateAccount(({ user }) => ({ user, isNoticeDismissed: true })),
    recordPasswordSet: () =>
      updateAccount(({ user }) => ({ user: user && { ...user, hasPassword: true } })),
  };
}
