import type { GroundCover } from '../../src/domain/scene-ground.ts';
import { BLACK, mixColors, WHITE, type Color } from './color.ts';

type ColorRamp = readonly [shadow: Color, highlight: Color];

export interface LandscapePalette {
  grass: ColorRamp;
  gravel: ColorRamp;
  needles: ColorRamp;
  rock: ColorRamp;
  snow: ColorRamp;
  post: ColorRamp;
  haze: Color;
  /** Distance at which haze replaces 63% of a color. */
  hazeDistanceM: number;
  snowLineM: number;
  groundSnowRatio: number;
  branchSnowRatio: number;
}

// prettier-ignore
const GREEN: LandscapePalette = {
  grass: [[40, 72, 26], [158, 178, 74]],
  gravel: [[88, 84, 74], [168, 160, 142]],
  needles: [[6, 20, 17], [84, 124, 60]],
  rock: [[40, 54, 76], [176, 168, 152]],
  snow: [[150, 172, 210], [253, 253, 255]],
  post: [[176, 182, 192], [255, 255, 250]],
  haze: [160, 192, 224],
  hazeDistanceM: 7000,
  snowLineM: 640,
  groundSnowRatio: 0,
  branchSnowRatio: 0,
};

// prettier-ignore
const DORMANT: LandscapePalette = {
  ...GREEN,
  grass: [[66, 68, 36], [200, 178, 112]],
  needles: [[6, 19, 18], [74, 108, 66]],
  snowLineM: 330,
};

// prettier-ignore
export const LANDSCAPE_PALETTES: Record<GroundCover, LandscapePalette> = {
  green: GREEN,
  dormant: DORMANT,
  frost: {
    ...DORMANT,
    grass: [[88, 102, 104], [232, 238, 244]],
    gravel: [[110, 116, 128], [216, 222, 234]],
    needles: [[14, 30, 38], [176, 200, 208]],
    snowLineM: 260,
  },
  patchySnow: { ...DORMANT, snowLineM: 160, groundSnowRatio: 0.56, branchSnowRatio: 0.25 },
  snow: {
    ...DORMANT,
    needles: [[10, 24, 28], [70, 98, 88]],
    post: [[190, 62, 28], [255, 122, 60]],
    haze: [186, 206, 232],
    hazeDistanceM: 5500,
    snowLineM: 60,
    groundSnowRatio: 1,
    branchSnowRatio: 0.85,
  },
};

/** Black objects in white haze: the brightness of the result is a depth map. */
export const DEPTH_PALETTE: LandscapePalette = {
  ...LANDSCAPE_PALETTES.snow,
  grass: [BLACK, BLACK],
  gravel: [BLACK, BLACK],
  needles: [BLACK, BLACK],
  rock: [BLACK, BLACK],
  snow: [BLACK, BLACK],
  post: [BLACK, BLACK],
  haze: WHITE,
  hazeDistanceM: 600,
};

export function sampleRamp(ramp: ColorRamp, brightness: number): Color {
  return mixColors(ramp[0], ramp[1], brightness);
}

export function applyHaze(color: Color, distanceM: number, palette: LandscapePalette): Color {
  const opticalDepth = (distanceM / palette.hazeDistanceM) ** 0.55;
  return mixColors(color, palette.haze, 1 - Math.exp(-opticalDepth));
}
