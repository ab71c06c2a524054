import { CURRENT_PLACE_ID, type Place } from '@/domain/place';
import { getSelectedPlace } from '@/domain/place-selection';
import { getDistanceKm, type Position } from '@/domain/position';

import { fetchPositionName } from './api/gazetteer-api';
import type { AppServices } from './app-services';
import { createForecastQuery, getForecastQueryKey } from './forecast-queries';
import { checkLocationPermission, getPhonePosition } from './location';

export type LocationStatus = 'locating' | 'located' | 'denied' | 'failed';

export interface LocationState {
  status: LocationStatus;
  /** The last fix since launch. Offline, it can be far from the current place, which has not moved. */
  phonePosition: Position | null;
}

export interface PlaceLoad {
  isSummaryPending: boolean;
  /** True while the position requested at launch may still replace the viewed place. */
  isAwaitingLaunchPosition: boolean;
}

interface LocateOptions {
  canPrompt: boolean;
  isPrecise?: boolean;
}

const UNNAMED_POSITION = 'Current position';
const SAME_NAME_DISTANCE_KM = 0.5;

export function getViewedPlace({ placeSelection, savedPlaces }: AppServices): Place | null {
  return getSelectedPlace(placeSelection.getState(), savedPlaces.getState().places);
}

function selectPlace(services: AppServices, placeId: string): void {
  void services.placeSelection.updateState((state) => ({ ...state, selectedPlaceId: placeId }));
}

/** Shows a saved place, or the current one, at the step that contains now. Summary opens once it loads. */
export function loadPlace(services: AppServices, placeId: string): void {
  selectPlace(services, placeId);
  services.stepSelection.updateState((selection) => ({ ...selection, timeMs: null }));
  services.placeLoad.updateState(() => ({
    isSummaryPending: true,
    isAwaitingLaunchPosition: false,
  }));
}

/**
 * An existing current place moves only together with its new run. Without a connection it keeps its
 * name and stored run, which is then never shown as the forecast for another position.
 */
async function moveCurrentPlace(services: AppServices, position: Position): Promise<void> {
  const { api, placeSelection, queryClient } = services;
  const previous = placeSelection.getState().currentPlace;
  const distanceKm = previous ? getDistanceKm(previous, position) : Infinity;
  const place: Place = {
    ...position,
    id: CURRENT_PLACE_ID,
    name: previous && distanceKm <= SAME_NAME_DISTANCE_KM ? previous.name : UNNAMED_POSITION,
    isCurrent: true,
    createdAt: previous?.createdAt ?? new Date().toISOString(),
  };
  const pendingName = fetchPositionName(api, position).catch(() => place.name);

  const hasMoved = previous !== null && distanceKm > 0;
  if (hasMoved) await queryClient.query(createForecastQuery(services, place, 'area'));
  void placeSelection.updateState((state) => ({ ...state, currentPlace: place }));
  // A late response for the previous position would overwrite the new stored run.
  if (hasMoved) await queryClient.cancelQueries({ queryKey: getForecastQueryKey(previous) });

  const name = await pendingName;
  void placeSelection.updateState((state) =>
    state.currentPlace === place ? { ...state, currentPlace: { ...place, name } } : state,
  );
}

async function updateCurrentPlace(
  services: AppServices,
  { canPrompt, isPrecise = false }: LocateOptions,
): Promise<LocationStatus> {
  const isGranted = await checkLocationPermission(canPrompt);
  if (canPrompt || isGranted) {
    void services.placeSelection.updateState((state) => ({
      ...state,
      wasLocationDenied: !isGranted,
    }));
  }
  if (!isGranted) return 'denied';
  const phonePosition = await getPhonePosition({ isPrecise });
  services.location.updateState((state) => ({ ...state, phonePosition }));
  await moveCurrentPlace(services, phonePosition);
  return 'located';
}

/** Moves the current place to the phone's position, without selecting it. Never rejects. */
export async function locatePhone(
  services: AppServices,
  options: LocateOptions,
): Promise<LocationStatus> {
  services.location.updateState((state) => ({ ...state, status: 'locating' }));
  const status = await updateCurrentPlace(services, options).catch(() => 'failed' as const);
  services.location.updateState((state) => ({ ...state, status }));
  return status;
}

/** The user's "Use my location" action: prompts if necessary, then loads the current place. */
export async function loadCurrentPlace(services: AppServices): Promise<LocationStatus> {
  const status = await locatePhone(services, { canPrompt: true });
  if (status === 'located') loadPlace(services, CURRENT_PLACE_ID);
  return status;
}

/** Selects the current position at launch, unless the user opens a place while it is pending. */
export async function locateAtLaunch(services: AppServices): Promise<void> {
  const { wasLocationDenied } = services.placeSelection.getState();
  const status = await locatePhone(services, { canPrompt: !wasLocationDenied });
  if (!services.placeLoad.getState().isAwaitingLaunchPosition) return;
  if (status === 'located') selectPlace(services, CURRENT_PLACE_ID);
  services.placeLoad.updateState((state) => ({ ...state, isAwaitingLaunchPosition: false }));
}
