import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** The part of expo-sqlite that Drizzle uses, over a real database file. */
export function openDatabaseSync(name, _options, directoryUri) {
  const directory = fileURLToPath(directoryUri);
  mkdirSync(directory, { recursive: true });
  const database = new DatabaseSync(path.join(directory, name));

  function execute(sql, parameters, returnArrays) {
    const rows = database.prepare(sql, { returnArrays }).all(...parameters);
    return { getAllSync: () => rows, getFirstSync: () => rows[0] };
  }

  return {
    execSync: (sql) => database.exec(sql),
    prepareSync: (sql) => ({
      executeSync: (parameters) => execute(sql, parameters, false),
      executeForRawResultSync: (parameters) => execute(sql, parameters, true),
    }),
  };
}
