import Papa from 'papaparse';

/** Pass an amount as a number: a string with a leading minus is escaped like any formula. */
export type CsvCell = string | number | null;

// Without it, Excel reads the file in the system's code page and garbles Urdu and Hindi.
const BYTE_ORDER_MARK = '\uFEFF';
// The default pattern of `escapeFormulae` misses a cell that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

export function buildCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
