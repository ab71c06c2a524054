import { SECOND_MS } from '@/constants/time';
import {
  applyRemoteDeletion,
  attachAccount,
  confirmDeletion,
  confirmUpload,
  detachAccount,
  mergeAccountPlaces,
  needsUpload,
} from '@/domain/place-merge';
import { findPlaceAt, type SavedPlace, type SavedPlaces } from '@/domain/saved-places';

import { hasStatus } from './api/api-error';
import { deleteAccountPlace, fetchAccountPlaces, putAccountPlace } from './api/places-api';
import type { AppServices } from './app-services';
import { removeStoredRuns } from './storage/run-cache';

/** `queued` means that a sync is running and another one follows it. */
export type PlaceSyncStatus = 'idle' | 'running' | 'queued' | 'failed';

export type PlaceServices = Pick<
  AppServices,
  'api' | 'isOffline' | 'placeSelection' | 'placeSyncStatus' | 'savedPlaces' | 'session'
>;

interface Credentials {
  userId: string;
  token: string;
}

type PlacesUpdate = (state: SavedPlaces) => SavedPlaces;

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Applies `update`, then removes the runs of the places that it dropped or gave another id. */
async function updatePlaces(
  { savedPlaces, placeSelection }: PlaceServices,
  update: PlacesUpdate,
): Promise<void> {
  const previousPlaces = savedPlaces.getState().places;
  const writes: Promise<unknown>[] = [savedPlaces.updateState(update)];
  const { places } = savedPlaces.getState();
  const placeIds = new Set(places.map((place) => place.id));
  for (const place of previousPlaces.filter(({ id }) => !placeIds.has(id))) {
    writes.push(removeStoredRuns(place.id));
    if (place.id !== placeSelection.getState().selectedPlaceId) continue;
    const selectedPlaceId = findPlaceAt(places, place)?.id ?? null;
    writes.push(placeSelection.updateState((state) => ({ ...state, selectedPlaceId })));
  }
  await Promise.all(writes);
}

/** Ignores a response that arrives after its account was released. */
function applyResponse(
  services: PlaceServices,
  { userId }: Credentials,
  update: PlacesUpdate,
): Promise<void> {
  return updatePlaces(services, (state) => (state.userId === userId ? update(state) : state));
}

/** Resolves to false if the server refused the place. */
async function uploadPlace(
  services: PlaceServices,
  credentials: Credentials,
  place: SavedPlace,
): Promise<boolean> {
  try {
    await putAccountPlace(services.api, credentials.token, place);
    await applyResponse(services, credentials, (state) => confirmUpload(state, place));
  } catch (error) {
    if (hasStatus(error, 422)) return false;
    if (!hasStatus(error, 412)) throw error;
    await applyResponse(services, credentials, (state) => applyRemoteDeletion(state, place.id));
  }
  return true;
}

/** Reads each change just before sending it. Resolves to false if the server refused a place. */
async function sendChanges(services: PlaceServices, credentials: Credentials): Promise<boolean> {
  const { api, savedPlaces, session } = services;
  const refusedIds = new Set<string>();
  while (session.getState().token === credentials.token) {
    const { places, deletedIds, userId } = savedPlaces.getState();
    if (userId !== credentials.userId) break;
    const [deletedId] = deletedIds;
    if (deletedId !== undefined) {
      await deleteAccountPlace(api, credentials.token, deletedId);
      await applyResponse(services, credentials, (state) => confirmDeletion(state, deletedId));
      continue;
    }
    const place = places.find(
      (candidate) => needsUpload(candidate) && !refusedIds.has(candidate.id),
    );
    if (!place) break;
    if (!(await uploadPlace(services, credentials, place))) refusedIds.add(place.id);
  }
  return refusedIds.size === 0;
}

/** Downloads first, so that a place that the account already has is not uploaded under a second id. */
async function exchangePlaces(services: PlaceServices): Promise<boolean> {
  const session = services.session.getState();
  if (session.status !== 'signedIn') return true;
  const credentials = { userId: session.user.id, token: session.token };
  await updatePlaces(services, (state) => attachAccount(state, credentials.userId));
  const accountPlaces = await fetchAccountPlaces(services.api, credentials.token);
  await applyResponse(services, credentials, (state) => mergeAccountPlaces(state, accountPlaces));
  return sendChanges(services, credentials);
}

function isSyncing({ placeSyncStatus }: PlaceServices): boolean {
  return ['running', 'queued'].includes(placeSyncStatus.getState());
}

/** Syncs with the account, if signed in. During a sync it queues another one. Never rejects. */
export async function syncPlaces(services: PlaceServices): Promise<void> {
  const { placeSyncStatus } = services;
  if (isSyncing(services)) {
    placeSyncStatus.updateState(() => 'queued');
    return;
  }
  let isComplete: boolean;
  do {
    placeSyncStatus.updateState(() => 'running');
    isComplete = await exchangePlaces(services).catch(() => false);
  } while (placeSyncStatus.getState() === 'queued');
  placeSyncStatus.updateState(() => (isComplete ? 'idle' : 'failed'));
}

/** Syncs now, at sign-in, on reconnection and after a failure, until the returned function is called. */
export function startPlaceSync(services: PlaceServices): () => void {
  const { isOffline, placeSyncStatus, session } = services;
  const requestSync = (): void => void syncPlaces(services);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    session.subscribe(requestSync),
    // A sync's own responses also change isOffline.
    isOffline.subscribe(() => {
      if (!isOffline.getState() && !isSyncing(services)) requestSync();
    }),
    placeSyncStatus.subscribe(() => {
      clearTimeout(retryTimer);
      if (placeSyncStatus.getState() === 'failed')
        retryTimer = setTimeout(requestSync, RETRY_DELAY_MS);
    }),
  ];
  requestSync();
  return () => {
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Counts the additions, renames and deletions that the account has not confirmed. */
export function countUnsentPlaceChanges({ savedPlaces }: Pick<AppServices, 'savedPlaces'>): number {
  const { places, deletedIds } = savedPlaces.getState();
  return places.filter(needsUpload).length + deletedIds.length;
}

/** Call after sign-out or account deletion. Keeps only the places made on this phone. Never rejects. */
export function releaseAccountPlaces(services: PlaceServices): Promise<void> {
  return updatePlaces(services, detachAccount);
}
