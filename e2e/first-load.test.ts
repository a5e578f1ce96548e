import { gzipSync } from 'node:zlib';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openWindow, see } from './support/window.ts';

const BUDGET_KB = 900;

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('Home loads within the budget, fonts included', async ({ annotate }) => {
  const page = await openWindow(server, '/', { as: await server.signUp('office') });
  await see(page, 'No keys yet');
  const loaded = await page.evaluate<string[]>(
    'performance.getEntriesByType("resource").map(({ name }) => name)',
  );
  const files = [...new Set([server.url, ...loaded])].filter((url) => !url.includes('/v1/'));
  expect(files.some((url) => url.endsWith('.woff2'))).toBe(true);

  let bytes = 0;
  for (const url of files) bytes += gzipSync(await (await fetch(url)).arrayBuffer()).length;
  const kilobytes = Math.round(bytes / 1000);
  await annotate(`First load: ${kilobytes} KB gzipped`);
  expect(kilobytes).toBeLessThan(BUDGET_KB);
});
