import type { PathProps } from 'react-native-svg';

import type { ChartColors } from '@/constants/chart-colors';
import type { DiagramVariable } from '@/domain/settings';

/** The series drawn as bars, with the share of a step's width that a bar takes. */
export const BAR_WIDTH_RATIOS: Partial<Record<DiagramVariable, number>> = {
  snowDepthCm: 0.88,
  surfaceWaterMm: 0.68,
  newSnowCm: 0.32,
  precipMm: 0.68,
};

/** Curves that share a panel differ in width or dashes as well as in color. */
export const DASH_PATTERNS: Partial<Record<DiagramVariable, number[]>> = {
  dewPointC: [4, 4],
  gustMs: [1.5, 3.5],
  cloudCoverPct: [4, 4],
};

/** Returns the paint of a series, for its path and for its legend swatch. */
export function getSeriesStyle(
  field: DiagramVariable,
  colors: ChartColors,
  markScale = 1,
): PathProps {
  const color = colors.series[field];
  if (field === 'snowDepthCm')
    return { fill: colors.snowCoverFill, stroke: color, strokeWidth: 0.5 };
  if (field in BAR_WIDTH_RATIOS)
    return {
      fill: color,
      fillOpacity: field === 'surfaceWaterMm' ? 0.55 : 0.85,
      stroke: color,
      strokeWidth: 0.75,
    };
  return {
    fill: 'none',
    stroke: color,
    strokeDasharray: DASH_PATTERNS[field]?.map((length) => length * markScale),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeWidth: (field === 'surfaceTempC' ? 2.75 : 1.75) * markScale,
  };
}
