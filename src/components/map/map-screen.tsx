import { useState, type ReactNode } from 'react';

import { PlaceLimitBanner } from '@/components/places/place-limit-banner';
import { useIsAtPlaceLimit, useOpenPlace } from '@/hooks/use-open-place';
import { showTab } from '@/utils/navigation';

import { MapPicker } from './map-picker';

export function MapScreen(): ReactNode {
  const openPlace = useOpenPlace();
  const isAtLimit = useIsAtPlaceLimit();
  const [wasRefused, setWasRefused] = useState(false);
  return (
    <MapPicker
      confirmLabel="Save place"
      banner={isAtLimit && <PlaceLimitBanner wasRefused={wasRefused} />}
      onConfirm={(place) => setWasRefused(!openPlace(place))}
      onSearch={() => showTab('/places')}
    />
  );
}
