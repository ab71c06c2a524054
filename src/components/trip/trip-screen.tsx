import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { MIN_STOP_COUNT } from '@/domain/trip';
import type { TripStore } from '@/services/trip-store';

import { TripIntro } from './trip-intro';
import { TripPlan } from './trip-plan';
import { useTripForecast } from './use-trip-forecast';
import { useTripStore } from './use-trip-store';

function TripContent({ store }: { store: TripStore }): ReactNode {
  const forecast = useTripForecast(store);
  return forecast.stops.length < MIN_STOP_COUNT ? (
    <TripIntro store={store} origin={forecast.route.stops[0]} />
  ) : (
    <TripPlan store={store} {...forecast} />
  );
}

export function TripScreen(): ReactNode {
  const store = useTripStore();
  return <Screen kind="pushed">{store && <TripContent store={store} />}</Screen>;
}
