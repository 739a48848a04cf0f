/** Semicolons and tabs are quoted too, since some spreadsheets split on them. */
function quoteCell(cell: string): string {
  return /[",;\t\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
}

/** Returns RFC 4180 lines, each ended by CRLF. */
export function serializeCsv(rows: string[][]): string {
  return rows.map((cells) => `${cells.map(quoteCell).join(',')}\r\n`).join('');
}

/** Prefixes an apostrophe to `text` when a spreadsheet would evaluate it as a formula. */
export function escapeFormula(text: string): string {
  return /^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
}
