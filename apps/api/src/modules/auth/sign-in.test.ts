import { randomUUID } from 'node:crypto';
import {
  chooseMode,
  getMe,
  requestSignInCode,
  verifySignInCode,
} from '@latchway/shared/contracts/auth';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { addKey } from '../../../test/bookings.ts';
import { createPostgresDatabase } from '../../../test/database.ts';
import { Client, onPostgres, startServer, type TestServer } from '../../../test/harness.ts';
import { ServerEngine } from '@latchway/db/server-engine';
import { DAY, HOUR, MINUTE } from '../../infra/clock.ts';

// The LAN option switches 123456 off and the caps by client address on.
const BEHIND_A_PROXY = { LAN: 'true', HOST: '127.0.0.1', TRUST_PROXY: '1' };

let server: TestServer;
beforeAll(async () => void (server = await startServer({ env: BEHIND_A_PROXY })));
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const newEmail = () => `${randomUUID()}@example.org`;
const ask = (email: string, headers = {}, at = server) =>
  at.anonymous.attempt(requestSignInCode, { email }, headers);
const verify = (email: string, code: string) =>
  server.anonymous.attempt(verifySignInCode, { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email: string): Promise<string> {
  await ask(email);
  return /\b\d{6}\b/.exec((await server.outbox(email))[0].body)![0];
}

async function signUp(email = newEmail()) {
  const { body } = await verify(email, await mailedCode(email));
  return Object.assign(new Client(server.url, body.token), { user: body.user });
}

describe('an emailed code', () => {
  test('works once, whatever the address’s case and spaces', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const first = await verify(`  ${email.toUpperCase()} `, code);
    expect(first.body.user).toMatchObject({ email, roles: [] });
    expect((await verify(email, code)).body.code).toBe('wrong_code');
  });

  test('is the only code that works off loopback', async () => {
    expect((await verify('host@example.com', '123456')).body.code).toBe('wrong_code');
  });

  test('allows five tries, even when they come at once', async () => {
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 400],
    ]) {
      const email = newEmail();
      const code = await mailedCode(email);
      await Promise.all(Array.from({ length: wrongTries }, () => verify(email, otherThan(code))));
      expect((await verify(email, code)).status).toBe(status);
    }
  });

  test('lasts ten minutes', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    server.clock.advance(10 * MINUTE + 1);
    expect((await verify(email, code)).status).toBe(400);
  });

  test('is stored hashed, as is the session', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const [stored] = await server.sql('select code_hash from sign_in_codes where email = $1', [
      email,
    ]);
    expect(stored.code_hash).not.toContain(code);
    const { token } = (await verify(email, code)).body;
    expect(JSON.stringify(await server.sql('select * from sessions'))).not.toContain(
      token.slice(4),
    );
  });

  test('is asked for and refused alike with and without an account', async () => {
    const [known, unknown] = ['host@example.com', newEmail()];
    expect((await ask(known)).body).toEqual((await ask(unknown)).body);
    expect((await verify(known, '123456')).body.reason).toBe(
      (await verify(unknown, '123456')).body.reason,
    );
  });
});

describe('the caps on codes', () => {
  const statusesOf = async (count: number, request: () => ReturnType<typeof ask>) => {
    const statuses = [];
    for (let n = 0; n < count; n++) statuses.push((await request()).status);
    return statuses;
  };

  test('allow an address six an hour and twenty a day', async () => {
    const email = newEmail();
    const sentEachHour = [];
    for (let hour = 0; hour < 5; hour++) {
      const statuses = await statusesOf(7, () => ask(email, { 'x-forwarded-for': '192.0.2.9' }));
      sentEachHour.push(statuses.filter((status) => status === 200).length);
      server.clock.advance(HOUR + 1);
    }
    expect(sentEachHour).toEqual([6, 6, 6, 2, 0]);
  });

  test('never hold up an owner who does sign in', async () => {
    const email = newEmail();
    for (let n = 0; n < 8; n++) expect((await signUp(email)).user.email).toBe(email);
  });

  test('count the client that the proxy saw, not one that the client claims', async () => {
    let n = 0;
    const from = () => ({ 'x-forwarded-for': `198.51.100.${n++}, 2001:db8::${n}` });
    expect((await statusesOf(61, () => ask(newEmail(), from()))).slice(-2)).toEqual([200, 429]);
    expect((await ask(newEmail(), { 'x-forwarded-for': '192.0.2.1' })).status).toBe(200);
  });

  test.runIf(onPostgres)('hold across instances and a restart', async () => {
    const [url, email] = [await createPostgresDatabase(), newEmail()];
    const start = () => startServer({ engine: new ServerEngine(url) });
    const [first, second] = [await start(), await start()];
    await statusesOf(3, () => ask(email, {}, first));
    expect(await statusesOf(4, () => ask(email, {}, second))).toEqual([200, 200, 200, 429]);
    await Promise.all([first.stop(), second.stop()]);
    const restarted = await start();
    expect((await ask(email, {}, restarted)).status).toBe(429);
    await restarted.stop();
  });
});

test('a new account takes its name from the address', async () => {
  expect((await signUp('ana.silva@example.org')).user.name).toBe('Ana Silva');
});

test('a session expires', async () => {
  const person = await signUp();
  server.clock.advance(179 * DAY);
  expect((await person.attempt(getMe)).status).toBe(200);
  server.clock.advance(2 * DAY);
  expect((await person.attempt(getMe)).status).toBe(401);
});

test('the mode can be changed later, but not so as to strand an office’s keys', async () => {
  const person = await signUp();
  const office = await person.call(chooseMode, {
    mode: 'office',
    country: 'PT',
    timezone: 'Europe/Lisbon',
  });
  expect(
    await server.sql('select country, timezone from orgs where id = $1', [office.orgId]),
  ).toEqual([{ country: 'PT', timezone: 'Europe/Lisbon' }]);
  expect(await person.call(chooseMode, { mode: 'host' })).toMatchObject({
    roles: ['host'],
    orgId: null,
  });

  await person.call(chooseMode, { mode: 'both', timezone: 'Nowhere/Special' });
  await addKey(person);
  expect((await person.attempt(chooseMode, { mode: 'host' })).body.code).toBe('office_in_use');
  expect((await person.call(getMe)).roles.toSorted()).toEqual(['host', 'manager']);
});

test('choosing a mode can name the person and their new office', async () => {
  const person = await signUp();
  const names = { name: 'Jo Smith', officeName: 'Smith & Co' };
  const { name, orgId } = await person.call(chooseMode, { mode: 'office', ...names });
  const [office] = await server.sql('select name from orgs where id = $1', [orgId]);
  expect({ name, officeName: office.name }).toEqual(names);
});
