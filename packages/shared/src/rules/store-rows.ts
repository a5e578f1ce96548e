import type { z } from 'zod';
import type { StoreColumn } from '../contracts/network.ts';
import { newStore } from '../contracts/stores.ts';
import { describeIssue, type Translate } from '../contracts/validation.ts';
import { readHours } from './written-hours.ts';

const LOCKER = /locker|casier|taquilla|schlie(ß|ss)fach|cacifo|armadietto/i;
const OUTDOORS = /outdoor|outside|ext[eé]rie?[ou]r|im freien|au(ß|ss)en|estern[oa]/i;
const SHOP = /^(|shop|store|magasin|commerce|tienda|laden|geschäft|negozio|loja)$/i;

const numberIn = (cell = ''): number | undefined =>
  cell.trim() ? Number(cell.replace(',', '.').replace('−', '-').replace(/°$/, '')) : undefined;

/** Spots are whole, so the mark in “1,000” or “1.000” groups thousands. */
const countIn = (cell = ''): number | undefined =>
  numberIn(cell.replace(/^(\d{1,3})[,.' ](\d{3})\b/, '$1$2'));

const storeRow = newStore.partial({ country: true });
export type ImportedStore = z.infer<typeof storeRow>;

/** The store that a spreadsheet row describes, or the first cell that is wrong and why. */
export function readStoreRow(
  cells: Partial<Record<StoreColumn, string>>,
  t: Translate,
): { store: ImportedStore } | { column: string; reason: string } {
  const { kind = '', hours = '', partnerEmail } = cells;
  const schedule = readHours(hours);
  const { data: store, error } = storeRow.safeParse(
    {
      ...cells,
      open24h: false,
      hours: undefined,
      ...schedule,
      kind: LOCKER.test(kind) ? 'locker' : SHOP.test(kind.trim()) ? 'shop' : kind,
      outdoors: LOCKER.test(kind) && OUTDOORS.test(kind),
      lat: numberIn(cells.lat),
      lng: numberIn(cells.lng),
      capacity: countIn(cells.capacity),
      country: cells.country?.trim() || undefined,
      partnerEmail: partnerEmail?.trim() || undefined,
    },
    { reportInput: true },
  );
  if (error)
    return { column: String(error.issues[0]!.path[0]), reason: describeIssue(error.issues[0]!, t) };
  return schedule ? { store } : { column: 'hours', reason: t('network:import.hours') };
}
