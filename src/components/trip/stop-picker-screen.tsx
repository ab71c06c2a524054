import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import { PlacePicker } from '@/components/places/place-picker';
import type { PickedPlace } from '@/domain/place';
import { MAX_STOP_COUNT } from '@/domain/trip';
import type { TripStore } from '@/services/trip-store';

import { useTripStore } from './use-trip-store';

const TITLES_BY_STOP_COUNT = ['Start', 'Destination'];

function StopPicker({ store, index }: { store: TripStore; index: number }): ReactNode {
  const [title] = useState(TITLES_BY_STOP_COUNT[store.getState().stops.length] ?? 'Add a stop');
  const hasSelection = useRef(false);

  async function selectPlace(place: PickedPlace): Promise<void> {
    // A double tap must not add the stop twice.
    if (hasSelection.current) return;
    hasSelection.current = true;
    await store.addStop(index, place);
    router.dismissTo('/trip');
  }

  return (
    <>
      <Stack.Screen options={{ title }} />
      <PlacePicker onSelect={(place) => void selectPlace(place)} />
    </>
  );
}

/** Inserts the picked place at the `index` search parameter, or appends it without one. */
export function StopPickerScreen(): ReactNode {
  const store = useTripStore();
  const { index } = useLocalSearchParams<{ index?: string }>();
  return store && <StopPicker store={store} index={Number(index ?? MAX_STOP_COUNT)} />;
}
