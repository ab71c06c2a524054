import type { Observation, ObservationValues } from '@/domain/observation';

import { fakeApi, getPathId, type FakeRequest, type FakeResponse } from './fake-api';
import { createRun, LILLEHAMMER, NOW_MS } from './fixtures';

const CURRENT_STEP_INDEX = 4;
const NOW = new Date(NOW_MS).toISOString();

/** The fake server's observations by id, in insertion order. */
export const serverObservations = new Map<string, Observation>();

export function createObservationValues(
  overrides: Partial<ObservationValues> = {},
): ObservationValues {
  return {
    ...LILLEHAMMER,
    observedAt: NOW,
    surfaceState: 'snow',
    surfaceTempC: null,
    snowDepthCm: null,
    note: null,
    ...overrides,
  };
}

export function createObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    ...createObservationValues(),
    id: 'observation-1',
    userId: 'user-1',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function seedServerObservation(overrides: Partial<Observation>): void {
  const observation = createObservation(overrides);
  serverObservations.set(observation.id, observation);
}

export function listServerObservations(): Observation[] {
  return [...serverObservations.values()];
}

/** Like the server, it keeps the first values of a repeated id. */
export function handleCreation({ body }: FakeRequest, userId: string): FakeResponse {
  const input = body as ObservationValues & { id: string };
  const isNew = !serverObservations.has(input.id);
  if (isNew) seedServerObservation({ ...input, userId });
  return { status: isNew ? 201 : 200, body: serverObservations.get(input.id) };
}

function handleUpdate(request: FakeRequest): FakeResponse {
  const stored = serverObservations.get(getPathId(request));
  if (!stored) return { status: 404 };
  seedServerObservation({ ...stored, ...(request.body as ObservationValues) });
  return { body: serverObservations.get(stored.id) };
}

/** Copies the latest observation into the current step. */
function handleForecast({ params }: FakeRequest): FakeResponse {
  const position = { lat: Number(params.lat), lon: Number(params.lon) };
  const latest = listServerObservations().at(-1);
  if (!latest) return { body: createRun(position) };
  const { surfaceState, snowDepthCm, observedAt } = latest;
  const step = { surfaceState, snowDepthCm: snowDepthCm ?? 0, observationAdjusted: true };
  return {
    body: createRun({
      ...position,
      observationCount: serverObservations.size,
      latestObservationAt: observedAt,
      steps: { [CURRENT_STEP_INDEX]: step },
    }),
  };
}

/** Serves the observation calls of the user `userId` from `serverObservations`. */
export function serveObservations(userId: string): void {
  fakeApi.setHandler('GET /forecast', handleForecast);
  fakeApi.setHandler('GET /observations', () => ({ body: listServerObservations() }));
  fakeApi.setHandler('GET /observations/mine', ({ params }) => {
    const offset = Number(params.offset);
    return { body: listServerObservations().slice(offset, offset + Number(params.limit)) };
  });
  fakeApi.setHandler('POST /observations', (request) => handleCreation(request, userId));
  fakeApi.setHandler('PATCH /observations/:id', handleUpdate);
  fakeApi.setHandler('DELETE /observations/:id', (request) => ({
    status: serverObservations.delete(getPathId(request)) ? 204 : 404,
  }));
}
