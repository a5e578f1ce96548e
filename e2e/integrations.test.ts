import { BODIES, type ChannelEvent } from '@latchway/api/test/channel-events';
import { feedOf } from '@latchway/api/test/feeds';
import { Client, startServer, type TestServer } from '@latchway/api/test/harness';
import { reachMocks, startMock } from '@latchway/api/test/loopback';
import { dayIn, newRental } from '@latchway/api/test/rentals';
import { getMe } from '@latchway/shared/contracts/auth';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  expectAccessible,
  fill,
  openWindow,
  screenshot,
  see,
  seeNo,
  tap,
  textOf,
} from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
  reachMocks(server.app);
});
afterAll(() => server.stop());

async function copied(page: Page, label: string): Promise<string> {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await tap(page, `Copy: ${label}`);
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read, { timeout: 30_000 }).not.toBe('');
  return read();
}

test('a channel manager’s reservation ends with the guest collecting, and the host does nothing', async () => {
  onTestFinished(() => server.clock.reset());
  const { host, partner, storeKey, stays } = await newRental(server);
  await storeKey();

  // Set up once, before any guest has booked.
  const hostPage = await openWindow(server, '/account/integrations', { as: host });
  await tap(hostPage, 'Add: Channel managers');
  await tap(hostPage, 'Smoobu');
  await see(hostPage, 'It won’t be shown again');
  await screenshot(hostPage, 'channel-setup-phone');
  const webhookUrl = await copied(hostPage, 'Webhook URL');
  await tap(hostPage, 'Done');
  await tap(hostPage, /^Smoobu/);
  await tap(hostPage, 'Link a listing');
  await fill(hostPage, 'Listing ID', '7');
  await tap(hostPage, /^Canal flat/);
  await tap(hostPage, 'Save');
  await see(hostPage, 'Disconnect');
  await see(hostPage, 'Canal flat');
  await screenshot(hostPage, 'channel-phone');
  await hostPage.goto('/stays');
  await see(hostPage, 'No upcoming stays');

  const event: ChannelEvent = {
    id: 41,
    listing: 7,
    status: 'new',
    arrival: dayIn(3),
    departure: dayIn(6),
    email: 'ana@example.org',
    minute: 1,
  };
  await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(BODIES.smoobu(event)),
  });
  await see(hostPage, 'Scheduled');
  const [stay] = await stays();
  server.clock.set(stay!.tellAt);
  await server.runJobs();
  const [mail] = await server.outbox(event.email);

  const guestPage = await openWindow(server, /http\S+\/p\/[\w-]+/.exec(mail!.body)![0]);
  await see(guestPage, 'Corner Market');
  const digits = (
    await textOf(guestPage, /^\s*\d{3}\s?\d{3}\s*$/)
      .first()
      .innerText()
  ).replace(/\D/g, '');

  server.clock.set(stay!.checkIn);
  const counterPage = await openWindow(server, '/counter', { as: partner });
  await fill(counterPage, 'Six-digit code', digits);
  await see(counterPage, 'Ana Silva');
  await tap(counterPage, 'Confirm');
  await see(counterPage, 'Keys released');
  await see(hostPage, /^Collected$/);
});

test.each(['phone', 'desk'] as const)(
  'on a %s, a host follows a calendar, confirms a stay and has its pass sent',
  async (size) => {
    const { host, propertyId, storeKey } = await newRental(server);
    await storeKey();
    const platform = await startMock();
    onTestFinished(() => platform.close());
    const page = await openWindow(server, `/properties/${propertyId}`, { as: host, size });
    await tap(page, 'Add calendar');
    await fill(page, 'Calendar link', platform.url);
    await tap(page, 'Connect');
    await see(page, 'That link doesn’t give a calendar');

    const entries = [3, 9].map((day) => ({
      uid: `b${day}`,
      summary: 'CLOSED - Not available',
      arrival: dayIn(day),
      departure: dayIn(day + 2),
    }));
    platform.respond = (response) => response.end(feedOf('booking', entries));
    await tap(page, 'Connect');
    await see(page, /^Synced/);
    await tap(page, /^Check-in times/);
    await fill(page, 'Check-in', '16:30');
    await screenshot(page, `stay-settings-${size}`);
    await tap(page, 'Save');
    await see(page, /^In 16:30/);

    await tap(page, /^Guest from Booking.com/);
    await tap(page, 'Yes, it’s a stay');
    await see(page, 'Share the pass');
    await expectAccessible(page);
    await screenshot(page, `stay-${size}`);
    await tap(page, 'Guest details');
    await fill(page, 'Name', 'Lea Brandt');
    await fill(page, 'Email', `lea-${size}@example.org`);
    await tap(page, 'Language: Not known');
    await tap(page, 'Deutsch');
    await screenshot(page, `stay-guest-${size}`);
    await tap(page, 'Send it now');
    await tap(page, 'Save');
    await see(page, 'The pass was sent');
    expect(await server.outbox(`lea-${size}@example.org`)).toMatchObject([
      { body: expect.stringContaining('Schlüssel') },
    ]);
    await tap(page, 'Close');

    platform.respond = (response) => response.writeHead(500).end();
    await tap(page, 'Sync Booking.com now');
    await see(page, 'answered with an error');
    await screenshot(page, `property-stays-${size}`);
    await page.goto('/stays');
    await see(page, 'Lea Brandt');
    await screenshot(page, `stays-${size}`);
  },
);

test.each(['phone', 'desk'] as const)(
  'on a %s, an API key is made and revoked, and a webhook is tried',
  async (size) => {
    const receiver = await startMock();
    onTestFinished(() => receiver.close());
    const page = await openWindow(server, '/account/integrations', {
      as: await server.signUp(),
      size,
    });
    await tap(page, 'Add: API keys');
    await fill(page, 'Name', 'Reports');
    await tap(page, 'Read-only');
    await tap(page, 'Create');
    const script = new Client(server.url, await copied(page, 'API key'));
    expect((await script.attempt(getMe)).status).toBe(200);
    await tap(page, 'Done');

    await tap(page, 'Add: Webhooks');
    await fill(page, 'Webhook URL', receiver.url);
    await tap(page, 'Create');
    await see(page, /^whsec_/);
    await screenshot(page, `webhook-secret-${size}`);
    await tap(page, 'Done');
    await tap(page, /^127\.0\.0\.1/);
    await tap(page, 'Send a test');
    await see(page, 'Delivered');
    await screenshot(page, `webhook-${size}`);
    await tap(page, 'Close');
    await expectAccessible(page);
    await screenshot(page, `integrations-${size}`);

    await tap(page, 'Revoke Reports');
    await tap(page, 'Revoke');
    await seeNo(page, 'Read-only');
    expect((await script.attempt(getMe)).status).toBe(401);
  },
);
