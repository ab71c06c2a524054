import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { Place } from '@/domain/place';
import { sortByNextHazard } from '@/domain/place-overview';
import { getSelectedPlace } from '@/domain/place-selection';
import { useAreaForecasts, type AreaForecast } from '@/hooks/use-area-forecasts';
import { useNow } from '@/hooks/use-now';
import { useServices, useStore } from '@/hooks/use-services';

const REORDER_DELAY_MS = 2 * SECOND_MS;

export interface OverviewEntry extends AreaForecast {
  place: Place;
}

interface OverviewEntries {
  /** In display order. Empty until the stored runs, which give the first order, have been read. */
  entries: OverviewEntry[];
  placeCount: number;
  isFetching: boolean;
  /** False while a change of order is deferred. */
  isSorted: boolean;
  refreshForecasts: () => Promise<void>;
  deferReorder: () => void;
}

/** Without permission the current place no longer follows the phone, so it is listed only while viewed. */
function useListedPlaces(): Place[] {
  const services = useServices();
  const { places } = useStore(services.savedPlaces);
  const selection = useStore(services.placeSelection);
  const { status } = useStore(services.location);
  const { currentPlace } = selection;
  const isDenied = status === 'denied' || selection.wasLocationDenied;
  const isListed = !isDenied || getSelectedPlace(selection, places) === currentPlace;
  return currentPlace && isListed ? [currentPlace, ...places] : places;
}

/** Entries that `orderedIds` lacks go last. */
function applyOrder(
  entries: readonly OverviewEntry[],
  orderedIds: readonly string[],
): OverviewEntry[] {
  const indexes = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = (entry: OverviewEntry): number => indexes.get(entry.place.id) ?? indexes.size;
  return [...entries].sort((a, b) => getIndex(a) - getIndex(b));
}

/**
 * Rows fill where they stand. They are sorted again once all requests have settled and
 * REORDER_DELAY_MS has passed since the last `deferReorder` call, so that none moves during a touch.
 */
export function useOverviewEntries(): OverviewEntries {
  const places = useListedPlaces();
  const { forecasts, isRestored, isFetching, refreshForecasts } = useAreaForecasts(places);
  const nowMs = useNow();
  // React Compiler does not memoize a value that is passed to a function after a later hook call.
  const sortedEntries = useMemo(() => {
    const restoredEntries = places.flatMap((place, index) => {
      const forecast = forecasts[index];
      return forecast && isRestored ? [{ place, ...forecast }] : [];
    });
    return sortByNextHazard(restoredEntries, nowMs);
  }, [places, forecasts, isRestored, nowMs]);
  const sortedIds = sortedEntries.map((entry) => entry.place.id);

  const [orderedIds, setOrderedIds] = useState(sortedIds);
  if (orderedIds.length === 0 && sortedIds.length > 0) setOrderedIds(sortedIds);
  const entries = applyOrder(sortedEntries, orderedIds);
  const isSorted = entries.every((entry, index) => entry === sortedEntries[index]);

  const earliestReorderMs = useRef(0);
  const reorderEntries = useEffectEvent(() => setOrderedIds(sortedIds));
  useEffect(() => {
    if (isSorted || isFetching) return;
    let timer = setTimeout(reorderWhenIdle);
    function reorderWhenIdle(): void {
      const remainingMs = earliestReorderMs.current - Date.now();
      if (remainingMs > 0) timer = setTimeout(reorderWhenIdle, remainingMs);
      else reorderEntries();
    }
    return () => clearTimeout(timer);
  }, [isSorted, isFetching, orderedIds]);

  return {
    entries,
    placeCount: places.length,
    isFetching,
    isSorted,
    refreshForecasts,
    deferReorder: () => {
      earliestReorderMs.current = Date.now() + REORDER_DELAY_MS;
    },
  };
}
