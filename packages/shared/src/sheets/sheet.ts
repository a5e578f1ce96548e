import { withoutHiddenCodes } from '../rules/plain-text.ts';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_COLUMNS = 200;

export interface SheetRow {
  /** As a spreadsheet shows it in the margin, from 1. */
  number: number;
  cells: string[];
}

/** One table of a file. Every cell is text, and blank rows are left out. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export type FileProblem =
  | 'too_big'
  | 'unpacks_too_big'
  | 'too_many_rows'
  | 'damaged'
  | 'protected'
  | 'not_spreadsheet'
  | 'broken_quote'
  | 'empty'
  | 'no_label_column';

/** A reason to refuse a file whole. `textKey` and `values` give the sentence to show. */
export class SheetError extends Error {
  readonly problem: FileProblem;
  readonly textKey: string;
  readonly values: Record<string, number>;

  constructor(problem: FileProblem, values: Record<string, number> = {}) {
    super(problem);
    this.problem = problem;
    this.textKey = `sheets:file.${problem}`;
    this.values = values;
  }
}

export function refuseOversized(byteLength: number): void {
  if (byteLength > MAX_FILE_BYTES) throw new SheetError('too_big', { limit: MAX_FILE_MEGABYTES });
}

/** Pasted text brings invisible marks with it, and macOS splits accents from their letters. */
export const tidyCell = (text: string): string =>
  withoutHiddenCodes(text)
    .replace(/[^\P{Cc}\s]/gu, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim()
    .normalize('NFC');

/** A line drawn across a report, such as `-----`, is as good as blank. */
export const isFilled = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => !/^([-=_*~`]{3,})?$/.test(cell));

/** A, B, … Z, AA: the letters above a column. */
export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
