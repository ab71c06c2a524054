import type { ForecastStep } from '@/domain/forecast';

const MAX_WIND_MS = 30;
const HEAD_SIZE_RATIO = 0.13;

/** The length that the lightest wind needs to show its direction. */
const BASE_LENGTH_RATIO = 0.28;

/**
 * Returns the stroke path of an arrow centred on (x, y) that points where the wind blows to. It grows
 * from its base length in proportion to the speed, and is `maxLength` long from 30 m/s.
 * Returns null for calm or missing wind.
 */
export function createWindArrowPath(
  { windMs, windDirDeg }: Pick<ForecastStep, 'windMs' | 'windDirDeg'>,
  x: number,
  y: number,
  maxLength: number,
  headSize = maxLength * HEAD_SIZE_RATIO,
): string | null {
  if (!windMs || windDirDeg === null) return null;
  const speedRatio = Math.min(windMs, MAX_WIND_MS) / MAX_WIND_MS;
  const tipOffset = (maxLength * (BASE_LENGTH_RATIO + (1 - BASE_LENGTH_RATIO) * speedRatio)) / 2;

  const directionRad = (windDirDeg * Math.PI) / 180;
  const unitX = -Math.sin(directionRad);
  const unitY = Math.cos(directionRad);
  const formatPoint = (along: number, across = 0): string =>
    `${(x + along * unitX + across * unitY).toFixed(1)} ${(y + along * unitY - across * unitX).toFixed(1)}`;

  // The head is open, so that a red arrow does not resemble an alert triangle.
  return [
    formatPoint(-tipOffset),
    formatPoint(tipOffset - headSize, headSize),
    formatPoint(tipOffset - headSize, -headSize),
  ]
    .map((point) => `M${point}L${formatPoint(tipOffset)}`)
    .join('');
}
