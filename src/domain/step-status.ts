import { formatQuantity } from '@/utils/units';

import { ALERT_LABELS, getStepAlerts, type AlertType } from './alerts';
import type { ForecastStep } from './forecast';
import { describeHazardCause, describeStepCause } from './hazard-cause';
import { filterHazardsBetween, type Hazard } from './hazards';
import { isOutlook } from './outlook';
import {
  getStepCondition,
  getWorstCondition,
  isSlippery,
  ROAD_CONDITION_LABELS,
  type RoadCondition,
} from './road-condition';
import { filterPeriodsBetween, type SlipperyPeriod } from './slippery-periods';
import { getStepEndMs, getStepStartMs, hasData } from './steps';
import type { WordingContext } from './wording-context';

interface StatusWording {
  /** What the road is like: "Black ice". */
  headline: string;
  /** How long it stays so: "Until 09:00". */
  duration?: string;
  /** Why and when it is slippery, or when it next will be. */
  explanation: string;
}

export interface StepStatus extends StatusWording {
  condition: RoadCondition;
  alerts: AlertType[];
  /** Every alert in words, or the verdict if there is none. */
  title: string;
  /** What qualifies the status: "Outlook · untreated road". */
  note: string;
}

const MIN_HEADLINE_SNOW_DEPTH_CM = 1;

function getLowerCaseLabel(condition: RoadCondition): string {
  return ROAD_CONDITION_LABELS[condition].toLowerCase();
}

/** The card stands under the step's date, so a time on that date needs no day. */
function formatFromStep({ time }: WordingContext, step: ForecastStep, timeMs: number): string {
  return time.formatDateTime(timeMs, getStepStartMs(step));
}

function getSlipperyHeadline(
  { units }: WordingContext,
  step: ForecastStep,
  hazards: readonly Hazard[],
): string {
  const label = ROAD_CONDITION_LABELS[getStepCondition(step)];
  if (step.surfaceState === 'frost') return label;
  if (step.surfaceState === 'ice') {
    return hazards.some((hazard) => hazard.type === 'snow') ? `${label} and snow` : label;
  }
  if (step.iceLevel !== 'none') return `${label} and ${step.iceLevel} ice`;
  return step.surfaceState === 'snow' && (step.snowDepthCm ?? 0) >= MIN_HEADLINE_SNOW_DEPTH_CM
    ? `${label}, ${formatQuantity('snow', step.snowDepthCm, units)}`
    : label;
}

function describeSlipperyStep(
  context: WordingContext,
  periods: readonly SlipperyPeriod[],
  step: ForecastStep,
): StatusWording {
  const [startMs, endMs] = [getStepStartMs(step), getStepEndMs(step)];
  const stepPeriods = filterPeriodsBetween(periods, startMs, endMs);
  const periodHazards = stepPeriods.flatMap((period) => period.hazards);
  const hazards = filterHazardsBetween(periodHazards, startMs, endMs);
  const headline = getSlipperyHeadline(context, step, hazards);
  const cause = describeStepCause(step, hazards, context.units);
  const [firstPeriod, lastPeriod] = [stepPeriods[0], stepPeriods.at(-1)];
  if (!firstPeriod || !lastPeriod) return { headline, explanation: cause };

  const verdict = isOutlook(context.run, startMs) ? 'May be slippery' : 'Slippery';
  const start = firstPeriod.isStartKnown
    ? ` from ${formatFromStep(context, step, firstPeriod.startMs)}`
    : '';
  const endTime = formatFromStep(context, step, lastPeriod.endMs);
  const end = lastPeriod.isEndKnown ? `until ${endTime}` : 'for as far as the forecast goes';
  return {
    headline,
    duration: lastPeriod.isEndKnown ? `Until ${endTime}` : 'End unknown',
    explanation: `${cause} ${verdict}${start} ${end}.`,
  };
}

