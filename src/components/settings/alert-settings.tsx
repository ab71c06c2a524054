import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import {
  ALERT_LABELS,
  EDITABLE_ALERT_TYPES,
  THRESHOLD_LIMITS,
  type AlertThresholds,
  type EditableAlertType,
} from '@/domain/alerts';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { ThresholdField } from './threshold-field';

const THRESHOLD_TEXTS: Record<EditableAlertType, { fieldLabel: string; rule: string }> = {
  newSnow: { fieldLabel: 'New snow threshold', rule: 'New snow in 3 hours of at least' },
  surfaceWater: { fieldLabel: 'Surface water threshold', rule: 'Surface water of at least' },
  gust: { fieldLabel: 'Gust threshold', rule: 'Gusts of at least' },
  lowVisibility: { fieldLabel: 'Visibility threshold', rule: 'Visibility of at most' },
};

function EditableAlertRow({ type }: { type: EditableAlertType }): ReactNode {
  const { thresholds, units } = useSettings();
  const updateSettings = useUpdateSettings();
  const { value, enabled } = thresholds[type];
  const { fieldLabel, rule } = THRESHOLD_TEXTS[type];

  function saveThreshold(threshold: AlertThresholds[EditableAlertType]): void {
    updateSettings({ thresholds: { ...thresholds, [type]: threshold } });
  }

  return (
    <View>
      <SwitchRow
        title={ALERT_LABELS[type]}
        subtitle={enabled ? rule : 'Off'}
        value={enabled}
        onChange={(isEnabled) => saveThreshold({ value, enabled: isEnabled })}
      />
      {enabled && (
        <View style={styles.field}>
          <ThresholdField
            key={units}
            label={fieldLabel}
            limits={THRESHOLD_LIMITS[type]}
            units={units}
            metricValue={value}
            onSave={(metricValue) => saveThreshold({ value: metricValue, enabled })}
          />
        </View>
      )}
    </View>
  );
}

export function AlertSettings(): ReactNode {
  return (
    <ListGroup title="Alerts" footer="A red triangle marks each time step with an alert.">
      <SwitchRow title={ALERT_LABELS.ice} subtitle="Always on" value />
      <SwitchRow title={ALERT_LABELS.frost} subtitle="Always on" value />
      {EDITABLE_ALERT_TYPES.map((type) => (
        <EditableAlertRow key={type} type={type} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
