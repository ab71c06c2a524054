import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { MAX_NOTE_LENGTH, MEASUREMENT_LIMITS, type Measurement } from '@/domain/observation-form';
import { useSettings } from '@/hooks/use-settings';
import { useIsLargeText } from '@/hooks/use-theme';
import { getTextFieldProps } from '@/utils/form-fields';
import { countCharacters } from '@/utils/text';
import { getUnit } from '@/utils/units';

import type { ObservationControl } from './use-observation-form';

interface MeasurementFieldProps {
  control: ObservationControl;
  name: Measurement;
  label: string;
}

function MeasurementField({ control, name, label }: MeasurementFieldProps): ReactNode {
  const { units } = useSettings();
  const fieldProps = getTextFieldProps(useController({ control, name }));
  const { quantity, min } = MEASUREMENT_LIMITS[name];
  return (
    <NumberField
      {...fieldProps}
      label={label}
      unit={getUnit(quantity, units).label}
      isSigned={min < 0}
    />
  );
}

function NoteField({ control }: { control: ObservationControl }): ReactNode {
  const { value, error, ...fieldProps } = getTextFieldProps(
    useController({ control, name: 'note' }),
  );
  const length = countCharacters(value.trim());
  const lengthText = `${length} of ${MAX_NOTE_LENGTH} characters`;
  return (
    <TextField
      {...fieldProps}
      value={value}
      label="Note"
      placeholder="Such as “Only on the bridge”"
      hint={lengthText}
      error={length > MAX_NOTE_LENGTH ? `The note is too long: ${lengthText}.` : error}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={styles.note}
    />
  );
}

export function OptionalFields({ control }: { control: ObservationControl }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Section title="Details" caption="Optional">
      <View style={styles.fields}>
        <View style={isLargeText ? styles.fullWidth : styles.temperature}>
          <MeasurementField control={control} name="surfaceTempC" label="Road temperature" />
        </View>
        <View style={styles.depth}>
          <MeasurementField control={control} name="snowDepthCm" label="Snow depth" />
        </View>
        <View style={styles.fullWidth}>
          <NoteField control={control} />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  temperature: { flexBasis: 160, flexGrow: 1 },
  depth: { flexBasis: 110, flexGrow: 1 },
  fullWidth: { width: '100%' },
  note: { minHeight: 92, textAlignVertical: 'top' },
});
