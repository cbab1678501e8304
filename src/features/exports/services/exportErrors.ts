import { type ErrorCode, toAppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Faults of the phone's storage, which the user is shown and which are no defect of the app. */
const STORAGE_ERROR_CODES: ErrorCode[] = ['storageFull', 'fileWriteFailed', 'readingsCorrupt'];

export function reportExportError(services: PlatformServices, error: unknown): void {
  if (!STORAGE_ERROR_CODES.includes(toAppError(error).code)) {
    services.crashReporter.reportError(error);
  }
}
