import type { CloudTexture } from '../../src/domain/scene-sky.ts';
import type { LightPhase } from '../../src/domain/sun.ts';
import { mixColors, type Color } from './color.ts';
import { smoothstep } from './math.ts';
import { Raster } from './raster.ts';

type CloudColors = Record<'shadow' | 'highlight' | 'horizon', Color>;

const CLOUD_COLORS: Record<LightPhase | 'dusk', CloudColors> = {
  day: { shadow: [104, 120, 148], highlight: [255, 254, 250], horizon: [196, 210, 226] },
  twilight: { shadow: [64, 66, 116], highlight: [255, 204, 180], horizon: [206, 158, 156] },
  dusk: { shadow: [48, 56, 94], highlight: [182, 178, 208], horizon: [190, 160, 168] },
  night: { shadow: [14, 21, 46], highlight: [122, 144, 200], horizon: [44, 60, 104] },
};

export function colorizeClouds(
  grayscale: Raster,
  texture: CloudTexture,
  phase: LightPhase,
): Raster {
  // A low sun does not reach the underside of a closed cloud sheet.
  const isDusk = texture === 'stratus' && phase === 'twilight';
  const { shadow, highlight, horizon } = CLOUD_COLORS[isDusk ? 'dusk' : phase];
  return new Raster(grayscale.frame, grayscale.pixelsPerUnit).fill((x, y) => {
    const { color, alpha } = grayscale.getPixel(x, y);
    const litColor = mixColors(shadow, highlight, (color[0] / 255 - 0.22) / 0.64);
    return { color: mixColors(litColor, horizon, 0.7 * smoothstep(-75, 0, y)), alpha };
  });
}
