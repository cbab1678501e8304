import { AppError } from '@/src/domain/errors';
import { type LoggerRecord, MISSING_TIME_SEC } from '@/src/domain/readings';
import { formatRecordHex } from '@/src/domain/recordCodec';
import { SECONDS_PER_HOUR } from '@/src/domain/units';
import { listIntactExtractions } from '@/src/features/sessions/services/intactExtraction';
import type { Logger } from '@/src/services/logger/logger';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { findRemoteLogger } from './remoteLoggers';

/** A logger keeps recording after its extraction, and those readings are of no interest. */
const MAX_UNSAVED_DURATION_SEC = SECONDS_PER_HOUR;

/** The times are on the logger's clock. */
export interface UnsavedReadings {
  count: number;
  firstTimeSec: number;
  lastTimeSec: number;
}

/** Returns the readings that no known extraction holds, or null if an erase loses nothing. */
export async function findUnsavedReadings(
  services: PlatformServices,
  logger: Logger,
  mac: string,
): Promise<UnsavedReadings | null> {
  const { recordCount } = await logger.readStatus();
  if (recordCount === 0) {
    return null;
  }
  const firstRecord = await readRecord(logger, 0);
  const { timeSec: lastTimeSec } = await readRecord(logger, recordCount - 1);
  const savedUntilSec = await findSavedUntilSec(services, mac, formatRecordHex(firstRecord));

  // A blank last record has no time. One older than the extraction follows a clock restart.
  if (savedUntilSec === null || lastTimeSec === MISSING_TIME_SEC || lastTimeSec < savedUntilSec) {
    return { count: recordCount, firstTimeSec: firstRecord.timeSec, lastTimeSec };
  }
  if (lastTimeSec - savedUntilSec <= MAX_UNSAVED_DURATION_SEC) {
    return null;
  }
  const firstUnsavedIndex = await findFirstIndexAfter(logger, recordCount, savedUntilSec);
  const { timeSec: firstTimeSec } = await readRecord(logger, firstUnsavedIndex);
  return { count: recordCount - firstUnsavedIndex, firstTimeSec, lastTimeSec };
}

/** Returns how far the longest extraction that starts with `firstRecordHex` reaches. */
async function findSavedUntilSec(
  services: PlatformServices,
  mac: string,
  firstRecordHex: string,
): Promise<number | null> {
  const remoteExtraction = findRemoteLogger(services, mac)?.extraction;
  const extractions = [
    ...(await listIntactExtractions(services, mac, firstRecordHex)),
    ...(remoteExtraction?.firstRecordHex === firstRecordHex ? [remoteExtraction] : []),
  ];
  const endTimesSec = extractions.map(({ lastRecordTimeSec }) => lastRecordTimeSec);
  return endTimesSec.length === 0 ? null : Math.max(...endTimesSec);
}

/** A binary search, so 56,000 records take 16 requests. The last record is after `timeSec`. */
async function findFirstIndexAfter(
  logger: Logger,
  recordCount: number,
  timeSec: number,
): Promise<number> {
  let lowIndex = 0;
  let highIndex = recordCount - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((await readRecord(logger, middleIndex)).timeSec > timeSec) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

async function readRecord(logger: Logger, index: number): Promise<LoggerRecord> {
  const [record] = (await logger.readRecords(index, 1)).records;
  if (record === undefined) {
    throw new AppError('loggerMalformedReply', `The page at index ${index} has no record`);
  }
  return record;
}
