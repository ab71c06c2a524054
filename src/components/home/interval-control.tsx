import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatInterval, type IntervalDayCount } from '@/domain/overlay-range';
import { OVERLAY_DAY_OPTIONS, type StepMode } from '@/domain/step-selection';
import { useStepActions } from '@/hooks/use-step-selection';
import { useIsLargeText } from '@/hooks/use-theme';

import { SceneChip } from './scene-chip';

interface IntervalControlProps extends PropsWithChildren {
  dayCount: IntervalDayCount;
  stepMode: StepMode;
}

/** Below this width, at font scale 1, the options are abbreviated to stay on one line. */
const MIN_WIDTH_FOR_LABELS = 390;

/** 24 hours is the span of the 3-hour mode rather than an interval of its own. */
const OPTIONS: Record<StepMode, readonly IntervalDayCount[]> = {
  '3h': [1, ...OVERLAY_DAY_OPTIONS],
  '24h': OVERLAY_DAY_OPTIONS,
};

/** The overlay's interval, beside its children. Pressing it replaces the row with the options. */
export function IntervalControl({ dayCount, stepMode, children }: IntervalControlProps): ReactNode {
  const { setOverlayDays } = useStepActions();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_WIDTH_FOR_LABELS * fontScale;
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) {
    return (
      <View role="radiogroup" aria-label="Interval" style={styles.options}>
        {OPTIONS[stepMode].map((option) => (
          <SceneChip
            key={option}
            role="radio"
            aria-checked={option === dayCount}
            label={isNarrow && option > 1 ? `${option} d` : formatInterval(option)}
            aria-label={formatInterval(option)}
            style={styles.option}
            onPress={() => {
              setOverlayDays(option === 1 ? null : option);
              setIsOpen(false);
            }}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.fill}>{children}</View>
      <SceneChip
        label={formatInterval(dayCount)}
        aria-label={`Interval: ${formatInterval(dayCount)}`}
        aria-expanded={false}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  column: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  options: { columnGap: SPACING.xxs, flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1 },
});
