import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createWindArrowPath } from '@/components/charts/wind-arrow-path';
import { createTrianglePath } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { CHART_COLORS } from '@/constants/chart-colors';
import { CONDITION_COLORS, SPACING } from '@/constants/theme';
import { TEMP_TREND_COLORS } from '@/constants/wind-colors';
import { ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import { TEMP_TREND_LABELS } from '@/domain/step-variables';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import type { DiagramLayout } from './diagram-layout';
import type { MainPanel } from './diagram-panels';
import { LegendItem, SeriesLegendItem, SWATCH_HEIGHT, SWATCH_WIDTH } from './legend-item';

/** Moderate ice has the color of black ice. */
const KEY_CONDITIONS = [
  'dry',
  'wet',
  'frost',
  'slush',
  'snow',
  'localIce',
  'blackIce',
  'unknown',
] as const;
const TEMP_TRENDS = ['cold', 'neutral', 'warm'] as const;
const TRIANGLE_PATH = createTrianglePath(SWATCH_WIDTH / 2, SWATCH_HEIGHT / 2, 12);
const ARROW_PATH =
  createWindArrowPath({ windMs: 10, windDirDeg: 270 }, SWATCH_WIDTH / 2, SWATCH_HEIGHT / 2, 30) ??
  '';

export function MainPanelLegend({
  panel,
  textScale,
}: {
  panel: MainPanel;
  textScale: number;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.section, styles.items]}>
      {[...panel.fields, ...panel.barFields].map((field) => (
        <SeriesLegendItem key={field} field={field} textScale={textScale} />
      ))}
    </View>
  );
}

/** Explains the marks that are not series. */
export function DiagramKey({ layout }: { layout: DiagramLayout }): ReactNode {
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  const { textScale, mainPanel, windArrowRow } = layout;
  const notes = [
    windArrowRow &&
      'Arrows point with the wind and grow with its speed. Their colour compares the air with 24 hours earlier.',
    mainPanel?.barFields.length &&
      'Bars hang from the freezing line, and each mark on their scale is ten times the last.',
  ].filter(Boolean);

  return (
    <View aria-hidden style={styles.section}>
      <View style={styles.items}>
        {KEY_CONDITIONS.map((condition) => (
          <LegendItem
            key={condition}
            label={condition === 'blackIce' ? 'Ice' : ROAD_CONDITION_LABELS[condition]}
            textScale={textScale}
            swatch={{ fill: CONDITION_COLORS[condition] }}
          />
        ))}
        <LegendItem
          label="Alert"
          textScale={textScale}
          swatch={{ d: TRIANGLE_PATH, fill: colors.alert }}
        />
        <LegendItem
          label="Night"
          textScale={textScale}
          swatch={{
            fill: CHART_COLORS[colorScheme].nightFill,
            stroke: CHART_COLORS[colorScheme].gridLine,
          }}
        />
        {windArrowRow &&
          TEMP_TRENDS.map((trend) => {
            const color = TEMP_TREND_COLORS[colorScheme][trend];
            return (
              <LegendItem
                key={trend}
                label={TEMP_TREND_LABELS[trend]}
                textScale={textScale}
                swatch={{ d: ARROW_PATH, stroke: color, strokeLinecap: 'round', strokeWidth: 1.5 }}
              />
            );
          })}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, rowGap: SPACING.sm },
  items: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xxs },
});
