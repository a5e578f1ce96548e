import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, startPostgres } from '../../../../scripts/postgres.js';
import { Client, signIn } from '../client.ts';
import { startMailServer } from '../mail-server.ts';
import { openShop, post } from '../world.ts';
import { startInstance } from './instance.ts';

const WORKERS = 6;
const MOST_ROUNDS = 400;
const MOST_TRIES = 300;

test('nothing acknowledged is lost or doubled while an instance, PostgreSQL and SMTP fail', async () => {
  const postgres = await startPostgres();
  const mail = await startMailServer();
  const ports = [await freePort(), await freePort()];
  const boot = (port) =>
    startInstance({
      PORT: String(port),
      DATABASE_URL: postgres.url,
      SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
    });
  const instances = await Promise.all(ports.map(boot));
  const urls = instances.map(({ url }) => url);
  onTestFinished(async () => {
    await Promise.all([...instances.map(({ end }) => end('SIGKILL')), mail.down()]);
    postgres.stop();
  });
  const { store, partner } = await openShop({ signIn: (email) => signIn(urls[0], email) }, 20);

  let turn = 0;
  let retries = 0;
  /** As the app does: the same Idempotency-Key until there is an answer. */
  async function persist({ token }, method, path, body = undefined) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let tries = 0; tries < MOST_TRIES; tries++, retries++) {
      const answer = await new Client(urls[turn++ % 2], token)
        .http(method, path, body, headers)
        .catch(() => undefined);
      if (answer?.status === 200) return answer.body;
      if (answer && answer.status !== 503)
        throw new Error(`${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
      await setTimeout(100);
    }
    throw new Error(`${path} was never answered`);
  }

  let isLoading = true;
  async function work(index) {
    const owner = await signIn(urls[0], `owner-${index}@example.org`, 'both');
    const { id: propertyId } = await post(owner, '/properties', {
      name: 'Flat',
      address: 'London',
    });
    const [stored, tapped] = await Promise.all(
      ['Stored', 'Tapped'].map((label) => post(owner, '/keys', { label, propertyId })),
    );
    return async () => {
      const atCounter = (path, code) => persist(partner, 'POST', path, { storeId: store.id, code });
      let rounds = 0;
      for (; isLoading && rounds < MOST_ROUNDS; rounds++) {
        const order = {
          keyId: stored.id,
          storeId: store.id,
          plan: 'single',
          paymentRef: `local:single:${randomUUID()}`,
        };
        const booking = await persist(owner, 'POST', '/bookings', order);
        await atCounter('/partner/drop', booking.dropCode);
        const { code } = await persist(owner, 'POST', '/collection-codes', {
          bookingId: booking.id,
          recipientName: 'Guest',
          reusable: false,
        });
        await atCounter('/partner/release', code);
        for (const intent of ['out', 'in'])
          await persist(owner, 'POST', `/keys/${tapped.id}/toggle`, {
            tapId: randomUUID(),
            intent,
          });
        await setTimeout(50);
      }
      return { owner, stored, tapped, rounds };
    };
  }

  async function breakThings() {
    for (const victim of [0, 1]) {
      await setTimeout(3000);
      await instances[victim].end('SIGKILL');
      instances[victim] = await boot(ports[victim]);
      await mail.down();
      await setTimeout(2000);
      postgres.crash();
      await setTimeout(1000);
      postgres.start();
      await setTimeout(3000);
      await mail.up();
    }
    isLoading = false;
  }

  const workers = await Promise.all(Array.from({ length: WORKERS }, (_, index) => work(index)));
  const [, ...results] = await Promise.all([breakThings(), ...workers.map((run) => run())]);
  expect(retries).toBeGreaterThan(0);

  const database = new pg.Client(postgres.url);
  await database.connect();
  const count = async (rows, ...values) =>
    Number((await database.query(`select count(*) from ${rows}`, values)).rows[0].count);
  // A killed instance's messages wait out their lease.
  await expect
    .poll(() => count(`messages where status <> 'sent'`), { timeout: 240_000, interval: 1000 })
    .toBe(0);
  for (const { owner, stored, tapped, rounds } of results) {
    expect(rounds).toBeGreaterThan(0);
    for (const [key, type] of [
      [stored, 'drop_off'],
      [stored, 'collect'],
      [tapped, 'out'],
      [tapped, 'in'],
    ]) {
      expect(await count('key_events where key_id = $1 and type = $2', key.id, type), type).toBe(
        rounds,
      );
    }
    expect(
      await count(`notices where user_id = $1 and kind in ('drop_off', 'collect')`, owner.user.id),
    ).toBe(2 * rounds);
    expect(new Set(mail.to(owner.user.email).map(({ messageId }) => messageId)).size).toBe(
      2 * rounds,
    );
  }
  expect(
    await count(
      'stores where used <> (select count(*) from bookings where store_id = stores.id and ended_at is null)',
    ),
  ).toBe(0);
  await database.end();

  // Both instances must have found their way back to each other's changes.
  const { owner, tapped } = results[0];
  const stream = await new Client(urls[0], owner.token).listen();
  await post(new Client(urls[1], owner.token), `/keys/${tapped.id}/toggle`);
  await expect.poll(() => stream.messages, { timeout: 10_000 }).toContainEqual({ type: 'change' });
  expect(await Promise.all(instances.map(({ end }) => end()))).toEqual([0, 0]);

  const rounds = results.reduce((sum, result) => sum + result.rounds, 0);
  const repeats =
    mail.received.length - new Set(mail.received.map(({ messageId }) => messageId)).size;
  console.log(
    `${6 * rounds} writes, ${retries} retries, ${mail.received.length} emails of which ${repeats} repeated`,
  );
});
