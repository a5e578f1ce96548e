import { addCode, openShop, reserve, storeKeys } from '@latchway/api/test/bookings';
import { guessWrong, wrongCode } from '@latchway/api/test/counter';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { getBooking } from '@latchway/shared/contracts/bookings';
import { releaseKeys } from '@latchway/shared/contracts/counter';
import { updateKey } from '@latchway/shared/contracts/keys';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { cameraFacing, keyIn, serve } from './support/counter.ts';
import { expectAccessible, openWindow, screenshot, see, seeNo, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const newcomers = () => Promise.all([server.signUp(), openShop(server)]);

it('takes a drop-off, then releases a single-use code only once (acceptance 4 and 5)', async () => {
  const [host, shop] = await newcomers();
  const booking = await reserve(host, shop, 'single');
  await host.call(updateKey, { id: booking.keyId, description: 'Two brass keys, red ring' });
  const counter = await openWindow(server, '/counter', { as: shop.partner });
  await keyIn(counter, booking.dropCode.slice(0, 3));
  await screenshot(counter, 'counter-phone');
  await expectAccessible(counter);
  await serve(counter, booking.dropCode.slice(3), 'Accept drop-off');
  expect((await host.call(getBooking, { id: booking.id })).status).toBe('stored');
  const notices = (await server.outbox(host.user.email)).filter(({ body }) =>
    body.includes('Lantern Stores'),
  );
  expect(notices.map(({ channel }) => channel)).toEqual(expect.arrayContaining(['push', 'email']));

  const { code } = await addCode(host, booking);
  await keyIn(counter, code);
  await see(counter, 'Ana Guest');
  await see(counter, 'Slot 1');
  await screenshot(counter, 'counter-release-phone');
  await expectAccessible(counter);
  await tap(counter, 'Confirm');
  await see(counter, 'Keys released');
  await screenshot(counter, 'counter-done-phone');
  await tap(counter, 'Next customer');
  await keyIn(counter, code);
  await see(counter, 'This code has already been used');
  expect(await counter.content()).not.toContain('Mews');
});

it('refuses at 13:30 with "Valid from 14:00", until the host lets the guest in (acceptance 6)', async () => {
  server.clock.set('2027-03-28T13:30+01:00');
  const [host, shop] = await newcomers();
  const { code } = await addCode(host, await storeKeys(host, shop), {
    dailyEarliest: '14:00',
    recipientPhone: '+12025550177',
  });
  const home = await openWindow(server, '/home', { as: host, timezoneId: 'Australia/Sydney' });
  const counter = await openWindow(server, '/counter', { as: shop.partner });
  await keyIn(counter, code);
  await see(counter, 'Valid from 14:00');
  await screenshot(counter, 'counter-refused-phone');
  await expectAccessible(counter);

  await see(home, 'They came before their code starts');
  await see(home, 'Let them in');
  await screenshot(home, 'refused-guest-phone');
  await tap(home, 'Let them in');
  await see(home, 'Ana Guest can collect now');
  await tap(counter, 'Check the code again');
  await tap(counter, 'Confirm');
  await see(counter, 'Keys released');
  await seeNo(home, 'Ana Guest can collect now');
});

it('scans a guest’s pass while typing is locked, with a decoder from this server', async () => {
  const [host, shop] = await newcomers();
  const { passUrl } = await addCode(host, await storeKeys(host, shop));
  const browserArgs = await cameraFacing(await openWindow(server, passUrl));
  const counter = await openWindow(server, '/counter', { as: shop.partner, browserArgs });
  await keyIn(counter, await wrongCode(server, shop));
  await see(counter, 'No such code at this store. Tries left: 4.');
  await guessWrong(server, shop, 4);
  await counter.reload();
  await see(counter, /Typing is locked until \d\d:\d\d/);

  // Holding the decoder back keeps the scanner open for a look at it.
  let letDecoderThrough!: () => void;
  const lookedAt = new Promise<void>((resolve) => (letDecoderThrough = resolve));
  await counter.route('**/*.wasm', (route) => lookedAt.then(() => route.continue()));
  await tap(counter, 'Scan a QR code');
  await tap(counter, 'Turn the torch on');
  await screenshot(counter, 'counter-scanner-phone');
  await expectAccessible(counter);
  letDecoderThrough();
  await see(counter, 'Release keys');
  await tap(counter, 'Confirm');
  await see(counter, 'Keys released');
});

it.each(['phone', 'desk'] as const)(
  'lists the drawer and takes a return by slot (%s)',
  async (size) => {
    const [host, shop] = await newcomers();
    const booking = await storeKeys(host, shop);
    await host.call(updateKey, { id: booking.keyId, description: 'Two brass keys, red ring' });
    await shop.partner.call(releaseKeys, {
      storeId: shop.storeId,
      code: (await addCode(host, booking)).code,
    });
    await storeKeys(host, shop);
    const counter = await openWindow(server, '/counter', { as: shop.partner, size });
    if (size === 'phone') await tap(counter, 'Drawer');
    await see(counter, 'In drawer');
    await reserve(host, shop);
    await see(counter, 'Expected');
    await screenshot(counter, `drawer-${size}`);
    await expectAccessible(counter);

    await tap(counter, 'Take back slot 1');
    await tap(counter, 'Confirm');
    await see(counter, 'Put the keys back in slot 1');
    expect((await host.call(getBooking, { id: booking.id })).status).toBe('stored');
  },
);

it('takes a desk’s keyboard, and keeps the code through a lost connection', async () => {
  const [host, shop] = await newcomers();
  const { dropCode } = await reserve(host, shop);
  const counter = await openWindow(server, '/counter', { as: shop.partner, size: 'desk' });
  await see(counter, 'Expected');
  await counter.route('**/partner/lookup', (route) => route.abort(), { times: 1 });
  await counter.keyboard.type(dropCode);
  await see(counter, 'No connection – try again');
  await tap(counter, 'Try again');
  await see(counter, 'Accept drop-off');
});

it('still releases one-time keys when the page reloads before Confirm is answered', async () => {
  const [host, shop] = await newcomers();
  const booking = await storeKeys(host, shop, 'single');
  const { code } = await addCode(host, booking);
  const counter = await openWindow(server, '/counter', { as: shop.partner });
  await keyIn(counter, code);
  await counter.route('**/partner/release', (route) => route.fetch(), { times: 1 });
  await tap(counter, 'Confirm');
  await expect
    .poll(async () => (await host.call(getBooking, { id: booking.id })).status)
    .toBe('collected');

  const otherTab = await counter.context().newPage();
  await otherTab.goto('/counter');
  await see(otherTab, 'Enter code');
  await counter.reload();
  await keyIn(counter, code);
  await see(counter, 'Release keys');
  await screenshot(counter, 'counter-unanswered-phone');
  await tap(counter, 'Confirm');
  await see(counter, 'Keys released');

  await keyIn(otherTab, code);
  await see(otherTab, 'This code has already been used');
});
