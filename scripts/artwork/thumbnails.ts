import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { SCENE_FRAMES, type Frame } from '../../src/constants/scene-geometry.ts';
import { isGlossySurface } from '../../src/constants/scene-surfaces.ts';
import type { RoadCondition } from '../../src/domain/road-condition.ts';
import type { GroundCover } from '../../src/domain/scene-ground.ts';
import { getImagePath } from './output.ts';

const CROP: Frame = { left: -105, top: -20, width: 240, height: 160 };
const PIXELS_PER_UNIT = 1.6;
const SKY_COLOR = '#C9E2F6';

export const THUMBNAIL_GROUND_COVERS: Record<RoadCondition, GroundCover> = {
  dry: 'green',
  wet: 'green',
  unknown: 'frost',
  localIce: 'frost',
  frost: 'frost',
  slush: 'patchySnow',
  snow: 'snow',
  moderateIce: 'frost',
  blackIce: 'frost',
};

function toPixels(length: number): number {
  return Math.round(length * PIXELS_PER_UNIT);
}

async function cropLayer(key: string, frame: Frame): Promise<OverlayOptions> {
  const left = Math.max(frame.left, CROP.left);
  const top = Math.max(frame.top, CROP.top);
  const input = await sharp(getImagePath(key))
    .resize(toPixels(frame.width), toPixels(frame.height))
    .extract({
      left: toPixels(left - frame.left),
      top: toPixels(top - frame.top),
      width: toPixels(Math.min(frame.left + frame.width, CROP.left + CROP.width) - left),
      height: toPixels(Math.min(frame.top + frame.height, CROP.top + CROP.height) - top),
    })
    .png()
    .toBuffer();
  return { input, left: toPixels(left - CROP.left), top: toPixels(top - CROP.top) };
}

/** Composites a close-up from the scene layers, which must already be on disk. */
export async function renderThumbnail(condition: RoadCondition): Promise<Sharp> {
  const layers = [
    cropLayer(`landscape/${THUMBNAIL_GROUND_COVERS[condition]}`, SCENE_FRAMES.landscape),
    cropLayer(`road/${condition}`, SCENE_FRAMES.road),
  ];
  if (condition === 'unknown') layers.push(cropLayer('lighting/haze', SCENE_FRAMES.lighting));
  if (isGlossySurface(condition))
    layers.push(cropLayer(`specular/${condition}`, SCENE_FRAMES.specular));
  return sharp({
    create: {
      width: toPixels(CROP.width),
      height: toPixels(CROP.height),
      channels: 3,
      background: SKY_COLOR,
    },
  }).composite(await Promise.all(layers));
}
