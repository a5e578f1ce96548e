import { Temporal } from 'temporal-polyfill';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Which end of a period a wall-clock time is. It decides a time that a clock change repeats. */
export type Edge = 'start' | 'end';

/** A zone's offsets during one UTC day, which holds at most one clock change. */
interface DayOffsets {
  before: number;
  after: number;
  changeAt: number;
}

// Asking Temporal goes through Intl and is far too slow for the counter, so days are remembered.
const MAX_DAYS_PER_ZONE = 2_000;
const remembered = new Map<string, Map<number, DayOffsets>>();

function readDay(day: number, timezone: string): DayOffsets {
  const start = Temporal.Instant.fromEpochMilliseconds(day * DAY_MS).toZonedDateTimeISO(timezone);
  const before = start.offsetNanoseconds / 1e6;
  const after = start.add({ hours: 24 }).offsetNanoseconds / 1e6;
  const change = before === after ? null : start.getTimeZoneTransition('next');
  return { before, after, changeAt: change?.epochMilliseconds ?? Infinity };
}

function offsetAt(epochMs: number, timezone: string): number {
  const day = Math.floor(epochMs / DAY_MS);
  let days = remembered.get(timezone);
  let offsets = days?.get(day);
  if (!offsets) {
    offsets = readDay(day, timezone);
    if (!days || days.size >= MAX_DAYS_PER_ZONE) remembered.set(timezone, (days = new Map()));
    days.set(day, offsets);
  }
  return epochMs < offsets.changeAt ? offsets.before : offsets.after;
}

/** What the zone's clocks show, as milliseconds counted as if that reading were UTC. */
export const toWallMs = (epochMs: number, timezone: string): number =>
  epochMs + offsetAt(epochMs, timezone);

/** The inverse of `toWallMs`. A skipped time moves forward; a repeated one follows `edge`. */
export function fromWallMs(wallMs: number, timezone: string, edge: Edge): number {
  const byOldOffset = wallMs - offsetAt(wallMs - DAY_MS, timezone);
  const byNewOffset = wallMs - offsetAt(wallMs + DAY_MS, timezone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  if (toWallMs(byNewOffset, timezone) !== wallMs) return byOldOffset;
  const repeated = toWallMs(byOldOffset, timezone) === wallMs;
  return repeated && edge === 'start' ? byOldOffset : byNewOffset;
}

/** Reads a validated ISO date and time. With no offset it is wall-clock time in `timezone`. */
export function toInstant(text: string, timezone: string, edge: Edge = 'start'): Date {
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) return new Date(text);
  return new Date(fromWallMs(Date.parse(`${text}Z`), timezone, edge));
}

/** The date (`2027-03-28`) and time (`14:00`) that the zone's clocks show. */
export function wallClock(at: Date, timezone: string): { date: string; time: string } {
  const text = new Date(toWallMs(at.getTime(), timezone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `2027-03-28T14:00:00+01:00`: the same instant, readable as the zone's wall-clock time. */
export function toZonedIso(at: Date, timezone: string): string {
  const offset = Math.round(offsetAt(at.getTime(), timezone) / MINUTE_MS);
  const wall = new Date(at.getTime() + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const size = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** Milliseconds from midnight to an `HH:mm` time. */
export const clockTimeMs = (time: string): number =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))) * MINUTE_MS;

/** When the zone's clocks reach `time` on the local day that contains `at`. */
export function atLocalTime(at: Date, time: string, timezone: string, edge: Edge = 'start'): Date {
  const midnight = Math.floor(toWallMs(at.getTime(), timezone) / DAY_MS) * DAY_MS;
  return new Date(fromWallMs(midnight + clockTimeMs(time), timezone, edge));
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
