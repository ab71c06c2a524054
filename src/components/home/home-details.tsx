import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceCredit } from '@/components/forecast/source-credit';
import { TreatmentSection } from '@/components/forecast/treatment-section';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';

import { ContentColumn, useContentWidth } from './content-column';
import { DayList } from './day-list';
import { Overlay } from './overlay';
import { StepValues } from './step-values';

interface HomeDetailsProps {
  run: ForecastRun;
  /** True where the scene has no room for the overlay chart. */
  hasOverlay: boolean;
  onSelectDay: () => void;
}

const LINKS = [
  { label: 'Summary', href: '/summary' },
  { label: 'Diagram', href: '/diagram' },
  { label: 'Text', href: '/text' },
] as const;

/** Everything below the status card. */
export function HomeDetails({ run, hasOverlay, onSelectDay }: HomeDetailsProps): ReactNode {
  const overlayWidth = useContentWidth() - 2 * (SPACING.sm + OUTLINE_WIDTH);
  return (
    <ContentColumn style={styles.column}>
      {hasOverlay && (
        <Card style={styles.overlayCard}>
          <Overlay run={run} width={overlayWidth} />
        </Card>
      )}
      <View style={styles.links}>
        {LINKS.map(({ label, href }) => (
          <Button key={href} label={label} style={styles.link} onPress={() => router.push(href)} />
        ))}
      </View>
      <TreatmentSection run={run} />
      <StepValues run={run} />
      <DayList run={run} onSelectDay={onSelectDay} />
      <UntreatedRoadNote />
      <SourceCredit run={run} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg, paddingVertical: SPACING.md },
  overlayCard: { backgroundColor: OVERLAY_COLORS.backdrop, padding: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  link: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.sm },
});
