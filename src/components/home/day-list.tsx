import { Fragment, type ReactNode } from 'react';

import { OutlookHeader } from '@/components/forecast/outlook-header';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Separator } from '@/components/ui/separator';
import { getRemainingDays } from '@/domain/extremes';
import type { ForecastRun } from '@/domain/forecast';
import { isOutlook } from '@/domain/outlook';
import { useWordingContext } from '@/hooks/use-wording-context';
import { getUnit } from '@/utils/units';

import { DayRow } from './day-row';

export function DayList({
  run,
  onSelectDay,
}: {
  run: ForecastRun;
  onSelectDay: () => void;
}): ReactNode {
  const context = useWordingContext(run);
  const days = getRemainingDays(run, context.nowMs);
  const firstOutlookDay = days.find((day) => isOutlook(run, day.startMs));
  return (
    <Section
      title="Day by day"
      caption={`Road high / low, ${getUnit('temperature', context.units).label}`}
    >
      <Card testID="day-list" isPadded={false}>
        {days.map((day, index) => (
          <Fragment key={day.dayNumber}>
            {index > 0 && <Separator />}
            {day === firstOutlookDay && <OutlookHeader />}
            <DayRow context={context} day={day} onSelect={onSelectDay} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
