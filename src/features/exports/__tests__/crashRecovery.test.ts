// One extraction runs undisturbed, and the phone's storage is captured at every write and commit.
// Starting a new app on such a snapshot is the same as killing the process at that moment.
import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStore } from '@/dev/fakes/FakeFileStore';
import { addLoggerRow, LOGGER_MAC } from '@/dev/fixtures/loggerRow';
import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { recoverInterruptedWork } from '@/src/features/extraction/services/recovery';
import { listSessions } from '@/src/features/sessions/services/listSessions';
import { getCommitCountStore } from '@/src/services/db/transactions';

import { ensureFileIntact } from '../services/ensureFileIntact';
import { getSessionCsv } from '../services/exportFileRows';

/** Three pages, so that a chunk can be first, in the middle or last. */
const READING_COUNT = 450;
const { signal } = new AbortController();

let loggerId;
let loggerMemory;
let extractionTimeMs;
let expectedCsv;
let snapshots;

function toHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

function recordSnapshots(services) {
  const { files, publicDirectory, sqlite } = services;
  const recorded = [];
  let databaseBytes = sqlite.export();

  function takeSnapshot(name) {
    const stored = { files: new Map(files.contents), copies: new Map(publicDirectory.contents) };
    recorded.push({ name: `${recorded.length}: ${name}`, databaseBytes, ...stored });
  }

  const writeBytes = files.writeBytes.bind(files);
  files.writeBytes = async (path, bytes) => {
    for (const byteCount of [0, Math.floor(bytes.length / 2), bytes.length]) {
      await writeBytes(path, bytes.slice(0, byteCount));
      takeSnapshot(`write of ${byteCount} bytes to ${path}`);
    }
  };
  const move = files.move.bind(files);
  files.move = async (sourcePath, targetPath) => {
    await move(sourcePath, targetPath);
    takeSnapshot(`move to ${targetPath}`);
  };
  const writeCopy = publicDirectory.writeFile.bind(publicDirectory);
  publicDirectory.writeFile = async (location, bytes) => {
    for (const byteCount of [Math.floor(bytes.length / 2), bytes.length]) {
      await writeCopy(location, bytes.slice(0, byteCount));
      takeSnapshot(`copy of ${byteCount} bytes to ${location.fileName}`);
    }
  };
  getCommitCountStore(services).subscribe(() => {
    databaseBytes = sqlite.export();
    takeSnapshot('commit');
  });
  return recorded;
}

beforeAll(async () => {
  const services = await createNodeServices(new FakeClock());
  await addSignedInUser(services);
  loggerId = addLoggerRow(services).id;
  const logger = services.gatt.addLogger({ mac: LOGGER_MAC });
  logger.recordTrip(READING_COUNT, { hasExcursion: true });
  loggerMemory = logger.memory;
  await services.clock.advance((READING_COUNT - 1) * 300_000);
  extractionTimeMs = services.clock.getTimeMs();

  snapshots = recordSnapshots(services);
  const { id } = await services.clock.runUntilSettled(
    extractLogger(services, loggerId, { signal }),
  );
  expectedCsv = toHex(await services.files.readBytes(getSessionCsv(services, id).localPath));
});

/** Starts the app on `snapshot`. The logger is out of range until the operator extracts again. */
async function startApp({ databaseBytes, files, copies }) {
  const services = await createNodeServices(new FakeClock(extractionTimeMs + 60_000), {
    databaseBytes: databaseBytes.slice(),
    files: new FakeFileStore(new Map(files)),
  });
  copies.forEach((bytes, path) => services.publicDirectory.contents.set(path, bytes));
  await services.clock.runUntilSettled(recoverInterruptedWork(services));
  return services;
}

function getLatestSession(services) {
  return listSessions(services, { search: '', filter: 'all', limit: 1 })[0];
}

