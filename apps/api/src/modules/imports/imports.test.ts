import { randomBytes, randomUUID } from 'node:crypto';
import {
  checkImport,
  importKeys,
  listImports,
  undoImport,
} from '@latchway/shared/contracts/imports';
import { createKey, listKeys, revealAlarmNote, updateKey } from '@latchway/shared/contracts/keys';
import { listProperties } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { onPostgres, startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newUid = () => `04AB${randomBytes(5).toString('hex').toUpperCase()}`;
const keysOf = async (client: Client) =>
  (await client.call(listKeys, { sort: 'label', limit: 500 })).items;
const propertiesOf = async (client: Client) =>
  (await client.call(listProperties, { limit: 500 })).items;

test('acceptance 10: three valid rows and one without a label give three keys and one error', async () => {
  const manager = await server.signUp('office');
  const rows = [
    { label: '007' },
    { label: ' ', property: 'Mill House' },
    { label: 'Front door' },
    { label: '1-2' },
  ];
  expect(await manager.call(importKeys, { rows })).toMatchObject({
    created: 3,
    errors: [{ row: 2, reason: 'The label is missing' }],
  });
  expect(await keysOf(manager)).toMatchObject(
    ['1-2', '007', 'Front door'].map((label) => ({
      label,
      status: 'in_office',
      propertyName: 'Unassigned',
      orgId: manager.user.orgId,
    })),
  );
});

test('rows with one property and address share it, across imports too, located or not', async () => {
  const host = await server.signUp('host');
  const loft = { property: 'Zürich Loft', address: 'Müllerstraße 5, 8004 Zürich, Switzerland' };
  const rows = [
    { label: 'A', ...loft },
    { label: 'B', ...loft, property: 'zürich  loft' },
    { label: 'C', property: 'Zürich Loft', address: 'qqzzx' },
  ];
  expect(await host.call(importKeys, { rows })).toMatchObject({
    created: 3,
    propertiesCreated: 2,
    unlocated: 1,
  });
  expect(await host.call(importKeys, { rows: [{ label: 'D', ...loft }] })).toMatchObject({
    created: 1,
    propertiesCreated: 0,
  });
  const located = (await propertiesOf(host)).find(({ address }) => address === loft.address);
  expect(located).toMatchObject({ timezone: 'Europe/Zurich', lat: expect.closeTo(47.37, 1) });
});

test('a UID in use rejects its row only, and never names another tenant’s key', async () => {
  const [ours, theirs] = await Promise.all([server.signUp('office'), server.signUp('office')]);
  const [ourUid, theirUid, freeUid] = [newUid(), newUid(), newUid()];
  await ours.call(importKeys, { rows: [{ label: 'Our shed', fobUid: ourUid }] });
  await theirs.call(importKeys, { rows: [{ label: 'Their vault', fobUid: theirUid }] });

  const rows = [
    { label: 'A', fobUid: ourUid.toLowerCase() },
    { label: 'B', fobUid: theirUid, property: 'Never made' },
    { label: 'C', fobUid: freeUid },
    { row: 40, label: 'D', fobUid: freeUid.replace(/..(?!$)/g, '$&:') },
  ];
  const errors = [
    { row: 1, reason: 'This fob UID is already on your key “Our shed”' },
    { row: 2, reason: 'This fob UID is already in use' },
    { row: 40, reason: 'This fob UID is already on row 3' },
  ];
  expect(await ours.call(checkImport, { rows })).toMatchObject({ errors });
  expect(await ours.call(importKeys, { rows })).toMatchObject({
    created: 1,
    propertiesCreated: 0,
    errors,
  });
  expect((await propertiesOf(ours)).map(({ name }) => name)).toEqual(['Unassigned']);
});

test('a bad value rejects its row, not the call', async () => {
  const host = await server.signUp('host');
  const rows = [
    { label: 'x'.repeat(61) },
    { label: 'a\0b' },
    { label: 'A', fobUid: '4.12346E+12' },
    { label: 'B', keyCount: 'two' },
    {},
    { label: 12, address: null },
  ];
  const { created, errors } = await host.call(importKeys, { rows });
  expect(created).toBe(1);
  expect(errors.map(({ field }) => field)).toEqual([
    'label',
    'label',
    'fobUid',
    'keyCount',
    'label',
  ]);
  expect(errors[2]?.reason).toContain('Format the column as text');
  expect(await host.call(importKeys, { rows: [] })).toMatchObject({ created: 0, importId: null });
});

test('Pro fields arrive, with the alarm note encrypted', async () => {
  const manager = await server.signUp('office');
  await manager.call(importKeys, {
    rows: [
      {
        label: 'A',
        tags: 'lets; sales',
        hook: '007',
        ownerReference: 'LL-9',
        keyCount: '3',
        alarmNote: 'Code 4711',
      },
    ],
  });
  const key = (await keysOf(manager))[0]!;
  expect(key).toMatchObject({
    tags: ['lets', 'sales'],
    hook: '007',
    proFields: { ownerReference: 'LL-9', keyCount: 3, hasAlarmNote: true },
  });
  expect(
    JSON.stringify(await server.sql('select * from keys where id = $1', [key.id])),
  ).not.toContain('Code 4711');
  expect(await manager.call(revealAlarmNote, { id: key.id })).toEqual({ alarmNote: 'Code 4711' });
});

test('5,000 rows import, and one more refuses the call whole', async () => {
  const manager = await server.signUp('office');
  const rows = Array.from({ length: 5001 }, (_, index) => ({
    label: `Key ${index}`,
    property: `Flat ${index % 50}`,
    fobUid: newUid(),
  }));
  expect(await manager.attempt(importKeys, { rows })).toMatchObject({
    status: 400,
    body: { reason: expect.stringContaining('5,000') },
  });
  expect(await keysOf(manager)).toEqual([]);
  expect(await manager.call(importKeys, { rows: rows.slice(1) })).toMatchObject({
    created: 5000,
    propertiesCreated: 50,
    errors: [],
  });
});

test('confirming twice creates nothing twice, and the check knows rows it has seen', async () => {
  const both = await server.signUp('both');
  const input = { rows: [{ label: 'Front', property: 'Mill House' }] };
  const headers = { 'Idempotency-Key': randomUUID() };
  const [first, second] = await Promise.all([
    both.call(importKeys, input, headers),
    both.call(importKeys, input, headers),
  ]);
  expect(second).toEqual(first);
  expect(await keysOf(both)).toHaveLength(1);

  const rows = [
    { label: 'Front', property: 'Old Dairy' },
    { label: 'FRONT', property: 'Mill House' },
  ];
  expect((await both.call(checkImport, { rows })).existingRows).toEqual([2]);
  expect((await both.call(checkImport, { rows, personal: true })).existingRows).toEqual([]);
});

test('rows sent again are refused as keys already, unless repeats are asked for', async () => {
  const manager = await server.signUp('office');
  const garage = { label: 'Garage', property: 'Mill House' };
  await manager.call(importKeys, { rows: [garage, { label: 'Shed' }] });

  const rows = [garage, { label: '\u001b[31mShed\u001b[0m' }, garage];
  expect(await manager.call(importKeys, { rows })).toMatchObject({
    created: 1,
    errors: [1, 2].map((row) => ({ row, reason: 'You already have this key' })),
  });
  expect(await manager.call(importKeys, { rows })).toMatchObject({ created: 0, importId: null });
  expect(await manager.call(importKeys, { rows, allowRepeats: true })).toMatchObject({
    created: 3,
  });
});

test('two confirmations of one checked file, in parts, make each key once', async () => {
  const manager = await server.signUp('office');
  const garage = { label: 'Garage', property: 'Mill House' };
  await manager.call(importKeys, { rows: [garage] });
  const parts = [[garage, { label: 'Shed' }], [garage]];
  const { checkedAt } = await manager.call(checkImport, { rows: parts.flat() });

  const confirm = async () => {
    let importId = null;
    for (const rows of parts)
      ({ importId } = await manager.call(importKeys, { rows, checkedAt, importId }));
  };
  const failures = await Promise.all([confirm(), confirm()].map((run) => run.catch(String)));
  expect(failures.filter(Boolean)).toEqual([expect.stringContaining('import_overtaken')]);
  const labels = (await keysOf(manager)).map(({ label }) => label);
  expect(labels.sort()).toEqual(['Garage', 'Garage', 'Garage', 'Shed']);
});

describe('undo', () => {
  async function imported() {
    const manager = await server.signUp('office');
    const rows = [
      { label: 'A', property: 'One', fobUid: newUid(), alarmNote: '1234' },
      { label: 'B', property: 'Two' },
    ];
    const { importId } = await manager.call(importKeys, { rows, fileName: 'keys.csv' });
    return { manager, id: importId!, keys: await keysOf(manager) };
  }

  test('removes the keys, and the new properties that nothing else uses', async () => {
    const { manager, id, keys } = await imported();
    await manager.call(createKey, { label: 'Later', propertyId: keys[1]!.propertyId });
    expect((await (await server.signUp('office')).attempt(undoImport, { id })).status).toBe(404);

    expect(await manager.call(undoImport, { id })).toEqual({ removed: 2 });
    expect(await keysOf(manager)).toMatchObject([{ label: 'Later' }]);
    expect(await propertiesOf(manager)).toMatchObject([{ name: 'Two' }]);
    expect((await manager.call(listImports)).items).toMatchObject([
      { fileName: 'keys.csv', created: 2, undoneAt: expect.any(String) },
    ]);
    expect((await manager.attempt(undoImport, { id })).body.code).toBe('import_undone');
  });

  test('takes back every part of an import, and only its maker can add one', async () => {
    const { manager, id } = await imported();
    const part = { rows: [{ label: 'C', property: 'Three' }], importId: id };
    expect((await (await server.signUp('office')).attempt(importKeys, part)).status).toBe(404);
    expect(await manager.call(importKeys, part)).toMatchObject({ importId: id, created: 1 });

    expect(await manager.call(undoImport, { id })).toEqual({ removed: 3 });
    expect(await propertiesOf(manager)).toEqual([]);
    expect((await manager.attempt(importKeys, part)).body.code).toBe('import_undone');
  });

  test.each([
    ['edited', (manager: Client, id: string) => manager.call(updateKey, { id, hook: '9' })],
    ['“A” has been used', (manager: Client, id: string) => manager.call(revealAlarmNote, { id })],
  ])('is refused once a key is touched: %s', async (reason, touch) => {
    const { manager, id, keys } = await imported();
    await touch(manager, keys[0]!.id);
    await manager.call(importKeys, { rows: [{ label: 'C' }], importId: id });
    expect(await manager.attempt(undoImport, { id })).toMatchObject({
      status: 409,
      body: { reason: expect.stringContaining(reason) },
    });
    expect(await keysOf(manager)).toHaveLength(3);
  });
});

describe.runIf(onPostgres)('races', () => {
  test('imports racing for the same UIDs give each to one key', async () => {
    const offices = await Promise.all([1, 2, 3, 4].map(() => server.signUp('office')));
    const rows = Array.from({ length: 400 }, (_, index) => ({
      label: `Key ${index}`,
      property: `Flat ${index}`,
      fobUid: newUid(),
    }));
    const results = await Promise.all(
      offices.map((office, index) =>
        office.call(importKeys, { rows: index % 2 ? rows : rows.toReversed() }),
      ),
    );

    expect(results.reduce((sum, { created }) => sum + created, 0)).toBe(rows.length);
    for (const [index, { created, errors }] of results.entries()) {
      expect(created + errors.length).toBe(rows.length);
      expect(await keysOf(offices[index]!)).toHaveLength(created);
      expect(await propertiesOf(offices[index]!)).toHaveLength(created);
    }
  });

  test('one office’s simultaneous imports share a new property', async () => {
    const manager = await server.signUp('office');
    await Promise.all(
      ['A', 'B', 'C', 'D'].map((label) =>
        manager.call(importKeys, { rows: [{ label, property: 'Mill House' }] }),
      ),
    );
    expect(await propertiesOf(manager)).toHaveLength(1);
  });
});
