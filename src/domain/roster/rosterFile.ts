import { ensureString } from 'ensure-string';

import type { AthleteDetails } from './athlete';
import { countColumns, findColumns, readAthlete, type RosterColumns } from './rosterColumns';
import { parseCsv, type CsvTable } from '../csv/parseCsv';
import { InputError } from '../InputError';
import { normalizeText } from '../text';

export interface RosterRow {
  /** The row number that a spreadsheet shows. */
  rowNumber: number;
  details: AthleteDetails;
  /** True when the row has content past the header's last cell, so its columns may be shifted. */
  hasExtraCells: boolean;
}

interface Header {
  table: CsvTable;
  rowIndex: number;
  cells: string[];
  columns: RosterColumns;
  overflowRowCount: number;
}

const MAX_ROSTER_BYTES = 2 * 1024 * 1024;
const MAX_ROSTER_ROWS = 500;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t'];
/** Excel reads this line as the delimiter and does not count it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;
/** The first bytes of a ZIP archive (.xlsx, .numbers, .ods) and of an .xls workbook. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function assertRosterSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ROSTER_BYTES) {
    throw new InputError(
      'This file is over 2 MB. Save only the name, team and bib columns as CSV, and try again.',
    );
  }
}

function assertNotWorkbook(bytes: Uint8Array): void {
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) {
    throw new InputError(
      'This is a spreadsheet workbook, not a CSV file. Open it, choose Save As or Export, and pick CSV.',
    );
  }
}

function assertQuotesClosed({ unclosedQuoteRowNumber }: CsvTable): void {
  if (unclosedQuoteRowNumber !== null) {
    throw new InputError(
      `There is an unclosed quote in row ${unclosedQuoteRowNumber}. Close or remove the " mark, and try again.`,
    );
  }
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell !== '' && normalizeText(cell) !== '');
}

function listHeaderCandidates(table: CsvTable): Header[] {
  return table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((cells, rowIndex) => {
    const columns = findColumns(cells);
    if (columns === null) return [];
    const nextRows = table.rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ROSTER_ROWS);
    const overflowRowCount = nextRows.filter((row) => hasContent(row.slice(cells.length))).length;
    return { table, rowIndex, cells, columns, overflowRowCount };
  });
}

/**
 * Returns the row, under any delimiter, that names the most known columns. A one-column header
 * matches every delimiter, so the one that splits the fewest rows below it wins.
 */
function findHeader(tables: CsvTable[]): Header {
  const [best] = tables
    .flatMap(listHeaderCandidates)
    .sort(
      (first, second) =>
        countColumns(second.columns) - countColumns(first.columns) ||
        first.overflowRowCount - second.overflowRowCount,
    );
  if (best) return best;
  tables.forEach(assertQuotesClosed);
  throw new InputError(
    'This file has no name column. Add a first row with the heading “name”, and try again.',
  );
}

/** Returns the rows of a roster file that have content, or throws an InputError that refuses it. */
export function readRosterRows(bytes: Uint8Array): RosterRow[] {
  assertRosterSize(bytes.length);
  assertNotWorkbook(bytes);

  const text = ensureString(bytes);
  if (text.includes('\0')) {
    throw new InputError(
      'This file is not plain text. Save the roster as CSV UTF-8, and try again.',
    );
  }
  const declaredDelimiter = SEPARATOR_LINE.exec(text)?.[1];
  const delimiters = declaredDelimiter ? [declaredDelimiter] : DELIMITERS;
  const body = text.replace(SEPARATOR_LINE, '');
  const header = findHeader(delimiters.map((delimiter) => parseCsv(body, delimiter)));
  assertQuotesClosed(header.table);

  const headerLine = header.cells.join();
  const rows = header.table.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => hasContent(cells) && cells.join() !== headerLine);
  if (rows.length > MAX_ROSTER_ROWS) {
    throw new InputError(
      `This file has ${rows.length} rows, and the limit is ${MAX_ROSTER_ROWS}. Split it into smaller files.`,
    );
  }
  return rows.map(({ cells, rowNumber }) => ({
    rowNumber,
    details: readAthlete(cells, header.columns),
    hasExtraCells: hasContent(cells.slice(header.cells.length)),
  }));
}
