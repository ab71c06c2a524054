import { useAutoUpdate } from '@/hooks/use-auto-update';
import { useConnectionMonitor } from '@/hooks/use-connection';
import { useForecast } from '@/hooks/use-forecast';
import { useSearchWithoutPlace } from '@/hooks/use-search-without-place';
import { useSummaryOnLoad } from '@/hooks/use-summary-on-load';

/** Runs the viewed forecast's app-wide effects, apart from any screen so that none re-renders for them. */
export function ForecastTasks(): null {
  const { run, refreshForecast } = useForecast();
  useConnectionMonitor();
  useAutoUpdate([run], refreshForecast);
  useSummaryOnLoad();
  useSearchWithoutPlace();
  return null;
}
