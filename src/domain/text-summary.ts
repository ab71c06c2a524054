import { extent, greatest, min, sum } from 'd3-array';

import { HOUR_MS } from '@/constants/time';
import { formatQuantity } from '@/utils/units';

import { getPeakWindMs, getStepAlerts } from './alerts';
import { getWorstStep } from './day-status';
import { getRemainingDays } from './extremes';
import type { ForecastStep } from './forecast';
import { isOutlook } from './outlook';
import {
  containsIndex,
  getOverlayRange,
  type IntervalDayCount,
  type StepRange,
} from './overlay-range';
import { sumNewSnowCm, sumRainMm } from './precipitation';
import { getStepCondition, isSlippery, ROAD_CONDITION_LABELS } from './road-condition';
import { filterPeriodsBetween, getSlipperyPeriods } from './slippery-periods';
import {
  findStepAt,
  getLocalDayNumber,
  getNearestStepIndex,
  getStepEndMs,
  getStepStartMs,
  hasData,
  STEP_DURATION_MS,
  STEPS_PER_DAY,
} from './steps';
import type { WordingContext } from './wording-context';

export interface TextSummary {
  /** "Black ice early tomorrow, then snow on Sunday evening. Slippery on 6 of 16 days." */
  hazards: string;
  /** Temperatures, rain, snow, strong gusts and where the data stops. Empty without any data. */
  weather: string;
}

const DAY_PARTS = [null, 'morning', 'afternoon', 'evening'];
const DAY_PART_HOURS = 6;
const DAYS_PER_WEEK = 7;

/** "now", "this evening", "early tomorrow", "on Sunday morning" or "on Tue 19 Jan". */
function describeWhen({ run, nowMs, time }: WordingContext, step: ForecastStep): string {
  if (findStepAt(run, nowMs) === step) return 'now';
  const startMs = getStepStartMs(step);
  const dayOffset = getLocalDayNumber(run, startMs) - getLocalDayNumber(run, nowMs);
  if (dayOffset < 0 || dayOffset >= DAYS_PER_WEEK) return `on ${time.formatDate(startMs)}`;
  const dayPart = DAY_PARTS[Math.floor(Number(time.formatPattern(startMs, 'H')) / DAY_PART_HOURS)];
  if (dayOffset === 0) return dayPart ? `this ${dayPart}` : 'early today';
  const day = dayOffset === 1 ? 'tomorrow' : `on ${time.formatPattern(startMs, 'EEEE')}`;
  return dayPart ? `${day} ${dayPart}` : `early ${day}`;
}

function describeHazardTime(context: WordingContext, step: ForecastStep): string {
  const when = describeWhen(context, step);
  return isOutlook(context.run, getStepStartMs(step)) ? `possible ${when}` : when;
}

/** Names the first hazard, then the worst one. If the first is the worst, the first snow follows. */
function describeMainHazards(context: WordingContext, steps: readonly ForecastStep[]): string {
  const worstStep = getWorstStep(steps);
  const [firstStep = worstStep] = steps;
  const isWorstFirst = describeWhen(context, firstStep) === describeWhen(context, worstStep);
  const leadStep = isWorstFirst ? worstStep : firstStep;
  const laterSnowStep = steps
    .slice(steps.indexOf(worstStep))
    .find((step) => step.surfaceState === 'snow' && worstStep.surfaceState !== 'snow');
  const nextStep = isWorstFirst ? laterSnowStep : worstStep;

  const lead = `${ROAD_CONDITION_LABELS[getStepCondition(leadStep)]} ${describeHazardTime(context, leadStep)}`;
  if (!nextStep) return `${lead}.`;
  const nextLabel = ROAD_CONDITION_LABELS[getStepCondition(nextStep)].toLowerCase();
  const describeNextTime = isOutlook(context.run, getStepStartMs(leadStep))
    ? describeWhen
    : describeHazardTime;
  return `${lead}, then ${nextLabel} ${describeNextTime(context, nextStep)}.`;
}

function countDays({ run }: WordingContext, steps: readonly ForecastStep[]): number {
  return new Set(steps.map((step) => getLocalDayNumber(run, getStepStartMs(step)))).size;
}

function countSlipperyHours({ run }: WordingContext, steps: readonly ForecastStep[]): number {
  const periods = getSlipperyPeriods(run);
  return sum(steps, (step) => {
    const [startMs, endMs] = [getStepStartMs(step), getStepEndMs(step)];
    return sum(
      filterPeriodsBetween(periods, startMs, endMs),
      (period) => (Math.min(period.endMs, endMs) - Math.max(period.startMs, startMs)) / HOUR_MS,
    );
  });
}

