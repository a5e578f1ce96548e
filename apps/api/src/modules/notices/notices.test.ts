import {
  countUnreadNotices,
  getNoticePreferences,
  listNotices,
  markNoticesRead,
  setNoticePreference,
} from '@latchway/shared/contracts/notices';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openShop, storeKeys, type Shop } from '../../../test/bookings.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let shop: Shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

test('notices page newest first, and only those seen are marked read', async () => {
  const host = await server.signUp();
  const [older, newer] = [
    await storeKeys(host, shop, 'single'),
    await storeKeys(host, shop, 'single'),
  ];
  const first = await host.call(listNotices, { limit: 1 });
  const second = await host.call(listNotices, { limit: 1, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ link }) => link)).toEqual([
    `/bookings/${newer.id}`,
    `/bookings/${older.id}`,
  ]);
  expect(second.nextCursor).toBeNull();

  await (await server.signUp()).call(markNoticesRead, { upTo: first.items[0].sequence });
  await host.call(markNoticesRead, { upTo: second.items[0].sequence });
  expect(await host.call(countUnreadNotices)).toEqual({ count: 1 });
});

test('a topic switched off for one channel still arrives on the other', async () => {
  const host = await server.signUp();
  const channelsUsed = async () =>
    (await server.outbox(host.user.email)).map(({ channel }) => channel).sort();
  await host.call(setNoticePreference, { topic: 'dropOffs', channel: 'email', isOn: false });
  expect((await host.call(getNoticePreferences)).topics).toContainEqual({
    topic: 'dropOffs',
    push: true,
    email: false,
  });
  await storeKeys(host, shop, 'single');
  expect(await channelsUsed()).toEqual(['push']);

  await host.call(setNoticePreference, { topic: 'dropOffs', channel: 'email', isOn: true });
  await host.call(setNoticePreference, { topic: 'dropOffs', channel: 'push', isOn: false });
  await storeKeys(host, shop, 'single');
  expect(await channelsUsed()).toEqual(['email', 'push']);
});
