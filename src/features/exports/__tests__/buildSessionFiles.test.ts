import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import {
  addBuildingSession,
  addCompletedSession,
  addFailedSession,
} from '@/dev/fixtures/completedSession';
import { listTripEvents } from '@/src/features/audit/services/listTripEvents';
import { requireCurrentUser } from '@/src/features/auth/services/currentUser';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { getLogger } from '@/src/features/loggers/services/loggerRows';
import { loadRecordRange } from '@/src/features/sessions/services/chunks';
import {
  findResumableSession,
  prepareResume,
} from '@/src/features/sessions/services/resumeSession';
import { getSession } from '@/src/features/sessions/services/sessionRows';
import { i18n } from '@/src/i18n';
import { describeError } from '@/src/utils/describeError';

import {
  buildPartialFiles,
  buildSessionFiles,
  finishPendingExports,
} from '../services/buildSessionFiles';
import { getSessionCsv, listSessionFiles } from '../services/exportFileRows';

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock(Date.parse('2026-03-05T23:04:09.750Z')));
});

function readCsvLines(session) {
  const bytes = services.files.contents.get(getSessionCsv(services, session.id).localPath);
  return Buffer.from(bytes).toString().trimEnd().split('\n');
}

function listFileKinds(session) {
  return listSessionFiles(services, session.id).map((file) => file.kind);
}

function listExportEvents({ id: sessionId, loggerId }) {
  return listTripEvents(services, { sessionId, loggerId }).map(({ outcome, detail }) => ({
    outcome,
    ...JSON.parse(detail),
  }));
}

describe('a transferred session', () => {
  test('gets both files, named after its logger and its start in UTC, queued for upload', async () => {
    services.clock.timeZone = 'Asia/Tokyo';
    const session = await addCompletedSession(services);

    expect(listSessionFiles(services, session.id)).toMatchObject([
      { fileName: `${session.loggerId}_20260305-230409.csv`, uploadState: 'Pending' },
      { fileName: `${session.loggerId}_20260305-230409.pdf`, uploadState: 'Pending' },
    ]);
  });

  test('ends Complete, with its logger Extracted', async () => {
    const session = await addCompletedSession(services);

    expect(session).toMatchObject({ state: 'Complete', limitStatus: 'withinLimits' });
    expect(getLogger(services, session.loggerId).status).toBe('Extracted');
  });

  test('has the CSV’s hash in its audit trail', async () => {
    const session = await addCompletedSession(services);

    const { sha256, fileName } = getSessionCsv(services, session.id);
    expect(listExportEvents(session)).toContainEqual({
      outcome: 'success',
      action: 'save',
      kind: 'CSV',
      fileName,
      sha256,
    });
  });

  test('is built once if two callers ask at the same time', async () => {
    const { id } = await addBuildingSession(services);

    const sessions = await Promise.all([
      buildSessionFiles(services, id),
      buildSessionFiles(services, id),
    ]);

    expect(sessions.map(({ state }) => state)).toEqual(['Complete', 'Complete']);
    expect(listExportEvents(sessions[0]).filter(({ action }) => action === 'save')).toHaveLength(2);
  });

  test('finishes by itself at the next start', async () => {
    const session = await addBuildingSession(services);

    await finishPendingExports(restartApp(services));

    expect(getSession(services, session.id).state).toBe('Complete');
  });

  test('from an empty logger has a CSV with only the header', async () => {
    const session = await addCompletedSession(services, { readingCount: 0 });

    expect(readCsvLines(session)).toEqual(['logger_id,timestamp,temperature_c,humidity_rh']);
  });

  test('keeps dots and 4 fields on a German phone', async () => {
    services.device.localeTag = 'de-DE';
    const session = await addCompletedSession(services, {
      temperaturesC: [-2.5],
      humiditiesRh: [40.5],
    });

    expect(readCsvLines(session)[1].split(',').slice(2)).toEqual(['-2.50', '40.5']);
  });

  test.each(['2026-03-29T02:00:00Z', '2026-10-25T02:00:00Z'])(
    'that ends at %s keeps every row across the clock change in Berlin',
    async (startedAt) => {
      services.clock.timeZone = 'Europe/Berlin';
      const session = await addCompletedSession(services, {
        readingCount: 5,
        logger: { intervalSec: 1800 },
        session: { startedAt },
      });

      const times = readCsvLines(session)
        .slice(1)
        .map((line) => line.split(',')[1].slice(11));
      expect(times).toEqual(['00:00:00Z', '00:30:00Z', '01:00:00Z', '01:30:00Z', '02:00:00Z']);
      expect(session.warnings).toEqual([]);
    },
  );

  test('has one excursion where 20 readings span two chunks', async () => {
    const session = await addCompletedSession(services, {
      temperaturesC: (seq) => (seq >= 190 && seq < 210 ? 12 : 5),
    });

    expect(session.longestExcursions).toMatchObject([{ startSeq: 190, readingCount: 20 }]);
  });

  test('with a corrupt chunk exports nothing and can be resumed', async () => {
    const session = await addBuildingSession(services);
    services.files.contents.get(`sessions/${session.id}/chunks/200.bin`).fill(0);

    await finishPendingExports(services);

    expect(listFileKinds(session)).toEqual([]);
    expect(findResumableSession(services, session.loggerId)).toMatchObject({
      state: 'Failed',
      error: 'readingsCorrupt',
    });
  });
});

