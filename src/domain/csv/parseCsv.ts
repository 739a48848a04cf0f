export interface CsvTable {
  /** Empty lines are kept, so `rows[index]` is spreadsheet row `index + 1`. */
  rows: string[][];
  /** The row at which parsing stopped because a quoted cell did not end, or null. */
  unclosedQuoteRowNumber: number | null;
}

interface Cell {
  value: string;
  /** The offset of the delimiter or line break after the cell, or the length of the text. */
  endOffset: number;
}

function findCellEnd(text: string, startOffset: number, delimiter: string): number {
  const terminators = `${delimiter}\r\n`;
  let offset = startOffset;
  while (offset < text.length && !terminators.includes(text.charAt(offset))) offset += 1;
  return offset;
}

/** Returns null when the cell opens a quote and does not end with the closing one. */
function readCell(text: string, startOffset: number, delimiter: string): Cell | null {
  const plainEndOffset = findCellEnd(text, startOffset, delimiter);
  const plainValue = text.slice(startOffset, plainEndOffset);
  if (!plainValue.trimStart().startsWith('"')) {
    return { value: plainValue, endOffset: plainEndOffset };
  }

  const valueOffset = text.indexOf('"', startOffset) + 1;
  let quoteOffset = text.indexOf('"', valueOffset);
  while (quoteOffset !== -1 && text[quoteOffset + 1] === '"') {
    quoteOffset = text.indexOf('"', quoteOffset + 2);
  }
  if (quoteOffset === -1) return null;

  const endOffset = findCellEnd(text, quoteOffset, delimiter);
  if (text.slice(quoteOffset + 1, endOffset).trim() === '') {
    return { value: text.slice(valueOffset, quoteOffset).replace(/""/g, '"'), endOffset };
  }
  // Text follows the closing quote. Within one cell, as in `"Jet" Haddad`, the quotes are literal.
  return endOffset === plainEndOffset ? { value: plainValue, endOffset } : null;
}

/** Parses RFC 4180 text with any line ending and a one-character `delimiter`. */
export function parseCsv(text: string, delimiter: string): CsvTable {
  const rows: string[][] = [];
  let cells: string[] = [];
  let offset = 0;

  while (offset < text.length || cells.length > 0) {
    const cell = readCell(text, offset, delimiter);
    if (cell === null) return { rows, unclosedQuoteRowNumber: rows.length + 1 };
    cells.push(cell.value);
    if (text[cell.endOffset] !== delimiter) {
      rows.push(cells);
      cells = [];
    }
    offset = cell.endOffset + (text.startsWith('\r\n', cell.endOffset) ? 2 : 1);
  }
  return { rows, unclosedQuoteRowNumber: null };
}
