import {
  cancelBooking,
  confirmKeysBack,
  getBooking,
  getBookingTimeline,
  issueRetrievalCode,
  restartBooking,
} from '@latchway/shared/contracts/bookings';
import { getCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { listEvents } from '@latchway/shared/contracts/events';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { getKey } from '@latchway/shared/contracts/keys';
import { getStore, updateStore } from '@latchway/shared/contracts/stores';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve, storeKeys, type Shop } from '../../../test/bookings.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

/** The action taken, or the code of the refusal. */
const enter =
  (call: typeof acceptKeys) =>
  async ({ partner, storeId }: Shop, code: string | null) => {
    const { body } = await partner.attempt(call, { storeId, code: code! });
    return body.action ?? body.code;
  };
const [drop, release] = [enter(acceptKeys), enter(releaseKeys)];
const used = async ({ storeId }: Shop) =>
  (await server.anonymous.call(getStore, { id: storeId })).used;

it('follows a weekly stay from drop-off to retrieval, telling the host at each step', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const { id, keyId } = booking;
  const guest = await addCode(host, booking);
  const cleaner = await addCode(host, booking, { recipientName: 'Cleo', reusable: true });
  expect(await host.call(getKey, { id: keyId })).toMatchObject({
    status: 'in_store',
    holderId: shop.storeId,
  });

  expect(await release(shop, guest.code)).toBe('release');
  const out = await host.call(getBooking, { id });
  expect(out).toMatchObject({ status: 'collected', live: true, collectedBy: 'Ana Guest' });
  expect(await host.call(getKey, { id: keyId })).toMatchObject({
    status: 'out',
    holderName: 'Ana Guest',
  });
  expect(await release(shop, cleaner.code)).toBe('keys_not_back');
  expect(await drop(shop, out.returnCode)).toBe('return');
  expect(await release(shop, guest.code)).toBe('code_used');

  expect(await release(shop, cleaner.code)).toBe('release');
  const unusedReturnCode = (await host.call(getBooking, { id })).returnCode;
  expect(await drop(shop, cleaner.code)).toBe('return');
  expect(await drop(shop, unusedReturnCode)).toBe('code_used');
  expect(await used(shop)).toBe(1);

  const { retrievalCode } = await host.call(issueRetrievalCode, { id });
  expect((await host.call(issueRetrievalCode, { id })).retrievalCode).toBe(retrievalCode);
  expect(await release(shop, retrievalCode)).toBe('retrieve');
  expect(await host.call(getBooking, { id })).toMatchObject({
    status: 'returned',
    live: false,
    retrievalCode: null,
  });
  expect((await host.call(getCollectionCode, { id: cleaner.id })).status).toBe('expired');
  expect((await host.call(getKey, { id: keyId })).status).toBe('in_office');
  expect(await used(shop)).toBe(0);

  const { items } = await host.call(getBookingTimeline, { id });
  expect(
    items
      .map(({ type }) => type)
      .filter((type) => !/code_|refused/.test(type))
      .reverse(),
  ).toEqual(['reserve', 'drop_off', 'collect', 'return', 'collect', 'return', 'retrieve']);
  const told = (await server.outbox(host.user.email)).filter(({ body }) =>
    /was dropped off|collected Mews|was returned/.test(body),
  );
  expect(told.filter(({ channel }) => channel === 'push')).toHaveLength(5);
  expect(told.filter(({ channel }) => channel === 'email')).toHaveLength(5);
});

it('finishes a single use at its collection, with no return and no second code', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop, 'single');
  const [first, second] = [await addCode(host, booking), await addCode(host, booking)];

  expect(await release(shop, first.code)).toBe('release');
  expect(await host.call(getBooking, { id: booking.id })).toMatchObject({
    status: 'collected',
    live: false,
    returnCode: null,
  });
  expect(await release(shop, first.code)).toBe('code_used');
  expect(await release(shop, second.code)).toBe('code_expired');
  expect(await drop(shop, booking.dropCode)).toBe('code_used');
  expect(await used(shop)).toBe(0);
});

it('keeps cancelled keys in their slot for the owner alone', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const { id } = booking;
  const { code } = await addCode(host, booking);

  expect(await host.call(cancelBooking, { id })).toMatchObject({
    status: 'stored',
    retrievalOnly: true,
  });
  expect(await release(shop, code)).toBe('collections_stopped');
  expect(await used(shop)).toBe(1);
  expect((await host.call(restartBooking, { id })).retrievalOnly).toBe(false);
  await host.call(cancelBooking, { id });
  expect(await release(shop, (await host.call(issueRetrievalCode, { id })).retrievalCode)).toBe(
    'retrieve',
  );
});

it('ends the booking when the owner has the keys, but not while they are stored', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const { id } = booking;
  expect((await host.attempt(confirmKeysBack, { id })).status).toBe(409);
  await release(shop, (await addCode(host, booking)).code);
  const { returnCode } = await host.call(getBooking, { id });

  expect((await host.call(confirmKeysBack, { id })).status).toBe('returned');
  expect(await drop(shop, returnCode)).toBe('code_expired');
  expect((await host.call(getKey, { id: booking.keyId })).status).toBe('in_office');
  expect(await used(shop)).toBe(0);
});

it('keeps one history for an office key that staff carry to a shop', async () => {
  const [staff, manager] = [
    await server.signIn('staff@example.com'),
    await server.signIn('manager@example.com'),
  ];
  const shop = await openShop(server, { name: 'Office Corner' });
  const { id, keyId, dropCode } = await reserve(staff, shop);
  await staff.call(toggleKey, { id: keyId });
  expect(await drop(shop, dropCode)).toBe('drop');

  expect(await manager.call(getKey, { id: keyId })).toMatchObject({
    status: 'in_store',
    dueAt: null,
  });
  expect((await manager.call(getBooking, { id })).status).toBe('stored');
  expect((await manager.call(listEvents, { keyId })).items.map(({ type }) => type)).toEqual([
    'drop_off',
    'out',
    'reserve',
  ]);
  for (const { user } of [staff, manager]) {
    expect(
      (await server.outbox(user.email)).filter(({ body }) => body.includes('Office Corner')),
    ).toHaveLength(2);
  }
});

it('strands nobody when a store closes', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const [waiting, stored] = [await reserve(host, shop, 'single'), await storeKeys(host, shop)];
  const { code } = await addCode(host, stored);
  await shop.admin.call(updateStore, { id: shop.storeId, status: 'closed' });

  expect((await host.call(getBooking, { id: waiting.id })).status).toBe('cancelled');
  expect(
    (await server.outbox(host.user.email)).some(({ body }) => body.includes('is still there')),
  ).toBe(true);
  expect(await release(shop, code)).toBe('release');
  expect(await host.call(getBooking, { id: stored.id })).toMatchObject({
    live: false,
    returnCode: null,
  });
  expect(await used(shop)).toBe(0);
});
