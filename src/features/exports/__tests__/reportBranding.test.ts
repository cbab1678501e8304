import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { createLogoPng, LOGO_COLOR } from '@/dev/fixtures/logoPng';
import { checkPdf, findPixels, readPages, readWords } from '@/dev/testing/readPdf';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { buildPdf, createSignedInServices, readSessionFile, saveLogo } from './reportTestSupport';

const MARK_TILE_COLOR = [0x10, 0x18, 0x20];
const HEADER_BOTTOM = 66;
const LONG_SHIPMENT_ID = 'W'.repeat(40);

let services;

beforeEach(async () => {
  services = await createSignedInServices();
});

function measureBounds(pixels) {
  const measureSpan = (axis) => {
    const positions = pixels.map((pixel) => pixel[axis]);
    return Math.max(...positions) - Math.min(...positions) + 1;
  };
  return { width: measureSpan('x'), height: measureSpan('y') };
}

function countMarkPixels(pdfBytes) {
  return findPixels(pdfBytes, MARK_TILE_COLOR).filter(({ x, y }) => x < 69 && y < HEADER_BOTTOM)
    .length;
}

test.each([
  ['Polish', 'Zażółć gęślą jaźń'],
  ['Cyrillic', 'Отчёт о температуре'],
  ['brackets and backslashes', 'Cold (A) \\ [B] )( \\n <C> 2x3 -> D'],
])('a title in %s prints unchanged on each page', async (_, reportTitle) => {
  await saveSettings(services, { reportTitle });

  const pdfBytes = await buildPdf(services);

  expect(readPages(pdfBytes)).toEqual([
    expect.stringContaining(reportTitle),
    expect.stringContaining(reportTitle),
  ]);
  expect(checkPdf(pdfBytes)).toContain('No syntax or stream encoding errors found');
});

test.each([
  ['words', 'Kühlkette Nord '.repeat(8).trim()],
  ['one word', 'M'.repeat(120)],
])('a very long title of %s fits between a wide logo and a long ID', async (_, reportTitle) => {
  await saveSettings(services, { reportTitle });
  await saveLogo(services, createLogoPng(600, 150));

  const pdfBytes = await buildPdf(services, { logger: { shipmentId: LONG_SHIPMENT_ID } });

  const headerWords = readWords(pdfBytes).filter(({ bottom }) => bottom < HEADER_BOTTOM);
  const idLeft = headerWords.find(({ text }) => text === LONG_SHIPMENT_ID).left;
  const titleWords = headerWords.filter(({ left, right }) => left > 39 + 120 && right < idLeft);
  expect(titleWords.map(({ text }) => text).join('')).toBe(reportTitle.replaceAll(' ', ''));
});

test('a character that the font lacks prints as a question mark', async () => {
  const pdfBytes = await buildPdf(services, { session: { userEmail: '李@example.com' } });

  expect(readPages(pdfBytes)[0]).toContain('?@example.com');
});

test('the Coldtrail mark is the default logo', async () => {
  expect(countMarkPixels(await buildPdf(services))).toBeGreaterThan(600);
});

test.each([
  ['wide', [1200, 100], [120, 10]],
  ['tall', [100, 600], [5, 30]],
  ['12-megapixel', [4000, 3000], [40, 30]],
])('a %s logo fits the header with its aspect ratio', async (_, pixelSize, [width, height]) => {
  await saveLogo(services, createLogoPng(...pixelSize));

  const bounds = measureBounds(findPixels(await buildPdf(services), LOGO_COLOR));

  // The renderer rounds an image outwards to whole pixels.
  expect([width, width + 1, width + 2]).toContain(bounds.width);
  expect([height, height + 1, height + 2]).toContain(bounds.height);
});

test('the transparent half of a logo shows the paper', async () => {
  await saveLogo(
    services,
    createLogoPng(120, 120, (x) => x < 60),
  );

  const pdfBytes = await buildPdf(services);

  const isInLeftHalf = ({ x, y }) => x >= 40 && x < 52 && y >= 34 && y < 62;
  expect(findPixels(pdfBytes, [255, 255, 255]).filter(isInLeftHalf)).toHaveLength(12 * 28);
  expect(findPixels(pdfBytes, LOGO_COLOR).length).toBeGreaterThan(12 * 28);
});

test.each([
  ['missing', (files, path) => files.deleteFile(path)],
  ['zeroed', (files, path) => files.contents.get(path).fill(0)],
  ['truncated', (files, path) => files.writeBytes(path, files.contents.get(path).slice(0, 300))],
])('a %s logo is replaced by the mark, and reported', async (_, corruptFile) => {
  const { logoPath } = await saveLogo(services, createLogoPng(10, 10));
  await corruptFile(services.files, logoPath.replace('.png', '.pdf'));

  const session = await addCompletedSession(services);

  expect(countMarkPixels(await readSessionFile(services, session, 'PDF'))).toBeGreaterThan(600);
  expect(services.crashReporter.errors).toHaveLength(1);
});
