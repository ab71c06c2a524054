import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { ForecastRun } from '@/domain/forecast';
import { useForecast } from '@/hooks/use-forecast';
import { useNow } from '@/hooks/use-now';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

/** States once what applies to every step below it: the place, the zone and the untreated road. */
export function RunCaption({ run }: { run: ForecastRun }): ReactNode {
  const { place } = useForecast();
  const zoneSuffix = useTimeFormatter(run).formatZoneSuffix(useNow());
  const details = [
    run.refined && 'exact spot',
    'untreated road',
    zoneSuffix && `times in${zoneSuffix}`,
  ];
  return (
    <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.3}>
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
        {place?.name}
      </AppText>
      {` · ${details.filter(Boolean).join(' · ')}`}
    </AppText>
  );
}
