import type { PDFFont } from '@cantoo/pdf-lib';

import { memoize } from '../memoize';
import { findExceededLimit, getQuantityColumn, type QuantityColumn } from '../quantities';
import { formatHumidityField, formatTemperatureField, formatUtcTime } from '../readingFormat';
import { MISSING_VALUE } from '../readings';
import { formatUtcOffset } from '../timeZone';
import { SECONDS_PER_DAY } from '../units';
import { formatColor } from './PageCanvas';
import { PRINT_COLORS } from './pageStyle';
import type { DataTableContent, TableColumn } from './reportContent';

const FONT_SIZE = 9;
/** Added to each space, so that one byte separates the columns. Compression time grows per byte. */
const WORD_SPACING = 55;
const MARKER_GAP = 5;
const MISSING_VALUE_TEXT = '–';
const MISSING_VALUE_ESCAPE = '\\226';

/** In print order. A column is as wide as its sample, and other widths cost an adjustment. */
const TABLE_COLUMNS = {
  number: { sample: '00000', align: 'left' },
  date: { sample: '0000-00-00', align: 'left' },
  time: { sample: '00:00:00', align: 'left' },
  offset: { sample: '+00:00', align: 'left' },
  temperature: { sample: '0.00', align: 'right' },
  humidity: { sample: '00.0', align: 'right' },
} as const;

/** Stroking the glyphs makes them bold without changing their widths. */
const ALARM_COLOR = formatColor(PRINT_COLORS.alarm);
const ALARM_STYLE = `2 Tr ${ALARM_COLOR} rg ${ALARM_COLOR} RG\n`;
const NORMAL_STYLE = `0 Tr ${formatColor(PRINT_COLORS.ink)} rg\n`;
const SETUP_OPERATORS = `/table ${FONT_SIZE} Tf ${WORD_SPACING} Tw 0.35 w\n`;

/** Returns the operators that print the readings from `startSeq` to before `endSeq`. */
type RowsEncoder = (startSeq: number, endSeq: number) => string;

export interface ColumnEdge {
  column: TableColumn;
  /** From the start of a row to the edge that `align` names. */
  x: number;
  align: 'left' | 'right';
}

type TextMeasurer = (text: string) => number;

/** Characters are measured singly, because pdf-lib adds kerning that `TJ` does not apply. */
function createTextMeasurer(font: PDFFont): TextMeasurer {
  const measureCharacter = memoize(
    (text: string) => font.widthOfTextAtSize(text, FONT_SIZE) + (text === ' ' ? WORD_SPACING : 0),
  );
  return (text) => [...text].reduce((width, character) => width + measureCharacter(character), 0);
}

export function listColumnEdges(font: PDFFont): ColumnEdge[] {
  const measureText = createTextMeasurer(font);
  let left = 0;
  return (Object.keys(TABLE_COLUMNS) as TableColumn[]).map((column) => {
    const { sample, align } = TABLE_COLUMNS[column];
    const x = align === 'left' ? left : left + measureText(sample);
    left += measureText(`${sample} `);
    return { column, x, align };
  });
}

/** Formatting is the main cost without a JIT, so each distinct field is encoded once. */
export function createRowsEncoder(table: DataTableContent, font: PDFFont): RowsEncoder {
  const { readings, limits, markers, getOffsetSec } = table;
  const measureText = createTextMeasurer(font);
  const encodePadding = (column: TableColumn, text: string): string =>
    encodeAdvance(measureText(TABLE_COLUMNS[column].sample) - measureText(text));

  function encodeValue(name: TableColumn, column: QuantityColumn, value: number): string {
    const field = (name === 'temperature' ? formatTemperatureField : formatHumidityField)(value);
    const cell = encodePadding(name, field || MISSING_VALUE_TEXT) + (field || MISSING_VALUE_ESCAPE);
    const limit = findExceededLimit({ ...column, values: Int16Array.of(value) }, 0);
    if (limit === null) {
      return cell;
    }
    // The marker is printed into the gap, so the position moves back after it.
    const markerWidth = MARKER_GAP + measureText(markers[limit]);
    return cell + encodeAdvance(MARKER_GAP) + markers[limit] + encodeAdvance(-markerWidth);
  }

  const temperatures = getQuantityColumn(readings, 'temperature', limits);
  const humidities = getQuantityColumn(readings, 'humidity', limits);
  const encodeTemperature = memoize((value: number) =>
    encodeValue('temperature', temperatures, value),
  );
  const encodeHumidity = memoize((value: number) => encodeValue('humidity', humidities, value));
  const encodeNumberPadding = memoize((digitCount: number) =>
    encodePadding('number', '0'.repeat(digitCount)),
  );
  const encodeDate = memoize((dayStartSec: number) => formatUtcTime(dayStartSec).slice(0, 10));
  const encodeTime = memoize((timeSec: number) => formatUtcTime(timeSec).slice(11, 19));
  const encodeOffset = memoize((offsetSec: number) => {
    const text = formatUtcOffset(offsetSec);
    return encodePadding('offset', text) + text;
  });

  function encodeRow(seq: number): string {
    const number = String(seq + 1);
    const timeSec = readings.timesSec[seq] ?? NaN;
    const offsetSec = getOffsetSec(timeSec);
    const localTimeSec = timeSec + offsetSec;
    const dayStartSec = Math.floor(localTimeSec / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    const text =
      `${number}${encodeNumberPadding(number.length)} ${encodeDate(dayStartSec)} ` +
      `${encodeTime(localTimeSec - dayStartSec)} ${encodeOffset(offsetSec)} ` +
      `${encodeTemperature(temperatures.values[seq] ?? MISSING_VALUE)} ` +
      `${encodeHumidity(humidities.values[seq] ?? MISSING_VALUE)}`;
    // Both forms move to the next line and show the text. Only the longer one takes adjustments.
    return text.includes(')') ? ` T*[(${text})]TJ` : `(${text})'`;
  }

  return (startSeq, endSeq) => {
    let operators = SETUP_OPERATORS;
    let currentStyle = '';
    for (let seq = startSeq; seq < endSeq; seq += 1) {
      const limit = findExceededLimit(temperatures, seq) ?? findExceededLimit(humidities, seq);
      const style = limit === null ? NORMAL_STYLE : ALARM_STYLE;
      if (style !== currentStyle) {
        operators += ` ${style}`;
        currentStyle = style;
      }
      operators += encodeRow(seq);
    }
    return operators;
  };
}

/** Interrupts the open string of a `TJ` array to move right by `distance` points. */
function encodeAdvance(distance: number): string {
  const adjustment = Math.round((-1000 * distance) / FONT_SIZE);
  return adjustment === 0 ? '' : `)${adjustment}(`;
}
