import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** expo-sqlite keeps a statement in native memory until it is finalized. */
export const openStatements = new Set();

/** The part of expo-sqlite that Drizzle uses, over a real database file. */
export function openDatabaseSync(name, _options, directoryUri) {
  const directory = fileURLToPath(directoryUri);
  mkdirSync(directory, { recursive: true });
  const database = new DatabaseSync(path.join(directory, name));

  function prepareSync(sql) {
    function execute(parameters, returnArrays) {
      const rows = database.prepare(sql, { returnArrays }).all(...parameters);
      const { changes } = database.prepare('SELECT changes() AS changes').get();
      return { changes, getAllSync: () => rows };
    }

    const statement = {
      executeSync: (parameters) => execute(parameters, false),
      executeForRawResultSync: (parameters) => execute(parameters, true),
      finalizeSync: () => openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  }

  return { execSync: (sql) => database.exec(sql), prepareSync };
}