/** "24 hours", "16 days", or "7 days with a forecast" where the others have no data. */
function describeSpan(
  context: WordingContext,
  steps: readonly ForecastStep[],
  isHourly: boolean,
): string {
  const countUnits = (countedSteps: readonly ForecastStep[]): number =>
    isHourly
      ? (countedSteps.length * STEP_DURATION_MS) / HOUR_MS
      : countDays(context, countedSteps);
  const knownCount = countUnits(steps.filter(hasData));
  const span = `${knownCount} ${isHourly ? 'hour' : 'day'}${knownCount === 1 ? '' : 's'}`;
  return knownCount < countUnits(steps) ? `${span} with a forecast` : span;
}

function describeHazards(
  context: WordingContext,
  steps: readonly ForecastStep[],
  isHourly: boolean,
): string {
  const span = describeSpan(context, steps, isHourly);
  const slipperySteps = steps.filter((step) => isSlippery(getStepCondition(step)));
  if (slipperySteps.length === 0) {
    const beginsNow = steps[0] === findStepAt(context.run, context.nowMs);
    return `No ice, frost or snow expected in ${beginsNow ? 'the next' : 'these'} ${span}.`;
  }
  const share = isHourly
    ? `for ${countSlipperyHours(context, slipperySteps)}`
    : `on ${countDays(context, slipperySteps)}`;
  return `${describeMainHazards(context, slipperySteps)} Slippery ${share} of ${span}.`;
}

function describeTemperatures(
  { units }: WordingContext,
  steps: readonly ForecastStep[],
): string | null {
  const [airLowC, airHighC] = extent(steps, (step) => step.airTempC);
  const roadLowC = min(steps, (step) => step.surfaceTempMinC);
  if (airLowC === undefined || roadLowC === undefined) return null;
  const formatTemperature = (valueC: number): string =>
    formatQuantity('temperature', valueC, units);
  return `Road down to ${formatTemperature(roadLowC)}, air from ${formatTemperature(airLowC)} to ${formatTemperature(airHighC)}.`;
}

function describePrecipitation({ units }: WordingContext, steps: readonly ForecastStep[]): string {
  const [rainMm, snowCm] = [sumRainMm(steps), sumNewSnowCm(steps)];
  const rain = `${formatQuantity('water', rainMm, units)} of rain`;
  const snow = `${formatQuantity('snow', snowCm, units)} of snow`;
  if (rainMm > 0) return snowCm > 0 ? `In all, ${rain} and ${snow}.` : `No snow, and ${rain}.`;
  return snowCm > 0 ? `No rain, and ${snow}.` : 'No rain and no snow.';
}

function describeStrongGusts(
  context: WordingContext,
  steps: readonly ForecastStep[],
): string | null {
  const step = greatest(steps, (candidate) => getPeakWindMs(candidate) ?? 0);
  if (!step || !getStepAlerts(step, context.thresholds).includes('gust')) return null;
  return `Gusts of ${formatQuantity('speed', getPeakWindMs(step), context.units)} ${describeHazardTime(context, step)}.`;
}

function describeMissingData(
  { nowMs, time }: WordingContext,
  steps: readonly ForecastStep[],
): string | null {
  const missingStep = steps.find((step) => !hasData(step));
  if (!missingStep) return null;
  const startTime = time.formatDateTime(getStepStartMs(missingStep), nowMs);
  return steps.slice(steps.indexOf(missingStep)).some(hasData)
    ? `The forecast has a gap from ${startTime}.`
    : `No forecast yet from ${startTime}.`;
}

/**
 * Summarises `range`. Unless all of it is past, hazards begin at the current step, and temperatures and
 * totals begin with today, as the extremes do.
 */
export function describeRange(context: WordingContext, range: StepRange): TextSummary {
  const { run, nowMs } = context;
  const { startIndex, endIndex } = range;
  const sliceFrom = (index: number): ForecastStep[] =>
    run.steps.slice(containsIndex(range, index) ? index : startIndex, endIndex);
  const steps = sliceFrom(getNearestStepIndex(run, nowMs));
  if (!steps.some(hasData)) return { hazards: 'No forecast yet for this period.', weather: '' };

  const wholeDaySteps = sliceFrom(getRemainingDays(run, nowMs)[0]?.startIndex ?? startIndex);
  const weatherSentences = [
    describeTemperatures(context, wholeDaySteps),
    describePrecipitation(context, wholeDaySteps),
    describeStrongGusts(context, steps),
    describeMissingData(context, steps),
  ];
  return {
    hazards: describeHazards(context, steps, endIndex - startIndex <= STEPS_PER_DAY),
    weather: weatherSentences.filter(Boolean).join(' '),
  };
}

/** Summarises the interval that begins now. */
export function describeInterval(context: WordingContext, dayCount: IntervalDayCount): TextSummary {
  const nowIndex = getNearestStepIndex(context.run, context.nowMs);
  return describeRange(context, getOverlayRange(context.run, dayCount, nowIndex));
}
