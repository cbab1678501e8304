import { AppError } from '@/src/domain/errors';
import { writeWholeFile } from '@/src/features/sessions/services/storageSpace';
import type { ExportFileRow, FileKind } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export type SavedFile = Pick<
  ExportFileRow,
  'kind' | 'fileName' | 'localPath' | 'sizeBytes' | 'sha256'
>;

interface FileContent {
  kind: FileKind;
  bytes: Uint8Array;
  /** What the session still has to store after this file. */
  remainingBytes?: number;
  /** If given, other content is refused with `csvMismatch`. */
  expectedSha256?: string;
}

/** Returns `<loggerId>_<yyyyMMdd-HHmmss>` with the session's start in UTC. */
function formatFileName(session: SessionRow, kind: FileKind): string {
  const timestamp = session.startedAt.slice(0, 19).replace(/[-:]/g, '').replace('T', '-');
  // A CSV has no other way to say that readings are missing.
  const suffix = session.warnings.includes('partialTransfer') ? '_partial' : '';
  return `${session.loggerId}_${timestamp}${suffix}.${kind.toLowerCase()}`;
}

/** Writes under a temporary name and then moves, so that a final name never holds a torn write. */
export async function saveFile(
  services: PlatformServices,
  session: SessionRow,
  { kind, bytes, remainingBytes = 0, expectedSha256 }: FileContent,
): Promise<SavedFile> {
  const { files } = services;
  const fileName = formatFileName(session, kind);
  const localPath = `sessions/${session.id}/${fileName}`;
  const temporaryPath = `sessions/${session.id}/export.tmp`;

  await writeWholeFile(services, { path: temporaryPath, bytes, remainingBytes });
  const sha256 = await files.computeSha256(temporaryPath);
  if (expectedSha256 !== undefined && sha256 !== expectedSha256) {
    files.deleteFile(temporaryPath);
    throw new AppError('csvMismatch', `${fileName} has SHA-256 ${sha256}, not ${expectedSha256}`);
  }
  // A file at this path is damaged, or was moved here just before a crash and has no row.
  files.deleteFile(localPath);
  await files.move(temporaryPath, localPath);
  return { kind, fileName, localPath, sizeBytes: bytes.length, sha256 };
}
