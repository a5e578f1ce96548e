import {
  openingHours,
  WEEKDAYS,
  type OpeningHours,
  type OpeningPeriod,
  type Weekday,
} from '../contracts/hours.ts';

const ALWAYS_OPEN = /^(open )?(24 ?(h|hrs?|hours)?|24\/7|00?:00 ?- ?24:00)$/;
const EVERY_DAY = /\b(daily|every ?day)\b/;
const DAY_RANGE = /[a-z]+\.?(?: ?- ?[a-z]+)?/g;
const TIME = /^(\d{1,2})(?:[:.h](\d\d)?)? ?(am|pm)?$/;
/** A comma starts a new rule only after times, since it also separates days and periods. */
const NEXT_RULE = /[;\n]|(?<=\d|\d ?[ap]m|\dh|closed),(?= *[a-z])/;

/** “Mo”, “Tues” or “Wednesday”. */
const dayIndex = (name: string): number =>
  WEEKDAYS.findIndex((day) => name.length > 1 && day.startsWith(name.slice(0, 3)));

function daysIn(text: string): Weekday[] | null {
  const days: Weekday[] = [];
  for (const range of text.replace(EVERY_DAY, '').match(DAY_RANGE) ?? ['mon-sun']) {
    const [from, to = from] = range.match(/[a-z]+/g)!.map(dayIndex);
    if (from! < 0 || to! < 0) return null;
    for (let step = 0; step <= (to! - from! + 7) % 7; step += 1)
      days.push(WEEKDAYS[(from! + step) % 7]!);
  }
  return days;
}

function timeIn(text = ''): string | undefined {
  const [, hour, minutes = '00', half] = TIME.exec(text) ?? [];
  if (!hour || (half && Number(hour) > 12)) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}

function periodIn(text: string): Partial<OpeningPeriod> {
  if (ALWAYS_OPEN.test(text.trim())) return { open: '00:00', close: '24:00' };
  const [from = '', to = '', ...extra] = text.split('-').map((time) => time.trim());
  const [open, close] = [timeIn(from), timeIn(to)];
  // “9-5” may end in the afternoon or at dawn, and “1-5pm” may start at either.
  const isUnsure = to.endsWith('m')
    ? !from.endsWith('m')
    : /^[1-9]\b|^[1-9]h/.test(to) && close! < open!;
  return isUnsure || extra.length > 0 ? {} : { open, close };
}

/** Reads `24h`, `7am-11pm`, or `Mon-Fri 08:00-13:00, 15:00-19:00; Sat 09:00-13:00; Sun closed`. */
export function readHours(cell: string): { open24h: boolean; hours?: OpeningHours } | null {
  const text = cell
    .toLowerCase()
    .replace(/[–—]| to /g, '-')
    .trim();
  if (ALWAYS_OPEN.test(text)) return { open24h: true };
  const weekly: Partial<Record<Weekday, unknown>> = {};
  for (const rule of text.split(NEXT_RULE).filter((part) => part.trim())) {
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
