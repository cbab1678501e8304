import { encodeReadingsCsv } from '@/src/domain/csv';
import { AppError, toAppError } from '@/src/domain/errors';
import { isFileIntact } from '@/src/features/sessions/services/intactExtraction';
import { getSession, updateSession } from '@/src/features/sessions/services/sessionRows';
import { loadTripReadings } from '@/src/features/sessions/services/tripReadings';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { recordExportEvent } from './exportEvents';
import { getExportFile, getSessionCsv, updateExportFile } from './exportFileRows';
import { runInQueue } from './exportQueue';
import { buildReportPdf } from './reportPdf';
import { type SavedFile, saveFile } from './saveFile';

async function saveFileAgain(
  services: PlatformServices,
  session: SessionRow,
  file: ExportFileRow,
): Promise<SavedFile & Pick<ExportFileRow, 'pageCount'>> {
  // Corrupt chunks may have been dropped since the file was built.
  const { id, receivedCount, expectedCount, warnings } = session;
  if (receivedCount !== expectedCount && !warnings.includes('partialTransfer')) {
    const message = `Session ${id} has ${receivedCount} of the ${expectedCount} records of its files`;
    throw new AppError('readingsCorrupt', message);
  }

  const readings = await loadTripReadings(services, session);
  if (file.kind === 'CSV') {
    const bytes = encodeReadingsCsv(session.loggerId, readings);
    const content = { kind: file.kind, bytes, expectedSha256: file.sha256 };
    return { ...(await saveFile(services, session, content)), pageCount: null };
  }
  // The bytes of a PDF may change with the app's version, so its hash is not enforced.
  const csvSha256 = getSessionCsv(services, session.id).sha256;
  const { bytes, pageCount } = await buildReportPdf(services, { session, readings, csvSha256 });
  return { ...(await saveFile(services, session, { kind: file.kind, bytes })), pageCount };
}

/** Rebuilds `file` if it is missing or altered. The caller must hold the session's queue. */
export async function repairFile(services: PlatformServices, file: ExportFileRow): Promise<void> {
  if (await isFileIntact(services, file)) {
    return;
  }
  const session = getSession(services, file.sessionId);
  const saved = await saveFileAgain(services, session, file);
  const { kind, fileName, sha256 } = saved;

  runTransaction(services, () => {
    // Whatever damaged the original may have damaged the copy, so the copy is checked again.
    updateExportFile(services, file.id, { ...saved, copiedAt: null });
    if (sha256 !== file.sha256) {
      const previousSha256s = [...file.previousSha256s, file.sha256];
      updateExportFile(services, file.id, { previousSha256s });
      // The session's record carries the file's hash, so it must be synced again.
      updateSession(services, session.id, {});
    }
    recordExportEvent(services, session, { action: 'rebuild', kind, fileName, sha256 });
  });
}

/** Checks the file's hash, and rebuilds it from the readings if it is missing or altered. */
export async function ensureFileIntact(
  services: PlatformServices,
  fileId: string,
): Promise<ExportFileRow> {
  const file = getExportFile(services, fileId);
  // Checked outside the queue, so that an intact CSV does not wait for its session's PDF.
  if (await isFileIntact(services, file)) {
    return file;
  }
  try {
    await runInQueue(services, file.sessionId, () =>
      repairFile(services, getExportFile(services, fileId)),
    );
  } catch (error) {
    const detail = { action: 'rebuild', kind: file.kind, fileName: file.fileName } as const;
    recordExportEvent(services, getSession(services, file.sessionId), detail, toAppError(error));
    throw error;
  }
  return getExportFile(services, fileId);
}
