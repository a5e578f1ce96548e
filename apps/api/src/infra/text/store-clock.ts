import type { Language } from '@latchway/shared/contracts/vocabulary';
import { toWallMs, wallClock } from '@latchway/shared/rules/zone';

const REGIONAL: Partial<Record<Language, string>> = { en: 'en-GB', pt: 'pt-PT' };

function formatsOf(options: Intl.DateTimeFormatOptions) {
  const formats = new Map<Language, Intl.DateTimeFormat>();
  return (wallMs: number, language: Language): string => {
    if (!formats.has(language)) {
      formats.set(
        language,
        new Intl.DateTimeFormat(REGIONAL[language] ?? language, { ...options, timeZone: 'UTC' }),
      );
    }
    return formats.get(language)!.format(wallMs);
  };
}

const dayName = formatsOf({ weekday: 'short', day: 'numeric', month: 'short' });
const weekdayName = formatsOf({ weekday: 'long' });

/** `Sun 28 Mar`, for a `2027-03-28` date. */
export const writeDate = (date: string, language: Language): string =>
  dayName(Date.parse(date), language);

/** Monday is 0. */
export const writeWeekday = (index: number, language: Language): string =>
  weekdayName(Date.UTC(2024, 0, 1 + index), language);

/** Writes moments as a store's own clock and calendar show them. */
export function storeClock(timezone: string, language: Language) {
  const time = (at: Date): string => wallClock(at, timezone).time;
  const day = (at: Date): string => dayName(toWallMs(at.getTime(), timezone), language);
  const isSameDay = (a: Date, b: Date): boolean =>
    wallClock(a, timezone).date === wallClock(b, timezone).date;
  const dayAndTime = (at: Date): string => `${day(at)}, ${time(at)}`;
  return {
    time,
    day,
    dayAndTime,
    isSameDay,
    /** The time alone if it falls on the same day as `now`. */
    briefly: (at: Date, now: Date): string => (isSameDay(at, now) ? time(at) : dayAndTime(at)),
  };
}
