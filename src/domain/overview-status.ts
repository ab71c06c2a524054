import type { ForecastStep } from './forecast';
import type { Hazard } from './hazards';
import { isOutlook } from './outlook';
import type { PlaceOverview } from './place-overview';
import { getStepCondition, isSlippery, ROAD_CONDITION_LABELS } from './road-condition';
import { filterPeriodsBetween, getSlipperyPeriods } from './slippery-periods';
import { getStepStartMs, isRunExpired } from './steps';
import { getTreatment } from './treatment';
import type { WordingContext } from './wording-context';

export interface OverviewStatus {
  /** `unknown` means that no hazard is known, but data is missing for part of the time or all of it. */
  kind: 'hazard' | 'unknown' | 'clear';
  /** "Black ice from 21:00". */
  headline: string;
  /** "Slippery until Sat 09:00", or the worse hazard that follows. */
  detail: string;
  /** "No forecast from Sun 03:00", where the headline names a hazard instead. */
  missingDataNote?: string;
}

function formatTime({ time, nowMs }: WordingContext, timeMs: number): string {
  return time.formatDateTime(timeMs, nowMs);
}

/** A status states the zone once, with its first time. */
function formatZonedTime(context: WordingContext, timeMs: number): string {
  return `${formatTime(context, timeMs)}${context.time.formatZoneSuffix(timeMs)}`;
}

/** "Black ice now" or "Black ice from 21:00". */
export function describeHazardStart(context: WordingContext, hazard: Hazard): string {
  const start =
    hazard.startMs <= context.nowMs ? 'now' : `from ${formatZonedTime(context, hazard.startMs)}`;
  return `${ROAD_CONDITION_LABELS[hazard.condition]} ${start}`;
}

/** Gives the end of the whole slippery period, because another hazard may continue the first. */
function describeDuration(context: WordingContext, overview: PlaceOverview): string {
  const { run, nowMs } = context;
  const [period, laterPeriod] = filterPeriodsBetween(
    getSlipperyPeriods(run),
    nowMs,
    overview.endMs,
  );
  if (!period?.isEndKnown) return 'Slippery to the end of the forecast';
  const formatEnd = period.startMs <= nowMs ? formatZonedTime : formatTime;
  const duration = `Slippery until ${formatEnd(context, period.endMs)}`;
  return laterPeriod ? `${duration}, again ${formatTime(context, laterPeriod.startMs)}` : duration;
}

/** Also says when the road clears, if it is slippery now and clears before `hazard`. */
function describeWorseHazard(context: WordingContext, hazard: Hazard): string {
  const { run, nowMs } = context;
  const [period] = filterPeriodsBetween(getSlipperyPeriods(run), nowMs, nowMs + 1);
  const start = lowerFirstLetter(describeHazardStart(context, hazard));
  return period?.isEndKnown && period.endMs < hazard.startMs
    ? `Until ${formatTime(context, period.endMs)}, then ${start}`
    : `Then ${start}`;
}

function describeMissingData(context: WordingContext, missingFromMs: number): string {
  return missingFromMs <= context.nowMs
    ? 'No forecast for right now'
    : `No forecast from ${formatZonedTime(context, missingFromMs)}`;
}

function describeWetness(context: WordingContext, steps: readonly ForecastStep[]): string {
  const isWet = steps[0]?.surfaceState === 'wet';
  const changeStep = steps.find((step) => (step.surfaceState === 'wet') !== isWet);
  if (!changeStep) return isWet ? 'Wet throughout' : 'Dry throughout';
  return `Wet ${isWet ? 'until' : 'from'} ${formatZonedTime(context, getStepStartMs(changeStep))}`;
}

function getClearStatus(context: WordingContext, steps: readonly ForecastStep[]): OverviewStatus {
  // A step takes its worst hour, so the current one stays slippery after its hazard has ended.
  const pastCondition = steps.map(getStepCondition).find(isSlippery);
  return pastCondition
    ? {
        kind: 'clear',
        headline: 'No more ice, frost or snow',
        detail: `${ROAD_CONDITION_LABELS[pastCondition]} has only just cleared`,
      }
    : { kind: 'clear', headline: 'No ice, frost or snow', detail: describeWetness(context, steps) };
}

function lowerFirstLetter(text: string): string {
  return `${text.charAt(0).toLowerCase()}${text.slice(1)}`;
}

export function getOverviewStatus(
  context: WordingContext,
  overview: PlaceOverview,
): OverviewStatus {
  const { run, nowMs } = context;
  const { steps, nextHazard, worseHazard, missingFromMs } = overview;
  const missingDataNote =
    missingFromMs === null ? undefined : describeMissingData(context, missingFromMs);
  if (nextHazard) {
    return {
      kind: 'hazard',
      headline: describeHazardStart(context, nextHazard),
      detail: worseHazard
        ? describeWorseHazard(context, worseHazard)
        : describeDuration(context, overview),
      missingDataNote,
    };
  }
  if (steps.length === 0) {
    return {
      kind: 'unknown',
      headline: isRunExpired(run, nowMs) ? 'Forecast expired' : 'No forecast for these hours',
      detail: 'The road’s state is unknown',
    };
  }
  if (missingDataNote) {
    return { kind: 'unknown', headline: missingDataNote, detail: 'No hazard in the other hours' };
  }
  if (isOutlook(run, nowMs)) {
    return { kind: 'unknown', headline: 'Too old to rely on', detail: 'Its outlook had no hazard' };
  }
  return getClearStatus(context, steps);
}

interface OverviewTreatment {
  /** "Treat by 19:00", for the next hazard. */
  action: string;
  notes: string[];
}

/** Covers the next hazard, and the worse one where one follows. */
export function getOverviewTreatment(
  context: WordingContext,
  { nextHazard, worseHazard }: PlaceOverview,
  leadHours: number,
): OverviewTreatment | null {
  if (!nextHazard) return null;
  const { action, snowDepth, warnings } = getTreatment(context, nextHazard, leadHours);
  const notes = [snowDepth && `Snow: ${lowerFirstLetter(snowDepth)}.`, ...warnings];
  if (worseHazard) {
    const advice = describeTreatment(context, worseHazard, leadHours);
    notes.push(`${ROAD_CONDITION_LABELS[worseHazard.condition]}: ${lowerFirstLetter(advice)}`);
  }
  return { action, notes: notes.filter((note) => note !== null) };
}

/** "Treat by 22:00, 12 cm expected. Rain may wash the salt off." */
export function describeTreatment(
  context: WordingContext,
  hazard: Hazard,
  leadHours: number,
): string {
  const { action, snowDepth, warnings } = getTreatment(context, hazard, leadHours);
  return [
    snowDepth ? `${action}, ${lowerFirstLetter(snowDepth)}.` : `${action}.`,
    ...warnings,
  ].join(' ');
}
