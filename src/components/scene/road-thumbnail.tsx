import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { RoadCondition } from '@/domain/road-condition';

import { SceneImage } from './scene-image';

interface RoadThumbnailProps {
  condition: RoadCondition;
  isNight?: boolean;
  /** Must give the thumbnail a size; the picture is cropped to cover it. */
  style: StyleProp<ViewStyle>;
}

/** A static close-up of the road. Decorative: the caller names the condition in text. */
export function RoadThumbnail({
  condition,
  isNight = false,
  style,
}: RoadThumbnailProps): ReactNode {
  return (
    <View aria-hidden style={[styles.root, style]}>
      <SceneImage
        imageKey={`thumbnail/${isNight ? 'night' : 'day'}/${condition}`}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
