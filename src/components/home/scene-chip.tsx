import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { OVERLAY_COLORS } from '@/constants/overlay-colors';
import { RADIUS, SPACING } from '@/constants/theme';

import { SceneText } from './scene-text';

interface SceneChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isIconOnly?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A button over the scene, slimmer than its touch target. It is filled while `aria-checked`. */
export function SceneChip({
  label,
  icon,
  trailingIcon,
  isIconOnly = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: SceneChipProps): ReactNode {
  const isChecked = props['aria-checked'] === true;
  const color = isChecked ? OVERLAY_COLORS.selectedText : OVERLAY_COLORS.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isChecked && styles.checked]}>
        {isBusy && <ActivityIndicator color={color} />}
        {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
        {!isIconOnly && (
          <SceneText variant="secondaryStrong" style={{ color }}>
            {label}
          </SceneText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    backgroundColor: OVERLAY_COLORS.chipFill,
    borderColor: OVERLAY_COLORS.chipOutline,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: 10,
  },
  checked: { backgroundColor: OVERLAY_COLORS.text, borderColor: OVERLAY_COLORS.selectedText },
});
