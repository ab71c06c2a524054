import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONDITION_COLORS, SPACING } from '@/constants/theme';
import type { RoadCondition } from '@/domain/road-condition';

/** One colored segment per condition. It is decorative: the row that holds it says the same in words. */
export function ConditionStrip({
  conditions,
}: {
  conditions: readonly RoadCondition[];
}): ReactNode {
  return (
    <View aria-hidden style={styles.strip}>
      {conditions.map((condition, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: CONDITION_COLORS[condition] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xxs },
  segment: { borderRadius: 3, flex: 1, height: 9 },
});
