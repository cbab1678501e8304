import { v4 as createUuid } from 'uuid';

import { computeEventHash, escapeAuditText, serializeDetail } from '@/src/domain/auditChain';
import type {
  Actor,
  AuditDetail,
  AuditEventType,
  AuditOutcome,
  AuditSubject,
} from '@/src/domain/auditEvent';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { ensureInstallation, updateInstallation } from './installations';

/** The server's limit. A failed sign-in records the e-mail address as it was typed. */
const MAX_EMAIL_LENGTH = 254;

interface NewAuditEvent<Type extends AuditEventType> {
  type: Type;
  outcome: AuditOutcome;
  actor: Actor;
  subject?: AuditSubject;
  detail: AuditDetail<Type>;
}

function escapeOptionalText(text: string | null | undefined): string | null {
  return text ? escapeAuditText(text) : null;
}

function escapeEmail(email: string): string {
  // Truncating by code point keeps a surrogate pair together.
  return Array.from(escapeAuditText(email)).slice(0, MAX_EMAIL_LENGTH).join('');
}

/** Appends an event to the chain. Inside `runTransaction`, it commits with the change it records. */
export function recordAuditEvent<Type extends AuditEventType>(
  services: PlatformServices,
  { type, outcome, actor, subject = {}, detail }: NewAuditEvent<Type>,
): void {
  runTransaction(services, () => {
    const installation = ensureInstallation(services);
    const fields = {
      id: createUuid(),
      installationId: installation.id,
      sequence: installation.lastSequence + 1,
      type,
      outcome,
      at: getIsoTime(services.clock),
      userId: actor.id,
      userEmail: escapeEmail(actor.email),
      loggerId: escapeOptionalText(subject.loggerId),
      sessionId: escapeOptionalText(subject.sessionId),
      shipmentId: escapeOptionalText(subject.shipmentId),
      mac: escapeOptionalText(subject.mac),
      appVersion: services.device.appVersion,
      detail: serializeDetail(detail),
      previousHash: installation.lastHash,
    };
    const hash = computeEventHash(fields);

    services.database
      .insert(auditEvents)
      .values({ ...fields, hash })
      .run();
    updateInstallation(services, installation.id, {
      lastSequence: fields.sequence,
      lastHash: hash,
    });
  });
}
