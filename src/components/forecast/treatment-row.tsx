import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { CONDITION_COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { Hazard } from '@/domain/hazards';
import { ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import { getTreatment } from '@/domain/treatment';
import type { WordingContext } from '@/domain/wording-context';
import { useSettings } from '@/hooks/use-settings';
import { useColors } from '@/hooks/use-theme';
import { formatQuantity } from '@/utils/units';

interface TreatmentRowProps {
  context: WordingContext;
  hazard: Hazard;
}

export function TreatmentRow({ context, hazard }: TreatmentRowProps): ReactNode {
  const colors = useColors();
  const { treatmentLeadHours } = useSettings();
  const { nowMs, time, units } = context;
  const { isDue, action, snowDepth, warnings } = getTreatment(context, hazard, treatmentLeadHours);
  const start =
    hazard.startMs <= nowMs ? 'now' : `from ${time.formatDateTime(hazard.startMs, nowMs)}`;
  const detail =
    snowDepth ?? `road low ${formatQuantity('temperature', hazard.minSurfaceTempC, units)}`;

  return (
    <View accessible testID="treatment-row" style={styles.row}>
      <View style={[styles.marker, { backgroundColor: CONDITION_COLORS[hazard.condition] }]} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isDue ? 'errorText' : 'text'}>
          {action}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {`${ROAD_CONDITION_LABELS[hazard.condition]} ${start} · ${detail}`}
        </AppText>
        {warnings.map((warning) => (
          <View key={warning} style={[styles.warning, { backgroundColor: colors.warningFill }]}>
            <Icon name="error" size={16} />
            <AppText variant="caption" style={styles.warningText}>
              {warning}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  marker: { borderRadius: RADIUS.pill, width: 6 },
  texts: { alignItems: 'flex-start', flex: 1, gap: SPACING.xxs },
  warning: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    flexDirection: 'row',
    gap: 6,
    marginTop: SPACING.xxs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  warningText: { flexShrink: 1 },
});
