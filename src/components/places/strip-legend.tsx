import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Separator } from '@/components/ui/separator';
import { CONDITION_COLORS, SPACING } from '@/constants/theme';
import { ROAD_CONDITION_LABELS, type RoadCondition } from '@/domain/road-condition';

import { CardSegment } from './card-segment';

const LEGEND_CONDITIONS: RoadCondition[] = [
  'dry',
  'wet',
  'frost',
  'slush',
  'snow',
  'localIce',
  'blackIce',
  'unknown',
];

/** Moderate ice and black ice share a color. */
const LEGEND_LABELS = { ...ROAD_CONDITION_LABELS, blackIce: 'Ice', unknown: 'No forecast' };

export function StripLegend(): ReactNode {
  return (
    <CardSegment edge="bottom">
      <Separator />
      <View aria-hidden style={styles.legend}>
        {LEGEND_CONDITIONS.map((condition) => (
          <View key={condition} style={styles.item}>
            <View style={[styles.swatch, { backgroundColor: CONDITION_COLORS[condition] }]} />
            <AppText variant="caption" color="secondaryText">
              {LEGEND_LABELS[condition]}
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
