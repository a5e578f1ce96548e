import { expect, it } from 'vitest';
import { feedOf } from '../../../test/feeds.ts';
import { readFeed } from './read-feed.ts';

const days = { arrival: '2027-03-10', departure: '2027-03-14' };
const plain = feedOf('airbnb', [{ uid: 'a', summary: 'Reserved', ...days }]);

it.each([
  ['airbnb', 'Reserved', 'confirmed', null],
  ['vrbo', 'Reserved - Ana', 'confirmed', 'Ana'],
  ['vrbo', 'Réservé - Jean-Luc', 'confirmed', 'Jean-Luc'],
  ['booking', 'CLOSED - Not available', 'unconfirmed', null],
  ['vrbo', 'Zarezerwowane - Ola', 'unconfirmed', null],
] as const)('reads %s’s “%s” as %s', (platform, summary, status, guestName) => {
  expect(readFeed(feedOf(platform, [{ uid: 'a', summary, ...days }]))).toMatchObject({
    platform,
    reservations: [{ externalId: 'a', status, guestName, ...days }],
  });
});

it.each(['Airbnb (Not available)', 'Blocked', 'Bloqué'])('leaves out “%s”', (summary) => {
  expect(readFeed(feedOf('vrbo', [{ uid: 'a', summary, ...days }]))?.reservations).toEqual([]);
});

it.each(['\n', '\r', ' \r\n'])('reads lines that end in %j', (end) => {
  expect(readFeed(plain.replaceAll('\r\n', end))?.reservations).toMatchObject([days]);
});

it.each([
  ['nothing', ''],
  ['HTML', '<!doctype html><html><body>Sign in: please</body></html>'],
  ['a cut-off file', plain.slice(0, plain.indexOf('END:VCALENDAR'))],
  ['a contact card', 'BEGIN:VCARD\r\nVERSION:4.0\r\nEND:VCARD'],
  ['an entry with no start', plain.replace(/DTSTART.*\r\n/, '')],
])('does not take %s for a calendar', (_name, text) => {
  expect(readFeed(text)).toBeNull();
});

it.each([
  ['DTSTART;TZID=America/New_York:20270310T150000', '2027-03-10T20:00:00.000Z'],
  ['DTSTART:20270310T150000Z', '2027-03-10T15:00:00.000Z'],
  ['DTSTART:20270310T150000', '2027-03-10T15:00:00'],
])('reads %s', (line, arrival) => {
  expect(readFeed(plain.replace(/DTSTART.*/, line))?.reservations[0]?.arrival).toBe(arrival);
});
