import { SCENE_FRAMES } from '../../src/constants/scene-geometry.ts';
import type { CloudTexture } from '../../src/domain/scene-sky.ts';
import type { LightPhase } from '../../src/domain/sun.ts';
import { drawCloudVolume, subdivideBillow, type Billow } from './cloud-volume.ts';
import { BLACK, mixColors, WHITE, type Color } from './color.ts';
import { getFalloff, smoothstep } from './math.ts';
import { createRandom, sampleFractal } from './noise.ts';
import { Raster } from './raster.ts';

type CumulusPlacement = readonly [centerX: number, baseY: number, width: number];

const FRAME = SCENE_FRAMES.clouds;
const VOLUME_PIXELS_PER_UNIT = 1.6;
const SHEET_PIXELS_PER_UNIT = 1.2;

/** A sky with less cover uses a prefix of this list. */
// prettier-ignore
const CUMULUS_PLACEMENTS: CumulusPlacement[] = [
  [-72, -72, 112], [112, -84, 128], [30, -42, 58], [310, -70, 120],
  [-165, -128, 130], [215, -48, 76], [10, -152, 150], [385, -46, 70], [270, -168, 160],
  [-30, -36, 70], [95, -38, 80], [-110, -215, 200], [150, -228, 210], [15, -88, 120],
  [205, -108, 140], [380, -236, 180], [395, -92, 130], [-150, -60, 96],
];

const CLOUD_COLORS: Record<LightPhase, { shadow: Color; highlight: Color; horizon: Color }> = {
  day: { shadow: [92, 108, 136], highlight: [255, 254, 250], horizon: [196, 210, 226] },
  twilight: { shadow: [70, 60, 108], highlight: [255, 196, 164], horizon: [226, 160, 146] },
  night: { shadow: [14, 21, 46], highlight: [98, 116, 164], horizon: [44, 60, 104] },
};

function renderCumulus(cloudCount: number): Raster {
  const raster = new Raster(FRAME, VOLUME_PIXELS_PER_UNIT);
  const farthestFirst = CUMULUS_PLACEMENTS.slice(0, cloudCount).toSorted((a, b) => b[1] - a[1]);
  for (const [centerX, baseY, width] of farthestFirst) {
    const random = createRandom(centerX);
    const peakOffset = random(-0.16, 0.16);
    const billows = Array.from({ length: 11 }, (_, index) => {
      const offset = (index / 10 - 0.5) * 0.86;
      const radius = width * (0.05 + random(0.05, 0.13) * getFalloff(offset - peakOffset, 0.3));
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
  const tower = Array.from({ length: 44 }, () => {
    const level = random(0, 1) ** 1.8;
    const spread = height * (0.17 + 0.62 * getFalloff(level, 0.2));
    return {
      x: centerX + spread * random(-1, 1),
      y: baseY - height * (0.08 + 0.68 * level),
      z: height * random(-0.1, 0.1),
      radius: height * random(0.09, 0.16),
    };
  });
  const anvil = Array.from({ length: 260 }, () => {
    const offset = random(-0.7, 1);
    const radius = height * (0.018 + 0.12 * getFalloff(offset, 0.5));
    return {
      x: centerX + offset * height * 0.85,
      y: baseY - height * (0.98 + random(-0.012, 0.012) - 0.04 * offset * offset) + radius,
      z: height * random(-0.16, 0.16),
      radius,
    };
  });
  return [...tower.flatMap((billow) => subdivideBillow(billow, 2, random)), ...anvil];
}

function renderCumulonimbus(): Raster {
  const raster = new Raster(FRAME, VOLUME_PIXELS_PER_UNIT);
  const baseY = -48;
  raster.fill((x, y) => {
    const rainShafts = 0.55 + 0.6 * sampleTiled(x + y * 0.3, y / 200, 14, 92, 3);
    return { color: BLACK, alpha: rainShafts * smoothstep(baseY - 26, baseY - 10, y) };
  });
  drawCloudVolume(raster, createStormBillows(322, baseY, 138), baseY);
  drawCloudVolume(raster, createStormBillows(12, baseY, 164), baseY);
  return raster;
}

/** Compresses rows toward the horizon, as perspective does to a level cloud sheet. */
function getPerspectiveRow(y: number): number {
  return Math.log(24 - y);
}

function renderStratus(): Raster {
  return new Raster(FRAME, SHEET_PIXELS_PER_UNIT).fill((x, y) => {
    const row = getPerspectiveRow(y) + 0.035 * sampleTiled(x, y / 30, 14, 93, 3);
    const nearness = smoothstep(-30, -220, y);
    const sampleThickness = (sampleRow: number) =>
      nearness * sampleTiled(x, sampleRow * 5, 5, 94, 5) +
      (1 - nearness) * sampleTiled(x, sampleRow * 6.5, 8, 95, 5);
    const thickness = sampleThickness(row);
    const relief = thickness - sampleThickness(row + 0.035);
    const brightness = 0.56 + 0.1 * nearness - 0.3 * thickness + 0.22 * relief;
    return { color: mixColors(BLACK, WHITE, brightness), alpha: 1 };
  });
}

function renderCirrus(): Raster {
  return new Raster(FRAME, SHEET_PIXELS_PER_UNIT).fill((x, y) => {
    const row = getPerspectiveRow(y) + 0.24 * sampleTiled(x + y, y / 170, 2, 96, 2);
    const band = smoothstep(-0.08, 0.6, sampleTiled(x, row * 5, 3, 97, 3));
    const fibers = 0.6 + 0.75 * sampleTiled(x + row * 500, row * 30, 9, 98, 4);
    return { color: WHITE, alpha: 0.85 * band * fibers * smoothstep(-15, -70, y) };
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

export function colorizeClouds(grayscale: Raster, phase: LightPhase): Raster {
  const { shadow, highlight, horizon } = CLOUD_COLORS[phase];
  return new Raster(FRAME, grayscale.pixelsPerUnit).fill((x, y) => {
    const { color, alpha } = grayscale.getPixel(x, y);
    const litColor = mixColors(shadow, highlight, (color[0] / 255 - 0.25) / 0.68);
    return { color: mixColors(litColor, horizon, 0.7 * smoothstep(-75, 0, y)), alpha };
  });
}
