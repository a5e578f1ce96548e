import { createContact } from '@latchway/shared/contracts/contacts';
import { listEvents, listMovements } from '@latchway/shared/contracts/events';
import { moveKeys } from '@latchway/shared/contracts/fobs';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let manager: Client;
let shedId: string;
let contactId: string;

beforeAll(async () => {
  server = await startServer();
  server.clock.set('2027-03-27T10:00Z');
  manager = await server.signUp('office');
  const { id: propertyId } = await manager.call(createProperty, { name: 'Yard', address: '' });
  const gate = await manager.call(createKey, { label: 'Gate', propertyId });
  shedId = (await manager.call(createKey, { label: 'Shed', propertyId, personal: true })).id;
  contactId = (await manager.call(createContact, { name: 'Pat', kind: 'contractor' })).id;

  await manager.call(moveKeys, { keyIds: [gate.id], intent: 'out' });
  server.clock.set('2027-03-27T11:00Z');
  await manager.call(moveKeys, { keyIds: [shedId], intent: 'out', dueAt: '2027-03-27T18:00:00Z' });
  // Half past midnight on the 29th in London, whose clocks went forward on the 28th.
  server.clock.set('2027-03-28T23:30Z');
  await manager.call(moveKeys, { keyIds: [gate.id], intent: 'out', contactId });
});
afterAll(() => server.stop());

const summaries = async (filters: object) =>
  (await manager.call(listEvents, filters)).items.map(
    ({ keyLabel, type }) => `${keyLabel} ${type}`,
  );

test('the log is newest first, with the halves of a transfer in order across pages', async () => {
  const first = await manager.call(listEvents, { limit: 1 });
  expect(first.items).toMatchObject([{ type: 'out', partyName: 'Pat' }]);
  expect(await summaries({ cursor: first.nextCursor })).toEqual([
    'Gate in',
    'Shed out',
    'Gate out',
  ]);
});

test('it filters by key, person, type and time', async () => {
  expect(await summaries({ keyId: shedId })).toEqual(['Shed out']);
  expect(await summaries({ personId: contactId })).toEqual(['Gate out']);
  expect(await summaries({ personId: manager.user.id })).toHaveLength(4);
  expect(await summaries({ type: 'in' })).toEqual(['Gate in']);
  expect(await summaries({ from: '2027-03-27T10:30:00Z', to: '2027-03-28T00:00:00Z' })).toEqual([
    'Shed out',
  ]);
});

test('another account sees none of it', async () => {
  const other = await server.signUp('office');
  expect((await other.call(listEvents, { keyId: shedId })).items).toEqual([]);
  expect((await other.call(listEvents, { personId: contactId })).items).toEqual([]);
});

test('the chart counts by the viewer’s days', async () => {
  const { items } = await manager.call(listMovements, { timezone: 'Europe/London' });
  expect(items).toHaveLength(14);
  expect(items.slice(-3)).toEqual([
    { date: '2027-03-27', out: 2, in: 0, overdue: 1 },
    { date: '2027-03-28', out: 0, in: 0, overdue: 0 },
    { date: '2027-03-29', out: 1, in: 1, overdue: 0 },
  ]);
  expect((await manager.attempt(listMovements, { timezone: 'Mars/Olympus' })).status).toBe(400);
});
