import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { SPACING } from '@/constants/theme';
import { isOutlook } from '@/domain/outlook';
import { getStepStartMs, type ForecastDay } from '@/domain/steps';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { clampValue } from '@/utils/numbers';

import { ChartLabel } from './chart-label';
import { findTimeX, getCenterY, type SegmentProps } from './diagram-layout';

const STEPS_PER_HOUR_LABEL = 2;

/** Widths at text scale 1. */
const HOUR_LABEL_WIDTH = 20;
const NOW_LABEL_WIDTH = 32;

function findNowLabelBounds(
  segment: SegmentProps,
  nowMs: number,
): { left: number; width: number } | null {
  const x = findTimeX(segment, nowMs);
  if (x === null) return null;
  const { textScale, segmentWidth } = segment.layout;
  const width = NOW_LABEL_WIDTH * textScale;
  return { left: clampValue(x - width / 2, 0, segmentWidth - width), width };
}

/** Labels the days that start in the segment, the hours above and below the panels, and now. */
export function SegmentTimeAxis({
  days,
  ...segment
}: SegmentProps & { days: ForecastDay[] }): ReactNode {
  const { run, layout, startIndex, steps } = segment;
  const time = useTimeFormatter(run);
  const nowMs = useNow();
  const colors = useColors();
  const { stepWidth, dayRow, hourRow, footerRow } = layout;
  const nowBounds = findNowLabelBounds(segment, nowMs);
  const overlapsNowLabel = (left: number): boolean =>
    nowBounds !== null &&
    left < nowBounds.left + nowBounds.width &&
    left + HOUR_LABEL_WIDTH * layout.textScale > nowBounds.left;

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
            {!overlapsNowLabel(style.left) && (
              <ChartLabel layout={layout} y={getCenterY(hourRow)} style={style}>
                {hour}
              </ChartLabel>
            )}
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
      {nowBounds && (
        <ChartLabel
          testID="diagram-now"
          layout={layout}
          y={getCenterY(hourRow)}
          color="inverseText"
          style={[styles.nowLabel, nowBounds, { backgroundColor: colors.link }]}
        >
          Now
        </ChartLabel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outlook: { fontWeight: '400' },
  nowLabel: { borderRadius: SPACING.xs, fontWeight: '600', textAlign: 'center' },
});
