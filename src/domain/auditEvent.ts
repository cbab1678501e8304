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

/**
 * Omits each `started` event whose outcome is the very next event of its chain, since that event
 * says the same and more. A start that a crash left without an outcome stays.
 */
export function omitFinishedStarts<Event extends AuditEvent>(events: readonly Event[]): Event[] {
  const getKey = (event: Event, sequence: number): string =>
    [event.installationId, sequence, event.type, event.mac, event.sessionId].join();
  const outcomeKeys = new Set(
    events
      .filter(({ outcome }) => outcome !== 'started')
      .map((event) => getKey(event, event.sequence)),
  );
  return events.filter(
    (event) =>
      event.outcome !== 'started' ||
      // The start of an upload is a manual retry, which its outcome does not mention.
      event.type === 'upload' ||
      !outcomeKeys.has(getKey(event, event.sequence + 1)),
  );
}
