import { cancelBooking, getBooking } from '@latchway/shared/contracts/bookings';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { markKeyLost, toggleKey } from '@latchway/shared/contracts/fobs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve, type Shop } from '../../../test/bookings.ts';
import { openCabinet } from '../../../test/cabinet.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let shop: Shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

it('carries an office key to a store and back, in one history', async () => {
  const { manager, addStaff, read, log } = await openCabinet(server);
  const ana = await addStaff('Ana');
  const booking = await reserve(manager, shop, 'single');
  const key = { id: booking.keyId };
  const { storeId, partner } = shop;

  expect((await ana.call(toggleKey, key)).status).toBe('out');
  expect((await manager.call(getBooking, { id: booking.id })).status).toBe('reserved');
  await partner.call(acceptKeys, { storeId, code: booking.dropCode! });
  expect(await read(key)).toMatchObject({ status: 'in_store', holderType: 'store', dueAt: null });
  for (const call of [toggleKey, markKeyLost]) {
    expect(await ana.attempt(call, key)).toMatchObject({
      status: 409,
      body: { code: 'key_in_store' },
    });
  }

  await partner.call(releaseKeys, { storeId, code: (await addCode(manager, booking)).code });
  expect(await ana.call(toggleKey, { ...key, intent: 'in' })).toMatchObject({
    status: 'in_office',
    tap: { previousHolderName: 'Ana Guest' },
  });
  expect((await log(key)).map(({ type }) => type)).toEqual([
    'reserve',
    'out',
    'drop_off',
    'code_created',
    'collect',
    'in',
  ]);
});

it('books a carried key back in as reserved only while its reservation lasts', async () => {
  const { manager } = await openCabinet(server);
  const booking = await reserve(manager, shop);
  const tap = async () => (await manager.call(toggleKey, { id: booking.keyId })).status;
  expect([await tap(), await tap(), await tap()]).toEqual(['out', 'reserved', 'out']);
  await manager.call(cancelBooking, { id: booking.id });
  expect(await tap()).toBe('in_office');
});
