import Papa from 'papaparse';
import { guardFormula } from './formulas.ts';

export const CSV_MEDIA_TYPE = 'text/csv';

/** With a byte-order mark, without which Excel doesn't read UTF-8. */
export const writeCsv = (table: string[][]): string =>
  '\ufeff' +
  // Quoting every cell keeps a semicolon from starting a new one where Excel splits on those.
  Papa.unparse(
    table.map((cells) => cells.map(guardFormula)),
    { quotes: true, newline: '\r\n' },
  ) +
  '\r\n';
