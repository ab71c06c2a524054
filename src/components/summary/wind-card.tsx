import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WindCompass } from '@/components/charts/wind-compass';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { ForecastDay } from '@/domain/steps';
import { getWindSummary, type WindSector, type WindSummary } from '@/domain/wind-summary';
import { useSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { COMPASS_POINT_NAMES } from '@/utils/compass';
import { formatQuantity, type UnitSystem } from '@/utils/units';

const COMPASS_SIZE = 184;

function describeSector({ frequencyPct, meanSpeedMs }: WindSector, units: UnitSystem): string[] {
  const frequency = `${formatQuantity('percent', frequencyPct, units)} of the time`;
  return meanSpeedMs === null
    ? [frequency]
    : [frequency, `Mean ${formatQuantity('speed', meanSpeedMs, units)}`];
}

function describeWind(
  summary: WindSummary | null,
  units: UnitSystem,
): { label: string; headline: string; details: string[] } {
  if (!summary) return { label: 'Wind', headline: 'No data', details: [] };
  const { prevailingSector, calmPct } = summary;
  if (!prevailingSector)
    return { label: 'Wind', headline: 'Calm', details: ['Hardly any wind in this period'] };
  const details = describeSector(prevailingSector, units);
  if (calmPct > 0) details.push(`Calm ${formatQuantity('percent', calmPct, units)}`);
  return {
    label: 'Wind mostly from',
    headline: COMPASS_POINT_NAMES[prevailingSector.point],
    details,
  };
}

function SectorTable({ sectors }: { sectors: readonly WindSector[] }): ReactNode {
  const { units } = useSettings();
  const colors = useColors();
  const flexBasis = useIsLargeText() ? '50%' : '25%';
  return (
    <View style={styles.table}>
      {sectors.map((sector) => (
        <View
          key={sector.point}
          accessible
          aria-label={[COMPASS_POINT_NAMES[sector.point], ...describeSector(sector, units)].join(
            ', ',
          )}
          style={[styles.cell, { borderColor: colors.separator, flexBasis }]}
        >
          <AppText variant="secondaryStrong">
            {`${sector.point} ${formatQuantity('percent', sector.frequencyPct, units)}`}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatQuantity('speed', sector.meanSpeedMs, units)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function WindCard({ days }: { days: readonly ForecastDay[] }): ReactNode {
  const { units } = useSettings();
  const isLargeText = useIsLargeText();
  const summary = getWindSummary(days.flatMap((day) => day.steps));
  const { label, headline, details } = describeWind(summary, units);
  return (
    <Card isPadded={false}>
      <View style={styles.overview}>
        {summary && <WindCompass sectors={summary.sectors} size={COMPASS_SIZE} />}
        <View accessible style={isLargeText ? styles.fullWidthTexts : styles.texts}>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="section">{headline}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="secondary" color="secondaryText">
              {detail}
            </AppText>
          ))}
          {summary?.prevailingSector && (
            <AppText variant="caption" color="secondaryText" style={styles.legend}>
              Length shows how often, shade how strong.
            </AppText>
          )}
        </View>
      </View>
      {summary?.prevailingSector && <SectorTable sectors={summary.sectors} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.md,
  },
  texts: { flexBasis: 120, flexGrow: 1 },
  fullWidthTexts: { flexBasis: '100%' },
  legend: { marginTop: SPACING.sm },
  table: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', borderTopWidth: 1, paddingVertical: SPACING.sm },
});
