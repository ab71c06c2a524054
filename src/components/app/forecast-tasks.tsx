import { useEffect } from 'react';

import { useAutoUpdate } from '@/hooks/use-auto-update';
import { useConnectionMonitor } from '@/hooks/use-connection';
import { useForecast } from '@/hooks/use-forecast';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useSearchWithoutPlace } from '@/hooks/use-search-without-place';
import { useServices } from '@/hooks/use-services';
import { useSummaryOnLoad } from '@/hooks/use-summary-on-load';

/** Returning to the app counts as an interaction, so that an old run is refreshed at once. */
function useResumeAsInteraction(): void {
  const { lastInteractionMs } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) lastInteractionMs.updateState(() => Date.now());
  }, [isForeground, lastInteractionMs]);
}

/** Runs the viewed forecast's app-wide effects, apart from any screen so that none re-renders for them. */
export function ForecastTasks(): null {
  const { run, refreshForecast } = useForecast();
  useConnectionMonitor();
  useResumeAsInteraction();
  useAutoUpdate([run], refreshForecast);
  useSummaryOnLoad();
  useSearchWithoutPlace();
  return null;
}
