import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { Limits } from '@/src/domain/limits';

export const loggers = sqliteTable(
  'loggers',
  {
    id: text('id').primaryKey(),
    mac: text('mac').notNull(),
    /** From the label. iOS uses it to find the logger by name. */
    serial: text('serial'),
    shipmentId: text('shipment_id').notNull(),
    intervalSec: integer('interval_sec').notNull(),
    limits: text('limits', { mode: 'json' }).$type<Limits>().notNull(),
    status: text('status', { enum: ['Registered', 'Deployed', 'Extracted', 'Removed'] }).notNull(),
    source: text('source', { enum: ['register', 'receive'] }).notNull(),
    /** When and by whom this row was added. */
    registeredAt: text('registered_at').notNull(),
    userId: text('user_id').notNull(),
    /** The known registration, made on this phone or on another. Null if none is known. */
    deployedAt: text('deployed_at'),
    deployedByEmail: text('deployed_by_email'),
    lastExtractedAt: text('last_extracted_at'),
    model: text('model'),
    firmware: text('firmware'),
    revision: integer('revision').notNull().default(1),
    syncedRevision: integer('synced_revision').notNull().default(0),
  },
  (table) => [
    uniqueIndex('loggers_active_mac')
      .on(table.mac)
      .where(sql`status <> 'Removed'`),
    index('loggers_mac').on(table.mac),
    index('loggers_active_registered_at')
      .on(table.registeredAt)
      .where(sql`status <> 'Removed'`),
    index('loggers_unsynced')
      .on(table.registeredAt)
      .where(sql`synced_revision < revision`),
  ],
);

export type LoggerRow = typeof loggers.$inferSelect;
