import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { isOutdated } from '@/domain/auto-update';
import { useIsOffline } from '@/hooks/use-connection';
import { useForecast } from '@/hooks/use-forecast';
import { useNow } from '@/hooks/use-now';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { formatAge } from '@/utils/time';

/** Says when the viewed run was fetched if the phone is offline, a refresh failed or the run is old. */
export function FreshnessBanner(): ReactNode {
  const { run, error, isFetching, refreshForecast } = useForecast();
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const time = useTimeFormatter(run);
  if (!run || !(isOffline || error || isOutdated(run.fetchedAt, nowMs))) return null;

  const fetchedMs = Date.parse(run.fetchedAt);
  const fetchedTime = `${time.formatDateTime(fetchedMs, nowMs)}${time.formatZoneSuffix(fetchedMs)}`;
  const onlineReason = error ? 'Couldn’t refresh' : 'Older forecast';
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'offline' : 'clock'}
      message={`${isOffline ? 'Offline' : onlineReason}, updated ${fetchedTime} (${formatAge(fetchedMs, nowMs)})`}
      action={{ label: 'Retry', isBusy: isFetching, onPress: () => void refreshForecast() }}
    />
  );
}
