import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { Metric } from '@/components/ui/metric-grid';
import { SPACING } from '@/constants/theme';

const TEXT_VARIANTS = {
  small: { label: 'caption', value: 'caption' },
  regular: { label: 'secondary', value: 'secondary' },
  medium: { label: 'body', value: 'value' },
  large: { label: 'bodyStrong', value: 'largeValue' },
} as const;

type ValueRowSize = keyof typeof TEXT_VARIANTS;

/** A label and its value, which moves to a line of its own where both do not fit. */
export function ValueRow({ label, value, size }: Metric & { size: ValueRowSize }): ReactNode {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.row}>
      <AppText variant={TEXT_VARIANTS[size].label} color="secondaryText">
        {label}
      </AppText>
      <AppText variant={TEXT_VARIANTS[size].value} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 1,
  },
  value: { flexGrow: 1, fontVariant: ['tabular-nums'], fontWeight: '600', textAlign: 'right' },
});
