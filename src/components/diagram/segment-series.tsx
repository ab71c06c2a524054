import { reverse } from 'd3-array';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  createBarsPath,
  createCurvePath,
  getHangingAmountMm,
} from '@/components/charts/chart-paths';
import { CHART_COLORS } from '@/constants/chart-colors';
import type { ForecastStep } from '@/domain/forecast';
import type { DiagramVariable } from '@/domain/settings';
import { useAppColorScheme } from '@/hooks/use-theme';

import { getStepCenterX, type DiagramLayout, type SegmentProps } from './diagram-layout';
import type { Panel } from './diagram-panels';
import { BAR_WIDTH_RATIOS, DASH_PATTERNS, getSeriesStyle } from './series-styles';

/** The piece of a monotone curve that crosses a segment's edge depends on two points beyond it. */
const OVERLAP_STEP_COUNT = 2;

interface Series {
  field: DiagramVariable;
  getValue: (step: ForecastStep) => number | null;
  getY: (value: number) => number;
}

function listPanelSeries({ fields, getY }: Panel): Series[] {
  return reverse(fields).map((field) => ({ field, getY, getValue: (step) => step[field] }));
}

/** Returns the series in drawing order: bars below curves, and a panel's first field on top. */
function listSeries({ mainPanel, panels }: DiagramLayout): Series[] {
  if (!mainPanel) return panels.flatMap(listPanelSeries);
  const hangingSeries = mainPanel.barFields.map((field): Series => ({
    field,
    getY: mainPanel.getAmountY,
    getValue: (step) => getHangingAmountMm(step, field),
  }));
  return [...hangingSeries, ...[mainPanel, ...panels].flatMap(listPanelSeries)];
}

function createSeriesPath(
  { field, getValue, getY }: Series,
  { run, layout, startIndex, steps }: SegmentProps,
): string {
  // Dashes line up across segments only if every segment starts the curve at the same point.
  const firstIndex = field in DASH_PATTERNS ? 0 : Math.max(startIndex - OVERLAP_STEP_COUNT, 0);
  const points = run.steps
    .slice(firstIndex, startIndex + steps.length + OVERLAP_STEP_COUNT)
    .map((step, offset) => {
      const value = getValue(step);
      return {
        x: getStepCenterX(layout, firstIndex + offset - startIndex),
        y: value === null ? null : getY(value),
      };
    });
  const barWidthRatio = BAR_WIDTH_RATIOS[field];
  return barWidthRatio
    ? createBarsPath(points, getY(0), layout.stepWidth * barWidthRatio)
    : createCurvePath(points);
}

export function SegmentSeries(segment: SegmentProps): ReactNode {
  const chartColors = CHART_COLORS[useAppColorScheme()];
  return listSeries(segment.layout).map((series) => (
    <Path
      key={series.field}
      testID={`series-${series.field}`}
      d={createSeriesPath(series, segment)}
      {...getSeriesStyle(series.field, chartColors, segment.layout.markScale)}
    />
  ));
}
