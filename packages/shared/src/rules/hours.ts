import {
  WEEKDAYS,
  type OpeningHours,
  type OpeningPeriod,
  type OpeningState,
} from '../contracts/hours.ts';
import { clockTimeMs, DAY_MS, fromWallMs, toWallMs, toZonedIso } from './zone.ts';

/** The fields of a store that decide when it is open. */
export interface Schedule {
  timezone: string;
  open24h: boolean;
  hours: OpeningHours | null;
}

interface Span {
  from: number;
  to: number;
}

const ALL_DAY: OpeningPeriod[] = [{ open: '00:00', close: '24:00' }];
/** A store that stays open this long has no closing time worth showing. */
const CLOSING_HORIZON_MS = 8 * DAY_MS;
/** Long enough for a seasonal closure. */
const OPENING_HORIZON_MS = 370 * DAY_MS;
/** Day 0, 1 January 1970, was a Thursday. */
const FIRST_WEEKDAY = 3;

const neverCloses = ({ open24h, hours }: Schedule): boolean => open24h && !hours?.closures.length;

function periodsOn({ open24h, hours }: Schedule, day: number): OpeningPeriod[] {
  if (hours?.closures.length) {
    const date = new Date(day * DAY_MS).toISOString().slice(0, 10);
    if (hours.closures.some(({ from, to }) => from <= date && date <= to)) return [];
  }
  return open24h ? ALL_DAY : (hours?.weekly[WEEKDAYS[(day + FIRST_WEEKDAY + 7) % 7]!] ?? []);
}

function spansOn(schedule: Schedule, day: number): Span[] {
  return periodsOn(schedule, day)
    .map(({ open, close }) => {
      const closingDay = close <= open ? day + 1 : day;
      return {
        from: fromWallMs(day * DAY_MS + clockTimeMs(open), schedule.timezone, 'start'),
        to: fromWallMs(closingDay * DAY_MS + clockTimeMs(close), schedule.timezone, 'end'),
      };
    })
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
}

/** The unbroken openings that overlap `from` to `to`, in order. Periods that touch are joined. */
function* openings(schedule: Schedule, from: number, to: number): Generator<Span, undefined> {
  const localDay = (at: number) => Math.floor(toWallMs(at, schedule.timezone) / DAY_MS);
  const lastDay = localDay(to) + 1;
  let current: Span | undefined;
  for (let day = localDay(from) - 1; day <= lastDay; day++) {
    for (const span of spansOn(schedule, day)) {
      if (span.to <= from || span.from > to) continue;
      if (current && span.from <= current.to) {
        current.to = Math.max(current.to, span.to);
      } else {
        if (current) yield current;
        current = span;
      }
    }
  }
  if (current) yield current;
}

const firstOpening = (schedule: Schedule, from: number, within: number): Span | undefined =>
  openings(schedule, from, from + within).next().value;

export const isOpenAt = (schedule: Schedule, at: Date): boolean =>
  neverCloses(schedule) || firstOpening(schedule, at.getTime(), 0) !== undefined;

/** What "Open until 23:00" and "Opens at 07:00" are made from. */
export function openingStateAt(schedule: Schedule, now: Date): OpeningState {
  if (neverCloses(schedule)) return { open: true, closesAt: null, opensAt: null };
  const at = now.getTime();
  const iso = (epochMs: number) => toZonedIso(new Date(epochMs), schedule.timezone);
  const opening =
    firstOpening(schedule, at, CLOSING_HORIZON_MS) ??
    firstOpening(schedule, at, OPENING_HORIZON_MS);
  if (!opening || opening.from > at) {
    return { open: false, closesAt: null, opensAt: opening ? iso(opening.from) : null };
  }
  const closesSoon = opening.to <= at + CLOSING_HORIZON_MS;
  return { open: true, closesAt: closesSoon ? iso(opening.to) : null, opensAt: null };
}

/**
 * How much of a window the store is closed for. Only the window's first year is examined, and an
 * empty window is the single moment `from`.
 */
export function closedDuring(
  schedule: Schedule,
  from: Date,
  to: Date,
): 'never' | 'partly' | 'always' {
  if (neverCloses(schedule)) return 'never';
  const start = from.getTime();
  const length = Math.min(Math.max(to.getTime() - start - 1, 0), OPENING_HORIZON_MS);
  const opening = firstOpening(schedule, start, length);
  if (!opening) return 'always';
  return opening.from <= start && opening.to > start + length ? 'never' : 'partly';
}
