import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../client.ts';
import { openShop, post } from '../world.ts';
import { ROOT, startInstance } from './instance.ts';

const folder = mkdtempSync(join(tmpdir(), 'latchway-package-'));
afterAll(() => rmSync(folder, { recursive: true }));

// As from a user's own shell, with nothing inherited from the npm script that runs this test.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_|pnpm_|INIT_CWD|NODE_ENV|NODE_PATH)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', maxBuffer: 1 << 28 });

const SOURCES = {
  package: () =>
    join(
      folder,
      npm(ROOT, 'pack', '--loglevel=error', '--pack-destination', folder).trim().split('\n').pop(),
    ),
  'git URL': () => `git+${pathToFileURL(ROOT)}`,
};

test.each(Object.keys(SOURCES))('an install from the %s runs the main flow', async (source) => {
  const cwd = join(folder, source);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', SOURCES[source]());
  const files = readdirSync(join(cwd, 'node_modules/latchway'), { recursive: true });
  expect(files.filter((file) => /^apps|\.(ts|map)$|^\.(env|data)/.test(file))).toEqual([]);
  const { url, end } = await startInstance({}, { command: ['node_modules/.bin/latchway'], cwd });
  onTestFinished(() => end('SIGKILL'));

  const { store, partner } = await openShop({ signIn: (email) => signIn(url, email) });
  const host = await signIn(url, 'new@example.org', 'host');
  const property = await post(host, '/properties', { name: 'Flat', address: 'Lisbon, Portugal' });
  expect(property.timezone).toBe('Europe/Lisbon');
  const key = await post(host, '/keys', { label: 'Front door', propertyId: property.id });
  const booking = await post(host, '/bookings', {
    keyId: key.id,
    storeId: store.id,
    plan: 'single',
    paymentRef: `local:single:${randomUUID()}`,
  });
  await post(partner, '/partner/drop', { storeId: store.id, code: booking.dropCode });
  const { code, passUrl } = await post(host, '/collection-codes', {
    bookingId: booking.id,
    recipientName: 'Guest',
    reusable: false,
  });
  expect(await (await fetch(passUrl)).text()).toContain(store.name);
  await post(partner, '/partner/release', { storeId: store.id, code });
  expect((await host.http('GET', `/bookings/${booking.id}`)).body.status).toBe('collected');

  const [, script] = (await (await fetch(`${url}/home`)).text()).match(/<script src="([^"]+)"/);
  expect((await fetch(url + script)).headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/v1/docs/swagger-ui-bundle.js`)).status).toBe(200);
  expect(await end()).toBe(0);
  expect(npm(cwd, 'exec', 'latchway', 'ops', 'backup', 'all.gz')).toMatch(/Wrote \d+ rows/);

  const viaNpm = await startInstance(
    { DATA_DIR: 'memory' },
    { command: ['npm', 'start'], cwd: join(cwd, 'node_modules/latchway') },
  );
  expect(await viaNpm.end()).toBe(0);
  await expect(fetch(`${viaNpm.url}/v1/health`)).rejects.toThrow();
});
