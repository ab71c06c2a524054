export function clampUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function interpolate(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Hermite ramp from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const ratio = clampUnit((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

/** Gaussian falloff: 1 at `distance` 0, and 1/e at `radius`. */
export function getFalloff(distance: number, radius: number): number {
  return Math.exp(-(distance * distance) / (radius * radius));
}
