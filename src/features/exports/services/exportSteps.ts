import { v4 as createUuid } from 'uuid';

import { encodeReadingsCsv } from '@/src/domain/csv';
import { downsampleReadings } from '@/src/domain/downsampling';
import { AppError } from '@/src/domain/errors';
import type { Readings } from '@/src/domain/readings';
import { summarizeTrip } from '@/src/domain/summarizeTrip';
import type { Trip } from '@/src/domain/warnings';
import { getSession, updateSession } from '@/src/features/sessions/services/sessionRows';
import { saveSessionSummary } from '@/src/features/sessions/services/sessionSummary';
import { estimatePdfBytes } from '@/src/features/sessions/services/storageSpace';
import { loadTrip } from '@/src/features/sessions/services/tripReadings';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { createYieldPoint } from '@/src/services/platform/yieldPoint';

import { repairFile } from './ensureFileIntact';
import { recordExportEvent } from './exportEvents';
import { findSessionFile, getSessionCsv, insertExportFile } from './exportFileRows';
import { buildReportPdf } from './reportPdf';
import { type SavedFile, saveFile } from './saveFile';

const CHART_BUCKET_COUNT = 120;

interface ExportProgress {
  step: 'csv' | 'pdf';
  /** From 0 to 1, within the step. */
  fraction: number;
}

export type ExportProgressListener = (progress: ExportProgress) => void;

function commitFile(
  services: PlatformServices,
  session: SessionRow,
  file: SavedFile & { pageCount?: number },
): void {
  const { kind, fileName, sha256 } = file;
  runTransaction(services, () => {
    const createdAt = getIsoTime(services.clock);
    insertExportFile(services, { ...file, id: createUuid(), sessionId: session.id, createdAt });
    // The session's record carries the file's hash, so it must be synced again.
    updateSession(services, session.id, {});
    recordExportEvent(services, session, { action: 'save', kind, fileName, sha256 });
  });
}

async function saveSummary(
  services: PlatformServices,
  session: SessionRow,
  trip: Trip,
): Promise<SessionRow> {
  const yieldIfDue = createYieldPoint(services);
  const summary = summarizeTrip(trip, session.limits);
  await yieldIfDue();
  const options = { intervalSec: session.intervalSec, bucketCount: CHART_BUCKET_COUNT };
  const temperature = downsampleReadings(trip.readings, 'temperature', options);
  const humidity = downsampleReadings(trip.readings, 'humidity', options);
  await yieldIfDue();
  return saveSessionSummary(services, session.id, summary, { temperature, humidity });
}

async function saveCsv(services: PlatformServices, session: SessionRow, trip: Trip): Promise<void> {
  const summarized = await saveSummary(services, session, trip);
  const file = await saveFile(services, summarized, {
    kind: 'CSV',
    bytes: encodeReadingsCsv(session.loggerId, trip.readings),
    remainingBytes: estimatePdfBytes(session.receivedCount),
  });
  commitFile(services, summarized, file);
}

async function savePdf(
  services: PlatformServices,
  sessionId: string,
  readings: Readings,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const unfinishedPdfBuildCount = getSession(services, sessionId).unfinishedPdfBuildCount + 1;
  const session = updateSession(services, sessionId, { unfinishedPdfBuildCount });
  const csvSha256 = getSessionCsv(services, sessionId).sha256;
  const { bytes, pageCount } = await buildReportPdf(services, {
    session,
    readings,
    csvSha256,
    onProgress,
  }).catch((error: unknown) => {
    throw new AppError(
      'pdfBuildFailed',
      `The PDF of session ${sessionId} failed: ${String(error)}`,
      {
        cause: error,
      },
    );
  });
  updateSession(services, sessionId, { unfinishedPdfBuildCount: 0 });

  const file = await saveFile(services, session, { kind: 'PDF', bytes });
  commitFile(services, session, { ...file, pageCount });
}

/**
 * Saves and queues the CSV, then the PDF. A file that is already committed is kept, so this can
 * run again after a crash at any point. The caller must hold the session's queue.
 */
export async function saveMissingFiles(
  services: PlatformServices,
  session: SessionRow,
  onProgress?: ExportProgressListener,
): Promise<void> {
  onProgress?.({ step: 'csv', fraction: 0 });
  const trip = await loadTrip(services, session);
  const csvFile = findSessionFile(services, session.id, 'CSV');
  await (csvFile === null ? saveCsv(services, session, trip) : repairFile(services, csvFile));

  onProgress?.({ step: 'pdf', fraction: 0 });
  const pdfFile = findSessionFile(services, session.id, 'PDF');
  await (pdfFile === null
    ? savePdf(services, session.id, trip.readings, (fraction) =>
        onProgress?.({ step: 'pdf', fraction }),
      )
    : repairFile(services, pdfFile));
}
