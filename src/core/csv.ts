/** A string is written as text, a number as a number, and null or undefined as an empty cell. */
export type CsvCell = string | number | null | undefined;

/** Without it, Excel decodes the file in the system's code page and garbles Chinese. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet may evaluate, including the full-width forms that East Asian Excel accepts. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Includes the separators of other locales, so that no importer splits a cell. */
const NEEDS_QUOTES = /[",;\t\r\n]|^\s|\s$/;

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = FORMULA_PREFIX.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/**
 * An RFC 4180 file with a byte order mark and CRLF line endings. Text that a spreadsheet would
 * evaluate as a formula is prefixed with an apostrophe.
 */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
