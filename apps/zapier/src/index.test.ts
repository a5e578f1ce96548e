import { startServer, type TestServer } from '@latchway/api/test/harness';
import { reachMocks, startMock } from '@latchway/api/test/loopback';
import { newRental } from '@latchway/api/test/rentals';
import { createApiKey } from '@latchway/shared/contracts/api-keys';
import { listWebhooks } from '@latchway/shared/contracts/webhooks';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { collectionCode, liveBooking } from './collection-code.ts';
import app from './index.ts';
import { keyEvent } from './key-event.ts';
import type { Bundle, Zapier } from './platform.ts';

/** Stands in for Zapier's runtime, which sends an object as JSON and parses the answer. */
const z: Zapier = {
  async request({ url, method, headers, body, params = {} }) {
    const response = await fetch(
      `${url}?${new URLSearchParams(params as Record<string, string>)}`,
      {
        method,
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
      },
    );
    return { status: response.status, data: await response.json() };
  },
  errors: {
    Error: class extends Error {
      constructor(message: string, code: string | undefined) {
        super(`${code}: ${message}`);
      }
    },
  },
};

const run = <Result>(step: (z: Zapier, bundle: Bundle) => Result, bundle: Partial<Bundle>) =>
  step(z, { inputData: {}, ...bundle } as Bundle);

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
  reachMocks(server.app);
});
afterAll(() => server.stop());

async function connect() {
  const rental = await newRental(server);
  const { token } = await rental.host.call(createApiKey, { name: 'Zapier' });
  return { ...rental, authData: { serverUrl: `${server.url}/`, apiKey: token } };
}

it('connects with an API key, and shows the reason for a wrong one', async () => {
  const { host, authData } = await connect();
  expect(await run(app.authentication.test, { authData })).toMatchObject({
    email: host.user.email,
  });
  await expect(
    run(app.authentication.test, { authData: { ...authData, apiKey: 'lwk_wrong' } }),
  ).rejects.toThrow(/unauthorized/);
});

it('triggers on the chosen event until unsubscribed, with samples of the same shape', async () => {
  const { authData, storeKey, host } = await connect();
  const zapier = await startMock();
  onTestFinished(() => zapier.close());
  const { performSubscribe, performUnsubscribe, performList, perform, sample } = keyEvent.operation;
  const bundle = { authData, inputData: { eventType: 'drop_off' } };
  const subscribeData = await run(performSubscribe, { ...bundle, targetUrl: zapier.url });
  await storeKey();
  await server.runJobs();

  expect(zapier.received).toHaveLength(1);
  const items = await run(perform, { cleanedRequest: JSON.parse(zapier.received[0].body) });
  expect(items).toMatchObject([{ type: 'drop_off', keyLabel: 'Front door' }]);
  expect(await run(performList, bundle)).toEqual(items);
  expect(Object.keys(items[0]).sort()).toEqual(Object.keys(sample).sort());

  await run(performUnsubscribe, { authData, subscribeData });
  expect((await host.call(listWebhooks)).items).toEqual([]);
});

it('creates a collection code that releases the keys', async () => {
  const { authData, storeKey, release } = await connect();
  await storeKey();
  const [choice] = await run(liveBooking.operation.perform, { authData });
  expect(choice.name).toBe('Front door at Corner Market');

  const inputData = { bookingId: choice.id, recipientName: 'Ana', recipientPhone: '' };
  const { code } = await run(collectionCode.operation.perform, { authData, inputData });
  expect((await release(code)).status).toBe(200);
});
