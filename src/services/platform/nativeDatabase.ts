import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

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
  const database = drizzle(connection);
  await migrateDatabase(database);
  return database;
}
