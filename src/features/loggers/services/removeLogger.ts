import type { Actor, AuditDetail } from '@/src/domain/auditEvent';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { assertLoggerUnlocked } from './loggerLock';
import {
  findActiveLogger,
  getLogger,
  insertLogger,
  type NewLogger,
  updateLogger,
} from './loggerRows';

/** Hides the logger from Devices. Its sessions and files are kept. */
export function removeLogger(services: PlatformServices, id: string): void {
  const logger = getLogger(services, id);
  if (logger.status === 'Removed') {
    return;
  }
  assertLoggerUnlocked(services, logger.mac);
  markRemoved(services, logger, requireCurrentUser(services), 'manual');
}

/** Inserts `logger`, and removes the active row with the same MAC if there is one. */
export function replaceLogger(
  services: PlatformServices,
  actor: Actor,
  logger: NewLogger,
): LoggerRow {
  return runTransaction(services, () => {
    const previousLogger = findActiveLogger(services, logger.mac);
    if (previousLogger !== null) {
      markRemoved(services, previousLogger, actor, 'replaced');
    }
    return insertLogger(services, logger);
  });
}

function markRemoved(
  services: PlatformServices,
  { id, mac, shipmentId, lastExtractedAt }: LoggerRow,
  actor: Actor,
  reason: AuditDetail<'remove'>['reason'],
): void {
  runTransaction(services, () => {
    updateLogger(services, id, { status: 'Removed' });
    recordAuditEvent(services, {
      type: 'remove',
      outcome: 'success',
      actor,
      subject: { loggerId: id, mac, shipmentId },
      detail: { reason, wasExtracted: lastExtractedAt !== null },
    });
  });
}
