import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { isOutdated } from '@/domain/auto-update';
import type { ForecastRun } from '@/domain/forecast';
import type { ScheduledStop } from '@/domain/trip-rating';
import { useIsOffline } from '@/hooks/use-connection';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/time';

interface TripBannerProps {
  stops: readonly ScheduledStop[];
  oldestRun: ForecastRun | undefined;
  onRetry: () => Promise<void>;
}

/** Appears while the phone is offline, a stop has failed to load or a run is old. */
export function TripBanner({ stops, oldestRun, onRetry }: TripBannerProps): ReactNode {
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const { mutate, isPending } = useMutation({ mutationFn: onRetry });
  const action = { label: 'Retry', isBusy: isPending, onPress: () => mutate() };
  const age = oldestRun ? `, updated ${formatAge(Date.parse(oldestRun.fetchedAt), nowMs)}` : '';
  const failedCount = stops.filter(({ error }) => error !== null).length;

  if (isOffline)
    return <Banner tone="warning" icon="offline" message={`Offline${age}`} action={action} />;
  if (failedCount > 0) {
    const message = `Couldn’t update ${failedCount} of ${stops.length} stops`;
    return <Banner tone="warning" icon="error" message={message} action={action} />;
  }
  if (!oldestRun || !isOutdated(oldestRun.fetchedAt, nowMs)) return null;
  return <Banner tone="warning" icon="clock" message={`Older forecast${age}`} action={action} />;
}
