import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/constants/scene-geometry';
import { SCENE_FRAMES } from '@/constants/scene-geometry';

import { CrossFade } from './cross-fade';
import { getFrameStyle, type Size } from './stage';

interface FogProps {
  /** Six-digit hex color. */
  color: string;
  density: number;
  size: Size;
}

const FOG_FRAME: Frame = { ...SCENE_FRAMES.stage, top: -190, height: 290 };

/** A band of fog that dissolves the skyline into the sky. */
export function Fog({ color, density, size }: FogProps): ReactNode {
  return (
    <CrossFade
      value={density > 0 ? color : null}
      opacity={density}
      renderValue={(hex) => (
        <View
          style={[
            getFrameStyle(FOG_FRAME, size),
            {
              backgroundImage: `linear-gradient(${hex}00, ${hex}90 42%, ${hex}C0 64%, ${hex}40 78%, ${hex}00)`,
            },
          ]}
        />
      )}
    />
  );
}
