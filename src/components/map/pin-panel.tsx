import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { formatPosition, type Position } from '@/domain/position';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useScreenInsets } from '@/hooks/use-screen-layout';
import { useServices } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';
import { createPositionNameQuery } from '@/services/place-queries';

function PanelHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  useAnnouncement(title);
  return (
    <View accessible>
      <AppText testID="pin-name" variant="section" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {subtitle}
      </AppText>
    </View>
  );
}

function PinHeading({ pin }: { pin: Position }): ReactNode {
  const { data: name, isPending } = useQuery(createPositionNameQuery(useServices().api, pin));
  const coordinates = formatPosition(pin);
  const title = name === undefined || name === coordinates ? 'Dropped pin' : name;
  return <PanelHeading title={isPending ? 'Finding a name…' : title} subtitle={coordinates} />;
}

/**
 * The pin's name and coordinates above its children, which are buttons. Its height does not depend on
 * `pin`, so the map does not shift at a tap.
 */
export function PinPanel({
  pin,
  children,
}: PropsWithChildren<{ pin: Position | null }>): ReactNode {
  const colors = useColors();
  const insets = useScreenInsets('pushed');
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, { backgroundColor: colors.page, borderColor: colors.outline }]}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {pin ? (
        <PinHeading pin={pin} />
      ) : (
        <PanelHeading title="Drop a pin" subtitle="Tap a road, a bridge or a pass." />
      )}
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: OUTLINE_WIDTH, flexGrow: 0, maxHeight: '55%' },
  content: { gap: SPACING.md, padding: GUTTER },
  buttons: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
