import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CHART_COLORS } from '@/constants/chart-colors';
import { ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import { getStep, getStepStartMs, groupStepsByDay, hasData } from '@/domain/steps';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import { ChartLabel } from './chart-label';
import { SEGMENT_STEP_COUNT, type DiagramLayout, type SegmentProps } from './diagram-layout';
import { findNightRanges, findTrueRanges, type IndexRange } from './index-ranges';
import { AlertMarks, ConditionMarks, WindMarks } from './segment-marks';
import { NowLine, SelectionMarker, StepTargets } from './segment-selection';
import { SegmentSeries } from './segment-series';
import { SegmentTimeAxis } from './segment-time-axis';

/** A narrower gap in the data has no room for its label. */
const MIN_LABELLED_STEP_COUNT = 3;

/** Returns a rectangle for each of `ranges` in each plot band. */
function createColumnsPath(
  { plotBands, stepWidth }: DiagramLayout,
  ranges: readonly IndexRange[],
): string {
  return ranges
    .flatMap(({ start, end }) =>
      plotBands.map(
        ({ top, bottom }) => `M${start * stepWidth} ${top}V${bottom}H${end * stepWidth}V${top}z`,
      ),
    )
    .join('');
}

/** Memoized because the list calls `renderItem` for every mounted segment when its window moves. */
export const DiagramSegment = memo(function DiagramSegment({
  run,
  layout,
  startIndex,
  onStepPress,
}: Omit<SegmentProps, 'steps'> & { onStepPress: () => void }): ReactNode {
  const colors = useColors();
  const { nightFill, gridLine } = CHART_COLORS[useAppColorScheme()];
  const { stepWidth, segmentWidth, height, windArrowRow } = layout;
  const endIndex = startIndex + SEGMENT_STEP_COUNT;
  const steps = run.steps.slice(startIndex, endIndex);
  const segment = { run, layout, startIndex, steps };

  const days = groupStepsByDay(run).filter(
    (day) => day.startIndex >= startIndex && day.startIndex < endIndex,
  );
  const dayLines = days
    .map((day) => day.startIndex - startIndex)
    .map((start) => ({ start, end: start + 1 / stepWidth }));
  const nights = findNightRanges(run, getStepStartMs(getStep(run, startIndex)), steps.length);
  const gaps = findTrueRanges(steps.map((step) => !hasData(step)));
  const firstPanel = layout.mainPanel ?? layout.panels[0];

  return (
    <View aria-hidden>
      <Svg testID="diagram-segment" width={segmentWidth} height={height}>
        <Path d={createColumnsPath(layout, nights)} fill={nightFill} />
        <Path d={createColumnsPath(layout, gaps)} fill={colors.separator} />
        <Path d={createColumnsPath(layout, dayLines)} fill={gridLine} />
        <ConditionMarks {...segment} />
        <SegmentSeries {...segment} />
        {windArrowRow && <WindMarks {...segment} row={windArrowRow} />}
        <AlertMarks {...segment} />
      </Svg>
      <SegmentTimeAxis {...segment} days={days} />
      {firstPanel &&
        gaps
          .filter(({ start, end }) => end - start >= MIN_LABELLED_STEP_COUNT)
          .map(({ start, end }) => (
            <ChartLabel
              key={start}
              layout={layout}
              y={firstPanel.top + layout.lineHeight}
              numberOfLines={3}
              style={[
                styles.gapLabel,
                { left: start * stepWidth, width: (end - start) * stepWidth },
              ]}
            >
              {ROAD_CONDITION_LABELS.unknown}
            </ChartLabel>
          ))}
      <NowLine {...segment} />
      <SelectionMarker {...segment} />
      <StepTargets {...segment} onPress={onStepPress} />
    </View>
  );
});

const styles = StyleSheet.create({ gapLabel: { textAlign: 'center' } });
