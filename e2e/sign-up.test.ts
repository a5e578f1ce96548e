import { randomUUID } from 'node:crypto';
import { addKey } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { listBookings } from '@latchway/shared/contracts/bookings';
import { enrolFob, toggleKey } from '@latchway/shared/contracts/fobs';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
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
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;
const codesTo = async (email: string) =>
  (await server.outbox(email)).map(({ body }) => /\b\d{6}\b/.exec(body)![0]);

async function askForCode(page: Page, email: string) {
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
}

test('from the welcome screen to a drop-off code takes at most 15 taps', async () => {
  const email = newEmail();
  const page = await openWindow(server, '/');
  await see(page, 'No password, card or set-up fee');
  // The page counts for itself, and a field that needs a tap before typing gets one.
  await page.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );
  const type = async (label: string, text: string) => {
    const field = page.getByRole('textbox', { name: label, exact: true });
    if (!(await field.evaluate((input) => input === document.activeElement))) await field.click();
    await page.keyboard.insertText(text);
  };

  await tap(page, 'Sign up or sign in');
  await type('Email', email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
  await type('Six-digit code', `Your code is ${(await codesTo(email))[0]}.`);
  await tap(page, 'Host');
  await type('Your name', 'Jo Smith');
  await tap(page, 'Continue');
  await see(page, '0 of 3 done');
  await screenshot(page, 'first-home-phone');
  await tap(page, 'Enter an address');
  await type('Name', 'Garden flat');
  await type('Address', '12 Camden High Street, London, UK');
  await tap(page, 'Save property');
  await type('Label', 'Front door');
  await tap(page, /^Store at a shop/);
  await tap(page, 'Reserve at Night Owl Grocery London');
  await see(page, 'Choose a plan');
  await tap(page, 'Continue');
  await tap(page, /^Pay /);

  const dropCode = await page.getByTestId('ticket-code').innerText();
  expect((await (await server.signIn(email)).call(listBookings)).items).toMatchObject([
    { dropCode },
  ]);
  expect(await page.evaluate('window.taps')).toBeLessThanOrEqual(15);
});

test.each([
  ['phone', 'light'],
  ['desk', 'light'],
  ['phone', 'dark'],
] as const)('the sign-up screens pass axe: %s, %s', async (size, colorScheme) => {
  const page = await openWindow(server, '/', { size, colorScheme });
  const check = async (text: string, name: string) => {
    await see(page, text);
    await screenshot(page, `${name}-${size}-${colorScheme}`);
    await expectAccessible(page);
  };
  await check('Hand over keys', 'welcome');
  await tap(page, 'Sign up or sign in');
  await tap(page, 'Send code');
  await see(page, 'Fill this in');
  await check('Continue with Sample Rentals', 'sign-in');
  await askForCode(page, newEmail());
  await fill(page, 'Six-digit code', '000000');
  await check('That code is wrong or has expired', 'code');
  await fill(page, 'Six-digit code', '123456');
  await check('How will you use Latchway?', 'mode');
  await tap(page, 'Continue');
  await check('Getting started', 'checklist');
});

test('an office signs up by keyboard, under the names that it gives', async () => {
  const page = await openWindow(server, '/sign-in', { size: 'desk' });
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await askForCode(page, newEmail());
  await page.keyboard.type('123456');
  await page.getByRole('radio', { name: 'Host' }).focus();
  await press('ArrowDown', 'Space');
  await fill(page, 'Your name', 'Jo Smith');
  await fill(page, 'Office name (optional)', 'Smith Lettings');
  await tap(page, 'Continue');
  await see(page, 'Getting started');

  await page.goto('/office');
  await see(page, 'Jo Smith');
  expect(await page.getByRole('textbox', { name: 'Office name' }).inputValue()).toBe(
    'Smith Lettings',
  );
  await press('Tab', 'Enter');
  expect(await page.locator('h1:focus').innerText()).toBe('Office settings');
});

test('stores and prices can be browsed before signing up', async () => {
  const page = await openWindow(server, '/', {
    geolocation: { latitude: 51.51, longitude: -0.12 },
  });
  await tap(page, 'Browse stores and prices');
  await see(page, 'Night Owl Grocery London');
  await see(page, /£[\d.]+ a week/);
  await tap(page, 'Reserve at Night Owl Grocery London');
  await see(page, 'What’s your email?');
});

test('a new code can be asked for after a wait', async () => {
  const email = newEmail();
  const page = await openWindow(server, '/sign-in');
  await askForCode(page, email);
  await see(page, /^New code in/);
  await see(page, '123456 always works');
  expect(await page.getByRole('button', { name: 'Send a new code' }).count()).toBe(0);
  await page.clock.setSystemTime(Date.now() + 31_000);
  await tap(page, 'Send a new code');
  await see(page, 'New code sent');
  const codes = await codesTo(email);
  expect(codes).toHaveLength(2);
  await fill(page, 'Six-digit code', codes[0]!);
  await see(page, 'How will you use Latchway?');
});

test('an answer lost on the way is retried without doing anything twice', async () => {
  const email = newEmail();
  const page = await openWindow(server, '/sign-in');
  const loseNextAnswer = (path: string) =>
    page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await loseNextAnswer('**/otp/request');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await see(page, 'No connection – try again');
  await askForCode(page, email);
  const codes = await codesTo(email);
  expect(codes).toHaveLength(1);

  await loseNextAnswer('**/otp/verify');
  await fill(page, 'Six-digit code', codes[0]!);
  await tap(page, 'Try again');
  await see(page, 'How will you use Latchway?');
  expect(
    await server.sql('select from sessions join users on users.id = user_id where email = $1', [
      email,
    ]),
  ).toHaveLength(1);
});

test('a link into the app is followed after signing in, but never out of it', async () => {
  for (const [start, end] of [
    ['/account/devices', '/account/devices'],
    ['/sign-in?next=//elsewhere.invalid', '/home'],
  ] as const) {
    const page = await openWindow(server, start);
    await askForCode(page, 'host@example.com');
    await fill(page, 'Six-digit code', '123456');
    await page.waitForURL(server.url + end);
  }
});

test('an office’s checklist survives closing the app, and ends with the first tap', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/home', { as: manager });
  await see(page, 'Upload a spreadsheet');
  const { id } = await addKey(manager);
  await see(page, 'Enrol a first fob');
  await manager.call(enrolFob, { id, fobUid: '04A1B2C3D4E5F6' });

  const reopened = await openWindow(server, '/home', { as: manager, size: 'desk' });
  await see(reopened, '2 of 3 done');
  await screenshot(reopened, 'checklist-office-desk');
  await manager.call(toggleKey, { id });
  await seeNo(reopened, 'Getting started');

  await tap(reopened, 'Keys');
  const table = reopened.getByRole('table');
  await table.getByRole('columnheader', { name: 'Status' }).waitFor();
  await table.getByRole('row').nth(1).getByRole('cell', { name: 'Out', exact: true }).waitFor();
  await expectAccessible(reopened);
});
