import { addCode, openShop, storeKeys } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { everyDay } from '@latchway/shared/contracts/hours';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { codeOnPass } from './support/counter.ts';
import { expectAccessible, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function newPass() {
  const hours = everyDay({ open: '06:00', close: '14:00' }, { open: '14:30', close: '02:00' });
  const shop = await openShop(server, {
    open24h: false,
    hours,
    accessNotes: 'Ask at the till. After midnight, ring the bell.',
  });
  const host = await server.signUp();
  return addCode(host, await storeKeys(host, shop), {
    validTo: server.clock.after(3 * 86_400_000).toISOString(),
  });
}

it('loads in one request and works with scripts off, in any of its languages', async () => {
  const { passUrl, code } = await newPass();
  const page = await openWindow(server, 'about:blank', { javaScriptEnabled: false });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto(passUrl, { waitUntil: 'networkidle' });
  expect(requests).toEqual([passUrl]);
  expect(await codeOnPass(page)).toBe(code);
  await tap(page, 'Português');
  await see(page, 'Chaves para Ana Guest');
});

it.each(['light', 'dark'] as const)(
  'is accessible and fits a small phone (%s)',
  async (colorScheme) => {
    const page = await openWindow(server, (await newPass()).passUrl, {
      colorScheme,
      viewport: { width: 320, height: 1700 },
    });
    await page.getByText('Opening hours').click();
    await page.getByText('Write to support').click();
    await screenshot(page, `pass-${colorScheme}`);
    await expectAccessible(page);
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  },
);
