import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useColors } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { MAX_CHROME_FONT_SCALE } from './scene-text';

/** Keeps the place and the selected time in view once the title has scrolled away. */
export function CompactHeader({
  placeName,
  run,
}: {
  placeName: string;
  run: ForecastRun;
}): ReactNode {
  const { step } = useSelectedStep(run);
  const time = useTimeFormatter(run);
  const colors = useColors();
  const paddingTop = useScreenInsets('tab').top + SPACING.xs;
  return (
    <View
      testID="compact-header"
      style={[
        styles.bar,
        { backgroundColor: colors.page, borderColor: colors.separator, paddingTop },
      ]}
    >
      <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {placeName}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {time.formatStep(step)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomWidth: 1,
    paddingBottom: 6,
    paddingHorizontal: GUTTER,
    position: 'absolute',
    width: '100%',
    zIndex: 1,
  },
});
