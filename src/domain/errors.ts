import type { errors } from '@/src/i18n/locales/en/errors';

export type ErrorCode = keyof typeof errors;

/** Values that are interpolated into the translated text of an error code. */
export type ErrorParameters = Record<string, string | number>;

interface AppErrorOptions {
  parameters?: ErrorParameters;
  cause?: unknown;
}

/** `code` selects the text that users see; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, { parameters = {}, cause }: AppErrorOptions = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

/** Returns `error` itself, or wraps anything else that was thrown under the code `unexpected`. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  return new AppError('unexpected', String(error), { cause: error });
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}
