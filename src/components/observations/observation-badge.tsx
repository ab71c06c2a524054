import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/hooks/use-theme';
import { formatAge } from '@/utils/time';

const CHIP_HEIGHT = 24;
const TOUCH_PADDING = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ObservationBadgeProps {
  run: ForecastRun;
  step: ForecastStep;
}

/** Renders nothing unless an observation has adjusted `step`. It opens the nearby reports. */
export function ObservationBadge({ run, step }: ObservationBadgeProps): ReactNode {
  const colors = useColors();
  const nowMs = useNow();
  if (!step.observationAdjusted) return null;

  const ageSuffix = run.latestObservationAt
    ? ` · ${formatAge(Date.parse(run.latestObservationAt), nowMs)}`
    : '';
  const label = `Adjusted by observation${ageSuffix}`;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows the nearby reports"
      style={styles.target}
      onPress={() => router.push('/nearby-reports')}
    >
      <View style={[styles.chip, { borderColor: colors.controlOutline }]}>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevronRight" size={12} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size touch target within the chip's layout height.
  target: {
    alignSelf: 'flex-start',
    marginVertical: -TOUCH_PADDING,
    maxWidth: '100%',
    paddingVertical: TOUCH_PADDING,
  },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xxs,
    minHeight: CHIP_HEIGHT,
    paddingLeft: 6,
    paddingRight: SPACING.xxs,
  },
  label: { flexShrink: 1 },
});
