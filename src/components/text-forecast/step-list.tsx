import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { FreshnessBanner } from '@/components/forecast/freshness-banner';
import { SourceCredit } from '@/components/forecast/source-credit';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { SPACING } from '@/constants/theme';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { findStepAt } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useScreenScrollProps } from '@/hooks/use-screen-layout';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { DayHeader } from './day-header';
import type { DaySection } from './text-sections';
import { TextStepCard } from './text-step-card';

/** A day header and one step. The next steps render while the screen slides in. */
const INITIAL_ROW_COUNT = 2;

interface StepListProps {
  run: ForecastRun;
  sections: DaySection[];
  header: ReactNode;
  /** Receives the start of the topmost visible day. */
  onVisibleDayChange: (startMs: number) => void;
}

export function StepList({ run, sections, header, onVisibleDayChange }: StepListProps): ReactNode {
  const time = useTimeFormatter(run);
  const { contentContainerStyle } = useScreenScrollProps('pushed');
  const currentStep = findStepAt(run, useNow());
  const selectedStep = useSelectedStep(run).step;

  function formatTimeLabel(step: ForecastStep): string {
    const hours = time.formatStepHours(step);
    if (step === currentStep) return `Now · ${hours}`;
    return step === selectedStep ? `Selected · ${hours}` : hours;
  }

  return (
    <SectionList<ForecastStep, DaySection>
      testID="text-list"
      sections={sections}
      keyExtractor={(step) => step.time}
      renderItem={({ item }) => <TextStepCard step={item} timeLabel={formatTimeLabel(item)} />}
      renderSectionHeader={({ section }) => <DayHeader run={run} startMs={section.startMs} />}
      stickySectionHeadersEnabled
      ListHeaderComponent={
        <View style={styles.header}>
          <FreshnessBanner />
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <UntreatedRoadNote />
          <SourceCredit run={run} />
        </View>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={2}
      windowSize={7}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      onViewableItemsChanged={({ viewableItems }) => {
        const section = viewableItems[0]?.section as DaySection | undefined;
        if (section) onVisibleDayChange(section.startMs);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  header: { paddingTop: SPACING.xs },
  footer: { gap: SPACING.md },
});
