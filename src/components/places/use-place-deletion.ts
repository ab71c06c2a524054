import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { SavedPlace } from '@/domain/saved-places';
import { useServices } from '@/hooks/use-services';
import { deletePlace, restorePlace } from '@/services/place-editing';
import { removeStoredRuns } from '@/services/storage/run-cache';

const UNDO_TIMEOUT_MS = 20 * SECOND_MS;

interface PlaceDeletion {
  /** The last deleted place, until UNDO_TIMEOUT_MS has passed or the screen loses focus. */
  deletedPlace: SavedPlace | null;
  deleteWithUndo: (placeId: string) => void;
  undoDeletion: () => void;
}

export function usePlaceDeletion(): PlaceDeletion {
  const services = useServices();
  const isFocused = useIsFocused();
  const [deletedPlace, setDeletedPlace] = useState<SavedPlace | null>(null);
  if (!isFocused && deletedPlace) setDeletedPlace(null);

  useEffect(() => {
    if (!deletedPlace) return;
    const timer = setTimeout(() => setDeletedPlace(null), UNDO_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      const { places } = services.savedPlaces.getState();
      if (!places.some(({ id }) => id === deletedPlace.id)) void removeStoredRuns(deletedPlace.id);
    };
  }, [deletedPlace, services]);

  return {
    deletedPlace,
    deleteWithUndo: (placeId) => setDeletedPlace(deletePlace(services, placeId)),
    undoDeletion: () => {
      if (deletedPlace) restorePlace(services, deletedPlace);
      setDeletedPlace(null);
    },
  };
}
