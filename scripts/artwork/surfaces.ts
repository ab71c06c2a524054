import type { RoadSurface } from '../../src/domain/scene-ground.ts';
import {
  applyReflection,
  getTrackDistanceM,
  sampleCracks,
  sampleGrain,
  shadeAsphalt,
  type Material,
  type SurfacePoint,
} from './asphalt.ts';
import { getRelief, ROAD_HALF_WIDTH_M, sampleGround, type RoadPosition } from './camera.ts';
import { mixColors, scaleColor, type Color } from './color.ts';
import { LANDSCAPE_PALETTES, sampleRamp } from './landscape-palettes.ts';
import { getFalloff, interpolate, smoothstep } from './math.ts';

// Water reflects neutral gray and ice reflects blue, so that the two never look alike.
const WATER_REFLECTION: Color = [214, 228, 246];
const ICE_REFLECTION: Color = [156, 204, 255];
const GLAZE_REFLECTION: Color = [104, 166, 255];
const CLEAR_ICE: Color = [4, 16, 36];
const MILKY_ICE: Color = [168, 200, 226];
const RIME: Color = [232, 241, 252];
const PACKED_SNOW: Color = [98, 108, 128];
const WET_SLUSH: Color = [96, 86, 74];
const DRY_SLUSH: Color = [208, 204, 197];

function shadeWet(point: SurfacePoint): Material {
  const rut = getFalloff(getTrackDistanceM(point), 0.42);
  const gutter = smoothstep(2.4, ROAD_HALF_WIDTH_M, Math.abs(point.lateralM));
  const depth = 0.34 * (rut + gutter) + 0.8 * sampleGround(point, 1.3, 1.3, 51, 5);
  const grain = sampleGrain(point, 53);
  const puddle = smoothstep(0.2, 0.44, depth + 0.1 * grain);
  const film = 0.42 + 0.3 * depth + 0.3 * grain + 0.14 * sampleGround(point, 0.15, 9, 50);
  const strength = interpolate(film, 1.05, puddle);
  return {
    color: applyReflection(shadeAsphalt(point, 0.26), point, WATER_REFLECTION, strength),
    gloss: 0.14 + 0.4 * puddle,
  };
}

function shadeFrost(point: SurfacePoint): Material {
  const track = getFalloff(
    getTrackDistanceM(point) + 0.16 * sampleGround(point, 0.3, 1.2, 56),
    0.3,
  );
  const density = (0.56 + 0.42 * sampleGround(point, 0.8, 1.1, 54, 4)) * (1 - 0.72 * track);
  const asphalt = mixColors(shadeAsphalt(point, 0.52), ICE_REFLECTION, 0.13);
  const crystals = sampleGrain(point, 55);
  const sparkle = smoothstep(0.5, 0.7, crystals) * (1 - track);
  return {
    color: mixColors(asphalt, RIME, density * (1 + 0.38 * crystals) + sparkle),
    gloss: sparkle,
  };
}

/** Milky ice with a white rim wherever noise exceeds `threshold`, on asphalt of `brightness`. */
function shadeIceSheet(point: SurfacePoint, threshold: number, brightness: number): Material {
  const grain = sampleGrain(point, 58);
  const thickness = sampleGround(point, 2.1, 2.1, 63, 6) - threshold + 0.04 * grain;
  const cover = smoothstep(-0.01, 0.05, thickness);
  const asphalt = shadeAsphalt(point, brightness * (1 - 0.3 * smoothstep(-0.2, 0, thickness)));
  if (cover === 0) return { color: asphalt, gloss: 0 };
  const opacity =
    0.42 +
    0.34 * sampleGround(point, 0.7, 0.9, 57, 5) +
    0.2 * sampleGround(point, 0.12, 7, 52, 3) -
    0.2 * getFalloff(getTrackDistanceM(point), 0.3);
  const body = mixColors(mixColors(asphalt, CLEAR_ICE, 0.2), MILKY_ICE, opacity);
  const rim = getFalloff(thickness, 0.11) * (0.5 + 0.6 * grain);
  const ice = mixColors(
    applyReflection(body, point, scaleColor(ICE_REFLECTION, 1.15), 0.85),
    RIME,
    rim + 0.85 * sampleCracks(point, 0.45, 59),
  );
  return { color: mixColors(asphalt, ice, cover), gloss: 0.9 * cover };
}

