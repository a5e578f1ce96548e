import { MAX_IMPORT_ROWS, type ImportRow, type RowError } from '../contracts/imports.ts';
import type { Translate } from '../contracts/validation.ts';
import { checkImportRows, type KeyRow } from '../rules/import-rows.ts';
import { guessLayout, guessSheet, recordsOf, type SheetRecord } from './columns.ts';
import { KEY_COLUMNS, type KeyColumn } from './key-columns.ts';
import { SheetError, type Sheet } from './sheet.ts';

export type KeyRecord = SheetRecord<KeyColumn>;
export interface CheckedKeys {
  keys: KeyRow[];
  errors: RowError[];
}

/** A 4- or 7-byte UID made only of digits, one short because it was saved as a number. */
const LOST_LEADING_ZERO = /^(\d{7}|\d{13})$/;
const TOTAL = /^((grand )?total[se]?|summe|gesamt)( keys)?[\s:\d]*$/i;

/** The rules for any import, after the faults that only a spreadsheet can have. */
export function checkKeyRecords(records: KeyRecord[], t: Translate): CheckedKeys {
  const sound: ImportRow[] = [];
  const faults: RowError[] = [];
  for (const record of records) {
    const fault = faultOf(record, records.length > 1 && record === records.at(-1));
    if (fault)
      faults.push({ row: record.row, field: fault.field, reason: t(`sheets:row.${fault.kind}`) });
    else sound.push(toImportRow(record));
  }
  const { keys, errors } = checkImportRows(sound, t);
  return { keys, errors: [...faults, ...errors].sort((a, b) => a.row - b.row) };
}

function faultOf({ values, overflows }: KeyRecord, isFooter: boolean) {
  if (overflows) return { field: 'address', kind: 'overflows' };
  if (LOST_LEADING_ZERO.test(values.fobUid)) return { field: 'fobUid', kind: 'lostZero' };
  if (isFooter && isTotal(values)) return { field: 'label', kind: 'total' };
  return null;
}

/** The word may be in any column, with the figure under Label. */
const isTotal = (values: KeyRecord['values']): boolean =>
  !values.address &&
  !values.fobUid &&
  (TOTAL.test(values.label) ||
    (/^[\d\s.,]*$/.test(values.label) && Object.values(values).some((cell) => TOTAL.test(cell))));

function toImportRow({ row, values }: KeyRecord): ImportRow {
  return { ...values, row, address: fullAddress(values) };
}

export function fullAddress({
  address,
  addressLine2,
  town,
  postcode,
}: KeyRecord['values']): string {
  const lines = [address, addressLine2].filter(Boolean);
  // Some offices fill in both a full address and its parts.
  const parts = [town, postcode].filter((part) => part && !followsStreet(lines, part));
  return [...lines, ...parts].join(', ').replace(/,? *\n+ */g, ', ');
}

/** Whether the part is already there after the street. "Bath Road" doesn't say that the town is Bath. */
const followsStreet = (lines: string[], part: string): boolean =>
  lines.join(',').split(/[,\n]/).slice(1).join().toLowerCase().includes(part.toLowerCase());

export function refuseTooManyRows(records: unknown[]): void {
  if (records.length > MAX_IMPORT_ROWS) {
    throw new SheetError('too_many_rows', { rows: records.length, limit: MAX_IMPORT_ROWS });
  }
}

/**
 * What the Import screen shows before anyone changes its guesses.
 *
 * @throws SheetError
 */
export function previewKeys(sheets: Sheet[], t: Translate): CheckedKeys {
  const sheet = sheets[guessSheet(sheets, KEY_COLUMNS)]!;
  const layout = guessLayout(sheet, KEY_COLUMNS);
  if (layout.columns.label === undefined) throw new SheetError('no_label_column');
  const records = recordsOf(sheet, layout, KEY_COLUMNS);
  refuseTooManyRows(records);
  return checkKeyRecords(records, t);
}
