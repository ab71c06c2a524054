import { createServer } from 'node:http';

import type { ZodError } from 'zod';

import { listenOnLoopback, parseRequestUrl, sendJson, type RunningService } from '../loopback.ts';
import {
  generateForecast,
  readRecording,
  selectVariables,
  shiftRecording,
  type ForecastResponse,
} from './forecast.ts';
import { getExactElevation } from './geography.ts';
import { forecastQuerySchema, positionQuerySchema } from './query.ts';

export const SAMPLE_SOURCE_NAME = 'Sample data';

interface FakeOpenMeteoOptions {
  getNow?: () => Date;
  /** A recorded /v1/forecast response to serve for every position. */
  recordingPath?: string;
}

type Reply = [status: number, body: unknown];

function rejectQuery(error: ZodError): Reply {
  const reasons = error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  return [400, { error: true, reason: reasons.join('; ') }];
}

function handleForecast(parameters: unknown, now: Date, recording?: ForecastResponse): Reply {
  const { data: query, error } = forecastQuerySchema.safeParse(parameters);
  if (error) return rejectQuery(error);
  const response = recording ? shiftRecording(recording, now) : generateForecast(query, now);
  return [200, selectVariables(response, query.hourly)];
}

function handleElevation(parameters: unknown, recording?: ForecastResponse): Reply {
  const { data: query, error } = positionQuerySchema.safeParse(parameters);
  if (error) return rejectQuery(error);
  const position = { lat: query.latitude, lon: query.longitude };
  return [200, { elevation: [recording ? recording.elevation : getExactElevation(position)] }];
}

export async function startFakeOpenMeteo({
  getNow = () => new Date(),
  recordingPath,
}: FakeOpenMeteoOptions = {}): Promise<RunningService> {
  const recording = recordingPath ? await readRecording(recordingPath) : undefined;

  function routeRequest({ pathname, searchParams }: URL): Reply {
    const parameters = Object.fromEntries(searchParams);
    if (pathname === '/v1/forecast') return handleForecast(parameters, getNow(), recording);
    if (pathname === '/v1/elevation') return handleElevation(parameters, recording);
    return [404, { error: true, reason: 'Not Found' }];
  }

  const server = createServer((request, response) => {
    sendJson(response, ...routeRequest(parseRequestUrl(request.url)));
  });
  return listenOnLoopback(server);
}
