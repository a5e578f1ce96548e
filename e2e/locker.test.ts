import { addCode, openShop, reserve } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { getBooking } from '@latchway/shared/contracts/bookings';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { codeOnPass, keyIn } from './support/counter.ts';
import {
  expectAccessible,
  fill,
  openWindow,
  screenshot,
  see,
  seeNo,
  tap,
} from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

it('sets up a locker, uses it from drop-off to return, and revokes it', async () => {
  const [host, store] = await Promise.all([
    server.signUp(),
    openShop(server, { kind: 'locker', name: 'Quay Lockers' }),
  ]);
  const admin = await openWindow(server, `/admin/stores/${store.storeId}`, {
    as: store.admin,
    size: 'desk',
  });
  await tap(admin, 'Add a screen');
  await fill(admin, 'Name', 'Front panel');
  await tap(admin, 'Make credential');
  const credential = await admin.getByTestId('locker-credential').innerText();
  await screenshot(admin, 'locker-credential-desk');
  await tap(admin, 'Done');
  await admin.reload();
  await see(admin, 'Front panel');
  expect(await admin.content()).not.toContain(credential);

  const locker = await openWindow(server, '/locker');
  await locker.clock.install();
  await locker.reload();
  await fill(locker, 'Device credential', 'lwl_wrong');
  await tap(locker, 'Connect');
  await see(locker, 'That credential isn’t valid');
  await screenshot(locker, 'locker-pairing-phone');
  await fill(locker, 'Device credential', credential);
  await tap(locker, 'Connect');
  await see(locker, 'Quay Lockers');
  await expectAccessible(locker);

  const visit = async (code: string, outcome: string) => {
    await keyIn(locker, code);
    await tap(locker, 'Confirm');
    await see(locker, outcome);
    await see(locker, 'Compartment 1');
  };
  const booking = await reserve(host, store);
  await visit(booking.dropCode, 'Drop-off recorded');
  await tap(locker, 'Finish');

  const guest = await openWindow(server, (await addCode(host, booking)).passUrl);
  await visit(await codeOnPass(guest), 'The keys are yours');
  await screenshot(locker, 'locker-phone');
  expect(await locker.content()).not.toMatch(/Ana Guest|Drawer/);
  await locker.clock.fastForward(31_000);
  await seeNo(locker, 'Compartment 1');

  await Promise.all([guest.reload(), locker.reload()]);
  await visit(await codeOnPass(guest), 'Return recorded');
  expect((await host.call(getBooking, { id: booking.id })).status).toBe('stored');

  await tap(admin, 'Revoke Front panel');
  await tap(admin, 'Revoke');
  await see(admin, 'No screen is connected');
  await locker.reload();
  await see(locker, 'This screen is out of service');
});
