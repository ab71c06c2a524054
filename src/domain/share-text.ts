import { UNTREATED_ROAD_NOTE } from '@/constants/notices';
import { createTimeFormatter, formatAge, type TimeFormatter } from '@/utils/time';
import { formatQuantity } from '@/utils/units';

import { isOutdated } from './auto-update';
import type { ForecastRun } from './forecast';
import { describeHazardStart, describeTreatment, getOverviewStatus } from './overview-status';
import type { Place } from './place';
import { getPlaceOverview, sortByNextHazard, type PlaceRun } from './place-overview';
import { formatPosition } from './position';
import type { Settings } from './settings';
import { isRunExpired } from './steps';
import { describeInterval } from './text-summary';
import type { WordingContext } from './wording-context';

export interface ShareContext {
  nowMs: number;
  settings: Settings;
  uses24HourClock: boolean;
}

/** Shared text is read later and elsewhere, so every time has its date, and the zone has its own line. */
function createShareFormatter(run: ForecastRun | null, uses24HourClock: boolean): TimeFormatter {
  const time = createTimeFormatter(run, uses24HourClock);
  return {
    ...time,
    formatDateTime: (timeMs) => `${time.formatDate(timeMs)} ${time.formatClock(timeMs)}`,
    formatZoneSuffix: () => '',
  };
}

function createWordingContext(
  run: ForecastRun,
  { nowMs, settings, uses24HourClock }: ShareContext,
): WordingContext {
  const time = createShareFormatter(run, uses24HourClock);
  return { run, nowMs, time, units: settings.units, thresholds: settings.thresholds };
}

function describeForecastTime({ run, nowMs, time }: WordingContext): string {
  const fetchedMs = Date.parse(run.fetchedAt);
  const age = isOutdated(run.fetchedAt, nowMs) ? ` (${formatAge(fetchedMs, nowMs)})` : '';
  return `Forecast of ${time.formatDateTime(fetchedMs, nowMs)}${age}. Times are ${run.timeZone} (${time.formatZone(nowMs)}).`;
}

function listOverviewLines(context: WordingContext, settings: Settings): string[] {
  const overview = getPlaceOverview(context.run, context.nowMs);
  const { headline, detail, missingDataNote } = getOverviewStatus(context, overview);
  const roadLow =
    overview.roadLowC !== null &&
    `Road low ${formatQuantity('temperature', overview.roadLowC, context.units)}`;
  const treatmentLines = (settings.roadCrewTools ? overview.hazards : []).map(
    (hazard) =>
      `• ${describeHazardStart(context, hazard)}. ${describeTreatment(context, hazard, settings.treatmentLeadHours)}`,
  );
  return [
    `${[headline, detail, missingDataNote, roadLow].filter(Boolean).join('. ')}.`,
    ...treatmentLines,
  ];
}

function describePeriod(time: TimeFormatter, nowMs: number): string {
  return `48 hours from ${time.formatDateTime(nowMs, nowMs)} (${time.formatZone(nowMs)})`;
}

function listCreditLines(runs: readonly (ForecastRun | null)[]): string[] {
  const sources = new Set(runs.flatMap((run) => run?.source ?? []));
  if (sources.size === 0) return [];
  return [UNTREATED_ROAD_NOTE, `Source: ${[...sources].join(', ')}, through Rimeline.`];
}

function joinParagraphs(paragraphs: readonly string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function createOverviewText(entries: readonly PlaceRun[], share: ShareContext): string {
  const placeParagraphs = sortByNextHazard(entries, share.nowMs).map(({ place, run }) => {
    if (!run) return [place.name, 'No forecast. The road’s state is unknown.'];
    const context = createWordingContext(run, share);
    return [
      place.name,
      ...listOverviewLines(context, share.settings),
      describeForecastTime(context),
    ];
  });
  const phoneTime = createShareFormatter(null, share.uses24HourClock);
  return joinParagraphs([
    [`Road forecast for the ${describePeriod(phoneTime, share.nowMs)}`],
    ...placeParagraphs,
    listCreditLines(entries.map((entry) => entry.run)),
  ]);
}

export function createPlaceText(place: Place, run: ForecastRun, share: ShareContext): string {
  const context = createWordingContext(run, share);
  const { hazards, weather } = describeInterval(context, 16);
  return joinParagraphs([
    [`Road forecast for ${place.name} (${formatPosition(place)})`],
    [describePeriod(context.time, share.nowMs), ...listOverviewLines(context, share.settings)],
    isRunExpired(run, share.nowMs) ? [] : ['Next 16 days', `${hazards} ${weather}`.trim()],
    [describeForecastTime(context), ...listCreditLines([run])],
  ]);
}
