import { randomUUID } from 'node:crypto';
import { openShop } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { updateProfile } from '@latchway/shared/contracts/account';
import { getMe } from '@latchway/shared/contracts/auth';
import { createInvitation, withdrawInvitation } from '@latchway/shared/contracts/invitations';
import { removeStaff } from '@latchway/shared/contracts/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectAccessible, fill, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

async function followLinkSentTo(email: string) {
  const [mail] = await server.outbox(email);
  const page = await openWindow(server, /\/invitations\/[\w-]+/.exec(mail!.body)![0]);
  await tap(page, 'Sign in to accept');
  await tap(page, 'Send code');
  await fill(page, 'Six-digit code', '123456');
  return page;
}

test('new staff land in the office, and are put out of it at once on removal', async () => {
  const [manager, email] = [await server.signUp('office'), newEmail()];
  await manager.call(updateProfile, { name: '<script>alert(1)</script>' });
  await manager.call(createInvitation, { email, role: 'staff' });
  const page = await followLinkSentTo(email);
  await see(page, 'Accept invitation');
  await see(page, '<script>alert(1)</script> invites you');
  await fill(page, 'Name', 'Sam Carter');
  await screenshot(page, 'invitation-phone');
  await expectAccessible(page);
  await tap(page, 'Accept invitation');
  await page.waitForURL('**/home');

  const { user } = await server.signIn(email);
  expect(user).toMatchObject({ name: 'Sam Carter', roles: ['staff'], orgId: manager.user.orgId });
  await manager.call(removeStaff, { id: user.id });
  await see(page, 'What’s your email?');
});

test('a partner lands at the counter, and support in its console', async () => {
  const { admin, storeId } = await openShop(server);
  for (const [role, route] of [
    ['partner', '/counter'],
    ['support', '/support-console'],
  ] as const) {
    const { email } = await admin.call(createInvitation, { email: newEmail(), role, storeId });
    await (await followLinkSentTo(email)).waitForURL(server.url + route);
  }
});

test('an existing host is asked on Home, and a withdrawn link says so', async () => {
  const [manager, host] = [await server.signUp('office'), await server.signUp('host')];
  const invite = () => manager.call(createInvitation, { email: host.user.email, role: 'manager' });
  const page = await openWindow(server, '/home', { as: host, size: 'desk' });
  const first = await invite();
  await tap(page, 'View invitation');
  await see(page, 'as a manager');
  await screenshot(page, 'invitation-desk');
  await manager.call(withdrawInvitation, first);
  await page.reload();
  await see(page, 'no longer valid');

  await page.goto(`/invitations/${(await invite()).id}`);
  await tap(page, 'Accept invitation');
  await page.waitForURL('**/home');
  expect((await host.call(getMe)).roles).toEqual(['host', 'manager']);
});
