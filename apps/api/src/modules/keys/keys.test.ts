import { randomUUID } from 'node:crypto';
import { createBooking, cancelBooking } from '@latchway/shared/contracts/bookings';
import { listEvents } from '@latchway/shared/contracts/events';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { getKeyCounts } from '@latchway/shared/contracts/home';
import {
  createKey,
  deleteKey,
  getKey,
  listKeys,
  revealAlarmNote,
  tagKeys,
  updateKey,
} from '@latchway/shared/contracts/keys';
import { createProperty, listProperties } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openShop } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function addKey(owner: Client, fields = {}) {
  const property = await owner.call(createProperty, { name: 'Garden flat', address: '' });
  return owner.call(createKey, { label: 'Front door', propertyId: property.id, ...fields });
}

async function officeOfTwo() {
  const manager = await server.signUp('office');
  const staff = await server.signUp('host');
  await server.sql(`update users set roles = '{staff}', org_id = $1 where id = $2`, [
    manager.user.orgId,
    staff.user.id,
  ]);
  return { manager, staff };
}

test('a label has 1 to 60 characters', async () => {
  const host = await server.signUp();
  const { propertyId } = await addKey(host, { label: 'x'.repeat(60) });
  for (const label of [' ', '\u200b', 'x'.repeat(61)]) {
    const { status, body } = await host.attempt(createKey, { label, propertyId });
    expect([status, Object.keys(body.details.fields)]).toEqual([400, ['label']]);
  }
});

test('a fob is stored in one spelling, and a clash does not name the other key', async () => {
  const key = await addKey(await server.signUp(), {
    label: 'Secret annexe',
    fobUid: '04:a1:b2:c3',
  });
  expect(key.fobUid).toBe('04A1B2C3');

  const other = await server.signUp();
  const { propertyId } = await addKey(other);
  const { status, body } = await other.attempt(createKey, {
    label: 'Mine',
    propertyId,
    fobUid: '04-A1-B2-C3',
  });
  expect([status, body.code]).toEqual([409, 'fob_in_use']);
  expect(JSON.stringify(body)).not.toContain('Secret');
});

test('another account can neither see, change nor build on a key', async () => {
  const owner = await server.signUp('office');
  const { id, propertyId } = await addKey(owner, { proFields: { alarmNote: '1234' } });
  const other = await server.signUp('office');
  const own = await addKey(other, { label: 'Shed' });
  const answers = [
    await other.attempt(getKey, { id }),
    await other.attempt(updateKey, { id, label: 'Taken' }),
    await other.attempt(deleteKey, { id }),
    await other.attempt(revealAlarmNote, { id }),
    await other.attempt(createKey, { label: 'Cuckoo', propertyId }),
    await other.attempt(updateKey, { id: own.id, propertyId }),
  ];
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(404));
  expect(await other.call(tagKeys, { keyIds: [id], tag: 'x' })).toEqual({ changed: 0 });
  expect((await other.call(listKeys, { q: 'front' })).items).toEqual([]);
  expect((await other.call(listProperties, { q: 'garden' })).items).toHaveLength(1);
});

test('a member’s key is the office’s unless it is marked personal', async () => {
  const { manager, staff } = await officeOfTwo();
  const shared = await addKey(staff);
  const fields = { propertyId: shared.propertyId, personal: true };
  const personal = await staff.call(createKey, { ...fields, label: 'My spare' });
  const second = await staff.call(createKey, { ...fields, label: 'My other spare' });

  expect([shared.orgId, personal.orgId]).toEqual([manager.user.orgId, null]);
  expect(second.propertyId).toBe(personal.propertyId);
  expect((await manager.call(listKeys, {})).items.map((key) => key.id)).toEqual([shared.id]);
  expect((await staff.call(listKeys, {})).items).toHaveLength(3);
  expect(
    (await staff.attempt(updateKey, { id: shared.id, propertyId: personal.propertyId })).status,
  ).toBe(400);

  expect((await staff.attempt(deleteKey, { id: shared.id })).status).toBe(403);
  await staff.call(deleteKey, { id: personal.id });
  await manager.call(deleteKey, { id: shared.id });
  expect((await staff.call(listKeys, {})).items.map((key) => key.id)).toEqual([second.id]);
});

