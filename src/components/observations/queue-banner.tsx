import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { describeEntryCount, type QueueEntry } from '@/domain/queued-observations';
import { useQueueEntries } from '@/hooks/use-own-observations';
import { useServices, useStore } from '@/hooks/use-services';
import { ApiError, describeError, hasStatus } from '@/services/api/api-error';

function describeDelay(error: unknown, entryCount: string): string {
  // Being offline is routine on the road, so that message stays short and leaves room for the form.
  if (error instanceof ApiError && error.kind === 'network') return `${entryCount} saved offline`;
  const reason = hasStatus(error, 429) ? 'Too many reports in a short time.' : describeError(error);
  return `${reason} ${entryCount} will be sent automatically.`;
}

interface QueueBannerProps {
  /** Called with the newest waiting entry if the user's retry has sent it. */
  onSent?: (entry: QueueEntry) => void;
}

/** After a failed attempt, says why reports are waiting and offers a retry. */
export function QueueBanner({ onSent }: QueueBannerProps): ReactNode {
  const { observationQueue } = useServices();
  const error = useStore(observationQueue.lastError);
  const waiting = useQueueEntries().filter((entry) => !entry.rejection);
  const { mutate, isPending } = useMutation({
    mutationFn: async (entry: QueueEntry) => {
      await observationQueue.retryEntries();
      if (!observationQueue.getState().some(({ id }) => id === entry.id)) onSent?.(entry);
    },
  });
  const newest = waiting.at(-1);
  if (!newest || !error) return null;

  return (
    <Banner
      tone="warning"
      icon="clock"
      message={describeDelay(error, describeEntryCount(waiting))}
      action={{ label: 'Retry', isBusy: isPending, onPress: () => mutate(newest) }}
    />
  );
}
