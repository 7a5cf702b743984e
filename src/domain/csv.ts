import { unparse as formatCsv } from 'papaparse';

import type { DecimalSeparator } from './decimal';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a cell that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/**
 * Formats rows for a spreadsheet. Where the decimal separator is a comma, spreadsheets expect
 * semicolons between cells. A cell that would be read as a formula gets a leading apostrophe.
 */
export function createCsv(rows: string[][], decimalSeparator: DecimalSeparator): string {
  return (
    BYTE_ORDER_MARK +
    formatCsv(rows, {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PREFIX,
    })
  );
}
