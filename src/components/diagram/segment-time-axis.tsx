import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { SPACING } from '@/constants/theme';
import { isOutlook } from '@/domain/outlook';
import { getStepStartMs, type ForecastDay } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { ChartLabel } from './chart-label';
import { getCenterY, type SegmentProps } from './diagram-layout';

const STEPS_PER_HOUR_LABEL = 2;

/** Labels the days that start in the segment, and hours above and below the panels. */
export function SegmentTimeAxis({
  run,
  layout,
  startIndex,
  steps,
  days,
}: SegmentProps & { days: ForecastDay[] }): ReactNode {
  const time = useTimeFormatter(run);
  const nowMs = useNow();
  const colors = useColors();
  const { stepWidth, dayRow, hourRow, footerRow } = layout;

  return (
    <>
      {days.map((day) => (
        <ChartLabel
          key={day.dayNumber}
          layout={layout}
          y={getCenterY(dayRow) + SPACING.xxs}
          isStrong
          style={{
            left: (day.startIndex - startIndex) * stepWidth + SPACING.xs,
            width: day.steps.length * stepWidth - SPACING.xs,
          }}
        >
          {time.formatDay(day.startMs, nowMs)}
          {isOutlook(run, day.startMs) && (
            <Text style={[styles.outlook, { color: colors.secondaryText }]}> · outlook</Text>
          )}
        </ChartLabel>
      ))}
      {steps.map((step, offset) => {
        if (offset % STEPS_PER_HOUR_LABEL > 0) return null;
        const startMs = getStepStartMs(step);
        const hour = time.formatHour(startMs);
        const isDayStart = days.some((day) => day.startMs === startMs);
        const style = { left: offset * stepWidth + SPACING.xxs };
        return (
          <Fragment key={step.time}>
            <ChartLabel layout={layout} y={getCenterY(hourRow)} style={style}>
              {hour}
            </ChartLabel>
            <ChartLabel
              layout={layout}
              y={getCenterY(footerRow)}
              isStrong={isDayStart}
              style={style}
            >
              {isDayStart ? time.formatPattern(startMs, 'EEE') : hour}
            </ChartLabel>
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ outlook: { fontWeight: '400' } });
