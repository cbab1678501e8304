import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { summarizeTrip } from '@/src/domain/summarizeTrip';
import type { Excursion } from '@/src/domain/tripSummary';
import { findSessionFile } from '@/src/features/exports/services/exportFileRows';
import { loadTrip } from '@/src/features/sessions/services/tripReadings';
import type { FileKind } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';

import type { SimulatedTrip } from './simulateTrip';

type SimulationResult = Pick<
  SessionRow,
  | 'mac'
  | 'shipmentId'
  | 'state'
  | 'expectedCount'
  | 'receivedCount'
  | 'stats'
  | 'warnings'
  | 'limitStatus'
> & {
  excursions: Excursion[];
  csvPath: string | null;
  pdfPath: string | null;
  databasePath: string;
};

/** The session row lists only the longest excursions. */
async function listAllExcursions({ services, session }: SimulatedTrip): Promise<Excursion[]> {
  if (session.stats === null) {
    return [];
  }
  return summarizeTrip(await loadTrip(services, session), session.limits).excursions;
}

/** Writes the session's files and the phone's database to `outputDirectory`. */
export async function saveResult(
  trip: SimulatedTrip,
  outputDirectory: string,
): Promise<SimulationResult> {
  const { services, session } = trip;

  async function saveBytes(fileName: string, bytes: Uint8Array): Promise<string> {
    const path = join(outputDirectory, fileName);
    await writeFile(path, bytes, { flag: 'wx' });
    return path;
  }

  async function saveSessionFile(kind: FileKind): Promise<string | null> {
    const file = findSessionFile(services, session.id, kind);
    return file && saveBytes(file.fileName, await services.files.readBytes(file.localPath));
  }

  await mkdir(outputDirectory, { recursive: true });
  return {
    mac: session.mac,
    shipmentId: session.shipmentId,
    state: session.state,
    expectedCount: session.expectedCount,
    receivedCount: session.receivedCount,
    stats: session.stats,
    excursions: await listAllExcursions(trip),
    warnings: session.warnings,
    limitStatus: session.limitStatus,
    csvPath: await saveSessionFile('CSV'),
    pdfPath: await saveSessionFile('PDF'),
    databasePath: await saveBytes(`${session.loggerId}.sqlite`, services.sqlite.export()),
  };
}
