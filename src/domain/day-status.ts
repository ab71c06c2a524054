import { greatest, max, min } from 'd3-array';

import { ALERT_LABELS, getStepAlerts, type AlertThresholds, type AlertType } from './alerts';
import type { ForecastStep } from './forecast';
import { isOutlook } from './outlook';
import { getSeverity, getStepCondition, isSlippery, ROAD_CONDITION_LABELS } from './road-condition';
import { filterPeriodsBetween, type SlipperyPeriod } from './slippery-periods';
import { getStepEndMs, hasData, STEP_DURATION_MS, type ForecastDay } from './steps';
import type { WordingContext } from './wording-context';

interface DayOverview {
  /** The worst condition, or the first alert of a day that is not slippery. */
  label: string;
  /** The first step that `label` describes. */
  keyStep: ForecastStep;
  alerts: AlertType[];
  roadHighC: number | null;
  roadLowC: number | null;
}

interface DayHazard {
  worstStep: ForecastStep;
  title: string;
  detail: string;
}

const MAX_LISTED_PERIOD_COUNT = 2;

/** Returns the first step with the worst condition. `steps` must not be empty. */
export function getWorstStep(steps: readonly ForecastStep[]): ForecastStep {
  const worstStep = greatest(steps, (step) => getSeverity(getStepCondition(step)));
  if (!worstStep) throw new RangeError('steps is empty.');
  return worstStep;
}

function findKeyEvent(
  steps: readonly ForecastStep[],
  thresholds: AlertThresholds,
): Pick<DayOverview, 'label' | 'keyStep'> {
  const worstStep = getWorstStep(steps);
  const condition = getStepCondition(worstStep);
  const [firstAlert] = steps.flatMap((step) =>
    getStepAlerts(step, thresholds).map((type) => ({ label: ALERT_LABELS[type], keyStep: step })),
  );
  if (firstAlert && !isSlippery(condition)) return firstAlert;
  const isPartial = condition === 'unknown' && steps.some(hasData);
  return {
    label: isPartial ? 'Partly forecast' : ROAD_CONDITION_LABELS[condition],
    keyStep: worstStep,
  };
}

export function getDayOverview({ steps }: ForecastDay, thresholds: AlertThresholds): DayOverview {
  return {
    ...findKeyEvent(steps, thresholds),
    alerts: [...new Set(steps.flatMap((step) => getStepAlerts(step, thresholds)))],
    roadHighC: max(steps, (step) => step.surfaceTempC) ?? null,
    roadLowC: min(steps, (step) => step.surfaceTempMinC) ?? null,
  };
}

/** Words the part of `period` that lies between `startMs` and `endMs`. */
function describeHours(
  { time }: WordingContext,
  period: SlipperyPeriod,
  startMs: number,
  endMs: number,
): string {
  const [startTime, endTime] = [time.formatClock(period.startMs), time.formatClock(period.endMs)];
  const endsInside = period.isEndKnown && period.endMs < endMs;
  if (period.startMs > startMs) return endsInside ? `${startTime}–${endTime}` : `from ${startTime}`;
  if (endsInside) return `until ${endTime}`;
  return period.endMs < endMs ? 'as far as the forecast goes' : 'throughout';
}

/**
 * Names the worst condition and every slippery period of what is left of `day`, so that stepping by 24
 * hours skips no night. A day in the past is described whole.
 */
export function getDayHazard(
  context: WordingContext,
  periods: readonly SlipperyPeriod[],
  day: ForecastDay,
): DayHazard {
  const { run, nowMs, time } = context;
  const endMs = day.startMs + day.steps.length * STEP_DURATION_MS;
  const isToday = day.startMs <= nowMs && nowMs < endMs;
  const steps = isToday ? day.steps.filter((step) => getStepEndMs(step) > nowMs) : day.steps;
  const startMs = endMs - steps.length * STEP_DURATION_MS;
  const worstStep = getWorstStep(steps);
  const condition = getStepCondition(worstStep);
  const dayName = isToday ? 'Rest of today' : `All of ${time.formatPattern(startMs, 'EEEE')}`;

  if (!isSlippery(condition)) {
    const detail = condition === 'unknown' ? 'Not fully forecast yet' : 'No ice, frost or snow';
    return { worstStep, title: dayName, detail };
  }
  const dayPeriods = filterPeriodsBetween(periods, startMs, endMs);
  const hours =
    dayPeriods.length === 0 || dayPeriods.length > MAX_LISTED_PERIOD_COUNT
      ? 'on and off'
      : dayPeriods.map((period) => describeHours(context, period, startMs, endMs)).join(' and ');
  const scope = isToday ? 'today' : `on ${time.formatPattern(startMs, 'EEEE')}`;
  return {
    worstStep,
    title: `Worst ${scope}: ${ROAD_CONDITION_LABELS[condition].toLowerCase()}`,
    detail: `${isOutlook(run, startMs) ? 'May be slippery' : 'Slippery'} ${hours}`,
  };
}
