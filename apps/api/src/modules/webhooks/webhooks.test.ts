import { createApiKey, revokeApiKey } from '@latchway/shared/contracts/api-keys';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { revealAlarmNote, updateKey } from '@latchway/shared/contracts/keys';
import {
  createWebhook,
  deleteWebhook,
  listRestHookSamples,
  listWebhookDeliveries,
  listWebhooks,
  pingWebhook,
  resumeWebhook,
  subscribeRestHook,
  unsubscribeRestHook,
} from '@latchway/shared/contracts/webhooks';
import { createCollectionCode } from '@latchway/shared/contracts/codes';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { Client, startServer, type TestServer } from '../../../test/harness.ts';
import { reachMocks, startMock, type Mock, type Received } from '../../../test/loopback.ts';
import { addFlat, newRental } from '../../../test/rentals.ts';
import { DAY, MINUTE } from '../../infra/clock.ts';

let server: TestServer;
let receiver: Mock;
beforeAll(async () => {
  server = await startServer();
  reachMocks(server.app);
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.reset();
  receiver = await startMock();
  return async () => {
    await server.sql('delete from webhook_endpoints');
    receiver.close();
  };
});

const answer = (status: number) => {
  receiver.respond = (response) => response.writeHead(status, { location: '/elsewhere' }).end();
};
const verify = (secret: string, { body, headers }: Received) =>
  new Webhook(secret).verify(body, headers as Record<string, string>);
const receivedTypes = () => receiver.received.map(({ body }) => JSON.parse(body).type);

async function subscribed() {
  const owner = await server.signUp('office');
  const { keyId } = await addFlat(owner);
  const { id, secret } = await owner.call(createWebhook, { url: receiver.url });
  const tap = async () => {
    await owner.call(toggleKey, { id: keyId });
    await server.runJobs();
  };
  return {
    owner,
    keyId,
    id,
    secret,
    tap,
    log: async () => (await owner.call(listWebhookDeliveries, { id })).items,
  };
}

it('sends each event once, signed so that the official library accepts it', async () => {
  const { keyId, secret, tap, log } = await subscribed();
  await tap();
  await tap();
  await server.runJobs();

  expect(receiver.received.map((one) => verify(secret, one))).toMatchObject([
    { type: 'key.out', data: { keyId, keyLabel: 'Front door', propertyName: 'Canal flat' } },
    { type: 'key.in' },
  ]);
  const [first] = receiver.received;
  expect(() => verify(secret, { ...first!, body: first!.body.replace('Front', 'Back') })).toThrow();
  expect(await log()).toMatchObject([
    { type: 'key.in', status: 'delivered', responseStatus: 200 },
    { id: first!.headers['webhook-id'] },
  ]);
});

it('sends a manager the taps of staff, and nobody else’s', async () => {
  const [manager, staff] = [
    await server.signIn('manager@example.com'),
    await server.signIn('staff@example.com'),
  ];
  await manager.call(createWebhook, { url: `${receiver.url}/office`, eventTypes: ['out'] });
  const stranger = await subscribed();
  const { keyId } = await addFlat(manager);
  await staff.call(toggleKey, { id: keyId });
  await staff.call(toggleKey, { id: keyId });
  await server.runJobs();

  expect(receiver.received.map(({ path }) => path)).toEqual(['/office']);
  expect((await staff.attempt(listWebhookDeliveries, { id: stranger.id })).status).toBe(403);
  for (const call of [listWebhookDeliveries, pingWebhook, deleteWebhook]) {
    expect((await manager.attempt(call, { id: stranger.id })).status).toBe(404);
  }
});

it('never carries a code, a pass link or an alarm note', async () => {
  const office = await subscribed();
  await office.owner.call(updateKey, {
    id: office.keyId,
    proFields: { alarmNote: 'Panel behind the coats' },
  });
  await office.owner.call(revealAlarmNote, { id: office.keyId });
  await server.runJobs();
  const { host, storeKey, release } = await newRental(server);
  await host.call(createWebhook, { url: receiver.url });
  const booking = await storeKey();
  const code = await host.call(createCollectionCode, {
    bookingId: booking.id,
    recipientName: 'Ana',
    reusable: true,
  });
  await release(code.code);
  await server.runJobs();

  expect(receivedTypes()).toEqual([
    'key.alarm_note_revealed',
    'key.reserve',
    'key.drop_off',
    'key.code_created',
    'key.collect',
  ]);
  const withoutIds = receiver.received
    .map(({ body }) => body.replaceAll(/[\da-f-]{36}/g, ''))
    .join();
  for (const secret of ['coats', booking.dropCode, code.code, code.passUrl])
    expect(withoutIds).not.toContain(secret);
});

