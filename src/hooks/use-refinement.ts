import { useMutation } from '@tanstack/react-query';

import type { Place } from '@/domain/place';
import { describeError } from '@/services/api/api-error';
import type { AppServices } from '@/services/app-services';
import { createForecastQuery, MissingElevationError } from '@/services/forecast-queries';
import { locatePhone } from '@/services/place-loading';
import type { RunVariant } from '@/services/storage/run-cache';

import { useServices, useStore } from './use-services';

export interface Refinement {
  /** The variant that the user chose, or null if the place has not been refined. */
  variant: RunVariant | null;
  isRefining: boolean;
  /** Why the last attempt failed, written for the user. */
  failureMessage: string | null;
  refinePlace: () => void;
  selectVariant: (variant: RunVariant) => void;
  dismissFailure: () => void;
}

class MissingPositionError extends Error {}

async function fetchRefinedRun(services: AppServices, place: Place): Promise<void> {
  let target = place;
  if (place.isCurrent) {
    const status = await locatePhone(services, { canPrompt: true, isPrecise: true });
    if (status !== 'located') throw new MissingPositionError(`Location status is ${status}.`);
    target = services.placeSelection.getState().currentPlace ?? place;
  }
  await services.queryClient.query({
    ...createForecastQuery(services, target, 'refined'),
    staleTime: 0,
  });
}

function describeFailure(error: Error): string {
  if (error instanceof MissingPositionError) return 'Your exact position is not available.';
  if (error instanceof MissingElevationError) return 'The elevation of this spot is not available.';
  return describeError(error);
}

export function useRefinement(place: Place | null): Refinement {
  const services = useServices();
  const { refinement } = useStore(services.placeSelection);

  function selectVariant(placeId: string, variant: RunVariant): void {
    void services.placeSelection.updateState((state) => ({
      ...state,
      refinement: { placeId, variant },
    }));
  }

  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (target: Place) => fetchRefinedRun(services, target),
    onSuccess: (_, target) => selectVariant(target.id, 'refined'),
  });
  const isViewedPlace = variables?.id === place?.id;

  return {
    variant: refinement && refinement.placeId === place?.id ? refinement.variant : null,
    isRefining: isViewedPlace && isPending,
    failureMessage: isViewedPlace && error ? describeFailure(error) : null,
    refinePlace: () => {
      if (place) mutate(place);
    },
    selectVariant: (variant) => {
      if (place) selectVariant(place.id, variant);
    },
    dismissFailure: reset,
  };
}
