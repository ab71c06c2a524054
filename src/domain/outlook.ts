import type { ForecastRun } from './forecast';
import { getLocalDayNumber } from './steps';

const FORECAST_DAY_COUNT = 3;

/** True from day 4. Days count from the fetch, because an old run does not become more certain. */
export function isOutlook(run: ForecastRun, timeMs: number): boolean {
  const fetchDayNumber = getLocalDayNumber(run, Date.parse(run.fetchedAt));
  return getLocalDayNumber(run, timeMs) - fetchDayNumber >= FORECAST_DAY_COUNT;
}
