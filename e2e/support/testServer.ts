import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  createServerEnvironment,
  deleteServerData,
  findServerPython,
  getDatabaseUrl,
  prepareDatabase,
} from '@/dev/tools/serverEnvironment';

const START_TIMEOUT_MS = 60_000;
const SETUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  listener.close();
  return port;
}

async function waitUntilListening(baseUrl) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${baseUrl}/health`).catch(() => null);
    if (response !== null) {
      return;
    }
    await sleep(100);
  }
  throw new Error(`${baseUrl} did not answer within ${START_TIMEOUT_MS} ms`);
}

/** Starts the ASGI application `appName` on loopback. `kill` ends it as a crash would. */
async function startProcess(python, env, appName, port) {
  const options = ['--port', String(port), '--log-level', 'warning', '--timeout-keep-alive', '75'];
  const child = spawn(python, ['-m', 'uvicorn', appName, ...options], { env, stdio: 'inherit' });
  const exit = once(child, 'exit');
  const baseUrl = `http://127.0.0.1:${port}`;
  await waitUntilListening(baseUrl);
  return {
    baseUrl,
    port,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Starts the real API on a new database that holds the test logins. */
async function startTestServer() {
  const python = findServerPython();
  const databaseName = `coldtrail_test_${randomUUID().replaceAll('-', '')}`;
  const env = createServerEnvironment(getDatabaseUrl(databaseName));
  prepareDatabase(python, env);

  const processes = [];
  /** Starts another API process on the same data: on a free port, or on a killed one's. */
  async function startApiProcess(port) {
    const api = await startProcess(python, env, 'preview_app:app', port ?? (await findFreePort()));
    processes.push(api);
    return api;
  }
  const api = await startApiProcess();

  return {
    baseUrl: api.baseUrl,
    databaseUrl: env.DATABASE_URL,
    storageDirectory: env.STORAGE_DIRECTORY,
    api,
    startApiProcess,
    async stop() {
      await Promise.all(processes.map((started) => started.kill()));
      deleteServerData(python, env);
    },
  };
}

/** Runs one server for the calling test file. The result is filled in before the first test. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  }, SETUP_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}

export async function startFaultServer() {
  const env = createServerEnvironment(getDatabaseUrl());
  return startProcess(findServerPython(), env, 'fault_server:app', await findFreePort());
}
