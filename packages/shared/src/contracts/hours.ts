import { z } from 'zod';
import { instant, optionalLine } from './fields.ts';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'validation:time');
const closingTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'validation:time');
const calendarDate = z.iso.date('validation:date');

/** A `close` at or before `open` falls on the next day: 18:00 to 02:00 runs past midnight. */
export const openingPeriod = z.object({ open: clockTime, close: closingTime });
export type OpeningPeriod = z.infer<typeof openingPeriod>;

/** Whole days, both ends included. No period starts on them; the night before runs to its end. */
export const closure = z
  .object({ from: calendarDate, to: calendarDate, note: optionalLine(60).optional() })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'validation:date' });

const day = z.array(openingPeriod).max(4).default([]);

/** Store-local times. A store that is `open24h` ignores `weekly` but keeps its closures. */
export const openingHours = z.object({
  weekly: z.object({ mon: day, tue: day, wed: day, thu: day, fri: day, sat: day, sun: day }),
  closures: z.array(closure).max(60).default([]),
});
export type OpeningHours = z.infer<typeof openingHours>;

/** Times carry the store's offset. Null means that nothing changes in the foreseeable future. */
export const openingState = z.object({
  open: z.boolean(),
  closesAt: instant.nullable(),
  opensAt: instant.nullable(),
});
export type OpeningState = z.infer<typeof openingState>;

/** The same periods on every day of the week. */
export const everyDay = (...periods: OpeningPeriod[]): OpeningHours => ({
  weekly: Object.fromEntries(WEEKDAYS.map((name) => [name, periods])) as OpeningHours['weekly'],
  closures: [],
});