test('a key at rest can be given to the office, and only a manager can take it', async () => {
  const { manager, staff } = await officeOfTwo();
  const { id } = await addKey(staff, { personal: true });
  const { orgId } = manager.user;
  expect(await staff.call(updateKey, { id, personal: false })).toMatchObject({
    orgId,
    propertyName: 'Garden flat',
  });
  expect(await manager.call(getKeyCounts)).toMatchObject({ in_office: 1 });
  expect((await staff.attempt(updateKey, { id, personal: true })).status).toBe(403);

  await staff.call(toggleKey, { id });
  expect((await manager.attempt(updateKey, { id, personal: true })).body.code).toBe('key_not_in');
  await staff.call(toggleKey, { id });
  expect(await manager.call(updateKey, { id, personal: true })).toMatchObject({ orgId: null });
  expect((await staff.attempt(getKey, { id })).status).toBe(404);
  expect(await staff.call(getKeyCounts)).toMatchObject({ in_office: 0 });
  // The office keeps what happened while the key was its own.
  expect((await staff.call(listEvents, { keyId: id })).items).toMatchObject([
    { type: 'in', propertyName: null },
    { type: 'out' },
  ]);
});

test('the alarm note is encrypted, kept through edits, and logged when read', async () => {
  const { manager, staff } = await officeOfTwo();
  const { id } = await addKey(manager, { proFields: { alarmNote: 'Panel 4471#', keyCount: 3 } });
  const edited = await manager.call(updateKey, { id, proFields: { ownerReference: 'LL-7' } });
  expect(edited.proFields).toEqual({ ownerReference: 'LL-7', keyCount: 3, hasAlarmNote: true });
  expect(JSON.stringify(await server.sql('select * from keys where id = $1', [id]))).not.toContain(
    '4471#',
  );

  expect(await staff.call(revealAlarmNote, { id })).toEqual({ alarmNote: 'Panel 4471#' });
  expect((await manager.call(listEvents, { keyId: id })).items).toMatchObject([
    { type: 'alarm_note_revealed', actorId: staff.user.id, note: null },
  ]);

  await manager.call(updateKey, { id, proFields: { alarmNote: null } });
  expect((await staff.attempt(revealAlarmNote, { id })).status).toBe(404);
});

test('Pro fields need an office', async () => {
  const host = await server.signUp();
  const { id } = await addKey(host);
  const { body } = await host.attempt(updateKey, { id, proFields: { keyCount: 2 } });
  expect(body.code).toBe('pro_only');
});

test('a key with a live booking cannot be deleted, and its log outlives it', async () => {
  const host = await server.signUp();
  const { id } = await addKey(host);
  const { storeId } = await openShop(server);
  const booking = await host.call(createBooking, {
    keyId: id,
    storeId,
    plan: 'single',
    paymentRef: `local:single:${randomUUID()}`,
  });
  const { status, body } = await host.attempt(deleteKey, { id });
  expect([status, body.code]).toEqual([409, 'key_has_booking']);

  await host.call(cancelBooking, { id: booking.id });
  await host.call(deleteKey, { id });
  expect((await host.attempt(getKey, { id })).status).toBe(404);
  expect((await host.call(listEvents, { keyId: id })).items.at(-1)).toMatchObject({
    type: 'reserve',
    keyLabel: 'Front door',
  });
});

test('bulk tagging counts only the keys that change', async () => {
  const host = await server.signUp();
  const full = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  const keys = [
    await addKey(host),
    await addKey(host, { tags: ['void', 'void'] }),
    await addKey(host, { tags: full }),
  ];
  const keyIds = keys.map((key) => key.id);
  expect(await host.call(tagKeys, { keyIds, tag: 'void' })).toEqual({ changed: 1 });
  expect((await host.call(listKeys, { tag: 'void' })).items.map((key) => key.tags)).toEqual([
    ['void'],
    ['void'],
  ]);
  expect(await host.call(tagKeys, { keyIds, tag: 'void', remove: true })).toEqual({ changed: 2 });
  expect((await host.call(listKeys, { q: 'void' })).items).toEqual([]);
});
