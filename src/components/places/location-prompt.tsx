import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsOffline } from '@/hooks/use-connection';
import { useServices, useStore } from '@/hooks/use-services';
import { useShowForecast } from '@/hooks/use-show-forecast';
import { loadCurrentPlace, locatePhone } from '@/services/place-loading';

import { LocationBanner } from './location-banner';

/** Offers the phone's position until it is known, and says why it is not. */
export function LocationPrompt(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showForecast = useShowForecast();
  const isOffline = useIsOffline();
  const { status } = useStore(services.location);
  const { currentPlace } = useStore(services.placeSelection);
  const { mutate, isIdle, isPending } = useMutation({
    mutationFn: () => loadCurrentPlace(services),
    onSuccess: (newStatus) => {
      if (newStatus === 'located' && navigation.isFocused()) showForecast();
    },
  });

  // The user may return from the system settings with location allowed.
  useEffect(() => {
    if (status !== 'denied') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void locatePhone(services, { canPrompt: false });
    });
    return () => subscription.remove();
  }, [services, status]);

  if (status === 'located' || (status === 'locating' && currentPlace && !isPending)) return null;
  // The offline banner already explains a failure that the user did not ask for.
  const showsFailure = status === 'failed' && !(isOffline && isIdle);
  return (
    <>
      <Button
        icon="location"
        label="Use my location"
        isBusy={status === 'locating'}
        onPress={() => mutate()}
      />
      {(status === 'denied' || showsFailure) && <LocationBanner status={status} />}
    </>
  );
}
