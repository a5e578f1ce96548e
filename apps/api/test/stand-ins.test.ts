import { requestSignInCode, chooseMode, verifySignInCode } from '@latchway/shared/contracts/auth';
import { createBooking } from '@latchway/shared/contracts/bookings';
import { listLoginProviders, signInWithPlatform } from '@latchway/shared/contracts/platform-login';
import { createStore } from '@latchway/shared/contracts/stores';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listRoutes } from '../src/infra/http/routes.ts';
import { hashToken } from '../src/infra/security/tokens.ts';
import { SampleProvider } from '../src/modules/platform-login/sample-provider.ts';
import { addKey, paidFor } from './bookings.ts';
import { Client, PRODUCTION, startServer, type TestServer } from './harness.ts';
import { startMailServer } from './mail-server.ts';

let server: TestServer;
let mail: Awaited<ReturnType<typeof startMailServer>>;
beforeAll(async () => {
  mail = await startMailServer();
  // LAN is local mode's one switch, and must change nothing here.
  const env = { ...PRODUCTION, SMTP_URL: `smtp://127.0.0.1:${mail.port}`, LAN: 'true' };
  server = await startServer({ env, runsJobs: true });
});
afterAll(async () => {
  await server.stop();
  await mail.down();
});

async function signInByMail(email: string): Promise<Client> {
  await server.anonymous.call(requestSignInCode, { email });
  await expect.poll(() => mail.to(email), { timeout: 60_000 }).toHaveLength(1);
  const code = /\b\d{6}\b/.exec(mail.to(email)[0].text)![0];
  return new Client(
    server.url,
    (await server.anonymous.call(verifySignInCode, { email, code })).token,
  );
}

test('production has no sample data', async () => {
  expect(await server.sql('select from users union all select from stores')).toEqual([]);
});

test('it refuses 123456', async () => {
  const email = 'admin@example.com';
  await server.anonymous.call(requestSignInCode, { email });
  expect(
    (await server.anonymous.attempt(verifySignInCode, { email, code: '123456' })).body.code,
  ).toBe('wrong_code');
});

test('it refuses local payment references', async () => {
  const person = await signInByMail('owner@example.org');
  await person.call(chooseMode, { mode: 'host' });
  await server.sql(`update users set roles = '{host,admin}'`);
  const shop = {
    name: 'Shop',
    kind: 'shop',
    address: 'London',
    country: 'GB',
    lat: 51.5,
    lng: 0,
    capacity: 5,
    open24h: true,
  } as const;
  const [{ id: storeId }, { id: keyId }] = [
    await person.call(createStore, shop),
    await addKey(person),
  ];
  for (const plan of ['weekly', 'single'] as const) {
    const answer = await person.attempt(createBooking, {
      keyId,
      storeId,
      plan,
      paymentRef: paidFor(plan),
    });
    expect(answer.body.code).toBe('payment_declined');
  }
  expect(await server.sql('select from bookings union all select from payments')).toEqual([]);
});

test('it refuses the sample provider, even with a code of its making', async () => {
  expect((await server.anonymous.call(listLoginProviders)).items).toEqual([]);
  const [verifier, redirectUri] = ['v'.repeat(43), 'latchway://auth/callback'];
  const consent = {
    email: 'a@example.org',
    isEmailVerified: true,
    challenge: hashToken(verifier),
    redirectUri,
  };
  const code = server.app.get(SampleProvider).issueCode(consent);
  const answer = await server.anonymous.attempt(signInWithPlatform, {
    provider: 'sample',
    code,
    verifier,
    redirectUri,
  });
  expect(answer.body.code).toBe('unknown_provider');
});

test('it answers 404 on every local route', async () => {
  const routes = listRoutes(server.app).filter(
    ({ url, localOnly }) => localOnly || url.includes('/local'),
  );
  expect(routes.map(({ url }) => url)).toEqual(
    expect.arrayContaining(['/v1/local/outbox', '/v1/local/run-jobs', '/local/platform/authorize']),
  );
  for (const { url, call } of routes) {
    const { status } = await fetch(server.url + url, { method: call.method });
    expect(`${url} ${status}`).toBe(`${url} 404`);
  }
});
