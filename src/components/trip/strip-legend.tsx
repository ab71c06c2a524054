import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CONDITION_COLORS, SPACING } from '@/constants/theme';
import { ROAD_CONDITION_LABELS, ROAD_CONDITIONS } from '@/domain/road-condition';
import type { Departure } from '@/domain/trip-rating';

/** Names the colors that occur in the strip. */
export function StripLegend({ departures }: { departures: readonly Departure[] }): ReactNode {
  const conditions = ROAD_CONDITIONS.filter((condition) =>
    departures.some(({ worstArrival }) => worstArrival.condition === condition),
  );
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="secondaryText">
        Worst stop:
      </AppText>
      {conditions.map((condition) => (
        <View key={condition} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: CONDITION_COLORS[condition] }]} />
          <AppText variant="caption">{ROAD_CONDITION_LABELS[condition]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  entry: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  swatch: { borderRadius: 2, height: 9, width: 9 },
});
