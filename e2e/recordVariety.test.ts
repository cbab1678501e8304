import { TEST_LOGINS } from '@/dev/testLogins';
import { AppError } from '@/src/domain/errors';
import { MS_PER_DAY, MS_PER_SECOND } from '@/src/domain/units';
import { signIn } from '@/src/features/auth/services/signIn';
import { signOut } from '@/src/features/auth/services/signOut';
import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';
import { receiveLogger } from '@/src/features/loggers/services/receiveLogger';
import { findResumableSession } from '@/src/features/sessions/services/resumeSession';
import { saveSettings } from '@/src/features/settings/services/settingsStore';
import { fetchSession } from '@/src/features/upload-history/services/historyRequests';
import { runSync } from '@/src/features/uploads/services/syncWorker';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';

import { FieldPhone } from './support/FieldPhone';
import { expectSameEvents } from './support/serverData';
import { setUpTestServer } from './support/testServer';

const NOTHING_UNSENT = { fileCount: 0, failedFileCount: 0, recordCount: 0, refusedRecordCount: 0 };

const server = setUpTestServer();
let phone;
let logger;

beforeEach(async () => {
  phone = await FieldPhone.signIn(server);
  logger = phone.addLogger();
});

async function expectEverythingAccepted({ services } = phone) {
  await runSync(services);
  expect(countUnsent(services)).toEqual(NOTHING_UNSENT);
  expectSameEvents(server, services);
}

/** Aborts the transfer with `reason` once some readings are stored. */
async function interruptExtraction(loggerRow, reason) {
  const controller = new AbortController();
  const extraction = extractLogger(phone.services, loggerRow.id, {
    signal: controller.signal,
    onProgress: ({ receivedCount }) => receivedCount > 0 && controller.abort(reason),
  });
  await expect(phone.runUntilSettled(extraction)).rejects.toThrow();
}

describe('the server accepts every record, event and file of', () => {
  test('an empty logger', async () => {
    await phone.extract(await phone.register(logger));

    await expectEverythingAccepted();
  });

  test('a logger whose clock restarted in 1970', async () => {
    const loggerRow = await phone.register(logger);
    await phone.recordTrip(logger);
    logger.replaceBattery();
    await phone.recordTrip(logger);
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });

  test('a logger with only missing values', async () => {
    const loggerRow = await phone.register(logger);
    logger.loadReadings([{ timeSec: 0xffffffff, temperatureC: null, humidityRh: null }]);
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });

  test.each(['1970-01-01T00:00:00Z', '2099-12-31T00:00:00Z'])('a phone set to %s', async (time) => {
    const loggerRow = await phone.register(logger);
    logger.replaceBattery();
    await phone.recordTrip(logger);
    phone.services.clock.setTimeMs(Date.parse(time));
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });

  test('a cancelled transfer', async () => {
    const loggerRow = await phone.register(logger);
    await phone.recordTrip(logger, 2000);
    await interruptExtraction(loggerRow);

    await expectEverythingAccepted();
  });

  test('a partial export that is then resumed', async () => {
    const loggerRow = await phone.register(logger);
    await phone.recordTrip(logger, 2000);
    await interruptExtraction(loggerRow, new AppError('transferStopped', 'Stopped by the test'));
    const { id } = findResumableSession(phone.services, loggerRow.id);
    await phone.runUntilSettled(buildPartialFiles(phone.services, id));
    await expectEverythingAccepted();
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });

  test('a full logger with 60,000 excursions', async () => {
    const loggerRow = await phone.register(logger);
    const startTimeSec = logger.getClockSec();
    logger.loadReadings(
      Array.from({ length: 60_000 }, (_, index) => ({
        timeSec: startTimeSec + index * 300,
        temperatureC: index % 2 === 0 ? -127 : 127,
        humidityRh: 50,
      })),
    );
    await phone.services.clock.advance(60_000 * 300 * MS_PER_SECOND);
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });

  test('extreme limits and a non-ASCII title', async () => {
    const limits = { tempLowC: -100, tempHighC: 100, rhLow: 99.9, rhHigh: 100 };
    await saveSettings(phone.services, { reportTitle: 'Kühlkette Łódź – 2 °C' });
    const loggerRow = await phone.register(logger, 'SHP-1', { limits });
    await phone.recordTrip(logger);
    await phone.extract(loggerRow);

    await expectEverythingAccepted();
  });
});

test('a session that the next shift sends belongs to whoever extracted it', async () => {
  const session = await phone.completeTrip('SHP-1');
  await signOut(phone.services, { unsentFileCount: 2 });
  await signIn(phone.services, TEST_LOGINS.supervisor);

  await expectEverythingAccepted();

  const { extractedBy, files } = await fetchSession(phone.services, session.id);
  const ownerEmails = [extractedBy, ...files.map(({ owner }) => owner)].map(({ email }) => email);
  expect(ownerEmails).toEqual(Array(3).fill(TEST_LOGINS.operator.email));
});

test('a session is linked to its registration although its phone is a week behind', async () => {
  const registration = await phone.register(logger, 'SHP-2');
  await phone.recordTrip(logger);
  await phone.syncRecords();
  const destination = await FieldPhone.signIn(server, TEST_LOGINS.supervisor);
  const { services } = destination;
  services.clock.setTimeMs(services.clock.getTimeMs() - 7 * MS_PER_DAY);
  services.gatt.addLogger({ mac: logger.options.mac, memory: logger.memory });
  const request = { macLabel: logger.options.mac, shipmentLabel: 'SHP-2' };
  await destination.syncRecords();
  const { signal } = new AbortController();
  const loggerRow = await destination.runUntilSettled(receiveLogger(services, request, { signal }));
  const session = await destination.extract(loggerRow);

  await expectEverythingAccepted(destination);

  const detail = await fetchSession(services, session.id);
  expect(detail).toMatchObject({ registration: { loggerId: registration.id }, flags: [] });
});
