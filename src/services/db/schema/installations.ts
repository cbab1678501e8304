import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * One row per hash chain. The row with the highest `position` takes new events.
 * There is more than one only after the phone was restored from a backup.
 */
export const installations = sqliteTable('installations', {
  position: integer('position').primaryKey(),
  id: text('id').notNull().unique(),
  /** Proves to the server that records come from this phone. All rows hold the same key. */
  key: text('key').notNull(),
  /** The head of the chain, kept apart from the events so that removing the last ones shows. */
  lastSequence: integer('last_sequence').notNull().default(0),
  lastHash: text('last_hash').notNull(),
  /** The server has answered for every event up to this sequence number. */
  syncedSequence: integer('synced_sequence').notNull().default(0),
  /** Set once the server is seen to hold events of this chain that the phone lacks. */
  firstMissingSequence: integer('first_missing_sequence'),
  /** Where the next request for the server's logger feed starts. */
  loggerFeedCursor: text('logger_feed_cursor'),
});

export type InstallationRow = typeof installations.$inferSelect;
