import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';

export interface Metric {
  label: string;
  value: string;
}

interface MetricGridProps {
  metrics: readonly Metric[];
  /** Fewer columns are used where the screen or the font scale leaves too little room. */
  maxColumnCount?: number;
  /** The narrowest cell, at font scale 1, that fits the longest word or value. */
  minCellWidth?: number;
  isLarge?: boolean;
}

/** Labelled values in cells with separators, for the inside of an unpadded Card. */
export function MetricGrid({
  metrics,
  maxColumnCount = 3,
  isLarge = false,
  minCellWidth,
}: MetricGridProps): ReactNode {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = (minCellWidth ?? (isLarge ? 140 : 118)) * fontScale;
  const columnCount = Math.max(
    1,
    Math.min(maxColumnCount, Math.floor((width - 2 * GUTTER) / cellWidth)),
  );
  const cellStyle = {
    borderColor: colors.separator,
    flexBasis: `${Math.floor(10_000 / columnCount) / 100}%` as const,
  };

  return (
    <View style={styles.grid}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          style={[
            styles.cell,
            cellStyle,
            index >= columnCount && styles.topBorder,
            index % columnCount > 0 && styles.leftBorder,
          ]}
        >
          <AppText variant={isLarge ? 'bodyStrong' : 'label'} color="secondaryText">
            {label}
          </AppText>
          <AppText variant={isLarge ? 'largeValue' : 'value'}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  topBorder: { borderTopWidth: 1 },
  leftBorder: { borderLeftWidth: 1 },
});
