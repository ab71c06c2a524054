import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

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
const TRIANGLE_SIZE = 13;
const MAX_ARROW_LENGTH = 32;

export function ConditionMarks({ layout, steps }: SegmentProps): ReactNode {
  return steps.map((step, offset) => (
    <Rect
      key={step.time}
      x={offset * layout.stepWidth + 1}
      y={layout.conditionRow.top}
      width={layout.stepWidth - 2}
      height={CONDITION_HEIGHT * layout.markScale}
      rx={3}
      fill={CONDITION_COLORS[getStepCondition(step)]}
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

export function WindMarks({ layout, steps, row }: SegmentProps & { row: Band }): ReactNode {
  const trendColors = TEMP_TREND_COLORS[useAppColorScheme()];
  const maxLength = MAX_ARROW_LENGTH * layout.markScale;
  return steps.map((step, offset) => {
    const path = createWindArrowPath(
      step,
      getStepCenterX(layout, offset),
      getCenterY(row),
      maxLength,
    );
    const color = trendColors[step.tempTrend];
    return (
      path !== null && (
        <Path
          key={step.time}
          testID="diagram-wind-arrow"
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      )
    );
  });
}
