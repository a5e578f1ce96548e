import { getMe } from '@latchway/shared/contracts/auth';
import { getBooking } from '@latchway/shared/contracts/bookings';
import { createInvitation } from '@latchway/shared/contracts/invitations';
import {
  getOccupancy,
  importStores,
  listAllStores,
  listPartners,
  listTeam,
  removeFromTeam,
  removePartner,
} from '@latchway/shared/contracts/network';
import { getCountryPrice, listPrices, setPrice } from '@latchway/shared/contracts/prices';
import { createStore, updateStore } from '@latchway/shared/contracts/stores';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve, storeKeys } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let admin: Client;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signIn('admin@example.com');
});
afterAll(() => server.stop());

const THAMEL = {
  name: 'Thamel Books',
  kind: 'shop',
  address: 'Thamel, Kathmandu',
  country: 'Nepal',
  lat: 27.715,
  lng: 85.31,
  capacity: 5,
  open24h: false,
} as const;

it('opens a store in its own zone, and whoever signs in with the partner’s email works there', async () => {
  const store = await admin.call(createStore, { ...THAMEL, partnerEmail: ' Maya@Example.org' });
  expect(store).toMatchObject({
    country: 'NP',
    timezone: 'Asia/Kathmandu',
    status: 'open',
    used: 0,
    isSample: false,
  });
  expect((await server.signIn('maya@example.org')).user).toMatchObject({
    roles: ['partner'],
    storeIds: [store.id],
  });
});

it.each([
  { country: 'Atlantis' },
  { timezone: 'Mars/Olympus' },
  { lat: 91 },
  { capacity: -1 },
  { name: ' ' },
])('refuses a store with %o', async (fault) => {
  const { status, body } = await admin.attempt(createStore, { ...THAMEL, ...fault });
  expect([status, Object.keys(body.details.fields)]).toEqual([400, Object.keys(fault)]);
});

it('lets only admins open or change stores', async () => {
  const { partner, storeId: id } = await openShop(server);
  expect((await partner.attempt(updateStore, { id, capacity: 99 })).status).toBe(403);
  expect((await (await server.signUp()).attempt(createStore, THAMEL)).status).toBe(403);
});

it('never lowers capacity below what is in use, and moves the zone with the store', async () => {
  const shop = await openShop(server);
  const host = await server.signUp();
  await reserve(host, shop);
  await reserve(host, shop);
  const id = shop.storeId;
  expect(
    (await admin.attempt(updateStore, { id, capacity: 1 })).body.details.fields,
  ).toHaveProperty('capacity');
  expect(await admin.call(updateStore, { id, capacity: 2 })).toMatchObject({
    capacity: 2,
    used: 2,
    open24h: true,
  });
  expect(
    (await admin.call(listAllStores, { nearlyFull: true })).items.map((store) => store.id),
  ).toContain(id);
  expect(
    (await admin.call(updateStore, { id, country: 'FR', lat: 48.86, lng: 2.35 })).timezone,
  ).toBe('Europe/Paris');
  expect((await admin.call(getOccupancy)).items[0]).toMatchObject({
    country: 'FR',
    used: 2,
    nearlyFull: 1,
  });
});

it('tells the hosts when a store closes, and strands no keys', async () => {
  const shop = await openShop(server);
  const [early, late] = [await server.signUp(), await server.signUp()];
  const { code } = await addCode(early, await storeKeys(early, shop));
  const reserved = await reserve(late, shop);
  const before = (await server.outbox(early.user.email)).length;

  expect(await admin.call(updateStore, { id: shop.storeId, status: 'closed' })).toMatchObject({
    status: 'closed',
    used: 1,
  });
  expect((await late.call(getBooking, { id: reserved.id })).status).toBe('cancelled');
  expect((await server.outbox(early.user.email)).length).toBeGreaterThan(before);
  expect(
    (await shop.partner.http('POST', '/partner/release', { storeId: shop.storeId, code })).status,
  ).toBe(200);
  await expect(reserve(late, shop)).rejects.toThrow('409');
});

it('removes a partner, who is signed out', async () => {
  const { partner, storeId: id } = await openShop(server);
  expect((await admin.call(listPartners, { id })).items).toMatchObject([
    { email: partner.user.email },
  ]);
  await admin.call(removePartner, { id, userId: partner.user.id });
  expect((await admin.call(listPartners, { id })).items).toEqual([]);
  expect((await partner.attempt(getMe)).status).toBe(401);
});

