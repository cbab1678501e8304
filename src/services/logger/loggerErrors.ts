import { AppError } from '@/src/domain/errors';

export function createCancelledError(): AppError {
  return new AppError('operationCancelled', 'The operation was aborted by its signal');
}

export function createMalformedReplyError(message: string, cause?: unknown): AppError {
  return new AppError('loggerMalformedReply', message, { cause });
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createCancelledError();
  }
}
