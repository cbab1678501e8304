import * as fontkit from '@cantoo/fontkit';
import { PDFDocument, PDFName, type PDFRef, StandardFonts } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { memoize } from '../memoize';
import { drawTableGrid, drawTableRows, ROWS_PER_PAGE } from './dataTable';
import { PageCanvas } from './PageCanvas';
import { drawFrame, drawPageNumber } from './pageFrame';
import { PAGE_HEIGHT, PAGE_WIDTH } from './pageStyle';
import type { ReportContent } from './reportContent';
import { embedReportFont, type ReportFontPair } from './reportFont';
import { drawSummary } from './summaryPage';
import { createRowsEncoder, listColumnEdges } from './tableRows';

interface WriteOptions {
  fontFiles: Record<keyof ReportFontPair, Uint8Array>;
  /** Awaited between steps, so that the caller can keep the event loop running. */
  yieldIfDue: () => Promise<void>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ReportPdf {
  bytes: Uint8Array;
  pageCount: number;
}

const PAGES_PER_PROGRESS_STEP = 25;

/** Writes the summary page and the data table. Equal content gives equal bytes. */
export async function writeReport(
  content: ReportContent,
  { fontFiles, yieldIfDue, onProgress }: WriteOptions,
): Promise<ReportPdf> {
  const document = await createDocument(content);
  const fonts = {
    regular: await embedReportFont(document, fontFiles.regular),
    bold: await embedReportFont(document, fontFiles.bold),
  };
  await yieldIfDue();
  // Helvetica takes one byte per character, and its digits are equally wide.
  const tableFont = document.embedStandardFont(StandardFonts.Helvetica);
  await yieldIfDue();
  const logo = content.logo && (await document.embedPage(content.logo));
  setInheritedPageEntries(document, { ...fonts, table: tableFont }, logo?.ref);

  const readingCount = content.dataTable.readings.timesSec.length;
  const pageCount = 1 + Math.ceil(readingCount / ROWS_PER_PAGE);

  // The frame and the grid are stored once, and every page refers to them.
  const frameCanvas = new PageCanvas(fonts);
  drawFrame(frameCanvas, content, logo);
  const frameRef = registerContentStream(document, frameCanvas);
  const getGridRef = memoize((rowCount: number) => {
    const canvas = new PageCanvas(fonts);
    drawTableGrid(canvas, content.dataTable.columnTitles, listColumnEdges(tableFont), rowCount);
    return registerContentStream(document, canvas);
  });
  await yieldIfDue();

  const summaryCanvas = new PageCanvas(fonts);
  await drawSummary(summaryCanvas, content.summary, yieldIfDue);
  drawPageNumber(summaryCanvas, content.formatPageNumber(1, pageCount));
  appendPage(document, [frameRef, registerContentStream(document, summaryCanvas)]);

  const encodeRows = createRowsEncoder(content.dataTable, tableFont);
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    await yieldIfDue();
    const startSeq = (pageNumber - 2) * ROWS_PER_PAGE;
    const endSeq = Math.min(startSeq + ROWS_PER_PAGE, readingCount);
    const canvas = new PageCanvas(fonts);
    drawTableRows(canvas, encodeRows(startSeq, endSeq));
    drawPageNumber(canvas, content.formatPageNumber(pageNumber, pageCount));
    const gridRef = getGridRef(endSeq - startSeq);
    appendPage(document, [frameRef, gridRef, registerContentStream(document, canvas)]);
    if (pageNumber % PAGES_PER_PROGRESS_STEP === 0) {
      onProgress?.(pageNumber / pageCount);
    }
  }

  onProgress?.(1);
  await yieldIfDue();
  // By default `save` waits for timers, which Android stops in the background.
  const bytes = await document.save({
    objectsPerTick: Infinity,
    useObjectStreams: false,
    addDefaultPage: false,
  });
  return { bytes, pageCount };
}

async function createDocument(content: ReportContent): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  // The two packages' declarations disagree on which font tables can be null.
  document.registerFontkit(fontkit as Parameters<PDFDocument['registerFontkit']>[0]);
  document.setTitle(`${content.shipmentId} · ${content.title}`, { showInWindowTitleBar: true });
  document.setLanguage(content.language);
  document.setProducer(content.producer);
  document.setCreationDate(content.createdAt);
  return document;
}

/** Pages inherit their size and resources from the page tree. */
function setInheritedPageEntries(
  document: PDFDocument,
  fonts: Record<string, { ref: PDFRef }>,
  logoRef: PDFRef | undefined,
): void {
  const { context } = document;
  const fontRefs = Object.fromEntries(Object.entries(fonts).map(([name, { ref }]) => [name, ref]));
  const pageTree = document.catalog.Pages();
  pageTree.set(PDFName.of('MediaBox'), context.obj([0, 0, PAGE_WIDTH, PAGE_HEIGHT]));
  pageTree.set(
    PDFName.of('Resources'),
    context.obj({ Font: fontRefs, XObject: { logo: logoRef } }),
  );
}

function registerContentStream({ context }: PDFDocument, canvas: PageCanvas): PDFRef {
  // Higher levels take longer and barely shrink the file.
  const bytes = zlibSync(new TextEncoder().encode(canvas.getOperators()), { level: 1, mem: 0 });
  return context.register(context.stream(bytes, { Filter: 'FlateDecode' }));
}

function appendPage({ catalog, context }: PDFDocument, contentRefs: PDFRef[]): void {
  const parentRef = catalog.get(PDFName.of('Pages'));
  const page = context.obj({ Type: 'Page', Parent: parentRef, Contents: contentRefs });
  catalog.Pages().pushLeafNode(context.register(page));
}
