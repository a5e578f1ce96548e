import { updateCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { everyDay } from '@latchway/shared/contracts/hours';
import { listTurnoverWarnings } from '@latchway/shared/contracts/turnover';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve, storeKeys } from '../../../test/bookings.ts';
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

it('warns again two hours before, and whenever the keys leave while the guest is awaited', async () => {
  server.clock.set('2027-07-01T09:00Z');
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const cleaner = await addCode(host, booking, { recipientName: 'Rui', reusable: true });
  await addCode(host, booking, { validFrom: '2027-07-02T15:00Z' });
  const moveKeys = (call: typeof acceptKeys) =>
    shop.partner.call(call, { storeId: shop.storeId, code: cleaner.code });
  async function warningsBy(moment: string) {
    server.clock.set(moment);
    await server.runJobs();
    const sent = await server.outbox(host.user.email);
    return sent.filter(
      ({ channel, body }) => channel === 'push' && body.includes('Ana Guest is due'),
    ).length;
  }

  await moveKeys(releaseKeys);
  expect(await warningsBy('2027-07-01T16:00Z')).toBe(1);
  expect(await warningsBy('2027-07-02T12:55Z')).toBe(1);
  expect(await warningsBy('2027-07-02T13:05Z')).toBe(2);
  await moveKeys(acceptKeys);
  expect(await warningsBy('2027-07-02T18:00Z')).toBe(2);
  await moveKeys(releaseKeys);
  expect(await warningsBy('2027-07-02T18:05Z')).toBe(3);
  expect(await warningsBy('2027-07-03T01:00Z')).toBe(3);
});
