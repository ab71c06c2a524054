import { use } from 'react';

import type { ClockContext } from '@/domain/trip-wording';
import { useNow } from '@/hooks/use-now';
import { Uses24HourClockContext } from '@/hooks/use-time-formatter';

export function useClockContext(): ClockContext {
  return { nowMs: useNow(), uses24HourClock: use(Uses24HourClockContext) };
}
