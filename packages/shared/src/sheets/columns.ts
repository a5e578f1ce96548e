import type { Sheet, SheetRow } from './sheet.ts';

export interface ColumnHint {
  /** Headers that mean this field, best first. Case, accents, spaces and punctuation are ignored. */
  names: readonly string[];
  /** Tried on the lower-case letters and digits of headers that no field's `names` claimed. */
  pattern?: RegExp;
}

export type ColumnHints<Field extends string> = Record<Field, ColumnHint>;

/** Which column, from 0, holds each field. */
export type ColumnMap<Field extends string> = Partial<Record<Field, number>>;

export interface Layout<Field extends string> {
  /** The header's row number, or 0 if the sheet has none. Rows above it are titles. */
  headerRow: number;
  columns: ColumnMap<Field>;
}

export interface SheetRecord<Field extends string> {
  row: number;
  /** Empty where the cell is, or the field has no column. */
  values: Record<Field, string>;
  /** It has more cells than the header: an unquoted separator has shifted its values. */
  overflows: boolean;
}

export const HEADER_SEARCH_ROWS = 30;

/** Notes in brackets, as in "Fob UID (hex)", aren't part of the name. */
const simplify = (header: string): string =>
  header
    .slice(0, 200)
    .replace(/(?!^)\([^)]*\)|(?!^)\[[^\]]*\]/g, '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[^\p{L}\p{N}]/gu, '');

export const fieldsOf = <Field extends string>(hints: ColumnHints<Field>) =>
  Object.keys(hints) as Field[];

/** Gives each field at most one column and each column at most one field. */
export function guessColumns<Field extends string>(
  headers: string[],
  hints: ColumnHints<Field>,
): ColumnMap<Field> {
  const unclaimed = headers.map(simplify);
  const columns: ColumnMap<Field> = {};
  const claim = (field: Field, index: number) => {
    if (index < 0 || columns[field] !== undefined) return;
    columns[field] = index;
    unclaimed[index] = '';
  };
  for (const field of fieldsOf(hints)) {
    for (const name of hints[field].names) claim(field, unclaimed.indexOf(simplify(name)));
  }
  for (const field of fieldsOf(hints)) {
    claim(
      field,
      unclaimed.findIndex((header) => header && hints[field].pattern?.test(header)),
    );
  }
  return columns;
}

const sizeOf = (columns: object): number => Object.keys(columns).length;
const filledCells = ({ cells }: SheetRow): number => cells.filter(Boolean).length;

/** The header is the first row that names the most fields. */
export function guessLayout<Field extends string>(
  sheet: Sheet,
  hints: ColumnHints<Field>,
): Layout<Field> {
  let best: Layout<Field> = { headerRow: 0, columns: {} };
  let widestAbove = 0;
  for (const row of sheet.rows.slice(0, HEADER_SEARCH_ROWS)) {
    const columns = guessColumns(row.cells, hints);
    // One familiar word below a row as full as this one is a value, such as a key named "Building".
    const isPlausible = sizeOf(columns) > 1 || filledCells(row) > widestAbove;
    if (isPlausible && sizeOf(columns) > sizeOf(best.columns))
      best = { headerRow: row.number, columns };
    widestAbove = Math.max(widestAbove, filledCells(row));
  }
  return best;
}

/** The index of the first sheet whose header names the most fields, so that a cover sheet is passed over. */
export function guessSheet<Field extends string>(
  sheets: Sheet[],
  hints: ColumnHints<Field>,
): number {
  const scores = sheets.map((sheet) => sizeOf(guessLayout(sheet, hints).columns));
  return scores.indexOf(Math.max(...scores));
}

export const headerOf = (sheet: Sheet, headerRow: number): string[] | undefined =>
  sheet.rows.find(({ number }) => number === headerRow)?.cells;

/** The rows below the header, without the copies of it that printed pages repeat. */
export function recordsOf<Field extends string>(
  sheet: Sheet,
  { headerRow, columns }: Layout<Field>,
  hints: ColumnHints<Field>,
): SheetRecord<Field>[] {
  const header = headerOf(sheet, headerRow);
  const fields = fieldsOf(hints);
  const repeatsHeader = (cells: string[]) =>
    header?.every((name, index) => name === (cells[index] ?? ''));
  return sheet.rows
    .filter(({ number, cells }) => number > headerRow && !repeatsHeader(cells))
    .map(({ number, cells }) => ({
      row: number,
      values: Object.fromEntries(
        fields.map((field) => [field, cells[columns[field] ?? -1] ?? '']),
      ) as Record<Field, string>,
      overflows: header !== undefined && cells.slice(header.length).some(Boolean),
    }));
}
