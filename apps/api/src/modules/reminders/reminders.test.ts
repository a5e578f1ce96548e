import { changeDueTime, logOutKey, toggleKey } from '@latchway/shared/contracts/fobs';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { openCabinet, type Cabinet } from '../../../test/cabinet.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { DAY, HOUR } from '../../infra/clock.ts';

let server: TestServer;
let office: Cabinet;

beforeAll(async () => {
  server = await startServer({ env: { SMS_DAILY_CAP_NEW_ACCOUNT: '3' } });
});
beforeEach(async () => {
  office = await openCabinet(server);
});
afterAll(() => server.stop());

async function lendOverdue(label: string, name: string, phone?: null) {
  const [key, contact] = await Promise.all([office.addKey(label), office.addContact(name, phone)]);
  const dueAt = server.clock.after(-HOUR).toISOString();
  await office.manager.call(logOutKey, { id: key.id, contactId: contact.id, dueAt });
  return { key, texts: async () => (await server.outbox(contact.phone!)).map(({ body }) => body) };
}

async function runAfter(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.runJobs();
}

const noticesOf = async ({ user }: Cabinet['manager']) =>
  (
    await server.sql('select title from notices where user_id = $1 order by sequence', [user.id])
  ).map(({ title }) => title);

it('sends an overdue contractor an SMS with their name and the key’s label', async () => {
  const { key, texts } = await lendOverdue('Boiler room', 'Dev Patel');
  await server.runJobs();
  expect(await texts()).toEqual([expect.stringMatching(/Dev Patel.*Boiler room.*\/r\/[\w-]{38}$/)]);
  expect((await office.log(key)).at(-1)).toMatchObject({
    type: 'chase_sms',
    partyName: 'Dev Patel',
  });
});

it('chases three times a day apart, then flags the key; a new due time starts again', async () => {
  const { key, texts } = await lendOverdue('Roof', 'Rita');
  const counts = [];
  for (const wait of [0, 0, 23 * HOUR, HOUR, DAY, DAY, DAY]) {
    await runAfter(wait);
    counts.push((await texts()).length);
  }
  expect(counts).toEqual([1, 1, 1, 2, 3, 3, 3]);
  expect(await office.read(key)).toMatchObject({ status: 'out', flaggedAt: expect.any(String) });
  expect(await noticesOf(office.manager)).toEqual(['Roof is flagged']);

  await office.manager.call(changeDueTime, {
    id: key.id,
    dueAt: server.clock.after(HOUR).toISOString(),
  });
  expect(await office.read(key)).toMatchObject({ remindersSent: 0, flaggedAt: null });
  await runAfter(2 * HOUR);
  expect(await texts()).toHaveLength(4);
});

it('reminds staff by push after the office’s delay, and starts afresh for a new holder', async () => {
  await server.sql('update orgs set reminder_hours = 2 where id = $1', [office.orgId]);
  const [ana, ben, { id }] = await Promise.all([
    office.addStaff('Ana'),
    office.addStaff('Ben'),
    office.addKey('Flat 4'),
  ]);
  await ana.call(toggleKey, { id });
  await runAfter(HOUR);
  expect(await noticesOf(ana)).toEqual([]);
  await runAfter(HOUR);
  expect(await noticesOf(ana)).toEqual(['Flat 4 is overdue']);
  expect((await server.outbox(ana.user.email))[0]!.body).toContain('Flat 4 · Mill House');

  await ben.call(toggleKey, { id });
  await runAfter(2 * HOUR);
  expect(await noticesOf(ben)).toEqual(['Flat 4 is overdue']);
  await ben.call(toggleKey, { id });
  await runAfter(2 * DAY);
  expect([await noticesOf(ana), await noticesOf(ben)].flat()).toHaveLength(2);
});

it('fills the office’s template on its own clock, after its quiet hours', async () => {
  await server.sql(
    `update orgs set name = 'Oak’s Lets', timezone = 'Asia/Tokyo', quiet_hours = '{"from":"21:00","to":"08:00"}',
      chase_template = '{name}, {key} was due {due}' where id = $1`,
    [office.orgId],
  );
  server.clock.set(`${server.clock.after(DAY).toISOString().slice(0, 10)}T23:00:00+09:00`);
  const { texts } = await lendOverdue('{name} evil.example', 'Kenji');
  await runAfter(8 * HOUR);
  expect(await texts()).toEqual([]);
  await runAfter(HOUR);
  expect(await texts()).toEqual([
    expect.stringMatching(/^Oak's Lets: Kenji, \{name\} evil\. example was due .*, 22:0\d Reply/),
  ]);
});

it('tells the manager when a contact has no phone', async () => {
  const { key } = await lendOverdue('Cellar', 'Noor', null);
  await server.runJobs();
  await server.runJobs();
  expect(await noticesOf(office.manager)).toEqual(['Noor can’t be chased by SMS']);
  expect((await office.log(key)).map(({ type }) => type)).toEqual(['out', 'remind']);
});

it('tells the manager when a cap holds the SMS', async () => {
  for (const label of ['A', 'B', 'C', 'D']) await lendOverdue(label, 'Lee');
  await server.runJobs();
  expect(await noticesOf(office.manager)).toEqual(['The SMS to Lee was held']);
});

it('reminds once a key when sweeps overlap, across batches', async () => {
  const ana = await office.addStaff('Ana');
  await server.sql(
    `insert into keys (tenant_id, org_id, property_id, label, status, holder_type, holder_id, holder_name, due_at)
      select $1, $1, $2, 'Key ' || n, 'out', 'user', $3, 'Ana', $4 from generate_series(1, 600) n`,
    [office.orgId, office.propertyId, ana.user.id, server.clock.after(-HOUR)],
  );
  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);
  const notices = await noticesOf(ana);
  expect([notices.length, new Set(notices).size]).toEqual([600, 600]);
}, 120_000);
