import { getPosition } from 'suncalc';

export type LightPhase = 'day' | 'twilight' | 'night';

/** Apparent elevation of the sun's center when its upper limb touches the horizon. */
const SUNRISE_ELEVATION_DEG = -0.27;
const CIVIL_TWILIGHT_ELEVATION_DEG = -6;

/** Returns the refraction-corrected elevation of the sun; negative below the horizon. */
export function getSolarElevationDeg(
  timeMs: number,
  position: { lat: number; lon: number },
): number {
  return getPosition(new Date(timeMs), position.lat, position.lon).altitude;
}

export function getLightPhase(elevationDeg: number): LightPhase {
  if (elevationDeg >= SUNRISE_ELEVATION_DEG) return 'day';
  return elevationDeg >= CIVIL_TWILIGHT_ELEVATION_DEG ? 'twilight' : 'night';
}
