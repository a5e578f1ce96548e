import { getMe } from '@latchway/shared/contracts/auth';
import {
  acceptKeys,
  acceptReturnBySlot,
  listCounterStores,
  listDrawer,
  lookUpCode,
  releaseKeys,
} from '@latchway/shared/contracts/counter';
import { updateKey } from '@latchway/shared/contracts/keys';
import {
  createLockerDevice,
  listLockerDevices,
  revokeLockerDevice,
} from '@latchway/shared/contracts/lockers';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, reserve } from '../../../test/bookings.ts';
import { Client, startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function openLocker() {
  const { storeId, admin } = await openShop(server, { kind: 'locker' });
  const device = await admin.call(createLockerDevice, { storeId, name: 'Front panel' });
  return { storeId, admin, device, screen: new Client(server.url, device.token) };
}

it('takes and releases keys, naming only the compartment', async () => {
  const [host, { storeId, screen }] = await Promise.all([server.signUp(), openLocker()]);
  const booking = await reserve(host, { storeId });
  await host.call(updateKey, { id: booking.keyId, description: 'Red lanyard' });
  await screen.call(acceptKeys, { storeId, code: booking.dropCode });
  const { code } = await addCode(host, booking);
  expect(await screen.call(releaseKeys, { storeId, code })).toEqual({
    action: 'release',
    slot: 1,
    keyDescription: null,
    collectorName: null,
    slotFreed: false,
  });
});

it('can do nothing else, and nothing at another store', async () => {
  const [{ storeId, screen }, other] = await Promise.all([openLocker(), openLocker()]);
  expect((await screen.call(listCounterStores)).items.map(({ id }) => id)).toEqual([storeId]);
  expect(
    (await screen.attempt(lookUpCode, { storeId: other.storeId, code: '123456' })).body.code,
  ).toBe('not_found');
  for (const call of [listDrawer, acceptReturnBySlot, createLockerDevice, getMe]) {
    expect((await screen.attempt(call, { storeId, slot: 1, name: 'Second' })).status).toBe(403);
  }
});

it('shows its credential once, and stops when that is revoked', async () => {
  const { storeId, admin, device, screen } = await openLocker();
  await screen.call(listCounterStores);
  const { items } = await admin.call(listLockerDevices, { storeId });
  expect(items).toEqual([
    {
      id: device.id,
      storeId,
      name: 'Front panel',
      createdAt: device.createdAt,
      lastSeenAt: expect.any(String),
    },
  ]);
  expect(JSON.stringify(await server.sql('select * from locker_devices'))).not.toContain(
    device.token,
  );

  await admin.call(revokeLockerDevice, { id: device.id });
  expect((await screen.attempt(listCounterStores)).status).toBe(401);
});

it('is not for a shop', async () => {
  const { storeId, admin } = await openShop(server);
  expect((await admin.attempt(createLockerDevice, { storeId, name: 'Till' })).body.code).toBe(
    'not_a_locker',
  );
});
