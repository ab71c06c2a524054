import type { ReactNode } from 'react';
import Svg, { Image } from 'react-native-svg';

import { SCENE_FRAMES } from '@/constants/scene-geometry';
import type { SceneLayers } from '@/domain/scene';

import { SCENE_IMAGES } from '../../../assets/scene';
import { getFrameStyle, type Size } from './stage';

/** The road with the texture of `surface`. */
export function RoadSurface({
  surface,
  size,
}: {
  surface: SceneLayers['surface'];
  size: Size;
}): ReactNode {
  const { width, height, ...position } = getFrameStyle(SCENE_FRAMES.road, size);
  return (
    // Without a key, the previous texture shows until the new one is decoded.
    <Svg
      key={surface}
      width={width}
      height={height}
      style={position}
      testID={`scene-image-road/${surface}`}
    >
      <Image
        href={SCENE_IMAGES[`road/${surface}`]}
        width={width}
        height={height}
        preserveAspectRatio="none"
      />
    </Svg>
  );
}
