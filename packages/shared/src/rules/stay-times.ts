import { Temporal } from 'temporal-polyfill';
import type { StaySettings } from '../contracts/stays.ts';

export const DEFAULT_STAY_SETTINGS: StaySettings = {
  checkInTime: '15:00',
  checkOutTime: '11:00',
  leadHours: 24,
  keyId: null,
};

/**
 * Each is a day (`2027-03-01`), a time at the property (`2027-03-01T15:00`), or a moment with an
 * offset or a zone (`2027-03-01T15:00[Europe/Paris]`). The departure day is the check-out day.
 */
export interface StayDates {
  arrival: string;
  departure: string;
}

/** The day at the property, and the time if the source gave one. */
function atProperty(moment: string, timezone: string): { day: string; time: string | null } {
  if (!moment.includes('T')) return { day: moment, time: null };
  const local = moment.endsWith(']')
    ? Temporal.ZonedDateTime.from(moment).withTimeZone(timezone)
    : /(Z|[+-]\d\d:\d\d)$/.test(moment)
      ? Temporal.Instant.from(moment).toZonedDateTimeISO(timezone)
      : Temporal.PlainDateTime.from(moment);
  return {
    day: local.toPlainDate().toString(),
    time: local.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}

export const stayDays = ({ arrival, departure }: StayDates, timezone: string): StayDates => ({
  arrival: atProperty(arrival, timezone).day,
  departure: atProperty(departure, timezone).day,
});

export interface StayWindow {
  checkIn: Date;
  checkOut: Date;
  tellAt: Date;
}

/** When the stay's code works, and when its guest is told. A source's own times win. */
export function stayWindow(
  dates: StayDates,
  settings: Omit<StaySettings, 'keyId'>,
  timezone: string,
): StayWindow {
  const arrival = atProperty(dates.arrival, timezone);
  const departure = atProperty(dates.departure, timezone);
  const moment = (day: string, time: string, disambiguation: 'compatible' | 'later') =>
    Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(timezone, { disambiguation });

  const checkIn = moment(arrival.day, arrival.time ?? settings.checkInTime, 'compatible');
  const checkOut = moment(departure.day, departure.time ?? settings.checkOutTime, 'later');
  // A stay of no nights would end before it began, so it lasts until midnight.
  const end =
    checkOut.epochMilliseconds > checkIn.epochMilliseconds
      ? checkOut
      : checkIn.add({ days: 1 }).startOfDay();
  return {
    checkIn: new Date(checkIn.epochMilliseconds),
    checkOut: new Date(end.epochMilliseconds),
    tellAt: new Date(checkIn.subtract({ hours: settings.leadHours }).epochMilliseconds),
  };
}

export function datesInOrder(dates: StayDates, timezone: string): boolean {
  const { arrival, departure } = stayDays(dates, timezone);
  return arrival <= departure;
}
