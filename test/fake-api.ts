import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ForecastRun } from '@/domain/forecast';

import { createRun, LILLEHAMMER } from './fixtures';

export interface FakeRequest {
  /** Method and path, such as "GET /forecast". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  token: string | null;
}

/** `timeout` never answers, so the call fails after the client's timeout. */
export type FakeResponse =
  | { status?: number; body?: unknown; headers?: Record<string, string> }
  | 'networkError'
  | 'timeout';

type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

const handlers = new Map<string, FakeHandler>();

/** Answers the app's axios calls in process. */
export const fakeApi = {
  requests: [] as FakeRequest[],
  isReachable: true,

  /** `route` is a method and a path, whose last segment may be `:id`. */
  setHandler(route: string, handler: FakeHandler): void {
    handlers.set(route, handler);
  },

  /** Serves `run` for every position. */
  setRun(run: ForecastRun): void {
    handlers.set('GET /forecast', ({ params }) => ({
      body: { ...run, lat: params.lat, lon: params.lon, refined: params.refine },
    }));
  },

  getRequests(route: string): FakeRequest[] {
    return fakeApi.requests.filter((request) => request.route === route);
  },
};

export function getPathId({ route }: FakeRequest): string {
  return route.slice(route.lastIndexOf('/') + 1);
}

async function getFakeResponse(
  config: InternalAxiosRequestConfig<string | undefined>,
): Promise<FakeResponse> {
  const authorization = config.headers.Authorization;
  const request: FakeRequest = {
    route: `${String(config.method).toUpperCase()} ${String(config.url)}`,
    params: (config.params ?? {}) as Record<string, unknown>,
    body: config.data ? JSON.parse(config.data) : undefined,
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
  fakeApi.requests.push(request);
  if (!fakeApi.isReachable) return 'networkError';
  const handler =
    handlers.get(request.route) ?? handlers.get(request.route.replace(/\/[^/]+$/, '/:id'));
  return handler
    ? handler(request)
    : {
        status: 404,
        body: { code: 'not_found', message: `No fake handler for ${request.route}.` },
      };
}

async function handleRequest(
  config: InternalAxiosRequestConfig<string | undefined>,
): Promise<AxiosResponse> {
  const result = await getFakeResponse(config);
  if (result === 'networkError')
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (result === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
  }
  const { status = 200, body, headers = {} } = result;
  const response = { status, statusText: '', data: body, headers, config };
  if (status >= 400)
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  return response;
}

export function resetFakeApi(): void {
  axios.defaults.adapter = handleRequest;
  handlers.clear();
  fakeApi.requests = [];
  fakeApi.isReachable = true;
  fakeApi.setRun(createRun());
  fakeApi.setHandler('GET /places/nearest', () => ({
    body: {
      ...LILLEHAMMER,
      name: 'Lillehammer',
      region: 'Innlandet',
      country: 'Norway',
      distanceKm: 0.2,
    },
  }));
  for (const route of ['GET /places', 'GET /observations', 'GET /observations/mine'])
    fakeApi.setHandler(route, () => ({ body: [] }));
}
