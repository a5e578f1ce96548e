import { createKey, deleteKey } from '@latchway/shared/contracts/keys';
import {
  createProperty,
  deleteProperty,
  getProperty,
  listProperties,
  updateProperty,
} from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('an address is located, and a pin stays until the address changes', async () => {
  const host = await server.signUp();
  const { id, ...made } = await host.call(createProperty, {
    name: 'Loft',
    address: 'Lisbon, Portugal',
  });
  expect(made).toMatchObject({ timezone: 'Europe/Lisbon', orgId: null });
  expect(made.lat).toBeCloseTo(38.7, 0);

  await host.call(updateProperty, { id, lat: 38.71, lng: -9.14 });
  expect(
    await host.call(updateProperty, { id, name: 'Attic', address: 'Lisbon, Portugal' }),
  ).toMatchObject({ name: 'Attic', lat: 38.71, precision: 'exact' });
  expect(await host.call(updateProperty, { id, address: 'Tokyo, Japan' })).toMatchObject({
    timezone: 'Asia/Tokyo',
  });
  expect(await host.call(updateProperty, { id, address: 'zzqx vvkj' })).toMatchObject({
    lat: null,
    timezone: null,
  });
  expect((await host.attempt(updateProperty, { id, lat: 1 })).status).toBe(400);
});

test('properties page by name and are found by name or address', async () => {
  const host = await server.signUp();
  for (const name of ['Cottage', 'Annexe', 'Barn']) {
    await host.call(createProperty, { name, address: `${name.length} Église Lane` });
  }
  const first = await host.call(listProperties, { limit: 2 });
  const rest = await host.call(listProperties, { cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual([
    'Annexe',
    'Barn',
    'Cottage',
  ]);
  expect((await host.call(listProperties, { q: '4 eglise' })).items).toMatchObject([
    { name: 'Barn' },
  ]);
});

test('a property can be deleted only once it has no keys, and only by its owner', async () => {
  const host = await server.signUp();
  const { id } = await host.call(createProperty, { name: 'Barn', address: '' });
  const key = await host.call(createKey, { label: 'Padlock', propertyId: id });
  expect((await host.call(getProperty, { id })).keyCount).toBe(1);
  expect((await host.attempt(deleteProperty, { id })).body.code).toBe('property_has_keys');

  await host.call(deleteKey, { id: key.id });
  expect((await (await server.signUp()).attempt(deleteProperty, { id })).status).toBe(404);
  await host.call(deleteProperty, { id });
  expect((await host.call(listProperties, {})).items).toEqual([]);
});
