import type { TimeFormatter } from '@/utils/time';
import type { UnitSystem } from '@/utils/units';

import type { AlertThresholds } from './alerts';
import type { ForecastRun } from './forecast';

/** The inputs of every function that puts a run into words. */
export interface WordingContext {
  run: ForecastRun;
  nowMs: number;
  time: TimeFormatter;
  units: UnitSystem;
  thresholds: AlertThresholds;
}
