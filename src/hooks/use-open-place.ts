import { CURRENT_PLACE_ID, type PickedPlace } from '@/domain/place';
import { MAX_SAVED_PLACE_COUNT } from '@/domain/saved-places';
import { refreshCurrentPlace } from '@/services/current-place';
import { savePlace } from '@/services/place-editing';
import { loadPlace } from '@/services/place-loading';

import { useServices, useStore } from './use-services';
import { useShowForecast } from './use-show-forecast';

/** The returned function saves a place if it is new and shows it on Home. It returns false at the limit. */
export function useOpenPlace(): (place: PickedPlace) => boolean {
  const services = useServices();
  const showForecast = useShowForecast();
  return (place) => {
    const placeId = place.id ?? savePlace(services, place)?.id;
    if (placeId === undefined) return false;
    if (placeId === CURRENT_PLACE_ID) refreshCurrentPlace(services);
    loadPlace(services, placeId);
    showForecast();
    return true;
  };
}

export function useIsAtPlaceLimit(): boolean {
  return useStore(useServices().savedPlaces).places.length >= MAX_SAVED_PLACE_COUNT;
}
