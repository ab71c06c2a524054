import { mergeConfig } from 'axios';

import type { AccountPlace } from '@/domain/place-merge';
import type { SavedPlace } from '@/domain/saved-places';

import { createAuthConfig, type ApiClient } from './api-client';

export async function fetchAccountPlaces(api: ApiClient, token: string): Promise<AccountPlace[]> {
  const response = await api.get<AccountPlace[]>('/places', createAuthConfig(token));
  return response.data;
}

/** Rejects with status 412 if the place was uploaded before and the account no longer has it. */
export async function putAccountPlace(
  api: ApiClient,
  token: string,
  { id, name, lat, lon, isUploaded }: SavedPlace,
): Promise<void> {
  const config = mergeConfig(createAuthConfig(token), {
    headers: isUploaded ? { 'If-Match': '*' } : {},
  });
  await api.put(`/places/${id}`, { name, lat, lon }, config);
}

export async function deleteAccountPlace(
  api: ApiClient,
  token: string,
  placeId: string,
): Promise<void> {
  await api.delete(`/places/${placeId}`, createAuthConfig(token));
}
