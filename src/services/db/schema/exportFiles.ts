import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ErrorCode, ErrorParameters } from '@/src/domain/errors';

import { sessions } from './sessions';

/** Inserting a row queues its file for upload. */
export const exportFiles = sqliteTable(
  'export_files',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    kind: text('kind', { enum: ['CSV', 'PDF'] }).notNull(),
    /** Relative to the file store. */
    localPath: text('local_path').notNull(),
    fileName: text('file_name').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    sha256: text('sha256').notNull(),
    /** Hashes of earlier builds of this file, one of which the server may hold. */
    previousSha256s: text('previous_sha256s', { mode: 'json' })
      .$type<string[]>()
      .notNull()
      .default([]),
    pageCount: integer('page_count'),
    createdAt: text('created_at').notNull(),
    /** When the copy was placed in the public directory. Null while it is pending. */
    copiedAt: text('copied_at'),
    /** The copy's directory as users see it, such as `Documents/SHP-1`. */
    copyDirectory: text('copy_directory'),

    uploadState: text('upload_state', { enum: ['Pending', 'Uploading', 'Uploaded', 'Failed'] })
      .notNull()
      .default('Pending'),
    attempts: integer('attempts').notNull().default(0),
    nextAttemptAt: text('next_attempt_at'),
    lastError: text('last_error').$type<ErrorCode>(),
    lastErrorParameters: text('last_error_parameters', { mode: 'json' }).$type<ErrorParameters>(),
    remoteUrl: text('remote_url'),
  },
  (table) => [
    uniqueIndex('export_files_session_kind').on(table.sessionId, table.kind),
    index('export_files_upload_state').on(table.uploadState, table.createdAt),
    index('export_files_upload_order')
      .on(table.attempts, table.createdAt, table.kind)
      .where(sql`upload_state NOT IN ('Uploading', 'Uploaded')`),
    index('export_files_copied_at').on(table.copiedAt),
  ],
);

export type ExportFileRow = typeof exportFiles.$inferSelect;
export type FileKind = ExportFileRow['kind'];
