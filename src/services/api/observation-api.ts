import type { NearbyObservation, Observation } from '@/domain/observation';
import type { Position } from '@/domain/position';
import { isCreation, isDeletion, type QueueEntry } from '@/domain/queued-observations';

import { createAuthConfig, type ApiClient } from './api-client';
import { hasStatus } from './api-error';
import type { components } from './schema';

export async function fetchNearbyObservations(
  api: ApiClient,
  { lat, lon }: Position,
  signal: AbortSignal,
): Promise<NearbyObservation[]> {
  const response = await api.get<NearbyObservation[]>('/observations', {
    params: { lat, lon },
    signal,
  });
  return response.data;
}

export async function fetchOwnObservations(
  api: ApiClient,
  params: { limit: number; offset: number },
  { token, signal }: { token: string; signal: AbortSignal },
): Promise<Observation[]> {
  const response = await api.get<Observation[]>('/observations/mine', {
    params,
    signal,
    ...createAuthConfig(token),
  });
  return response.data;
}

/** Applies `entry` on the server, idempotently. Resolves to the stored observation, or null if deleted. */
export async function applyQueueEntry(
  api: ApiClient,
  entry: QueueEntry,
  token: string,
): Promise<Observation | null> {
  const config = createAuthConfig(token);
  const path = `/observations/${entry.id}`;
  if (isDeletion(entry)) {
    await api.delete(path, config).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
    });
    return null;
  }
  if (isCreation(entry)) {
    const input: components['schemas']['ObservationInput'] = { id: entry.id, ...entry.values };
    const response = await api.post<Observation>('/observations', input, config);
    // Status 200 means that an earlier attempt was stored, with the values from before an edit.
    if (response.status === 201 || entry.operation === 'create') return response.data;
  }
  const response = await api.patch<Observation>(path, entry.values, config);
  return response.data;
}

export function getLiveUrl(api: ApiClient, { lat, lon }: Position): string {
  return api.getUri({ url: '/observations/live', params: { lat, lon } }).replace(/^http/, 'ws');
}
