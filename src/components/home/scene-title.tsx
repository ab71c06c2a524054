import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep } from '@/hooks/use-step-selection';
import { useIsLargeText } from '@/hooks/use-theme';
import { useTimeFormatter } from '@/hooks/use-time-formatter';

import { useContentWidth } from './content-column';
import { fitHeadingVariant } from './heading-variant';
import { SceneText } from './scene-text';
import { WIND_DIAL_WIDTH, WindDial } from './wind-dial';

/** The height where neither line wraps. */
export const TITLE_HEIGHT = 68;

/** The place, the selected time and its wind. */
export function SceneTitle({ placeName, run }: { placeName: string; run: ForecastRun }): ReactNode {
  const { step } = useSelectedStep(run);
  const { airMinus, units } = useSettings();
  const isLargeText = useIsLargeText();
  const time = useTimeFormatter(run);
  const textWidth = useContentWidth() - WIND_DIAL_WIDTH;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.name}>
          <SceneText
            testID="place-name"
            role="heading"
            variant={fitHeadingVariant(placeName, textWidth)}
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {placeName}
          </SceneText>
        </View>
        <SceneText
          testID="step-label"
          variant={airMinus && !isLargeText ? 'value' : 'secondaryStrong'}
        >
          {time.formatStep(step)}
        </SceneText>
      </View>
      {!airMinus && step.windMs !== null && <WindDial step={step} units={units} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, minHeight: TITLE_HEIGHT },
  texts: { flex: 1 },
  name: { justifyContent: 'center', minHeight: TYPOGRAPHY.headline.lineHeight },
});
