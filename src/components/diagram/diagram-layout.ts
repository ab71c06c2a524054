import { HANGING_FIELDS } from '@/components/charts/chart-paths';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import type { DiagramVariable } from '@/domain/settings';
import {
  getStep,
  getStepStartMs,
  STEP_COUNT,
  STEP_DURATION_MS,
  STEPS_PER_DAY,
} from '@/domain/steps';
import { clampValue } from '@/utils/numbers';
import type { UnitSystem } from '@/utils/units';

import {
  createMainPanel,
  createPanel,
  PANEL_DEFINITIONS,
  TEMPERATURE_FIELDS,
  type Band,
  type MainPanel,
  type Panel,
} from './diagram-panels';

/** Android draws an SVG into one bitmap, which for all 128 steps would exceed its size limit. */
export const SEGMENT_STEP_COUNT = STEPS_PER_DAY;

/** At this scale the axis still leaves room for a whole day on 320 points. */
const MAX_TEXT_SCALE = 1.8;
const AIR_MINUS_TEXT_SCALE = 1.35;

/** Sizes at text scale 1. */
const LINE_HEIGHT = 14;
const AXIS_WIDTH = 38;
const STEP_WIDTH = 18;
const DAY_ROW_HEIGHT = 22;
const HOUR_ROW_HEIGHT = 18;
const TITLE_ROW_HEIGHT = 28;
const ALERT_ROW_HEIGHT = 18;
const CONDITION_ROW_HEIGHT = 14;
const WIND_ARROW_ROW_HEIGHT = 30;

/** The diagram's geometry. It is the same for every segment, so the axes stay fixed. */
export interface DiagramLayout {
  textScale: number;
  /** Marks grow half as much as text, so that a day still fits the screen. */
  markScale: number;
  lineHeight: number;
  axisWidth: number;
  stepWidth: number;
  segmentWidth: number;
  height: number;
  dayRow: Band;
  hourRow: Band;
  conditionRow: Band;
  alertRow: Band;
  mainPanel: MainPanel | null;
  windArrowRow: Band | null;
  panels: (Panel & { titleRow: Band })[];
  footerRow: Band;
  /** The areas that get night shading and day lines. */
  plotBands: Band[];
}

/** One segment: `steps` are the run's steps from `startIndex`, and x is 0 at its left edge. */
export interface SegmentProps {
  run: ForecastRun;
  layout: DiagramLayout;
  startIndex: number;
  steps: ForecastStep[];
}

export interface LayoutOptions {
  steps: readonly ForecastStep[];
  variables: readonly DiagramVariable[];
  units: UnitSystem;
  airMinus: boolean;
  fontScale: number;
  windowHeight: number;
}

export function getCenterY({ top, bottom }: Band): number {
  return (top + bottom) / 2;
}

/** `stepOffset` counts from the segment's first step. */
export function getStepCenterX({ stepWidth }: DiagramLayout, stepOffset: number): number {
  return (stepOffset + 0.5) * stepWidth;
}

/** Returns the x of `timeMs` in the segment, or null outside it. */
export function findTimeX(
  { run, layout, startIndex }: SegmentProps,
  timeMs: number,
): number | null {
  const elapsedMs = timeMs - getStepStartMs(getStep(run, startIndex));
  const x = (elapsedMs / STEP_DURATION_MS) * layout.stepWidth;
  return x >= 0 && x < layout.segmentWidth ? x : null;
}

function getMainPanelHeight(windowHeight: number): number {
  return clampValue(windowHeight * 0.24, 170, 320);
}

export function createDiagramLayout(options: LayoutOptions): DiagramLayout {
  const { steps, variables, units, airMinus, fontScale, windowHeight } = options;
  const textScale = Math.min(
    Math.max(fontScale, 1) * (airMinus ? AIR_MINUS_TEXT_SCALE : 1),
    MAX_TEXT_SCALE,
  );
  const markScale = (1 + textScale) / 2;
  const lineHeight = LINE_HEIGHT * textScale;
  const stepWidth = Math.round(STEP_WIDTH * markScale);
  const isEnabled = (field: DiagramVariable): boolean => variables.includes(field);

  let height = 0;
  function appendRow(rowHeight: number): Band {
    const top = height;
    height += Math.round(rowHeight);
    return { top, bottom: height };
  }

  const dayRow = appendRow(DAY_ROW_HEIGHT * textScale);
  const hourRow = appendRow(HOUR_ROW_HEIGHT * textScale);
  const conditionRow = appendRow(CONDITION_ROW_HEIGHT * markScale);
  const alertRow = appendRow(ALERT_ROW_HEIGHT * markScale);
  const fields = TEMPERATURE_FIELDS.filter(isEnabled);
  const barFields = HANGING_FIELDS.filter(isEnabled);
  const mainPanel =
    fields.length + barFields.length > 0
      ? createMainPanel(
          { fields, barFields },
          { steps, units, lineHeight, ...appendRow(getMainPanelHeight(windowHeight) * markScale) },
        )
      : null;
  const windArrowRow = isEnabled('windMs') ? appendRow(WIND_ARROW_ROW_HEIGHT * markScale) : null;
  const upperBand = { top: alertRow.top, bottom: height };

  const panels: DiagramLayout['panels'] = [];
  for (const definition of PANEL_DEFINITIONS) {
    const enabledDefinition = { ...definition, fields: definition.fields.filter(isEnabled) };
    if (enabledDefinition.fields.length === 0) continue;
    const titleRow = appendRow(TITLE_ROW_HEIGHT * textScale);
    const band = appendRow(definition.height * textScale);
    panels.push({ ...createPanel(enabledDefinition, { steps, units, ...band }), titleRow });
  }
  const footerRow = appendRow(DAY_ROW_HEIGHT * textScale);

  return {
    textScale,
    markScale,
    lineHeight,
    axisWidth: Math.round(AXIS_WIDTH * textScale),
    stepWidth,
    segmentWidth: stepWidth * SEGMENT_STEP_COUNT,
    height,
    dayRow,
    hourRow,
    conditionRow,
    alertRow,
    mainPanel,
    windArrowRow,
    panels,
    footerRow,
    plotBands: [upperBand, ...panels],
  };
}

/** Returns the scroll offset nearest to `scrollX` that shows step `index` and both its neighbours. */
export function getScrollXForStep(
  { stepWidth }: DiagramLayout,
  index: number,
  { scrollX, viewportWidth }: { scrollX: number; viewportWidth: number },
): number {
  const nearestX = clampValue(
    scrollX,
    (index + 2) * stepWidth - viewportWidth,
    (index - 1) * stepWidth,
  );
  return clampValue(nearestX, 0, STEP_COUNT * stepWidth - viewportWidth);
}
