import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { isOutlook } from '@/domain/outlook';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

/** A sticky header must leave most of a small screen to the list. */
const MAX_FONT_SCALE = 1.3;

export function DayHeader({ run, startMs }: { run: ForecastRun; startMs: number }): ReactNode {
  const time = useTimeFormatter(run);
  const nowMs = useNow();
  const colors = useColors();
  return (
    <View accessible role="heading" style={[styles.header, { backgroundColor: colors.page }]}>
      <AppText variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {time.formatDay(startMs, nowMs)}
      </AppText>
      <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isOutlook(run, startMs)
          ? 'Outlook, less certain'
          : time.formatPattern(startMs, 'EEEE d MMMM')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    // Covers the shadows of the cards that scroll beneath it.
    marginHorizontal: -GUTTER,
    paddingBottom: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
  },
});
