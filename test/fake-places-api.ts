import type { AccountPlace } from '@/domain/place-merge';

import { fakeApi, getPathId, type FakeResponse } from './fake-api';
import { getStepTime } from './fixtures';

type Method = 'GET' | 'PUT' | 'DELETE';
type Interceptor = () => FakeResponse | undefined | Promise<FakeResponse | undefined>;

export interface FakePlacesApi {
  /** The places of the account that `token` belongs to, by id. */
  getPlaces: (token: string) => Map<string, AccountPlace>;
  /** Runs `interceptor` once, between the next commit and its response, which a result replaces. */
  interceptResponse: (method: Method, interceptor: Interceptor) => void;
}

/** Serves the saved-place calls from memory, with one account for each token. */
export function installFakePlacesApi(): FakePlacesApi {
  const accounts = new Map<string | null, Map<string, AccountPlace>>();
  const interceptors = new Map<Method, Interceptor>();

  function getPlaces(token: string | null): Map<string, AccountPlace> {
    const places = accounts.get(token) ?? new Map<string, AccountPlace>();
    accounts.set(token, places);
    return places;
  }

  async function sendResponse(method: Method, response: FakeResponse): Promise<FakeResponse> {
    const interceptor = interceptors.get(method);
    interceptors.delete(method);
    return (await interceptor?.()) ?? response;
  }

  fakeApi.setHandler('GET /places', ({ token }) =>
    sendResponse('GET', { body: [...getPlaces(token).values()] }),
  );
  fakeApi.setHandler('PUT /places/:id', (request) => {
    const place = {
      ...(request.body as AccountPlace),
      id: getPathId(request),
      createdAt: getStepTime(0),
    };
    getPlaces(request.token).set(place.id, place);
    return sendResponse('PUT', { body: place });
  });
  fakeApi.setHandler('DELETE /places/:id', (request) => {
    getPlaces(request.token).delete(getPathId(request));
    return sendResponse('DELETE', { status: 204 });
  });
  return {
    getPlaces,
    interceptResponse: (method, interceptor) => interceptors.set(method, interceptor),
  };
}
