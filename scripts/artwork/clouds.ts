import { SCENE_FRAMES } from '../../src/constants/scene-geometry.ts';
import type { CloudTexture } from '../../src/domain/scene-sky.ts';
import { drawCloudVolume, subdivideBillow, type Billow } from './cloud-volume.ts';
import { BLACK, mixColors, WHITE } from './color.ts';
import { getFalloff, smoothstep } from './math.ts';
import { createRandom, sampleFractal } from './noise.ts';
import { Raster } from './raster.ts';

type CumulusPlacement = readonly [centerX: number, baseY: number, width: number];

const FRAME = SCENE_FRAMES.clouds;
const VOLUME_PIXELS_PER_UNIT = 1.4;
const STRATUS_PIXELS_PER_UNIT = 1.3;
const CIRRUS_PIXELS_PER_UNIT = 0.95;

/** A sky with less cover uses a prefix of this list. */
// prettier-ignore
const CUMULUS_PLACEMENTS: CumulusPlacement[] = [
  [-66, -60, 128], [122, -68, 140], [22, -36, 62], [310, -62, 136],
  [-168, -112, 150], [215, -44, 90], [0, -138, 176], [392, -42, 84], [262, -150, 190],
  [-36, -26, 96], [92, -28, 104], [-120, -196, 270], [130, -206, 280], [10, -78, 150],
  [176, -112, 190], [350, -222, 260], [384, -88, 170], [-150, -48, 120], [20, -272, 290],
];

const STORM_TOWERS = [
  { centerX: 318, height: 112 },
  { centerX: -8, height: 160 },
];

function renderCumulus(cloudCount: number): Raster {
  const raster = new Raster(FRAME, VOLUME_PIXELS_PER_UNIT);
  const farthestFirst = CUMULUS_PLACEMENTS.slice(0, cloudCount).toSorted((a, b) => b[1] - a[1]);
  for (const [centerX, baseY, width] of farthestFirst) {
    const random = createRandom(centerX);
    const peakOffset = random(-0.16, 0.16);
    const billows = Array.from({ length: 11 }, (_, index) => {
      const offset = (index / 10 - 0.5) * 0.86;
      const radius = width * (0.05 + random(0.06, 0.15) * getFalloff(offset - peakOffset, 0.3));
      const y = baseY - width * 0.03 - radius * random(0.1, 0.85);
      return { x: centerX + offset * width, y, z: width * random(-0.1, 0.1), radius };
    });
    drawCloudVolume(
      raster,
      billows.flatMap((billow) => subdivideBillow(billow, 2, random)),
      baseY,
    );
  }
  return raster;
}

/** Noise that tiles horizontally, with `cellCount` cells across the frame. */
function sampleTiled(x: number, row: number, cellCount: number, seed: number, octaveCount: number) {
  return sampleFractal((x / FRAME.width) * cellCount, row, seed, octaveCount, cellCount);
}

function createStormBillows(centerX: number, baseY: number, height: number): Billow[] {
  const random = createRandom(centerX);
  const tower = Array.from({ length: 90 }, () => {
    const offset = random(-1, 0.7);
    const topLevel = 0.16 + 0.62 * getFalloff(offset - 0.05, 0.62);
    return {
      x: centerX + height * offset,
      y: baseY - height * (0.07 + topLevel * random(0, 1)),
      z: height * random(-0.12, 0.12),
      radius: height * random(0.1, 0.17),
    };
  });
  return tower.flatMap((billow) => subdivideBillow(billow, 2, random));
}

/** Draws the fibrous ice cloud that spreads from the top of a storm tower. */
function drawAnvil(raster: Raster, centerX: number, baseY: number, height: number): void {
  raster.fill((x, y) => {
    const wrappedX = x - centerX - Math.round((x - centerX) / FRAME.width) * FRAME.width;
    const offset = wrappedX / height - 0.15;
    const level = (baseY - y) / height + 0.07 * offset * offset - 0.05 * offset;
    const fibers = sampleTiled(x, (level - 0.12 * offset * offset) * 13, 9, 99, 5);
    const halfWidth = 0.5 + 0.85 * smoothstep(0.55, 1.05, level) ** 2;
    const alpha =
      smoothstep(0, 0.36, halfWidth - Math.abs(offset) + 0.26 * fibers) *
      smoothstep(1.1, 1.03, level + 0.05 * fibers) *
      smoothstep(0.35, 0.55, level);
    const brightness = 0.32 + 0.55 * smoothstep(0.6, 1.05, level) + 0.1 * offset + 0.14 * fibers;
    return { color: mixColors(BLACK, WHITE, brightness), alpha };
  });
}

function renderCumulonimbus(): Raster {
  const raster = new Raster(FRAME, VOLUME_PIXELS_PER_UNIT);
  const baseY = -48;
  raster.fill((x, y) => {
    const rainShafts = 0.55 + 0.6 * sampleTiled(x + y * 0.3, y / 200, 14, 92, 3);
    return { color: BLACK, alpha: rainShafts * smoothstep(baseY - 26, baseY - 10, y) };
  });
  for (const { centerX, height } of STORM_TOWERS) {
    drawAnvil(raster, centerX, baseY, height);
    drawCloudVolume(raster, createStormBillows(centerX, baseY, height), baseY);
  }
  return raster;
}

/** Compresses rows toward the horizon, as perspective does to a level cloud sheet. */
function getPerspectiveRow(y: number): number {
  return Math.log(24 - y);
}

function renderStratus(): Raster {
  return new Raster(FRAME, STRATUS_PIXELS_PER_UNIT).fill((x, y) => {
    const row = getPerspectiveRow(y) + 0.035 * sampleTiled(x, y / 30, 14, 93, 3);
    const nearness = smoothstep(-30, -220, y);
    const sampleThickness = (sampleRow: number) =>
      nearness * sampleTiled(x, sampleRow * 6, 5, 94, 6) +
      (1 - nearness) * sampleTiled(x, sampleRow * 6.5, 8, 95, 5);
    const thickness = sampleThickness(row);
    const relief = thickness - sampleThickness(row + 0.035);
    const brightness = 0.48 + 0.14 * nearness - 0.3 * thickness + 0.34 * relief;
    return { color: mixColors(BLACK, WHITE, brightness), alpha: 1 };
  });
}

function renderCirrus(): Raster {
  return new Raster(FRAME, CIRRUS_PIXELS_PER_UNIT).fill((x, y) => {
    const row = getPerspectiveRow(y) + 0.24 * sampleTiled(x + y, y / 170, 2, 96, 2);
    const band = smoothstep(-0.22, 0.42, sampleTiled(x, row * 5, 3, 97, 3));
    const fibers = 0.6 + 0.75 * sampleTiled(x + row * 500, row * 30, 9, 98, 4);
    return { color: WHITE, alpha: 0.95 * band * fibers * smoothstep(-15, -70, y) };
  });
}

/** Each renderer returns a grayscale texture that tiles horizontally. */
export const CLOUD_RENDERERS: Record<CloudTexture, () => Raster> = {
  fewCumulus: () => renderCumulus(4),
  scatteredCumulus: () => renderCumulus(9),
  brokenCumulus: () => renderCumulus(CUMULUS_PLACEMENTS.length),
  cumulonimbus: renderCumulonimbus,
  stratus: renderStratus,
  cirrus: renderCirrus,
};
