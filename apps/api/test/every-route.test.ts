import { pathFields } from '@latchway/shared/contracts/call';
import { CHANNEL_PROVIDERS } from '@latchway/shared/contracts/stays';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listRoutes } from '../src/infra/http/routes.ts';
import { BODIES, connect, SOME_BOOKING } from './channel-events.ts';
import { Client, startServer } from './harness.ts';
import { idFieldsOf, sampleInput } from './sample-input.ts';
import { furnishOffice, openShop, post, rowsOf } from './world.ts';

let server, routes, calls, shop, victim;
beforeAll(async () => {
  server = await startServer();
  routes = listRoutes(server.app);
  calls = routes.filter(({ isPage }) => !isPage).map(({ call }) => call);
  shop = await openShop(server);
  victim = await furnishOffice(server, shop);
});
afterAll(() => server.stop());

const nameOf = ({ method, path }) => `${method} ${path}`;
const guarded = () => calls.filter(({ access }) => access !== 'public');

async function notAnswering(status, client, someCalls) {
  const others = [];
  for (const call of someCalls) {
    if ((await client.attempt(call, sampleInput(call))).status !== status)
      others.push(nameOf(call));
  }
  expect(someCalls.length).toBeGreaterThan(5);
  return others;
}

test('only these routes are open', () => {
  const open = routes.filter(({ call, localOnly }) => call.access === 'public' && !localOnly);
  expect(open.map(({ call, url }) => `${call.method} ${url}`).sort()).toMatchInlineSnapshot(`
    [
      "GET /metrics",
      "GET /p/:token",
      "GET /p/:token/help",
      "GET /r/:token",
      "GET /v1/auth/providers",
      "GET /v1/geocode",
      "GET /v1/health",
      "GET /v1/invitation-links/:token",
      "GET /v1/prices/:country",
      "GET /v1/stores",
      "GET /v1/stores/:id",
      "GET /v1/support/line",
      "POST /p/:token/help",
      "POST /r/:token",
      "POST /v1/auth/otp/request",
      "POST /v1/auth/otp/verify",
      "POST /v1/auth/platform",
      "POST /v1/inbound/:channelId",
      "POST /v1/inbound/:channelId/:urlSecret",
    ]
  `);
});

test('every other route needs a token', async () => {
  expect(await notAnswering(401, server.anonymous, guarded())).toEqual([]);
  expect(await notAnswering(401, new Client(server.url, 'lws_guessed'), guarded())).toEqual([]);
});

test.each(['host', 'staff', 'partner', 'support', 'admin'])(
  '%s reaches no other role’s route',
  async (role) => {
    const others = guarded().filter(
      ({ access }) => Array.isArray(access) && !access.includes(role),
    );
    expect(await notAnswering(403, await server.signIn(`${role}@example.com`), others)).toEqual([]);
  },
);

test('an API key reaches only the calls marked for it, and a read-only one writes nothing', async () => {
  const readOnly = await post(victim.owner, '/api-keys', { name: 'Reader', scope: 'read' });
  const closed = guarded().filter(({ apiKeys }) => !apiKeys);
  const writes = guarded().filter(({ apiKeys, method }) => apiKeys && method !== 'GET');
  expect(await notAnswering(403, new Client(server.url, victim.apiKey.token), closed)).toEqual([]);
  expect(await notAnswering(403, new Client(server.url, readOnly.token), writes)).toEqual([]);
});

test('every table has row security', async () => {
  const tables = await server.sql(
    `select tablename, rowsecurity from pg_tables where schemaname = 'public'`,
  );
  expect(tables.length).toBeGreaterThan(20);
  expect(tables.filter(({ rowsecurity }) => !rowsecurity)).toEqual([]);
});

test('no route shows or changes another tenant’s data', { timeout: 600_000 }, async () => {
  const neighbour = await furnishOffice(server, shop);
  const { partner: otherShopkeeper } = await openShop(server);
  // A channel's owner is meant to hear of a delivery with bad credentials, and to see its time.
  for (const { id } of (await rowsOf(server, victim.owner)).channels)
    await server.anonymous.http('POST', `/inbound/${id}`, {});
  const victimsRows = async () => {
    const rows = await rowsOf(server, victim.owner);
    return { ...rows, channels: rows.channels.map((row) => ({ ...row, last_delivery_at: null })) };
  };
  const before = await victimsRows();
  const theirIds = Object.values(before).flatMap(([row]) => row?.id ?? []);
  const ownIds = {
    propertyId: neighbour.property.id,
    keyId: neighbour.key.id,
    contactId: neighbour.contact.id,
    storeId: shop.store.id,
  };
  const faults = [];
  let tries = 0;

  for (const call of calls) {
    if (/^\/(live|local|auth\/sign-out)/.test(call.path) || nameOf(call) === 'DELETE /me') continue;
    const intruder = call.path.startsWith('/partner') ? otherShopkeeper : neighbour.owner;
    if (
      Array.isArray(call.access) &&
      !call.access.some((role) => intruder.user.roles.includes(role))
    )
      continue;

    const attempts = [{ input: sampleInput(call), field: '' }];
    for (const field of idFieldsOf(call)) {
      for (const id of field === 'storeId' ? [shop.store.id] : theirIds) {
        const input = sampleInput(call, (name) => ownIds[name] ?? neighbour.key.id, [field]);
        input[field] = Array.isArray(input[field]) ? [id] : id;
        attempts.push({
          input: { ...input, ...('code' in input && { code: victim.code.code }) },
          field,
        });
      }
    }
    for (const { input, field } of attempts) {
      const { status, body } = await intruder.attempt(call, input);
      tries++;
      const isAboutTheirs =
        field === pathFields(call)[0] &&
        (call.access !== 'public' || call.path.startsWith('/inbound'));
      if (
        JSON.stringify(body).includes(victim.mark) ||
        status >= 500 ||
        (isAboutTheirs && status === 200)
      ) {
        faults.push(`${nameOf(call)} ${field}: ${status}`);
      }
    }
  }
  expect(tries).toBeGreaterThan(1000);
  expect([...new Set(faults)]).toEqual([]);
  expect(await victimsRows()).toEqual(before);
});

test.each(CHANNEL_PROVIDERS)(
  'a %s channel takes no other channel’s credentials',
  async (provider) => {
    const theirs = await connect(victim.owner, provider);
    const own = await connect(await server.signUp(), provider);
    const body = BODIES[provider](SOME_BOOKING);
    expect((await own.post(body, { channelId: theirs.id })).status).toBe(401);
    expect(
      await server.sql('select from channel_listings where channel_id = $1', [theirs.id]),
    ).toEqual([]);
    expect((await theirs.post(body)).outcome).toBe('unmapped');
  },
);
