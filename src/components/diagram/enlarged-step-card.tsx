import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoadTemperatureSum } from '@/components/step-details/road-temperature-sum';
import { StepBand, StepNotices } from '@/components/step-details/step-heading';
import { VariableTable } from '@/components/step-details/variable-table';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MetricGrid } from '@/components/ui/metric-grid';
import { Separator } from '@/components/ui/separator';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { isOutlook } from '@/domain/outlook';
import { getMeasurementVariable, type MeasurementField } from '@/domain/step-variables';
import { findStepAt, getStepStartMs, hasData } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useIsLargeText } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

/** Below this window height, the second row of values would leave too little of the diagram. */
const TALL_WINDOW_HEIGHT = 800;

function KeyValues({ step }: { step: ForecastStep }): ReactNode {
  const { units, airMinus } = useSettings();
  const { height, fontScale } = useWindowDimensions();
  const createMetric = (field: MeasurementField): { label: string; value: string } => {
    const { label, formatValue } = getMeasurementVariable(field);
    return { label, value: formatValue(step, units) };
  };

  return (
    <>
      <MetricGrid
        isLarge
        maxColumnCount={2}
        metrics={[createMetric('surfaceTempC'), createMetric('airTempC')]}
      />
      {!airMinus && height / fontScale >= TALL_WINDOW_HEIGHT && (
        <>
          <Separator />
          <MetricGrid
            minCellWidth={100}
            metrics={[
              createMetric('surfaceWaterMm'),
              createMetric('dewPointC'),
              createMetric('windMs'),
            ]}
          />
        </>
      )}
    </>
  );
}

function AdjacentStepButton({
  step,
  direction,
}: {
  step?: ForecastStep;
  direction: 'Previous' | 'Next';
}): ReactNode {
  const { selectStep } = useStepActions();
  return (
    <IconButton
      icon={direction === 'Next' ? 'chevronRight' : 'chevronLeft'}
      label={`${direction} step`}
      isOutlined={false}
      disabled={!step}
      onPress={step && (() => selectStep(step))}
    />
  );
}

/** The selected step, docked below the diagram so that it is in view wherever the user taps. */
export function EnlargedStepCard({ run }: { run: ForecastRun }): ReactNode {
  const { index, step } = useSelectedStep(run);
  const { selectNow } = useStepActions();
  const time = useTimeFormatter(run);
  const insets = useScreenInsets('pushed');
  const isLargeText = useIsLargeText();
  const isCurrent = findStepAt(run, useNow()) === step;
  const [isExpanded, setIsExpanded] = useState(false);
  const startMs = getStepStartMs(step);
  const toggleProps = {
    icon: isExpanded ? 'chevronDown' : 'chevronUp',
    label: 'All values',
    'aria-expanded': isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  } as const;

  return (
    <View
      style={[
        styles.dock,
        {
          marginBottom: Math.max(insets.bottom, SPACING.sm),
          maxHeight: isExpanded ? '80%' : '50%',
        },
      ]}
    >
      <Card testID="enlarged-step" isPadded={false} style={styles.shrinking}>
        <StepBand
          step={step}
          detail={`${time.formatPattern(startMs, 'EEE d')} · ${time.formatStepHours(step)}`}
        />
        <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.shrinking}>
          <StepNotices step={step} isOutlook={isOutlook(run, startMs)} />
          {hasData(step) && (
            <>
              {isExpanded ? <VariableTable step={step} /> : <KeyValues step={step} />}
              <RoadTemperatureSum step={step} />
            </>
          )}
        </ScrollView>
        <Separator />
        <View style={styles.controls}>
          <AdjacentStepButton direction="Previous" step={run.steps[index - 1]} />
          <Button variant="link" label="Now" disabled={isCurrent} onPress={selectNow} />
          {isLargeText ? (
            <IconButton isOutlined={false} {...toggleProps} />
          ) : (
            <Button variant="link" {...toggleProps} />
          )}
          <AdjacentStepButton direction="Next" step={run.steps[index + 1]} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    width: '100%',
  },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  controls: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center' },
});
