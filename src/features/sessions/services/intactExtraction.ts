import { and, eq } from 'drizzle-orm';

import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import { sessions } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { countIntactRecords } from './chunks';

interface IntactExtraction {
  firstRecordHex: string;
  /** On the logger's clock. */
  lastRecordTimeSec: number;
}

export async function isFileIntact(
  services: PlatformServices,
  file: ExportFileRow,
): Promise<boolean> {
  return (
    services.files.getSizeBytes(file.localPath) === file.sizeBytes &&
    (await services.files.computeSha256(file.localPath)) === file.sha256
  );
}

/** Returns the full extractions that start with the record and whose CSV is intact or rebuildable. */
export async function listIntactExtractions(
  services: PlatformServices,
  mac: string,
  firstRecordHex: string,
): Promise<IntactExtraction[]> {
  const candidates = services.database
    .select({ session: sessions, file: exportFiles })
    .from(sessions)
    .innerJoin(exportFiles, eq(exportFiles.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.mac, mac),
        eq(sessions.firstRecordHex, firstRecordHex),
        eq(sessions.receivedCount, sessions.expectedCount),
        eq(exportFiles.kind, 'CSV'),
      ),
    )
    .all();

  const extractions: IntactExtraction[] = [];
  for (const { session, file } of candidates) {
    const isIntact =
      (await isFileIntact(services, file)) ||
      (await countIntactRecords(services, session)) === session.expectedCount;
    if (isIntact && session.lastRecordTimeSec !== null) {
      extractions.push({ firstRecordHex, lastRecordTimeSec: session.lastRecordTimeSec });
    }
  }
  return extractions;
}
