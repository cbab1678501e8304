import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError } from '@/src/domain/errors';
import { convertLogoToPdf } from '@/src/domain/pdf/logo';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/**
 * Stores a PNG, with its printable form beside it, and returns the value for `logoPath`.
 * Finished sessions refer to their logo, so the path is the content's hash and is never deleted.
 */
export async function storeLogo(services: PlatformServices, pngBytes: Uint8Array): Promise<string> {
  const logoPath = `logos/${bytesToHex(sha256(pngBytes))}.png`;
  const pdfBytes = await convertLogoToPdf(pngBytes).catch((cause: unknown) => {
    throw new AppError('logoUnreadable', `The logo's ${pngBytes.length} bytes are not a PNG`, {
      cause,
    });
  });
  await writeUnlessComplete(services, logoPath, pngBytes);
  await writeUnlessComplete(services, getPdfPath(logoPath), pdfBytes);
  return logoPath;
}

export function loadLogoPdf(
  services: Pick<PlatformServices, 'files'>,
  logoPath: string,
): Promise<Uint8Array> {
  return services.files.readBytes(getPdfPath(logoPath));
}

function getPdfPath(logoPath: string): string {
  return logoPath.replace(/\.png$/, '.pdf');
}

/** Writes are not atomic, so a file that sessions may already use is left alone. */
async function writeUnlessComplete(
  { files }: PlatformServices,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  if (files.getSizeBytes(path) === bytes.length) {
    return;
  }
  try {
    await files.writeBytes(path, bytes);
  } catch (cause) {
    throw new AppError('settingsNotSaved', `Writing ${path} failed`, { cause });
  }
}
