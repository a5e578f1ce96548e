import { randomUUID } from 'node:crypto';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { listPlatformLinks } from '@latchway/shared/contracts/platform-login';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectAccessible, fill, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

async function openPlatform(page: Page, button = 'Continue with Sample Rentals'): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tap(page, button)]);
  await see(popup, 'This made-up platform');
  return popup;
}

/** The app closes the pop-up, which may be before the press has reported back. */
const answerWith = (popup: Page, button: string) =>
  Promise.all([popup.waitForEvent('close'), tap(popup, button).catch(() => undefined)]);

test('a platform account signs up, through PKCE', async () => {
  const email = newEmail();
  const page = await openWindow(server, '/sign-in');
  const popup = await openPlatform(page);
  expect(popup.url()).toContain('code_challenge_method=S256');
  await screenshot(popup, 'sample-platform');
  await fill(popup, 'Email', email);
  await answerWith(popup, 'Allow');
  await see(page, 'How will you use Latchway?');
  expect((await (await server.signIn(email)).call(listPlatformLinks)).items).toMatchObject([
    { provider: 'sample' },
  ]);
});

test('a cancelled login, a closed window and an unverified email each say what happened', async () => {
  const page = await openWindow(server, '/sign-in');
  await answerWith(await openPlatform(page), 'Cancel');
  await see(page, 'was cancelled');
  await answerWith(await openPlatform(page), 'Allow with an unverified email');
  await see(page, 'hasn’t verified your email');
  await (await openPlatform(page)).close();
  await see(page, 'was cancelled');
  expect(await page.evaluate(() => localStorage.getItem('latchway.token'))).toBeNull();
});

test('an answer with the wrong state is never sent to the server', async () => {
  const page = await openWindow(server, '/sign-in');
  const exchanges: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/auth/platform') && exchanges.push(request.url()),
  );
  const popup = await openPlatform(page);
  await popup
    .locator('[name=state]')
    .evaluate((input: HTMLInputElement) => (input.value = 'another'));
  await answerWith(popup, 'Allow');
  await see(page, 'couldn’t be checked');
  expect(exchanges).toEqual([]);
});

test('a platform is linked and unlinked from Account', async () => {
  const [host, email] = [await server.signUp(), newEmail()];
  const page = await openWindow(server, '/account/platforms', { as: host });
  const popup = await openPlatform(page, 'Link Sample Rentals');
  await fill(popup, 'Email', email);
  await answerWith(popup, 'Allow');
  await see(page, `Linked · ${email}`);
  await screenshot(page, 'platforms-phone');
  await expectAccessible(page);
  await tap(page, 'Unlink Sample Rentals');
  await see(page, 'Not linked');
  expect((await host.call(listPlatformLinks)).items).toEqual([]);
});
