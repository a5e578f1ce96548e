import type { KeyColumn } from '@latchway/shared/sheets/key-columns';
import { saveCsv } from '@/features/sheets/save-csv';
import { t } from '@/lib/text';
import type { DraftRow } from './use-import-draft';

export const MAIN_FIELDS: KeyColumn[] = ['label', 'property', 'address', 'fobUid'];
export const PRO_FIELDS: KeyColumn[] = ['ownerReference', 'keyCount', 'alarmNote'];
const TEMPLATE_FIELDS: KeyColumn[] = [...MAIN_FIELDS, 'tags', 'hook', ...PRO_FIELDS];

const headerFor = (fields: KeyColumn[]): string[] =>
  fields.map((field) => t(`sheets:field.${field}`));

export const saveTemplate = () => saveCsv('keys-template.csv', [headerFor(TEMPLATE_FIELDS)]);

/** Once corrected, this file imports as it is: its last two columns match no field. */
export const saveRejectedRows = (rows: DraftRow[], fields: KeyColumn[]) =>
  saveCsv('rejected-rows.csv', [
    [...headerFor(fields), t('imports:preview.row'), t('imports:preview.problem')],
    ...rows.map(({ row, values, error }) => [
      ...fields.map((field) => values[field]),
      String(row),
      error?.reason ?? '',
    ]),
  ]);
