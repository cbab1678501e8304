import { count, eq, getTableColumns, inArray } from 'drizzle-orm';

import { getExportFile } from '@/src/features/exports/services/exportFileRows';
import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import { sessions } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { countUnsyncedRecords } from './recordSync';
import { countRefusedRecords } from './recordSyncRefusals';
import { recordManualRetry } from './uploadTransitions';

type UploadState = ExportFileRow['uploadState'];

export type QueuedFile = ExportFileRow & { shipmentId: string };

export interface UnsentCounts {
  /** Every file that is not Uploaded, including the failed ones. */
  fileCount: number;
  failedFileCount: number;
  /** Logger rows, session records and audit events. */
  recordCount: number;
  /** The records that the server refused. They are not part of `recordCount`. */
  refusedRecordCount: number;
}

const UNSENT_STATES: UploadState[] = ['Failed', 'Uploading', 'Pending'];
const RETRYABLE_STATES: UploadState[] = ['Failed', 'Pending'];

function countFiles({ database }: PlatformServices, states: UploadState[]): number {
  const row = database
    .select({ fileCount: count() })
    .from(exportFiles)
    .where(inArray(exportFiles.uploadState, states))
    .get();
  return row?.fileCount ?? 0;
}

export function countUnsent(services: PlatformServices): UnsentCounts {
  return {
    fileCount: countFiles(services, UNSENT_STATES),
    failedFileCount: countFiles(services, ['Failed']),
    recordCount: countUnsyncedRecords(services),
    refusedRecordCount: countRefusedRecords(services),
  };
}

/** Returns the oldest `limit` files in `state`. */
export function listFilesInState(
  { database }: PlatformServices,
  state: UploadState,
  limit: number,
): QueuedFile[] {
  return database
    .select({ ...getTableColumns(exportFiles), shipmentId: sessions.shipmentId })
    .from(exportFiles)
    .innerJoin(sessions, eq(sessions.id, exportFiles.sessionId))
    .where(eq(exportFiles.uploadState, state))
    .orderBy(exportFiles.createdAt)
    .limit(limit)
    .all();
}

/** Returns the first `limit` unsent files: Failed, then Uploading, then Pending. */
export function listQueuedFiles(services: PlatformServices, limit: number): QueuedFile[] {
  return UNSENT_STATES.flatMap((state) => listFilesInState(services, state, limit)).slice(0, limit);
}

/** Resets the attempt count of a Failed or Pending file. The commit starts the sync worker. */
export function retryUpload(services: PlatformServices, fileId: string): void {
  const file = getExportFile(services, fileId);
  if (RETRYABLE_STATES.includes(file.uploadState)) {
    recordManualRetry(services, file);
  }
}

/** Leaves out the files without a failed attempt, which are due anyway. */
export function retryAllUploads(services: PlatformServices): void {
  runTransaction(services, () => {
    services.database
      .select()
      .from(exportFiles)
      .where(inArray(exportFiles.uploadState, RETRYABLE_STATES))
      .all()
      .filter((file) => file.attempts > 0)
      .forEach((file) => recordManualRetry(services, file));
  });
}
