import { randomUUID } from 'node:crypto';
import type { Client } from './client.ts';

/** In every name that a tenant made, so that a leak shows in any answer. */
export const markOf = (client: Client) => `private${client.user.id.slice(0, 8)}`;

export async function post(client: Client, path: string, body = {}) {
  const { status, body: answer } = await client.http('POST', path, body);
  if (status !== 200) throw new Error(`POST ${path}: ${status} ${JSON.stringify(answer)}`);
  return answer;
}

/** A 24-hour shop, and its shopkeeper. */
export async function openShop(server, capacity = 50) {
  const partnerEmail = `shop-${randomUUID()}@example.org`;
  const admin = await server.signIn('admin@example.com');
  const place = { address: '1 Strand, London', country: 'GB', lat: 51.508, lng: -0.127 };
  const store = await post(admin, '/stores', {
    name: 'Corner Shop',
    kind: 'shop',
    ...place,
    capacity,
    open24h: true,
    partnerEmail,
  });
  return { store, partner: await server.signIn(partnerEmail) };
}

/** An office with a row in most tables that a tenant can own. */
export async function furnishOffice(server, { store, partner }) {
  const owner = await server.signUp('both');
  const mark = markOf(owner);
  const property = await post(owner, '/properties', {
    name: mark,
    address: `${mark} Road, London`,
    lat: 51.5,
    lng: -0.12,
  });
  const addKey = (extra = {}) =>
    post(owner, '/keys', { label: mark, propertyId: property.id, ...extra });
  const key = await addKey({ fobUid: randomUUID().slice(0, 8), proFields: { alarmNote: mark } });
  const contact = await post(owner, '/contacts', {
    name: mark,
    kind: 'tenant',
    phone: '+12025550123',
  });
  await post(owner, `/keys/${(await addKey()).id}/log-out`, {
    contactId: contact.id,
    dueAt: server.clock.after(3_600_000),
  });

  const paymentRef = `local:weekly:${randomUUID()}`;
  const booking = await post(owner, '/bookings', {
    keyId: (await addKey()).id,
    storeId: store.id,
    plan: 'weekly',
    paymentRef,
  });
  await post(partner, '/partner/drop', { storeId: store.id, code: booking.dropCode });
  const addCode = (extra) =>
    post(owner, '/collection-codes', {
      bookingId: booking.id,
      recipientName: mark,
      reusable: false,
      ...extra,
    });
  const code = await addCode({ recipientEmail: `${mark}@example.org` });
  const early = await addCode({ validFrom: server.clock.after(86_400_000) });
  await partner.http('POST', '/partner/release', { storeId: store.id, code: early.code });

  const apiKey = await post(owner, '/api-keys', { name: mark });
  const [arrival, departure] = [10, 12].map((days) =>
    server.clock
      .after(days * 86_400_000)
      .toISOString()
      .slice(0, 10),
  );
  await post(owner, '/reservations', {
    externalId: mark,
    propertyId: property.id,
    guestName: mark,
    arrival,
    departure,
  });
  await post(owner, '/channels', { provider: 'smoobu' });
  await post(owner, '/import', { rows: [{ label: `${mark} 2` }] });
  await post(owner, '/invitations', { email: `${mark}@example.org`, role: 'staff' });
  await post(owner, '/stock-takes', {
    startedAt: server.clock.now(),
    keyIds: [key.id],
    fobUids: [],
  });
  await post(owner, '/store-requests', {
    address: `${mark} Road`,
    lat: 1,
    lng: 1,
    expectedVolume: 5,
  });
  await post(owner, '/support/messages', { body: mark });
  return { owner, mark, property, key, contact, booking, code, apiKey };
}

/** Each table's rows that belong to a person or their office, read outside row security. */
export async function rowsOf(server, { user }: Client) {
  const columns = await server.sql(
    `select table_name, column_name from information_schema.columns
     where table_schema = 'public' and column_name in ('tenant_id', 'user_id') order by 1, 2`,
  );
  const rows = {};
  for (const { table_name, column_name } of [
    ...columns,
    { table_name: 'users', column_name: 'id' },
    { table_name: 'orgs', column_name: 'id' },
  ]) {
    const found = await server.sql(
      `select to_jsonb(t) as row from "${table_name}" t where ${column_name} in ($1, $2) order by 1`,
      [user.id, user.orgId],
    );
    (rows[table_name] ??= []).push(...found.map(({ row }) => row));
  }
  return rows as Record<string, { id?: string }[]>;
}
