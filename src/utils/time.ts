import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { getStepEndMs, getStepStartMs, getUtcOffsetSeconds } from '@/domain/steps';

export interface TimeFormatter {
  /** Any date-fns pattern. */
  formatPattern: (timeMs: number, pattern: string) => string;
  /** "03:00" or "3:00 AM". */
  formatClock: (timeMs: number) => string;
  /** "03" or "3a", for axes. */
  formatHour: (timeMs: number) => string;
  /** "Sat 9 Jan". */
  formatDate: (timeMs: number) => string;
  /** "Yesterday", "Today", "Tomorrow" or "Sun 10". */
  formatDay: (timeMs: number, nowMs: number) => string;
  /** "21:00" today, "Sun 00:00" within the next 6 days, else "Sun 17 Jan 00:00". */
  formatDateTime: (timeMs: number, nowMs: number) => string;
  /** "03:00–06:00" or "3 AM–6 AM". */
  formatStepHours: (step: ForecastStep) => string;
  /** "Sat 9 Jan · 03:00–06:00", followed by the zone where it differs from the phone's. */
  formatStep: (step: ForecastStep) => string;
  /** "UTC+5:45". */
  formatZone: (timeMs: number) => string;
  /** " UTC−7" where the zone differs from the phone's, else empty. */
  formatZoneSuffix: (timeMs: number) => string;
}

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function getPhoneOffsetMs(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
}

function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'UTC';
  const magnitude = format(
    new UTCDateMini(Math.abs(offsetMs)),
    offsetMs % HOUR_MS === 0 ? 'H' : 'H:mm',
  );
  return `UTC${offsetMs > 0 ? '+' : '−'}${magnitude}`;
}

/**
 * Creates a formatter for the zone of `run`, or for the phone's zone without one. It uses the offsets
 * that the server sends, because Hermes has incomplete Intl time zone support.
 */
export function createTimeFormatter(
  run: ForecastRun | null,
  uses24HourClock: boolean,
): TimeFormatter {
  const clockPattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  const getOffsetMs = (timeMs: number): number =>
    run ? getUtcOffsetSeconds(run, timeMs) * SECOND_MS : getPhoneOffsetMs(timeMs);
  const getLocalMs = (timeMs: number): number => timeMs + getOffsetMs(timeMs);
  const countDaysFromNow = (timeMs: number, nowMs: number): number =>
    Math.floor(getLocalMs(timeMs) / DAY_MS) - Math.floor(getLocalMs(nowMs) / DAY_MS);

  const formatter: TimeFormatter = {
    formatPattern: (timeMs, pattern) => format(new UTCDateMini(getLocalMs(timeMs)), pattern),
    formatClock: (timeMs) => formatter.formatPattern(timeMs, clockPattern),
    formatHour: (timeMs) => formatter.formatPattern(timeMs, uses24HourClock ? 'HH' : 'haaaaa'),
    formatDate: (timeMs) => formatter.formatPattern(timeMs, 'EEE d MMM'),
    formatDay: (timeMs, nowMs) =>
      RELATIVE_DAY_LABELS.get(countDaysFromNow(timeMs, nowMs)) ??
      formatter.formatPattern(timeMs, 'EEE d'),
    formatDateTime: (timeMs, nowMs) => {
      const dayCount = countDaysFromNow(timeMs, nowMs);
      if (dayCount === 0) return formatter.formatClock(timeMs);
      const datePattern = dayCount > 0 && dayCount < 7 ? 'EEE' : 'EEE d MMM';
      return formatter.formatPattern(timeMs, `${datePattern} ${clockPattern}`);
    },
    formatStepHours: (step) => {
      const hours = [getStepStartMs(step), getStepEndMs(step)].map(formatter.formatClock).join('–');
      return uses24HourClock ? hours : hours.replaceAll(':00', '');
    },
    formatStep: (step) => {
      const startMs = getStepStartMs(step);
      return `${formatter.formatDate(startMs)} · ${formatter.formatStepHours(step)}${formatter.formatZoneSuffix(startMs)}`;
    },
    formatZone: (timeMs) => formatOffset(getOffsetMs(timeMs)),
    formatZoneSuffix: (timeMs) =>
      getOffsetMs(timeMs) === getPhoneOffsetMs(timeMs) ? '' : ` ${formatter.formatZone(timeMs)}`,
  };
  return formatter;
}

/** "just now", "20 min ago", "3 h ago" or "2 days ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
