import { OBSERVATION_RADIUS_KM } from '@/domain/observation';
import type { Place } from '@/domain/place';
import { getDistanceKm, type Position } from '@/domain/position';
import { useForecast } from '@/hooks/use-forecast';
import { useServices, useStore } from '@/hooks/use-services';
import { useTimeFormatter } from '@/hooks/use-time-formatter';
import type { TimeFormatter } from '@/utils/time';

/** Returns the saved places and the current one. */
export function useKnownPlaces(): Place[] {
  const services = useServices();
  const { places } = useStore(services.savedPlaces);
  const { currentPlace } = useStore(services.placeSelection);
  return currentPlace ? [...places, currentPlace] : places;
}

/** Formats in the viewed place's zone near that place, and in the phone's zone elsewhere. */
export function usePositionTimeFormatter(position: Position | null): TimeFormatter {
  const { run } = useForecast();
  const isNear = run && position && getDistanceKm(run, position) <= OBSERVATION_RADIUS_KM;
  return useTimeFormatter(isNear ? run : null);
}
