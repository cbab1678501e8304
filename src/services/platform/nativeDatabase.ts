import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import { type AppDatabase, migrateDatabase } from '@/src/services/db/database';

import { getPrivateDirectory } from './nativeFileStore';

/** The connection is shared by the screens and the background task, and is never closed. */
export async function openNativeDatabase(): Promise<AppDatabase> {
  const connection = openDatabaseSync('coldtrail.db', {}, getPrivateDirectory().uri);
  connection.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA busy_timeout = 5000;
  `);
  const database = drizzle(createFinalizingClient(connection));
  await migrateDatabase(database);
  return database;
}

/**
 * Drizzle prepares a statement for every query and never finalizes it, and expo-sqlite keeps it in
 * native memory until the connection closes. This client finalizes each statement after its run.
 */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const prepareSync = (source: string): object => ({
    executeSync: (parameters: SQLiteBindParams) =>
      runStatement(connection, source, (statement) => statement.executeSync(parameters)),
    executeForRawResultSync: (parameters: SQLiteBindParams) =>
      runStatement(connection, source, (statement) =>
        statement.executeForRawResultSync(parameters),
      ),
  });
  // Drizzle's driver calls nothing else on the client.
  return { prepareSync } as SQLiteDatabase;
}

function runStatement(
  connection: SQLiteDatabase,
  source: string,
  execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
): Partial<SQLiteExecuteSyncResult<unknown>> {
  const statement = connection.prepareSync(source);
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    const { changes, lastInsertRowId } = result;
    return {
      changes,
      lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}
