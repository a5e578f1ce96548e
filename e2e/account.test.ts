import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addKey, openShop, reserve, storeKeys } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { getMe } from '@latchway/shared/contracts/auth';
import { cancelBooking } from '@latchway/shared/contracts/bookings';
import { countUnreadNotices, getNoticePreferences } from '@latchway/shared/contracts/notices';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectAccessible, fill, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('the profile, email address and mode are changed from Account', async () => {
  const [host, email] = [await server.signUp(), `${randomUUID().slice(0, 8)}@example.org`];
  const page = await openWindow(server, '/account', { as: host });
  await see(page, 'GeoNames');
  await screenshot(page, 'account-phone');
  await expectAccessible(page);

  await tap(page, /^Profile/);
  await fill(page, 'Name', 'Ana Silva');
  await fill(page, 'Phone (optional)', '555');
  await tap(page, 'Save');
  await see(page, 'Enter a valid phone number');
  await screenshot(page, 'profile-phone');
  await fill(page, 'Phone (optional)', '+1 202 555 0123');
  await tap(page, 'Save');

  await tap(page, /^Email address/);
  await fill(page, 'New email', email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
  await fill(page, 'Six-digit code', /\b\d{6}\b/.exec((await server.outbox(email))[0]!.body)![0]);

  await tap(page, /^Mode/);
  await tap(page, 'Both');
  await tap(page, 'Save');
  await see(page, 'Mode changed');
  expect(await host.call(getMe)).toMatchObject({
    name: 'Ana Silva',
    phone: '+12025550123',
    email,
    roles: ['host', 'manager'],
  });
});

test('the language follows the device until one is chosen', async () => {
  const host = await server.signUp();
  const page = await openWindow(server, '/account', { as: host, locale: 'de-DE' });
  await see(page, 'Angemeldete Geräte');
  await screenshot(page, 'account-german-phone');
  await tap(page, /^Sprache/);
  await tap(page, 'Français');
  await see(page, 'Langue');
  await page.reload();
  await see(page, 'Langue');
  expect(await page.locator('html').getAttribute('lang')).toBe('fr');
  expect((await host.call(getMe)).language).toBe('fr');
});

test('a notice arrives live, is listed, and its topic can be switched off', async () => {
  const host = await server.signUp();
  const page = await openWindow(server, '/home', { as: host });
  await see(page, 'Getting started');
  await storeKeys(host, await openShop(server));
  await tap(page, 'Notices, 1 new');
  await expect.poll(() => host.call(countUnreadNotices)).toEqual({ count: 0 });
  await see(page, /^New$/);
  await screenshot(page, 'notices-phone');

  await page.goto('/account/notices');
  await tap(page.getByRole('group', { name: 'Drop-offs' }), 'By email');
  await expect
    .poll(async () => (await host.call(getNoticePreferences)).topics[0])
    .toEqual({ topic: 'dropOffs', push: true, email: false });
  await screenshot(page, 'notice-preferences-phone');
  await expectAccessible(page);
});

test('another device is signed out from this one, and returns to Sign-in', async () => {
  const host = await server.signUp();
  const other = await openWindow(server, '/home', { as: await server.signIn(host.user.email) });
  const page = await openWindow(server, '/account/devices', { as: host });
  await see(page, 'This device');
  await screenshot(page, 'devices-phone');
  await tap(page, 'Sign out Unknown device');
  await see(other, 'What’s your email?');
});

test('the last known data shows without a connection, and signing out clears it', async () => {
  const host = await server.signUp();
  await addKey(host, 'Cellar padlock');
  const page = await openWindow(server, '/home', { as: host, size: 'desk' });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.waitForFunction(() =>
    localStorage.getItem('latchway.cache')?.includes('Cellar padlock'),
  );
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await see(page, 'Offline.');
  await see(page, 'Cellar padlock');

  await page.unroute('**/v1/**');
  await tap(page, 'Account');
  await see(page, 'GeoNames');
  await screenshot(page, 'account-desk');
  await tap(page, 'Sign out');
  await see(page, 'Hand over keys');
  await expect.poll(stored).not.toMatch(/Cellar padlock|lws_|example\.org/);
  expect((await host.attempt(getMe)).status).toBe(401);
});

test('data is exported, and the account deleted once nothing blocks it', async () => {
  const host = await server.signUp();
  const { id } = await reserve(host, await openShop(server));
  const page = await openWindow(server, '/account/delete', { as: host });
  await see(page, 'You have a live booking');
  await screenshot(page, 'delete-phone');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^Export my data/),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).records.bookings).toMatchObject([
    { id },
  ]);

  await host.call(cancelBooking, { id });
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await see(page, 'Hand over keys');
  expect(await server.sql('select from users where id = $1', [host.user.id])).toEqual([]);
});
