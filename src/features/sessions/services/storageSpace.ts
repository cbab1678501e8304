import { AppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';

const BYTES_PER_MB = 1_000_000;
/** Room for the database commits that follow a write. */
const DATABASE_RESERVE_BYTES = 200_000;

// For files that are not built yet. They cover the longest lines, incompressible values and a logo.
const CSV_BYTES_PER_READING = 72;
const PDF_BYTES_PER_READING = 28;
const PDF_BASE_BYTES = 200_000;

export function estimateCsvBytes(readingCount: number): number {
  return (readingCount + 1) * CSV_BYTES_PER_READING;
}

export function estimatePdfBytes(readingCount: number): number {
  return PDF_BASE_BYTES + readingCount * PDF_BYTES_PER_READING;
}

interface FileWrite {
  path: string;
  bytes: Uint8Array;
  /** What the session still has to store after this file. */
  remainingBytes: number;
}

function requireFreeSpace(services: PlatformServices, write: FileWrite): void {
  const { path, bytes, remainingBytes } = write;
  const missingBytes = bytes.length + DATABASE_RESERVE_BYTES - services.files.getFreeBytes();
  if (missingBytes > 0) {
    const megabytes = Math.ceil((missingBytes + remainingBytes) / BYTES_PER_MB);
    throw new AppError('storageFull', `Writing ${path} needs ${missingBytes} more free bytes`, {
      parameters: { megabytes },
    });
  }
}

/**
 * Writes the whole file or leaves none. The figure in a `storageFull` error is the space to free
 * for the session to finish, so that one Retry is enough.
 */
export async function writeWholeFile(services: PlatformServices, write: FileWrite): Promise<void> {
  const { files } = services;
  const { path, bytes } = write;
  files.deleteFile(path);
  requireFreeSpace(services, write);
  try {
    await files.writeBytes(path, bytes);
    const sizeBytes = files.getSizeBytes(path);
    if (sizeBytes !== bytes.length) {
      throw new Error(`${path} has ${sizeBytes} bytes after writing ${bytes.length}`);
    }
  } catch (error) {
    files.deleteFile(path);
    // Another app may have filled the disk since the first check.
    requireFreeSpace(services, write);
    throw new AppError('fileWriteFailed', `Writing ${path} failed`, { cause: error });
  }
}
