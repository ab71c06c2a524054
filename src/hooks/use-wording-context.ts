import type { ForecastRun } from '@/domain/forecast';
import type { WordingContext } from '@/domain/wording-context';

import { useNow } from './use-now';
import { useSettings } from './use-settings';
import { useTimeFormatter } from './use-time-formatter';

export function useWordingContext(run: ForecastRun): WordingContext {
  const { units, thresholds } = useSettings();
  const nowMs = useNow();
  const time = useTimeFormatter(run);
  return { run, nowMs, time, units, thresholds };
}
