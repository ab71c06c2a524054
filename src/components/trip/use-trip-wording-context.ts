import { use } from 'react';

import type { TripWordingContext } from '@/domain/trip-wording';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { Uses24HourClockContext } from '@/hooks/use-time-formatter';

export function useTripWordingContext(): TripWordingContext {
  const { units } = useSettings();
  return { nowMs: useNow(), uses24HourClock: use(Uses24HourClockContext), units };
}
