import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayChart } from '@/components/charts/overlay-chart';
import { OverlayLegend } from '@/components/charts/overlay-legend';
import { SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import {
  containsIndex,
  formatInterval,
  getOverlayRange,
  type IntervalDayCount,
  type StepRange,
} from '@/domain/overlay-range';
import { getOverlayDayCount } from '@/domain/step-selection';
import { getNearestStepIndex } from '@/domain/steps';
import { describeRange } from '@/domain/text-summary';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep, useStepSelection } from '@/hooks/use-step-selection';
import { useWordingContext } from '@/hooks/use-wording-context';

import { IntervalControl } from './interval-control';
import { SceneText } from './scene-text';

/** Returns the same range until the selected step leaves it, so that a drag never turns the page. */
function useOverlayRange(run: ForecastRun, dayCount: IntervalDayCount): StepRange {
  const followsClock = useStepSelection().timeMs === null;
  const { index } = useSelectedStep(run);
  const nowIndex = getNearestStepIndex(run, useNow());
  const [anchorIndex, setAnchorIndex] = useState(index);
  const { startIndex, endIndex } = getOverlayRange(run, dayCount, nowIndex, anchorIndex);
  if (anchorIndex !== index && (followsClock || !containsIndex({ startIndex, endIndex }, index)))
    setAnchorIndex(index);
  return { startIndex, endIndex };
}

function RangeSummary({ run, range }: { run: ForecastRun; range: StepRange }): ReactNode {
  const { airMinus } = useSettings();
  const { hazards } = describeRange(useWordingContext(run), range);
  return (
    <SceneText
      testID="overlay-summary"
      variant={airMinus ? 'secondary' : 'caption'}
      maxFontSizeMultiplier={2}
    >
      {hazards}
    </SceneText>
  );
}

/** The overlay chart with its interval, text summary and legend. It needs a dark background. */
export function Overlay({ run, width }: { run: ForecastRun; width: number }): ReactNode {
  const selection = useStepSelection();
  const dayCount = getOverlayDayCount(selection);
  const range = useOverlayRange(run, dayCount);
  return (
    <View style={styles.overlay}>
      <IntervalControl dayCount={dayCount} stepMode={selection.stepMode}>
        <RangeSummary run={run} range={range} />
      </IntervalControl>
      <OverlayChart
        run={run}
        range={range}
        width={width}
        label={`Forecast chart, ${formatInterval(dayCount)}`}
      />
      <OverlayLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: 1, paddingBottom: SPACING.xs },
});
