import type { ForecastStep, HazardPeriod, IceLevel } from './forecast';

/**
 * Surface states with ice split by grade, from safest to worst. `unknown` ranks above `wet` so that
 * missing data is never reported as a safe road.
 */
export const ROAD_CONDITIONS = [
  'dry',
  'wet',
  'unknown',
  'localIce',
  'frost',
  'slush',
  'snow',
  'moderateIce',
  'blackIce',
] as const;

export type RoadCondition = (typeof ROAD_CONDITIONS)[number];

export const ROAD_CONDITION_LABELS: Record<RoadCondition, string> = {
  dry: 'Dry',
  wet: 'Wet',
  unknown: 'No forecast yet',
  localIce: 'Local ice',
  frost: 'Frost',
  slush: 'Slush',
  snow: 'Snow',
  moderateIce: 'Moderate ice',
  blackIce: 'Black ice',
};

const ICE_CONDITIONS: Record<IceLevel, RoadCondition> = {
  none: 'localIce',
  local: 'localIce',
  moderate: 'moderateIce',
  black: 'blackIce',
};

export function getStepCondition(
  step: Pick<ForecastStep, 'surfaceState' | 'iceLevel'>,
): RoadCondition {
  return step.surfaceState === 'ice' ? ICE_CONDITIONS[step.iceLevel] : step.surfaceState;
}

export function getHazardCondition(hazard: HazardPeriod): RoadCondition {
  return getStepCondition({ surfaceState: hazard.type, iceLevel: hazard.iceLevel });
}

export function getSeverity(condition: RoadCondition): number {
  return ROAD_CONDITIONS.indexOf(condition);
}

export function isSlippery(condition: RoadCondition): boolean {
  return getSeverity(condition) > getSeverity('unknown');
}

/** Returns `unknown` for an empty list. */
export function getWorstCondition(conditions: readonly RoadCondition[]): RoadCondition {
  return ROAD_CONDITIONS.findLast((condition) => conditions.includes(condition)) ?? 'unknown';
}
