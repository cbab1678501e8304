import crc32 from 'crc-32';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';

import { AppError } from '@/src/domain/errors';
import { type LoggerRecord, type Readings, sliceRecords } from '@/src/domain/readings';
import {
  decodeReadings,
  encodeRecords,
  formatRecordHex,
  RECORD_SIZE_BYTES,
} from '@/src/domain/recordCodec';
import { sessionChunks, type SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { getSession, updateSession } from './sessionRows';
import { estimateCsvBytes, estimatePdfBytes, writeWholeFile } from './storageSpace';

type ChunkRow = typeof sessionChunks.$inferSelect;

interface RecordRange {
  startSeq: number;
  count: number;
}

function getChunkDirectory(sessionId: string): string {
  return `sessions/${sessionId}/chunks`;
}

function getChunkPath(sessionId: string, startSeq: number): string {
  return `${getChunkDirectory(sessionId)}/${startSeq}.bin`;
}

function listChunks(services: PlatformServices, sessionId: string, range: RecordRange): ChunkRow[] {
  return services.database
    .select()
    .from(sessionChunks)
    .where(
      and(
        eq(sessionChunks.sessionId, sessionId),
        lt(sessionChunks.startSeq, range.startSeq + range.count),
        gt(sql`${sessionChunks.startSeq} + ${sessionChunks.recordCount}`, range.startSeq),
      ),
    )
    .orderBy(sessionChunks.startSeq)
    .all();
}

/** Returns null if the file is missing, truncated or altered. */
async function readChunk(services: PlatformServices, chunk: ChunkRow): Promise<Uint8Array | null> {
  const path = getChunkPath(chunk.sessionId, chunk.startSeq);
  if (services.files.getSizeBytes(path) !== chunk.recordCount * RECORD_SIZE_BYTES) {
    return null;
  }
  const bytes = await services.files.readBytes(path);
  return crc32.buf(bytes) === chunk.checksum ? bytes : null;
}

/** Writes a chunk file. Its records count as stored only once the returned row is committed. */
export async function writeChunk(
  services: PlatformServices,
  session: Pick<SessionRow, 'id' | 'receivedCount' | 'expectedCount'>,
  records: readonly LoggerRecord[],
): Promise<ChunkRow> {
  const { id: sessionId, receivedCount: startSeq, expectedCount } = session;
  const bytes = encodeRecords(records);
  const remainingBytes =
    Math.max(0, expectedCount - startSeq - records.length) * RECORD_SIZE_BYTES +
    estimateCsvBytes(expectedCount) +
    estimatePdfBytes(expectedCount);
  await writeWholeFile(services, {
    path: getChunkPath(sessionId, startSeq),
    bytes,
    remainingBytes,
  });
  return { sessionId, startSeq, recordCount: records.length, checksum: crc32.buf(bytes) };
}

/**
 * Stores `records` after the session's last one. `lastRecordIndex` is the logger's index of the
 * last of them. Calls for one session must not overlap.
 */
export async function appendRecords(
  services: PlatformServices,
  sessionId: string,
  records: readonly LoggerRecord[],
  { lastRecordIndex }: { lastRecordIndex: number },
): Promise<SessionRow> {
  const session = getSession(services, sessionId);
  const firstRecord = records[0];
  const lastRecord = records.at(-1);
  if (firstRecord === undefined || lastRecord === undefined) {
    return session;
  }

  const chunk = await writeChunk(services, session, records);
  return runTransaction(services, () => {
    services.database.insert(sessionChunks).values(chunk).run();
    return updateSession(services, sessionId, {
      receivedCount: chunk.startSeq + chunk.recordCount,
      lastRecordIndex,
      firstRecordHex: chunk.startSeq === 0 ? formatRecordHex(firstRecord) : session.firstRecordHex,
      lastRecordTimeSec: lastRecord.timeSec,
    });
  });
}

/** Returns the range as columns, with the logger's own times. It ends at the last stored record. */
export async function loadRecordColumns(
  services: PlatformServices,
  sessionId: string,
  range: RecordRange,
): Promise<Readings> {
  const chunks = listChunks(services, sessionId, range);
  const firstSeq = chunks[0]?.startSeq ?? 0;
  const recordCount = chunks.reduce((sum, chunk) => sum + chunk.recordCount, 0);
  const bytes = new Uint8Array(recordCount * RECORD_SIZE_BYTES);
  for (const chunk of chunks) {
    const chunkBytes = await readChunk(services, chunk);
    if (chunkBytes === null) {
      const path = getChunkPath(sessionId, chunk.startSeq);
      throw new AppError('readingsCorrupt', `${path} does not match checksum ${chunk.checksum}`);
    }
    bytes.set(chunkBytes, (chunk.startSeq - firstSeq) * RECORD_SIZE_BYTES);
  }
  const startOffset = (range.startSeq - firstSeq) * RECORD_SIZE_BYTES;
  return decodeReadings(bytes.subarray(startOffset, startOffset + range.count * RECORD_SIZE_BYTES));
}

/** Returns the range as records, with the logger's own times. */
export async function loadRecordRange(
  services: PlatformServices,
  sessionId: string,
  range: RecordRange,
): Promise<LoggerRecord[]> {
  return sliceRecords(await loadRecordColumns(services, sessionId, range), 0, range.count);
}

/** Returns the number of records before the first corrupt chunk. */
export async function countIntactRecords(
  services: PlatformServices,
  session: SessionRow,
): Promise<number> {
  const chunks = listChunks(services, session.id, { startSeq: 0, count: session.receivedCount });
  for (const chunk of chunks) {
    if ((await readChunk(services, chunk)) === null) {
      return chunk.startSeq;
    }
  }
  return session.receivedCount;
}

/** Returns the progress fields of `session` when it keeps only its first `keptCount` records. */
export function truncateProgress(
  session: SessionRow,
  keptCount: number,
): Pick<SessionRow, 'receivedCount' | 'lastRecordIndex'> {
  const lastRecordIndex =
    keptCount === 0 || session.lastRecordIndex === null
      ? null
      : Math.max(0, session.lastRecordIndex - (session.receivedCount - keptCount));
  return { receivedCount: keptCount, lastRecordIndex };
}

function deleteChunkRows(services: PlatformServices, session: SessionRow, startSeq: number): void {
  runTransaction(services, () => {
    services.database
      .delete(sessionChunks)
      .where(and(eq(sessionChunks.sessionId, session.id), gte(sessionChunks.startSeq, startSeq)))
      .run();
    updateSession(services, session.id, truncateProgress(session, startSeq));
  });
}

/** Drops the first corrupt chunk and all after it. Returns the number of records that remain. */
export async function discardCorruptChunks(
  services: PlatformServices,
  sessionId: string,
): Promise<number> {
  const session = getSession(services, sessionId);
  const intactCount = await countIntactRecords(services, session);
  if (intactCount < session.receivedCount) {
    deleteChunkRows(services, session, intactCount);
  }
  return intactCount;
}

export function discardReadings(services: PlatformServices, sessionId: string): void {
  deleteChunkRows(services, getSession(services, sessionId), 0);
  services.files.deleteDirectory(getChunkDirectory(sessionId));
}
