import type { StaySettings } from '../contracts/stays.ts';
import { DAY_MS, MINUTE_MS, atLocalTime, toInstant, wallClock } from './zone.ts';

export const DEFAULT_STAY_SETTINGS: StaySettings = {
  checkInTime: '15:00',
  checkOutTime: '11:00',
  leadHours: 24,
  language: null,
  keyId: null,
};

/**
 * Each is a day (`2027-03-01`), a time at the property (`2027-03-01T15:00`), or a moment with its
 * offset. The departure day is the check-out day.
 */
export interface StayDates {
  arrival: string;
  departure: string;
}

const hasTime = (moment: string): boolean => moment.includes('T');

const dayOf = (moment: string, timezone: string): string =>
  hasTime(moment) ? wallClock(toInstant(moment, timezone), timezone).date : moment;

export const stayDays = ({ arrival, departure }: StayDates, timezone: string): StayDates => ({
  arrival: dayOf(arrival, timezone),
  departure: dayOf(departure, timezone),
});

export interface StayWindow {
  checkIn: Date;
  checkOut: Date;
  tellAt: Date;
}

/** When the stay's code works, and when its guest is told. A source's own times win. */
export function stayWindow(
  dates: StayDates,
  settings: Omit<StaySettings, 'keyId' | 'language'>,
  timezone: string,
): StayWindow {
  const withTime = (moment: string, time: string) =>
    hasTime(moment) ? moment : `${moment}T${time}`;
  const checkIn = toInstant(withTime(dates.arrival, settings.checkInTime), timezone, 'start');
  const checkOut = toInstant(withTime(dates.departure, settings.checkOutTime), timezone, 'end');
  return {
    checkIn,
    // A stay of no nights could end before it began, so it lasts until midnight.
    checkOut: checkOut > checkIn ? checkOut : midnightAfter(checkIn, timezone),
    tellAt: new Date(checkIn.getTime() - settings.leadHours * 60 * MINUTE_MS),
  };
}

function midnightAfter(at: Date, timezone: string): Date {
  const nextNoon = new Date(atLocalTime(at, '12:00', timezone).getTime() + DAY_MS);
  return atLocalTime(nextNoon, '00:00', timezone);
}

export function datesInOrder(dates: StayDates, timezone: string): boolean {
  const { arrival, departure } = stayDays(dates, timezone);
  return arrival <= departure;
}
