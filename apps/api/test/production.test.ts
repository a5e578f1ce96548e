import { requestSignInCode } from '@latchway/shared/contracts/auth';
import { expect, test, vi } from 'vitest';
import { Config } from '../src/infra/config/config.ts';
import { Database } from '../src/infra/database/database.ts';
import { Log } from '../src/infra/log.ts';
import { PRODUCTION, startServer } from './harness.ts';

test('production names the settings that it lacks', () => {
  expect(() => new Config({ ...PRODUCTION, SMTP_URL: '', APP_SECRET: undefined })).toThrow(
    'APP_SECRET, SMTP_URL',
  );
  expect(() => new Config({ PORT: 'eighty' })).toThrow('PORT');
  expect(() => new Config({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
  expect(() => new Config({ TRUST_PROXY: 'loopback, 10.0.0.0/8' })).not.toThrow();
});

test.each([undefined, 'prod'])(
  'production settings never run locally by a slip: %s',
  (NODE_ENV) => {
    expect(() => new Config({ ...PRODUCTION, NODE_ENV })).toThrow('NODE_ENV');
  },
);

test('logs hold no codes, tokens or addresses, metrics need their token, and a flood is refused', async () => {
  const METRICS_TOKEN = 'a token for the scraper';
  const server = await startServer({
    env: { ...PRODUCTION, METRICS_TOKEN, REQUESTS_PER_MINUTE: '5' },
  });
  const log = server.app.get(Log);
  const spies = (['info', 'error'] as const).map((level) =>
    vi.spyOn(log.lines, level).mockImplementation(() => {}),
  );

  await server.anonymous.call(requestSignInCode, { email: 'private@example.org' });
  await fetch(`${server.url}/p/privateprivateprivateprivate`);
  await server.app
    .get(Database)
    .query({ text: 'select $1::int' }, ['private'])
    .catch((error) => log.failure('Failed', error));
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  const metrics = await (
    await fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } })
  ).text();
  expect(metrics).toContain('route="/v1/auth/otp/request"');
  expect(metrics).toContain('latchway_waiting_messages 1');

  const logged = JSON.stringify(spies.map(({ mock }) => mock.calls));
  expect(logged).toContain('/p/:token');
  expect(logged).toContain('22P02');
  expect(logged.replaceAll('/private/', '') + metrics).not.toContain('private');

  expect((await server.anonymous.http('GET', '/health')).status).toBe(200);
  expect((await server.anonymous.http('GET', '/health')).body.code).toBe('rate_limited');
  await server.stop();
});
