import { clampUnit, interpolate, smoothstep } from './math.ts';

/** Returns the next value of a seeded sequence, uniform in [min, max). */
export type Random = (min: number, max: number) => number;

/** Maps integer coordinates to a uniform value in [0, 1). */
function hashCoordinates(column: number, row: number, seed: number): number {
  let hash =
    Math.imul(column, 374_761_393) ^ Math.imul(row, 668_265_263) ^ Math.imul(seed, 1_442_695_041);
  hash = Math.imul(hash ^ (hash >>> 15), 739_982_445);
  hash = Math.imul(hash ^ (hash >>> 12), 695_872_825);
  return ((hash ^ (hash >>> 15)) >>> 0) / 4_294_967_296;
}

export function createRandom(seed: number): Random {
  let index = 0;
  return (min, max) => interpolate(min, max, hashCoordinates(index++, 1, seed));
}

function projectGradient(hash: number, offsetX: number, offsetY: number): number {
  const lowBits = hash * 4096;
  return (hash - 0.5) * offsetX + (lowBits - Math.floor(lowBits) - 0.5) * offsetY;
}

/** Gradient noise of about -1 to 1 that repeats every `periodX` units along x. */
export function sampleNoise(x: number, y: number, seed: number, periodX = 65_536): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const offsetX = x - column;
  const offsetY = y - row;
  const left = column - Math.floor(column / periodX) * periodX;
  const right = left + 1 === periodX ? 0 : left + 1;
  const weightX = smoothstep(0, 1, offsetX);
  const upper = interpolate(
    projectGradient(hashCoordinates(left, row, seed), offsetX, offsetY),
    projectGradient(hashCoordinates(right, row, seed), offsetX - 1, offsetY),
    weightX,
  );
  const lower = interpolate(
    projectGradient(hashCoordinates(left, row + 1, seed), offsetX, offsetY - 1),
    projectGradient(hashCoordinates(right, row + 1, seed), offsetX - 1, offsetY - 1),
    weightX,
  );
  return 3.6 * interpolate(upper, lower, smoothstep(0, 1, offsetY));
}

/** Sum of noise octaves. A fractional `octaveCount` attenuates the last octave. */
export function sampleFractal(
  x: number,
  y: number,
  seed: number,
  octaveCount: number,
  periodX = 65_536,
): number {
  let sum = 0;
  let amplitude = 0.8;
  let frequency = 1;
  for (let octave = 0; octave < octaveCount; octave++) {
    const shift = octave * 0.37;
    const noise = sampleNoise(
      x * frequency + shift,
      y * frequency + shift,
      seed + octave * 101,
      periodX * frequency,
    );
    sum += noise * amplitude * clampUnit(octaveCount - octave);
    amplitude *= 0.55;
    frequency *= 2;
  }
  return sum;
}

/** Worley noise: 0 on the borders of a Voronoi diagram, rising toward the cell centers. */
export function sampleCellBorderDistance(x: number, y: number, seed: number): number {
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const offsetX = column + interpolate(0.15, 0.85, hashCoordinates(column, row, seed)) - x;
      const offsetY = row + interpolate(0.15, 0.85, hashCoordinates(column, row, seed + 1)) - y;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      secondNearest = Math.min(secondNearest, Math.max(nearest, squaredDistance));
      nearest = Math.min(nearest, squaredDistance);
    }
  }
  return Math.sqrt(secondNearest) - Math.sqrt(nearest);
}
