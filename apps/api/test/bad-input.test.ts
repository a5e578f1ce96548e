import { pathFields, sendsBody } from '@latchway/shared/contracts/call';
import { mapListing } from '@latchway/shared/contracts/channels';
import { CHANNEL_PROVIDERS } from '@latchway/shared/contracts/stays';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listRoutes } from '../src/infra/http/routes.ts';
import { BODIES, connect, SOME_BOOKING } from './channel-events.ts';
import { startServer } from './harness.ts';
import { newRental } from './rentals.ts';
import { sampleInput, schemaOf } from './sample-input.ts';
import { furnishOffice, openShop, rowsOf } from './world.ts';

const cursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

const BAD_TEXT = [
  '',
  'a\0b',
  '\ud800',
  '\u202e𝕂é\ufffd',
  '%_\\\'"; --',
  '__proto__',
  '$t(errors:internal) {{x}}',
  'x'.repeat(3000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59',
  '2027-02-30',
  '25:61',
  '+01:00',
];
const BAD_NUMBERS = [-1, 0.5, 2 ** 31, 1e308, 5e-324];
const BAD_SHAPES = [null, true, [], [null], ['\0'], {}, { toString: 1 }, [{}]];
const BAD_CURSORS = [
  null,
  1e30,
  -1,
  '\0',
  [],
  {},
  [1e30, ID],
  ['\0', ID],
  ['nonsense', ID],
  ['\0', '\0', ID],
  ['nonsense', 'a', ID],
  ['2027-01-01T00:00:00Z', 1e30],
  ['0000-01-01T00:00:00Z', 1],
  ['0000-01-01T00:00:00Z', ID],
].map(cursor);
const BAD_BODIES = [
  '{',
  '[]',
  'null',
  '"text"',
  '{"a":1}\0',
  `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  `{"a":"${'x'.repeat(300_000)}"}`,
  '{"__proto__":{"id":1},"constructor":1}',
];

// The table that the `id` after each path segment belongs to.
const TABLES = {
  'collection-codes': 'store_codes',
  codes: 'store_codes',
  threads: 'support_threads',
  staff: 'users',
};

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

/** Every way to spoil one value, at any depth of its schema. */
function* spoil(schema, name) {
  yield* name === 'cursor' ? BAD_CURSORS : [];
  const kinds = JSON.stringify(schema);
  yield* /"uuid"|"enum"/.test(kinds) && schema.type === 'string'
    ? ['a\0b', 1]
    : [...BAD_TEXT, ...BAD_NUMBERS, ...BAD_SHAPES];
  for (const [field, inner] of Object.entries(schema.properties ?? {})) {
    for (const value of spoil(inner, field)) yield { [field]: value };
  }
  if (schema.items) for (const value of spoil(schema.items, name)) yield [value];
}

const fitsInUrl = (value) =>
  typeof value === 'string' ? value.isWellFormed() : typeof value !== 'object';

test('no route answers bad input with a 500', { timeout: 900_000 }, async () => {
  const shop = await openShop(server);
  const { owner, property, key, contact, booking, code } = await furnishOffice(server, shop);
  const rows = await rowsOf(server, owner);
  const callers = [
    owner,
    shop.partner,
    await server.signIn('support@example.com'),
    await server.signIn('admin@example.com'),
  ];
  const ids = {
    propertyId: property.id,
    keyId: key.id,
    keyIds: key.id,
    contactId: contact.id,
    bookingId: booking.id,
    storeId: shop.store.id,
    stores: shop.store.id,
    keys: key.id,
    'collection-codes': code.id,
  };
  const faults = new Map();
  let tries = 0;

  for (const { call, url, isPage } of listRoutes(server.app)) {
    if (
      /^\/(live|local\/run-jobs|auth\/sign-out)/.test(call.path) ||
      (call.method === 'DELETE' && call.path.startsWith('/me'))
    )
      continue;
    const caller = callers.find(
      ({ user }) =>
        !Array.isArray(call.access) || call.access.some((role) => user.roles.includes(role)),
    );
    const subject = call.path.match(/([\w-]+)\/:id/)?.[1] ?? '';
    const idFor = (name) =>
      ids[name] ??
      ids[subject] ??
      rows[TABLES[subject] ?? subject.replace('-', '_')]?.[0]?.id ??
      ID;
    const good = {
      ...sampleInput(call, idFor),
      ...(url.startsWith('/p/') && { token: code.passUrl.split('/').pop() }),
    };
    const fill = (input) => url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(input[name]));

    const send = async (input, body, what) => {
      const query = sendsBody(call) ? '' : `?${new URLSearchParams(input)}`;
      const type = isPage ? 'application/x-www-form-urlencoded' : 'application/json';
      const response = await fetch(server.url + fill(input) + query, {
        method: call.method,
        headers: { authorization: `Bearer ${caller.token}`, 'content-type': type },
        body: sendsBody(call)
          ? (body ?? (isPage ? String(new URLSearchParams(input)) : JSON.stringify(input)))
          : undefined,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      tries++;
      if (response.status >= 500)
        faults.set(
          `${call.method} ${url} ${what}`,
          JSON.stringify(input[what] ?? body)?.slice(0, 80),
        );
    };

    for (const [field, schema] of Object.entries(schemaOf(call).properties ?? {})) {
      const isInUrl = isPage || !sendsBody(call) || pathFields(call).includes(field);
      for (const value of spoil(schema, field)) {
        if (!isInUrl || fitsInUrl(value)) await send({ ...good, [field]: value }, undefined, field);
      }
    }
    if (sendsBody(call)) for (const body of BAD_BODIES) await send(good, body, 'body');
  }
  expect(tries).toBeGreaterThan(5000);
  expect(Object.fromEntries(faults)).toEqual({});
});

/** Copies of a body, each with one value spoiled. */
function* spoilBody(body) {
  for (const [name, value] of Object.entries(body)) {
    const within = value && typeof value === 'object' ? spoilBody(value) : [];
    for (const bad of [...BAD_TEXT, ...BAD_NUMBERS, ...BAD_SHAPES, ...within])
      yield Object.assign(structuredClone(body), { [name]: bad });
  }
}

test.each(CHANNEL_PROVIDERS)(
  'no authentic %s delivery is answered with a 500',
  { timeout: 600_000 },
  async (provider) => {
    const { host, propertyId, storeKey } = await newRental(server);
    await storeKey();
    const { id, post } = await connect(host, provider);
    await host.call(mapListing, { id, listingId: String(SOME_BOOKING.listing), propertyId });
    const statuses = new Set();
    for (const body of spoilBody(BODIES[provider](SOME_BOOKING))) {
      const { status } = await post(body);
      expect(status, JSON.stringify(body).slice(0, 600)).toBeLessThan(500);
      statuses.add(status);
    }
    expect(statuses).toEqual(new Set([200, 400]));
  },
);

test('a malformed address is refused', async () => {
  for (const path of ['/v1/keys/%E0%A4%A', '/p/%ff', '/%00', '/%ff']) {
    expect((await fetch(server.url + path)).status, path).toBeLessThan(500);
  }
});
