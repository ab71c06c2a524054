import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { THUMBNAIL_NIGHT_GRADIENT } from '@/constants/scene-colors';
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
      <SceneImage imageKey={`thumbnail/${condition}`} style={styles.layer} />
      {isNight && <View style={[styles.layer, styles.night]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
  night: { backgroundImage: THUMBNAIL_NIGHT_GRADIENT },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
