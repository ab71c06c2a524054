import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createTrianglePath } from '@/components/ui/alert-triangle';
import { CHART_COLORS } from '@/constants/chart-colors';
import { SPACING, THEME_COLORS } from '@/constants/theme';
import { MEASUREMENTS } from '@/domain/step-variables';

import { OverlayLabel, useOverlayLabelScale } from './overlay-label';

const LEGEND_ITEMS = [
  { field: 'surfaceTempC', swatch: 'line' },
  { field: 'airTempC', swatch: 'line' },
  { field: 'surfaceWaterMm', swatch: 'bar' },
  { field: 'newSnowCm', swatch: 'bar' },
] as const;

export function OverlayLegend(): ReactNode {
  const scale = useOverlayLabelScale();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ field, swatch }) => (
        <View key={field} style={styles.item}>
          <View style={[styles[swatch], { backgroundColor: CHART_COLORS.dark.series[field] }]} />
          <OverlayLabel scale={scale}>{MEASUREMENTS[field].label}</OverlayLabel>
        </View>
      ))}
      <View style={styles.item}>
        <Svg width={10} height={10}>
          <Path d={createTrianglePath(5, 5, 10)} fill={THEME_COLORS.dark.alert} />
        </Svg>
        <OverlayLabel scale={scale}>Alert</OverlayLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  line: { borderRadius: 2, height: 3, width: 12 },
  bar: { borderRadius: 2, height: 9, width: 9 },
});
