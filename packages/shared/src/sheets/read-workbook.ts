import { strFromU8, unzipSync, zipSync } from 'fflate';
import { read, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';
import { isFilled, MAX_COLUMNS, SheetError, tidyCell, type Sheet, type SheetRow } from './sheet.ts';

const MAX_UNPACKED_BYTES = 60 * 1024 * 1024;
const MAX_PARTS = 2000;
const WORKBOOK_PART = /^(xl\/workbook\.(xml|bin)|content\.xml)$/i;
const DATA_PART = /\.(xml|rels|bin)$|^mimetype$/i;
/** A spreadsheet keeps 15 digits of a number, and writes zeros for the rest. */
const FIRST_ROUNDED_NUMBER = 1e15;

/**
 * The same archive without compression or pictures. SheetJS would unpack whatever it is given;
 * here the declared sizes are added up first, and no part can outgrow its declared size.
 */
export function repack(bytes: Uint8Array): Uint8Array {
  let size = 0;
  let count = 0;
  const parts = orDamaged(() =>
    unzipSync(bytes, {
      filter: (part) => {
        if (!DATA_PART.test(part.name)) return false;
        size += Math.max(part.size, part.originalSize);
        if (size > MAX_UNPACKED_BYTES || ++count > MAX_PARTS)
          throw new SheetError('unpacks_too_big');
        return true;
      },
    }),
  );
  if (!Object.keys(parts).some((name) => WORKBOOK_PART.test(name)))
    throw new SheetError('not_spreadsheet');
  if (Object.entries(parts).some(isCutShort)) throw new SheetError('damaged');
  return zipSync(parts, { level: 0 });
}

/** SheetJS would read such a sheet as an empty one. */
const isCutShort = ([name, xml]: [string, Uint8Array]): boolean =>
  /^xl\/worksheets\/[^/]+\.xml$/i.test(name) &&
  !strFromU8(xml.subarray(-200), true).includes('worksheet>');

export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const book = orDamaged(() =>
    read(bytes, { type: 'array', dense: true, cellNF: true, cellFormula: false, cellHTML: false }),
  );
  return visibleSheetNames(book).map((name) => {
    const sheet = book.Sheets[name];
    // SheetJS leaves out a sheet that it can't parse.
    if (!sheet) throw new SheetError('damaged');
    return { name, rows: rowsOf(sheet) };
  });
}

function orDamaged<Result>(attempt: () => Result): Result {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError(/password|encrypt/i.test(String(error)) ? 'protected' : 'damaged');
  }
}

const visibleSheetNames = (book: WorkBook): string[] =>
  book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);

function rowsOf(sheet: WorkSheet): SheetRow[] {
  const rows: SheetRow[] = [];
  sheet['!data']?.forEach((cells, index) => {
    const row = {
      number: index + 1,
      cells: Array.from(cells?.slice(0, MAX_COLUMNS) ?? [], textOf),
    };
    if (isFilled(row)) rows.push(row);
  });
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  for (const { cells } of rows) while (cells.length < width) cells.push('');
  fillMergedRows(rows, sheet);
  return rows;
}

/** A property's name merged down beside its keys belongs to each of them. */
function fillMergedRows(rows: SheetRow[], sheet: WorkSheet): void {
  const indexByNumber = new Map(rows.map(({ number }, index) => [number, index]));
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const top = indexByNumber.get(start.r + 1);
    const text = top === undefined ? '' : rows[top]!.cells[start.c];
    if (top === undefined || !text) continue;
    for (let index = top + 1; index < rows.length && rows[index]!.number <= end.r + 1; index++) {
      rows[index]!.cells[start.c] = text;
    }
  }
}

/** What the cell shows, except that a long number is given in full where its digits are intact. */
function textOf(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  if (typeof cell.v === 'string') return tidyCell(cell.v);
  if (typeof cell.v === 'number') {
    if (Math.abs(cell.v) >= FIRST_ROUNDED_NUMBER) return cell.v.toExponential().toUpperCase();
    if (!cell.z || /^(General|@)$|E\+/i.test(String(cell.z))) return String(cell.v);
  }
  return tidyCell(cell.w ?? String(cell.v));
}
