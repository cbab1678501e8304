import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/src/domain/errors';
import { getSession, listSessionsInStates } from '@/src/features/sessions/services/sessionRows';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import { runTransaction } from '@/src/services/db/transactions';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import type { PublicDirectoryState } from '@/src/services/platform/publicDirectory';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { ensureFileIntact } from './ensureFileIntact';
import { reportExportError } from './exportErrors';
import { recordExportEvent } from './exportEvents';
import { listUncopiedFiles, MIME_TYPES, updateExportFile } from './exportFileRows';
import { runInQueue } from './exportQueue';

const COPY_QUEUE_NAME = 'publicCopies';

interface CopyStatus {
  /** Null until the first check. */
  directory: PublicDirectoryState | null;
  /** True if the last run could not copy some file. */
  hasFailed: boolean;
}

export const getCopyStatusStore = defineRuntimeState(() =>
  createStore<CopyStatus>(() => ({ directory: null, hasFailed: false })),
);

function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => byte === bytes[index]);
}

/** Returns `trip.csv` for number 1, then `trip (2).csv` and so on. */
function numberFileName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/\.\w+$/, ` (${copyNumber})$&`);
}

/**
 * Writes the copy without losing a byte of an existing file: an identical file is left alone, an
 * interrupted copy is completed, and any other keeps its name. Returns the copy's name.
 */
async function writeCopy(
  { files, publicDirectory }: PlatformServices,
  file: ExportFileRow,
  directoryName: string,
): Promise<string> {
  const bytes = await files.readBytes(file.localPath);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const location = { directoryName, fileName: numberFileName(file.fileName, copyNumber) };
    const existingBytes = (await publicDirectory.readFile(location)) ?? new Uint8Array();
    if (startsWithBytes(bytes, existingBytes)) {
      if (existingBytes.length < bytes.length) {
        await publicDirectory.writeFile(location, bytes, MIME_TYPES[file.kind]);
      }
      return location.fileName;
    }
  }
}

async function copyFile(
  services: PlatformServices,
  fileId: string,
  rootName: string,
): Promise<void> {
  const file = await ensureFileIntact(services, fileId);
  const session = getSession(services, file.sessionId);
  const fileName = await writeCopy(services, file, session.shipmentId).catch((error: unknown) => {
    throw new AppError('fileWriteFailed', `Copying ${file.localPath} failed`, { cause: error });
  });

  runTransaction(services, () => {
    updateExportFile(services, fileId, {
      copiedAt: getIsoTime(services.clock),
      copyDirectory: `${rootName}/${session.shipmentId}`,
    });
    const { kind, sha256 } = file;
    recordExportEvent(services, session, { action: 'copy', kind, fileName, sha256 });
  });
}

/** Copies must not take the space that the user frees for such a build. */
function isBuildWaitingForSpace(services: PlatformServices): boolean {
  return listSessionsInStates(services, ['Building']).some(({ error }) => error === 'storageFull');
}

/** Copies every file that has no public copy yet. The outcome goes to the status store. */
export async function copyPendingFiles(services: PlatformServices): Promise<void> {
  const statusStore = getCopyStatusStore(services);
  const reportFailure = (error: unknown): void => {
    // Trying again cannot help a file whose readings are corrupt. Opening it says what does.
    if (!hasErrorCode(error, 'readingsCorrupt')) {
      statusStore.setState({ hasFailed: true });
    }
    reportExportError(services, error);
  };

  await runInQueue(services, COPY_QUEUE_NAME, async () => {
    const directory = await services.publicDirectory.getState();
    statusStore.setState({ directory, hasFailed: false });
    if (directory.status === 'available' && !isBuildWaitingForSpace(services)) {
      for (const file of listUncopiedFiles(services)) {
        await copyFile(services, file.id, directory.displayName).catch(reportFailure);
      }
    }
  }).catch(reportFailure);
}

/** Notices that the directory was lost or has come back, and then makes the pending copies. */
export async function refreshPublicDirectory(services: PlatformServices): Promise<void> {
  const { status } = await services.publicDirectory.getState();
  if (status !== getCopyStatusStore(services).getState().directory?.status) {
    await copyPendingFiles(services);
  }
}

export async function selectPublicDirectory(services: PlatformServices): Promise<void> {
  await services.publicDirectory.select();
  await copyPendingFiles(services);
}
