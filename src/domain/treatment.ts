import { HOUR_MS } from '@/constants/time';
import { formatNumber } from '@/utils/numbers';
import { convertToDisplay, formatQuantity, getUnit } from '@/utils/units';

import type { ForecastRun, ForecastStep, PrecipType } from './forecast';
import type { Hazard } from './hazards';
import { sumNewSnowCm } from './precipitation';
import { getStepEndMs, getStepStartMs } from './steps';
import type { WordingContext } from './wording-context';

export interface Treatment {
  /** True once the treat-by time has been reached. */
  isDue: boolean;
  /** "Treat by 22:00", "Treat by Sun 01:00" or "Treat now", in the place's zone. */
  action: string;
  /** "12 cm expected" for a snow hazard, otherwise null. */
  snowDepth: string | null;
  /** Full sentences on why salt may fail. */
  warnings: string[];
}

const MIN_SALT_TEMPERATURE_C = -10;
const LIQUID_PRECIP_TYPES = new Set<PrecipType | null>(['rain', 'sleet', 'freezingRain']);

function filterStepsBetween(run: ForecastRun, startMs: number, endMs: number): ForecastStep[] {
  if (startMs >= endMs) return [];
  return run.steps.filter((step) => getStepStartMs(step) < endMs && getStepEndMs(step) > startMs);
}

/** A step has no finer timing, so rain anywhere in a step that overlaps the interval counts. */
function hasRainBetween(run: ForecastRun, startMs: number, endMs: number): boolean {
  return filterStepsBetween(run, startMs, endMs).some((step) =>
    LIQUID_PRECIP_TYPES.has(step.precipType),
  );
}

function describeSnowDepth({ run, nowMs, units }: WordingContext, hazard: Hazard): string {
  const steps = filterStepsBetween(run, Math.max(hazard.startMs, nowMs), hazard.endMs);
  const newSnowCm = sumNewSnowCm(steps);
  if (newSnowCm === 0) return 'No new snow expected';
  const depth = formatQuantity('snow', newSnowCm, units);
  return hazard.startMs < nowMs ? `${depth} more expected` : `${depth} expected`;
}

function describeSaltLimit({ units }: WordingContext): string {
  const limit = formatNumber(convertToDisplay('temperature', MIN_SALT_TEMPERATURE_C, units), 0);
  return `Salt works poorly below ${limit} ${getUnit('temperature', units).label}.`;
}

/** Returns the advice for a `hazard` that has not ended, to be treated `leadHours` before its start. */
export function getTreatment(
  context: WordingContext,
  hazard: Hazard,
  leadHours: number,
): Treatment {
  const { run, nowMs, time } = context;
  const treatByMs = hazard.startMs - leadHours * HOUR_MS;
  const isDue = treatByMs <= nowMs;

  const warnings: string[] = [];
  if (hasRainBetween(run, Math.max(treatByMs, nowMs), hazard.startMs))
    warnings.push('Rain may wash the salt off.');
  if (hazard.minSurfaceTempC !== null && hazard.minSurfaceTempC < MIN_SALT_TEMPERATURE_C)
    warnings.push(describeSaltLimit(context));

  return {
    isDue,
    action: isDue ? 'Treat now' : `Treat by ${time.formatDateTime(treatByMs, nowMs)}`,
    snowDepth: hazard.type === 'snow' ? describeSnowDepth(context, hazard) : null,
    warnings,
  };
}
