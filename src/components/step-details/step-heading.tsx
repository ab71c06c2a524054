import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertTriangle } from '@/components/ui/alert-triangle';
import { AppText } from '@/components/ui/app-text';
import { ConditionBand } from '@/components/ui/condition-band';
import { Separator } from '@/components/ui/separator';
import { SPACING } from '@/constants/theme';
import { describeAlerts, getStepAlerts } from '@/domain/alerts';
import type { ForecastStep } from '@/domain/forecast';
import { getStepCondition, ROAD_CONDITION_LABELS } from '@/domain/road-condition';
import { hasData } from '@/domain/steps';
import { useSettings } from '@/hooks/use-settings';

export function StepBand({ step, detail }: { step: ForecastStep; detail: string }): ReactNode {
  const { thresholds, airMinus } = useSettings();
  const condition = getStepCondition(step);
  return (
    <ConditionBand
      condition={condition}
      title={ROAD_CONDITION_LABELS[condition]}
      detail={detail}
      isLarge={airMinus}
      hasAlert={getStepAlerts(step, thresholds).length > 0}
    />
  );
}

/** The alerts that StepBand does not name, and what qualifies the values. */
export function StepNotices({
  step,
  isOutlook = false,
}: {
  step: ForecastStep;
  isOutlook?: boolean;
}): ReactNode {
  const settings = useSettings();
  const { airMinus } = settings;
  if (!hasData(step)) {
    return (
      <AppText
        variant={airMinus ? 'body' : 'secondary'}
        color="secondaryText"
        style={styles.padded}
      >
        The weather data doesn’t cover this time, so the road may be slippery.
      </AppText>
    );
  }

  const bandTitle = ROAD_CONDITION_LABELS[getStepCondition(step)];
  const alerts = describeAlerts(step, settings).filter((alert) => alert !== bandTitle);
  const notes = [
    isOutlook && 'Outlook, less certain',
    step.observationAdjusted && 'Adjusted by observation',
  ].filter(Boolean);
  if (alerts.length + notes.length === 0) return null;
  return (
    <>
      <View style={[styles.padded, styles.notices]}>
        {alerts.map((alert) => (
          <View key={alert} accessible aria-label={`Alert: ${alert}`} style={styles.alert}>
            <AlertTriangle />
            <AppText variant={airMinus ? 'value' : 'secondaryStrong'} style={styles.alertText}>
              {alert}
            </AppText>
          </View>
        ))}
        {notes.length > 0 && (
          <AppText variant={airMinus ? 'body' : 'caption'} color="secondaryText">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  notices: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  alert: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  alertText: { flexShrink: 1 },
});
