import { and, eq, gte } from 'drizzle-orm';

import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import { sessions } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { countIntactRecords } from './chunks';

interface LoggerMemory {
  mac: string;
  firstRecordHex: string;
  /** On the logger's clock. The extraction's last record must not be older. */
  minLastRecordTimeSec: number;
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

/** Tells whether this phone has a complete extraction whose CSV is intact or can be rebuilt. */
export async function hasIntactExtraction(
  services: PlatformServices,
  { mac, firstRecordHex, minLastRecordTimeSec }: LoggerMemory,
): Promise<boolean> {
  const candidates = services.database
    .select({ session: sessions, file: exportFiles })
    .from(sessions)
    .innerJoin(exportFiles, eq(exportFiles.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.mac, mac),
        eq(sessions.firstRecordHex, firstRecordHex),
        gte(sessions.lastRecordTimeSec, minLastRecordTimeSec),
        eq(sessions.receivedCount, sessions.expectedCount),
        eq(exportFiles.kind, 'CSV'),
      ),
    )
    .all();

  for (const { session, file } of candidates) {
    if (
      (await isFileIntact(services, file)) ||
      (await countIntactRecords(services, session)) === session.expectedCount
    ) {
      return true;
    }
  }
  return false;
}
