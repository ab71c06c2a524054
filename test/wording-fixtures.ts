import { range } from 'd3-array';

import { HOUR_MS } from '@/constants/time';
import { DEFAULT_THRESHOLDS } from '@/domain/alerts';
import type { ForecastRun, ForecastStep, HazardPeriod } from '@/domain/forecast';
import type { WordingContext } from '@/domain/wording-context';
import { createTimeFormatter } from '@/utils/time';

import { createHazardPeriod, NOW_MS, RUN_START_MS } from './fixtures';

export const FROST_STEP: Partial<ForecastStep> = {
  surfaceState: 'frost',
  frost: true,
  alerts: ['frost'],
};
export const FROST_PERIOD: Partial<HazardPeriod> = {
  type: 'frost',
  iceLevel: 'none',
  cause: 'condensation',
};
export const SNOW_PERIOD: Partial<HazardPeriod> = {
  type: 'snow',
  iceLevel: 'none',
  cause: 'snowfall',
};

/** Returns createRun's `steps` option with `values` from `startIndex` up to, but excluding, `endIndex`. */
export function fillSteps(
  startIndex: number,
  endIndex: number,
  values: Partial<ForecastStep>,
): Record<number, Partial<ForecastStep>> {
  return Object.fromEntries(range(startIndex, endIndex).map((index) => [index, values]));
}

/** Like createHazardPeriod, with limits in hours since the start of the run. */
export function createHourlyPeriod(
  startHour: number,
  endHour: number,
  overrides?: Partial<HazardPeriod>,
): HazardPeriod {
  return createHazardPeriod(0, 0, {
    startTime: new Date(RUN_START_MS + startHour * HOUR_MS).toISOString(),
    endTime: new Date(RUN_START_MS + endHour * HOUR_MS).toISOString(),
    ...overrides,
  });
}

export function createWordingContext(
  run: ForecastRun,
  overrides?: Partial<WordingContext>,
): WordingContext {
  return {
    run,
    nowMs: NOW_MS,
    time: createTimeFormatter(run, true),
    units: 'metric',
    thresholds: DEFAULT_THRESHOLDS,
    ...overrides,
  };
}
