import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Button, IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACING } from '@/constants/theme';
import type { TripLeg } from '@/domain/trip';
import { durationSchema, formatDuration, stepDuration } from '@/domain/trip-duration';
import { useColors } from '@/hooks/use-theme';

const formSchema = z.object({ duration: durationSchema });

interface LegDurationFormProps {
  leg: TripLeg;
  /** Null restores the estimate. */
  onChange: (durationMinutes: number | null) => void;
  onClose: () => void;
}

/**
 * Saves at each keystroke, so leaving the screen loses nothing. Invalid text restores the duration
 * from before the form opened, so a valid prefix of it does not stay saved.
 */
export function LegDurationForm({ leg, onChange, onClose }: LegDurationFormProps): ReactNode {
  const colors = useColors();
  const [initialMinutes] = useState(leg.isEdited ? leg.durationMinutes : null);
  const { control, handleSubmit } = useForm({
    defaultValues: { duration: formatDuration(leg.durationMinutes) },
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
  });
  const { field, fieldState } = useController({ control, name: 'duration' });
  const submitForm = (): void => void handleSubmit(onClose)();

  function changeText(text: string): void {
    field.onChange(text);
    onChange(durationSchema.safeParse(text).data ?? initialMinutes);
  }

  function renderStepButton(direction: 1 | -1): ReactNode {
    return (
      <IconButton
        icon={direction > 0 ? 'add' : 'remove'}
        label={direction > 0 ? 'Longer driving time' : 'Shorter driving time'}
        isOutlined={false}
        onPress={() => changeText(formatDuration(stepDuration(leg.durationMinutes, direction)))}
      />
    );
  }

  return (
    <View style={[styles.form, { backgroundColor: colors.subtleFill }]}>
      <TextField
        label={`Time to ${leg.to.name}`}
        hint={`Include breaks. The estimate, ${formatDuration(leg.estimatedMinutes)}, comes from the straight-line distance.`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation' })}
        returnKeyType="done"
        maxLength={30}
        selectTextOnFocus
        value={field.value}
        error={fieldState.error?.message}
        leading={renderStepButton(-1)}
        trailing={renderStepButton(1)}
        style={styles.input}
        onChangeText={changeText}
        onBlur={() => field.onBlur()}
        onSubmitEditing={submitForm}
      />
      <View style={styles.actions}>
        <Button
          label="Use estimate"
          style={styles.action}
          onPress={() => {
            onChange(null);
            onClose();
          }}
        />
        <Button variant="primary" label="Done" style={styles.action} onPress={submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    borderRadius: RADIUS.card,
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
  },
  input: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
