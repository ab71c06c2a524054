import { sampleFractal } from './noise.ts';
import type { Point } from './raster.ts';

/** A position in road coordinates: across from the center line, and ahead of the camera. */
export interface RoadPosition {
  lateralM: number;
  distanceM: number;
}

export type GroundPoint = Point & RoadPosition;

export const FOCAL_LENGTH = 420;
export const ROAD_HALF_WIDTH_M = 3.6;
const CAMERA_HEIGHT_M = 2.5;
const ROAD_CURVATURE_PER_M = 0.0008;

/** Returns the stage position of a point on the ground, and the stage units per meter there. */
export function projectToStage({ lateralM, distanceM }: RoadPosition): Point & { scale: number } {
  const scale = FOCAL_LENGTH / distanceM;
  const centerM = ROAD_CURVATURE_PER_M * distanceM * distanceM;
  return { x: (lateralM + centerM) * scale, y: CAMERA_HEIGHT_M * scale, scale };
}

/** Inverse of `projectToStage`; `y` must be positive. */
export function projectToGround(x: number, y: number): GroundPoint {
  const distanceM = (FOCAL_LENGTH * CAMERA_HEIGHT_M) / y;
  const center = projectToStage({ lateralM: 0, distanceM });
  return { x, y, distanceM, lateralM: (x - center.x) / center.scale };
}

/**
 * Fractal noise in road coordinates, with features of `widthM` by `lengthM`. Octaves finer than a
 * pixel are dropped to avoid aliasing near the horizon.
 */
export function sampleGround(
  { lateralM, distanceM }: RoadPosition,
  widthM: number,
  lengthM: number,
  seed: number,
  maxOctaveCount = 4,
): number {
  const scale = FOCAL_LENGTH / distanceM;
  const featureSize = scale * Math.min(widthM, (2 * lengthM * CAMERA_HEIGHT_M) / distanceM);
  const octaveCount = Math.min(maxOctaveCount, Math.log2(featureSize) + 2);
  return sampleFractal(lateralM / widthM, distanceM / lengthM, seed, octaveCount);
}

/** Returns the slope of a height field toward the light: positive where lit, negative in shade. */
export function getRelief(
  position: RoadPosition,
  getHeightM: (position: RoadPosition) => number,
): number {
  const stepM = 0.02;
  const towardLight = {
    lateralM: position.lateralM + stepM,
    distanceM: position.distanceM + stepM,
  };
  return (getHeightM(position) - getHeightM(towardLight)) / stepM;
}
