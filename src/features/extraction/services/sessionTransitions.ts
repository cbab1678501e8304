import type { Actor, AuditDetail, AuditOutcome } from '@/src/domain/auditEvent';
import type { AppError } from '@/src/domain/errors';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { discardReadings } from '@/src/features/sessions/services/chunks';
import { prepareResume } from '@/src/features/sessions/services/resumeSession';
import { createSession, updateSession } from '@/src/features/sessions/services/sessionRows';
import { loadSettings } from '@/src/features/settings/services/settingsStore';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export async function startSession(
  services: PlatformServices,
  logger: LoggerRow,
  actor: Actor,
): Promise<SessionRow> {
  const settings = await loadSettings(services);
  return runTransaction(services, () => {
    const session = createSession(services, { logger, actor, settings });
    recordExtractEvent(services, session, actor, 'started', { isResume: false });
    return session;
  });
}

/** Returns the session in which the transfer continues, which may have a new id. */
export async function resumeSession(
  services: PlatformServices,
  failedSession: SessionRow,
  actor: Actor,
): Promise<SessionRow> {
  const { id } = await prepareResume(services, failedSession, actor);
  return runTransaction(services, () => {
    const session = updateSession(services, id, {
      state: 'Connecting',
      endedAt: null,
      error: null,
      errorParameters: null,
    });
    recordExtractEvent(services, session, actor, 'started', { isResume: true });
    return session;
  });
}

export function markSessionTransferred(
  services: PlatformServices,
  sessionId: string,
  actor: Actor,
): SessionRow {
  return runTransaction(services, () => {
    const endedAt = getIsoTime(services.clock);
    const session = updateSession(services, sessionId, { state: 'Building', endedAt });
    recordExtractEvent(services, session, actor, 'success');
    return session;
  });
}

/** The session keeps its readings. */
export function markSessionFailed(
  services: PlatformServices,
  sessionId: string,
  actor: Actor,
  { code, parameters }: AppError,
): void {
  runTransaction(services, () => {
    const session = updateSession(services, sessionId, {
      state: 'Failed',
      endedAt: getIsoTime(services.clock),
      error: code,
      errorParameters: parameters,
    });
    const detail = { errorCode: code, errorParameters: parameters };
    recordExtractEvent(services, session, actor, 'failure', detail);
  });
}

/** The event keeps the number of readings that were discarded. */
export function cancelSession(services: PlatformServices, sessionId: string, actor: Actor): void {
  runTransaction(services, () => {
    const endedAt = getIsoTime(services.clock);
    const session = updateSession(services, sessionId, { state: 'Cancelled', endedAt });
    recordExtractEvent(services, session, actor, 'cancelled');
    discardReadings(services, sessionId);
  });
}

function recordExtractEvent(
  services: PlatformServices,
  { id, loggerId, shipmentId, mac, loggerClockSec, expectedCount, receivedCount }: SessionRow,
  actor: Actor,
  outcome: AuditOutcome,
  detail: AuditDetail<'extract'> = {},
): void {
  const counts = loggerClockSec === null ? {} : { expectedCount, receivedCount };
  recordAuditEvent(services, {
    type: 'extract',
    outcome,
    actor,
    subject: { sessionId: id, loggerId, shipmentId, mac },
    detail: { ...counts, ...detail },
  });
}
