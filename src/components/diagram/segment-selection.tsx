import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { CHART_COLORS } from '@/constants/chart-colors';
import { OUTLINE_WIDTH, RADIUS } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import { findTimeX, type DiagramLayout, type SegmentProps } from './diagram-layout';

/** Repeats one column in each plot band, which leaves the panel titles clear. */
function BandColumns({ layout, style }: { layout: DiagramLayout; style: ViewStyle }): ReactNode {
  return layout.plotBands.map(({ top, bottom }) => (
    <View key={top} style={[styles.column, style, { top, height: bottom - top }]} />
  ));
}

export function NowLine(segment: SegmentProps): ReactNode {
  const left = findTimeX(segment, useNow());
  const { link } = useColors();
  if (left === null) return null;
  return (
    <BandColumns
      layout={segment.layout}
      style={{ backgroundColor: link, left, width: OUTLINE_WIDTH }}
    />
  );
}

/** The only part of a segment that subscribes to the selection. */
export function SelectionMarker({ run, layout, startIndex, steps }: SegmentProps): ReactNode {
  const offset = useSelectedStep(run).index - startIndex;
  const colors = useColors();
  const { selectionFill } = CHART_COLORS[useAppColorScheme()];
  if (offset < 0 || offset >= steps.length) return null;

  return (
    <BandColumns
      layout={layout}
      style={{
        backgroundColor: selectionFill,
        borderColor: colors.text,
        borderRadius: RADIUS.chip,
        borderWidth: OUTLINE_WIDTH,
        left: offset * layout.stepWidth,
        width: layout.stepWidth,
      }}
    />
  );
}

/** The columns are narrower than a touch target; the enlarged card has full-size step buttons. */
export function StepTargets({
  startIndex,
  steps,
  onPress,
}: SegmentProps & { onPress: () => void }): ReactNode {
  const { selectStep } = useStepActions();
  const { selectionFill } = CHART_COLORS[useAppColorScheme()];
  // The targets are invisible, so they render after the segment's first paint.
  const hasPainted = useDeferredValue(true, false);
  if (!hasPainted) return null;

  return (
    <View style={styles.targets}>
      {steps.map((step, offset) => (
        <Pressable
          key={step.time}
          testID={`diagram-step-${startIndex + offset}`}
          tabIndex={-1}
          style={({ pressed }) => [styles.target, pressed && { backgroundColor: selectionFill }]}
          onPress={() => {
            selectStep(step);
            onPress();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute' },
  targets: { flexDirection: 'row', inset: 0, position: 'absolute' },
  target: { flex: 1 },
});
