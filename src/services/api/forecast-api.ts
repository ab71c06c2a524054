import type { ForecastRun } from '@/domain/forecast';

import { createAuthConfig, type ApiClient } from './api-client';
import { hasStatus } from './api-error';
import type { operations } from './schema';

type ForecastQuery = operations['getForecast']['parameters']['query'];

/** Forecasts need no account, so the call is repeated without a token that the server rejects. */
export async function fetchForecast(
  api: ApiClient,
  params: ForecastQuery,
  { token, signal }: { token: string | null; signal: AbortSignal },
): Promise<ForecastRun> {
  try {
    const authConfig = token === null ? {} : createAuthConfig(token);
    const response = await api.get<ForecastRun>('/forecast', { params, signal, ...authConfig });
    return response.data;
  } catch (error) {
    if (token === null || !hasStatus(error, 401)) throw error;
    return fetchForecast(api, params, { token: null, signal });
  }
}
