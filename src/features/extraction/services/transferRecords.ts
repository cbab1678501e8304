import { AppError } from '@/src/domain/errors';
import type { ProgressUpdater } from '@/src/domain/extractionProgress';
import { MS_PER_SECOND } from '@/src/domain/units';
import { updateSession } from '@/src/features/sessions/services/sessionRows';
import type { LoggerRow } from '@/src/services/db/schema/loggers';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { Logger } from '@/src/services/logger/logger';
import { throwIfAborted } from '@/src/services/logger/loggerErrors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { createRateMeter } from './rateMeter';
import { RecordCursor } from './RecordCursor';
import { RecordWriter } from './RecordWriter';
import { TransferLink } from './TransferLink';
import { TransferWatchdog } from './TransferWatchdog';

const PAGE_SIZE = 200;
const MAX_RECORD_COUNT = 1_000_000;

interface TransferOptions {
  loggerRow: LoggerRow;
  session: SessionRow;
  signal: AbortSignal;
  updateProgress: ProgressUpdater;
}

/**
 * Downloads the records that `session` lacks. Whether it resolves or rejects, the link is closed
 * and no write is pending afterwards.
 */
export async function transferRecords(
  services: PlatformServices,
  { loggerRow, session, signal, updateProgress }: TransferOptions,
): Promise<void> {
  // A stall and a failed write happen outside the request loop, and end it through this signal.
  const failure = new AbortController();
  const failures: unknown[] = [];
  function failTransfer(error: unknown): void {
    failures.push(error);
    failure.abort();
  }

  const writer = new RecordWriter(services, session.id, failTransfer);
  const watchdog = new TransferWatchdog(services, () =>
    failTransfer(new AppError('transferStalled', 'No page was received for two minutes')),
  );
  const link = new TransferLink(services, {
    loggerRow,
    signal: AbortSignal.any([signal, failure.signal]),
    watchdog,
    updateProgress,
  });

  try {
    const countedSession = await link.runRequest((logger) =>
      beginTransfer(services, logger, session),
    );
    updateProgress({ expectedCount: countedSession.expectedCount });
    await readPages(services, countedSession, { link, writer, updateProgress });
  } catch (error) {
    failures.push(error);
  }
  watchdog.stop();
  await Promise.all([link.disconnect(), writer.waitUntilIdle()]);

  throwIfAborted(signal);
  if (failures.length > 0) {
    throw failures[0];
  }
}

/** A resumed session keeps the count and both clocks from its start. */
async function beginTransfer(
  services: PlatformServices,
  logger: Logger,
  session: SessionRow,
): Promise<SessionRow> {
  if (session.loggerClockSec !== null) {
    return updateSession(services, session.id, { state: 'Transferring' });
  }
  const intervalSec = (await logger.readIntervalSec()) ?? session.intervalSec;
  const { recordCount, loggerClockSec } = await logger.readStatus();
  if (recordCount > MAX_RECORD_COUNT) {
    throw new AppError(
      'loggerRecordCountInvalid',
      `Record count ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
    );
  }
  return updateSession(services, session.id, {
    ...logger.info,
    state: 'Transferring',
    intervalSec,
    expectedCount: recordCount,
    loggerClockSec,
    phoneClockSec: Math.floor(services.clock.getTimeMs() / MS_PER_SECOND),
  });
}

async function readPages(
  services: PlatformServices,
  session: SessionRow,
  {
    link,
    writer,
    updateProgress,
  }: { link: TransferLink; writer: RecordWriter; updateProgress: ProgressUpdater },
): Promise<void> {
  const cursor = await RecordCursor.load(services, session);
  const measureRate = createRateMeter(services.clock, cursor.receivedCount);

  while (!cursor.isAtEnd) {
    const records = await link.runRequest((logger, retryCount) =>
      cursor.readNextRecords(logger, PAGE_SIZE / 2 ** retryCount),
    );
    writer.enqueueRecords(records, cursor.lastRecordIndex);
    const { receivedCount } = cursor;
    updateProgress({ receivedCount, recordsPerSecond: measureRate(receivedCount) });
  }
}
