import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/hooks/use-services';
import { startPlaceSync } from '@/services/place-sync';

/** Keeps the saved places in sync with the account while the app is in the foreground. */
export function PlaceSync(): null {
  const services = useServices();
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? startPlaceSync(services) : undefined), [isForeground, services]);
  return null;
}
