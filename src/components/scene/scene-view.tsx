import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { SKY_PALETTES } from '@/constants/scene-colors';
import type { SceneLayers } from '@/domain/scene';

import { Clouds } from './clouds';
import { Fog } from './fog';
import { Ground } from './ground';
import { HeaderScrim } from './header-scrim';
import { Precipitation } from './precipitation';
import { Sky } from './sky';
import type { Size } from './stage';

interface SceneViewProps extends ViewProps {
  scene: SceneLayers;
  isMoving: boolean;
  /** Height of the top band in which white text has a contrast of at least 4.5:1. */
  headerHeight?: number;
}

const DEFAULT_HEADER_HEIGHT = 190;

/** Stacks the layers of `scene` from back to front. Fills its parent. */
export function SceneView({
  scene,
  isMoving,
  headerHeight = DEFAULT_HEADER_HEIGHT,
  ...viewProps
}: SceneViewProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const { clouds, colorPhase, crosswindMs } = scene;
  const palette = SKY_PALETTES[colorPhase][scene.skyType];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout; keeping the last size keeps the layers in place.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      {...viewProps}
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
