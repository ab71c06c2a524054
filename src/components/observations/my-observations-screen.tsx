import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { openSignIn } from '@/components/account/open-sign-in';
import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Spinner } from '@/components/ui/spinner';
import { useOwnObservations } from '@/hooks/use-own-observations';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { showTab } from '@/utils/navigation';

import { ObservationList } from './observation-list';
import { OwnObservationCard } from './own-observation-card';
import { QueueBanner } from './queue-banner';

function useSignInOnExpiry(): void {
  const { session } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return session.subscribe(() => {
      if (session.getState().status === 'expired') openSignIn();
    });
  }, [isFocused, session]);
}

function OwnObservationList({ userId }: { userId: string }): ReactNode {
  const isExpired = useSession().status === 'expired';
  const { observations, isFetching, isComplete, error, nextPageError, loadNextPage, refetchPages } =
    useOwnObservations(userId);
  const pullToRefresh = useMutation({ mutationFn: refetchPages });
  useSignInOnExpiry();

  return (
    <ObservationList
      kind="pushed"
      testID="own-observations"
      data={observations}
      renderItem={({ item }) => <OwnObservationCard observation={item} />}
      refreshing={pullToRefresh.isPending}
      onRefresh={() => pullToRefresh.mutate()}
      onEndReached={nextPageError ? undefined : loadNextPage}
      ListHeaderComponent={
        <>
          {isExpired && <SignedOutBanner />}
          <QueueBanner />
          {error && (
            <RequestFailureBanner
              error={error}
              consequence="Couldn’t load your sent reports."
              onRetry={() => void refetchPages()}
            />
          )}
        </>
      }
      ListFooterComponent={
        <>
          {isFetching && !isComplete && <Spinner caption="Loading your observations…" />}
          {nextPageError && (
            <RequestFailureBanner
              error={nextPageError}
              consequence="Couldn’t load older reports."
              onRetry={loadNextPage}
            />
          )}
          {isComplete && observations.length === 0 && (
            <MessageCard
              icon="observe"
              title="No observations yet"
              message="Report the road where you are, and it shows here."
            >
              <Button
                variant="primary"
                label="Report the road"
                onPress={() => showTab('/observe')}
              />
            </MessageCard>
          )}
        </>
      }
    />
  );
}

export function MyObservationsScreen(): ReactNode {
  const { user } = useSession();
  return user ? (
    <OwnObservationList userId={user.id} />
  ) : (
    <SignInPrompt message="Sign in to see your observations." />
  );
}