describe('a full disk', () => {
  let session;
  let error;

  beforeEach(async () => {
    session = await addBuildingSession(services, { readingCount: 20_000 });
    services.files.capacityBytes -= services.files.getFreeBytes();
    error = await buildSessionFiles(services, session.id).catch((thrown) => thrown);
  });

  test('names the space to free', () => {
    expect(describeError(i18n.t, error)).toBe('Free space needed: 3 MB.');
  });

  test('is stored on the session and in the audit trail', () => {
    expect(getSession(services, session.id)).toMatchObject({
      state: 'Building',
      error: 'storageFull',
    });
    expect(listExportEvents(session)).toMatchObject([
      { outcome: 'failure', errorCode: 'storageFull' },
    ]);
  });

  test('needs one Retry and no logger once that space is free', async () => {
    services.files.capacityBytes += error.parameters.megabytes * 1_000_000;

    const retried = await buildSessionFiles(services, session.id);

    expect(retried).toMatchObject({ state: 'Complete', error: null });
    expect(readCsvLines(session)).toHaveLength(20_001);
  });

  test('that has room for the CSV alone saves the CSV', async () => {
    services.files.capacityBytes += 1_600_000;

    await finishPendingExports(services);

    expect(listFileKinds(session)).toEqual(['CSV']);
  });
});

describe('a PDF build that does not finish', () => {
  let session;
  let loadFonts;

  beforeEach(async () => {
    session = await addBuildingSession(services);
    loadFonts = jest.fn(services.reportAssets.loadFonts);
    services.reportAssets = { loadFonts };
  });

  /** Starts the app, and abandons it in the middle of the PDF as a killed process does. */
  function startAndKillApp() {
    return new Promise((resolve) => {
      loadFonts.mockImplementationOnce(() => new Promise(() => resolve()));
      void finishPendingExports(restartApp(services));
    });
  }

  test('leaves the CSV saved, queued and copied', async () => {
    loadFonts.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(buildSessionFiles(services, session.id)).rejects.toMatchObject({
      code: 'pdfBuildFailed',
    });
    expect(listSessionFiles(services, session.id)).toMatchObject([
      { kind: 'CSV', uploadState: 'Pending', copyDirectory: 'Documents/SHP-20418' },
    ]);
  });

  test('is tried again at the next start', async () => {
    await startAndKillApp();

    await finishPendingExports(restartApp(services));

    expect(listFileKinds(session)).toEqual(['CSV', 'PDF']);
  });

  test('waits for Retry after the second time', async () => {
    await startAndKillApp();
    await startAndKillApp();

    await finishPendingExports(services);

    expect(getSession(services, session.id).error).toBe('pdfBuildFailed');
    expect((await buildSessionFiles(services, session.id)).state).toBe('Complete');
  });
});

describe('partial files', () => {
  let session;

  beforeEach(async () => {
    session = await addFailedSession(services, { readingCount: 1000, receivedCount: 400 });
  });

  test('hold the received readings and say that they are partial', async () => {
    const exported = await buildPartialFiles(services, session.id);

    expect(readCsvLines(session)).toHaveLength(401);
    expect(getSessionCsv(services, session.id).fileName).toMatch(/_partial\.csv$/);
    expect(exported).toMatchObject({
      state: 'Failed',
      warnings: ['partialTransfer'],
      limitStatus: 'indeterminate',
    });
  });

  test('end before a corrupt chunk', async () => {
    services.files.contents.get(`sessions/${session.id}/chunks/200.bin`).fill(0);

    await buildPartialFiles(services, session.id);

    expect(readCsvLines(session)).toHaveLength(201);
  });

  test('make Resume continue in a new session with the same readings', async () => {
    const exported = await buildPartialFiles(services, session.id);

    const resumed = await prepareResume(services, exported, requireCurrentUser(services));

    const range = { startSeq: 0, count: 1000 };
    expect(resumed.id).not.toBe(session.id);
    expect(await loadRecordRange(services, resumed.id, range)).toEqual(
      await loadRecordRange(services, session.id, range),
    );
    expect(findResumableSession(services, session.loggerId)).toEqual(resumed);
  });

  test('keep Resume out while they are being saved', async () => {
    const { signal } = new AbortController();
    const building = buildPartialFiles(services, session.id);

    await expect(extractLogger(services, session.loggerId, { signal })).rejects.toMatchObject({
      code: 'loggerInUse',
    });
    await building;
  });

  test('are complete files if the session failed after its last reading', async () => {
    const { id } = await addFailedSession(services, { readingCount: 50, receivedCount: 50 });

    expect(await buildPartialFiles(services, id)).toMatchObject({
      state: 'Complete',
      warnings: [],
    });
  });
});
