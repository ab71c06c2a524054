import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';

interface MessageCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty or failed state. Its children are the buttons for what to do next. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors.subtleFill }]}>
        <Icon name={icon} size={28} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  iconCircle: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
  texts: { gap: SPACING.xs, marginBottom: SPACING.xs },
  centered: { textAlign: 'center' },
});
