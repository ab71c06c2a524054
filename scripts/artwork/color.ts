import { clampUnit, interpolate } from './math.ts';

/** sRGB channels from 0 to 255. */
export type Color = readonly [red: number, green: number, blue: number];

export const BLACK: Color = [0, 0, 0];
export const WHITE: Color = [255, 255, 255];

export function mixColors(from: Color, to: Color, ratio: number): Color {
  const clampedRatio = clampUnit(ratio);
  return [
    interpolate(from[0], to[0], clampedRatio),
    interpolate(from[1], to[1], clampedRatio),
    interpolate(from[2], to[2], clampedRatio),
  ];
}

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}
