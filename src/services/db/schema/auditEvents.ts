import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { AuditEventType, AuditOutcome } from '@/src/domain/auditEvent';

/** Append-only: triggers refuse UPDATE and DELETE. */
export const auditEvents = sqliteTable(
  'audit_events',
  {
    /** Orders the events of all installations that this database has had. */
    position: integer('position').primaryKey(),
    id: text('id').notNull().unique(),
    installationId: text('installation_id').notNull(),
    sequence: integer('sequence').notNull(),
    type: text('type').$type<AuditEventType>().notNull(),
    outcome: text('outcome').$type<AuditOutcome>().notNull(),
    at: text('at').notNull(),
    userId: text('user_id').notNull(),
    userEmail: text('user_email').notNull(),
    loggerId: text('logger_id'),
    sessionId: text('session_id'),
    shipmentId: text('shipment_id'),
    mac: text('mac'),
    appVersion: text('app_version').notNull(),
    detail: text('detail').notNull(),
    previousHash: text('previous_hash').notNull(),
    hash: text('hash').notNull(),
  },
  (table) => [
    uniqueIndex('audit_events_sequence').on(table.installationId, table.sequence),
    index('audit_events_logger_id').on(table.loggerId),
    index('audit_events_session_id').on(table.sessionId),
    index('audit_events_type').on(table.type),
    index('audit_events_user_email').on(table.userEmail),
    index('audit_events_user_email_type').on(table.userEmail, table.type),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
