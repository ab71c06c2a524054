import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoadThumbnail } from '@/components/scene/road-thumbnail';
import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { CONDITION_COLORS, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { describeAlerts, getPeakWindMs } from '@/domain/alerts';
import type { ForecastStep } from '@/domain/forecast';
import { getLightPhase, getSolarElevationDeg } from '@/domain/sun';
import type { Arrival } from '@/domain/trip-rating';
import { describeArrivalData, getArrivalLabel } from '@/domain/trip-wording';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { formatQuantity } from '@/utils/units';

import { MARKER_COLUMN_WIDTH, TimelineRow } from './timeline-row';

interface ArrivalRowProps {
  arrival: Arrival;
  isLast: boolean;
  showsZone: boolean;
}

function StepMetrics({ step }: { step: ForecastStep }): ReactNode {
  const { units } = useSettings();
  const metrics = [
    { label: 'Road', value: formatQuantity('temperature', step.surfaceTempC, units) },
    { label: 'Gusts', value: formatQuantity('speed', getPeakWindMs(step), units) },
    { label: 'Visibility', value: formatQuantity('visibility', step.visibilityM, units) },
  ];
  return (
    <View style={styles.metrics}>
      {metrics.map(({ label, value }) => (
        <View key={label} style={styles.metric}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="secondaryStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

/** One stop at its local arrival time. */
export function ArrivalRow({ arrival, isLast, showsZone }: ArrivalRowProps): ReactNode {
  const { stop, step, timeMs, condition } = arrival;
  const colors = useColors();
  const settings = useSettings();
  const nowMs = useNow();
  const time = useTimeFormatter(stop.run);
  const isLargeText = useIsLargeText();
  const label = getArrivalLabel(arrival);
  const alerts = step ? describeAlerts(step, settings) : [];
  const dataNote = describeArrivalData(arrival, nowMs);
  // Without a run the stop's zone is unknown, so its time is in the phone's zone and says so.
  const zoneSuffix = showsZone || !stop.run ? ` ${time.formatZone(timeMs)}` : '';

  return (
    <TimelineRow
      accessible
      testID="trip-stop"
      hasConnector={!isLast}
      marker={
        <RoadThumbnail
          condition={condition}
          isNight={getLightPhase(getSolarElevationDeg(timeMs, stop)) === 'night'}
          style={[styles.thumbnail, { borderColor: colors.controlOutline }]}
        />
      }
    >
      <View style={!isLargeText && styles.heading}>
        <AppText variant="rowTitle" style={styles.shrinking}>
          {stop.name}
        </AppText>
        <AppText variant="value">{time.formatClock(timeMs)}</AppText>
      </View>
      <View style={styles.status}>
        <View style={[styles.chip, { backgroundColor: CONDITION_COLORS[condition] }]}>
          {alerts.includes(label) && <AlertTriangle size={14} />}
          <AppText variant="label" color="conditionText" style={styles.shrinking}>
            {label}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {`${time.formatDay(timeMs, nowMs)}${zoneSuffix}`}
        </AppText>
      </View>
      {step && <StepMetrics step={step} />}
      {stop.isLoading && <Skeleton height={37} />}
      {alerts
        .filter((alert) => alert !== label)
        .map((alert) => (
          <View key={alert} style={styles.alert}>
            <AlertTriangle />
            <AppText variant="secondaryStrong" color="errorText" style={styles.shrinking}>
              {alert}
            </AppText>
          </View>
        ))}
      {dataNote ? (
        <AppText variant="caption" color="secondaryText">
          {dataNote}
        </AppText>
      ) : null}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH,
    height: 72,
    width: MARKER_COLUMN_WIDTH,
  },
  heading: { flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  status: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xxs,
  },
  metrics: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  metric: { flexGrow: 1, minWidth: '30%' },
  alert: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
