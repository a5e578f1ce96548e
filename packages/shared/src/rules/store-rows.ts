import {
  openingHours,
  WEEKDAYS,
  type OpeningHours,
  type OpeningPeriod,
  type Weekday,
} from '../contracts/hours.ts';
import type { StoreColumn } from '../contracts/network.ts';
import { newStore, type NewStore } from '../contracts/stores.ts';
import { describeIssue, type Translate } from '../contracts/validation.ts';

const ALWAYS_OPEN = /^(24 ?(h|hrs?|hours)?|24\/7|00?:00 ?- ?24:00)$/;
const DAY_NAME = /[a-z]+(?: ?- ?[a-z]+)?/g;
const PERIOD = /^(\d{1,2}:\d\d) ?- ?(\d{1,2}:\d\d)$/;
const LOCKER = /locker|casier|taquilla|schlie(ß|ss)fach|cacifo/i;
const SHOP = /^(|shop|store|magasin|commerce|tienda|laden|geschäft|negozio|loja)$/i;

function daysIn(text: string): Weekday[] | null {
  const days: Weekday[] = [];
  for (const range of text.match(DAY_NAME) ?? ['mon-sun']) {
    const [from, to = from] = range
      .split('-')
      .map((name) => WEEKDAYS.findIndex((day) => name.trim().startsWith(day)));
    if (from! < 0 || to! < 0) return null;
    for (let step = 0; step <= (to! - from! + 7) % 7; step += 1)
      days.push(WEEKDAYS[(from! + step) % 7]!);
  }
  return days;
}

function periodIn(text: string): Partial<OpeningPeriod> {
  const [open, close] =
    PERIOD.exec(text.trim())
      ?.slice(1)
      .map((time) => time.padStart(5, '0')) ?? [];
  return { open, close };
}

/** Reads `24h`, `07:00-23:00`, or `Mon-Fri 08:00-13:00, 15:00-19:00; Sat 09:00-13:00; Sun closed`. */
export function readHours(cell: string): { open24h: boolean; hours?: OpeningHours } | null {
  const text = cell.toLowerCase().replace(/[–—]/g, '-').trim();
  if (ALWAYS_OPEN.test(text)) return { open24h: true };
  const weekly: Partial<Record<Weekday, unknown>> = {};
  for (const rule of text.split(/[;\n]/).filter((part) => part.trim())) {
    const timesAt = rule.search(/\d|closed\s*$/);
    const days = timesAt < 0 ? null : daysIn(rule.slice(0, timesAt));
    if (!days) return null;
    const times = rule.slice(timesAt);
    for (const day of days)
      weekly[day] = times.startsWith('closed') ? [] : times.split(',').map(periodIn);
  }
  const { data: hours } = openingHours.safeParse({ weekly });
  return hours && Object.keys(weekly).length > 0 ? { open24h: false, hours } : null;
}

const numberIn = (cell = ''): number | undefined =>
  cell.trim() ? Number(cell.replace(',', '.').replace('−', '-')) : undefined;

/** The store that a spreadsheet row describes, or the first cell that is wrong and why. */
export function readStoreRow(
  cells: Partial<Record<StoreColumn, string>>,
  t: Translate,
): { store: NewStore } | { column: string; reason: string } {
  const { kind = '', hours = '', partnerEmail } = cells;
  const schedule = readHours(hours);
  const { data: store, error } = newStore.safeParse(
    {
      ...cells,
      open24h: false,
      hours: undefined,
      ...schedule,
      kind: LOCKER.test(kind) ? 'locker' : SHOP.test(kind.trim()) ? 'shop' : kind,
      outdoors: LOCKER.test(kind) && /outdoor/i.test(kind),
      lat: numberIn(cells.lat),
      lng: numberIn(cells.lng),
      capacity: numberIn(cells.capacity),
      partnerEmail: partnerEmail?.trim() || undefined,
    },
    { reportInput: true },
  );
  if (error)
    return { column: String(error.issues[0]!.path[0]), reason: describeIssue(error.issues[0]!, t) };
  return schedule ? { store } : { column: 'hours', reason: t('network:import.hours') };
}
