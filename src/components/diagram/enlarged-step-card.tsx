import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoadTemperatureSum } from '@/components/step-details/road-temperature-sum';
import { StepBand, StepNotices } from '@/components/step-details/step-heading';
import { VariableTable } from '@/components/step-details/variable-table';
import { Card } from '@/components/ui/card';
import { MetricGrid } from '@/components/ui/metric-grid';
import { Separator } from '@/components/ui/separator';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import type { ForecastStep } from '@/domain/forecast';
import { isOutlook } from '@/domain/outlook';
import { getMeasurementVariable, type MeasurementField } from '@/domain/step-variables';
import { getStepStartMs, hasData } from '@/domain/steps';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { StepCardControls, type StepCardProps } from './step-card-controls';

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

/** The selected step, docked below the diagram so that it is in view wherever the user taps. */
export function EnlargedStepCard({ run, mode, onModeChange }: StepCardProps): ReactNode {
  const { step } = useSelectedStep(run);
  const time = useTimeFormatter(run);
  const marginBottom = Math.max(useScreenInsets('pushed').bottom, SPACING.sm);
  const startMs = getStepStartMs(step);

  return (
    <View style={[styles.dock, { marginBottom, maxHeight: mode === 'allValues' ? '85%' : '66%' }]}>
      <Card testID="enlarged-step" isPadded={false} style={styles.shrinking}>
        <StepBand
          step={step}
          detail={`${time.formatPattern(startMs, 'EEE d')} · ${time.formatStepHours(step)}`}
        />
        {mode !== 'minimized' && (
          <>
            <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.shrinking}>
              <StepNotices step={step} isOutlook={isOutlook(run, startMs)} />
              {hasData(step) &&
                (mode === 'allValues' ? <VariableTable step={step} /> : <KeyValues step={step} />)}
              <RoadTemperatureSum step={step} />
            </ScrollView>
            <Separator />
          </>
        )}
        <StepCardControls run={run} mode={mode} onModeChange={onModeChange} />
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
});
