import type { TFunction } from 'i18next';

import { type ErrorCode, type ErrorParameters, toAppError } from '@/src/domain/errors';

/** Returns the text that users see for a stored error code. */
export function describeErrorCode(
  t: TFunction,
  code: ErrorCode,
  parameters: ErrorParameters | null = null,
): string {
  return t(`errors.${code}`, { replace: parameters ?? {} });
}

/** Returns the text that users see for anything that was thrown. */
export function describeError(t: TFunction, error: unknown): string {
  const { code, parameters } = toAppError(error);
  return describeErrorCode(t, code, parameters);
}
