import type { ViewProps } from 'react-native';

import { describeAlerts } from '@/domain/alerts';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { getStepCondition, ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import type { Settings } from '@/domain/settings';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep, useStepActions } from '@/hooks/use-step-selection';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import { formatQuantity } from '@/utils/units';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function describeStep(step: ForecastStep, settings: Settings): string {
  const sentences = [ROAD_CONDITION_LABELS[getStepCondition(step)]];
  if (step.surfaceTempC !== null)
    sentences.push(`Road ${formatQuantity('temperature', step.surfaceTempC, settings.units)}`);
  const alerts = describeAlerts(step, settings);
  if (alerts.length > 0) sentences.push(`Alerts: ${alerts.join(', ')}`);
  return sentences.join('. ');
}

/**
 * Returns the props that make a View one adjustable control for screen readers. It announces the
 * selected step, and a swipe up or down moves one step. The caller re-renders at each selection.
 */
export function useAdjustableChart(run: ForecastRun, label: string): ViewProps {
  const { index, step } = useSelectedStep(run);
  const { selectStep } = useStepActions();
  const settings = useSettings();
  const time = useTimeFormatter(run);

  return {
    accessible: true,
    // On iOS only `accessibilityRole` sets the adjustable trait; `role="slider"` does not.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': `${time.formatStep(step)}. ${describeStep(step, settings)}`,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const nextStep = run.steps[index + (nativeEvent.actionName === 'increment' ? 1 : -1)];
      if (nextStep) selectStep(nextStep);
    },
  };
}
