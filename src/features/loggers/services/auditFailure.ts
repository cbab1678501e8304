import type { AuditOutcome } from '@/src/domain/auditEvent';
import { type ErrorCode, type ErrorParameters, toAppError } from '@/src/domain/errors';

const CANCELLATION_CODES: ErrorCode[] = ['operationCancelled', 'eraseNotConfirmed'];

interface AuditFailure {
  outcome: AuditOutcome;
  errorDetail: { errorCode: ErrorCode; errorParameters: ErrorParameters };
}

/** Returns the fields that an audit event takes from the error that ended an operation. */
export function toAuditFailure(error: unknown): AuditFailure {
  const { code, parameters } = toAppError(error);
  return {
    outcome: CANCELLATION_CODES.includes(code) ? 'cancelled' : 'failure',
    errorDetail: { errorCode: code, errorParameters: parameters },
  };
}
