import { formatPosition, type Position } from '@/domain/position';

import type { ApiClient } from './api-client';
import type { components } from './schema';

export type GazetteerEntry = components['schemas']['GazetteerEntry'];
type NearestPlace = components['schemas']['NearestPlace'];

const IN_TOWN_DISTANCE_KM = 5;
const NEAR_TOWN_DISTANCE_KM = 100;

export async function searchPlaces(
  api: ApiClient,
  query: string,
  signal?: AbortSignal,
): Promise<GazetteerEntry[]> {
  const response = await api.get<GazetteerEntry[]>('/places/search', {
    params: { q: query },
    signal,
  });
  return response.data;
}

/** Names a position after the nearest town, or by its coordinates if no town is near. */
export async function fetchPositionName(
  api: ApiClient,
  { lat, lon }: Position,
  signal?: AbortSignal,
): Promise<string> {
  const { data: nearest } = await api.get<NearestPlace>('/places/nearest', {
    params: { lat, lon },
    signal,
  });
  if (nearest.distanceKm <= IN_TOWN_DISTANCE_KM) return nearest.name;
  return nearest.distanceKm <= NEAR_TOWN_DISTANCE_KM
    ? `Near ${nearest.name}`
    : formatPosition({ lat, lon });
}
