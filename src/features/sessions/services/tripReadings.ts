import { eq } from 'drizzle-orm';

import { type LoggerRecord, type Readings, sliceRecords } from '@/src/domain/readings';
import { estimateTimes, type TripTiming } from '@/src/domain/timeEstimation';
import { MS_PER_SECOND } from '@/src/domain/units';
import type { Trip } from '@/src/domain/warnings';
import { loggers } from '@/src/services/db/schema/loggers';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { loadRecordColumns, loadRecordRange } from './chunks';

export interface ReadingRow extends LoggerRecord {
  seq: number;
}

function parseTimeSec(isoTime: string): number {
  return Math.floor(Date.parse(isoTime) / MS_PER_SECOND);
}

function getListedAtSec(services: PlatformServices, loggerId: string): number {
  const logger = services.database.select().from(loggers).where(eq(loggers.id, loggerId)).get();
  if (logger === undefined) {
    throw new Error(`No logger row has the id ${loggerId}`);
  }
  return parseTimeSec(logger.registeredAt);
}

function getTripTiming(session: SessionRow): TripTiming {
  const { intervalSec, loggerClockSec, phoneClockSec, expectedCount, deployedAt } = session;
  if (loggerClockSec === null || phoneClockSec === null) {
    throw new Error(`Session ${session.id} has no loggerClockSec or phoneClockSec`);
  }
  const deployedAtSec = deployedAt === null ? null : parseTimeSec(deployedAt);
  return { intervalSec, loggerClockSec, phoneClockSec, expectedCount, deployedAtSec };
}

/** Reads every chunk. Throws `readingsCorrupt` if one fails its checksum. */
export async function loadTrip(services: PlatformServices, session: SessionRow): Promise<Trip> {
  const timing = getTripTiming(session);
  const range = { startSeq: 0, count: session.receivedCount };
  const stored = await loadRecordColumns(services, session.id, range);
  return {
    readings: { ...stored, timesSec: estimateTimes(stored.timesSec, timing) },
    loggerTimesSec: stored.timesSec,
    timing,
    listedAtSec: getListedAtSec(services, session.loggerId),
    isPartial: session.state === 'Failed',
  };
}

/** Returns all readings with estimated times applied. */
export async function loadTripReadings(
  services: PlatformServices,
  session: SessionRow,
): Promise<Readings> {
  return (await loadTrip(services, session)).readings;
}

/** Reads only the page's own chunks, unless its times may depend on other readings. */
export async function loadReadingPage(
  services: PlatformServices,
  session: SessionRow,
  { startSeq, count }: { startSeq: number; count: number },
): Promise<ReadingRow[]> {
  const hasExactTimes = session.stats !== null && !session.warnings.includes('estimatedTimes');
  const records = hasExactTimes
    ? await loadRecordRange(services, session.id, { startSeq, count })
    : sliceRecords(await loadTripReadings(services, session), startSeq, startSeq + count);
  return records.map((record, offset) => ({ ...record, seq: startSeq + offset }));
}
