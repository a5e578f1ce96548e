import { addKey, openShop } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { listEvents } from '@latchway/shared/contracts/events';
import { getKey } from '@latchway/shared/contracts/keys';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { codeOnPass, serve } from './support/counter.ts';
import { fill, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const codeOnTicket = (page: Page) => page.getByTestId('ticket-code').last().innerText();

/** Sends a new code by SMS, and gives the link in the message that arrives. */
async function share(host: Page, name: string, phone: string, use: string): Promise<string> {
  await tap(host, 'Add a collection code');
  await fill(host, 'Name', name);
  await fill(host, 'Mobile number', phone);
  await tap(host, use);
  await tap(host, 'Create and send');
  await see(host, `${use} code`);
  await tap(host, 'Close');
  const [sms] = await server.outbox(phone);
  return /http\S+\/p\/[\w-]+/.exec(sms!.body)![0];
}

it('follows a whole stay in the host’s, the shop’s and the guest’s windows', async () => {
  const [owner, shop] = await Promise.all([
    server.signUp(),
    openShop(server, { lat: 51.5, lng: -0.12 }),
  ]);
  const key = await addKey(owner);
  const host = await openWindow(server, `/stores?keyId=${key.id}`, { as: owner });
  const counter = await openWindow(server, '/counter', { as: shop.partner });

  await tap(host, 'Reserve at Lantern Stores');
  await tap(host, /Weekly unlimited/);
  await tap(host, 'Continue');
  await tap(host, /^Pay £/);
  await see(host, 'Drop-off code');
  await serve(counter, await codeOnTicket(host), 'Accept drop-off');
  await see(host, 'ready to collect');

  const guest = await openWindow(
    server,
    await share(host, 'Ana Guest', '+12025550181', 'Single-use'),
  );
  await see(guest, 'The keys are at the store');
  await screenshot(guest, 'pass-phone');
  await serve(counter, await codeOnPass(guest), 'Release keys');
  await see(host, 'Ana Guest has the keys');
  await tap(guest, 'Check again');
  await see(guest, 'You have the keys');
  await screenshot(guest, 'pass-return-phone');
  await serve(counter, await codeOnPass(guest), 'Accept return');
  await see(host, 'ready to collect');

  await guest.goto(await share(host, 'Rui Cleaner', '+12025550182', 'Reusable'));
  const cleanersCode = await codeOnPass(guest);
  for (let visit = 0; visit < 2; visit++) {
    await serve(counter, cleanersCode, 'Release keys');
    await see(host, 'Rui Cleaner has the keys');
    await serve(counter, cleanersCode, 'Accept return');
    await see(host, 'ready to collect');
  }

  await tap(host, 'Take my keys back');
  await see(host, /^Retrieval code$/);
  await serve(counter, await codeOnTicket(host), 'Release keys to the owner');
  await see(host, 'The keys are back with you');

  const { items } = await owner.call(listEvents, { keyId: key.id });
  expect(
    items
      .map(({ type }) => type)
      .filter((type) => type !== 'code_created')
      .reverse(),
  ).toEqual([
    ...['reserve', 'drop_off', 'collect', 'return'],
    ...['collect', 'return', 'collect', 'return', 'retrieve'],
  ]);
  expect((await owner.call(getKey, { id: key.id })).status).not.toBe('in_store');
}, 480_000);
