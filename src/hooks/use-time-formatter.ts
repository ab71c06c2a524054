import { createContext, useContext } from 'react';

import type { ForecastRun } from '@/domain/forecast';
import { createTimeFormatter, type TimeFormatter } from '@/utils/time';

export const Uses24HourClockContext = createContext(true);

/** Formats in the zone of `run`, or in the phone's zone for null, in the phone's clock style. */
export function useTimeFormatter(run: ForecastRun | null): TimeFormatter {
  // React Compiler skips a hook that only calls `use`, which would give a new formatter each render.
  return createTimeFormatter(run, useContext(Uses24HourClockContext));
}
