import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { ForecastTasks } from '@/components/app/forecast-tasks';
import { RootStack } from '@/components/app/root-stack';
import { SaveFailureBanner } from '@/components/app/save-failure-banner';
import { ObservationTasks } from '@/components/observations/observation-tasks';
import { PlaceSync } from '@/components/places/place-sync';

export { ErrorScreen as ErrorBoundary } from '@/components/app/error-screen';

export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <ForecastTasks />
      <ObservationTasks />
      <PlaceSync />
      <SaveFailureBanner />
    </AppProviders>
  );
}