it('removes another admin, but never oneself', async () => {
  await admin.call(createInvitation, { email: 'second@example.org', role: 'admin' });
  const second = await server.signIn('second@example.org');
  expect(
    (await admin.attempt(removeFromTeam, { role: 'admin', userId: admin.user.id })).status,
  ).toBe(409);
  await admin.call(removeFromTeam, { role: 'admin', userId: second.user.id });
  expect((await admin.call(listTeam, { role: 'admin' })).items).toMatchObject([
    { email: 'admin@example.com' },
  ]);
});

it('imports good rows once, and says what is wrong with the others', async () => {
  const good = {
    name: 'Harbour 100%',
    kind: 'Outdoor locker',
    address: '1 Quay, Hobart',
    country: 'Australia',
    lat: '-42,88',
    lng: '147.33',
    capacity: '8',
    hours: 'Mon-Fri 8:00-20:00',
    partnerEmail: 'quay@example.org',
  };
  const rows = [
    { ...good, country: '', capacity: '1,000' },
    good,
    { ...good, name: 'B', lat: '' },
    { ...good, name: 'C', hours: 'mornings' },
    { ...good, name: 'D', country: 'Narnia' },
    { ...good, name: 'E', lat: '42.88' },
  ].map((values, index) => ({ row: index + 2, values }));
  const listed = async () => (await admin.call(listAllStores, { q: '100%' })).items;

  const preview = await admin.call(importStores, { rows, preview: true });
  expect(preview.errors.map(({ row, reason }) => [row, reason.split(':')[0]])).toEqual([
    [3, expect.stringContaining('already')],
    [4, 'Latitude'],
    [5, 'Opening hours'],
    [6, 'Country'],
    [7, 'Position'],
  ]);
  expect(await listed()).toEqual([]);

  expect(await admin.call(importStores, { rows })).toEqual({ ...preview, created: 1 });
  expect((await admin.call(importStores, { rows })).created).toBe(0);
  expect(await listed()).toMatchObject([
    {
      kind: 'locker',
      outdoors: true,
      lat: -42.88,
      country: 'AU',
      capacity: 1000,
      timezone: 'Australia/Hobart',
    },
  ]);
  expect((await server.signIn('quay@example.org')).user.roles).toEqual(['partner']);
});

it('lists every store once across pages', async () => {
  const first = await admin.call(listAllStores, { limit: 100 });
  const rest = await admin.call(listAllStores, { limit: 500, cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
    (await admin.call(listAllStores, { limit: 500 })).items.map(({ id }) => id),
  );
});

it('prices a country in its own currency once that has a price', async () => {
  const priceIn = (country: string) => server.anonymous.call(getCountryPrice, { country });
  expect((await priceIn('jp')).currency).toBe('JPY');
  expect((await priceIn('HU')).currency).toBe('USD');
  await admin.call(setPrice, { currency: 'HUF', weekly: 290_000, single: 190_000 });
  expect(await priceIn('HU')).toEqual({ currency: 'HUF', weekly: 290_000, single: 190_000 });
  expect((await admin.call(listPrices)).items.filter(({ isDefault }) => !isDefault)).toMatchObject([
    { currency: 'HUF' },
  ]);
  expect((await admin.attempt(setPrice, { currency: 'ZZZ', weekly: 1, single: 1 })).status).toBe(
    400,
  );
  expect((await admin.attempt(setPrice, { currency: 'EUR', weekly: 6.9, single: 1 })).status).toBe(
    400,
  );
});

it('counts occupancy as the stores stand, after bookings made at once, an edit and a closure', async () => {
  const shops = await Promise.all([1, 2, 3].map(() => openShop(server, { country: 'IS' })));
  await Promise.all(shops.map(async (shop) => reserve(await server.signUp(), shop)));
  await admin.call(updateStore, { id: shops[0].storeId, capacity: 1, country: 'NO' });
  await admin.call(updateStore, { id: shops[1].storeId, status: 'closed' });

  const { items } = await admin.call(getOccupancy);
  expect(items).toContainEqual({ country: 'NO', stores: 1, nearlyFull: 1, capacity: 1, used: 1 });
  expect(items.toSorted((a, b) => a.country.localeCompare(b.country))).toEqual(
    await server.sql(`select country, count(*)::int as stores, sum(capacity)::int as capacity,
      sum(used)::int as used, count(*) filter (where used >= capacity * 0.8)::int as "nearlyFull"
      from stores where status <> 'closed' group by country order by country`),
  );
});
