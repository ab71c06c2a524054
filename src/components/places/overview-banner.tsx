import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOffline } from '@/hooks/use-connection';
import { useServices, useStore } from '@/hooks/use-services';
import { syncPlaces } from '@/services/place-sync';

import { BottomBar } from './bottom-bar';
import type { OverviewEntry } from './use-overview-entries';

interface OverviewBannerProps {
  entries: readonly OverviewEntry[];
  isFetching: boolean;
  onRetry: () => void;
}

/** Reports the first that applies: no connection, forecasts that failed, a sync that failed. */
export function OverviewBanner({ entries, isFetching, onRetry }: OverviewBannerProps): ReactNode {
  const services = useServices();
  const isOffline = useIsOffline();
  const syncStatus = useStore(services.placeSyncStatus);
  const failedCount = entries.filter((entry) => entry.error).length;

  if (entries.length > 0 && (isOffline || failedCount > 0)) {
    const subject =
      entries.length === 1 ? 'this place' : `${failedCount} of ${entries.length} places`;
    return (
      <BottomBar>
        <Banner
          tone="warning"
          icon={isOffline ? 'offline' : 'error'}
          message={isOffline ? 'Offline. Showing saved forecasts.' : `Couldn’t update ${subject}.`}
          action={{ label: 'Retry', isBusy: isFetching, onPress: onRetry }}
        />
      </BottomBar>
    );
  }
  if (syncStatus !== 'failed') return null;
  return (
    <BottomBar>
      <Banner
        tone="info"
        icon="account"
        message="Couldn’t sync places with your account. They are kept on this phone."
        action={{ label: 'Retry', onPress: () => void syncPlaces(services) }}
      />
    </BottomBar>
  );
}
