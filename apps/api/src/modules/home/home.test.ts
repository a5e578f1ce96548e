import { moveKeys } from '@latchway/shared/contracts/fobs';
import { getHome, getKeyCounts } from '@latchway/shared/contracts/home';
import { createKey, deleteKey, listKeys } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const NONE = { in_office: 0, out: 0, in_store: 0, reserved: 0, lost: 0, overdue: 0 };

test('acceptance 1: a new user’s first key appears under In office', async () => {
  const host = await server.signUp();
  expect(await host.call(getHome)).toEqual({
    counts: NONE,
    hasProperties: false,
    keys: [],
    events: [],
  });

  const property = await host.call(createProperty, {
    name: 'Garden flat',
    address: '12 Baker Street, London',
  });
  expect((await host.call(getHome)).hasProperties).toBe(true);
  await host.call(createKey, { label: 'Front door', propertyId: property.id });

  expect(await host.call(getHome)).toMatchObject({
    counts: { ...NONE, in_office: 1 },
    keys: [{ label: 'Front door', status: 'in_office', propertyName: 'Garden flat' }],
  });
});

test('the counts stay right through simultaneous adding, moving and deleting', async () => {
  const manager = await server.signUp('office');
  const { id: propertyId } = await manager.call(createProperty, { name: 'Block', address: '' });
  const keys = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      manager.call(createKey, { label: `Flat ${index}`, propertyId }),
    ),
  );
  const ids = keys.map((key) => key.id);
  await Promise.all([
    ...ids.slice(0, 10).map((id) => manager.call(moveKeys, { keyIds: [id], intent: 'out' })),
    manager.call(moveKeys, { keyIds: ids.slice(10, 18), intent: 'out' }),
    ...ids.slice(25).map((id) => manager.call(deleteKey, { id })),
  ]);
  await manager.call(moveKeys, { keyIds: ids.slice(15, 20), intent: 'in' });
  expect(await manager.call(getKeyCounts)).toEqual({ ...NONE, in_office: 10, out: 15 });
  expect((await manager.call(listKeys, { status: 'out' })).items).toHaveLength(15);

  server.clock.advance(2 * DAY);
  const home = await manager.call(getHome);
  expect(home.counts.overdue).toBe(15);
  expect([home.keys.length, home.events.length]).toEqual([8, 8]);
});
