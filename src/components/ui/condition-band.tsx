import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONDITION_COLORS, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import type { RoadCondition } from '@/domain/road-condition';
import { useColors } from '@/hooks/use-theme';

import { AlertTriangle } from './alert-triangle';
import { AppText } from './app-text';

interface ConditionBandProps {
  condition: RoadCondition;
  title: string;
  detail?: string;
  hasAlert?: boolean;
  isLarge?: boolean;
}

/** The colored header of an unpadded Card. */
export function ConditionBand({
  condition,
  title,
  detail,
  hasAlert = false,
  isLarge = false,
}: ConditionBandProps): ReactNode {
  const colors = useColors();
  const variant = isLarge ? 'bodyStrong' : 'label';
  return (
    <View
      style={[
        styles.band,
        { backgroundColor: CONDITION_COLORS[condition], borderColor: colors.outline },
      ]}
    >
      <View style={styles.title}>
        {hasAlert && <AlertTriangle size={18} />}
        <AppText variant={variant} color="conditionText" style={styles.text}>
          {title}
        </AppText>
      </View>
      {detail ? (
        <AppText variant={variant} color="conditionText" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignContent: 'center',
    alignItems: 'center',
    borderBottomWidth: OUTLINE_WIDTH,
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  title: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  text: { flexShrink: 1 },
});
