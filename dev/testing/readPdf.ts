// Reads PDFs back with Poppler and qpdf, which share no code with the writer.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROW_PATTERN =
  /^ *(\d+) +(\d{4}-\d\d-\d\d) +([\d:]{8}) +([+-]\d\d:\d\d) +([-\d.–]+)(?: +([a-z]+))? +([\d.–]+)(?: +([a-z]+))? *$/gm;

function runTool(command, pdfBytes, getArguments) {
  const directory = mkdtempSync(path.join(tmpdir(), 'coldtrail-pdf-'));
  const pdfPath = path.join(directory, 'report.pdf');
  try {
    writeFileSync(pdfPath, pdfBytes);
    return execFileSync(command, getArguments(pdfPath), { maxBuffer: Infinity });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns qpdf's findings. Throws if it reports an error or a warning. */
export function checkPdf(pdfBytes) {
  return runTool('qpdf', pdfBytes, (pdfPath) => ['--check', pdfPath]).toString();
}

/** Returns the text of each page, laid out as it is printed. */
export function readPages(pdfBytes) {
  const text = runTool('pdftotext', pdfBytes, (pdfPath) => ['-layout', pdfPath, '-']).toString();
  return text.split('\f').slice(0, -1);
}

/** Returns the rows of the data table on `pages`. */
export function parseRows(pages) {
  return [...pages.slice(1).join('\n').matchAll(ROW_PATTERN)].map(
    ([, number, date, time, offset, temperature, temperatureMarker, humidity, humidityMarker]) => ({
      number: Number(number),
      time: `${date}T${time}${offset}`,
      temperature,
      temperatureMarker,
      humidity,
      humidityMarker,
    }),
  );
}

/** Returns the words of page 1 with their boxes, in points from the top left corner. */
export function readWords(pdfBytes) {
  const html = runTool('pdftotext', pdfBytes, (pdfPath) => ['-bbox', '-l', '1', pdfPath, '-']);
  const pattern = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.+?)<\/word>/g;
  return [...html.toString().matchAll(pattern)].map(([, left, top, right, bottom, text]) => ({
    text,
    left: Number(left),
    top: Number(top),
    right: Number(right),
    bottom: Number(bottom),
  }));
}

/** Renders a page at one pixel per point, and returns the positions of the pixels near `color`. */
export function findPixels(pdfBytes, color, { pageNumber = 1, tolerance = 12 } = {}) {
  const pageRange = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const image = runTool('pdftoppm', pdfBytes, (pdfPath) => ['-r', '72', ...pageRange, pdfPath]);
  const [header, width] = /^P6\n(\d+) \d+\n255\n/.exec(image.toString('latin1', 0, 32));
  const channels = image.subarray(header.length);

  const pixels = [];
  for (let index = 0; index < channels.length / 3; index += 1) {
    const isNear = (channel) =>
      Math.abs(channels[3 * index + channel] - color[channel]) <= tolerance;
    if (isNear(0) && isNear(1) && isNear(2)) {
      pixels.push({ x: index % width, y: Math.floor(index / width) });
    }
  }
  return pixels;
}
