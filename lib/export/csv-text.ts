import Papa from "papaparse";

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
export const CSV_BYTE_ORDER_MARK = "\uFEFF";

const ROW_TERMINATOR = "\r\n";
/** Papa's default pattern does not match text that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

/**
 * Returns `rows` as RFC 4180 text, each ending in CRLF. A string that a spreadsheet would
 * evaluate as a formula gets a leading apostrophe; a number never does.
 */
export function formatCsvRows(rows: (string | number | null)[][]): string {
  if (rows.length === 0) return "";
  const options = { newline: ROW_TERMINATOR, escapeFormulae: FORMULA_PREFIX_PATTERN };
  return Papa.unparse(rows, options) + ROW_TERMINATOR;
}
