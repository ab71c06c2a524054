import type { ColorScheme } from '@/constants/theme';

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

/** Platform features that the entry point injects. */
export interface PlatformAdapters {
  secureStore: SecureStore;
  /** Asks before a destructive action and resolves to whether the user confirmed it. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Sets the scheme of native views. Null follows the system. */
  setColorScheme: (colorScheme: ColorScheme | null) => void;
}
