import {
  enrolFob,
  FOB_MAP_SHARDS,
  getFobMap,
  getTagSheet,
  removeFob,
  shardOf,
  toggleKey,
} from '@latchway/shared/contracts/fobs';
import { deleteKey } from '@latchway/shared/contracts/keys';
import { updateProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newFobUid, openCabinet } from '../../../test/cabinet.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

it('enrols, replaces and removes a fob, keeping the key’s history', async () => {
  const { manager, addKey, read, log } = await openCabinet(server);
  const { id } = await addKey('Front', { fobUid: null });
  await manager.call(enrolFob, { id, fobUid: '04:a2:24:b2:c3:5e:80', fobKind: 'branded' });
  expect(await read({ id })).toMatchObject({ fobUid: '04A224B2C35E80', fobKind: 'branded' });
  await manager.call(toggleKey, { id });
  await manager.call(enrolFob, { id, fobUid: newFobUid() });
  await manager.call(removeFob, { id });

  expect(await read({ id })).toMatchObject({ fobUid: null, fobKind: null, status: 'out' });
  expect((await log({ id })).map(({ type }) => type)).toEqual([
    'fob_enrolled',
    'out',
    'fob_removed',
    'fob_enrolled',
    'fob_removed',
  ]);
  expect((await addKey('Back', { fobUid: '04A224B2C35E80' })).fobUid).toBe('04A224B2C35E80');
});

it('names the key that has a fob only to its own office', async () => {
  const [ours, theirs] = await Promise.all([openCabinet(server), openCabinet(server)]);
  const fobUid = (await ours.addKey('Vault')).fobUid!;
  const enrol = async ({ manager, addKey }: typeof ours) =>
    (await manager.attempt(enrolFob, { id: (await addKey('Spare')).id, fobUid })).body;

  expect(await enrol(ours)).toMatchObject({
    code: 'fob_in_use',
    reason: expect.stringContaining('Vault'),
  });
  const answer = await enrol(theirs);
  expect(answer.code).toBe('fob_in_use');
  expect(JSON.stringify(answer)).not.toContain('Vault');
});

it('sends only the changed shards of the fob map, with no alarm note', async () => {
  const { manager, addKey, propertyId } = await openCabinet(server);
  const versions = Array<string>(FOB_MAP_SHARDS).fill('');
  async function sync() {
    const { shards } = await manager.call(getFobMap, { versions: versions.join('.') });
    for (const { index, version } of shards) versions[index] = version;
    return shards;
  }
  const { id } = await addKey('Front', { proFields: { alarmNote: 'Code 4321#' } });

  const first = await sync();
  expect(first).toMatchObject([{ index: shardOf(id), keys: [{ id, status: 'in_office' }] }]);
  expect(JSON.stringify(first)).not.toMatch(/alarm|4321#/i);
  expect(await sync()).toEqual([]);

  await manager.call(toggleKey, { id });
  expect(await sync()).toMatchObject([{ keys: [{ holderName: 'Maya' }] }]);
  await manager.call(updateProperty, { id: propertyId, name: 'Mill Court' });
  expect(await sync()).toMatchObject([{ keys: [{ propertyName: 'Mill Court' }] }]);
  await manager.call(deleteKey, { id });
  expect(await sync()).toMatchObject([{ index: shardOf(id), keys: [] }]);
  expect(await sync()).toEqual([]);
});

it('prints tags with the label as text and without the property', async () => {
  const { manager, addKey } = await openCabinet(server);
  const { id } = await addKey('<b>Front</b>', { hook: 'A7' });
  const { html } = await manager.call(getTagSheet, { keyIds: id });
  expect(html).toMatch(/<svg.*A7.*&lt;b&gt;Front/s);
  expect(html).not.toContain('Mill');
  expect((await (await server.signUp()).attempt(getTagSheet, { keyIds: id })).status).toBe(404);
});
