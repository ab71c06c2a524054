import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FieldError } from './field-error';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Keeps the label for screen readers only, where a row title already shows it. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.link : colors.controlOutline;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.errorText : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  input: {
    flex: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: 48,
    minWidth: 0,
    padding: SPACING.md,
  },
});
