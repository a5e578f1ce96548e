import { addCode, openShop, storeKeys } from '@latchway/api/test/bookings';
import { guessWrong } from '@latchway/api/test/counter';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { releaseKeys } from '@latchway/shared/contracts/counter';
import { afterAll, beforeAll, expect, it } from 'vitest';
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

it('answers a host in the app', async () => {
  const host = await openWindow(server, '/support', { as: await server.signUp() });
  await see(host, '+12025550123');
  await fill(host, 'Your message', 'Can I move my keys to another store?');
  await tap(host, 'Send message');

  const agent = await openWindow(server, '/support-console', {
    as: await server.signIn('support@example.com'),
  });
  await tap(agent, /Can I move my keys/);
  await fill(agent, 'Reply', 'Yes. Take them back, then reserve again.');
  await tap(agent, 'Send reply');
  await see(host, 'Latchway support ·');
  await screenshot(host, 'support-phone');
  await screenshot(agent, 'support-console-phone');
  await expectAccessible(host);
});

it('helps a guest who writes from their pass, as the owner has allowed', async () => {
  const [owner, shop] = await Promise.all([server.signUp(), openShop(server)]);
  const validFrom = server.clock.after(86_400_000).toISOString();
  const { passUrl, code } = await addCode(owner, await storeKeys(owner, shop), {
    validFrom,
    recipientEmail: 'ana@example.org',
  });
  await guessWrong(server, shop, 5);
  const host = await openWindow(server, '/support', { as: owner, size: 'desk' });
  await tap(host, /Support may let my collectors in/);
  await host.getByRole('switch', { checked: true }).waitFor();
  await screenshot(host, 'support-desk');

  const guest = await openWindow(server, passUrl, { javaScriptEnabled: false });
  await guest.getByText('Write to support').click();
  await guest.getByLabel('Your message').fill('My flight landed early');
  await tap(guest, 'Send message');
  await see(guest, 'The reply will appear here');

  const agent = await openWindow(server, '/support-console', {
    as: await server.signIn('support@example.com'),
    size: 'desk',
  });
  await tap(agent, /My flight landed early/);
  await fill(agent, 'Reply', 'One moment, we are letting you in.');
  await screenshot(agent, 'support-inbox-desk');
  await tap(agent, 'Send reply');
  await see(agent, 'Latchway support ·');
  await tap(agent, 'Look up the booking');
  await see(agent, 'Refused now: too early');
  await screenshot(agent, 'support-look-up-desk');
  await expectAccessible(agent);
  expect(await agent.locator('body').innerText()).not.toContain(code);

  for (const act of ['Lift the lock', 'Let them in']) {
    await tap(agent, act);
    await fill(agent, 'Reason', 'Guest landed early');
    await tap(agent, 'Confirm');
    await seeNo(agent, act);
  }
  await tap(guest, 'Check again');
  await see(guest, 'One moment, we are letting you in.');
  await screenshot(guest, 'pass-help-phone');
  await shop.partner.call(releaseKeys, { storeId: shop.storeId, code });
  await host.goto('/activity');
  await see(host, 'Let Ana Guest in on your behalf: Guest landed early');

  const admin = await openWindow(server, '/admin/support-log', {
    as: await server.signIn('admin@example.com'),
    size: 'desk',
  });
  await see(admin, 'Let someone in');
  await see(admin, 'Guest landed early');
  await screenshot(admin, 'support-log-desk');
});
