import { toAppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Reports a failure of unattended work, unless it is a condition that the user is shown. */
export function reportExportError(services: PlatformServices, error: unknown): void {
  const { code } = toAppError(error);
  if (code !== 'storageFull' && code !== 'readingsCorrupt') {
    services.crashReporter.reportError(error);
  }
}
