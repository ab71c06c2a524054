import type { Frame } from '../../src/constants/scene-geometry.ts';
import { drawForest } from './forest.ts';
import type { LandscapePalette } from './landscape-palettes.ts';
import { drawMountains } from './mountains.ts';
import { Raster } from './raster.ts';
import { drawGrass, drawGround, drawMarkerPosts } from './verge.ts';

const PIXELS_PER_UNIT = 2.4;

/** Renders everything beside the road, under a transparent sky. */
export function renderLandscape(frame: Frame, palette: LandscapePalette): Raster {
  const raster = new Raster(frame, PIXELS_PER_UNIT);
  drawMountains(raster, palette);
  drawGround(raster, palette);
  drawGrass(raster, palette);
  drawForest(raster, palette);
  drawMarkerPosts(raster, palette);
  return raster;
}
