import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { toggleSign } from '@/utils/numbers';

import { AppText } from './app-text';
import { TextField, type TextFieldProps } from './text-field';
import { Touchable } from './touchable';

interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  unit: string;
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  isSigned?: boolean;
}

export function NumberField({ unit, isSigned = false, ...props }: NumberFieldProps): ReactNode {
  const colors = useColors();
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      accessibilityHint={`In ${unit}`}
      {...props}
      leading={
        isSigned && (
          <Touchable
            aria-label={`Change sign of ${props.label}`}
            style={[styles.sign, { backgroundColor: colors.subtleFill }]}
            onPress={() => props.onChangeText(toggleSign(props.value))}
          >
            <AppText variant="bodyStrong">+/−</AppText>
          </Touchable>
        )
      }
      trailing={
        <AppText color="secondaryText" style={styles.unit}>
          {unit}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  unit: { paddingRight: SPACING.md },
});
