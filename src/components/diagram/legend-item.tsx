import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { CHART_COLORS } from '@/constants/chart-colors';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { DiagramVariable } from '@/domain/settings';
import { MEASUREMENTS } from '@/domain/step-variables';
import { useAppColorScheme } from '@/hooks/use-theme';

import { BAR_WIDTH_RATIOS, getSeriesStyle } from './series-styles';

export const SWATCH_WIDTH = 18;
export const SWATCH_HEIGHT = 14;

const BOX_PATH = 'M4 2h10q2 0 2 2v6q0 2-2 2H4q-2 0-2-2V4q0-2 2-2z';
const LINE_PATH = 'M2 7h14';

interface LegendItemProps {
  label: string;
  textScale: number;
  /** The swatch is a box unless this has a path. */
  swatch: PathProps;
}

export function LegendText({
  textScale,
  ...props
}: AppTextProps & { textScale: number }): ReactNode {
  const { fontSize, lineHeight } = TYPOGRAPHY.caption;
  return (
    <AppText
      {...props}
      allowFontScaling={false}
      style={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
    />
  );
}

export function LegendItem({ label, textScale, swatch }: LegendItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
        <Path d={BOX_PATH} {...swatch} />
      </Svg>
      <LegendText textScale={textScale}>{label}</LegendText>
    </View>
  );
}

interface SeriesLegendItemProps {
  field: DiagramVariable;
  textScale: number;
}

export function SeriesLegendItem({ field, textScale }: SeriesLegendItemProps): ReactNode {
  const seriesStyle = getSeriesStyle(field, CHART_COLORS[useAppColorScheme()]);
  return (
    <LegendItem
      label={MEASUREMENTS[field].label}
      textScale={textScale}
      swatch={{ ...seriesStyle, d: field in BAR_WIDTH_RATIOS ? BOX_PATH : LINE_PATH }}
    />
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
