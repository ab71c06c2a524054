import { greatest, least, mean } from 'd3-array';

import { getPeakWindMs } from './alerts';
import type { ForecastRun, ForecastStep } from './forecast';
import { sumNewSnowCm, sumRainMm } from './precipitation';
import { groupStepsByDay, STEP_DURATION_MS, STEPS_PER_DAY, type ForecastDay } from './steps';

export const EXTREME_KINDS = [
  'warmest',
  'coldest',
  'rainiest',
  'snowiest',
  'windiest',
  'sunniest',
  'cloudiest',
] as const;

export type ExtremeKind = (typeof EXTREME_KINDS)[number];

export interface Extreme {
  /** In the API's metric unit. */
  value: number;
  /** The step that shows it best. */
  step: ForecastStep;
}

const HALF_DAY_STEP_COUNT = STEPS_PER_DAY / 2;

/** Returns the day that holds the current step, whole, and every later day. */
export function getRemainingDays(run: ForecastRun, nowMs: number): ForecastDay[] {
  return groupStepsByDay(run).filter(
    (day) => day.startMs + day.steps.length * STEP_DURATION_MS > nowMs,
  );
}

function listStepValues(
  days: readonly ForecastDay[],
  getStepValue: (step: ForecastStep) => number | null,
): Extreme[] {
  return days
    .flatMap((day) => day.steps)
    .flatMap((step) => {
      const value = getStepValue(step);
      return value === null ? [] : { value, step };
    });
}

/** Lists the days with a total above 0, each at its heaviest step. */
function listDailyTotals(
  days: readonly ForecastDay[],
  sumAmount: (steps: readonly ForecastStep[]) => number,
): Extreme[] {
  return days.flatMap(({ steps }) => {
    const value = sumAmount(steps);
    const step = greatest(steps, (candidate) => sumAmount([candidate]));
    return step && value > 0 ? { value, step } : [];
  });
}

/** Lists days at the middle of their data. A few hours at the end of the data do not make a day. */
function listDailyCloudCovers(days: readonly ForecastDay[]): Extreme[] {
  return days.flatMap((day) => {
    const steps = day.steps.filter((step) => step.cloudCoverPct !== null);
    const value = mean(steps, (step) => step.cloudCoverPct);
    const step = steps[Math.floor(steps.length / 2)];
    return step && value !== undefined && steps.length >= HALF_DAY_STEP_COUNT
      ? { value, step }
      : [];
  });
}

function getValue(extreme: Extreme): number {
  return extreme.value;
}

/** An extreme is undefined without data, and without any rain or snow. The earliest wins a tie. */
export function getExtremes(
  days: readonly ForecastDay[],
): Record<ExtremeKind, Extreme | undefined> {
  const airTemperatures = listStepValues(days, (step) => step.airTempC);
  const cloudCovers = listDailyCloudCovers(days);
  return {
    warmest: greatest(airTemperatures, getValue),
    coldest: least(airTemperatures, getValue),
    rainiest: greatest(listDailyTotals(days, sumRainMm), getValue),
    snowiest: greatest(listDailyTotals(days, sumNewSnowCm), getValue),
    windiest: greatest(listStepValues(days, getPeakWindMs), getValue),
    sunniest: least(cloudCovers, getValue),
    cloudiest: greatest(cloudCovers, getValue),
  };
}
