import { errorBodySchema, type ErrorCode } from '@roq/domain';
import type { AxiosError } from 'axios';

/** A refusal from the server or, with the code `unreachable`, no answer from it at all. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function readFailure({ response }: AxiosError): ApiError {
  const body = errorBodySchema.safeParse(response?.data);
  if (response && body.success) {
    return new ApiError(response.status, body.data.code, body.data.message, body.data.details);
  }
  // A proxy's error page is no answer from the server either.
  return new ApiError(response?.status ?? 0, 'unreachable', 'The server could not be reached.');
}

export function hasCode(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
