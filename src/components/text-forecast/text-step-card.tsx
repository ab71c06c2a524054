import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RoadTemperatureSum } from '@/components/step-details/road-temperature-sum';
import { StepBand, StepNotices } from '@/components/step-details/step-heading';
import { VariableTable } from '@/components/step-details/variable-table';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { ForecastStep } from '@/domain/forecast';
import { hasData } from '@/domain/steps';

interface TextStepCardProps {
  step: ForecastStep;
  timeLabel: string;
}

/** Memoized because the list calls `renderItem` for every mounted step when its window moves. */
export const TextStepCard = memo(function TextStepCard({
  step,
  timeLabel,
}: TextStepCardProps): ReactNode {
  return (
    <Card testID="text-step" isPadded={false} style={styles.card}>
      <StepBand step={step} detail={timeLabel} />
      <StepNotices step={step} />
      {hasData(step) && <VariableTable step={step} />}
      <RoadTemperatureSum step={step} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