/** Returns the CSV that Open would show, or null if the app asks for the logger. */
async function openCsv(services) {
  const session = getLatestSession(services);
  if (session.state !== 'Complete') {
    return null;
  }
  try {
    const { localPath } = await ensureFileIntact(services, getSessionCsv(services, session.id).id);
    return toHex(await services.files.readBytes(localPath));
  } catch (error) {
    expect(error.code).toBe('readingsCorrupt');
    return null;
  }
}

async function getFinalCsv(services) {
  if ((await openCsv(services)) === null) {
    services.gatt.addLogger({ mac: LOGGER_MAC, memory: loggerMemory });
    await services.clock.runUntilSettled(extractLogger(services, loggerId, { signal }));
  }
  return openCsv(services);
}

function listFinalFiles(contents, extension) {
  return [...contents].filter(([path]) => path.endsWith(extension)).map(([, bytes]) => bytes);
}

test('the snapshots cover every kind of step', () => {
  const names = snapshots.map(({ name }) => name).join('\n');

  expect(names.match(/write of 0 bytes to .*\.bin/g)).toHaveLength(3);
  expect(names.match(/move to .*\.(csv|pdf)/g)).toHaveLength(2);
  expect(names.match(/commit/g).length).toBeGreaterThan(10);
});

test('a private file with a final name is whole at every moment', () => {
  for (const extension of ['.csv', '.pdf']) {
    const versions = snapshots.flatMap(({ files }) => listFinalFiles(files, extension).map(toHex));

    expect(new Set(versions).size).toBe(1);
  }
});

test('a crash at any moment ends with the same CSV, saved once and copied once', async () => {
  for (const snapshot of snapshots) {
    const services = await startApp(snapshot);

    const finalCsv = await getFinalCsv(services);

    const isExpected = (bytes) => toHex(bytes) === expectedCsv;
    expect({
      snapshot: snapshot.name,
      isIdentical: finalCsv === expectedCsv,
      originals: listFinalFiles(services.files.contents, '.csv').map(isExpected),
      copies: listFinalFiles(services.publicDirectory.contents, '.csv').map(isExpected),
      errors: services.crashReporter.errors,
    }).toEqual({
      snapshot: snapshot.name,
      isIdentical: true,
      originals: [true],
      copies: [true],
      errors: [],
    });
  }
});

test('a crash after the transfer needs neither the logger nor a tap', async () => {
  const firstExportIndex = snapshots.findIndex(({ name }) => name.endsWith('export.tmp'));

  for (const snapshot of snapshots.slice(firstExportIndex)) {
    const { state, files } = getLatestSession(await startApp(snapshot));

    expect([snapshot.name, state, files.length]).toEqual([snapshot.name, 'Complete', 2]);
  }
});

describe.each([
  ['truncates', (bytes) => bytes.slice(0, Math.floor(bytes.length / 2))],
  ['zeroes', (bytes) => new Uint8Array(bytes.length)],
])('a power loss that %s', (_name, damageBytes) => {
  test.each([
    ['the first chunk', /\/0\.bin$/],
    ['a later chunk', /\/[1-9]\d*\.bin$/],
    ['the CSV and the PDF', /\.(csv|pdf)$/],
    ['every file', /./],
  ])('%s after any commit ends with the same CSV', async (_target, pathPattern) => {
    const affectedSnapshots = snapshots.filter(
      ({ name, files }) =>
        name.endsWith('commit') && files.keys().some((path) => pathPattern.test(path)),
    );
    expect(affectedSnapshots.length).toBeGreaterThan(3);

    for (const snapshot of affectedSnapshots) {
      const files = [...snapshot.files].map(([path, bytes]) => [
        path,
        pathPattern.test(path) ? damageBytes(bytes) : bytes,
      ]);

      const finalCsv = await getFinalCsv(await startApp({ ...snapshot, files }));

      expect([snapshot.name, finalCsv === expectedCsv]).toEqual([snapshot.name, true]);
    }
  });
});
