import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** Use `select()`, never `query.*`, which returns unmapped column names on sql.js. */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

export async function migrateDatabase(database: AppDatabase): Promise<void> {
  // The migrator is typed for expo-sqlite but uses only what every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled afterwards, because a generated migration may recreate a referenced table.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
