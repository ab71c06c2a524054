import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { EXTREME_KINDS, getExtremes, type Extreme, type ExtremeKind } from '@/domain/extremes';
import type { ForecastRun } from '@/domain/forecast';
import { getStepStartMs, hasData, type ForecastDay } from '@/domain/steps';
import { useStepActions } from '@/hooks/use-step-selection';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { useWordingContext } from '@/hooks/use-wording-context';
import { closeScreen } from '@/utils/navigation';
import { formatQuantity, type Quantity } from '@/utils/units';

interface ExtremeFormat {
  label: string;
  icon: IconName;
  quantity: Quantity;
  valueSuffix?: string;
  /** Shown where the period has data but no such extreme. */
  absenceText?: string;
}

const FORMATS: Record<ExtremeKind, ExtremeFormat> = {
  warmest: { label: 'Warmest', icon: 'warm', quantity: 'temperature' },
  coldest: { label: 'Coldest', icon: 'cold', quantity: 'temperature' },
  rainiest: { label: 'Rainiest', icon: 'rain', quantity: 'water', absenceText: 'No rain' },
  snowiest: { label: 'Snowiest', icon: 'snow', quantity: 'snow', absenceText: 'No snow' },
  windiest: { label: 'Windiest', icon: 'wind', quantity: 'speed' },
  sunniest: { label: 'Sunniest', icon: 'sun', quantity: 'percent', valueSuffix: ' cloud' },
  cloudiest: { label: 'Cloudiest', icon: 'cloud', quantity: 'percent', valueSuffix: ' cloud' },
};

interface ExtremeRowProps {
  run: ForecastRun;
  format: ExtremeFormat;
  extreme: Extreme;
}

function ExtremeRow({ run, format, extreme }: ExtremeRowProps): ReactNode {
  const { nowMs, time, units } = useWordingContext(run);
  const { selectStep } = useStepActions();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const day = time.formatDay(getStepStartMs(extreme.step), nowMs);
  const value = `${formatQuantity(format.quantity, extreme.value, units)}${format.valueSuffix ?? ''}`;
  return (
    <Touchable
      aria-label={`${format.label}, ${day}, ${value}`}
      accessibilityHint="Shows this time in the forecast"
      style={styles.row}
      onPress={() => {
        selectStep(extreme.step);
        closeScreen();
      }}
    >
      <Icon name={format.icon} />
      <View style={[styles.fill, !isLargeText && styles.columns]}>
        <AppText variant="secondary" style={!isLargeText && styles.labelColumn}>
          {format.label}
        </AppText>
        <AppText variant="secondary" color="secondaryText" style={!isLargeText && styles.dayColumn}>
          {day}
        </AppText>
        <AppText variant="secondaryStrong">{value}</AppText>
      </View>
      <Icon name="chevronRight" size={16} color={colors.secondaryText} />
    </Touchable>
  );
}

function AbsentExtremeRow({ format, text }: { format: ExtremeFormat; text: string }): ReactNode {
  return (
    <View accessible aria-label={`${format.label}, ${text}`} style={[styles.row, styles.absentRow]}>
      <Icon name={format.icon} />
      <AppText variant="secondary" style={styles.dayColumn}>
        {format.label}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
}

export function ExtremesCard({
  run,
  days,
}: {
  run: ForecastRun;
  days: readonly ForecastDay[];
}): ReactNode {
  const extremes = getExtremes(days);
  const hasAnyData = days.some((day) => day.steps.some(hasData));
  return (
    <Card isPadded={false}>
      {EXTREME_KINDS.map((kind, index) => {
        const [format, extreme] = [FORMATS[kind], extremes[kind]];
        const absenceText = hasAnyData ? format.absenceText : undefined;
        return (
          <Fragment key={kind}>
            {index > 0 && <Separator />}
            {extreme ? (
              <ExtremeRow run={run} format={format} extreme={extreme} />
            ) : (
              <AbsentExtremeRow format={format} text={absenceText ?? 'No data'} />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  absentRow: { alignContent: 'center', flexWrap: 'wrap', paddingRight: SPACING.xxl },
  fill: { flex: 1 },
  columns: {
    columnGap: SPACING.sm,
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  labelColumn: { minWidth: '32%' },
  dayColumn: { flexGrow: 1 },
});
