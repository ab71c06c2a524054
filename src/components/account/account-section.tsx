import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { describeUnsentChanges } from '@/domain/sign-out';
import { useQueueEntries } from '@/hooks/use-own-observations';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useColors } from '@/hooks/use-theme';
import { deleteAccount, signOut, type ActiveSession } from '@/services/account';
import { hasStatus } from '@/services/api/api-error';
import { countUnsentPlaceChanges } from '@/services/place-sync';

import { openSignIn } from './open-sign-in';
import { RequestFailureBanner } from './request-failure-banner';

/** The account rows of Settings. */
export function AccountSection(): ReactNode {
  const services = useServices();
  const session = useSession();
  const entries = useQueueEntries();
  const colors = useColors();
  const deletion = useMutation({
    mutationFn: (activeSession: ActiveSession) => deleteAccount(services, activeSession),
    onError: (error) => {
      if (hasStatus(error, 401)) openSignIn();
    },
  });

  async function confirmSignOut(): Promise<void> {
    const message = describeUnsentChanges(entries, countUnsentPlaceChanges(services));
    const confirmation = {
      title: 'Sign out with unsent changes?',
      message,
      confirmLabel: 'Sign out',
    };
    if (!message || (await services.adapters.confirmAction(confirmation))) await signOut(services);
  }

  async function confirmDeletion(activeSession: ActiveSession): Promise<void> {
    const isConfirmed = await services.adapters.confirmAction({
      title: 'Delete your account?',
      message: `This permanently deletes ${activeSession.user.email} with its observations and synced places. Places that you added on this phone stay on it.`,
      confirmLabel: 'Delete account',
    });
    if (isConfirmed) deletion.mutate(activeSession);
  }

  if (session.status === 'signedOut') {
    return (
      <>
        <ListGroup title="Account">
          <ListRow
            icon="account"
            title="Sign in"
            subtitle="Report the road and sync your places."
            aria-label="Sign in"
            onPress={() => {
              deletion.reset();
              openSignIn();
            }}
          />
        </ListGroup>
        {deletion.isSuccess && (
          <Banner
            tone="info"
            icon="check"
            message="Your account has been deleted."
            onDismiss={deletion.reset}
          />
        )}
      </>
    );
  }

  const isSignedIn = session.status === 'signedIn';
  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="account"
          title={isSignedIn ? session.user.email : 'Sign in again'}
          subtitle={isSignedIn ? 'Signed in' : `${session.user.email} was signed out.`}
          onPress={isSignedIn ? undefined : openSignIn}
        />
        <ListRow
          icon="list"
          title="My observations"
          onPress={() => router.push('/my-observations')}
        />
        {isSignedIn && (
          <ListRow
            icon="lock"
            title={session.user.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => router.push('/set-password')}
          />
        )}
        <ListRow
          icon="close"
          title="Sign out"
          trailing={null}
          disabled={deletion.isPending}
          onPress={() => void confirmSignOut()}
        />
        {isSignedIn && (
          <ListRow
            icon="delete"
            title="Delete account"
            isDestructive
            aria-busy={deletion.isPending}
            disabled={deletion.isPending}
            trailing={deletion.isPending && <ActivityIndicator color={colors.text} />}
            onPress={() => void confirmDeletion(session)}
          />
        )}
      </ListGroup>
      {isSignedIn && deletion.error && deletion.variables.token === session.token && (
        <RequestFailureBanner
          error={deletion.error}
          consequence="Couldn’t delete your account."
          onRetry={() => deletion.mutate(session)}
        />
      )}
    </>
  );
}
