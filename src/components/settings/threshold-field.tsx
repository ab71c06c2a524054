import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { NumberField } from '@/components/ui/number-field';
import {
  createQuantitySchema,
  formatQuantityInput,
  type QuantityLimits,
} from '@/utils/quantity-input';
import { getUnit, type UnitSystem } from '@/utils/units';

/** Keeps an error from flashing for a prefix of a valid value, such as the 0 of 0.5. */
const ERROR_DELAY_MS = 600;

interface ThresholdFieldProps {
  label: string;
  limits: QuantityLimits;
  /** The text is converted once, at mount: remount the field when `units` changes. */
  units: UnitSystem;
  metricValue: number;
  onSave: (metricValue: number) => void;
}

/**
 * Saves at each keystroke, because the iOS decimal keypad has no return key. Invalid text restores the
 * value from before the edit, so typing 150 does not leave its prefix 15 saved.
 */
export function ThresholdField({
  label,
  limits,
  units,
  metricValue,
  onSave,
}: ThresholdFieldProps): ReactNode {
  const [valueBeforeEdit, setValueBeforeEdit] = useState(metricValue);
  const savedText = formatQuantityInput(limits.quantity, metricValue, units);
  const unit = getUnit(limits.quantity, units).label;
  const thresholdSchema = createQuantitySchema(limits, units).pipe(z.number('Enter a value.'));
  const { control } = useForm({
    defaultValues: { threshold: savedText },
    resolver: zodResolver(z.object({ threshold: thresholdSchema })),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
  const { field, fieldState } = useController({ control, name: 'threshold' });
  const errorMessage = fieldState.error?.message;

  return (
    <NumberField
      label={label}
      isLabelHidden
      selectTextOnFocus
      unit={unit}
      value={field.value}
      error={errorMessage && `${errorMessage} The alert stays at ${savedText} ${unit}.`}
      onChangeText={(text) => {
        field.onChange(text);
        onSave(thresholdSchema.safeParse(text).data ?? valueBeforeEdit);
      }}
      onBlur={() => {
        field.onBlur();
        setValueBeforeEdit(metricValue);
      }}
    />
  );
}
