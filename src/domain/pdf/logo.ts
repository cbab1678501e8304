import { ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

const END_MARKER = '%%EOF';

/**
 * Wraps a PNG in a one-page PDF. Decoding a PNG in JavaScript takes seconds on a phone, so it
 * happens once, when the logo is chosen, and each report only copies the compressed streams.
 */
export async function convertLogoToPdf(pngBytes: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const image = await document.embedPng(pngBytes);
  document.addPage([image.width, image.height]).drawImage(image);
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** Takes the output of `convertLogoToPdf`. Rejects if it is truncated. */
export async function parseLogoPdf(pdfBytes: Uint8Array): Promise<PDFPage> {
  // pdf-lib accepts a truncated file and fails later.
  if (new TextDecoder().decode(pdfBytes.subarray(-END_MARKER.length)) !== END_MARKER) {
    throw new Error(`The logo's ${pdfBytes.length} bytes do not end with ${END_MARKER}`);
  }
  const document = await PDFDocument.load(pdfBytes, {
    // Slower parse speeds wait for timers, which Android stops in the background.
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  return document.getPage(0);
}
