import type { ServerResponse } from 'node:http';
import { getCollectionCode } from '@latchway/shared/contracts/codes';
import {
  addCalendar,
  decideStay,
  listCalendars,
  listStays,
  removeCalendar,
  syncCalendar,
} from '@latchway/shared/contracts/stays';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { feedOf, type FeedEntry } from '../../../test/feeds.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { reachMocks, startMock, type Mock } from '../../../test/loopback.ts';
import { dayIn, newRental, type Rental } from '../../../test/rentals.ts';
import { MINUTE } from '../../infra/clock.ts';

let server: TestServer;
let platform: Mock;
let rental: Rental;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.reset();
  reachMocks(server.app);
  [platform, rental] = [await startMock(), await newRental(server)];
  return async () => {
    await server.sql('delete from calendars');
    platform.close();
  };
});

const entry = (from: number, to: number, summary = 'Reserved'): FeedEntry => ({
  uid: `uid-${from}`,
  summary,
  arrival: dayIn(from),
  departure: dayIn(to),
});

function publish(entries: FeedEntry[], maker: Parameters<typeof feedOf>[0] = 'airbnb') {
  platform.respond = (response) => response.end(feedOf(maker, entries));
}

async function follow(...feed: Parameters<typeof publish>) {
  publish(...feed);
  const { id } = await rental.host.call(addCalendar, {
    propertyId: rental.propertyId,
    url: `${platform.url}/listing.ics?s=feed-secret`,
  });
  return { id, sync: () => rental.host.call(syncCalendar, { id }) };
}

const codeOf = (stay: { code: { id: string } | null } | undefined) =>
  rental.host.call(getCollectionCode, { id: stay!.code!.id });

it('gives each stay one single-use code, and a block none', async () => {
  await rental.storeKey();
  const { sync } = await follow([
    entry(-9, -5),
    entry(3, 5),
    entry(5, 6),
    entry(6, 9, 'Airbnb (Not available)'),
  ]);
  await sync();

  const stays = await rental.stays();
  expect(stays).toMatchObject([{ step: 'share', sources: ['airbnb'] }, { step: 'share' }]);
  expect(await codeOf(stays[0])).toMatchObject({
    usesLeft: 1,
    validFrom: `${dayIn(3)}T15:00:00+09:00`,
    validTo: `${dayIn(5)}T11:00:00+09:00`,
  });
  expect(await rental.notices()).toEqual(['stay_share']);
  const listed = await rental.host.call(listCalendars, { propertyId: rental.propertyId });
  expect(listed.items).toMatchObject([
    { platform: 'airbnb', error: null, lastSyncedAt: expect.any(String) },
  ]);
  expect(JSON.stringify([listed, await server.sql('select * from calendars')])).not.toContain(
    'feed-secret',
  );
});

it('waits for the host’s word on a Booking.com entry', async () => {
  await rental.storeKey();
  const closed = 'CLOSED - Not available';
  const { sync } = await follow([entry(3, 5, closed), entry(8, 9, closed)], 'booking');
  const [stay, block] = await rental.stays();
  expect([stay, block]).toMatchObject([
    { step: 'confirm', code: null },
    { step: 'confirm', code: null },
  ]);
  expect(await rental.notices()).toEqual(['stay_confirm']);

  await rental.host.call(decideStay, { id: stay!.id, isStay: true });
  await rental.host.call(decideStay, { id: block!.id, isStay: false });
  await sync();
  expect(await rental.stays()).toMatchObject([
    { id: stay!.id, step: 'share' },
    { id: block!.id, step: 'blocked', code: null },
  ]);
  expect((await rental.host.call(listStays)).items).toMatchObject([{ id: stay!.id }]);
  expect((await rental.host.call(decideStay, { id: block!.id, isStay: true })).step).toBe('share');
});

it('keeps the six digits when the dates change, on the polling job’s own schedule', async () => {
  await rental.storeKey();
  await follow([entry(3, 5, 'Reserved - Ana')], 'vrbo');
  const before = await codeOf((await rental.stays())[0]);
  const moved = { ...entry(10, 12, 'Reserved - Ana'), uid: 'uid-3' };
  publish([moved], 'vrbo');
  await server.runJobs();
  expect(platform.received).toHaveLength(1);

  server.clock.advance(16 * MINUTE);
  await server.runJobs();
  const stays = await rental.stays();
  expect(stays).toHaveLength(1);
  expect(await codeOf(stays[0])).toMatchObject({
    code: before.code,
    recipientName: 'Ana',
    validFrom: `${moved.arrival}T15:00:00+09:00`,
  });
});

