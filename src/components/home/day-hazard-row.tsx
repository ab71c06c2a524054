import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { getDayHazard } from '@/domain/day-status';
import type { ForecastStep } from '@/domain/forecast';
import { getStepCondition, isSlippery } from '@/domain/road-condition';
import type { SlipperyPeriod } from '@/domain/slippery-periods';
import { groupStepsByDay } from '@/domain/steps';
import type { WordingContext } from '@/domain/wording-context';
import { useSettings } from '@/hooks/use-settings';
import { useStepActions } from '@/hooks/use-step-selection';
import { useColors } from '@/hooks/use-theme';

interface DayHazardRowProps {
  context: WordingContext;
  periods: readonly SlipperyPeriod[];
  step: ForecastStep;
}

/** The worst hazard on the day of `step`. Pressing a hazard selects its step. */
export function DayHazardRow({ context, periods, step }: DayHazardRowProps): ReactNode {
  const colors = useColors();
  const { airMinus } = useSettings();
  const { selectStep } = useStepActions();
  const day = groupStepsByDay(context.run).find(({ steps }) => steps.includes(step));
  if (!day) return null;

  const { worstStep, title, detail } = getDayHazard(context, periods, day);
  const rowStyle = [styles.row, { borderColor: colors.separator }];
  const texts = (
    <View style={styles.texts}>
      <AppText variant={airMinus ? 'value' : 'secondaryStrong'}>{title}</AppText>
      <AppText variant={airMinus ? 'body' : 'caption'} color="secondaryText">
        {detail}
      </AppText>
    </View>
  );
  if (!isSlippery(getStepCondition(worstStep))) return <View style={rowStyle}>{texts}</View>;
  return (
    <Touchable
      aria-label={`${title}. ${detail}`}
      style={[rowStyle, { backgroundColor: colors.warningFill }]}
      onPress={() => selectStep(worstStep)}
    >
      {worstStep.alerts.length > 0 ? <AlertTriangle size={18} /> : <Icon name="snow" size={18} />}
      {texts}
      <Icon name="chevronRight" size={16} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
