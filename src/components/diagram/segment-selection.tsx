import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { CHART_COLORS } from '@/constants/chart-colors';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { getStep, getStepStartMs, STEP_DURATION_MS } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import { ChartLabel } from './chart-label';
import { getCenterY, type DiagramLayout, type SegmentProps } from './diagram-layout';

const NOW_LABEL_WIDTH = 32;

/** Repeats one column in each plot band, which leaves the panel titles clear. */
function BandColumns({ layout, style }: { layout: DiagramLayout; style: ViewStyle }): ReactNode {
  return layout.plotBands.map(({ top, bottom }) => (
    <View key={top} style={[styles.column, style, { top, height: bottom - top }]} />
  ));
}

export function NowMarker({ run, layout, startIndex }: SegmentProps): ReactNode {
  const elapsedMs = useNow() - getStepStartMs(getStep(run, startIndex));
  const { link } = useColors();
  const x = (elapsedMs / STEP_DURATION_MS) * layout.stepWidth;
  if (x < 0 || x >= layout.segmentWidth) return null;

  const width = NOW_LABEL_WIDTH * layout.textScale;
  const left = Math.min(Math.max(x - width / 2, 0), layout.segmentWidth - width);
  return (
    <>
      <BandColumns
        layout={layout}
        style={{ backgroundColor: link, left: x, width: OUTLINE_WIDTH }}
      />
      <ChartLabel
        testID="diagram-now"
        layout={layout}
        y={getCenterY(layout.hourRow)}
        color="inverseText"
        style={[styles.nowLabel, { backgroundColor: link, left, width }]}
      >
        Now
      </ChartLabel>
    </>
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
  nowLabel: { borderRadius: SPACING.xs, fontWeight: '600', textAlign: 'center' },
  targets: { flexDirection: 'row', inset: 0, position: 'absolute' },
  target: { flex: 1 },
});
