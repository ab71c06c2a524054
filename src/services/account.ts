import { MutationObserver } from '@tanstack/react-query';

import {
  createSession,
  deleteSession,
  putPassword,
  requestAccountDeletion,
  type Credentials,
} from './api/account-api';
import { hasStatus } from './api/api-error';
import type { AppServices } from './app-services';
import { getOwnObservationsKey, refreshObservedData } from './observation-queries';
import { releaseAccountPlaces } from './place-sync';
import type { SessionState, User } from './session';

export type ActiveSession = Extract<SessionState, { status: 'signedIn' }>;

/** Ends the session on the server in the background. It retries for as long as the app runs. */
function revokeToken({ api, queryClient }: AppServices, token: string): void {
  new MutationObserver(queryClient, {
    mutationFn: () => deleteSession(api, token),
    retry: (_failureCount, error) => !hasStatus(error, 401),
  })
    .mutate()
    .catch(() => null);
}

async function removeAccountFromPhone(services: AppServices, user: User): Promise<void> {
  await services.session.endSession();
  await releaseAccountPlaces(services);
  services.queryClient.removeQueries({ queryKey: getOwnObservationsKey(user.id) });
  void refreshObservedData(services);
}

export async function signIn(services: AppServices, credentials: Credentials): Promise<void> {
  const session = await createSession(services.api, credentials);
  const previous = services.session.getState();
  if (previous.user && previous.user.id !== session.user.id) {
    await removeAccountFromPhone(services, previous.user);
    // An address gets a new id only after its account has been deleted.
    if (previous.user.email === session.user.email) {
      await services.observationQueue.removeUserEntries(previous.user.id);
    }
  }
  await services.session.startSession(session);
  if (previous.token !== null) revokeToken(services, previous.token);
  // A signed-in user's own observations apply for longer than other users'.
  void refreshObservedData(services);
}

/** Takes effect at once, also offline. Queued observations wait for their author's next sign-in. */
export async function signOut(services: AppServices): Promise<void> {
  const { user, token } = services.session.getState();
  if (user) await removeAccountFromPhone(services, user);
  if (token !== null) revokeToken(services, token);
}

export async function setPassword(
  services: AppServices,
  { password, token }: { password: string; token: string },
): Promise<void> {
  await putPassword(services.api, password, token);
  if (services.session.getState().token === token) services.session.recordPasswordSet();
}

export async function deleteAccount(
  services: AppServices,
  { user, token }: ActiveSession,
): Promise<void> {
  await requestAccountDeletion(services.api, token);
  await services.observationQueue.removeUserEntries(user.id);
  await removeAccountFromPhone(services, user);
}
