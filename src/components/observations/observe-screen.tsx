import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TabHeader } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { EMPTY_OBSERVATION_INPUT } from '@/domain/observation-form';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { locatePhone } from '@/services/place-loading';

import { DistanceWarning } from './distance-warning';
import { NearbyReportsLink } from './nearby-reports-link';
import { ObservationForm } from './observation-form';
import { ObserveIntroduction } from './observe-introduction';
import { QueueBanner } from './queue-banner';
import { useObservationForm } from './use-observation-form';
import { useObservationSubmit } from './use-observation-submit';

/** An observer is often driving, so the phone is located when the form shows and each minute after. */
function usePositionRefresh(): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const minuteMs = useNow();
  useEffect(() => {
    const { status } = services.location.getState();
    if (isFocused && isForeground && status !== 'locating') {
      void locatePhone(services, { canPrompt: false });
    }
  }, [services, isFocused, isForeground, minuteMs]);
}

function NewObservationForm({ userId }: { userId: string }): ReactNode {
  const { status } = useSession();
  const form = useObservationForm(EMPTY_OBSERVATION_INPUT);
  const { isSending, heldId, submitForm, showResult } = useObservationSubmit(form, userId);
  usePositionRefresh();

  return (
    <ObservationForm
      kind="tab"
      control={form.control}
      submitLabel="Submit"
      isSending={isSending}
      onSubmit={submitForm}
      footer={<NearbyReportsLink />}
      header={
        <>
          <TabHeader title="Observe">
            <Button
              label="My observations"
              style={styles.listButton}
              onPress={() => router.push('/my-observations')}
            />
          </TabHeader>
          {status === 'expired' && <SignedOutBanner />}
          {status === 'signedIn' && heldId !== null && (
            <Banner tone="info" icon="check" message="You’re signed in. Now submit your report." />
          )}
          <QueueBanner onSent={(entry) => showResult(entry.values)} />
          <DistanceWarning control={form.control} />
        </>
      }
    />
  );
}

export function ObserveScreen(): ReactNode {
  const { user } = useSession();
  return user ? <NewObservationForm key={user.id} userId={user.id} /> : <ObserveIntroduction />;
}

const styles = StyleSheet.create({ listButton: { paddingHorizontal: SPACING.md } });
