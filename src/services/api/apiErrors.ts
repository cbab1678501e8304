import { z } from 'zod';

import { AppError, type ErrorCode } from '@/src/domain/errors';

const errorBodySchema = z.object({ detail: z.string() });

const UNAVAILABLE_CODES: ErrorCode[] = [
  'serverUnreachable',
  'requestTimeout',
  'serverError',
  'invalidResponse',
];

/** Maps a response outside 2xx to an error. `body` is the parsed JSON, or anything else. */
export function toHttpError(status: number, body: unknown): AppError {
  const detail = errorBodySchema.safeParse(body).data?.detail;
  const message = `HTTP ${status}: ${detail ?? 'the body has no detail'}`;
  if (status === 401) {
    return new AppError('signInRequired', message);
  }
  if (status >= 500) {
    return new AppError('serverError', message, { parameters: { status } });
  }
  return new AppError('requestRefused', message, {
    parameters: { status, message: detail ?? `HTTP ${status}` },
  });
}

/** Whether the server neither accepted nor refused the request, so that sending it again may succeed. */
export function isServerUnavailable(error: unknown): error is AppError {
  return error instanceof AppError && UNAVAILABLE_CODES.includes(error.code);
}
