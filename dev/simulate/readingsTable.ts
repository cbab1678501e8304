import Papa from 'papaparse';

import { InputError } from './InputError';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['temperature_c', 'humidity_rh'];

export interface TableRow {
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  hasQuoteError: boolean;
}

export interface ReadingsTable {
  /** In lower case. */
  columnNames: string[];
  rows: TableRow[];
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const errorRowIndexes = new Set(errors.map((error) => error.row));
  let nextLineNumber = 1;
  return data.map((cells, rowIndex) => {
    const lineNumber = nextLineNumber;
    // A quoted cell may span lines.
    nextLineNumber += cells.join('').split('\n').length;
    return {
      lineNumber,
      cells: cells.map((cell) => cell.trim()),
      hasQuoteError: errorRowIndexes.has(rowIndex),
    };
  });
}

function getColumnNames({ cells }: TableRow): string[] {
  return cells.map((cell) => cell.toLowerCase());
}

function isHeader(row: TableRow): boolean {
  return REQUIRED_COLUMNS.every((name) => getColumnNames(row).includes(name));
}

/** Without a `timestamp` column, a row of delimiters alone is a reading with two sensor faults. */
function isBlankRow({ cells }: TableRow, columnNames: string[]): boolean {
  const isEmpty = cells.every((cell) => cell === '');
  return isEmpty && (cells.length === 1 || columnNames.includes('timestamp'));
}

function assertRowShape({ lineNumber, cells, hasQuoteError }: TableRow, columnCount: number): void {
  if (hasQuoteError) {
    throw new InputError(`Line ${lineNumber} has an unpaired quotation mark. Remove or close it.`);
  }
  if (cells.length < columnCount || cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new InputError(
      `Line ${lineNumber} has ${cells.length} fields (${cells.join(' | ')}), but the header has ` +
        `${columnCount}. Give every row the header's fields, and use a dot in numbers.`,
    );
  }
}

/** Finds the header, which decides the delimiter, and returns the rows below it. */
export function parseReadingsTable(text: string): ReadingsTable {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const allRows = parseRows(normalizedText, delimiter);
    const header = allRows.find(isHeader);
    if (header !== undefined) {
      const columnNames = getColumnNames(header);
      const columnCount = columnNames.findLastIndex((name) => name !== '') + 1;
      const rows = allRows
        .slice(allRows.indexOf(header) + 1)
        .filter((row) => !isBlankRow(row, columnNames));
      rows.forEach((row) => assertRowShape(row, columnCount));
      return { columnNames, rows };
    }
  }
  const firstLine = JSON.stringify(normalizedText.split('\n', 1)[0]?.slice(0, 80));
  throw new InputError(
    `No line names the columns ${REQUIRED_COLUMNS.join(' and ')}. Line 1 is ${firstLine}. ` +
      'Add that header, and save the file as CSV in UTF-8.',
  );
}
