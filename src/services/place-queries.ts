import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';

import type { PickedPlace } from '@/domain/place';
import { formatPosition, type Position } from '@/domain/position';

import type { ApiClient } from './api/api-client';
import { fetchPositionName, searchPlaces } from './api/gazetteer-api';
import type { AppServices } from './app-services';

export interface SearchResult extends Position {
  name: string;
  /** The region and country, after the coordinates where those were typed. */
  description: string;
}

interface GazetteerQuery<Data> {
  queryKey: QueryKey;
  queryFn: (context: QueryFunctionContext) => Promise<Data>;
  staleTime: number;
}

async function fetchSearchResults(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<SearchResult[]> {
  const entries = await searchPlaces(api, query, signal);
  const results = entries.map(({ name, lat, lon, region, country }) => ({
    name,
    lat,
    lon,
    description: [region, country].filter(Boolean).join(', '),
  }));
  const [result] = results;
  if (!result || results.length > 1 || !/\d\D+\d/.test(query)) return results;
  // The server names coordinates after the nearest town at any distance. Name them like a pin.
  const name = await fetchPositionName(api, result, signal);
  return [{ ...result, name, description: `${formatPosition(result)} · ${result.description}` }];
}

export function createSearchQuery(api: ApiClient, query: string): GazetteerQuery<SearchResult[]> {
  return {
    queryKey: ['place-search', query],
    queryFn: ({ signal }) => fetchSearchResults(api, query, signal),
    staleTime: Infinity,
  };
}

export function createPositionNameQuery(
  api: ApiClient,
  position: Position,
): GazetteerQuery<string> {
  return {
    queryKey: ['position-name', position.lat, position.lon],
    queryFn: ({ signal }) => fetchPositionName(api, position, signal),
    staleTime: Infinity,
  };
}

/** Names `position` after the nearest town, or by its coordinates if the request fails. */
export async function namePosition(
  { api, queryClient }: AppServices,
  position: Position,
): Promise<PickedPlace> {
  const name = await queryClient
    .query(createPositionNameQuery(api, position))
    .catch(() => formatPosition(position));
  return { ...position, name };
}
