import type { ReactNode } from 'react';

import { useForecast } from '@/hooks/use-forecast';

import { ForecastHome } from './forecast-home';
import { UnavailableHome } from './unavailable-home';

export function HomeScreen(): ReactNode {
  const { place, run } = useForecast();
  // The key returns the scroll position to the top for another place.
  return place && run ? (
    <ForecastHome key={place.id} placeName={place.name} run={run} />
  ) : (
    <UnavailableHome title={place?.name ?? 'Rimeline'} />
  );
}
