import type { PlatformAdapters } from '@/services/platform-adapters';

import { PreviewDateTimeField } from './preview-date-time-field';
import { PreviewMap } from './preview-map';

const SECURE_KEY_PREFIX = 'preview-secure-store.';

/** Browser stand-ins for the native adapters. */
export const previewAdapters: PlatformAdapters = {
  DateTimeField: PreviewDateTimeField,
  MapView: PreviewMap,
  secureStore: {
    getItemAsync: (key) => Promise.resolve(localStorage.getItem(SECURE_KEY_PREFIX + key)),
    setItemAsync: (key, value) => {
      localStorage.setItem(SECURE_KEY_PREFIX + key, value);
      return Promise.resolve();
    },
    deleteItemAsync: (key) => {
      localStorage.removeItem(SECURE_KEY_PREFIX + key);
      return Promise.resolve();
    },
  },
  confirmAction: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
  shareText: showDialog,
  openSystemSettings: () => showDialog('On a phone, this opens the system settings.'),
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
};

function showDialog(text: string): Promise<void> {
  alert(text);
  return Promise.resolve();
}
