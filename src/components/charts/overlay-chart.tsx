import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import type { StepRange } from '@/domain/overlay-range';
import { getStep, STEPS_PER_DAY } from '@/domain/steps';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useWordingContext } from '@/hooks/use-wording-context';
import { clampValue } from '@/utils/numbers';

import { createOverlayGeometry, OVERLAY_ROWS, type OverlayGeometry } from './overlay-geometry';
import { LABEL_LINE_HEIGHT, useOverlayLabelScale } from './overlay-label';
import { OverlayPlot } from './overlay-plot';
import { useAdjustableChart } from './use-adjustable-chart';
import { useScrubGesture } from './use-scrub-gesture';

interface OverlayChartProps {
  run: ForecastRun;
  range: StepRange;
  width: number;
  /** Read by screen readers. */
  label: string;
}

interface SelectionFrameProps extends PropsWithChildren<Omit<OverlayChartProps, 'width'>> {
  geometry: OverlayGeometry;
  axisWidth: number;
}

const AXIS_WIDTH = 28;
const MIN_MARKER_WIDTH = 6;
const DOT_SIZE = 10;

/** Holds everything that changes with the selected step, so that its children do not re-render. */
function SelectionFrame({
  run,
  range,
  label,
  geometry,
  axisWidth,
  children,
}: SelectionFrameProps): ReactNode {
  const offset = useSelectedStep(run).index - range.startIndex;
  const accessibilityProps = useAdjustableChart(run, label);
  const x = axisWidth + (offset + 0.5) * geometry.stepWidth;
  const y = geometry.roadYs[offset] ?? null;
  const width = Math.max(geometry.stepWidth, MIN_MARKER_WIDTH);
  // The marker includes a step's own hour label, but does not cut through a day's label.
  const hasHourLabels = geometry.roadYs.length <= STEPS_PER_DAY;
  const height = hasHourLabels ? '100%' : OVERLAY_ROWS.bottom + SPACING.xxs;
  return (
    <View testID="overlay-chart" {...accessibilityProps} style={styles.frame}>
      <View
        style={[styles.marker, { width, height, transform: [{ translateX: x - width / 2 }] }]}
      />
      {children}
      {y !== null && (
        <View style={[styles.dot, { transform: [{ translateX: x }, { translateY: y }] }]} />
      )}
    </View>
  );
}

/** Road and air temperature, water, new snow, road state and alerts. A tap or a drag selects a step. */
export function OverlayChart({ run, range, width, label }: OverlayChartProps): ReactNode {
  const context = useWordingContext(run);
  const { selectStep } = useStepActions();
  const labelScale = useOverlayLabelScale();
  const axisWidth = AXIS_WIDTH * labelScale;
  const plotWidth = width - axisWidth;

  function selectStepAt({ x }: { x: number }): void {
    const stepCount = range.endIndex - range.startIndex;
    const offset = Math.floor(((x - axisWidth) / plotWidth) * stepCount);
    selectStep(getStep(run, range.startIndex + clampValue(offset, 0, stepCount - 1)));
  }

  const gesture = useScrubGesture('overlay', selectStepAt);
  const geometry = createOverlayGeometry(context, range, plotWidth, labelScale);
  const height = OVERLAY_ROWS.bottom + LABEL_LINE_HEIGHT * labelScale + SPACING.xs;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height }}>
        <SelectionFrame
          run={run}
          range={range}
          label={label}
          geometry={geometry}
          axisWidth={axisWidth}
        >
          <OverlayPlot
            geometry={geometry}
            axisWidth={axisWidth}
            plotWidth={plotWidth}
            labelScale={labelScale}
          />
        </SelectionFrame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  marker: {
    backgroundColor: OVERLAY_COLORS.selectionFill,
    borderColor: OVERLAY_COLORS.selectionOutline,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    position: 'absolute',
  },
  dot: {
    backgroundColor: OVERLAY_COLORS.text,
    borderColor: OVERLAY_COLORS.backdrop,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    height: DOT_SIZE,
    left: -DOT_SIZE / 2,
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
  },
});
