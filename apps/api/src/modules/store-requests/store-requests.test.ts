import {
  answerStoreRequests,
  listMyStoreRequests,
  listRequestAreas,
  requestStore,
} from '@latchway/shared/contracts/store-requests';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openShop } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let admin: Client;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signIn('admin@example.com');
});
afterAll(() => server.stop());

it('groups requests by area, the greatest demand first, and shows hosts only their own', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await ana.call(requestStore, { address: 'Rua Larga 1, Coimbra', expectedVolume: 10 });
  await ben.call(requestStore, {
    address: 'By the river',
    lat: 40.21,
    lng: -8.43,
    expectedVolume: 15,
  });
  await ben.call(requestStore, { address: 'Sapporo, Japan', expectedVolume: 20 });

  const { items } = await admin.call(listRequestAreas, {});
  expect(
    items.map(({ area, expectedVolume, requests }) => [
      area.split(',')[0],
      expectedVolume,
      requests.length,
    ]),
  ).toEqual([
    ['Coimbra', 25, 2],
    ['Sapporo', 20, 1],
  ]);
  expect((await ana.call(listMyStoreRequests)).items).toMatchObject([
    { address: 'Rua Larga 1, Coimbra', status: 'open' },
  ]);
});

it('tells the host at each step from received to opened, and never goes back', async () => {
  const host = await server.signUp();
  const { id } = await host.call(requestStore, { address: 'Bergen, Norway', expectedVolume: 5 });
  await admin.call(answerStoreRequests, {
    ids: [id],
    status: 'planned',
    note: 'Signing next week.',
  });
  const { storeId } = await openShop(server, {
    name: 'Fjord Kiosk',
    country: 'NO',
    lat: 60.39,
    lng: 5.32,
    requestIds: [id],
  });

  const emails = (await server.outbox(host.user.email))
    .filter(({ channel }) => channel === 'email')
    .map(({ body }) => body);
  expect(emails.slice(0, 3)).toEqual(
    ['Fjord Kiosk', 'Signing next week.', 'three to four weeks'].map((text) =>
      expect.stringContaining(text),
    ),
  );
  expect((await host.call(listMyStoreRequests)).items).toMatchObject([
    { status: 'opened', storeId },
  ]);
  expect((await admin.attempt(answerStoreRequests, { ids: [id], status: 'declined' })).status).toBe(
    409,
  );
  expect((await admin.call(listRequestAreas, { answered: true })).items).toMatchObject([
    { country: 'NO' },
  ]);
});

it('needs an address that can be found, and a store to call a request opened', async () => {
  const host = await server.signUp();
  expect(
    (await host.attempt(requestStore, { address: 'qwxz', expectedVolume: 1 })).body.details.fields,
  ).toHaveProperty('address');
  const { id } = await host.call(requestStore, { address: 'Turku', expectedVolume: 1 });
  expect((await admin.attempt(answerStoreRequests, { ids: [id], status: 'opened' })).status).toBe(
    400,
  );
  expect((await host.attempt(answerStoreRequests, { ids: [id], status: 'declined' })).status).toBe(
    403,
  );
});
