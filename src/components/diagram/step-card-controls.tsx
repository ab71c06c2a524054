import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import type { ForecastRun } from '@/domain/forecast';
import { findStepAt, getStep } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useIsLargeText } from '@/hooks/use-theme';

export type StepCardMode = 'minimized' | 'keyValues' | 'allValues';

export interface StepCardProps {
  run: ForecastRun;
  mode: StepCardMode;
  onModeChange: (mode: StepCardMode) => void;
}

export function StepCardControls({ run, mode, onModeChange }: StepCardProps): ReactNode {
  const { index, step } = useSelectedStep(run);
  const { selectStep, selectNow } = useStepActions();
  const isLargeText = useIsLargeText();
  const isCurrent = findStepAt(run, useNow()) === step;
  const isMinimized = mode === 'minimized';
  const valuesButtonProps = {
    label: mode === 'allValues' ? 'Key values' : 'All values',
    onPress: () => onModeChange(mode === 'allValues' ? 'keyValues' : 'allValues'),
  };

  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevronLeft"
        label="Previous step"
        isOutlined={false}
        disabled={index === 0}
        onPress={() => selectStep(getStep(run, index - 1))}
      />
      <Button variant="link" label="Now" disabled={isCurrent} onPress={selectNow} />
      <IconButton
        icon="chevronRight"
        label="Next step"
        isOutlined={false}
        disabled={index === run.steps.length - 1}
        onPress={() => selectStep(getStep(run, index + 1))}
      />
      <View style={styles.spacer} />
      {isLargeText ? (
        <IconButton icon="list" isOutlined={false} {...valuesButtonProps} />
      ) : (
        <Button variant="link" {...valuesButtonProps} />
      )}
      <IconButton
        icon={isMinimized ? 'chevronUp' : 'chevronDown'}
        label={isMinimized ? 'Enlarge this step' : 'Minimise this step'}
        isOutlined={false}
        onPress={() => onModeChange(isMinimized ? 'keyValues' : 'minimized')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', flexDirection: 'row' },
  spacer: { flex: 1 },
});
