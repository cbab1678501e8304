import type { PDFPage } from '@cantoo/pdf-lib';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError } from '@/src/domain/errors';
import { convertLogoToPdf, parseLogoPdf } from '@/src/domain/pdf/logo';
import type { PlatformServices } from '@/src/services/platform/platformServices';

type LogoServices = Pick<PlatformServices, 'files'>;

/**
 * Stores a PNG, with its printable form beside it, and returns the value for `logoPath`.
 * Finished sessions refer to their logo, so the path is the content's hash and is never deleted.
 */
export async function storeLogo(services: LogoServices, pngBytes: Uint8Array): Promise<string> {
  const logoPath = `logos/${bytesToHex(sha256(pngBytes))}.png`;
  const pdfBytes = await convertLogoToPdf(pngBytes).catch((cause: unknown) => {
    throw new AppError('logoUnreadable', `The logo's ${pngBytes.length} bytes are not a PNG`, {
      cause,
    });
  });
  await writeUnlessIntact(services, logoPath, pngBytes);
  await writeUnlessIntact(services, getPdfPath(logoPath), pdfBytes);
  return logoPath;
}

export async function loadLogoPage({ files }: LogoServices, logoPath: string): Promise<PDFPage> {
  return parseLogoPdf(await files.readBytes(getPdfPath(logoPath)));
}

function getPdfPath(logoPath: string): string {
  return logoPath.replace(/\.png$/, '.pdf');
}

/** Writes are not atomic, so a file that sessions may already use is left alone. */
async function writeUnlessIntact(
  { files }: LogoServices,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const isStored = files.getSizeBytes(path) !== null;
  if (isStored && (await files.computeSha256(path)) === bytesToHex(sha256(bytes))) {
    return;
  }
  try {
    await files.writeBytes(path, bytes);
  } catch (cause) {
    throw new AppError('settingsNotSaved', `Writing ${path} failed`, { cause });
  }
}
