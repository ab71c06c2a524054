import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { RefineControl } from './refine-control';
import { SceneChip } from './scene-chip';

/** Below this width, at font scale 1, the row has no room for the Map button's label. */
const MIN_WIDTH_FOR_LABELS = 350;

export function SceneActions(): ReactNode {
  const { airMinus } = useSettings();
  const updateSettings = useUpdateSettings();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <RefineControl />
      <SceneChip
        label="Air-"
        role="switch"
        aria-checked={airMinus}
        accessibilityHint="Shows large text, and only the temperature of the air"
        onPress={() => updateSettings({ airMinus: !airMinus })}
      />
      <SceneChip
        label="Map"
        icon="map"
        isIconOnly={width < MIN_WIDTH_FOR_LABELS * fontScale}
        style={styles.map}
        onPress={() => router.push('/map')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  map: { marginLeft: 'auto' },
});
