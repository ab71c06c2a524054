import type { ReactNode } from 'react';

import { LazyTab } from '@/components/app/lazy-tab';
import { SettingsScreen } from '@/components/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  return (
    <LazyTab>
      <SettingsScreen />
    </LazyTab>
  );
}
