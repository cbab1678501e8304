import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addFailedSession } from '@/dev/fixtures/completedSession';
import { createRecords, TRIP_START_SEC } from '@/dev/fixtures/trip';
import { formatRecordHex } from '@/src/domain/recordCodec';

import {
  appendRecords,
  discardCorruptChunks,
  discardReadings,
  loadRecordRange,
} from '../services/chunks';
import { getSession } from '../services/sessionRows';
import { loadReadingPage } from '../services/tripReadings';

const RECORDS = createRecords({ readingCount: 1000 });

let services;
let session;
let secondChunkPath;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  session = await addFailedSession(services, { records: RECORDS, receivedCount: 600 });
  secondChunkPath = `sessions/${session.id}/chunks/200.bin`;
});

test('appending commits the progress and what identifies the records', async () => {
  const row = await appendRecords(services, session.id, RECORDS.slice(600, 650), {
    lastRecordIndex: 1649,
  });

  expect(row).toMatchObject({
    receivedCount: 650,
    lastRecordIndex: 1649,
    firstRecordHex: formatRecordHex(RECORDS[0]),
    lastRecordTimeSec: RECORDS[649].timeSec,
  });
});

test('a range is read across chunk boundaries', async () => {
  const records = await loadRecordRange(services, session.id, { startSeq: 190, count: 220 });

  expect(records).toEqual(RECORDS.slice(190, 410));
});

test('a range ends at the last stored record', async () => {
  const records = await loadRecordRange(services, session.id, { startSeq: 590, count: 50 });

  expect(records).toEqual(RECORDS.slice(590, 600));
});

test('a full disk keeps the stored readings and names the space to free', async () => {
  services.files.capacityBytes = 0;

  await expect(
    appendRecords(services, session.id, RECORDS.slice(600), { lastRecordIndex: 999 }),
  ).rejects.toMatchObject({ code: 'storageFull', parameters: { megabytes: 1 } });
  expect(getSession(services, session.id).receivedCount).toBe(600);
});

describe.each([
  ['missing', (contents, path) => contents.delete(path)],
  ['truncated', (contents, path) => contents.set(path, contents.get(path).slice(0, 800))],
  ['zeroed', (contents, path) => contents.get(path).fill(0)],
  ['off by one bit', (contents, path) => (contents.get(path)[13] ^= 1)],
])('a chunk that is %s', (_name, damageFile) => {
  beforeEach(() => {
    damageFile(services.files.contents, secondChunkPath);
  });

  test('is never returned', async () => {
    await expect(
      loadRecordRange(services, session.id, { startSeq: 0, count: 600 }),
    ).rejects.toMatchObject({ code: 'readingsCorrupt' });
  });

  test('moves the progress back to the record before it', async () => {
    await discardCorruptChunks(services, session.id);

    expect(getSession(services, session.id)).toMatchObject({
      receivedCount: 200,
      lastRecordIndex: 199,
    });
  });
});

test('discardReadings removes every chunk file', () => {
  discardReadings(services, session.id);

  expect(services.files.contents.size).toBe(0);
  expect(getSession(services, session.id).receivedCount).toBe(0);
});

test('a page of readings has the estimated times', async () => {
  const records = RECORDS.map((record, seq) => ({ ...record, timeSec: seq * 300 }));
  const clocks = { loggerClockSec: 999 * 300, phoneClockSec: TRIP_START_SEC + 999 * 300 };
  const unsetClockSession = await addFailedSession(services, {
    records,
    receivedCount: 600,
    session: clocks,
  });

  const page = await loadReadingPage(services, unsetClockSession, { startSeq: 250, count: 1 });

  expect(page).toEqual([{ ...RECORDS[250], seq: 250 }]);
});
