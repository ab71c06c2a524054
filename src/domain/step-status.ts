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
import type { MeasurementField } from './step-variables';
import { getLocalDayNumber, getStepEndMs, getStepStartMs, hasData } from './steps';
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
  /** The measurement that says most about the step, after its two temperatures. */
  keyField: MeasurementField;
}

const MIN_HEADLINE_SNOW_DEPTH_CM = 1;
const OPEN_END = 'for as far as the forecast goes';

/** Within this many days to either side of a step, a weekday names one date. */
const MAX_WEEKDAY_OFFSET = 3;

function getLowerCaseLabel(condition: RoadCondition): string {
  return ROAD_CONDITION_LABELS[condition].toLowerCase();
}

/** The card stands under the step's date, so a time on that date needs no day. */
function formatFromStep({ time }: WordingContext, step: ForecastStep, timeMs: number): string {
  return time.formatDateTime(timeMs, getStepStartMs(step));
}

/** "from 02:00 until 09:00", or "from Fri 22:00 until Sat 09:00" seen from another day. */
function describeSpan(
  context: WordingContext,
  step: ForecastStep,
  { startMs, endMs, isStartKnown, isEndKnown }: Omit<SlipperyPeriod, 'hazards'>,
): string {
  const { run, time } = context;
  const stepDayNumber = getLocalDayNumber(run, getStepStartMs(step));
  const formatWithDay = (timeMs: number): string => {
    const isNear = Math.abs(getLocalDayNumber(run, timeMs) - stepDayNumber) <= MAX_WEEKDAY_OFFSET;
    return `${isNear ? time.formatPattern(timeMs, 'EEE') : time.formatDate(timeMs)} ${time.formatClock(timeMs)}`;
  };
  const start = `from ${formatFromStep(context, step, startMs)}`;

  if (!isEndKnown) return isStartKnown ? `${start} ${OPEN_END}` : OPEN_END;
  if (!isStartKnown) return `until ${formatFromStep(context, step, endMs)}`;
  const startDayNumber = getLocalDayNumber(run, startMs);
  return startDayNumber === stepDayNumber || startDayNumber === getLocalDayNumber(run, endMs)
    ? `${start} until ${time.formatDateTime(endMs, startMs)}`
    : `from ${formatWithDay(startMs)} until ${formatWithDay(endMs)}`;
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
  return (step.snowDepthCm ?? 0) >= MIN_HEADLINE_SNOW_DEPTH_CM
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
  const { endMs: periodEndMs, isEndKnown } = lastPeriod;
  const span = describeSpan(context, step, { ...firstPeriod, endMs: periodEndMs, isEndKnown });
  return {
    headline,
    duration: isEndKnown ? `Until ${formatFromStep(context, step, periodEndMs)}` : 'End unknown',
    explanation: `${cause} ${verdict} ${span}.`,
  };
}

function describeNextPeriod(
  context: WordingContext,
  step: ForecastStep,
  period: SlipperyPeriod,
): string {
  const [firstHazard] = period.hazards;
  const worstCondition = getWorstCondition(period.hazards.map((hazard) => hazard.condition));
  const certainty = isOutlook(context.run, period.startMs) ? 'possibly ' : '';
  const lead = `Next: ${certainty}${getLowerCaseLabel(firstHazard.condition)}`;
  const span = describeSpan(context, step, period);
  if (worstCondition !== firstHazard.condition)
    return `${lead}, then ${getLowerCaseLabel(worstCondition)}, ${span}.`;
  return firstHazard.cause === 'snowfall'
    ? `${lead} ${span}.`
    : `${lead} ${span}, as ${describeHazardCause(firstHazard).toLowerCase()}`;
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
    // Beside an alert, the end of the safe time would read as the end of that alert.
    const hasAlert = getStepAlerts(step, context.thresholds).length > 0;
    return {
      headline,
      duration: hasAlert ? undefined : `Until ${formatFromStep(context, step, period.startMs)}`,
      explanation: describeNextPeriod(context, step, period),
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
      : `No ice, frost or snow ${OPEN_END}, which is ${gapTime}.`,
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

function getRoadVerdict(step: ForecastStep, isUncertain: boolean): string | null {
  if (!isSlippery(getStepCondition(step))) return null;
  const [firstAlert, secondAlert] = step.alerts;
  if (!firstAlert) return isUncertain ? 'May be slippery' : 'Slippery';
  if (secondAlert) return isUncertain ? 'Ice and frost possible' : 'Ice and frost';
  return `${ALERT_LABELS[firstAlert]} ${isUncertain ? 'possible' : 'warning'}`;
}

function getTitle(step: ForecastStep, alerts: readonly AlertType[], isUncertain: boolean): string {
  if (!hasData(step)) return 'Road state unknown';
  const editableAlertLabels = alerts
    .filter((type) => type !== 'ice' && type !== 'frost')
    .map((type) => ALERT_LABELS[type]);
  const labels = [getRoadVerdict(step, isUncertain), ...editableAlertLabels].filter(Boolean);
  return labels.length > 0 ? labels.join(' · ') : 'No ice or snow';
}

function getNote({ nowMs }: WordingContext, step: ForecastStep, isUncertain: boolean): string {
  if (isUncertain) return 'Outlook · untreated road';
  if (getStepEndMs(step) <= nowMs) return 'Earlier · untreated road';
  return getStepStartMs(step) <= nowMs ? 'Now · untreated road' : 'On an untreated road';
}

function getKeyField(step: ForecastStep, alerts: readonly AlertType[]): MeasurementField {
  if (alerts.includes('gust')) return step.gustMs === null ? 'windMs' : 'gustMs';
  if (alerts.includes('lowVisibility')) return 'visibilityM';
  if (alerts.includes('surfaceWater')) return 'surfaceWaterMm';
  if (alerts.includes('newSnow') || step.surfaceState === 'snow') return 'newSnowCm';
  // The coldest hour explains ice or frost on a road whose mean is above freezing.
  return step.alerts.length > 0 && (step.surfaceTempC ?? 0) > 0
    ? 'surfaceTempMinC'
    : 'surfaceWaterMm';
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
    keyField: getKeyField(step, alerts),
  };
}
