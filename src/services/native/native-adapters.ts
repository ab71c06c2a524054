import * as SecureStore from 'expo-secure-store';
import { lazy } from 'react';
import { Alert, Appearance, Linking, Share } from 'react-native';

import { NativeDateTimeField } from '@/components/trip/native-date-time-field';

import type { Confirmation, PlatformAdapters } from '../platform-adapters';

function confirmAction({ title, message, confirmLabel }: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const nativeAdapters: PlatformAdapters = {
  DateTimeField: NativeDateTimeField,
  MapView: lazy(() => import('@/components/map/mapbox-map')),
  secureStore: SecureStore,
  confirmAction,
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openSystemSettings: () => Linking.openSettings(),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'auto'),
};
