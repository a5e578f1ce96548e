import { updateCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys } from '@latchway/shared/contracts/counter';
import { everyDay } from '@latchway/shared/contracts/hours';
import { listTurnoverWarnings } from '@latchway/shared/contracts/turnover';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve } from '../../../test/bookings.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

it('warns on Home and once by notice, until the host has put things right', async () => {
  server.clock.set('2027-06-01T09:00Z');
  const [host, stranger] = [await server.signUp(), await server.signUp()];
  const hours = everyDay({ open: '07:00', close: '23:00' });
  const shop = await openShop(server, {
    country: 'PT',
    lat: 38.72,
    lng: -9.14,
    open24h: false,
    hours,
  });
  const booking = await reserve(host, shop);
  const { id } = await addCode(host, booking, { validFrom: '2027-06-04T01:00' });
  const warnings = async () => (await host.call(listTurnoverWarnings)).items;
  expect(await warnings()).toEqual([]);

  server.clock.set('2027-06-03T12:00Z');
  expect(await warnings()).toMatchObject([
    { kind: 'keys_not_in_store', recipientName: 'Ana Guest', at: '2027-06-04T01:00:00+01:00' },
    { kind: 'store_closed_at_arrival', codeId: id },
    { kind: 'reservation_expiring', bookingId: booking.id },
  ]);
  expect((await stranger.call(listTurnoverWarnings)).items).toEqual([]);
  await server.runJobs();
  await server.runJobs();
  const pushes = (await server.outbox(host.user.email)).filter(({ channel }) => channel === 'push');
  expect(pushes).toHaveLength(3);
  expect(pushes.map(({ body }) => body).join()).toContain(
    '4 Jun, 01:00 store time, but Lantern Stores is closed',
  );

  await shop.partner.call(acceptKeys, { storeId: shop.storeId, code: booking.dropCode });
  await host.call(updateCollectionCode, { id, validFrom: '2027-06-04T08:00' });
  expect(await warnings()).toEqual([]);
});
