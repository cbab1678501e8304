import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Logger rows, sessions and audit events that the server refused at their latest attempt. */
export const syncRefusals = sqliteTable('sync_refusals', {
  recordId: text('record_id').primaryKey(),
  /** The server's technical explanation. */
  message: text('message').notNull(),
});
