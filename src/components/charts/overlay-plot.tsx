import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createTrianglePath } from '@/components/ui/alert-triangle';
import { CHART_COLORS } from '@/constants/chart-colors';
import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { CONDITION_COLORS, SPACING, THEME_COLORS } from '@/constants/theme';

import { OVERLAY_ROWS, type OverlayGeometry } from './overlay-geometry';
import { LABEL_LINE_HEIGHT, OverlayLabel } from './overlay-label';

interface OverlayPlotProps {
  geometry: OverlayGeometry;
  axisWidth: number;
  plotWidth: number;
  labelScale: number;
}

const SERIES_COLORS = CHART_COLORS.dark.series;
const CURVE_WIDTHS = { airTempC: 1.5, surfaceTempC: 2.5 };
const TIME_LABEL_BOX_WIDTH = 72;

/** The part of the overlay chart that does not depend on the selected step. */
export function OverlayPlot({
  geometry,
  axisWidth,
  plotWidth,
  labelScale,
}: OverlayPlotProps): ReactNode {
  const { triangle, plotTop, plotBottom, strip, bottom } = OVERLAY_ROWS;
  const segmentGap = geometry.stepWidth > 20 ? 2 : 0.5;
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={axisWidth + plotWidth + SPACING.xs} height={bottom}>
        <G transform={`translate(${axisWidth} 0)`}>
          <Path
            d={geometry.midnightXs.map((x) => `M${x} ${plotTop}V${plotBottom}`).join('')}
            stroke={OVERLAY_COLORS.dayLine}
          />
          {geometry.bars.map(({ field, path }) => (
            <Path key={field} d={path} fill={SERIES_COLORS[field]} fillOpacity={0.9} />
          ))}
          <Path d={`M0 ${geometry.freezingY}H${plotWidth}`} stroke={OVERLAY_COLORS.freezingLine} />
          {geometry.curves.map(({ field, path }) => (
            <Path
              key={field}
              d={path}
              fill="none"
              stroke={SERIES_COLORS[field]}
              strokeWidth={CURVE_WIDTHS[field] * (geometry.stepWidth < 4 ? 0.7 : 1)}
              strokeLinecap="round"
            />
          ))}
          {geometry.segments.map(({ condition, x, width }) => (
            <Rect
              key={x}
              transform={`translate(${x + segmentGap / 2} ${strip})`}
              width={width - segmentGap}
              height={bottom - strip}
              rx={2}
              fill={CONDITION_COLORS[condition]}
            />
          ))}
          {geometry.triangleXs.map((x) => (
            <Path
              key={x}
              testID="overlay-triangle"
              d={createTrianglePath(x, triangle, geometry.triangleSize)}
              fill={THEME_COLORS.dark.alert}
              stroke={THEME_COLORS.dark.alertOutline}
              strokeWidth={geometry.triangleSize / 12}
              strokeLinejoin="round"
            />
          ))}
        </G>
      </Svg>
      {geometry.temperatureLabels.map(({ y, text }) => (
        <OverlayLabel
          key={y}
          scale={labelScale}
          style={[
            styles.temperatureLabel,
            { top: y - (LABEL_LINE_HEIGHT * labelScale) / 2, width: axisWidth + SPACING.xs },
          ]}
        >
          {text}
        </OverlayLabel>
      ))}
      {geometry.timeLabels.map(({ x, text }) => (
        <OverlayLabel
          key={x}
          scale={labelScale}
          style={[styles.timeLabel, { left: axisWidth + x - TIME_LABEL_BOX_WIDTH / 2 }]}
        >
          {text}
        </OverlayLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  temperatureLabel: { left: -SPACING.sm, position: 'absolute', textAlign: 'right' },
  timeLabel: {
    position: 'absolute',
    textAlign: 'center',
    top: OVERLAY_ROWS.bottom + SPACING.xxs,
    width: TIME_LABEL_BOX_WIDTH,
  },
});
