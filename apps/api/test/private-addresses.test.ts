import { toggleKey } from '@latchway/shared/contracts/fobs';
import { addCalendar } from '@latchway/shared/contracts/stays';
import {
  createWebhook,
  listWebhookDeliveries,
  pingWebhook,
} from '@latchway/shared/contracts/webhooks';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from './harness.ts';
import { startMock } from './loopback.ts';
import { addFlat } from './rentals.ts';

it('the server as shipped sends nothing to a loopback address that a user gives', async () => {
  const [server, inside] = [await startServer(), await startMock()];
  onTestFinished(async () => {
    inside.close();
    await server.stop();
  });
  const owner = await server.signUp('office');
  const { propertyId, keyId } = await addFlat(owner);

  expect(await owner.attempt(addCalendar, { propertyId, url: inside.url })).toMatchObject({
    status: 400,
    body: { reason: 'That link leads to a private network.' },
  });
  const { id } = await owner.call(createWebhook, {
    url: inside.url.replace('127.0.0.1', 'localhost'),
  });
  await owner.call(pingWebhook, { id });
  await owner.call(toggleKey, { id: keyId });
  await server.runJobs();

  expect((await owner.call(listWebhookDeliveries, { id })).items).toMatchObject([
    { type: 'key.out', error: 'private_address' },
    { type: 'ping', error: 'private_address' },
  ]);
  expect(inside.connections).toBe(0);
});
