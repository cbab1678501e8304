import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/coldtrail_dev';
const TOKEN_SECRET = 'coldtrail-development-secret-never-for-production';

export interface ServerEnvironment extends NodeJS.ProcessEnv {
  DATABASE_URL: string;
  STORAGE_DIRECTORY: string;
}

/** Returns the address in DATABASE_URL, with `databaseName` in place of its own if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const address = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(address)) {
    throw new Error(`DATABASE_URL is not a URL. Use this form: ${DEFAULT_DATABASE_URL}`);
  }
  const url = new URL(address);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

/** Each database has its own storage directory, which git ignores. */
export function createServerEnvironment(databaseUrl: string): ServerEnvironment {
  const databaseName = path.basename(new URL(databaseUrl).pathname);
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: path.resolve('output/server', databaseName),
    TOKEN_SECRET,
    PYTHONPATH: path.resolve('dev/server'),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the interpreter that has the server's packages. */
export function findServerPython(): string {
  const script = 'import coldtrail_server, sys; print(sys.executable)';
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-I', '-c', script], {
    encoding: 'utf8',
  });
  if (result.error !== undefined) {
    throw new Error('Poetry was not found. Install it, then run: poetry -C server install');
  }
  if (result.status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return result.stdout.trim();
}

function runDatabaseScript(python: string, env: ServerEnvironment, options: string[]): void {
  const result = spawnSync(python, ['-m', 'prepare_database', ...options], {
    env,
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new Error(result.stderr.trim());
  }
}

/** Creates and migrates the database, and adds the test logins. */
export function prepareDatabase(python: string, env: ServerEnvironment): void {
  runDatabaseScript(python, env, []);
}

export function deleteServerData(python: string, env: ServerEnvironment): void {
  runDatabaseScript(python, env, ['--drop']);
  rmSync(env.STORAGE_DIRECTORY, { recursive: true, force: true });
}
