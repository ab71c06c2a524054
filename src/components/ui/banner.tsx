import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';

const TONE_FILLS = { info: 'infoFill', warning: 'warningFill', error: 'errorFill' } as const;

interface BannerProps {
  tone: keyof typeof TONE_FILLS;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  onDismiss?: () => void;
}

/** A one-sentence notice beside content that stays usable. */
export function Banner({ tone, icon, message, action, onDismiss }: BannerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [initialMessage] = useState(message);
  // A warning can include an age that changes each minute, so it is announced once.
  useAnnouncement(tone === 'warning' ? initialMessage : message);
  const actionButton = action && <Button variant="link" {...action} />;
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[TONE_FILLS[tone]], borderColor: colors.outline },
      ]}
    >
      <View style={styles.row}>
        <Icon name={icon} size={18} />
        <AppText role="alert" variant="secondary" style={styles.message}>
          {message}
        </AppText>
        {!isLargeText && actionButton}
        {onDismiss && (
          <IconButton icon="close" label="Dismiss" isOutlined={false} onPress={onDismiss} />
        )}
      </View>
      {isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  row: { alignItems: 'center', flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
});
