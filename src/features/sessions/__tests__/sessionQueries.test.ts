import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import {
  addBuildingSession,
  addCompletedSession,
  addFailedSession,
} from '@/dev/fixtures/completedSession';
import {
  listSessionFiles,
  updateUploadState,
} from '@/src/features/exports/services/exportFileRows';

import { listIntactExtractions } from '../services/intactExtraction';
import { listSessions } from '../services/listSessions';
import { findResumableSession } from '../services/resumeSession';
import { listUnsyncedSessions, markSessionSynced, updateSession } from '../services/sessionRows';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
});

describe('listSessions', () => {
  function listShipmentIds(query) {
    const sessions = listSessions(services, { search: '', filter: 'all', limit: 20, ...query });
    return sessions.map((session) => session.shipmentId);
  }

  beforeEach(async () => {
    const uploaded = await addCompletedSession(services, {
      logger: { shipmentId: 'SEA-1', mac: 'BC:57:29:00:AA:01' },
      temperaturesC: [5, 12, 5],
    });
    for (const file of listSessionFiles(services, uploaded.id)) {
      updateUploadState(services, file.id, { uploadState: 'Uploaded' });
    }
    await addCompletedSession(services, { logger: { shipmentId: 'AIR-2' }, readingCount: 3 });
  });

  test.each([
    [{}, ['AIR-2', 'SEA-1']],
    [{ limit: 1 }, ['AIR-2']],
    [{ filter: 'notInLimits' }, ['SEA-1']],
    [{ filter: 'notUploaded' }, ['AIR-2']],
    [{ search: ' air ' }, ['AIR-2']],
    [{ search: 'se a' }, ['SEA-1']],
    [{ search: 'aa-01' }, ['SEA-1']],
    [{ search: '%' }, []],
  ])('%j lists %j', (query, expected) => {
    expect(listShipmentIds(query)).toEqual(expected);
  });
});

describe('findResumableSession', () => {
  test.each([
    ['has readings', { receivedCount: 200 }, true],
    ['has no readings', { receivedCount: 0 }, false],
    ['lost its records', { receivedCount: 200, session: { error: 'loggerMemoryChanged' } }, false],
    [
      'cannot rebuild its CSV',
      { receivedCount: 200, session: { state: 'Building', error: 'csvMismatch' } },
      false,
    ],
    ['was cancelled', { receivedCount: 200, session: { state: 'Cancelled' } }, false],
  ])('for a stopped session that %s', async (_name, fixture, isExpected) => {
    const session = await addFailedSession(services, fixture);

    expect(findResumableSession(services, session.loggerId)).toEqual(isExpected ? session : null);
  });
});

describe('listUnsyncedSessions', () => {
  test('leaves out a running transfer', async () => {
    await addBuildingSession(services, { session: { state: 'Transferring' } });

    expect(listUnsyncedSessions(services, 10)).toEqual([]);
  });

  test('keeps a session that changed while it was being sent', async () => {
    const sent = await addBuildingSession(services);
    updateSession(services, sent.id, { error: 'storageFull' });

    markSessionSynced(services, sent.id, sent.revision);

    expect(listUnsyncedSessions(services, 10)).toHaveLength(1);
  });
});

describe('listIntactExtractions', () => {
  test.each([
    ['only the CSV is lost', /\.csv$/, 1],
    ['only the chunks are lost', /\.bin$/, 1],
    ['both are lost', /\.(csv|bin)$/, 0],
  ])('when %s', async (_name, lostPathPattern, expectedCount) => {
    const { mac, firstRecordHex } = await addCompletedSession(services);
    for (const [path, bytes] of services.files.contents) {
      if (lostPathPattern.test(path)) {
        bytes.fill(0);
      }
    }

    expect(await listIntactExtractions(services, mac, firstRecordHex)).toHaveLength(expectedCount);
  });
});
