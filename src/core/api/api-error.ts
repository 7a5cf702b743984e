import { HttpStatusCode, isAxiosError } from 'axios';

import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];

/** `unexpected_response` is a response that breaks the contract, such as a proxy's error page. */
export type ApiErrorCode = ErrorBody['code'] | 'no_connection' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, retryAfterSeconds: number | null = null) {
    super(`API request failed: code=${code}`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The axios error is not kept as the cause, because it holds the token and the request's body. */
export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
  if (!response) return new ApiError('no_connection');
  // A proxy can refuse a large body before the server receives it.
  if (response.status === HttpStatusCode.PayloadTooLarge) return new ApiError('payload_too_large');
  return new ApiError(
    response.data?.code ?? 'unexpected_response',
    Number(response.headers['retry-after']) || null,
  );
}