it('changes nothing on a bad poll, however many, and reports it', async () => {
  await rental.storeKey();
  const { sync } = await follow([entry(3, 5)]);
  const before = await rental.stays();
  const faults: [string, (response: ServerResponse) => unknown][] = [
    ['bad_status', (response) => response.writeHead(500).end(feedOf('airbnb', []))],
    ['not_a_calendar', (response) => response.end()],
    ['not_a_calendar', (response) => response.end('<html><body>Please sign in</body></html>')],
    ['too_large', (response) => response.end(feedOf('airbnb', []).padEnd(1_100_000, '\n'))],
    ['unreachable', (response) => response.destroy()],
    ['timed_out', (response) => response.write('BEGIN:VCALENDAR')],
  ];
  for (const [error, respond] of faults) {
    platform.respond = respond;
    if (error === 'timed_out') reachMocks(server.app).timeLimitMs = 200;
    expect(await sync()).toMatchObject({ error });
  }
  expect(await rental.stays()).toEqual(before);
  expect(await rental.notices()).toEqual(['stay_share', 'calendar_failing']);
});

it('revokes the code once a future stay has been missing from three good polls in a row', async () => {
  await rental.storeKey();
  const stay = entry(3, 5);
  const { sync } = await follow([stay]);
  const [before] = await rental.stays();
  for (const entries of [[], [], [stay], [], []]) {
    publish(entries);
    await sync();
    expect(await rental.stays()).toEqual([before]);
  }
  await sync();
  expect(await rental.stays()).toMatchObject([{ step: 'cancelled', code: null }]);
  expect((await rental.release(before!.code!.code)).body.code).toBe('code_revoked');
  expect(await rental.notices()).toEqual(['stay_share', 'stay_cancelled']);

  publish([stay]);
  await sync();
  expect(await rental.stays()).toMatchObject([{ id: before!.id, step: 'share' }]);
});

it('leaves a stay that has begun alone when it drops out of the feed', async () => {
  await rental.storeKey();
  const { sync } = await follow([entry(-1, 3)]);
  publish([]);
  for (let polls = 0; polls < 4; polls++) await sync();
  const [stay] = await rental.stays();
  expect((await rental.release(stay!.code!.code)).status).toBe(200);
});

it('tells the host of a stay with no booking, and makes the code when the booking is made', async () => {
  await follow([entry(2, 5)]);
  expect(await rental.stays()).toMatchObject([
    { step: 'needs_booking', code: null, keyId: rental.keyId },
  ]);
  expect(await rental.notices()).toEqual(['stay_needs_booking']);
  const booking = await rental.reserve();
  expect(await rental.stays()).toMatchObject([{ step: 'share', code: { bookingId: booking.id } }]);
});

it('refuses a link that is no calendar or is already followed, and hides others’ calendars', async () => {
  const { id } = await follow([]);
  const add = (path: string, client = rental.host) =>
    client.attempt(addCalendar, { propertyId: rental.propertyId, url: platform.url + path });
  expect((await add('/listing.ics?s=feed-secret')).body.reason).toMatch(/already follows/);
  platform.respond = (response) => response.end('Hello');
  expect((await add('/other')).body.reason).toMatch(/doesn’t give a calendar/);

  const stranger = await server.signUp();
  expect((await add('/other', stranger)).status).toBe(404);
  expect((await stranger.attempt(syncCalendar, { id })).status).toBe(404);
  expect((await stranger.attempt(removeCalendar, { id })).status).toBe(404);
});

it('keeps codes when a calendar is removed, and hands their stays to it if it is added again', async () => {
  await rental.storeKey();
  const entries = [entry(3, 5), entry(8, 9, 'Something unclear')];
  const { id } = await follow(entries);
  const [stay] = await rental.stays();
  await rental.host.call(removeCalendar, { id });
  expect(await rental.stays()).toEqual([stay]);

  const { sync } = await follow(entries.slice(0, 1));
  expect(await rental.stays()).toEqual([stay]);
  publish([]);
  for (let polls = 0; polls < 3; polls++) await sync();
  expect(await rental.stays()).toMatchObject([{ step: 'cancelled' }]);
});
