import { toAppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** An error with a code of its own, such as an unreachable server, is routine for the worker. */
export function reportUnexpectedError(services: PlatformServices, error: unknown): void {
  if (toAppError(error).code === 'unexpected') {
    services.crashReporter.reportError(error);
  }
}
