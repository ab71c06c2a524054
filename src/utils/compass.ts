export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const COMPASS_POINT_NAMES: Record<CompassPoint, string> = {
  N: 'North',
  NE: 'North-east',
  E: 'East',
  SE: 'South-east',
  S: 'South',
  SW: 'South-west',
  W: 'West',
  NW: 'North-west',
};

export function getCompassPoint(directionDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(directionDeg / 45)] ?? 'N';
}