function describeNextPeriod(
  context: WordingContext,
  step: ForecastStep,
  { hazards, startMs }: SlipperyPeriod,
): string {
  const [firstHazard] = hazards;
  const worstCondition = getWorstCondition(hazards.map((hazard) => hazard.condition));
  const certainty = isOutlook(context.run, startMs) ? ' possible' : '';
  const worsening =
    worstCondition === firstHazard.condition ? '' : `, then ${getLowerCaseLabel(worstCondition)}`;
  return `Next: ${getLowerCaseLabel(firstHazard.condition)}${certainty} from ${formatFromStep(context, step, startMs)}${worsening}.`;
}

function describeSafeStep(
  context: WordingContext,
  periods: readonly SlipperyPeriod[],
  step: ForecastStep,
): StatusWording {
  const { run, time } = context;
  const headline = `${ROAD_CONDITION_LABELS[getStepCondition(step)]} road`;
  const laterSteps = run.steps.slice(run.steps.indexOf(step));
  const missingStep = laterSteps.find((laterStep) => !hasData(laterStep));
  const period = periods.find(({ endMs }) => endMs > getStepStartMs(step));

  if (period && (!missingStep || period.startMs <= getStepStartMs(missingStep))) {
    return {
      headline,
      duration: `Until ${formatFromStep(context, step, period.startMs)}`,
      explanation: `${describeNextPeriod(context, step, period)} ${describeHazardCause(period.hazards[0])}`,
    };
  }
  if (!missingStep) {
    const lastDate = time.formatDate(getStepStartMs(laterSteps.at(-1) ?? step));
    return { headline, explanation: `No ice, frost or snow is forecast up to ${lastDate}.` };
  }
  const gapTime = formatFromStep(context, step, getStepStartMs(missingStep));
  return {
    headline,
    explanation: period
      ? `The forecast has a gap from ${gapTime}. ${describeNextPeriod(context, step, period)}`
      : `No ice, frost or snow for as far as the forecast goes, which is ${gapTime}.`,
  };
}

function describeStep(
  context: WordingContext,
  periods: readonly SlipperyPeriod[],
  step: ForecastStep,
): StatusWording {
  if (!hasData(step)) {
    return {
      headline: ROAD_CONDITION_LABELS.unknown,
      explanation: 'The weather data doesn’t cover this time, so the road may be slippery.',
    };
  }
  return isSlippery(getStepCondition(step))
    ? describeSlipperyStep(context, periods, step)
    : describeSafeStep(context, periods, step);
}

function getTitle(step: ForecastStep, alerts: readonly AlertType[], isUncertain: boolean): string {
  if (alerts.length === 0) {
    if (!hasData(step)) return 'Road state unknown';
    if (!isSlippery(getStepCondition(step))) return 'No ice or snow';
    return isUncertain ? 'May be slippery' : 'Slippery';
  }
  const labels = alerts.map((type) => ALERT_LABELS[type]);
  // getStepAlerts lists the server's ice and frost alerts first.
  const icingLabels = labels.splice(0, step.alerts.length);
  if (icingLabels.length > 0)
    labels.unshift(`${icingLabels.join(' and ')} ${isUncertain ? 'possible' : 'warning'}`);
  return labels.join(' · ');
}

function getNote({ nowMs }: WordingContext, step: ForecastStep, isUncertain: boolean): string {
  if (isUncertain) return 'Outlook for an untreated road';
  if (getStepEndMs(step) <= nowMs) return 'Earlier, on an untreated road';
  return getStepStartMs(step) <= nowMs ? 'Now, on an untreated road' : 'On an untreated road';
}

/** Returns the status card's text. `periods` is getSlipperyPeriods of the run, computed once. */
export function getStepStatus(
  context: WordingContext,
  periods: readonly SlipperyPeriod[],
  step: ForecastStep,
): StepStatus {
  const alerts = getStepAlerts(step, context.thresholds);
  const isUncertain = isOutlook(context.run, getStepStartMs(step));
  return {
    ...describeStep(context, periods, step),
    condition: getStepCondition(step),
    alerts,
    title: getTitle(step, alerts, isUncertain),
    note: getNote(context, step, isUncertain),
  };
}
