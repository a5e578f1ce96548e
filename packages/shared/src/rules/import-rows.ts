import { z } from 'zod';
import type { ImportRow, RowError } from '../contracts/imports.ts';
import { keyFields, propertyFields } from '../contracts/key-fields.ts';
import { describeIssue, type Translate } from '../contracts/validation.ts';
import { fobUid } from './fob-uid.ts';

const keyRow = z.object({
  label: keyFields.label,
  property: propertyFields.name.nullable(),
  address: propertyFields.address.nullable(),
  fobUid: fobUid.nullable(),
  description: keyFields.description.nullable(),
  tags: keyFields.tags,
  hook: keyFields.hook.nullable(),
  ownerReference: keyFields.ownerReference.nullable(),
  keyCount: keyFields.keyCount.nullable(),
  alarmNote: keyFields.alarmNote.nullable(),
});
export type KeyRow = z.infer<typeof keyRow> & { row: number };

/** `4.12346E+12`, `4,12346E+12`, `4E+12`. Without a mark or a plus, `04123456789E12` is hexadecimal. */
const ROUNDED_NUMBER = /^\d+([.,]\d+E[+-]?|E\+)\d+$/i;
/** What people write in a cell to say that there is nothing to write. */
const NOTHING = /^([-–—?]+|#?n\/?a|none|null|no|no fob|tbc|tbd)$/i;
/** `2`, `2.00`, `x2`, `2 sets`. */
const COUNT = /^[x×]? ?(\d+)(?:[.,]0{1,2})? ?\p{L}*\.?$/iu;

/** Sorts rows into keys to create and errors. Of two rows with one fob UID, the first valid one wins. */
export function checkImportRows(
  rows: ImportRow[],
  t: Translate,
): { keys: KeyRow[]; errors: RowError[] } {
  const keys: KeyRow[] = [];
  const errors: RowError[] = [];
  const rowByUid = new Map<string, number>();
  rows.forEach((input, index) => {
    const checked = checkRow(input, input.row ?? index + 1, t);
    if ('reason' in checked) return void errors.push(checked);
    const first = checked.fobUid === null ? undefined : rowByUid.get(checked.fobUid);
    if (first !== undefined) {
      return void errors.push({
        row: checked.row,
        field: 'fobUid',
        reason: t('sheets:row.repeatedUid', { row: first }),
      });
    }
    if (checked.fobUid !== null) rowByUid.set(checked.fobUid, checked.row);
    keys.push(checked);
  });
  return { keys, errors };
}

function checkRow(input: ImportRow, row: number, t: Translate): KeyRow | RowError {
  const label = textOf(input.label);
  if (label === null) return { row, field: 'label', reason: t('sheets:row.noLabel') };
  // A leading apostrophe is how spreadsheet users keep a number as text.
  const uid = valueOf(input.fobUid)?.replace(/^'/, '') ?? null;
  if (uid !== null && ROUNDED_NUMBER.test(uid))
    return { row, field: 'fobUid', reason: t('sheets:row.roundedUid') };
  const count = valueOf(input.keyCount);

  const parsed = keyRow.safeParse(
    {
      label,
      property: textOf(input.property),
      address: textOf(input.address),
      fobUid: uid,
      description: textOf(input.description),
      tags: Array.isArray(input.tags) ? distinct(input.tags) : splitTags(textOf(input.tags) ?? ''),
      hook: textOf(input.hook),
      ownerReference: textOf(input.ownerReference),
      keyCount: count === null ? null : Number(COUNT.exec(count)?.[1]) || count,
      alarmNote: textOf(input.alarmNote),
    },
    { reportInput: true },
  );
  if (parsed.success) return { row, ...parsed.data };
  const issue = parsed.error.issues[0]!;
  const field = String(issue.path[0]);
  return {
    row,
    field,
    reason: t('sheets:row.field', {
      field: t(`sheets:field.${field}`),
      problem: describeIssue(issue, t),
    }),
  };
}

const textOf = (cell: ImportRow['label']): string | null => String(cell ?? '').trim() || null;

function valueOf(cell: ImportRow['label']): string | null {
  const text = textOf(cell);
  return text === null || NOTHING.test(text) ? null : text;
}

const distinct = (tags: string[]): string[] => [
  ...new Set(tags.map((tag) => tag.trim()).filter(Boolean)),
];

/** Commas, semicolons and bars part tags, except within double quotes. */
export const splitTags = (text: string): string[] =>
  distinct(
    Array.from(text.matchAll(/ *"((?:[^"]|"")*)" *(?=[,;|\n]|$)|[^,;|\n]+/g), ([whole, quoted]) =>
      quoted === undefined ? whole : quoted.replaceAll('""', '"'),
    ),
  );

export const joinTags = (tags: string[]): string =>
  tags.map((tag) => (/[,;|"]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ');

/** Names that differ only in case or spacing are the same name. */
export const identityOf = (...names: string[]): string =>
  names.map((name) => name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim()).join('\n');
