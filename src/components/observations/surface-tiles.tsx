import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadThumbnail } from '@/components/scene/road-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CONDITION_COLORS, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import {
  getObservedCondition,
  getObservedLabel,
  OBSERVED_STATES,
  type ObservedState,
} from '@/domain/observation';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

interface SurfaceTileProps {
  state: ObservedState;
  isSelected: boolean;
  onPress: () => void;
}

function SurfaceTile({ state, isSelected, onPress }: SurfaceTileProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const condition = getObservedCondition(state);
  const fill = CONDITION_COLORS[condition];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getObservedLabel(state)}
      style={isLargeText ? styles.halfTile : styles.thirdTile}
      onPress={onPress}
    >
      <Card isPadded={false} style={isSelected && { backgroundColor: fill }}>
        <RoadThumbnail condition={condition} style={styles.picture} />
        <View style={[styles.caption, { borderColor: fill }]}>
          <AppText variant="rowTitle" color={isSelected ? 'conditionText' : 'text'}>
            {getObservedLabel(state)}
          </AppText>
        </View>
        {isSelected && (
          <View style={[styles.selection, { borderColor: fill }]}>
            <View
              style={[styles.check, { backgroundColor: fill, borderColor: colors.conditionText }]}
            >
              <Icon name="check" size={18} color={colors.conditionText} />
            </View>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

interface SurfaceTilesProps {
  value: ObservedState | null;
  onChange: (state: ObservedState) => void;
}

export function SurfaceTiles({ value, onChange }: SurfaceTilesProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Road surface" style={styles.grid}>
      {OBSERVED_STATES.map((state) => (
        <SurfaceTile
          key={state}
          state={state}
          isSelected={state === value}
          onPress={() => {
            void selectionAsync();
            onChange(state);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  thirdTile: { flexBasis: '30%', flexGrow: 1 },
  halfTile: { flexBasis: '45%', flexGrow: 1 },
  picture: { aspectRatio: 1.3, width: '100%' },
  caption: { alignItems: 'center', borderTopWidth: 4, paddingBottom: 6, paddingTop: SPACING.xs },
  selection: {
    alignItems: 'flex-end',
    borderRadius: RADIUS.card - OUTLINE_WIDTH,
    borderWidth: 4,
    inset: 0,
    padding: SPACING.xs,
    position: 'absolute',
  },
  check: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
});
