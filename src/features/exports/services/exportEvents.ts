import type { AuditDetail } from '@/src/domain/auditEvent';
import type { AppError } from '@/src/domain/errors';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Records a success, or a failure if `error` is given. */
export function recordExportEvent(
  services: PlatformServices,
  session: SessionRow,
  detail: AuditDetail<'export'>,
  error?: AppError,
): void {
  const { id: sessionId, loggerId, shipmentId, mac } = session;
  recordAuditEvent(services, {
    type: 'export',
    outcome: error ? 'failure' : 'success',
    // Files are also saved while nobody is signed in.
    actor: getCurrentUser(services) ?? { id: session.userId, email: session.userEmail },
    subject: { sessionId, loggerId, shipmentId, mac },
    detail: error
      ? { ...detail, errorCode: error.code, errorParameters: error.parameters }
      : detail,
  });
}
