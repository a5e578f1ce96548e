import type { OutputOf } from '@latchway/shared/contracts/call';
import { checkImport, type RowError } from '@latchway/shared/contracts/imports';
import { propertyFields } from '@latchway/shared/contracts/key-fields';
import { checkKeyRecords, type KeyRecord } from '@latchway/shared/sheets/key-sheet';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAction } from '@/lib/api';
import { t } from '@/lib/text';

export const IMPORT_TIMEOUT_MS = 120_000;

export interface DraftRow extends KeyRecord {
  /** `existing` is a row left out because it is a key already. */
  state: 'ready' | 'rejected' | 'existing';
  error?: RowError;
}

const errorsByRow = (errors: RowError[]) => new Map(errors.map((error) => [error.row, error]));

const lacksPropertyName = ({ values }: KeyRecord) => !values.property && values.address !== '';

function namedByAddress(record: KeyRecord): KeyRecord {
  if (!lacksPropertyName(record)) return record;
  const firstLine = record.values.address.replace(/,? *\n.*/s, '');
  const property = firstLine.slice(0, propertyFields.name.maxLength!);
  return { ...record, values: { ...record.values, property } };
}

/** The rows as corrected so far, checked here at once and then by the server against existing keys. */
export function useImportDraft(fromFile: KeyRecord[], personal: boolean) {
  const [records, setRecords] = useState(fromFile);
  const [skipsExisting, setSkipsExisting] = useState(true);
  const [answer, setAnswer] = useState<OutputOf<typeof checkImport>>();
  const local = useMemo(() => checkKeyRecords(records, t), [records]);

  const check = useAction(checkImport, { inlineError: true, timeoutMs: IMPORT_TIMEOUT_MS });
  const { mutate } = check;
  const recheck = useCallback(() => {
    const rows = local.keys.map(({ row, label, property, address, fobUid, hook }) => ({
      row,
      label,
      property,
      address,
      fobUid,
      hook,
    }));
    mutate({ rows, personal }, { onSuccess: setAnswer });
  }, [local, personal, mutate]);
  useEffect(recheck, [recheck]);

  const rows = useMemo(() => {
    const errors = errorsByRow([...(answer?.errors ?? []), ...local.errors]);
    const skipped = new Set(skipsExisting ? answer?.existingRows : []);
    return records.map((record): DraftRow => {
      if (skipped.has(record.row)) return { ...record, state: 'existing' };
      const error = errors.get(record.row);
      return { ...record, error, state: error ? 'rejected' : 'ready' };
    });
  }, [records, local, answer, skipsExisting]);

  const ready = useMemo(() => {
    const readyRows = new Set(rows.filter(({ state }) => state === 'ready').map(({ row }) => row));
    return local.keys.filter(({ row }) => readyRows.has(row));
  }, [rows, local]);

  return {
    rows,
    ready,
    existingCount: answer?.existingRows.length ?? 0,
    checkedAt: answer?.checkedAt,
    skipsExisting,
    setSkipsExisting,
    isChecked: check.isSuccess,
    checkError: check.error,
    recheck,
    isEdited: records !== fromFile,
    correct: (row: number, values: KeyRecord['values']) =>
      setRecords(
        records.map((record) => (record.row === row ? { row, values, overflows: false } : record)),
      ),
    unnamedCount: records.filter(lacksPropertyName).length,
    nameByAddress: () => setRecords(records.map(namedByAddress)),
    leaveOut: (row: number) => setRecords(records.filter((record) => record.row !== row)),
  };
}

/** Every row that didn't become a key, including those whose fob was taken since the check. */
export function rejectedRows(rows: DraftRow[], lateErrors: RowError[]): DraftRow[] {
  const late = errorsByRow(lateErrors);
  return rows
    .map((row): DraftRow =>
      late.has(row.row) ? { ...row, state: 'rejected', error: late.get(row.row) } : row,
    )
    .filter(({ state }) => state === 'rejected');
}
