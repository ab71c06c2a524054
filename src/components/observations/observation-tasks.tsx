import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useServices } from '@/hooks/use-services';

/** Sends queued observations and receives other users' while the app is in the foreground. */
export function ObservationTasks(): null {
  const { observationQueue } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) return observationQueue.startSending();
  }, [isForeground, observationQueue]);
  useLiveUpdates();
  return null;
}