function shadeBlackIce(point: SurfacePoint): Material {
  const grain = sampleGrain(point, 62);
  const polish = smoothstep(-0.5, 0, sampleGround(point, 1.5, 1.1, 60, 5) + 0.15 * grain);
  const glaze = applyReflection(
    mixColors(shadeAsphalt(point, 0.16), CLEAR_ICE, 0.08),
    point,
    GLAZE_REFLECTION,
    0.52 + 0.26 * polish + 0.14 * sampleGround(point, 0.2, 12, 74) + 0.1 * grain,
  );
  const edgeM = Math.abs(point.lateralM) + 0.4 * sampleGround(point, 0.5, 0.6, 61, 6);
  const rime = smoothstep(ROAD_HALF_WIDTH_M - 0.4, ROAD_HALF_WIDTH_M + 0.1, edgeM);
  const whiteness = rime * (0.75 + 0.7 * grain) + 0.55 * sampleCracks(point, 0.7, 59);
  return { color: mixColors(glaze, RIME, whiteness), gloss: (1 - rime) * (0.6 + 0.4 * polish) };
}

function getSlushHeightM(position: RoadPosition): number {
  const lumps = sampleGround(position, 0.36, 0.46, 64, 4);
  const edgeM =
    getTrackDistanceM(position) + 0.2 * lumps + 0.16 * sampleGround(position, 0.3, 6, 65, 2);
  return smoothstep(0.18, 0.56, edgeM) * (0.05 + 0.035 * lumps);
}

function shadeSlush(point: SurfacePoint): Material {
  const heightM = getSlushHeightM(point);
  const cover = smoothstep(0, 0.01, heightM + 0.004 * sampleGrain(point, 66));
  const slush = scaleColor(
    mixColors(WET_SLUSH, DRY_SLUSH, heightM / 0.062),
    1 + 0.42 * getRelief(point, getSlushHeightM),
  );
  const water = applyReflection(
    shadeAsphalt(point, 0.36),
    point,
    WATER_REFLECTION,
    0.55 + 0.4 * sampleGround(point, 0.5, 0.7, 76),
  );
  return { color: mixColors(water, slush, cover), gloss: 0.3 * (1 - cover) };
}

function getSnowTrackCover(position: RoadPosition, halfWidthM: number): number {
  const edgeM = getTrackDistanceM(position) + 0.07 * sampleGround(position, 0.2, 0.9, 67);
  return smoothstep(halfWidthM + 0.09, halfWidthM - 0.07, edgeM);
}

function shadeSnowCover(point: SurfacePoint, trackHalfWidthM: number): Color {
  const relief = getRelief(
    point,
    (position) =>
      0.03 * sampleGround(position, 0.45, 9, 68, 3) +
      0.018 * sampleGround(position, 0.4, 0.7, 69) -
      0.06 * getSnowTrackCover(position, trackHalfWidthM + 0.07),
  );
  const brightness = 0.8 + 0.6 * relief + 0.08 * sampleGrain(point, 70);
  return sampleRamp(LANDSCAPE_PALETTES.snow.snow, brightness);
}

function shadeSnow(point: SurfacePoint): Material {
  const halfWidthM = 0.17;
  const tread =
    Math.sin(point.distanceM * 42 + getTrackDistanceM(point) * 50) * smoothstep(70, 150, point.y);
  const wear = 0.72 + 0.55 * sampleGround(point, 0.07, 5, 71) + 0.12 * tread;
  const cover = getSnowTrackCover(point, halfWidthM);
  return {
    color: mixColors(shadeSnowCover(point, halfWidthM), PACKED_SNOW, cover * wear),
    gloss: 0,
  };
}

function shadeGlazedSnow(point: SurfacePoint): Material {
  const halfWidthM = 0.33;
  const cover = getSnowTrackCover(point, halfWidthM);
  const body = mixColors(CLEAR_ICE, MILKY_ICE, 0.22 + 0.3 * sampleGround(point, 0.14, 4, 72));
  const glaze = applyReflection(body, point, ICE_REFLECTION, 0.7);
  const ice = mixColors(glaze, RIME, 0.6 * sampleCracks(point, 0.5, 73));
  return { color: mixColors(shadeSnowCover(point, halfWidthM), ice, cover), gloss: cover };
}

/** Diagonal hatching without asphalt or markings, as charts mark missing data. */
function shadeUnknown({ x, y }: SurfacePoint): Material {
  const line = smoothstep(0.7, 0.95, Math.sin((x + y) * 0.42)) * smoothstep(5, 70, y);
  return { color: mixColors([132, 136, 148], [196, 200, 208], line), gloss: 0 };
}

export const SURFACE_SHADERS: Record<RoadSurface, (point: SurfacePoint) => Material> = {
  dry: (point) => ({ color: shadeAsphalt(point, 1), gloss: 0 }),
  wet: shadeWet,
  frost: shadeFrost,
  slush: shadeSlush,
  snow: shadeSnow,
  glazedSnow: shadeGlazedSnow,
  localIce: (point) => shadeIceSheet(point, 0.13, 0.88),
  moderateIce: (point) => shadeIceSheet(point, -0.42, 0.8),
  blackIce: shadeBlackIce,
  unknown: shadeUnknown,
};
