import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/hooks/use-theme';

const TABS = [
  { name: 'index', label: 'Forecast', sf: 'cloud.sun', md: 'partly_cloudy_day' },
  { name: 'places', label: 'Places', sf: 'mappin.and.ellipse', md: 'location_on' },
  { name: 'observe', label: 'Observe', sf: 'square.and.pencil', md: 'edit_square' },
  { name: 'settings', label: 'Settings', sf: 'gearshape', md: 'settings' },
] as const;

export function MainTabs(): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={colors.card}
      iconColor={{ default: colors.secondaryText, selected: colors.text }}
      indicatorColor={colors.separator}
      labelStyle={{ default: { color: colors.secondaryText }, selected: { color: colors.text } }}
      labelVisibilityMode="labeled"
      minimizeBehavior="never"
      tintColor={colors.text}
    >
      {TABS.map(({ name, label, sf, md }) => (
        // Screens apply the iOS insets themselves, in useScreenInsets.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === 'ios'}
          disableTransparentOnScrollEdge
        >
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
