import { createApiKey, listApiKeys, revokeApiKey } from '@latchway/shared/contracts/api-keys';
import { getMe } from '@latchway/shared/contracts/auth';
import { createProperty, listProperties } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Client, startServer, type TestServer } from '../../../test/harness.ts';
import { listRoutes } from '../../infra/http/routes.ts';
import { Limits } from '../../infra/security/limits.ts';
import { CALL_LIMIT } from './api-keys.service.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const flat = { name: 'Canal flat', address: 'Tokyo', lat: 35.68, lng: 139.69 };

async function newKey(scope?: 'read') {
  const host = await server.signUp('both');
  const { id, token } = await host.call(createApiKey, { name: 'Script', scope });
  return { host, id, token, script: new Client(server.url, token) };
}

it('acts as its owner, is stored only as a hash, and shows its last use', async () => {
  const { host, token, script } = await newKey();
  expect((await host.call(listApiKeys)).items).toMatchObject([
    { name: 'Script', scope: 'full', lastUsedAt: null },
  ]);
  await script.call(createProperty, flat);

  expect((await host.call(listProperties)).items).toMatchObject([{ name: 'Canal flat' }]);
  const listed = await host.call(listApiKeys);
  expect(listed.items[0]?.lastUsedAt).not.toBeNull();
  expect(JSON.stringify([listed, await server.sql('select * from api_keys')])).not.toContain(token);
});

it('stops at once when revoked, which only its owner can do', async () => {
  const { host, id, script } = await newKey();
  const stranger = await server.signUp();
  expect((await stranger.attempt(revokeApiKey, { id })).status).toBe(404);
  expect((await script.attempt(getMe)).status).toBe(200);
  await host.call(revokeApiKey, { id });
  expect((await script.attempt(getMe)).status).toBe(401);
});

it('can be read-only', async () => {
  const { script } = await newKey('read');
  expect((await script.attempt(listProperties)).status).toBe(200);
  expect((await script.attempt(createProperty, flat)).status).toBe(403);
});

it('is refused by every call that does not name API keys, such as making more', async () => {
  const { script } = await newKey();
  const closed = listRoutes(server.app)
    .map(({ call }) => call)
    .filter(({ access, apiKeys }) => access !== 'public' && !apiKeys);
  expect(closed).toContain(createApiKey);
  for (const { method, path } of closed) {
    const { status } = await script.http(method, path.replaceAll(/:\w+/g, crypto.randomUUID()));
    expect(`${method} ${path} ${status}`).toBe(`${method} ${path} 403`);
  }
});

it('has a rate limit of its own, which passes', async () => {
  const { host, id, script } = await newKey();
  await server.app
    .get(Limits)
    .count(Array(CALL_LIMIT.max - 1).fill(`api-key:${id}`), 60 * CALL_LIMIT.windowMs);
  expect((await script.attempt(getMe)).status).toBe(200);
  expect(await script.attempt(getMe)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
  expect((await host.attempt(getMe)).status).toBe(200);
  server.clock.advance(61 * CALL_LIMIT.windowMs);
  expect((await script.attempt(getMe)).status).toBe(200);
});
