import { utils, write, type CellObject } from 'xlsx';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WIDTH_SAMPLE_ROWS = 200;
const MAX_WIDTH = 50;

/** Every cell is stored and formatted as text, so nothing runs and `007` survives an edit. */
export function writeXlsx(sheetName: string, table: string[][]): Uint8Array {
  const sheet = utils.aoa_to_sheet(
    table.map((cells) => cells.map(textCell)),
    { dense: true },
  );
  const sample = table.slice(0, WIDTH_SAMPLE_ROWS);
  sheet['!cols'] = table[0]?.map((_, column) => ({
    wch: Math.min(MAX_WIDTH, 2 + Math.max(...sample.map((cells) => cells[column]?.length ?? 0))),
  }));
  sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
  const book = utils.book_new(sheet, sheetName);
  return new Uint8Array(
    write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}

/** The format reads `_x0041_` as an escape, and SheetJS doesn't protect text that looks like one. */
const textCell = (text: string): CellObject | null =>
  text ? { t: 's', v: text.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_'), z: '@' } : null;
