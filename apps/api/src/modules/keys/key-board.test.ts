import { createContact } from '@latchway/shared/contracts/contacts';
import { moveKeys } from '@latchway/shared/contracts/fobs';
import { createKey, KEY_SORTS, listKeys } from '@latchway/shared/contracts/keys';
import { createProperty, updateProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { HOUR } from '../../infra/clock.ts';

let server: TestServer;
let manager: Client;
let cafeId: string;
let plumberId: string;

beforeAll(async () => {
  server = await startServer();
  manager = await server.signUp('office');
  const cafe = await manager.call(createProperty, {
    name: 'Café Rouge',
    address: '12 Baker Street',
  });
  const own = await manager.call(createProperty, {
    name: 'Home',
    address: '112 King’s Road',
    personal: true,
  });
  cafeId = cafe.id;
  const add = (label: string, propertyId: string, fields = {}) =>
    manager.call(createKey, { label, propertyId, ...fields });
  const flat10 = await add('Flat 10', cafe.id, { tags: ['void'] });
  const cellar = await add('cellar', cafe.id, { fobUid: '04A1B2C3D4E580', hook: 'H7' });
  await add('Flat 2', own.id);
  await add('100% spare', own.id);
  await add('Ключ 東京', cafe.id);

  plumberId = (await manager.call(createContact, { name: 'Pat Plumber', kind: 'contractor' })).id;
  const dueIn = (hours: number) => server.clock.after(hours * HOUR).toISOString();
  await manager.call(moveKeys, {
    keyIds: [flat10.id],
    intent: 'out',
    contactId: plumberId,
    dueAt: dueIn(1),
  });
  server.clock.advance(2 * HOUR);
  await manager.call(moveKeys, { keyIds: [cellar.id], intent: 'out', dueAt: dueIn(5) });
});
afterAll(() => server.stop());

const labels = async (filters: object) =>
  (await manager.call(listKeys, filters)).items.map((key) => key.label);

test.each([
  ['flat', ['Flat 2', 'Flat 10']],
  ['BAKER flat', ['Flat 10']],
  ['cafe cell', ['cellar']],
  ['12 flat', ['Flat 10']],
  ['void', ['Flat 10']],
  ['plumb', ['Flat 10']],
  ['h7', ['cellar']],
  ['04:a1:b2:c3:d4:e5:80', ['cellar']],
  ['04:a1:b2:c3', ['cellar']],
  ["king's flat", ['Flat 2']],
  ['d4e580', ['cellar']],
  ['東京', ['Ключ 東京']],
  ['%', ['100% spare']],
  ['％', ['100% spare']],
  ['fl_t', []],
  ['\\', []],
])('searching for %s', async (q, expected) => {
  expect(await labels({ q, sort: 'label' })).toEqual(expected);
});

test('overdue keys come first, and numbers in labels sort as numbers', async () => {
  expect(await labels({})).toEqual(['Flat 10', 'cellar', '100% spare', 'Flat 2', 'Ключ 東京']);
  expect(await labels({ sort: 'label' })).toEqual([
    '100% spare',
    'cellar',
    'Flat 2',
    'Flat 10',
    'Ключ 東京',
  ]);
  expect(await labels({ sort: 'moved', limit: 2 })).toEqual(['cellar', 'Flat 10']);
});

test('keys with one label follow the order of their properties', async () => {
  const host = await server.signUp();
  const rows = [
    { label: 'Back door', property: '10 Mill Lane' },
    { label: 'Back door', property: '9 Mill Lane' },
    { label: 'Back', property: 'Yard' },
    { label: 'Back door', property: '2 Mill Lane' },
  ];
  await host.http('POST', '/import', { rows });
  const { items } = await host.call(listKeys, { sort: 'label' });
  expect(items.map((key) => key.propertyName)).toEqual([
    'Yard',
    '2 Mill Lane',
    '9 Mill Lane',
    '10 Mill Lane',
  ]);
});

test('filters narrow the board', async () => {
  expect(await labels({ overdue: true })).toEqual(['Flat 10']);
  expect(await labels({ status: 'out', overdue: false })).toEqual(['cellar']);
  expect(await labels({ holderId: plumberId })).toEqual(['Flat 10']);
  expect(await labels({ hasFob: false, propertyId: cafeId })).toEqual(['Flat 10', 'Ключ 東京']);
  expect(await labels({ tag: 'voi' })).toEqual([]);
});

test.each(KEY_SORTS)('pages by %s across office and personal keys without gaps', async (sort) => {
  const paged: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await manager.call(listKeys, { sort, limit: 1, cursor });
    paged.push(...page.items.map((key) => key.label));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(paged).toEqual(await labels({ sort }));
});

test('a forged cursor is refused', async () => {
  const cursor = Buffer.from(JSON.stringify([null, '\0', cafeId])).toString('base64url');
  expect((await manager.attempt(listKeys, { cursor })).body.code).toBe('bad_cursor');
});

test('search follows a change of address', async () => {
  await manager.call(updateProperty, { id: cafeId, address: '3 Quay Lane' });
  expect(await labels({ q: 'baker' })).toEqual([]);
  expect(await labels({ q: 'quay' })).toHaveLength(3);
});
