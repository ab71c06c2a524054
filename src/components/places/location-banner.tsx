import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/hooks/use-services';

/** Says why the phone's position is not available. */
export function LocationBanner({ status }: { status: 'denied' | 'failed' }): ReactNode {
  const { adapters } = useServices();
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        icon="locationOff"
        message="Couldn’t update your position. Check your signal and that location is on."
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="locationOff"
      message="Location is off for Rimeline."
      action={{ label: 'Open settings', onPress: () => void adapters.openSystemSettings() }}
    />
  );
}
