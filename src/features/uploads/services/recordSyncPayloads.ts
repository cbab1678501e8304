import { countExcursions } from '@/src/domain/excursions';
import type { ApiSchemas } from '@/src/services/api/apiClient';
import type { AuditEventRow } from '@/src/services/db/schema/auditEvents';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import type { RemoteLoggerRow } from '@/src/services/db/schema/remoteLoggers';
import type { SessionRow } from '@/src/services/db/schema/sessions';

export function toLoggerRecord(logger: LoggerRow): ApiSchemas['LoggerRecord'] {
  return {
    id: logger.id,
    revision: logger.revision,
    mac: logger.mac,
    shipmentId: logger.shipmentId,
    intervalSec: logger.intervalSec,
    status: logger.status,
    source: logger.source,
    registeredAt: logger.registeredAt,
    lastExtractedAt: logger.lastExtractedAt,
    firmware: logger.firmware,
    model: logger.model,
    limits: logger.limits,
    userId: logger.userId,
  };
}

export function toSessionRecord(
  session: SessionRow,
  files: ExportFileRow[],
): ApiSchemas['SessionRecord'] {
  const pdfFile = files.find(({ kind }) => kind === 'PDF');
  return {
    id: session.id,
    revision: session.revision,
    loggerId: session.loggerId,
    mac: session.mac,
    shipmentId: session.shipmentId,
    intervalSec: session.intervalSec,
    userId: session.userId,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    state: session.state,
    expectedCount: session.expectedCount,
    receivedCount: session.receivedCount,
    firstReadingAt: session.firstReadingAt,
    lastReadingAt: session.lastReadingAt,
    limits: session.limits,
    stats: session.stats,
    limitStatus: session.limitStatus,
    warnings: session.warnings,
    excursionCount: session.excursionTotals === null ? 0 : countExcursions(session.excursionTotals),
    excursionTotals: session.excursionTotals,
    longestExcursions: session.longestExcursions,
    loggerClockSec: session.loggerClockSec,
    phoneClockSec: session.phoneClockSec,
    firstRecordHex: session.firstRecordHex,
    lastRecordTimeSec: session.lastRecordTimeSec,
    csvSha256: files.find(({ kind }) => kind === 'CSV')?.sha256 ?? null,
    pdfSha256: pdfFile?.sha256 ?? null,
    previousPdfSha256s: pdfFile?.previousSha256s ?? [],
    error: session.error,
  };
}

export function toEventRecord({
  position,
  ...event
}: AuditEventRow): ApiSchemas['AuditEventRecord'] {
  return event;
}

export function toRemoteLoggerRow({
  mac,
  registration,
  extraction,
}: ApiSchemas['LoggerFeedItem']): RemoteLoggerRow {
  const row: RemoteLoggerRow = { mac, registration: null, extraction: null };
  if (registration !== null) {
    const { shipmentId, registeredAt, intervalSec, limits } = registration;
    const registeredByEmail = registration.registeredBy.email;
    row.registration = { shipmentId, registeredAt, registeredByEmail, intervalSec, limits };
  }
  if (extraction !== null) {
    const { shipmentId, firstRecordHex, lastRecordTimeSec } = extraction;
    // The extraction of an empty logger identifies no records.
    if (firstRecordHex !== null && lastRecordTimeSec !== null) {
      row.extraction = { shipmentId, firstRecordHex, lastRecordTimeSec };
    }
  }
  return row;
}
