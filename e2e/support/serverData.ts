import { execFile, execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, rmSync } from 'node:fs';

import { listAllEvents } from '@/dev/fixtures/auditTrail';
import { createServerEnvironment } from '@/dev/tools/serverEnvironment';
import { listInstallations } from '@/src/features/audit/services/installations';

export function runSql(server, input) {
  const options = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '-vON_ERROR_STOP=1'];
  return execFileSync('psql', [...options, server.databaseUrl], { input, encoding: 'utf8' });
}

/** Reads PostgreSQL directly, so that the API cannot hide a doubled row. */
export function queryServer(server, query) {
  return JSON.parse(
    runSql(server, `SELECT coalesce(json_agg(result), '[]') FROM (${query}) result`),
  );
}

/** Returns the server's events of every installation that the phone has had, in chain order. */
export function listServerEvents(server, services) {
  return listInstallations(services).flatMap(({ id }) =>
    queryServer(
      server,
      `SELECT id, sequence, hash, flags FROM audit_events
       WHERE installation_id = '${id}' ORDER BY sequence, received_at`,
    ),
  );
}

/** The server flags an event whose fields do not give its hash, so equal hashes mean equal fields. */
export function expectSameEvents(server, services) {
  const phoneEvents = listAllEvents(services);
  expect(listServerEvents(server, services)).toEqual(
    phoneEvents.map(({ id, sequence, hash }) => ({ id, sequence, hash, flags: [] })),
  );
}

/** Returns the output of `coldtrail verify-chains`: one line per installation. */
export function verifyServerChains(server) {
  const env = createServerEnvironment(server.databaseUrl);
  const command = ['-C', 'server', 'run', 'coldtrail', 'verify-chains'];
  // The exit code is 1 if any phone's chain is broken, which another test may intend.
  return new Promise((resolve) =>
    execFile('poetry', command, { env }, (_error, output) => resolve(output)),
  );
}

/** Backs up the database and the stored files. Returns a function that restores both. */
export function backUpServer(server) {
  const { storageDirectory } = server;
  const backupDirectory = `${storageDirectory}-backup`;
  const dump = execFileSync('pg_dump', ['--clean', server.databaseUrl]);
  mkdirSync(storageDirectory, { recursive: true });
  cpSync(storageDirectory, backupDirectory, { recursive: true });

  return async function restoreServer() {
    await server.api.kill();
    runSql(server, dump);
    rmSync(storageDirectory, { recursive: true });
    cpSync(backupDirectory, storageDirectory, { recursive: true });
    rmSync(backupDirectory, { recursive: true });
    server.api = await server.startApiProcess(server.api.port);
  };
}
