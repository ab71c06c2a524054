import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createBarsPath } from '@/components/charts/chart-paths';
import { createWindArrowPath } from '@/components/charts/wind-arrow-path';
import { createTrianglePath } from '@/components/ui/alert-triangle';
import { CONDITION_COLORS } from '@/constants/theme';
import { TEMP_TREND_COLORS } from '@/constants/wind-colors';
import { getStepAlerts } from '@/domain/alerts';
import { getStepCondition } from '@/domain/road-condition';
import { useSettings } from '@/hooks/use-settings';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import { getCenterY, getStepCenterX, type SegmentProps } from './diagram-layout';
import type { Band } from './diagram-panels';

const CONDITION_HEIGHT = 10;
const CONDITION_GAP = 2;
const CONDITION_RADIUS = 3;
const TRIANGLE_SIZE = 13;
const MAX_ARROW_LENGTH = 32;
const ARROW_HEAD_SIZE = 3;

/** One path per condition. A round-joined stroke around a smaller bar gives it its corners. */
export function ConditionMarks({ layout, steps }: SegmentProps): ReactNode {
  const { conditionRow, stepWidth, markScale } = layout;
  const y = conditionRow.top + CONDITION_HEIGHT * markScale - CONDITION_RADIUS;
  const barWidth = stepWidth - CONDITION_GAP - 2 * CONDITION_RADIUS;
  const marks = steps.map((step, offset) => ({
    color: CONDITION_COLORS[getStepCondition(step)],
    x: getStepCenterX(layout, offset),
    y,
  }));
  return groups(marks, (mark) => mark.color).map(([color, points]) => (
    <Path
      key={color}
      d={createBarsPath(points, conditionRow.top + CONDITION_RADIUS, barWidth)}
      fill={color}
      stroke={color}
      strokeWidth={2 * CONDITION_RADIUS}
      strokeLinejoin="round"
    />
  ));
}

export function AlertMarks({ layout, startIndex, steps }: SegmentProps): ReactNode {
  const { thresholds } = useSettings();
  const colors = useColors();
  const y = getCenterY(layout.alertRow);
  return steps.map(
    (step, offset) =>
      getStepAlerts(step, thresholds).length > 0 && (
        <Path
          key={step.time}
          testID={`diagram-alert-${startIndex + offset}`}
          d={createTrianglePath(
            getStepCenterX(layout, offset),
            y,
            TRIANGLE_SIZE * layout.markScale,
          )}
          fill={colors.alert}
          stroke={colors.alertOutline}
          strokeLinejoin="round"
        />
      ),
  );
}

/** One path per temperature trend. */
export function WindMarks({ layout, steps, row }: SegmentProps & { row: Band }): ReactNode {
  const trendColors = TEMP_TREND_COLORS[useAppColorScheme()];
  const { markScale } = layout;
  const arrows = steps.map((step, offset) => ({
    color: trendColors[step.tempTrend],
    path: createWindArrowPath(
      step,
      getStepCenterX(layout, offset),
      getCenterY(row),
      MAX_ARROW_LENGTH * markScale,
      ARROW_HEAD_SIZE * markScale,
    ),
  }));
  return groups(arrows, (arrow) => arrow.color).map(([color, trendArrows]) => (
    <Path
      key={color}
      testID="diagram-wind-arrows"
      d={trendArrows.map((arrow) => arrow.path ?? '').join('')}
      fill="none"
      stroke={color}
      strokeWidth={1.5 * markScale}
      strokeLinecap="round"
    />
  ));
}
