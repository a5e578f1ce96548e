import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  linkPlatform,
  listLoginProviders,
  listPlatformLinks,
  signInWithPlatform,
  unlinkPlatform,
} from '@latchway/shared/contracts/platform-login';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer, type TestServer } from '../../../test/harness.ts';

const platform = new OAuth2Server();
const redirectUri = 'latchway://auth/callback';
let server: TestServer;

beforeAll(async () => {
  await platform.issuer.keys.generate('RS256');
  await platform.start(0, '127.0.0.1');
  const issuer = (platform.issuer.url = `http://127.0.0.1:${platform.address().port}`);
  const providers = [
    { id: 'oidc', name: 'Stayfolk', clientId: 'latchway', clientSecret: 's3cret', issuer },
    {
      id: 'oauth',
      name: 'Letwell',
      clientId: 'latchway',
      authorizationUrl: `${issuer}/authorize`,
      tokenUrl: `${issuer}/token`,
      userInfoUrl: `${issuer}/userinfo`,
      claims: { subject: 'data.id', email: 'data.mail', emailVerified: 'data.confirmed' },
    },
    { id: 'broken', name: 'Nowhere', clientId: 'latchway', issuer: `${issuer}/missing` },
  ];
  server = await startServer({ env: { LOGIN_PROVIDERS: JSON.stringify(providers) } });
});
afterAll(() => Promise.all([server.stop(), platform.stop()]));

const newEmail = () => `${randomUUID()}@example.org`;
const newVerifier = () => randomBytes(32).toString('base64url');
const signIn = (grant) => server.anonymous.attempt(signInWithPlatform, grant);

/** Does the browser's part of the login. */
async function authorize(
  provider: string,
  { sub = randomUUID(), ...claims }: Record<string, unknown>,
) {
  const verifier = newVerifier();
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: redirectUri,
    state: 'state',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  platform.service
    .removeAllListeners('beforeUserinfo')
    .on('beforeUserinfo', (answer) => (answer.body = { sub, ...claims }));
  const answer = await (provider === 'sample'
    ? fetch(`${server.url}/local/platform/authorize`, {
        method: 'POST',
        body: new URLSearchParams([
          ...query,
          ['email', `${claims.email}`],
          ['verified', `${claims.email_verified}`],
        ]),
        redirect: 'manual',
      })
    : fetch(`${platform.issuer.url}/authorize?${query}`, { redirect: 'manual' }));
  const code = new URL(answer.headers.get('location')!).searchParams.get('code')!;
  return { provider, code, verifier, redirectUri };
}

test('only configured providers that answer are offered, without their secrets', async () => {
  const { items } = await server.anonymous.call(listLoginProviders);
  expect(items.map(({ id }) => id)).toEqual(['oidc', 'oauth', 'sample']);
  expect(items[0].authorizationUrl).toBe(`${platform.issuer.url}/authorize`);
  expect(JSON.stringify(items)).not.toContain('s3cret');
  expect((await signIn({ provider: 'airbnb', code: 'x', verifier: newVerifier() })).body.code).toBe(
    'unknown_provider',
  );
});

describe.each(['oidc', 'sample'])('the %s provider', (provider) => {
  const verified = (email = newEmail()) => authorize(provider, { email, email_verified: true });

  test('makes a free account, or joins the one with that verified address', async () => {
    const email = newEmail();
    expect((await signIn(await verified(email))).body.user).toMatchObject({ email, roles: [] });
    const host = await server.signUp();
    expect((await signIn(await verified(host.user.email.toUpperCase()))).body.user.id).toBe(
      host.user.id,
    );
  });

  test('neither joins nor makes an account on an unverified address', async () => {
    const fresh = newEmail();
    for (const email of ['host@example.com', fresh]) {
      const answer = await signIn(await authorize(provider, { email, email_verified: false }));
      expect([answer.status, answer.body.code]).toEqual([403, 'email_unverified']);
    }
    expect(await server.sql('select from users where email = $1', [fresh])).toEqual([]);
  });

  test('refuses a wrong or missing verifier', async () => {
    expect((await signIn({ ...(await verified()), verifier: newVerifier() })).body.code).toBe(
      'platform_login_refused',
    );
    expect((await signIn({ ...(await verified()), verifier: undefined })).body.code).toBe(
      'invalid_input',
    );
  });

  test('refuses a code the second time', async () => {
    const grant = await verified();
    expect((await signIn(grant)).status).toBe(200);
    expect((await signIn(grant)).body.code).toBe('platform_login_refused');
  });
});

test('the token request carries the verifier and the client’s credentials', async () => {
  const grant = await authorize('oidc', {
    email: newEmail(),
    email_verified: true,
    name: 'Ana\nSilva',
  });
  let request;
  platform.service.once('beforeResponse', (_, incoming) => (request = incoming));
  expect((await signIn(grant)).body.user.name).toBe('Ana Silva');
  expect(request.body).toMatchObject({ code_verifier: grant.verifier, redirect_uri: redirectUri });
  expect(request.headers.authorization).toBe(`Basic ${btoa('latchway:s3cret')}`);
});

test('a plain OAuth 2 provider’s own field names are read', async () => {
  const mail = newEmail();
  expect(
    (await signIn(await authorize('oauth', { data: { id: 42, mail, confirmed: true } }))).body.user
      .email,
  ).toBe(mail);
});

test('a provider that fails is reported as such', async () => {
  const grant = await authorize('oidc', {});
  platform.service.once('beforeResponse', (answer) => (answer.statusCode = 503));
  expect((await signIn(grant)).body.code).toBe('platform_unreachable');
});

test('a linked account signs in whatever its address, belongs to one person, and can be unlinked', async () => {
  const [host, other] = [await server.signUp(), await server.signUp()];
  const claims = { sub: randomUUID(), email: newEmail(), email_verified: false };
  await host.call(linkPlatform, await authorize('oidc', claims));
  expect((await host.call(listPlatformLinks)).items).toMatchObject([
    { provider: 'oidc', email: claims.email },
  ]);
  expect((await signIn(await authorize('oidc', claims))).body.user.id).toBe(host.user.id);
  expect((await other.attempt(linkPlatform, await authorize('oidc', claims))).body.code).toBe(
    'already_linked',
  );

  await host.call(unlinkPlatform, { provider: 'oidc' });
  expect((await signIn(await authorize('oidc', claims))).status).toBe(403);
});
