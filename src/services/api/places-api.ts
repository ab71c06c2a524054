import type { Place } from '@/domain/place';
import type { AccountPlace } from '@/domain/place-merge';

import { createAuthConfig, type ApiClient } from './api-client';

export async function fetchAccountPlaces(api: ApiClient, token: string): Promise<AccountPlace[]> {
  const response = await api.get<AccountPlace[]>('/places', createAuthConfig(token));
  return response.data;
}

export async function putAccountPlace(
  api: ApiClient,
  token: string,
  { id, name, lat, lon }: Place,
): Promise<void> {
  await api.put(`/places/${id}`, { name, lat, lon }, createAuthConfig(token));
}

export async function deleteAccountPlace(
  api: ApiClient,
  token: string,
  placeId: string,
): Promise<void> {
  await api.delete(`/places/${placeId}`, createAuthConfig(token));
}
