import { optionalLine } from '@latchway/shared/contracts/fields';
import { stayMoment, type CalendarPlatform } from '@latchway/shared/contracts/stays';
import type { Reservation } from '@latchway/shared/rules/stays';
import { isTimeZone, toInstant } from '@latchway/shared/rules/zone';
import ICAL from 'ical.js';

export interface Feed {
  platform: CalendarPlatform;
  /** Stays, and entries that may be stays. Blocks are left out. */
  reservations: Reservation[];
}

// Vrbo translates both words, and follows a stay's with the guest's first name.
const STAY =
  /^(?:reserved|booked|réservé|reservad[oa]|reserviert|gebucht|prenotato|riservato|gereserveerd)(?:\s*[-–:]\s*(?<name>.*))?$/isu;
const BLOCK =
  /^(?:airbnb \(not available\)|not available|unavailable|blocked|bloqué|bloquead[oa]|blockiert|gesperrt|bloccato|geblokkeerd)$/iu;

const PLATFORM_SIGNS = [
  ['airbnb', /airbnb/i],
  ['vrbo', /vrbo|homeaway/i],
  ['booking', /booking\.com/i],
] as const;

/** Null unless the whole text is a calendar: half of one would look like cancellations. */
export function readFeed(text: string): Feed | null {
  try {
    const calendar = new ICAL.Component(ICAL.parse(tidyLines(text)));
    if (calendar.name !== 'vcalendar') return null;
    const maker = textOf(calendar, 'prodid');
    const entries = calendar.getAllSubcomponents('vevent').flatMap(readEntry);
    return {
      platform: PLATFORM_SIGNS.find(([, sign]) => sign.test(maker))?.[0] ?? 'calendar',
      reservations: [...new Map(entries.map((entry) => [entry.externalId, entry])).values()],
    };
  } catch {
    return null;
  }
}

/** ical.js refuses a lone carriage return, and a space after a date or an `END`. */
const tidyLines = (text: string): string =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .join('\n');

const textOf = (component: ICAL.Component, name: string): string =>
  String(component.getFirstPropertyValue(name) ?? '').trim();

const cleanLine = (text: string, max: number): string | null =>
  optionalLine(max).safeParse(text.slice(0, max)).data || null;

function readEntry(entry: ICAL.Component): Reservation[] {
  const summary = textOf(entry, 'summary');
  if (BLOCK.test(summary)) return [];
  const { uid, startDate, endDate } = new ICAL.Event(entry, { exceptions: [] });
  const zoneOf = (name: string) => entry.getFirstProperty(name)?.getFirstParameter('tzid');
  const arrival = readMoment(startDate, zoneOf('dtstart'));
  const departure = readMoment(endDate, zoneOf('dtend') ?? zoneOf('dtstart'));
  const stay = STAY.exec(summary);
  const cancelled = textOf(entry, 'status').toUpperCase() === 'CANCELLED';
  return [
    {
      externalId: cleanLine(uid ?? '', 200) ?? `${arrival}/${departure}`,
      // Booking.com words stays and blocks alike, so what isn't known to be a stay waits for the host.
      status: cancelled ? 'cancelled' : stay ? 'confirmed' : 'unconfirmed',
      arrival,
      departure,
      guestName: cleanLine(stay?.groups?.name ?? '', 80),
      guestEmail: null,
      guestPhone: null,
      guestLanguage: null,
      changedAt: null,
    },
  ];
}

function readMoment(time: ICAL.Time, zone: string | undefined): string {
  const text = stayMoment.parse(time.toString());
  if (time.isDate) return text;
  if (time.zone !== ICAL.Timezone.localTimezone) return time.toJSDate().toISOString();
  // ical.js takes a TZID that has no VTIMEZONE for a floating time.
  return zone && isTimeZone(zone) ? toInstant(text, zone).toISOString() : text;
}
