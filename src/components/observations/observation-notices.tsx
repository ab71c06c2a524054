import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { Banner } from '@/components/ui/banner';
import { describeEntryCount } from '@/domain/queued-observations';
import { useQueueEntries } from '@/hooks/use-own-observations';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

const VIEW_ACTION = { label: 'View', onPress: () => router.push('/my-observations') };

/** Banners for an ended session and for reports that the forecast does not include yet. */
export function ObservationNotices(): ReactNode {
  const { dismissExpiryNotice } = useServices().session;
  const session = useSession();
  const entries = useQueueEntries();
  const waiting = entries.filter((entry) => !entry.rejection);
  const rejected = entries.filter((entry) => entry.rejection);

  return (
    <>
      {session.status === 'expired' && !session.isNoticeDismissed && (
        <SignedOutBanner onDismiss={dismissExpiryNotice} />
      )}
      {waiting.length > 0 && (
        <Banner
          tone="info"
          icon="send"
          message={`${describeEntryCount(waiting)} waiting to send`}
          action={VIEW_ACTION}
        />
      )}
      {rejected.length > 0 && (
        <Banner
          tone="error"
          icon="error"
          message={`${describeEntryCount(rejected)} not accepted`}
          action={VIEW_ACTION}
        />
      )}
    </>
  );
}
