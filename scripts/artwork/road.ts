import { LIGHT_SOURCE_X, SCENE_FRAMES } from '../../src/constants/scene-geometry.ts';
import type { RoadSurface } from '../../src/domain/scene-ground.ts';
import { sampleGrain } from './asphalt.ts';
import { projectToGround, ROAD_HALF_WIDTH_M, sampleGround, type GroundPoint } from './camera.ts';
import type { Color } from './color.ts';
import { drawForestReflection } from './forest.ts';
import { getFalloff, smoothstep } from './math.ts';
import { sampleFractal } from './noise.ts';
import { Raster } from './raster.ts';
import { SURFACE_SHADERS } from './surfaces.ts';

const PIXELS_PER_UNIT = 2.4;
const SPECULAR_PIXELS_PER_UNIT = 1.6;
const SPECULAR_COLOR: Color = [214, 234, 255];
const BLUR_OFFSETS = [-3, -1.5, 0, 1.5, 3];

/** The road has a ragged edge, and fades out before it bends behind the trees. */
function getRoadCoverage(point: GroundPoint): number {
  const edgeM = Math.abs(point.lateralM) + 0.07 * sampleGround(point, 0.2, 0.5, 81, 3);
  const blurM = 0.04 + point.distanceM * 0.003;
  const coverage = smoothstep(ROAD_HALF_WIDTH_M + blurM, ROAD_HALF_WIDTH_M - blurM, edgeM);
  return coverage * smoothstep(175, 140, point.distanceM);
}

function sampleRipples({ x, y }: GroundPoint): number {
  return sampleFractal((x - LIGHT_SOURCE_X) / (5 + y * 0.06), Math.sqrt(y) * 9, 82, 2);
}

export function renderForestReflection(): Raster {
  const raster = new Raster(SCENE_FRAMES.road, PIXELS_PER_UNIT);
  drawForestReflection(raster);
  return raster;
}

export function renderRoad(surface: RoadSurface, forestReflection: Raster): Raster {
  return new Raster(SCENE_FRAMES.road, PIXELS_PER_UNIT).fill((x, y) => {
    const point = projectToGround(x, y);
    const alpha = getRoadCoverage(point);
    if (alpha === 0) return null;
    const mirrorX = x * 0.985 + 1.4 * sampleRipples(point);
    let skyVisibility = 1;
    for (const offset of BLUR_OFFSETS) {
      skyVisibility -= forestReflection.getPixel(mirrorX, y + offset).alpha / BLUR_OFFSETS.length;
    }
    const { lateralM, distanceM } = point;
    const { color } = SURFACE_SHADERS[surface]({ x, y, lateralM, distanceM, skyVisibility });
    return { color, alpha };
  });
}

/** Renders the streak that the sun or the moon casts on the glossy parts of `surface`. */
export function renderSpecular(surface: RoadSurface): Raster {
  return new Raster(SCENE_FRAMES.specular, SPECULAR_PIXELS_PER_UNIT).fill((x, y) => {
    const point = projectToGround(x, y);
    const roughness = 0.14 * sampleRipples(point) + 0.3 * sampleGrain(point, 83);
    const streak = getFalloff(x - LIGHT_SOURCE_X, (7 + 1.5 * Math.sqrt(y)) * (1 + roughness));
    const { gloss } = SURFACE_SHADERS[surface]({ ...point, skyVisibility: 1 });
    const intensity = streak * (0.92 + roughness) * smoothstep(270, 50, y);
    return { color: SPECULAR_COLOR, alpha: intensity * gloss * getRoadCoverage(point) };
  });
}
