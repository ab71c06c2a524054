import type { ReactNode } from 'react';

import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { FreshnessBanner } from '@/components/forecast/freshness-banner';
import { SourceCredit } from '@/components/forecast/source-credit';
import { SharePlaceButton } from '@/components/places/share-place-button';
import { Screen, SheetHeader } from '@/components/ui/screen';
import { getRemainingDays } from '@/domain/extremes';
import type { ForecastRun } from '@/domain/forecast';
import type { Place } from '@/domain/place';
import { getStep, getStepStartMs } from '@/domain/steps';
import { useForecast } from '@/hooks/use-forecast';
import { useNow } from '@/hooks/use-now';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { ExtremesCard } from './extremes-card';
import { IntervalCard } from './interval-card';
import { WindCard } from './wind-card';

function RunSummary({ place, run }: { place: Place; run: ForecastRun }): ReactNode {
  const nowMs = useNow();
  const time = useTimeFormatter(run);
  const days = getRemainingDays(run, nowMs);
  const title = days.length > 1 ? `Next ${days.length} days` : 'Today';
  const dates = [nowMs, getStepStartMs(getStep(run, run.steps.length - 1))]
    .map((timeMs) => time.formatPattern(timeMs, 'd MMM'))
    .join('–');
  return (
    <>
      <SheetHeader title={title} subtitle={`${place.name} · ${dates}`} />
      <FreshnessBanner />
      <IntervalCard run={run} />
      <ExtremesCard run={run} days={days} />
      <WindCard days={days} />
      <SharePlaceButton place={place} run={run} />
      <SourceCredit run={run} />
    </>
  );
}

export function SummaryScreen(): ReactNode {
  const { place, run } = useForecast();
  return (
    <Screen kind="sheet" testID="summary">
      {place && run ? (
        <RunSummary place={place} run={run} />
      ) : (
        <>
          <SheetHeader title="Summary" subtitle={place?.name} />
          <ForecastUnavailable />
        </>
      )}
    </Screen>
  );
}
