import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { getStepAlerts } from '@/domain/alerts';
import type { ForecastStep } from '@/domain/forecast';
import { containsIndex, type StepRange } from '@/domain/overlay-range';
import { getStepCondition, type RoadCondition } from '@/domain/road-condition';
import { getStepStartMs, groupStepsByDay, STEPS_PER_DAY } from '@/domain/steps';
import type { WordingContext } from '@/domain/wording-context';
import { clampValue } from '@/utils/numbers';
import { formatDegrees, getUnit } from '@/utils/units';

import {
  createBarsPath,
  createCurvePath,
  createHangingScale,
  getHangingAmountMm,
  type ChartPoint,
} from './chart-paths';

const OVERLAY_CURVE_FIELDS = ['airTempC', 'surfaceTempC'] as const;
const OVERLAY_BAR_FIELDS = ['newSnowCm', 'surfaceWaterMm'] as const;

/** Vertical positions in the chart. The time labels follow below `bottom`. */
export const OVERLAY_ROWS = {
  triangle: 9,
  plotTop: 19,
  plotBottom: 71,
  strip: 75,
  bottom: 81,
} as const;

export interface OverlayGeometry {
  stepWidth: number;
  freezingY: number;
  /** The road curve's y at each step of the range. */
  roadYs: (number | null)[];
  curves: { field: (typeof OVERLAY_CURVE_FIELDS)[number]; path: string }[];
  bars: { field: (typeof OVERLAY_BAR_FIELDS)[number]; path: string }[];
  segments: { condition: RoadCondition; x: number; width: number }[];
  triangleSize: number;
  triangleXs: number[];
  midnightXs: number[];
  timeLabels: { x: number; text: string }[];
  temperatureLabels: { y: number; text: string }[];
}

/** The axis spans at least this far to each side of freezing, so that a small change looks small. */
const MIN_EXTENT_C = 2;
/** Keeps room for the bars on a warm day: the extent below freezing over the extent above. */
const MIN_GROUND_RATIO = 0.5;
const MIN_BAR_SCALE_MM = 3;
const BAR_WIDTH_RATIOS = { newSnowCm: 0.9, surfaceWaterMm: 0.6 };
const MAX_BAR_SLOT_WIDTH = 20;
const TEMPERATURE_LABEL_HEIGHT = 13;
const TIME_LABEL_WIDTH = 40;

/** Narrow steps of one condition merge, because gaps between them would hide their color. */
function createSegments(
  steps: readonly ForecastStep[],
  stepWidth: number,
): OverlayGeometry['segments'] {
  const segments: OverlayGeometry['segments'] = [];
  for (const [offset, step] of steps.entries()) {
    const condition = getStepCondition(step);
    const lastSegment = segments.at(-1);
    if (steps.length > STEPS_PER_DAY && lastSegment?.condition === condition)
      lastSegment.width += stepWidth;
    else segments.push({ condition, x: offset * stepWidth, width: stepWidth });
  }
  return segments;
}

/** Drops each position that is nearer than `minDistance` to the last one kept. */
function removeOverlaps<Item>(
  items: readonly Item[],
  getX: (item: Item) => number,
  minDistance: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    const lastItem = keptItems.at(-1);
    if (lastItem === undefined || getX(item) - getX(lastItem) >= minDistance) keptItems.push(item);
  }
  return keptItems;
}

function createTimeAxis(
  { run, time }: WordingContext,
  range: StepRange,
  stepWidth: number,
  labelScale: number,
): Pick<OverlayGeometry, 'midnightXs' | 'timeLabels'> {
  const days = groupStepsByDay(run).filter((day) => containsIndex(range, day.startIndex));
  const getX = (index: number): number => (index - range.startIndex) * stepWidth;
  const steps = run.steps.slice(range.startIndex, range.endIndex);
  const midnightXs = days.map((day) => getX(day.startIndex)).filter((x) => x > 0);

  if (steps.length <= STEPS_PER_DAY) {
    const timeLabels = steps.map(getStepStartMs).map((startMs, offset) => ({
      x: (offset + 0.5) * stepWidth,
      text: days.some((day) => day.startMs === startMs)
        ? time.formatPattern(startMs, 'EEE')
        : time.formatHour(startMs),
    }));
    return { midnightXs, timeLabels };
  }
  const labelWidth = TIME_LABEL_WIDTH * labelScale;
  const hasRoomForWeekday = stepWidth * STEPS_PER_DAY >= labelWidth;
  const dayLabels = days.map((day) => ({
    x: getX(day.startIndex + day.steps.length / 2),
    text: time.formatPattern(day.startMs, hasRoomForWeekday ? 'EEE d' : 'd'),
  }));
  const minDistance = labelWidth * (hasRoomForWeekday ? 0.9 : 0.45);
  return { midnightXs, timeLabels: removeOverlaps(dayLabels, (label) => label.x, minDistance) };
}

