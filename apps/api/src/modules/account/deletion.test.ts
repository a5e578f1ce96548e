import { checkDeletion, deleteAccount, updateProfile } from '@latchway/shared/contracts/account';
import { createApiKey } from '@latchway/shared/contracts/api-keys';
import { getMe } from '@latchway/shared/contracts/auth';
import { cancelBooking, getBooking, takeOverBooking } from '@latchway/shared/contracts/bookings';
import { createContact } from '@latchway/shared/contracts/contacts';
import { listEvents } from '@latchway/shared/contracts/events';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { acceptInvitation, createInvitation } from '@latchway/shared/contracts/invitations';
import { getKey } from '@latchway/shared/contracts/keys';
import { removeStaff } from '@latchway/shared/contracts/office';
import { cancelPlan } from '@latchway/shared/contracts/plans';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCode, addKey, openShop, paidFor, reserve, storeKeys } from '../../../test/bookings.ts';
import { onPostgres, startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function colleagueOf(manager: Client, role: 'staff' | 'manager') {
  const colleague = await server.signUp();
  await colleague.call(
    acceptInvitation,
    await manager.call(createInvitation, { email: colleague.user.email, role }),
  );
  return colleague;
}

/** Searches every table, so that one added later is covered too. */
async function tablesMentioning(text: string): Promise<string[]> {
  const found = [];
  for (const { name } of await server.sql(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await server.sql(
      `select from "${name}" as entry where strpos(entry::text, $1) > 0`,
      [text],
    );
    // Rate counts forget themselves within a day.
    if (rows.length > 0 && name !== 'rate_windows') found.push(name);
  }
  return found;
}

test('a live booking blocks it; afterwards nothing of the host is left', async () => {
  const host = await server.signUp();
  const booking = await reserve(host, await openShop(server));
  await addCode(host, booking, { recipientName: 'Zebedee Guest' });
  await host.call(createApiKey, { name: 'Script' });
  expect((await host.call(checkDeletion)).blocks).toMatchObject([{ code: 'live_booking' }]);
  const refused = await host.attempt(deleteAccount);
  expect([refused.status, refused.body.reason]).toEqual([
    409,
    expect.stringContaining('live booking'),
  ]);

  await host.call(cancelBooking, { id: booking.id });
  await host.call(deleteAccount, {}, { 'idempotency-key': 'delete-me' });
  expect((await host.attempt(getMe)).status).toBe(401);
  expect(await tablesMentioning(host.user.id)).toEqual([]);
  expect(await tablesMentioning('Zebedee')).toEqual([]);
  expect(await tablesMentioning(host.user.email)).toEqual(['messages']);
  expect((await server.outbox(host.user.email)).map(({ body }) => body)).toEqual([
    expect.stringContaining('are gone'),
  ]);
  expect((await server.signIn(host.user.email)).user.roles).toEqual([]);
});

test('a held office key blocks it; afterwards the office keeps its keys and an anonymous log', async () => {
  const manager = await server.signUp('office');
  const staff = await colleagueOf(manager, 'staff');
  await staff.call(updateProfile, { name: 'Quentin Leaver' });
  const { id } = await addKey(staff);
  await staff.call(toggleKey, { id });
  expect((await staff.attempt(deleteAccount)).body.code).toBe('held_key');

  await staff.call(toggleKey, { id });
  await staff.call(deleteAccount);
  expect((await manager.call(getKey, { id })).status).toBe('in_office');
  expect((await manager.call(listEvents, { keyId: id })).items).toMatchObject([
    { type: 'in', actorName: 'Former member', actorId: null },
    { type: 'out', actorName: 'Former member', actorId: null },
  ]);
  expect(await tablesMentioning('Quentin')).toEqual([]);
});

test('the last manager of an office with staff must hand over first', async () => {
  const manager = await server.signUp('office');
  await colleagueOf(manager, 'staff');
  expect((await manager.attempt(deleteAccount)).body.code).toBe('last_manager');
  await colleagueOf(manager, 'manager');
  expect((await manager.attempt(deleteAccount)).status).toBe(200);
});

test('an office’s only member takes the office with them', async () => {
  const manager = await server.signUp('office');
  await addKey(manager);
  await manager.call(createContact, { name: 'Pat Plumber', kind: 'contractor' });
  expect(await manager.call(checkDeletion)).toEqual({ blocks: [], closesOffice: true });
  await manager.call(deleteAccount);
  expect(await tablesMentioning(manager.user.orgId!)).toEqual([]);
});

test.runIf(onPostgres)(
  'two managers leaving at once don’t leave the staff without one',
  async () => {
    const first = await server.signUp('office');
    const second = await colleagueOf(first, 'manager');
    await colleagueOf(first, 'staff');
    const answers = await Promise.all(
      [first, second].map((manager) => manager.attempt(deleteAccount)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  },
);

test('a former office’s booking blocks it only while the leaver’s plan covers it', async () => {
  const manager = await server.signUp('office');
  const staff = await colleagueOf(manager, 'staff');
  const shop = await openShop(server);
  const { id } = await storeKeys(staff, shop);
  await storeKeys(staff, shop, 'single');
  await manager.call(removeStaff, { id: staff.user.id });
  const leaver = await server.signIn(staff.user.email);
  await leaver.call(cancelPlan);
  expect((await leaver.attempt(deleteAccount)).body.code).toBe('live_booking');

  server.clock.advance(8 * DAY);
  await server.runJobs();
  await leaver.call(deleteAccount);
  expect((await manager.call(getBooking, { id })).retrievalOnly).toBe(true);
  const taken = await manager.call(takeOverBooking, { id, paymentRef: paidFor('weekly') });
  expect(taken.retrievalOnly).toBe(false);
  server.clock.reset();
});
