import { sampleGround, type GroundPoint, type RoadPosition } from './camera.ts';
import { mixColors, scaleColor, type Color } from './color.ts';
import { getFalloff, smoothstep } from './math.ts';
import { sampleCellBorderDistance, sampleNoise } from './noise.ts';

export interface SurfacePoint extends GroundPoint {
  /** Share of the mirror direction that trees do not block, from 0 to 1. */
  skyVisibility: number;
}

export interface Material {
  color: Color;
  /** Strength of the specular highlight, from 0 to 1. */
  gloss: number;
}

const ASPHALT: Color = [112, 111, 113];
const EDGE_LINE: Color = [236, 236, 230];
const CENTER_LINE: Color = [240, 190, 58];
const EDGE_LINE_OFFSET_M = 3.25;
const DASH_PERIOD_M = 5.6;

/** Distance to the nearest of the four wheel tracks. */
export function getTrackDistanceM({ lateralM, distanceM }: RoadPosition): number {
  const wanderM = 0.14 * sampleNoise(distanceM / 9, Math.sign(lateralM) + 0.5, 41);
  return Math.abs(Math.abs(Math.abs(lateralM + wanderM) - 1.6) - 0.76);
}

/** Aggregate texture in stage space, which fades with distance. */
export function sampleGrain({ x, y }: GroundPoint, seed: number): number {
  return sampleNoise(x * 0.95, y * 1.3, seed) * smoothstep(-20, 110, y) * smoothstep(340, 110, y);
}

/** Coverage of an irregular, partly hidden network of cracks with cells of `cellSizeM`. */
export function sampleCracks(point: GroundPoint, cellSizeM: number, seed: number): number {
  const visibility =
    smoothstep(-0.15, 0.35, sampleGround(point, 1.6, 3, seed, 2)) * smoothstep(20, 80, point.y);
  if (visibility === 0) return 0;
  const warp = 0.09 * sampleGround(point, 0.4, 0.6, seed + 1, 3);
  const borderDistance = sampleCellBorderDistance(
    point.lateralM / cellSizeM + warp,
    point.distanceM / cellSizeM / 1.3 + warp,
    seed,
  );
  return visibility * smoothstep((0.0032 * point.distanceM) / cellSizeM, 0, borderDistance);
}

function getLineCoverage(offsetM: number, halfWidthM: number, distanceM: number): number {
  const blurM = distanceM * 0.0011;
  return smoothstep(halfWidthM + blurM, halfWidthM - blurM, Math.abs(offsetM));
}

/** Asphalt with its markings. `brightness` is 1 when dry; water and ice darken it. */
export function shadeAsphalt(point: GroundPoint, brightness: number): Color {
  const { lateralM, distanceM } = point;
  const grain = sampleGrain(point, 42);
  const tone =
    0.86 +
    0.4 * getFalloff(point.y, 80) -
    0.13 * getFalloff(getTrackDistanceM(point), 0.32) +
    0.06 * sampleGround(point, 0.25, 14, 43, 3) +
    0.06 * sampleGround(point, 1.2, 2.2, 44, 5) +
    0.22 * grain -
    0.2 * sampleCracks(point, 2.3, 45);
  const paint = (0.88 + 0.35 * grain) * (0.92 + 0.08 * brightness);
  const dashOffsetM = ((distanceM + 4.2) % DASH_PERIOD_M) - DASH_PERIOD_M / 2;
  const centerLine =
    getLineCoverage(lateralM, 0.06, distanceM) * getLineCoverage(dashOffsetM, 1.2, distanceM * 4);
  const edgeLine = getLineCoverage(Math.abs(lateralM) - EDGE_LINE_OFFSET_M, 0.06, distanceM);
  const pavement = scaleColor(ASPHALT, tone * brightness);
  return mixColors(
    mixColors(pavement, EDGE_LINE, edgeLine * paint),
    CENTER_LINE,
    centerLine * paint,
  );
}

/** Adds the mirror image of `sky` and the trees, strongest at grazing angles. */
export function applyReflection(
  color: Color,
  point: SurfacePoint,
  sky: Color,
  strength: number,
): Color {
  const fresnel = 0.16 + 0.8 * Math.exp(-point.y / 105);
  return mixColors(color, scaleColor(sky, 0.2 + 0.8 * point.skyVisibility), fresnel * strength);
}
