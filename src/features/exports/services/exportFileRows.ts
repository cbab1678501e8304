import { and, count, eq, isNull } from 'drizzle-orm';

import {
  type ExportFileRow,
  exportFiles,
  type FileKind,
} from '@/src/services/db/schema/exportFiles';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export const MIME_TYPES: Record<FileKind, string> = { CSV: 'text/csv', PDF: 'application/pdf' };

type UploadPatch = Partial<
  Pick<
    ExportFileRow,
    'uploadState' | 'attempts' | 'nextAttemptAt' | 'lastError' | 'lastErrorParameters' | 'remoteUrl'
  >
>;

export function getExportFile(services: PlatformServices, fileId: string): ExportFileRow {
  const file = services.database.select().from(exportFiles).where(eq(exportFiles.id, fileId)).get();
  if (file === undefined) {
    throw new Error(`No export file has the id ${fileId}`);
  }
  return file;
}

export function findSessionFile(
  services: PlatformServices,
  sessionId: string,
  kind: FileKind,
): ExportFileRow | null {
  const condition = and(eq(exportFiles.sessionId, sessionId), eq(exportFiles.kind, kind));
  return services.database.select().from(exportFiles).where(condition).get() ?? null;
}

export function getSessionCsv(services: PlatformServices, sessionId: string): ExportFileRow {
  const file = findSessionFile(services, sessionId, 'CSV');
  if (file === null) {
    throw new Error(`Session ${sessionId} has no CSV`);
  }
  return file;
}

/** True for a PDF whose bytes changed when it was rebuilt. */
export function hasEarlierBuild(file: ExportFileRow): boolean {
  return file.previousSha256s.length > 0;
}

/** The CSV comes before the PDF. */
export function listSessionFiles(services: PlatformServices, sessionId: string): ExportFileRow[] {
  return services.database
    .select()
    .from(exportFiles)
    .where(eq(exportFiles.sessionId, sessionId))
    .orderBy(exportFiles.kind)
    .all();
}

/** Returns the files that have no public copy yet, oldest first. */
export function listUncopiedFiles(services: PlatformServices): ExportFileRow[] {
  return services.database
    .select()
    .from(exportFiles)
    .where(isNull(exportFiles.copiedAt))
    .orderBy(exportFiles.createdAt, exportFiles.kind)
    .all();
}

export function countUncopiedFiles(services: PlatformServices): number {
  const row = services.database
    .select({ fileCount: count() })
    .from(exportFiles)
    .where(isNull(exportFiles.copiedAt))
    .get();
  return row?.fileCount ?? 0;
}

export function insertExportFile(
  services: PlatformServices,
  file: typeof exportFiles.$inferInsert,
): ExportFileRow {
  return runTransaction(services, () =>
    services.database.insert(exportFiles).values(file).returning().get(),
  );
}

export function updateExportFile(
  services: PlatformServices,
  fileId: string,
  patch: Partial<ExportFileRow>,
): void {
  runTransaction(services, () => {
    services.database.update(exportFiles).set(patch).where(eq(exportFiles.id, fileId)).run();
  });
}

/** The only fields of a file that another feature may change. */
export function updateUploadState(
  services: PlatformServices,
  fileId: string,
  patch: UploadPatch,
): void {
  updateExportFile(services, fileId, patch);
}
