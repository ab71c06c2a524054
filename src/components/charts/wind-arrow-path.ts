import type { ForecastStep } from '@/domain/forecast';

const MAX_WIND_MS = 30;
const HEAD_LENGTH_RATIO = 0.22;
const HEAD_HALF_WIDTH_RATIO = 0.12;

/**
 * Returns the path, to be stroked and filled, of an arrow centred on (x, y) that points where the wind
 * blows to. The shaft is proportional to the speed, and the arrow is `maxLength` long from 30 m/s.
 * Returns null for calm or missing wind.
 */
export function createWindArrowPath(
  { windMs, windDirDeg }: Pick<ForecastStep, 'windMs' | 'windDirDeg'>,
  x: number,
  y: number,
  maxLength: number,
): string | null {
  if (!windMs || windDirDeg === null) return null;
  const headLength = maxLength * HEAD_LENGTH_RATIO;
  const headHalfWidth = maxLength * HEAD_HALF_WIDTH_RATIO;
  const shaftLength = ((maxLength - headLength) * Math.min(windMs, MAX_WIND_MS)) / MAX_WIND_MS;
  const tipOffset = (shaftLength + headLength) / 2;
  const headOffset = tipOffset - headLength;

  const directionRad = (windDirDeg * Math.PI) / 180;
  const unitX = -Math.sin(directionRad);
  const unitY = Math.cos(directionRad);
  const formatPoint = (along: number, across = 0): string =>
    `${(x + along * unitX + across * unitY).toFixed(1)} ${(y + along * unitY - across * unitX).toFixed(1)}`;

  const shaft = `M${formatPoint(-tipOffset)}L${formatPoint(headOffset)}`;
  const head = `M${formatPoint(tipOffset)}L${formatPoint(headOffset, headHalfWidth)}L${formatPoint(headOffset, -headHalfWidth)}Z`;
  return `${shaft}${head}`;
}
