import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { DIAGRAM_VARIABLES, type DiagramVariable } from '@/domain/settings';
import { GROUND_VARIABLES, MEASUREMENTS } from '@/domain/step-variables';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

/** Replaces the labels that are clear only beside a value. */
const FULL_LABELS: Partial<Record<DiagramVariable, string>> = {
  surfaceTempC: 'Road temperature',
  airTempC: 'Air temperature',
  surfaceWaterMm: 'Surface water',
};

const GROUND_FIELDS = new Set(GROUND_VARIABLES.map((variable) => variable.field));
const VARIABLE_GROUPS = [
  { label: 'Ground', fields: DIAGRAM_VARIABLES.filter((field) => GROUND_FIELDS.has(field)) },
  { label: 'Air', fields: DIAGRAM_VARIABLES.filter((field) => !GROUND_FIELDS.has(field)) },
];

function VariableCheckbox({ field }: { field: DiagramVariable }): ReactNode {
  const { diagramVars } = useSettings();
  const updateSettings = useUpdateSettings();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isChecked = diagramVars.includes(field);
  const label = FULL_LABELS[field] ?? MEASUREMENTS[field].label;

  function toggleVariable(): void {
    const otherFields = diagramVars.filter((enabledField) => enabledField !== field);
    updateSettings({ diagramVars: isChecked ? otherFields : [...otherFields, field] });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.checkbox, { width: isLargeText ? '100%' : '50%' }]}
      onPress={toggleVariable}
    >
      <Icon
        name={isChecked ? 'checkboxOn' : 'checkboxOff'}
        size={24}
        color={isChecked ? colors.link : colors.secondaryText}
      />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function DiagramVariableSettings({ title }: { title?: string }): ReactNode {
  const { airMinus } = useSettings();
  return (
    <ListGroup
      title={title}
      footer={
        airMinus
          ? 'Air- is on, so of the air variables the 16-day diagram shows only the temperature.'
          : 'The curves and bars of the 16-day diagram.'
      }
    >
      {VARIABLE_GROUPS.map(({ label, fields }) => (
        <View key={label} style={styles.group}>
          <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
            {label}
          </AppText>
          {fields.map((field) => (
            <VariableCheckbox key={field} field={field} />
          ))}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.md,
  },
  heading: { width: '100%' },
  checkbox: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
