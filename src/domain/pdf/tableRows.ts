import type { PDFFont } from '@cantoo/pdf-lib';

import { memoize } from '../memoize';
import { findExceededLimit, getQuantityColumn, type QuantityColumn } from '../quantities';
import { formatHumidityField, formatTemperatureField, formatUtcTime } from '../readingFormat';
import { MISSING_VALUE } from '../readings';
import { formatUtcOffset } from '../timeZone';
import { SECONDS_PER_DAY } from '../units';
import { formatColor } from './PageCanvas';
import { PRINT_COLORS } from './pageStyle';
import type { DataTableContent } from './reportContent';

/** Distances in points from the start of a row. */
export const COLUMN_EDGES = { timeStart: 72, temperatureEnd: 333, humidityEnd: 468 };

/** Helvetica takes one byte per character, and its digits are equally wide. */
export type TableFonts = Record<'tableRegular' | 'tableBold', PDFFont>;

/** Returns the operators that print the readings from `startSeq` to before `endSeq`. */
export type RowsEncoder = (startSeq: number, endSeq: number) => string;

interface RowStyle {
  setupOperators: string;
  encodeRow: (seq: number) => string;
}

/** Operands of the `TJ` operator, and the span of the row that they print on. */
interface Cell {
  operands: string;
  startX: number;
  endX: number;
}

const FONT_SIZE = 9;
const MARKER_GAP = 5;
const MISSING_VALUE_TEXT = '–';

/** A row out of limits is bold and marked with a word, so that it shows without colour. */
export function createRowsEncoder(table: DataTableContent, fonts: TableFonts): RowsEncoder {
  const temperatures = getQuantityColumn(table.readings, 'temperature', table.limits);
  const humidities = getQuantityColumn(table.readings, 'humidity', table.limits);
  const createStyle = (fontName: keyof TableFonts, color: string): RowStyle => ({
    setupOperators: `/${fontName} ${FONT_SIZE} Tf ${formatColor(color)} rg\n`,
    encodeRow: createRowEncoder(table, fonts[fontName]),
  });
  const normalStyle = createStyle('tableRegular', PRINT_COLORS.ink);
  const alarmStyle = createStyle('tableBold', PRINT_COLORS.alarm);

  return (startSeq, endSeq) => {
    let operators = '';
    let currentStyle: RowStyle | null = null;
    for (let seq = startSeq; seq < endSeq; seq += 1) {
      const limit = findExceededLimit(temperatures, seq) ?? findExceededLimit(humidities, seq);
      const style = limit === null ? normalStyle : alarmStyle;
      if (style !== currentStyle) {
        operators += style.setupOperators;
        currentStyle = style;
      }
      operators += style.encodeRow(seq);
    }
    return operators;
  };
}

/** Formatting is the main cost without a JIT, so each distinct field is encoded once. */
function createRowEncoder(table: DataTableContent, font: PDFFont): (seq: number) => string {
  const { readings, limits, markers, getOffsetSec } = table;
  // Characters are measured singly, because pdf-lib adds kerning that `TJ` does not apply.
  const measureCharacter = memoize((text: string) => font.widthOfTextAtSize(text, FONT_SIZE));
  const measureText = (text: string): number =>
    [...text].reduce((width, character) => width + measureCharacter(character), 0);
  const encodeWord = memoize((word: string) => font.encodeText(word).toString());

  function createCellGetter(
    column: QuantityColumn,
    formatField: (value: number) => string,
    endX: number,
  ): (seq: number) => Cell {
    const getCell = memoize((value: number): Cell => {
      const field = formatField(value);
      const cell = {
        operands: field === '' ? encodeWord(MISSING_VALUE_TEXT) : `(${field})`,
        startX: endX - measureText(field || MISSING_VALUE_TEXT),
        endX,
      };
      const limit = findExceededLimit({ ...column, values: Int16Array.of(value) }, 0);
      if (limit !== null) {
        cell.operands += encodeAdvance(MARKER_GAP) + encodeWord(markers[limit]);
        cell.endX += MARKER_GAP + measureText(markers[limit]);
      }
      return cell;
    });
    return (seq) => getCell(column.values[seq] ?? MISSING_VALUE);
  }

  const getTemperatureCell = createCellGetter(
    getQuantityColumn(readings, 'temperature', limits),
    formatTemperatureField,
    COLUMN_EDGES.temperatureEnd,
  );
  const getHumidityCell = createCellGetter(
    getQuantityColumn(readings, 'humidity', limits),
    formatHumidityField,
    COLUMN_EDGES.humidityEnd,
  );
  const getOffsetCell = memoize((offsetSec: number) => {
    const text = formatUtcOffset(offsetSec);
    return { text, endX: COLUMN_EDGES.timeStart + measureText(`0000-00-00 00:00:00 ${text}`) };
  });
  const formatDate = memoize((dayStartSec: number) => formatUtcTime(dayStartSec).slice(0, 10));
  const formatTimeOfDay = memoize((timeSec: number) => formatUtcTime(timeSec).slice(11, 19));
  const digitWidth = measureText('0');

  return (seq) => {
    const number = String(seq + 1);
    const timeSec = readings.timesSec[seq] ?? NaN;
    const offsetSec = getOffsetSec(timeSec);
    const localTimeSec = timeSec + offsetSec;
    const dayStartSec = Math.floor(localTimeSec / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    const offset = getOffsetCell(offsetSec);
    const temperature = getTemperatureCell(seq);
    const humidity = getHumidityCell(seq);
    return (
      `[(${number})${encodeAdvance(COLUMN_EDGES.timeStart - number.length * digitWidth)}` +
      `(${formatDate(dayStartSec)} ${formatTimeOfDay(localTimeSec - dayStartSec)} ${offset.text})` +
      `${encodeAdvance(temperature.startX - offset.endX)}${temperature.operands}` +
      `${encodeAdvance(humidity.startX - temperature.endX)}${humidity.operands}]TJ T*\n`
    );
  };
}

/** Returns the `TJ` operand that moves the text position right by `distance` points. */
function encodeAdvance(distance: number): string {
  return String(Math.round((-1000 * distance) / FONT_SIZE));
}
