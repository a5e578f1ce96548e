import { createBooking, listBookings } from '@latchway/shared/contracts/bookings';
import type { RequestOf } from '@latchway/shared/contracts/call';
import { everyDay } from '@latchway/shared/contracts/hours';
import { findStores, getStore, updateStore } from '@latchway/shared/contracts/stores';
import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addKey, openShop, paidFor, reserve } from '../../../test/bookings.ts';
import { onPostgres, startServer, type TestServer } from '../../../test/harness.ts';

const LONDON = { lat: 51.5136, lng: -0.127 };

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const find = async (search: RequestOf<typeof findStores>) =>
  (await server.anonymous.call(findStores, search)).items;

it('lists stores by ascending distance with their hours, to anyone', async () => {
  const stores = await find(LONDON);
  const distances = stores.map(({ distanceM }) => distanceM);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  expect(stores[0]).toMatchObject({
    name: 'Night Owl Grocery London',
    distanceM: 220,
    open24h: true,
    isSample: true,
    opening: { open: true },
  });
  expect(stores.find(({ name }) => name === 'Lantern Café London')!.hours.weekly.mon).toEqual([
    { open: '07:00', close: '23:00' },
  ]);
});

it('shows a full store as full, and reserving there makes no booking', async () => {
  const here = { lat: 10, lng: 10 };
  const shop = await openShop(server, { ...here, country: 'NG', capacity: 1 });
  await reserve(await server.signUp(), shop);
  const host = await server.signUp();
  const { id: keyId } = await addKey(host);

  const refused = await host.attempt(createBooking, {
    keyId,
    storeId: shop.storeId,
    plan: 'single',
    paymentRef: paidFor('single'),
  });
  expect(refused.body.code).toBe('store_full');
  expect((await host.call(listBookings, {})).items).toEqual([]);
  expect(await find({ ...here, withinM: 100 })).toMatchObject([{ used: 1, capacity: 1 }]);
  expect(await find({ ...here, withinM: 100, hasSpace: true })).toEqual([]);
});

it('filters by kind and by hours on each store’s own clock', async () => {
  const names = async (filter: object) =>
    (await find({ ...LONDON, withinM: 5000, ...filter })).map(({ name }) =>
      name.replace(' London', ''),
    );
  expect(await names({ kind: 'locker' })).toEqual(['Station Lockers', 'Spin Laundry']);
  expect(await names({ open24h: true, hasSpace: true })).toEqual([
    'Night Owl Grocery',
    'Station Lockers',
  ]);
  expect(await names({ openAt: '2027-07-06T01:00', hasSpace: true })).toEqual([
    'Night Owl Grocery',
    'Station Lockers',
    'Spin Laundry',
  ]);
  // 22:30Z is 23:30 in a London summer, when the café has shut.
  server.clock.set('2027-07-06T22:30:00Z');
  expect(await names({ openNow: true })).not.toContain('Lantern Café');
  server.clock.set('2027-01-05T22:30:00Z');
  expect(await names({ openNow: true })).toContain('Lantern Café');
  server.clock.reset();
});

it('says when a store closes, across a clock change', async () => {
  const { storeId: id } = await openShop(server, {
    country: 'PT',
    lat: 39.5,
    lng: -8.5,
    open24h: false,
    hours: everyDay({ open: '18:00', close: '03:00' }),
  });
  server.clock.set('2027-03-27T23:00:00Z');
  expect((await server.anonymous.call(getStore, { id })).opening).toEqual({
    open: true,
    closesAt: '2027-03-28T03:00:00+01:00',
    opensAt: null,
  });
  server.clock.reset();
});

it('pages through a filter without losing or repeating a store', async () => {
  const search = { ...LONDON, openAt: '2027-07-06T14:00' };
  const paged: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.anonymous.call(findStores, { ...search, limit: 37, cursor });
    paged.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(paged).toEqual((await find({ ...search, limit: 500 })).map(({ id }) => id));
});

it('keeps a paused store in the list and drops a closed one', async () => {
  const here = { lat: 20, lng: 10, withinM: 100 };
  const { admin, storeId: id } = await openShop(server, { ...here, country: 'NE' });
  await admin.call(updateStore, { id, status: 'paused' });
  expect(await find(here)).toMatchObject([{ status: 'paused' }]);
  expect(await find({ ...here, hasSpace: true })).toEqual([]);
  await admin.call(updateStore, { id, status: 'closed' });
  expect(await find(here)).toEqual([]);
});

it.each([
  'lat=91&lng=0',
  'lat=x&lng=0',
  'lng=0',
  'lat=0&lng=0&openAt=soon',
  'lat=0&lng=0&cursor=-1',
  'lat=&lng=',
])('refuses %s', async (query) => {
  expect((await server.anonymous.http('GET', `/stores?${query}`)).status).toBe(400);
});

it('has sample stores in at least 30 cities on six continents', async () => {
  const samples = await server.sql(
    `select distinct split_part(address, ', ', 2) as city, country from stores where is_sample`,
  );
  expect(samples.length).toBeGreaterThanOrEqual(30);
  expect(samples.map(({ country }) => country)).toEqual(
    expect.arrayContaining(['GB', 'US', 'BR', 'ZA', 'JP', 'AU']),
  );
});

describe('against brute force', () => {
  let all: (Point & { id: string })[];
  beforeAll(async () => {
    // A third anywhere, a third at the poles and a third astride the antimeridian.
    await server.sql(
      `with seed as (select setseed(0.4))
      insert into stores (name, kind, address, country, timezone, hours, open_24h, capacity, lat, lng)
      select 'Store ' || n, 'shop', '', 'GB', 'UTC', $2::text::jsonb, true, 5,
        case when n % 3 = 1 then (90 - random() * 2) * (n % 2 * 2 - 1) else asind(random() * 2 - 1) end,
        case when n % 3 = 2 then (180 - random() * 2) * (n % 2 * 2 - 1) else random() * 360 - 180 end
      from seed, generate_series(1, $1::int) as n`,
      [onPostgres ? 100_000 : 5000, JSON.stringify(everyDay())],
    );
    all = (await server.sql(
      `select id, lat, lng from stores where status <> 'closed'`,
    )) as typeof all;
  }, 300_000);

  it.each([
    [90, 0],
    [-90, 77],
    [89.9, -179.9],
    [0, 180],
    [0, -180],
    [-17.7, 179.99],
    [65, -179.99],
    [0, 0],
    [38.7, -9.1],
    [-33.9, 151.2],
  ])('orders the stores around %d, %d alike', async (lat, lng) => {
    const expected = all
      .map((store) => ({ id: store.id, metres: distanceBetween({ lat, lng }, store) }))
      .sort((a, b) => a.metres - b.metres)
      .slice(0, 50);
    const found = await find({ lat, lng, limit: 50 });
    expect(found.map(({ id, distanceM }) => [id, distanceM])).toEqual(
      expected.map(({ id, metres }) => [id, Math.round(metres)]),
    );
  });
});
