import type { ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { SCENE_IMAGES } from '../../../assets/scene';

export type SceneImageKey = keyof typeof SCENE_IMAGES;

interface SceneImageProps {
  imageKey: SceneImageKey;
  style: StyleProp<ImageStyle>;
}

export function SceneImage({ imageKey, style }: SceneImageProps): ReactNode {
  return (
    <Image
      // Without a key, iOS keeps showing the previous bitmap until the new one is decoded.
      key={imageKey}
      source={SCENE_IMAGES[imageKey]}
      style={style}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      testID={`scene-image-${imageKey}`}
    />
  );
}
