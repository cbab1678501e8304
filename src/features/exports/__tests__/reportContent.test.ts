import { createRecords } from '@/dev/fixtures/trip';
import { findPixels, parseRows, readPages, readWords } from '@/dev/testing/readPdf';
import { saveSettings } from '@/src/features/settings/services/settingsStore';

import { buildPdf, createSignedInServices } from './reportTestSupport';

const ALARM_COLOR = [0xb3, 0x26, 0x1e];
const LIMIT_BAND_COLOR = [0xe2, 0xf2, 0xe8];

let services;

beforeEach(async () => {
  services = await createSignedInServices();
});

async function buildPages(fixture) {
  return readPages(await buildPdf(services, fixture));
}

function findWord(words, text) {
  return words.find((word) => word.text === text);
}

test.each([
  [0, 1],
  [1, 2],
  [50, 2],
  [51, 3],
  [60_000, 1201],
])('%i readings give %i pages, none of them blank', async (readingCount, pageCount) => {
  const pages = await buildPages({ readingCount });

  expect(pages).toHaveLength(pageCount);
  expect(parseRows(pages)).toHaveLength(readingCount);
  expect(pages.at(-1)).toContain(`Page ${pageCount} of ${pageCount}`);
  expect(pages.join()).not.toMatch(/NaN|Infinity|undefined/);
});

test.each([
  [
    '2026-03-29',
    ['01:00:00+01:00', '01:30:00+01:00', '03:00:00+02:00', '03:30:00+02:00', '04:00:00+02:00'],
  ],
  [
    '2026-10-25',
    ['02:00:00+02:00', '02:30:00+02:00', '02:00:00+01:00', '02:30:00+01:00', '03:00:00+01:00'],
  ],
])('the clock change of %s keeps every row and the duration', async (date, expectedTimes) => {
  services.clock.timeZone = 'Europe/Berlin';
  services.clock.setTimeMs(Date.parse(`${date}T02:00:00Z`));

  const pages = await buildPages({ readingCount: 5, logger: { intervalSec: 1800 } });

  expect(parseRows(pages).map((row) => row.time)).toEqual(
    expectedTimes.map((time) => `${date}T${time}`),
  );
  expect(pages[0]).toMatch(/Duration +2 ?h /);
});

test('values around zero are printed unchanged', async () => {
  const pages = await buildPages({ temperaturesC: [0.01, 0, -0.01, -18.5, -40] });

  const temperatures = parseRows(pages).map((row) => row.temperature);
  expect(temperatures).toEqual(['0.01', '0.00', '-0.01', '-18.50', '-40.00']);
});

test('a mean of -0.004 prints as 0.00', async () => {
  const [summary] = await buildPages({ temperaturesC: [-0.02, 0, 0, 0, 0] });

  expect(summary).toMatch(/2\.00 to 8\.00 +-0\.02 +0\.00 +0\.00 /);
});

test('a sensor fault prints a dash and its warning', async () => {
  const pages = await buildPages({ temperaturesC: [4, null, 6] });

  expect(parseRows(pages).map((row) => row.temperature)).toEqual(['4.00', '–', '6.00']);
  expect(pages[0]).toContain('Incomplete data');
  expect(pages[0]).toContain('sensor fault');
});

test('a word marks each value beyond a limit, and none on a limit', async () => {
  const pages = await buildPages({
    temperaturesC: [1.99, 2, 8, 8.01],
    humiditiesRh: [50, 80.1, 80, 50],
    logger: { limits: { tempLowC: 2, tempHighC: 8, rhLow: 20, rhHigh: 80 } },
  });

  expect(parseRows(pages).map((row) => [row.temperatureMarker, row.humidityMarker])).toEqual([
    ['low', undefined],
    [undefined, 'high'],
    [undefined, undefined],
    ['high', undefined],
  ]);
});

test('page 1 lists the longest excursion first, with the total count', async () => {
  const isWarm = (seq) => seq % 20 === 10 || (seq >= 500 && seq < 506);

  const [summary] = await buildPages({
    readingCount: 1000,
    temperaturesC: (seq) => (isWarm(seq) ? 9.5 : 5),
  });

  expect(summary).toMatch(/The \d longest of 51/);
  expect(/Temperature high.*/.exec(summary)[0]).toMatch(/30 min +9\.50 °C/);
});

test('the chart shows one high and one low reading among 56,000', async () => {
  const outliers = { 10_001: 12, 40_003: -1 };
  const getTemperatureC = (seq) => outliers[seq] ?? 5;

  const pdfBytes = await buildPdf(services, {
    readingCount: 56_000,
    temperaturesC: getTemperatureC,
  });

  const words = readWords(pdfBytes);
  const isInChart = ({ y }) =>
    y > findWord(words, 'TEMPERATURE').bottom && y < findWord(words, 'HUMIDITY').top;
  const listRows = (color, tolerance) =>
    findPixels(pdfBytes, color, { tolerance })
      .filter(isInChart)
      .map(({ y }) => y);
  const [bandRows, alarmRows] = [listRows(LIMIT_BAND_COLOR, 0), listRows(ALARM_COLOR, 12)];
  const pixelsPerDegree = (bandRows.at(-1) - bandRows[0]) / 6;
  expect(8 + (bandRows[0] - alarmRows[0]) / pixelsPerDegree).toBeCloseTo(12, 0);
  expect(2 - (alarmRows.at(-1) - bandRows.at(-1)) / pixelsPerDegree).toBeCloseTo(-1, 0);
});

test('a trip exactly on a limit has nothing in the alarm colour', async () => {
  const pdfBytes = await buildPdf(services, { temperaturesC: [8, 8, 8, 2, 2, 2] });

  expect(findPixels(pdfBytes, ALARM_COLOR, { tolerance: 40 })).toEqual([]);
});

test('a German report has German text and keeps the dots of the CSV in its table', async () => {
  services.device.localeTag = 'de-DE';

  const pages = await buildPages({ temperaturesC: [2.5, 9.25] });

  expect(pages[0]).toMatch(/2,00 bis 8,00 +2,50 +9,25/);
  expect(pages[1]).toContain('Seite 2 von 2');
  expect(parseRows(pages)[1]).toMatchObject({ temperature: '9.25', temperatureMarker: 'hoch' });
});

test('many warnings and excursions still end above the review line', async () => {
  await saveSettings(services, { language: 'de' });
  const records = createRecords({
    readingCount: 400,
    temperaturesC: (seq) => (seq === 3 ? null : 5 + 6 * Math.sin(seq / 3)),
    humiditiesRh: (seq) => 50 + 40 * Math.sin(seq / 4),
  }).filter((_, seq) => seq !== 100);

  const pdfBytes = await buildPdf(services, {
    records,
    logger: { limits: { tempLowC: 2, tempHighC: 8, rhLow: 20, rhHigh: 80 } },
    session: { deployedAt: '2025-01-01T00:00:00Z', loggerClockSec: 1_767_000_000 },
  });

  const words = readWords(pdfBytes);
  const lastExcursionBottom = words.findLast((word) => word.text === 'UTC+00:00').bottom;
  expect(words.filter((word) => word.text === '•').length).toBeGreaterThanOrEqual(5);
  expect(findWord(words, 'Geprüft').top - lastExcursionBottom).toBeGreaterThan(25);
});
