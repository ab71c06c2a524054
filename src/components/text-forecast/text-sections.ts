import type { ForecastStep } from '@/domain/forecast';
import type { ForecastDay } from '@/domain/steps';

export interface DaySection {
  key: string;
  startMs: number;
  data: ForecastStep[];
}

/** Returns the steps from `firstIndex` onward, by day. */
export function createDaySections(days: readonly ForecastDay[], firstIndex: number): DaySection[] {
  return days
    .map(({ dayNumber, startMs, startIndex, steps }) => ({
      key: String(dayNumber),
      startMs,
      data: steps.slice(Math.max(firstIndex - startIndex, 0)),
    }))
    .filter((section) => section.data.length > 0);
}
