import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_COLORS } from '@/constants/chart-colors';
import { OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';

import { ChartLabel } from './chart-label';
import type { DiagramLayout } from './diagram-layout';
import type { Band, MainPanel, Panel } from './diagram-panels';
import { LegendText, SeriesLegendItem } from './legend-item';

interface LayoutProps {
  layout: DiagramLayout;
}

function BandFill({
  layout,
  top,
  bottom,
  color,
}: LayoutProps & Band & { color: string }): ReactNode {
  return (
    <View
      style={[
        styles.band,
        { backgroundColor: color, height: bottom - top, left: layout.axisWidth, top },
      ]}
    />
  );
}

/** The line at a metric zero is emphasised: freezing in the main panel, else the baseline. */
function PanelAxis({ layout, panel }: LayoutProps & { panel: Panel }): ReactNode {
  const colors = useColors();
  const { gridLine } = CHART_COLORS[useAppColorScheme()];
  const zeroY = panel.getY(0);
  return (
    <>
      {panel.ticks.map(({ y }) => (
        <BandFill
          key={y}
          layout={layout}
          top={y - 0.5}
          bottom={y + 0.5}
          color={y === zeroY ? colors.switchTrack : gridLine}
        />
      ))}
      {panel.ticks.map(({ y, label }) => (
        <ChartLabel
          key={label}
          layout={layout}
          y={y}
          isStrong={y === layout.mainPanel?.freezingY}
          style={[styles.tickLabel, { width: layout.axisWidth - SPACING.xs }]}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}

/** The fixed layer behind the segments: zones, grid, left axes and panel titles. */
export function DiagramAxes({ layout }: LayoutProps): ReactNode {
  const colors = useColors();
  const { airFill, groundFill } = CHART_COLORS[useAppColorScheme()];
  const { mainPanel, panels, alertRow, markScale } = layout;

  return (
    <View aria-hidden testID="diagram-axes" style={styles.layer}>
      {mainPanel && (
        <>
          <BandFill
            layout={layout}
            top={alertRow.top}
            bottom={mainPanel.freezingY}
            color={airFill}
          />
          <BandFill
            layout={layout}
            top={mainPanel.freezingY}
            bottom={mainPanel.bottom}
            color={groundFill}
          />
          <PanelAxis layout={layout} panel={mainPanel} />
          <BandFill
            layout={layout}
            top={mainPanel.freezingY - OUTLINE_WIDTH}
            bottom={mainPanel.freezingY}
            color={colors.text}
          />
        </>
      )}
      {panels.map((panel) => (
        <PanelAxis key={panel.top} layout={layout} panel={panel} />
      ))}
      {panels.map(({ titleRow: { top, bottom }, fields, unit }) => (
        <View key={top} style={[styles.title, { top, height: bottom - top }]}>
          {fields.map((field) => (
            <SeriesLegendItem key={field} field={field} textScale={markScale} />
          ))}
          <LegendText textScale={markScale} color="secondaryText">
            {unit}
          </LegendText>
        </View>
      ))}
    </View>
  );
}

/** The fixed labels in front of the segments: zone names and the scale of the hanging bars. */
export function MainPanelLabels({ layout, panel }: LayoutProps & { panel: MainPanel }): ReactNode {
  const colors = useColors();
  const zoneStyle = [styles.zoneLabel, { left: layout.axisWidth + SPACING.xs }];
  const zoneInset = layout.lineHeight * 0.7;
  return (
    <View aria-hidden testID="diagram-amount-axis" style={styles.layer}>
      <ChartLabel layout={layout} y={panel.top + zoneInset} style={zoneStyle}>
        AIR
      </ChartLabel>
      <ChartLabel layout={layout} y={panel.bottom - zoneInset} style={zoneStyle}>
        GROUND
      </ChartLabel>
      {panel.amountTicks.map(({ y, label }) => (
        <ChartLabel
          key={label}
          layout={layout}
          y={y}
          color="text"
          style={[styles.amountLabel, { backgroundColor: colors.card }]}
        >
          {label}
        </ChartLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  band: { position: 'absolute', right: 0 },
  tickLabel: { left: 0, textAlign: 'right' },
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    left: SPACING.md,
    position: 'absolute',
  },
  zoneLabel: { fontWeight: '700', letterSpacing: 0.7 },
  amountLabel: {
    borderBottomLeftRadius: SPACING.xs,
    borderTopLeftRadius: SPACING.xs,
    opacity: 0.85,
    paddingHorizontal: 3,
    right: 0,
  },
});
