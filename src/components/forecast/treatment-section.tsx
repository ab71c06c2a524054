import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Separator } from '@/components/ui/separator';
import type { ForecastRun } from '@/domain/forecast';
import { filterHazardsBetween, getHazards } from '@/domain/hazards';
import { isOutlook } from '@/domain/outlook';
import { describeInterval } from '@/domain/text-summary';
import { useSettings } from '@/hooks/use-settings';
import { useWordingContext } from '@/hooks/use-wording-context';

import { OutlookHeader } from './outlook-header';
import { TreatmentRow } from './treatment-row';

/** Outlook rows beyond this count are collapsed. Rows before the outlook never are. */
const MIN_VISIBLE_ROW_COUNT = 3;

function TreatmentList({ run }: { run: ForecastRun }): ReactNode {
  const context = useWordingContext(run);
  const [isExpanded, setIsExpanded] = useState(false);
  const hazards = filterHazardsBetween(getHazards(run), context.nowMs, Infinity);
  const firstOutlookHazard = hazards.find((hazard) => isOutlook(run, hazard.startMs));
  const visibleHazards = hazards.filter(
    (hazard, index) =>
      isExpanded || index < MIN_VISIBLE_ROW_COUNT || !isOutlook(run, hazard.startMs),
  );
  const hiddenCount = hazards.length - visibleHazards.length;

  if (hazards.length === 0)
    return <ListRow icon="treatment" title={describeInterval(context, 16).hazards} />;
  return (
    <>
      {visibleHazards.map((hazard, index) => (
        <Fragment key={`${hazard.type} ${hazard.startMs}`}>
          {index > 0 && <Separator />}
          {hazard === firstOutlookHazard && <OutlookHeader />}
          <TreatmentRow context={context} hazard={hazard} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <>
          <Separator />
          <Button
            variant="link"
            label={`Show ${hiddenCount} more in the outlook`}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </>
  );
}

/** Lists every coming hazard with its treatment advice while Road crew tools is on. */
export function TreatmentSection({ run }: { run: ForecastRun }): ReactNode {
  const { roadCrewTools, treatmentLeadHours } = useSettings();
  const { time, nowMs } = useWordingContext(run);
  if (!roadCrewTools) return null;
  const zoneSuffix = time.formatZoneSuffix(nowMs);
  return (
    <Section
      title="Treatment times"
      caption={[`${treatmentLeadHours} h lead time`, zoneSuffix].filter(Boolean).join(' ·')}
      footer="Guidance for an untreated road. It gives no spread rates."
    >
      <Card testID="treatment-list" isPadded={false}>
        <TreatmentList run={run} />
      </Card>
    </Section>
  );
}
