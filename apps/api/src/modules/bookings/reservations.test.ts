import {
  cancelBooking,
  createBooking,
  getBooking,
  listBookings,
} from '@latchway/shared/contracts/bookings';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { getKey } from '@latchway/shared/contracts/keys';
import { getPlan, getQuote } from '@latchway/shared/contracts/plans';
import { getStore, updateStore } from '@latchway/shared/contracts/stores';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { addCode, addKey, openShop, paidFor, reserve, storeKeys } from '../../../test/bookings.ts';
import { onPostgres, startServer, type TestServer } from '../../../test/harness.ts';
import { HOUR } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const used = async (id: string) => (await server.anonymous.call(getStore, { id })).used;

it('reserves a numbered slot for 72 hours, with a drop code', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await reserve(host, shop, 'single');

  expect(booking).toMatchObject({
    status: 'reserved',
    slot: 1,
    dropCode: expect.stringMatching(/^\d{6}$/),
  });
  expect(Date.parse(booking.expiresAt) - Date.parse(booking.reservedAt)).toBe(72 * HOUR);
  expect(await host.call(getBooking, { id: booking.id })).toEqual(booking);
  expect((await host.call(getKey, { id: booking.keyId })).status).toBe('reserved');
  expect(await used(shop.storeId)).toBe(1);
});

it('makes no booking at a full store, and keeps the payment as credit for the next', async () => {
  const [host, full, other] = [
    await server.signUp(),
    await openShop(server, { capacity: 1 }),
    await openShop(server),
  ];
  await reserve(await server.signUp(), full);
  const order = { keyId: (await addKey(host)).id, plan: 'single' } as const;

  expect((await host.call(getQuote, { ...order, storeId: full.storeId })).store.free).toBe(0);
  for (const paymentRef of [undefined, paidFor('single')]) {
    const refusal = await host.attempt(createBooking, {
      ...order,
      storeId: full.storeId,
      paymentRef,
    });
    expect(refusal).toMatchObject({ status: 409, body: { code: 'store_full' } });
  }
  expect((await host.call(listBookings)).items).toEqual([]);
  expect((await host.call(getPlan)).credit.single).toBe(1);

  await host.call(createBooking, { ...order, storeId: other.storeId });
  expect((await host.call(getPlan)).credit.single).toBe(0);
});

it('refuses a second booking for a key, a paused store, and another tenant’s key', async () => {
  const [host, stranger, shop] = [
    await server.signUp(),
    await server.signUp(),
    await openShop(server),
  ];
  const { keyId, storeId, id } = await reserve(host, shop);
  const again = { keyId, storeId, plan: 'weekly' } as const;

  expect((await host.attempt(createBooking, again)).body.code).toBe('key_already_booked');
  expect(
    (await stranger.attempt(createBooking, { ...again, paymentRef: paidFor('weekly') })).status,
  ).toBe(404);
  expect((await stranger.attempt(cancelBooking, { id })).status).toBe(404);
  await shop.admin.call(updateStore, { id: storeId, status: 'paused' });
  const paused = await host.attempt(createBooking, { ...again, keyId: (await addKey(host)).id });
  expect(paused.body.code).toBe('store_unavailable');
  expect(await used(storeId)).toBe(1);
});

it('frees the slot, its number and the payment when a reservation is cancelled', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const first = await reserve(host, shop, 'single');
  await reserve(host, shop, 'single');

  expect(await host.call(cancelBooking, { id: first.id })).toMatchObject({
    status: 'cancelled',
    actions: [],
  });
  expect((await host.attempt(cancelBooking, { id: first.id })).status).toBe(409);
  expect((await host.call(getKey, { id: first.keyId })).status).toBe('in_office');
  expect((await host.call(getPlan)).credit.single).toBe(1);
  expect(
    (await shop.partner.attempt(acceptKeys, { storeId: shop.storeId, code: first.dropCode }))
      .status,
  ).toBe(409);
  expect((await reserve(host, shop)).slot).toBe(1);
});

it('pages through bookings and filters the live ones', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const [ended, live] = [await reserve(host, shop), await reserve(host, shop)];
  await host.call(cancelBooking, { id: ended.id });

  const first = await host.call(listBookings, { limit: 1 });
  const second = await host.call(listBookings, { limit: 1, cursor: first.nextCursor! });
  expect([first.items[0]?.id, second.items[0]?.id, second.nextCursor]).toEqual([
    live.id,
    ended.id,
    null,
  ]);
  expect((await host.call(listBookings, { live: true })).items).toMatchObject([{ id: live.id }]);
  expect((await host.call(listBookings, { live: false })).items).toMatchObject([{ id: ended.id }]);
});