function getTemperatureDomain(steps: readonly ForecastStep[]): [lowC: number, highC: number] {
  const [minC = 0, maxC = 0] = extent(
    steps.flatMap((step) => OVERLAY_CURVE_FIELDS.map((field) => step[field] ?? 0)),
  );
  const highC = Math.ceil(Math.max(maxC, MIN_EXTENT_C));
  return [Math.floor(Math.min(minC, -MIN_EXTENT_C, -highC * MIN_GROUND_RATIO)), highC];
}

/** Lays out the steps of `range` across `plotWidth`. `labelScale` is the font scale of the labels. */
export function createOverlayGeometry(
  context: WordingContext,
  range: StepRange,
  plotWidth: number,
  labelScale: number,
): OverlayGeometry {
  const { run, units, thresholds } = context;
  const { plotTop, plotBottom } = OVERLAY_ROWS;
  const steps = run.steps.slice(range.startIndex, range.endIndex);
  const stepWidth = plotWidth / steps.length;
  const getX = (offset: number): number => (offset + 0.5) * stepWidth;
  const createPoints = (values: (number | null)[], getY: (value: number) => number): ChartPoint[] =>
    values.map((value, offset) => ({ x: getX(offset), y: value === null ? null : getY(value) }));

  const domain = getTemperatureDomain(steps);
  const getTemperatureY = scaleLinear(domain, [plotBottom, plotTop]);
  const freezingY = getTemperatureY(0);
  const createCurvePoints = (field: (typeof OVERLAY_CURVE_FIELDS)[number]): ChartPoint[] =>
    createPoints(
      steps.map((step) => step[field]),
      getTemperatureY,
    );

  const listAmountsMm = (field: (typeof OVERLAY_BAR_FIELDS)[number]): (number | null)[] =>
    steps.map((step) => getHangingAmountMm(step, field));
  const maxAmountMm = max(OVERLAY_BAR_FIELDS.flatMap(listAmountsMm), Number) ?? 0;
  const getAmountY = createHangingScale(Math.max(maxAmountMm, MIN_BAR_SCALE_MM), [
    freezingY,
    plotBottom,
  ]);

  const triangleSize = clampValue(stepWidth - 1, 7, 11);
  const alertXs = steps.flatMap((step, offset) =>
    getStepAlerts(step, thresholds).length > 0 ? getX(offset) : [],
  );
  const freezingText = formatDegrees(0, units).replace(
    '°',
    ` ${getUnit('temperature', units).label}`,
  );
  const limitLabels = domain
    .map((limitC) => ({ y: getTemperatureY(limitC), text: formatDegrees(limitC, units) }))
    .filter(({ y }) => Math.abs(y - freezingY) >= TEMPERATURE_LABEL_HEIGHT * labelScale);

  return {
    ...createTimeAxis(context, range, stepWidth, labelScale),
    stepWidth,
    freezingY,
    roadYs: createCurvePoints('surfaceTempC').map((point) => point.y),
    curves: OVERLAY_CURVE_FIELDS.map((field) => ({
      field,
      path: createCurvePath(createCurvePoints(field)),
    })),
    bars: OVERLAY_BAR_FIELDS.map((field) => ({
      field,
      path: createBarsPath(
        createPoints(listAmountsMm(field), getAmountY),
        freezingY,
        Math.min(stepWidth, MAX_BAR_SLOT_WIDTH) * BAR_WIDTH_RATIOS[field],
      ),
    })),
    segments: createSegments(steps, stepWidth),
    triangleSize,
    triangleXs: removeOverlaps(alertXs, Number, triangleSize),
    temperatureLabels: [{ y: freezingY, text: freezingText }, ...limitLabels],
  };
}
