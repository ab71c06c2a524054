import type { ReactNode } from 'react';

import type { Frame } from '@/constants/scene-geometry';

import { CrossFade } from './cross-fade';
import { SceneImage, type SceneImageKey } from './scene-image';
import { getFrameStyle, type Size } from './stage';

interface ImageLayerProps {
  imageKey: SceneImageKey | null;
  frame: Frame;
  size: Size;
  opacity?: number;
}

export function ImageLayer({ imageKey, frame, size, opacity }: ImageLayerProps): ReactNode {
  return (
    <CrossFade
      value={imageKey}
      opacity={opacity}
      renderValue={(key) => <SceneImage imageKey={key} style={getFrameStyle(frame, size)} />}
    />
  );
}
