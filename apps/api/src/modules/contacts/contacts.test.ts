import {
  createContact,
  deleteContact,
  getContact,
  listContacts,
  updateContact,
} from '@latchway/shared/contracts/contacts';
import { logOutKey, toggleKey } from '@latchway/shared/contracts/fobs';
import { importKeys } from '@latchway/shared/contracts/imports';
import { getKey, listKeys } from '@latchway/shared/contracts/keys';
import { updateOffice } from '@latchway/shared/contracts/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const plumber = { name: 'Pat Plumber', kind: 'contractor' } as const;

test('a national number is saved as E.164 by the office’s country', async () => {
  const manager = await server.signUp('office');
  const refused = await manager.attempt(createContact, { ...plumber, phone: '07400 123456' });
  expect(refused).toMatchObject({
    status: 400,
    body: { details: { fields: { phone: expect.stringContaining('country code') } } },
  });

  await manager.call(updateOffice, { country: 'gb' });
  const saved = await manager.call(createContact, {
    ...plumber,
    phone: '07400 123456',
    email: ' Pat@Example.org ',
  });
  expect(saved).toMatchObject({
    phone: '+447400123456',
    email: 'pat@example.org',
    orgId: manager.user.orgId,
  });
  expect((await manager.attempt(createContact, { ...plumber, phone: '12345' })).status).toBe(400);
  expect(await manager.call(updateContact, { id: saved.id, email: '' })).toMatchObject({
    phone: '+447400123456',
    email: null,
  });
});

test('search takes names, emails and numbers as people type them, and pages by name', async () => {
  const manager = await server.signUp('office');
  await manager.call(createContact, { name: 'zoe 100%', kind: 'tenant', phone: '+44 7400 123456' });
  await manager.call(createContact, { ...plumber, email: 'pipes@example.org' });
  await manager.call(createContact, { name: 'ada', kind: 'tenant' });
  const names = async (input: object) =>
    (await manager.call(listContacts, input)).items.map(({ name }) => name);

  expect(await names({ q: 'plumb PAT' })).toEqual(['Pat Plumber']);
  expect(await names({ q: 'Zoë' })).toEqual(['zoe 100%']);
  expect(await names({ q: 'pipes@' })).toEqual(['Pat Plumber']);
  expect(await names({ q: '07400 123' })).toEqual(['zoe 100%']);
  expect(await names({ q: '%' })).toEqual(['zoe 100%']);
  expect(await names({ kind: 'tenant' })).toEqual(['ada', 'zoe 100%']);
  const { nextCursor } = await manager.call(listContacts, { limit: 1 });
  expect(await names({ cursor: nextCursor })).toEqual(['Pat Plumber', 'zoe 100%']);
});

test('a contact who holds a key can be renamed but not deleted', async () => {
  const manager = await server.signUp('office');
  const { id } = await manager.call(createContact, plumber);
  await manager.call(importKeys, { rows: [{ label: 'Front' }] });
  const key = (await manager.call(listKeys)).items[0]!;
  await manager.call(logOutKey, {
    id: key.id,
    contactId: id,
    dueAt: server.clock.after(DAY).toISOString(),
  });

  expect(await manager.attempt(deleteContact, { id })).toMatchObject({
    status: 409,
    body: { code: 'contact_holds_keys' },
  });
  expect(await manager.call(updateContact, { id, name: 'Pat Jones' })).toMatchObject({
    keysHeld: 1,
  });
  expect(await manager.call(getKey, { id: key.id })).toMatchObject({ holderName: 'Pat Jones' });

  await manager.call(toggleKey, { id: key.id, intent: 'in' });
  await manager.call(deleteContact, { id });
  expect((await manager.attempt(getContact, { id })).status).toBe(404);
});

test('contacts belong to one office', async () => {
  const [ours, theirs, host] = await Promise.all([
    server.signUp('office'),
    server.signUp('office'),
    server.signUp('host'),
  ]);
  const { id } = await ours.call(createContact, plumber);
  for (const call of [getContact, updateContact, deleteContact])
    expect((await theirs.attempt(call, { id })).status).toBe(404);
  expect((await theirs.call(listContacts)).items).toEqual([]);
  expect((await host.attempt(listContacts)).status).toBe(403);
});
