import { formatQuantity, type UnitSystem } from '@/utils/units';

import type { ForecastStep, HazardCause, HazardType } from './forecast';
import type { Hazard } from './hazards';
import { getStepCondition } from './road-condition';

const CAUSE_SENTENCES: Record<HazardCause, string> = {
  observation: 'It was reported nearby.',
  snowfall: 'Snow settles on the road.',
  freezingRain: 'Freezing rain glazes the road.',
  wetRoad: 'Water freezes on the road.',
  condensation: 'Damp air freezes on the road.',
};

const DEFAULT_CAUSES: Record<HazardType, HazardCause> = {
  ice: 'wetRoad',
  frost: 'condensation',
  snow: 'snowfall',
};

/** Says in one sentence why a hazard begins. */
export function describeHazardCause(hazard: Pick<Hazard, 'type' | 'condition' | 'cause'>): string {
  const cause = hazard.cause ?? DEFAULT_CAUSES[hazard.type];
  const isMoistRoad = cause === 'wetRoad' || cause === 'condensation';
  return hazard.condition === 'localIce' && isMoistRoad
    ? 'The road is damp and near freezing.'
    : CAUSE_SENTENCES[cause];
}

function describeSnow(step: ForecastStep, units: UnitSystem): string {
  if (step.newSnowCm)
    return `${formatQuantity('snow', step.newSnowCm, units)} of snow falls in 3 h.`;
  return step.surfaceState === 'slush' ? 'Snow melts on the road.' : 'Snow lies on the road.';
}

/** Says in one sentence why `step` is slippery. `hazards` are those that overlap it. */
export function describeStepCause(
  step: ForecastStep,
  hazards: readonly Hazard[],
  units: UnitSystem,
): string {
  const { surfaceState } = step;
  const type = surfaceState === 'ice' || surfaceState === 'frost' ? surfaceState : 'snow';
  if (type === 'ice' && step.precipType === 'freezingRain') return CAUSE_SENTENCES.freezingRain;
  const cause = hazards.find((hazard) => hazard.type === type)?.cause ?? null;
  if (type === 'snow' && cause !== 'observation') return describeSnow(step, units);
  return describeHazardCause({ type, cause, condition: getStepCondition(step) });
}
