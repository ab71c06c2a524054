import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CreditsScreen } from '@/components/settings/credits-screen';

export default function CreditsRoute(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: 'Credits and licences' }} />
      <CreditsScreen />
    </>
  );
}
