import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Separator } from '@/components/ui/separator';
import { CONDITION_COLORS, SPACING } from '@/constants/theme';
import { CONDITION_LEGEND } from '@/domain/condition-legend';

import { CardSegment } from './card-segment';

export function StripLegend(): ReactNode {
  return (
    <CardSegment edge="bottom">
      <Separator />
      <View aria-hidden style={styles.legend}>
        {CONDITION_LEGEND.map(({ condition, label }) => (
          <View key={condition} style={styles.item}>
            <View style={[styles.swatch, { backgroundColor: CONDITION_COLORS[condition] }]} />
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  swatch: { borderRadius: 3, height: 9, width: 14 },
});
