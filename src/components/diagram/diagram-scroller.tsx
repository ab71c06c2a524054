import { range } from 'd3-array';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useAdjustableChart } from '@/components/charts/use-adjustable-chart';
import type { ForecastRun } from '@/domain/forecast';
import { useSelectedStep } from '@/hooks/use-step-selection';

import { getScrollXForStep, SEGMENT_STEP_COUNT, type DiagramLayout } from './diagram-layout';
import { DiagramSegment } from './diagram-segment';

interface DiagramScrollerProps {
  run: ForecastRun;
  layout: DiagramLayout;
  viewportWidth: number;
  onStepPress: () => void;
}

/** The virtualized segments. They open at the selected step's day and keep a new selection in view. */
export function DiagramScroller({
  run,
  layout,
  viewportWidth,
  onStepPress,
}: DiagramScrollerProps): ReactNode {
  const { index } = useSelectedStep(run);
  const adjustableProps = useAdjustableChart(run, '16-day diagram');
  const { segmentWidth, axisWidth, height } = layout;
  const [initialScrollX] = useState(() => {
    const scrollX = Math.floor(index / SEGMENT_STEP_COUNT) * segmentWidth;
    return getScrollXForStep(layout, index, { scrollX, viewportWidth });
  });
  const listRef = useRef<FlatList<number>>(null);
  const scrollXRef = useRef(initialScrollX);

  const scrollToStep = useEffectEvent((stepIndex: number) => {
    const scrollX = scrollXRef.current;
    const offset = getScrollXForStep(layout, stepIndex, { scrollX, viewportWidth });
    if (offset !== scrollX) listRef.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => scrollToStep(index), [index, viewportWidth]);

  return (
    <View {...adjustableProps} style={{ height, marginLeft: axisWidth }}>
      <FlatList
        ref={listRef}
        testID="diagram-scroller"
        horizontal
        data={range(0, run.steps.length, SEGMENT_STEP_COUNT)}
        keyExtractor={String}
        renderItem={({ item }) => (
          <DiagramSegment run={run} layout={layout} startIndex={item} onStepPress={onStepPress} />
        )}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: segmentWidth,
          offset: itemIndex * segmentWidth,
        })}
        initialScrollIndex={initialScrollX / segmentWidth}
        initialNumToRender={Math.ceil(
          ((initialScrollX % segmentWidth) + viewportWidth) / segmentWidth,
        )}
        maxToRenderPerBatch={2}
        windowSize={5}
        onScroll={({ nativeEvent }) => {
          scrollXRef.current = nativeEvent.contentOffset.x;
        }}
      />
    </View>
  );
}
