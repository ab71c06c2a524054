import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SCENE_FRAMES } from '@/constants/scene-geometry';

import { CrossFade } from './cross-fade';
import { SceneImage, type SceneImageKey } from './scene-image';
import { getFrameStyle, type Size } from './stage';
import { useLoopProgress } from './use-loop-progress';

interface CloudsProps {
  imageKey: SceneImageKey | null;
  opacity?: number;
  /** Positive toward the right; 0 stops the drift. */
  driftMs: number;
  size: Size;
}

const STAGE_UNITS_PER_METER = 1.1;

export function Clouds({ imageKey, opacity, driftMs, size }: CloudsProps): ReactNode {
  const frameStyle = getFrameStyle(SCENE_FRAMES.clouds, size);
  // A width and an offset in whole pixels leave no antialiased seam between the two tiles.
  const pixelRatio = PixelRatio.get();
  const tileWidth = PixelRatio.roundToNearestPixel(frameStyle.width);
  const tileStyle = { width: tileWidth, height: frameStyle.height };
  const progress = useLoopProgress((driftMs * STAGE_UNITS_PER_METER) / SCENE_FRAMES.clouds.width);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.round((progress.get() - 1) * tileWidth * pixelRatio) / pixelRatio },
    ],
  }));

  return (
    <Animated.View style={[frameStyle, { width: 2 * tileWidth }, driftStyle]} testID="scene-clouds">
      <CrossFade
        value={imageKey}
        opacity={opacity}
        renderValue={(key) =>
          [0, tileWidth].map((left) => (
            <SceneImage key={left} imageKey={key} style={[styles.tile, tileStyle, { left }]} />
          ))
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
