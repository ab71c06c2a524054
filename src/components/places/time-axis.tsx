import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { getSlotStartTimes, type OverviewAxis } from '@/domain/overview-axis';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { CardSegment } from './card-segment';

const SLOT_HOURS = 3;
const MAX_FONT_SCALE = 2;

/** The window width, at font scale 1, from which a label fits every two slots. */
const MIN_DENSE_WIDTH = 310;

/** Each label stands at the start of its slot: the weekday at midnight, and otherwise the hour. */
export function TimeAxis({ startMs, zoneRun, hasForeignZone }: OverviewAxis): ReactNode {
  const colors = useColors();
  const nowMs = useNow();
  const time = useTimeFormatter(zoneRun);
  const { width, fontScale } = useWindowDimensions();
  const slotsPerLabel = width / fontScale >= MIN_DENSE_WIDTH ? 2 : 4;
  const slotTimes = getSlotStartTimes(startMs, nowMs);
  const ticks = slotTimes
    .map((timeMs, index) => ({
      timeMs,
      index,
      slotOfDay: Math.floor(Number(time.formatPattern(timeMs, 'H')) / SLOT_HOURS),
    }))
    .filter(
      ({ index, slotOfDay }) =>
        slotOfDay % slotsPerLabel === 0 && index + slotsPerLabel <= slotTimes.length,
    );

  return (
    <View style={{ backgroundColor: colors.page }}>
      <CardSegment edge="top" style={[styles.header, { backgroundColor: colors.subtleFill }]}>
        {hasForeignZone && (
          <AppText variant="caption" color="secondaryText">
            {`Strips in ${time.formatZone(nowMs)}, hazards in local time`}
          </AppText>
        )}
        <View aria-hidden testID="time-axis" style={styles.axis}>
          <View style={{ flex: ticks[0]?.index }} />
          {ticks.map(({ timeMs, index, slotOfDay }, tickIndex) => (
            <View
              key={timeMs}
              style={{ flex: (ticks[tickIndex + 1]?.index ?? slotTimes.length) - index }}
            >
              <AppText
                variant="caption"
                color={slotOfDay === 0 ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={1}
                style={[
                  styles.label,
                  slotOfDay === 0 && styles.day,
                  { borderColor: colors.switchTrack },
                ]}
              >
                {slotOfDay === 0 ? time.formatPattern(timeMs, 'EEE') : time.formatHour(timeMs)}
              </AppText>
            </View>
          ))}
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  axis: { flexDirection: 'row' },
  label: {
    borderLeftWidth: 1,
    fontSize: 12,
    marginRight: -SPACING.sm,
    paddingBottom: 6,
    paddingLeft: 3,
  },
  day: { fontWeight: '700' },
});
