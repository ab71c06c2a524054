import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceTag } from '@/components/forecast/source-tag';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { formatInterval } from '@/domain/overlay-range';
import { OVERLAY_DAY_OPTIONS } from '@/domain/step-selection';
import { describeInterval } from '@/domain/text-summary';
import { useStepActions, useStepSelection } from '@/hooks/use-step-selection';
import { useWordingContext } from '@/hooks/use-wording-context';

const DEFAULT_DAY_COUNT = 16;
const OPTIONS = OVERLAY_DAY_OPTIONS.map((value) => ({ value, label: formatInterval(value) }));

/** The text summary. Its interval is also that of Home's overlay. */
export function IntervalCard({ run }: { run: ForecastRun }): ReactNode {
  const dayCount = useStepSelection().overlayDays ?? DEFAULT_DAY_COUNT;
  const { setOverlayDays } = useStepActions();
  const { hazards, weather } = describeInterval(useWordingContext(run), dayCount);
  return (
    <>
      <SegmentedControl
        label="Interval"
        options={OPTIONS}
        value={dayCount}
        onChange={setOverlayDays}
      />
      <Card style={styles.card}>
        <View accessible testID="text-summary" aria-live="polite" style={styles.texts}>
          <AppText variant="bodyStrong">{hazards}</AppText>
          {weather ? <AppText variant="secondary">{weather}</AppText> : null}
        </View>
        <View style={styles.notes}>
          <View style={styles.roadNote}>
            <UntreatedRoadNote />
          </View>
          <SourceTag run={run} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  texts: { gap: SPACING.xs },
  notes: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  roadNote: { flexBasis: 200, flexGrow: 1 },
});
