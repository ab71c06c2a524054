import { use } from 'react';

import type { ShareContext } from '@/domain/share-text';
import { useServices } from '@/hooks/use-services';
import { Uses24HourClockContext } from '@/hooks/use-time-formatter';

/** The returned function opens the system share sheet with the text that `createText` returns. */
export function useShareText(): (createText: (context: ShareContext) => string) => void {
  const { adapters, settings } = useServices();
  const uses24HourClock = use(Uses24HourClockContext);
  return (createText) =>
    void adapters.shareText(
      createText({ nowMs: Date.now(), settings: settings.getState(), uses24HourClock }),
    );
}