it('retries under the same id, taking neither an error nor a redirect for success', async () => {
  const { tap, log } = await subscribed();
  answer(500);
  await tap();
  answer(302);
  server.clock.advance(MINUTE);
  await server.runJobs();
  await server.runJobs();
  expect(await log()).toMatchObject([{ status: 'pending', attempts: 2, responseStatus: 302 }]);

  answer(204);
  server.clock.advance(5 * MINUTE);
  await server.runJobs();
  expect(await log()).toMatchObject([{ status: 'delivered', attempts: 3, nextAttemptAt: null }]);
  expect(receiver.received.map(({ path }) => path)).toEqual(['/', '/', '/']);
  expect(new Set(receiver.received.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
});

it('gives up after ten attempts', async () => {
  const { tap, log } = await subscribed();
  answer(503);
  await tap();
  for (let day = 0; day < 11; day++) {
    server.clock.advance(DAY);
    await server.runJobs();
  }
  // The key is overdue by now, so reminders follow the tap in the log.
  expect((await log()).at(-1)).toMatchObject({ type: 'key.out', status: 'failed', attempts: 10 });
});

it('switches an endpoint off on 410, says so, and can switch it back on', async () => {
  const { owner, id, tap } = await subscribed();
  answer(410);
  await tap();
  await tap();
  expect(receiver.received).toHaveLength(1);
  expect((await owner.call(listWebhooks)).items).toMatchObject([{ active: false }]);
  expect(JSON.stringify(await server.outbox(owner.user.email))).toContain('410 Gone');

  answer(200);
  await owner.call(resumeWebhook, { id });
  await tap();
  expect(receiver.received).toHaveLength(2);
});

it('pings, and logs a receiver that is slow', async () => {
  const { owner, id, secret } = await subscribed();
  expect(await owner.call(pingWebhook, { id })).toMatchObject({ status: 'delivered' });
  expect(verify(secret, receiver.received[0]!)).toMatchObject({ type: 'ping' });

  receiver.respond = () => {};
  reachMocks(server.app).timeLimitMs = 200;
  const slow = await owner.call(pingWebhook, { id });
  reachMocks(server.app);
  expect(slow).toMatchObject({ status: 'failed', error: 'timed_out' });
});

it('takes only web addresses', async () => {
  const host = await server.signUp();
  for (const url of ['ftp://example.com/hook', 'example.com', '']) {
    expect((await host.attempt(createWebhook, { url })).status).toBe(400);
  }
});

it('lets an API key subscribe, sample and unsubscribe a REST hook, which ends with the key', async () => {
  const { owner, id: ownWebhook, tap } = await subscribed();
  const apiKey = await owner.call(createApiKey, { name: 'Zapier' });
  const zapier = new Client(server.url, apiKey.token);
  expect((await zapier.attempt(unsubscribeRestHook, { id: ownWebhook })).status).toBe(404);
  await owner.call(deleteWebhook, { id: ownWebhook });

  const hook = await zapier.call(subscribeRestHook, { targetUrl: receiver.url });
  await tap();
  expect((await zapier.call(listRestHookSamples)).items).toEqual([
    verify(hook.secret, receiver.received[0]!),
  ]);
  await zapier.call(unsubscribeRestHook, { id: hook.id });
  await tap();
  await zapier.call(subscribeRestHook, { targetUrl: receiver.url });
  await owner.call(revokeApiKey, { id: apiKey.id });
  await tap();
  expect(receivedTypes()).toEqual(['key.out']);
});

it('marks an endpoint as failing until a delivery arrives', async () => {
  const { owner, id, tap } = await subscribed();
  const isFailing = async () => (await owner.call(listWebhooks)).items[0]!.failing;
  expect(await isFailing()).toBe(false);
  answer(500);
  await tap();
  expect(await isFailing()).toBe(true);
  answer(200);
  await owner.call(pingWebhook, { id });
  expect(await isFailing()).toBe(false);
});
