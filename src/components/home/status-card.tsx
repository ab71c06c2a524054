import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SourceTag } from '@/components/forecast/source-tag';
import { ObservationBadge } from '@/components/observations/observation-badge';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConditionBand } from '@/components/ui/condition-band';
import { MetricGrid } from '@/components/ui/metric-grid';
import { Separator } from '@/components/ui/separator';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import type { SlipperyPeriod } from '@/domain/slippery-periods';
import { getStepStatus } from '@/domain/step-status';
import { getMeasurementVariable } from '@/domain/step-variables';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep, useStepSelection } from '@/hooks/use-step-selection';
import { useIsLargeText } from '@/hooks/use-theme';
import { useWordingContext } from '@/hooks/use-wording-context';

import { useContentWidth } from './content-column';
import { DayHazardRow } from './day-hazard-row';
import { fitHeadingVariant } from './heading-variant';

const TEMPERATURE_FIELDS = ['surfaceTempC', 'airTempC'] as const;

/** Says whether the selected step is slippery, from when, until when, and why. */
export function StatusCard({
  run,
  periods,
}: {
  run: ForecastRun;
  periods: readonly SlipperyPeriod[];
}): ReactNode {
  const context = useWordingContext(run);
  const { step } = useSelectedStep(run);
  const { stepMode } = useStepSelection();
  const { airMinus, units } = useSettings();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const textWidth = (useContentWidth() - 2 * SPACING.md) / fontScale;

  const status = getStepStatus(context, periods, step);
  // A large font scale already gives Air- its large text.
  const isEnlarged = airMinus && !isLargeText;
  const explanationVariant = isEnlarged ? 'value' : 'secondary';
  const fields = airMinus ? TEMPERATURE_FIELDS : [...TEMPERATURE_FIELDS, status.keyField];
  const metrics = (
    <>
      <Separator />
      <MetricGrid
        metrics={fields.map(getMeasurementVariable).map(({ label, formatValue }) => ({
          label,
          value: formatValue(step, units),
        }))}
        maxColumnCount={fields.length}
        minCellWidth={isEnlarged ? 130 : 92}
        isLarge={isEnlarged}
      />
    </>
  );

  // At a large font scale the values precede the explanation, so that they stay on the first page.
  return (
    <Card testID="status-card" isPadded={false}>
      <ConditionBand
        condition={status.condition}
        title={status.title}
        detail={status.duration}
        hasAlert={status.alerts.length > 0}
        isLarge={isEnlarged}
      />
      <View style={styles.headline}>
        <AppText role="heading" variant={fitHeadingVariant(status.headline, textWidth)}>
          {status.headline}
        </AppText>
      </View>
      {isLargeText && metrics}
      <View style={styles.texts}>
        <AppText
          variant={explanationVariant}
          color="secondaryText"
          style={[styles.explanation, { minHeight: 2 * TYPOGRAPHY[explanationVariant].lineHeight }]}
        >
          {status.explanation}
        </AppText>
        <ObservationBadge run={run} step={step} />
        <View style={styles.notes}>
          <AppText variant="caption" color="secondaryText" style={styles.note}>
            {status.note}
          </AppText>
          <SourceTag run={run} />
        </View>
      </View>
      {stepMode === '24h' && <DayHazardRow context={context} periods={periods} step={step} />}
      {!isLargeText && metrics}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    justifyContent: 'center',
    marginBottom: SPACING.xxs,
    marginTop: SPACING.xs,
    minHeight: TYPOGRAPHY.headline.lineHeight,
    paddingHorizontal: SPACING.md,
  },
  texts: { gap: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  explanation: { fontWeight: '400' },
  notes: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  note: { flexShrink: 1 },
});
