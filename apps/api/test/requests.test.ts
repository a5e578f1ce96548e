import { chooseMode, getMe, requestSignInCode, signOut } from '@latchway/shared/contracts/auth';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Database } from '../src/infra/database/database.ts';
import { Notifier } from '../src/infra/messages/notifier.ts';
import { onPostgres, startServer } from './harness.ts';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const SLOW = { timeout: 20_000 };

test('a repeated write happens once and gets the first answer', async () => {
  const headers = { 'idempotency-key': 'first' };
  const email = 'twice@example.org';
  await Promise.all(
    [1, 2, 3].map(() => server.anonymous.call(requestSignInCode, { email }, headers)),
  );
  expect(await server.outbox(email)).toHaveLength(1);

  const host = await server.signUp();
  const first = await host.call(chooseMode, { mode: 'host' }, headers);
  await host.call(chooseMode, { mode: 'both' });
  expect(await host.call(chooseMode, { mode: 'host' }, headers)).toEqual(first);
  expect((await host.attempt(chooseMode, { mode: 'office' }, headers)).body.code).toBe(
    'idempotency_key_reused',
  );
});

test('errors come in one envelope', async () => {
  const answers = [
    await server.anonymous.attempt(getMe),
    await server.anonymous.http('GET', '/nowhere'),
    await server.anonymous.attempt(requestSignInCode, { email: 'nonsense' }),
    await server.anonymous.http('POST', '/auth/otp/request', 'text'),
    await server.anonymous.attempt(requestSignInCode, { email: 'x'.repeat(300_000) }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([401, 404, 400, 400, 413]);
  for (const { body, headers } of answers) {
    expect(body).toMatchObject({
      code: expect.any(String),
      reason: expect.stringMatching(/ /),
      requestId: headers.get('x-request-id'),
    });
  }
  expect(answers[2].body.details.fields.email).toMatch(/email address/);
});

test('a statement with no scope sees nobody, and a scope sees only its own', async () => {
  const db = server.app.get(Database);
  const { user } = await server.signUp();
  const everyone = async () => (await db.query({ text: 'select id from users' })).rows;
  expect(await everyone()).toEqual([]);
  const scope = { userId: user.id, tenantIds: [user.id], storeIds: [], roles: [] };
  await db.as(scope, () =>
    db.transaction(async () => {
      expect((await db.asSystem(everyone)).length).toBeGreaterThan(1);
      expect(await everyone()).toEqual([{ id: user.id }]);
      await expect(
        db.savepoint(() => db.asSystem(() => db.query({ text: 'select 1 / 0' }))),
      ).rejects.toThrow('division');
      expect(await everyone()).toEqual([{ id: user.id }]);
    }),
  );
});

test('a transaction that swallowed an error does not pass for committed', async () => {
  const db = server.app.get(Database);
  await expect(
    db.transaction(() => db.query({ text: 'select 1 / 0' }).catch(() => 'ignored')),
  ).rejects.toThrow('division');
});

test('the stream pushes notices, replays missed ones and ends with the session', async () => {
  const host = await server.signUp();
  const notify = (title) =>
    server.app
      .get(Notifier)
      .send([{ to: [host.user.id], kind: 'test', text: () => ({ title, body: '' }) }]);
  const titles = ({ messages }) => messages.flatMap(({ notice }) => notice?.title ?? []);

  const first = await host.listen();
  await notify('Seen');
  await expect.poll(() => titles(first), SLOW).toEqual(['Seen']);
  first.close();
  await notify('Missed');

  const second = await host.listen(first.messages.find(({ notice }) => notice).notice.sequence);
  await expect.poll(() => titles(second), SLOW).toEqual(['Missed']);
  await host.call(signOut);
  await expect.poll(() => second.hasEnded, SLOW).toBe(true);
});

test('local mode refuses foreign Host and Origin headers', async () => {
  const statusWith = (headers) =>
    new Promise((resolve) =>
      get(`${server.url}/v1/health`, { headers }, (response) =>
        resolve(response.resume().statusCode),
      ),
    );
  expect(await statusWith({})).toBe(200);
  expect(await statusWith({ host: 'rebound.example' })).toBe(403);
  expect(await statusWith({ origin: 'https://other.example' })).toBe(403);
});

test('jobs run on request, and the API describes itself', async () => {
  expect(await server.runJobs()).toEqual({ ok: true });
  const { body } = await server.anonymous.http('GET', '/openapi.json');
  expect(
    body.paths['/v1/auth/otp/verify'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['email', 'code']);
  expect((await server.anonymous.http('GET', '/docs')).body).toContain('Latchway API');
});

test('a stranger is turned away before a large body is read', async () => {
  const { status } = await server.anonymous.http('POST', '/import', 'not JSON');
  expect(status).toBe(401);
});

test.skipIf(onPostgres)('the embedded engine learns how large a table has grown', async () => {
  await server.sql('create table grown as select generate_series(1, 2000)');
  const knownSize = async () => {
    await server.runJobs();
    return server.sql(`select reltuples from pg_class where relname = 'grown'`);
  };
  await expect.poll(knownSize, SLOW).toEqual([{ reltuples: 2000 }]);
});
