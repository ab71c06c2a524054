import { AxiosError } from 'axios';

import type { components } from './schema';

/** `network` means that the server was not reached, and `response` that it answered with a failure. */
export type ApiErrorKind = 'network' | 'timeout' | 'response';

/** A proxy can answer with any body, so every field is optional. */
export type ErrorBody = Partial<components['schemas']['Error']> | null;

function getErrorKind(error: AxiosError): ApiErrorKind {
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
    return 'timeout';
  return error.response?.status ? 'response' : 'network';
}

/** Every failed API call rejects with this error. Its message is not written for users. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterSeconds: number | null;

  constructor(cause: AxiosError<ErrorBody>) {
    super(cause.response?.data?.message ?? cause.message);
    this.name = 'ApiError';
    this.kind = getErrorKind(cause);
    this.status = cause.response?.status ?? null;
    this.fieldErrors = cause.response?.data?.fieldErrors ?? {};
    this.retryAfterSeconds = Number(cause.response?.headers['retry-after']) || null;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns one sentence that tells the user why a call failed. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong.';
  if (error.kind === 'network') return 'There is no connection to Rimeline.';
  if (error.kind === 'timeout') return 'Rimeline took too long to answer.';
  if (error.status === 429) return 'Too many requests. Wait a moment.';
  return 'Rimeline is not available right now.';
}
