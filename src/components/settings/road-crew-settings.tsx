import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { TREATMENT_LEAD_HOURS } from '@/domain/settings';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

export function RoadCrewSettings(): ReactNode {
  const { roadCrewTools, treatmentLeadHours } = useSettings();
  const updateSettings = useUpdateSettings();
  const { min, max, increment } = TREATMENT_LEAD_HOURS;
  const leadTime = `${treatmentLeadHours} h`;

  return (
    <ListGroup
      title="Road crews"
      footer="The time to treat by is a hazard’s start minus the lead time."
    >
      <SwitchRow
        title="Road crew tools"
        subtitle="Shows when to treat the road before each hazard."
        value={roadCrewTools}
        onChange={(isEnabled) => updateSettings({ roadCrewTools: isEnabled })}
      />
      <View style={styles.row}>
        <AppText>Lead time</AppText>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label="Shorter lead time"
            aria-valuetext={leadTime}
            disabled={treatmentLeadHours <= min}
            onPress={() => updateSettings({ treatmentLeadHours: treatmentLeadHours - increment })}
          />
          <AppText variant="value" style={styles.value}>
            {leadTime}
          </AppText>
          <IconButton
            icon="add"
            label="Longer lead time"
            aria-valuetext={leadTime}
            disabled={treatmentLeadHours >= max}
            onPress={() => updateSettings({ treatmentLeadHours: treatmentLeadHours + increment })}
          />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stepper: { alignItems: 'center', flexDirection: 'row' },
  value: { minWidth: 68, paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
