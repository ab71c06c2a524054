import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SKY_PALETTES } from '@/constants/scene-colors';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { getStepCondition } from '@/domain/road-condition';
import { getScene } from '@/domain/scene';
import { useIsForeground } from '@/hooks/use-is-foreground';

import { Clouds } from './clouds';
import { Fog } from './fog';
import { Ground } from './ground';
import { HeaderScrim } from './header-scrim';
import { Precipitation } from './precipitation';
import { Sky } from './sky';
import type { Size } from './stage';

interface RoadSceneProps {
  run: ForecastRun;
  step: ForecastStep;
  /** False stops all motion, for example while another screen is in front. */
  isActive: boolean;
  /** Height of the top band in which white text has a contrast of at least 4.5:1. */
  headerHeight?: number;
}

const DEFAULT_HEADER_HEIGHT = 190;

/** The road, its surroundings and the sky at `step`. Fills its parent. */
export function RoadScene({
  run,
  step,
  isActive,
  headerHeight = DEFAULT_HEADER_HEIGHT,
}: RoadSceneProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const isMoving = isActive && isForeground && !isMotionReduced;
  const scene = getScene(run, step);
  const { clouds, colorPhase, crosswindMs } = scene;
  const palette = SKY_PALETTES[colorPhase][scene.skyType];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout; keeping the last size keeps the layers in place.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={scene.label}
      testID={`road-scene-${getStepCondition(step)}`}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.root, { backgroundColor: palette.zenith }]}
    >
      {size && (
        <>
          <Sky palette={palette} lightSource={scene.lightSource} size={size} />
          <Clouds
            imageKey={clouds && `clouds/${colorPhase}/${clouds.texture}`}
            opacity={clouds?.opacity}
            driftMs={isMoving && clouds ? crosswindMs : 0}
            size={size}
          />
          <Ground scene={scene} size={size} />
          <Fog color={palette.horizon} density={scene.fogDensity} size={size} />
          <Precipitation
            precipType={scene.precipType}
            intensity={scene.precipIntensity}
            crosswindMs={crosswindMs}
            isMoving={isMoving}
            size={size}
          />
          <HeaderScrim palette={palette} headerHeight={headerHeight} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
});
