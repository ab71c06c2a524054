import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Defaults to a chevron on a row that can be pressed. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  const colors = useColors();
  const color = isDestructive ? 'errorText' : 'text';
  const hasChevron = trailing === undefined && touchableProps.onPress && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={colors[color]} />}
      <View style={styles.texts}>
        <AppText color={color}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevronRight" size={18} color={colors.secondaryText} /> : trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  /** Without it the switch is locked. */
  onChange?: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={!onChange}
          onValueChange={onChange}
          trackColor={{ false: colors.switchTrack, true: colors.link }}
          thumbColor={colors.switchThumb}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  switch: { alignSelf: 'center' },
});
