import { scaleSymlog } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import type { ForecastStep } from '@/domain/forecast';

/** The amounts that hang from the freezing line, in drawing order. */
export const HANGING_FIELDS = ['snowDepthCm', 'surfaceWaterMm', 'newSnowCm'] as const;

export type HangingField = (typeof HANGING_FIELDS)[number];

/** `y` is null where the value is missing. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

const MM_PER_CM = 10;

/** The hanging scale is about linear below this amount and logarithmic above it. */
const LINEAR_LIMIT_MM = 0.1;

const generateCurve = line<ChartPoint>()
  .defined((point) => point.y !== null)
  .x((point) => point.x)
  .y((point) => point.y ?? 0)
  .curve(curveMonotoneX);

/**
 * Returns a curve with a gap at each missing value. It is monotone between points, so it never crosses
 * the freezing line where the data does not. A round line cap shows an isolated point as a dot.
 */
export function createCurvePath(points: readonly ChartPoint[]): string {
  return generateCurve(points) ?? '';
}

/** Returns one path of bars, each centred on a point's `x` and reaching from `baselineY` to its `y`. */
export function createBarsPath(
  points: readonly ChartPoint[],
  baselineY: number,
  barWidth: number,
): string {
  return points
    .map(({ x, y }) =>
      y === null || y === baselineY
        ? ''
        : `M${x - barWidth / 2} ${baselineY}V${y}h${barWidth}V${baselineY}z`,
    )
    .join('');
}

export function getHangingAmountMm(step: ForecastStep, field: HangingField): number | null {
  const value = step[field];
  return value === null || field === 'surfaceWaterMm' ? value : value * MM_PER_CM;
}

/** Maps 0 to `maxAmountMm` onto `range`, so that a film of water and deep snow are both readable. */
export function createHangingScale(
  maxAmountMm: number,
  range: [baselineY: number, endY: number],
): (amountMm: number) => number {
  return scaleSymlog([0, maxAmountMm], range).constant(LINEAR_LIMIT_MM).clamp(true);
}
