import { createHash } from 'node:crypto';

import Papa from 'papaparse';

import { addLoggerRow, LOGGER_MAC, SHIPMENT_ID } from '@/dev/fixtures/loggerRow';
import { createLogoPng, LOGO_COLOR } from '@/dev/fixtures/logoPng';
import { checkPdf, findPixels, parseRows, readPages } from '@/dev/testing/readPdf';
import { extractLogger } from '@/src/features/extraction/services/extractLogger';

import { createSignedInServices, readSessionFile, saveLogo } from './reportTestSupport';

const READING_COUNT = 56_000;
const PAGE_COUNT = 1121;

let session, csvBytes, csvRows, pdfBytes, pages;

beforeAll(async () => {
  const services = await createSignedInServices();
  services.clock.timeZone = 'Europe/Berlin';
  await saveLogo(services, createLogoPng(100, 100));
  const { id } = addLoggerRow(services, { intervalSec: 300 });
  const logger = services.gatt.addLogger({ mac: LOGGER_MAC, intervalSec: 300 });
  logger.recordTrip(READING_COUNT, { hasExcursion: true });
  await services.clock.advance(READING_COUNT * 300_000);

  const { signal } = new AbortController();
  session = await services.clock.runUntilSettled(extractLogger(services, id, { signal }));

  csvBytes = await readSessionFile(services, session, 'CSV');
  const parseOptions = { header: true, skipEmptyLines: true };
  csvRows = Papa.parse(new TextDecoder().decode(csvBytes), parseOptions).data;
  pdfBytes = await readSessionFile(services, session, 'PDF');
  pages = readPages(pdfBytes);
});

test('acceptance check 7: the PDF lists every record as the CSV has it', () => {
  const printedLines = parseRows(pages).map(
    (row) => `${row.number} ${Date.parse(row.time)} ${row.temperature} ${row.humidity}`,
  );
  const expectedLines = csvRows.map(
    (row, seq) => `${seq + 1} ${Date.parse(row.timestamp)} ${row.temperature_c} ${row.humidity_rh}`,
  );

  expect(printedLines).toHaveLength(READING_COUNT);
  expect(printedLines).toEqual(expectedLines);
});

test.each([
  ['Temperature °C', 'temperature_c', 2],
  ['Humidity %RH', 'humidity_rh', 1],
])('acceptance check 7: min, max and mean of %s match the CSV', (label, column, digitCount) => {
  const values = csvRows.map((row) => Number(row[column])).sort((a, b) => a - b);
  const mean = values.reduce((sum, value) => sum + value) / values.length;

  const [, ...printedValues] = new RegExp(`${label} +\\S+ to \\S+ +(\\S+) +(\\S+) +(\\S+)`).exec(
    pages[0],
  );

  expect(printedValues).toEqual(
    [values[0], values.at(-1), mean].map((value) => value.toFixed(digitCount)),
  );
});

test.each([1, PAGE_COUNT])('acceptance check 7: page %i has the logo', (pageNumber) => {
  expect(findPixels(pdfBytes, LOGO_COLOR, { pageNumber }).length).toBeGreaterThanOrEqual(30 * 30);
});

test('acceptance check 7: page 1 has the trip details', () => {
  expect(pages[0]).toMatch(new RegExp(`MAC +${LOGGER_MAC}`));
  expect(pages[0]).toMatch(/Interval +5 min/);
  expect(pages[0]).toMatch(/First reading +2026-01-01 01:00 UTC\+01:00/);
  expect(pages[0]).toMatch(/Last reading +2026-07-14 12:35 UTC\+02:00/);
  expect(pages[0]).toMatch(/Duration +194 d 10 h 35 min/);
  expect(pages[0]).toMatch(new RegExp(`Registered by +${session.deployedByEmail}`));
  expect(pages[0]).toMatch(new RegExp(`Extracted by +${session.userEmail}`));
  expect(pages[0]).toContain(session.id);
});

test('page 1 has the SHA-256 of the CSV', () => {
  expect(pages[0]).toContain(createHash('sha256').update(csvBytes).digest('hex'));
});

test('every page has the title, the shipment ID and its page number', () => {
  const isComplete = (page, index) =>
    page.includes('Shipment temperature report') &&
    page.includes(`${SHIPMENT_ID} · Page ${index + 1} of ${PAGE_COUNT}\n`);

  expect(pages.filter(isComplete)).toHaveLength(PAGE_COUNT);
});

test('qpdf accepts the file', () => {
  expect(checkPdf(pdfBytes)).toContain('No syntax or stream encoding errors found');
});

test('the file is under 2 MB', () => {
  expect(pdfBytes.length).toBeLessThan(2_000_000);
});
