import type { ReactNode } from 'react';

import { SCENE_FRAMES } from '@/constants/scene-geometry';
import { isGlossySurface } from '@/constants/scene-surfaces';
import type { SceneLayers } from '@/domain/scene';

import { CrossFade } from './cross-fade';
import { ImageLayer } from './image-layer';
import { RoadSurface } from './road-surface';
import type { Size } from './stage';

const DIFFUSE_SPECULAR_OPACITY = 0.75;

export function Ground({ scene, size }: { scene: SceneLayers; size: Size }): ReactNode {
  const { groundCover, surface, fogDensity, lighting, lightSource } = scene;
  return (
    <>
      <ImageLayer
        imageKey={`landscape/${groundCover}`}
        frame={SCENE_FRAMES.landscape}
        size={size}
      />
      <CrossFade
        value={surface}
        renderValue={(value) => <RoadSurface surface={value} size={size} />}
      />
      <ImageLayer
        imageKey={fogDensity > 0 ? 'lighting/haze' : null}
        opacity={fogDensity}
        frame={SCENE_FRAMES.lighting}
        size={size}
      />
      <ImageLayer
        imageKey={lighting && `lighting/${lighting.texture}`}
        opacity={lighting?.opacity}
        frame={SCENE_FRAMES.lighting}
        size={size}
      />
      <ImageLayer
        imageKey={isGlossySurface(surface) ? `specular/${surface}` : null}
        opacity={lightSource === null ? DIFFUSE_SPECULAR_OPACITY : 1}
        frame={SCENE_FRAMES.specular}
        size={size}
      />
    </>
  );
}
