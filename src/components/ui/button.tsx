import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACING,
  type ThemeColors,
} from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ColorRole = keyof ThemeColors;
type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorRole; fill?: ColorRole; outline?: ColorRole }
> = {
  primary: { text: 'inverseText', fill: 'text', outline: 'text' },
  secondary: { text: 'text', fill: 'card', outline: 'controlOutline' },
  destructive: { text: 'errorText', fill: 'card', outline: 'errorText' },
  link: { text: 'link' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, fill, outline } = VARIANT_COLORS[variant];
  const shapeStyle =
    fill && outline ? { backgroundColor: colors[fill], borderColor: colors[outline] } : styles.link;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, shapeStyle, style]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={colors[text]} />}
      <AppText variant="secondaryStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  isOutlined?: boolean;
}

export function IconButton({
  label,
  icon,
  isOutlined = true,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const outlineStyle = {
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderWidth: OUTLINE_WIDTH,
  };
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.iconButton, isOutlined && outlineStyle, style]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  link: { borderWidth: 0, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
