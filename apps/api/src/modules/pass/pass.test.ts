import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { cancelBooking, confirmKeysBack, getBooking } from '@latchway/shared/contracts/bookings';
import { revokeCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { everyDay } from '@latchway/shared/contracts/hours';
import { LANGUAGES } from '@latchway/shared/contracts/vocabulary';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addCode, openShop, reserve, storeKeys, type Shop } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let host: Client;
let shop: Shop;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set('2027-06-01T10:00Z');
  [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
});
afterAll(() => server.stop());

const read = async (url: string, headers = {}) => (await fetch(url, { headers })).text();
const enter = (call: typeof releaseKeys, code: string) =>
  shop.partner.call(call, { storeId: shop.storeId, code });

it('gives a collector what they need and nothing of the property', async () => {
  const { code, passUrl } = await addCode(host, await storeKeys(host, shop), {
    validTo: '2027-06-04T11:00',
  });
  const page = await read(passUrl);
  for (const text of [
    code,
    'The keys are at the store',
    'Lantern Stores',
    '2 Market Row',
    'Open 24 hours',
    '4 Jun, 11:00',
    'tel:+12025550123',
    '<svg',
  ]) {
    expect(page).toContain(text);
  }
  expect(page).not.toContain('Mews');
});

it('is one small request with no script, kept from indexes and caches', async () => {
  const noise = (length: number) => randomBytes(length).toString('base64').slice(0, length);
  const hours = everyDay(
    ...['01', '07', '13', '19'].map((hour) => ({ open: `${hour}:00`, close: `${hour}:45` })),
  );
  shop = await openShop(server, {
    name: noise(80),
    address: noise(300),
    accessNotes: noise(500),
    open24h: false,
    hours,
  });
  const { passUrl } = await addCode(host, await storeKeys(host, shop), {
    recipientName: noise(80),
    language: 'de',
  });
  const response = await fetch(passUrl);
  const page = await response.text();
  expect(gzipSync(page).length).toBeLessThan(15_000);
  expect(page).not.toMatch(/<script|<img|\ssrc=|url\(|@import|<link(?! rel="icon" href="data:)/);
  expect(response.headers.get('cache-control')).toContain('no-store');
  expect(response.headers.get('x-robots-tag')).toContain('noindex');
  expect(response.headers.get('referrer-policy')).toBe('no-referrer');
});

it('follows the keys from reservation to return', async () => {
  const booking = await reserve(host, shop);
  const { code, passUrl } = await addCode(host, booking, {
    validFrom: '2027-06-01T15:00',
    validTo: '2027-06-01T23:00',
  });
  expect(await read(passUrl)).toContain('Valid from 15:00');
  server.clock.set('2027-06-01T14:00Z');
  expect(await read(passUrl)).toContain('aren’t at the store yet');
  await enter(acceptKeys, booking.dropCode);
  await enter(releaseKeys, code);

  server.clock.set('2027-06-03T09:00Z');
  const returnCode = (await host.call(getBooking, { id: booking.id })).returnCode!;
  expect(await read(passUrl)).toContain(`>${returnCode}<`);
  expect(await read((await addCode(host, booking)).passUrl)).not.toContain(`>${returnCode}<`);
  await enter(acceptKeys, returnCode);
  expect(await read(passUrl)).toContain('The keys have been returned');
});

it('tells the holder of the keys, and those after them, when the booking has ended', async () => {
  const booking = await storeKeys(host, shop);
  const [holder, next] = [
    await addCode(host, booking, { reusable: true }),
    await addCode(host, booking),
  ];
  await enter(releaseKeys, holder.code);
  await host.call(confirmKeysBack, { id: booking.id });
  expect(await read(holder.passUrl)).toContain('don’t go back to the store');
  expect(await read(next.passUrl)).toContain('The booking has ended');
});

it('warns a guest who is due at 01:00 that the store is closed then, in the SMS too', async () => {
  shop = await openShop(server, {
    open24h: false,
    hours: everyDay({ open: '07:00', close: '23:00' }),
  });
  const booking = await storeKeys(host, shop);
  const night = await addCode(host, booking, { validFrom: '2027-06-03T01:00' });
  expect(await read(night.passUrl)).toMatch(
    /closed at that time.*Closed until Thu,? 3 Jun, 07:00/s,
  );
  expect(night.shareText).toMatch(/The store is closed until Thu,? 3 Jun, 07:00/);

  const afternoon = await addCode(host, booking, { validFrom: '2027-06-03T15:00' });
  expect(await read(afternoon.passUrl)).not.toContain('closed at that time');
  expect(afternoon.shareText).toMatch(/The store closes Thu,? 3 Jun, 23:00/);
});

it('says when the store is closed, and that one-time keys do not come back', async () => {
  const hours = {
    ...everyDay({ open: '12:00', close: '23:00' }),
    closures: [{ from: '2027-06-05', to: '2027-06-05' }],
  };
  shop = await openShop(server, { open24h: false, hours });
  const page = await read((await addCode(host, await storeKeys(host, shop, 'single'))).passUrl);
  for (const text of [
    'the store is closed',
    'Closed until 12:00',
    '12:00–23:00',
    '5 Jun',
    'don’t go back to the store',
  ])
    expect(page).toContain(text);
});

it('hides a revoked code and its store, and stops with its booking', async () => {
  const booking = await storeKeys(host, shop);
  const [revoked, kept] = [await addCode(host, booking), await addCode(host, booking)];
  await host.call(revokeCollectionCode, { id: revoked.id });
  const page = await read(revoked.passUrl);
  expect(page).toContain('This code was cancelled');
  expect(page).not.toMatch(new RegExp(`>${revoked.code}<|Market Row`));

  await host.call(cancelBooking, { id: booking.id });
  expect(await read(kept.passUrl)).toContain('doesn’t work at the moment');
});

it('shows names as text', async () => {
  const { passUrl } = await addCode(host, await storeKeys(host, shop), {
    recipientName: '<b>"Al" {{name}} $t(pass:title)</b>',
  });
  expect(await read(passUrl)).toContain(
    'Keys for &lt;b&gt;&quot;Al&quot; {{name}} $t(pass:title)&lt;/b&gt;',
  );
});

it('speaks the guest’s language, else their browser’s, and lets them switch', async () => {
  const booking = await storeKeys(host, shop);
  const headings = new Set<string>();
  for (const language of LANGUAGES) {
    const page = await read((await addCode(host, booking, { language })).passUrl);
    expect(page).toContain(`<html lang="${language}">`);
    headings.add(/<h1>(.*)<\/h1>/.exec(page)![1]!);
  }
  expect(headings.size).toBe(LANGUAGES.length);

  const { passUrl } = await addCode(host, booking);
  expect(await read(passUrl, { 'accept-language': 'it-CH,it' })).toContain('<html lang="it">');
  expect(await read(`${passUrl}?lang=en`, { 'accept-language': 'it' })).toContain(
    '<html lang="en">',
  );
});

it('answers any other link with a page that has the support number', async () => {
  const { dropToken } = await reserve(host, shop);
  for (const token of [dropToken, 'cut-short', '%00', `${dropToken}/help`]) {
    const response = await fetch(`${server.url}/p/${token}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('tel:+12025550123');
  }
});

it('asks for a reply address only while none is on record', async () => {
  const booking = await storeKeys(host, shop);
  const asks = async (url: string) => (await read(url)).includes('name="email"');
  const known = await addCode(host, booking, { recipientEmail: 'ana@example.org' });
  expect([await asks(known.passUrl), await asks(`${known.passUrl}/help`)]).toEqual([false, false]);

  const help = `${(await addCode(host, booking)).passUrl}/help`;
  expect(await asks(help)).toBe(true);
  const body = new URLSearchParams({ body: 'Where is the shop?', email: 'bo@example.org' });
  await fetch(help, { method: 'POST', body });
  expect(await asks(help)).toBe(false);
});
