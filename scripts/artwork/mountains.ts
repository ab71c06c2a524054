import { FOCAL_LENGTH } from './camera.ts';
import { mixColors, type Color } from './color.ts';
import { applyHaze, sampleRamp, type LandscapePalette } from './landscape-palettes.ts';
import { clampUnit, getFalloff, smoothstep } from './math.ts';
import { sampleFractal, sampleNoise } from './noise.ts';
import type { Raster } from './raster.ts';
import { LIGHT_SOURCE_X } from '../../src/constants/scene-geometry.ts';

const NEAR_DISTANCE_M = 900;
const FAR_DISTANCE_M = 9000;
const DISTANCE_STEP_RATIO = 1.003;

/** Ridged noise, with a valley under the light source so that a low sun stays visible. */
function getElevationM(eastM: number, northM: number): number {
  let ridges = 0;
  let weight = 0.56;
  for (let wavelengthM = 2300; wavelengthM > 40; wavelengthM /= 2) {
    const ridge = 1 - Math.abs(sampleNoise(eastM / wavelengthM + 3.3, northM / wavelengthM, 14));
    ridges += ridge * ridge * weight;
    weight *= 0.47;
  }
  const valley = getFalloff((eastM / northM) * FOCAL_LENGTH - LIGHT_SOURCE_X, 85);
  return ridges * 1150 * smoothstep(NEAR_DISTANCE_M - 600, 7500, northM) * (1 - 0.62 * valley);
}

function shadeTerrain(eastM: number, northM: number, palette: LandscapePalette): Color {
  const elevationM = getElevationM(eastM, northM);
  const slope = (elevationM - getElevationM(eastM + 14, northM)) / 14;
  const brightness = smoothstep(-0.6, 0.6, slope);
  const speckle = sampleFractal(eastM / 40, elevationM / 22, 15, 3);
  const zoneM = elevationM + 150 * speckle;
  const forest = sampleRamp(palette.needles, 0.1 + 0.5 * brightness + 0.3 * speckle);
  const bare = mixColors(forest, sampleRamp(palette.rock, brightness), smoothstep(280, 480, zoneM));
  const snowCover =
    smoothstep(palette.snowLineM, palette.snowLineM + 130, zoneM) *
    smoothstep(1.3, 0.8, Math.abs(slope) + 0.5 * speckle);
  const color = mixColors(bare, sampleRamp(palette.snow, brightness), snowCover);
  return applyHaze(color, northM * (1 - 0.65 * snowCover), palette);
}

/** Ray-marches a height field column by column, from the horizon up to the skyline. */
export function drawMountains(raster: Raster, palette: LandscapePalette): void {
  const { left, width } = raster.frame;
  const pixelSize = 1 / raster.pixelsPerUnit;
  for (let x = left + pixelSize / 2; x < left + width; x += pixelSize) {
    let y = pixelSize / 2;
    let skylineY = y;
    let color = palette.haze;
    for (let northM = NEAR_DISTANCE_M; northM < FAR_DISTANCE_M; northM *= DISTANCE_STEP_RATIO) {
      const eastM = (x * northM) / FOCAL_LENGTH;
      skylineY = Math.min(skylineY, (-getElevationM(eastM, northM) * FOCAL_LENGTH) / northM);
      for (; y - pixelSize >= skylineY; y -= pixelSize) {
        color = shadeTerrain(eastM, northM, palette);
        raster.blendPixel(x, y, color, 1);
      }
    }
    raster.blendPixel(x, y, color, clampUnit((y - skylineY) / pixelSize));
  }
}
