import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CONDITION_COLORS, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import type { Departure } from '@/domain/trip-rating';
import { getSafestLabel } from '@/domain/trip-wording';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { clampValue } from '@/utils/numbers';

/** The labels have fixed positions, so they stop growing at this font scale. */
const MAX_LABEL_SCALE = 1.6;
const MARKER_WIDTH = 80;
const TICK_LABEL_WIDTH = 40;
const MIN_TICK_SPACING = 28;

interface LabelRowProps {
  getX: (timeMs: number) => number;
  width: number;
}

function useLabelScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
}

/** The row above the bars. It keeps its height without a `departure`. */
export function SafestMarker({
  departure,
  getX,
  width,
}: LabelRowProps & { departure: Departure | undefined }): ReactNode {
  const labelScale = useLabelScale();
  const height = TYPOGRAPHY.caption.lineHeight * labelScale + SPACING.xs;
  if (!departure) return <View style={{ height }} />;

  const markerWidth = MARKER_WIDTH * labelScale;
  const centeredLeft = getX(departure.timeMs) - markerWidth / 2;
  const markerStyle = {
    backgroundColor: CONDITION_COLORS[departure.worstArrival.condition],
    height,
    left: clampValue(centeredLeft, -SPACING.md, width - markerWidth + SPACING.md),
    width: markerWidth,
  };
  return (
    <View style={[styles.marker, markerStyle]}>
      <AppText
        variant="caption"
        color="conditionText"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.bold}
      >
        {getSafestLabel(departure)}
      </AppText>
    </View>
  );
}

/** The hours at the first stop, with the weekday at each midnight. */
export function StripAxis({
  originRun,
  timesMs,
  getX,
  width,
}: LabelRowProps & { originRun: ForecastRun | null; timesMs: readonly number[] }): ReactNode {
  const time = useTimeFormatter(originRun);
  const labelScale = useLabelScale();
  const labelWidth = TICK_LABEL_WIDTH * labelScale;
  const tickHours = (6 * width) / timesMs.length >= MIN_TICK_SPACING * labelScale ? 6 : 12;
  // The first time is now, which is not a whole hour.
  const ticks = timesMs
    .slice(1)
    .map((timeMs) => ({ timeMs, hour: Number(time.formatPattern(timeMs, 'H')) }))
    .filter(({ hour }) => hour % tickHours === 0);

  return (
    <View style={{ height: TYPOGRAPHY.caption.lineHeight * labelScale }}>
      {ticks.map(({ timeMs, hour }) => (
        <AppText
          key={timeMs}
          variant="caption"
          color={hour === 0 ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[
            styles.tick,
            hour === 0 && styles.bold,
            { left: getX(timeMs) - labelWidth / 2, width: labelWidth },
          ]}
        >
          {hour === 0 ? time.formatPattern(timeMs, 'EEE') : time.formatHour(timeMs)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', borderRadius: RADIUS.chip, justifyContent: 'center' },
  tick: { position: 'absolute', textAlign: 'center' },
  bold: { fontWeight: '700' },
});
