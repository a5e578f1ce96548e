import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  acceptKeys,
  listCounterStores,
  lookUpCode,
  releaseKeys,
} from '@latchway/shared/contracts/counter';
import { afterAll, afterEach, beforeAll, expect, it, onTestFinished } from 'vitest';
import { addCode, openShop, reserve, storeKeys, type Shop } from '../../../test/bookings.ts';
import { guessWrong } from '../../../test/counter.ts';
import { createPostgresDatabase } from '../../../test/database.ts';
import { Client, onPostgres, startServer, type TestServer } from '../../../test/harness.ts';
import { MINUTE } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { openEngine } from '../../infra/database/open-engine.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const enter = async ({ partner, storeId }: Shop, code: string, call = lookUpCode) =>
  (await partner.attempt(call, { storeId, code })).body;

it('locks typing for 15 minutes after five wrong tries, while scanning goes on', async () => {
  const [host, shop, neighbour] = await Promise.all([
    server.signUp(),
    openShop(server),
    openShop(server),
  ]);
  const { dropCode, dropToken } = await reserve(host, shop);
  await guessWrong(server, shop, 2, releaseKeys);
  expect((await enter(shop, dropCode)).action).toBe('drop');
  const misses = await guessWrong(server, shop, 3);
  expect(misses.map(({ details }) => details.triesLeft).sort()).toEqual([0, 1, 2]);

  expect((await enter(shop, dropCode, acceptKeys)).code).toBe('entry_locked');
  expect((await shop.partner.call(listCounterStores)).items[0]!.lockedUntil).not.toBeNull();
  expect((await enter(shop, dropToken)).action).toBe('drop');
  expect((await enter(neighbour, dropCode)).code).toBe('code_unknown');

  server.clock.advance(14 * MINUTE);
  expect(await guessWrong(server, shop, 1)).toMatchObject([{ code: 'entry_locked' }]);
  server.clock.advance(MINUTE);
  expect((await enter(shop, dropCode, acceptKeys)).action).toBe('drop');
});

it('counts neither a real code that is refused nor a stray QR code', async () => {
  const [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
  const booking = await storeKeys(host, shop);
  for (let tries = 0; tries < 6; tries++) {
    expect((await enter(shop, booking.dropCode)).code).toBe('code_used');
    expect((await enter(shop, 'x'.repeat(32))).code).toBe('code_unknown');
  }
  expect((await enter(shop, (await addCode(host, booking)).code)).action).toBe('release');
});

it('answers only five of forty simultaneous guesses', async () => {
  const codes = (await guessWrong(server, await openShop(server), 40)).map(({ code }) => code);
  expect(codes.sort()).toEqual([
    ...Array(5).fill('code_unknown'),
    ...Array(35).fill('entry_locked'),
  ]);
});

it('keeps its count over a restart', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'latchway-lockout-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const config = new Config({
    DATA_DIR,
    DATABASE_URL: onPostgres ? await createPostgresDatabase() : '',
  });

  const first = await startServer({ engine: await openEngine(config) });
  const shop = await openShop(first);
  await guessWrong(first, shop, 4);
  await first.stop();

  const second = await startServer({ engine: await openEngine(config) });
  const answers = await guessWrong(
    second,
    { ...shop, partner: new Client(second.url, shop.partner.token) },
    2,
  );
  await second.stop();
  expect(answers.map(({ code }) => code).sort()).toEqual(['code_unknown', 'entry_locked']);
}, 240_000);
