import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LIGHT_SOURCE_STOPS, type SkyPalette } from '@/constants/scene-colors';
import { LIGHT_SOURCE_X, SCENE_FRAMES } from '@/constants/scene-geometry';
import type { LightSource } from '@/domain/scene';

import { CrossFade } from './cross-fade';
import { SceneImage } from './scene-image';
import { getFrameStyle, type Size } from './stage';

interface SkyProps {
  palette: SkyPalette;
  lightSource: LightSource | null;
  size: Size;
}

const HALO_RADIUS = 170;
const LIGHT_SOURCE_Y: Record<LightSource, number> = {
  highSun: -84,
  lowSun: -36,
  afterglow: 24,
  moon: SCENE_FRAMES.moon.top + SCENE_FRAMES.moon.height / 2,
};

function CelestialBodies({ lightSource, size }: { lightSource: LightSource; size: Size }) {
  const haloFrame = {
    left: LIGHT_SOURCE_X - HALO_RADIUS,
    top: LIGHT_SOURCE_Y[lightSource] - HALO_RADIUS,
    width: 2 * HALO_RADIUS,
    height: 2 * HALO_RADIUS,
  };
  const backgroundImage = `radial-gradient(circle closest-side, ${LIGHT_SOURCE_STOPS[lightSource]})`;
  return (
    <>
      <View style={[getFrameStyle(haloFrame, size), { backgroundImage }]} />
      {lightSource === 'moon' && (
        <>
          <SceneImage imageKey="sky/stars" style={getFrameStyle(SCENE_FRAMES.sky, size)} />
          <SceneImage imageKey="sky/moon" style={getFrameStyle(SCENE_FRAMES.moon, size)} />
        </>
      )}
    </>
  );
}

export function Sky({ palette, lightSource, size }: SkyProps): ReactNode {
  return (
    <>
      <CrossFade
        value={palette}
        renderValue={({ zenith, middle, horizon }) => (
          <View
            style={[
              getFrameStyle(SCENE_FRAMES.sky, size),
              { backgroundImage: `linear-gradient(${zenith}, ${middle} 58%, ${horizon} 94%)` },
            ]}
          />
        )}
      />
      <CrossFade
        value={lightSource}
        renderValue={(value) => <CelestialBodies lightSource={value} size={size} />}
      />
    </>
  );
}
