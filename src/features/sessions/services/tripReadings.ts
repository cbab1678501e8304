import { type LoggerRecord, type Readings, sliceRecords } from '@/src/domain/readings';
import { estimateTimes, type TripTiming } from '@/src/domain/timeEstimation';
import { MS_PER_SECOND } from '@/src/domain/units';
import type { Trip } from '@/src/domain/warnings';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { loadRecordColumns, loadRecordRange } from './chunks';

export interface ReadingRow extends LoggerRecord {
  seq: number;
}

function getTripTiming(session: SessionRow): TripTiming {
  const { intervalSec, loggerClockSec, phoneClockSec, expectedCount, deployedAt } = session;
  if (loggerClockSec === null || phoneClockSec === null) {
    throw new Error(`Session ${session.id} has no loggerClockSec or phoneClockSec`);
  }
  const deployedAtSec =
    deployedAt === null ? null : Math.floor(Date.parse(deployedAt) / MS_PER_SECOND);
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
