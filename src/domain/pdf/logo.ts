import { ParseSpeeds, PDFDocument, type PDFEmbeddedPage } from '@cantoo/pdf-lib';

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

export async function embedLogo(
  document: PDFDocument,
  logoPdf: Uint8Array,
): Promise<PDFEmbeddedPage> {
  // Slower parse speeds wait for timers, which Android stops in the background.
  const logoDocument = await PDFDocument.load(logoPdf, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  return document.embedPage(logoDocument.getPage(0));
}
