export interface FeedEntry {
  uid: string;
  summary: string;
  arrival: string;
  departure: string;
}

const MAKERS = {
  airbnb: '-//Airbnb Inc//Hosting Calendar 1.0//EN',
  vrbo: '-//HomeAway.com, Inc.//EN',
  booking: '-//admin.booking.com//EN',
};

/** A feed laid out as that platform's are, with all-day dates. */
export const feedOf = (platform: keyof typeof MAKERS, entries: FeedEntry[]): string =>
  [
    'BEGIN:VCALENDAR',
    `PRODID:${MAKERS[platform]}`,
    'VERSION:2.0',
    ...entries.flatMap(({ uid, summary, arrival, departure }) => [
      'BEGIN:VEVENT',
      `DTEND;VALUE=DATE:${departure.replaceAll('-', '')}`,
      `DTSTART;VALUE=DATE:${arrival.replaceAll('-', '')}`,
      `UID:${uid}`,
      `SUMMARY:${summary}`,
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
