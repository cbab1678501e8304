import type { ErrorCode, ErrorParameters } from './errors';
import type { Limits } from './limits';

export const AUDIT_EVENT_TYPES = [
  'register',
  'reset',
  'receive',
  'extract',
  'export',
  'upload',
  'remove',
  'settings',
  'signIn',
  'signOut',
] as const;
export type AuditEventType = (typeof AUDIT_EVENT_TYPES)[number];

export type AuditOutcome = 'started' | 'success' | 'failure' | 'cancelled';

export interface Actor {
  id: string;
  email: string;
}

/** What an event is about. */
export interface AuditSubject {
  loggerId?: string | null;
  sessionId?: string | null;
  shipmentId?: string | null;
  mac?: string | null;
}

export interface SettingChange {
  key: string;
  oldValue: string | number | null;
  newValue: string | number | null;
}

interface RawLabels {
  rawShipmentLabel: string;
  rawMacLabel: string;
}

interface AuditDetailByType {
  register: RawLabels & { intervalSec: number; limits: Limits; completedSteps?: string[] };
  reset: { command: 'factoryReset' | 'erase'; unsavedRecordCount?: number };
  receive: RawLabels & { limits: Limits; isRegistrationKnown: boolean };
  extract: { isResume?: boolean; expectedCount?: number; receivedCount?: number };
  export: {
    action: 'save' | 'rebuild' | 'copy' | 'auditLog';
    kind: 'CSV' | 'PDF';
    fileName?: string;
    sha256?: string;
  };
  upload: { action: 'upload' | 'retry'; kind: 'CSV' | 'PDF'; attempts: number };
  remove: { reason: 'manual' | 'replaced'; wasExtracted: boolean };
  settings: { changes: SettingChange[] };
  signIn: { method?: 'online' | 'offline' };
  signOut: { unsentFileCount?: number };
}

/** The content of an event's `detail` field, which is stored as JSON text. */
export type AuditDetail<Type extends AuditEventType> = AuditDetailByType[Type] & {
  errorCode?: ErrorCode;
  errorParameters?: ErrorParameters;
};

/** The fields that a stored row and an event from the server have in common. */
export interface AuditEvent {
  id: string;
  installationId: string;
  sequence: number;
  type: AuditEventType;
  outcome: AuditOutcome;
  at: string;
  userEmail: string;
  sessionId: string | null;
  shipmentId: string | null;
  mac: string | null;
  detail: string;
}

/** A date formatter throws on an unreadable time, and a tampered event must still be shown. */
export function getEventTimeMs({ at }: AuditEvent): number {
  return Date.parse(at) || 0;
}

function isImpliedBy(start: AuditEvent, next: AuditEvent): boolean {
  if (next.type !== start.type || next.mac !== start.mac || next.sessionId !== start.sessionId) {
    return false;
  }
  switch (start.type) {
    case 'reset':
      // A command that failed or was cancelled may still have reached the logger.
      return next.outcome === 'success' && next.detail === start.detail;
    case 'upload':
      // Its start is a manual retry, which the outcome does not mention.
      return false;
    default:
      return next.outcome !== 'started';
  }
}

/**
 * Omits each `started` event whose outcome is the very next event of its chain and says the same
 * and more. A start that a crash left without an outcome stays.
 */
export function omitFinishedStarts<Event extends AuditEvent>(events: readonly Event[]): Event[] {
  const eventsByPosition = new Map(
    events.map((event) => [`${event.installationId}/${event.sequence}`, event]),
  );
  return events.filter((event) => {
    const next = eventsByPosition.get(`${event.installationId}/${event.sequence + 1}`);
    return event.outcome !== 'started' || next === undefined || !isImpliedBy(event, next);
  });
}
