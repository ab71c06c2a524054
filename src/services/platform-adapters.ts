import type { ComponentType } from 'react';

import type { DateTimeFieldProps } from '@/components/trip/native-date-time-field';
import type { ColorScheme } from '@/constants/theme';
import type { Place } from '@/domain/place';
import type { Position } from '@/domain/position';

export interface SecureStore {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export type MapFailure = 'noToken' | 'loadFailed';

export interface MapViewProps {
  /** The camera moves here whenever it changes. Null shows the world. */
  center: Position | null;
  pin: Position | null;
  /** Drawn as named dots. */
  places: readonly Place[];
  onPress: (position: Position) => void;
  onLoad: () => void;
  /** Can follow `onLoad`, for a tile that fails. */
  onError: (failure: MapFailure) => void;
}

/** Platform features that the entry point injects. */
export interface PlatformAdapters {
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Can load lazily, so it must be rendered inside Suspense. */
  MapView: ComponentType<MapViewProps>;
  secureStore: SecureStore;
  /** Asks before a destructive action and resolves to whether the user confirmed it. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Sets the scheme of native views. Null follows the system. */
  setColorScheme: (colorScheme: ColorScheme | null) => void;
}
