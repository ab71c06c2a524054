import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { ConditionStrip } from '@/components/ui/condition-strip';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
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

/** On a narrower screen the temperatures move down beside the strip. */
const MIN_SINGLE_LINE_WIDTH = 385;
const TEMPERATURES_WIDTH = 78;
const AIR_MINUS_TEXT_SCALE = TYPOGRAPHY.value.fontSize / TYPOGRAPHY.secondary.fontSize;

/** One day's road temperatures and worst condition. Pressing it selects the step that it names. */
export function DayRow({ context, day, onSelect }: DayRowProps): ReactNode {
  const { nowMs, time, units, thresholds } = context;
  const { selectStep } = useStepActions();
  const { airMinus } = useSettings();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * (airMinus ? AIR_MINUS_TEXT_SCALE : 1);
  const isNarrow = width < MIN_SINGLE_LINE_WIDTH * textScale;
  const { label, keyStep, alerts, roadHighC, roadLowC } = getDayOverview(day, thresholds);
  const name = time.formatDay(day.startMs, nowMs);
  const [high, low] = [formatDegrees(roadHighC, units), formatDegrees(roadLowC, units)];
  const description = [
    `${name}: ${label}`,
    roadHighC !== null && `Road high ${high}, low ${low}`,
    alerts.length > 0 && `Alerts: ${alerts.map((type) => ALERT_LABELS[type]).join(', ')}`,
  ];
  const temperatures = roadHighC !== null && (
    <AppText
      variant={airMinus ? 'value' : 'secondaryStrong'}
      style={isNarrow && { minWidth: TEMPERATURES_WIDTH * textScale }}
    >
      {high}
      <AppText variant={airMinus ? 'value' : 'secondary'} color="secondaryText">
        {` / ${low}`}
      </AppText>
    </AppText>
  );

  return (
    <Touchable
      aria-label={description.filter(Boolean).join('. ')}
      style={styles.row}
      onPress={() => {
        selectStep(keyStep);
        onSelect();
      }}
    >
      <View style={styles.line}>
        <AppText variant={airMinus ? 'section' : 'rowTitle'} style={styles.name}>
          {name}
        </AppText>
        {!isNarrow && temperatures}
        <View style={styles.condition}>
          {alerts.length > 0 && <AlertTriangle />}
          <AppText variant={airMinus ? 'bodyStrong' : 'label'} style={styles.label}>
            {label}
          </AppText>
          <Icon name="chevronRight" size={14} color={colors.secondaryText} />
        </View>
      </View>
      <View style={styles.line}>
        {isNarrow && temperatures}
        <View style={styles.strip}>
          <ConditionStrip conditions={day.steps.map(getStepCondition)} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingBottom: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: 10 },
  line: { alignItems: 'center', columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: 96, paddingRight: SPACING.xs },
  condition: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    marginLeft: 'auto',
  },
  label: { flexShrink: 1 },
  strip: { flexBasis: 100, flexGrow: 1 },
});
