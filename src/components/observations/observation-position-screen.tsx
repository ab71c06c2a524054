import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlacePicker } from '@/components/places/place-picker';
import type { FormPosition } from '@/domain/observation-form';
import { createStore } from '@/services/store';
import { closeScreen } from '@/utils/navigation';

type PositionListener = (position: FormPosition) => void;

/** Route parameters cannot carry a function, so the form that opened the picker leaves its callback here. */
const positionListener = createStore<PositionListener | null>(null);

export function openPositionPicker(onSelect: PositionListener): void {
  positionListener.updateState(() => onSelect);
  router.navigate('/observation-position');
}

function selectPosition({ name, lat, lon }: FormPosition): void {
  positionListener.getState()?.({ name, lat, lon });
  closeScreen();
}

export function ObservationPositionScreen(): ReactNode {
  return <PlacePicker onSelect={selectPosition} />;
}
