import { and, eq, gt, isNotNull, isNull, lte, min, or, sql } from 'drizzle-orm';

import { MAX_RETRY_DELAY_MS } from '@/src/domain/retryPolicy';
import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** A Failed file has a `nextAttemptAt` only while an extra attempt is pending. */
const isScheduled = and(
  // SQLite uses a partial index only if the query repeats its condition without parameters.
  sql`upload_state NOT IN ('Uploading', 'Uploaded')`,
  or(eq(exportFiles.uploadState, 'Pending'), isNotNull(exportFiles.nextAttemptAt)),
);

/** Returns the file to send now, preferring those with fewer failed attempts. */
export function findDueFile({ clock, database }: PlatformServices): ExportFileRow | undefined {
  const nowMs = clock.getTimeMs();
  const isDue = or(
    isNull(exportFiles.nextAttemptAt),
    lte(exportFiles.nextAttemptAt, new Date(nowMs).toISOString()),
    // A time beyond the longest delay means that the phone's clock was set back.
    gt(exportFiles.nextAttemptAt, new Date(nowMs + MAX_RETRY_DELAY_MS).toISOString()),
  );
  return database
    .select()
    .from(exportFiles)
    .where(and(isScheduled, isDue))
    .orderBy(exportFiles.attempts, exportFiles.createdAt, exportFiles.kind)
    .limit(1)
    .get();
}

/** Returns when the next file is due, or Infinity if none is waiting. */
export function getNextUploadTimeMs(services: PlatformServices): number {
  if (findDueFile(services) !== undefined) {
    return services.clock.getTimeMs();
  }
  const row = services.database
    .select({ nextAttemptAt: min(exportFiles.nextAttemptAt) })
    .from(exportFiles)
    .where(isScheduled)
    .get();
  return row?.nextAttemptAt ? Date.parse(row.nextAttemptAt) : Infinity;
}
