import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { SECOND_MS } from '@/constants/time';

import { ApiError, type ErrorBody } from './api-error';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const BEARER_PREFIX = 'Bearer ';

interface ApiClientOptions {
  apiUrl: string;
  onReachabilityChange: (isReachable: boolean) => void;
  onTokenRejected: (token: string) => void;
}

/** The token is passed per call, so that a request is never sent as a user who signed in later. */
export function createAuthConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `${BEARER_PREFIX}${token}` } };
}

export function createApiClient({
  apiUrl,
  onReachabilityChange,
  onTokenRejected,
}: ApiClientOptions): ApiClient {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(
    (response) => {
      // A captive portal answers 200 with its own page.
      if (String(response.headers['content-type']).includes('text/html')) {
        throw new Error(`Expected JSON from ${String(response.config.url)}, received HTML.`);
      }
      onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError<ErrorBody>(error) || error.code === 'ERR_CANCELED') throw error;
      const apiError = new ApiError(error);
      if (apiError.kind !== 'timeout') onReachabilityChange(apiError.kind === 'response');
      const authorization = error.config?.headers.Authorization;
      if (apiError.status === 401 && typeof authorization === 'string') {
        onTokenRejected(authorization.slice(BEARER_PREFIX.length));
      }
      throw apiError;
    },
  );
  return client;
}