describe('after 72 hours', () => {
  it('the job expires a reservation, never stored keys, and tells the host once', async () => {
    const [host, shop] = [await server.signUp(), await openShop(server)];
    const [waiting, stored] = [
      await reserve(host, shop, 'single'),
      await storeKeys(host, shop, 'single'),
    ];
    server.clock.advance(72 * HOUR);
    await server.runJobs();
    await server.runJobs();

    expect((await host.call(getBooking, { id: waiting.id })).status).toBe('expired');
    expect((await host.call(getBooking, { id: stored.id })).status).toBe('stored');
    expect(await used(shop.storeId)).toBe(1);
    expect((await host.call(getPlan)).credit.single).toBe(1);
    const told = (await server.outbox(host.user.email)).filter(({ body }) =>
      body.includes('wasn’t dropped off'),
    );
    expect(told.map(({ channel }) => channel).sort()).toEqual(['email', 'push']);
  });

  it('the drop code stops and the spot is free before any job has run', async () => {
    const [host, shop] = [await server.signUp(), await openShop(server, { capacity: 1 })];
    const booking = await reserve(host, shop);
    server.clock.advance(72 * HOUR);

    expect(await host.call(getBooking, { id: booking.id })).toMatchObject({
      status: 'expired',
      live: false,
    });
    const late = await shop.partner.attempt(acceptKeys, {
      storeId: shop.storeId,
      code: booking.dropCode,
    });
    expect(late.body.code).toBe('code_expired');
    expect((await reserve(await server.signUp(), shop)).slot).toBe(1);
  });
});

it('does nothing twice for a retried request', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const input = {
    keyId: (await addKey(host)).id,
    storeId: shop.storeId,
    plan: 'single',
    paymentRef: paidFor('single'),
  } as const;
  const answers = await Promise.all(
    [1, 2, 3].map(() => host.call(createBooking, input, { 'idempotency-key': 'once' })),
  );

  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await used(shop.storeId)).toBe(1);
  expect((await host.call(getPlan)).credit.single).toBe(0);
});

describe.runIf(onPostgres)('at the same moment', () => {
  const outcomes = (answers: { status: number; body: { code?: string } }[]) =>
    answers.map(({ status, body }) => (status === 200 ? 'ok' : body.code)).sort();

  it('50 reservations for 10 spots make exactly 10', async () => {
    const { storeId } = await openShop(server, { capacity: 10 });
    const hosts = await Promise.all(Array.from({ length: 10 }, () => server.signUp()));
    const orders = await Promise.all(
      Array.from({ length: 50 }, async (_, n) => ({
        host: hosts[n % 10]!,
        keyId: (await addKey(hosts[n % 10]!)).id,
      })),
    );
    const answers = await Promise.all(
      orders.map(({ host, keyId }) =>
        host.attempt(createBooking, {
          keyId,
          storeId,
          plan: 'single',
          paymentRef: paidFor('single'),
        }),
      ),
    );

    expect(outcomes(answers)).toEqual([...Array(10).fill('ok'), ...Array(40).fill('store_full')]);
    expect(answers.flatMap(({ body }) => body.slot ?? []).sort((a, b) => a - b)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
    expect(await used(storeId)).toBe(10);
    const plans = await Promise.all(hosts.map((host) => host.call(getPlan)));
    expect(plans.reduce((sum, { credit }) => sum + credit.single, 0)).toBe(40);
  });

  it('one payment buys one booking, whoever offers it', async () => {
    const { storeId } = await openShop(server);
    const [first, second] = [await server.signUp(), await server.signUp()];
    const orders = await Promise.all(
      [first, first, second, second].map(async (host) => ({
        host,
        keyId: (await addKey(host)).id,
      })),
    );
    const paymentRef = paidFor('single');
    const answers = await Promise.all(
      orders.map(({ host, keyId }) =>
        host.attempt(createBooking, { keyId, storeId, plan: 'single', paymentRef }),
      ),
    );
    expect(outcomes(answers)).toEqual(['ok', ...Array(3).fill('payment_declined')]);
  });

  it('one key gets one booking', async () => {
    const host = await server.signUp();
    const { id: keyId } = await addKey(host);
    const shops = [await openShop(server), await openShop(server), await openShop(server)];
    const answers = await Promise.all(
      shops.map(({ storeId }) =>
        host.attempt(createBooking, {
          keyId,
          storeId,
          plan: 'weekly',
          paymentRef: paidFor('weekly'),
        }),
      ),
    );
    expect(outcomes(answers)).toEqual(['key_already_booked', 'key_already_booked', 'ok']);
  });
});

it('gives out last the number of keys that were out when their booking ended', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server, { capacity: 3 })];
  const ended = await storeKeys(host, shop);
  const { code } = await addCode(host, ended);
  await shop.partner.call(releaseKeys, { storeId: shop.storeId, code });
  await host.call(cancelBooking, ended);

  const slots = [ended.slot];
  while (slots.length < 4) slots.push((await reserve(host, shop)).slot);
  expect(slots).toEqual([1, 2, 3, 1]);
});
