import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { ConditionStrip } from '@/components/ui/condition-strip';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { ALERT_LABELS } from '@/domain/alerts';
import { getDayOverview } from '@/domain/day-status';
import { getStepCondition } from '@/domain/road-condition';
import type { ForecastDay } from '@/domain/steps';
import type { WordingContext } from '@/domain/wording-context';
import { useSettings } from '@/hooks/use-settings';
import { useStepActions } from '@/hooks/use-step-selection';
import { useColors } from '@/hooks/use-theme';
import { formatDegrees } from '@/utils/units';

interface DayRowProps {
  context: WordingContext;
  day: ForecastDay;
  onSelect: () => void;
}

/** One day's road temperatures and worst condition. Pressing it selects the step that it names. */
export function DayRow({ context, day, onSelect }: DayRowProps): ReactNode {
  const { nowMs, time, units, thresholds } = context;
  const { selectStep } = useStepActions();
  const { airMinus } = useSettings();
  const colors = useColors();
  const { label, keyStep, alerts, roadHighC, roadLowC } = getDayOverview(day, thresholds);
  const name = time.formatDay(day.startMs, nowMs);
  const [high, low] = [formatDegrees(roadHighC, units), formatDegrees(roadLowC, units)];
  const description = [
    `${name}: ${label}`,
    roadHighC !== null && `Road high ${high}, low ${low}`,
    alerts.length > 0 && `Alerts: ${alerts.map((type) => ALERT_LABELS[type]).join(', ')}`,
  ];

  return (
    <Touchable
      aria-label={description.filter(Boolean).join('. ')}
      style={styles.row}
      onPress={() => {
        selectStep(keyStep);
        onSelect();
      }}
    >
      <View style={styles.texts}>
        <AppText variant={airMinus ? 'section' : 'rowTitle'} style={styles.name}>
          {name}
        </AppText>
        {roadHighC !== null && (
          <AppText variant={airMinus ? 'value' : 'secondaryStrong'}>
            {high}
            <AppText variant={airMinus ? 'value' : 'secondary'} color="secondaryText">
              {` / ${low}`}
            </AppText>
          </AppText>
        )}
        <View style={styles.condition}>
          {alerts.length > 0 && <AlertTriangle />}
          <AppText variant={airMinus ? 'bodyStrong' : 'label'} style={styles.label}>
            {label}
          </AppText>
          <Icon name="chevronRight" size={14} color={colors.secondaryText} />
        </View>
      </View>
      <ConditionStrip conditions={day.steps.map(getStepCondition)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingBottom: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: 10 },
  texts: { alignItems: 'center', columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: 96, paddingRight: SPACING.xs },
  condition: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    marginLeft: 'auto',
  },
  label: { flexShrink: 1 },
});
