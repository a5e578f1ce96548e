import { getBooking } from '@latchway/shared/contracts/bookings';
import { releaseKeys } from '@latchway/shared/contracts/counter';
import { listEvents } from '@latchway/shared/contracts/events';
import { getKey } from '@latchway/shared/contracts/keys';
import { setSupportConsent } from '@latchway/shared/contracts/support';
import {
  findDeskStores,
  helpCollector,
  liftLock,
  listSupportLog,
  lookUpBookings,
  recordLoss,
  resendPass,
} from '@latchway/shared/contracts/support-desk';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addCode, openShop, storeKeys, type Shop } from '../../../test/bookings.ts';
import { guessWrong, tokenOf } from '../../../test/counter.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';

const reason = 'Guest called at 01:10';
let server: TestServer;
let agent: Client;
let host: Client;
let shop: Shop;

beforeAll(async () => {
  server = await startServer();
  agent = await server.signIn('support@example.com');
});
beforeEach(async () => {
  [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
});
afterAll(() => server.stop());

const release = async (code: string) =>
  (await shop.partner.attempt(releaseKeys, { storeId: shop.storeId, code })).body;
const expectInActivity = async (keyId: string) =>
  expect((await host.call(listEvents, { keyId })).items).toContainEqual(
    expect.objectContaining({ actorType: 'support', note: expect.stringContaining(reason) }),
  );

it('finds a booking by each clue, masked, and logs every look-up', async () => {
  const booking = await storeKeys(host, shop);
  const guest = await addCode(host, booking, {
    recipientPhone: '+12025550144',
    recipientEmail: 'finder@example.org',
  });
  const clues = [
    { code: guest.code, storeId: shop.storeId },
    { phone: '+1 (202) 555-0144' },
    { email: 'Finder@example.org' },
    { email: host.user.email },
    { bookingId: booking.id },
    { codeId: guest.id },
  ];
  for (const clue of clues) {
    const { items } = await agent.call(lookUpBookings, clue);
    expect(items).toMatchObject([{ id: booking.id, status: 'stored' }]);
    expect(items[0]!.codes[0]!.maskedCode).toBe(`••••${guest.code.slice(4)}`);
    for (const secret of [`"${guest.code}"`, `"${booking.dropCode}"`, tokenOf(guest), 'Mews'])
      expect(JSON.stringify(items)).not.toContain(secret);
  }
  const log = await server.sql('select detail from support_log where $1 = any (booking_ids)', [
    booking.id,
  ]);
  expect(log).toHaveLength(clues.length);
  expect(JSON.stringify(log)).not.toMatch(/finder|5550144/);
});

it('wants exactly one clue, from an agent', async () => {
  for (const clue of [
    {},
    { code: '123456' },
    { phone: 'none' },
    { phone: '+12025550144', email: 'a@example.org' },
  ]) {
    expect((await agent.attempt(lookUpBookings, clue)).status).toBe(400);
  }
  expect((await agent.call(lookUpBookings, { email: 'nobody@example.org' })).items).toEqual([]);
  expect((await host.attempt(lookUpBookings, { email: host.user.email })).status).toBe(403);
});

it('resends a pass only to the recorded address', async () => {
  const booking = await storeKeys(host, shop);
  const { id, code } = await addCode(host, booking, {
    recipientEmail: 'again@example.org',
    send: false,
  });
  await agent.http('POST', `/support/codes/${id}/resend`, {
    channel: 'email',
    reason,
    to: 'thief@example.org',
  });
  expect((await server.outbox('again@example.org'))[0]!.body).toContain(code);
  expect(await server.outbox('thief@example.org')).toEqual([]);
  expect((await agent.attempt(resendPass, { id, channel: 'sms', reason })).status).toBe(409);
  await expectInActivity(booking.keyId);
});

it('lets a collector in only where the owner allows it, and with a reason', async () => {
  const booking = await storeKeys(host, shop);
  const { id, code } = await addCode(host, booking, {
    validFrom: server.clock.after(DAY).toISOString(),
  });
  expect((await agent.attempt(helpCollector, { id, reason })).body.code).toBe('help_not_allowed');
  await host.call(setSupportConsent, { allowed: true });
  expect((await agent.attempt(helpCollector, { id, reason: ' ' })).status).toBe(400);
  expect((await release(code)).code).toBe('code_too_early');

  await agent.call(helpCollector, { id, reason });
  expect((await release(code)).action).toBe('release');
  await expectInActivity(booking.keyId);
});

it('lifts a store’s lock', async () => {
  const booking = await storeKeys(host, shop);
  const { code } = await addCode(host, booking);
  await guessWrong(server, shop, 5);
  expect((await agent.call(findDeskStores)).items.map(({ id }) => id)).toEqual([shop.storeId]);
  expect((await agent.call(findDeskStores, { q: 'lantern market' })).items).not.toEqual([]);

  await agent.call(liftLock, { id: shop.storeId, bookingId: booking.id, reason });
  expect((await release(code)).action).toBe('release');
  expect((await agent.attempt(liftLock, { id: shop.storeId, reason })).body.code).toBe(
    'not_locked',
  );
  await expectInActivity(booking.keyId);
});

it('records a loss, which ends the booking', async () => {
  const { id, keyId } = await storeKeys(host, shop);
  await agent.call(recordLoss, { id, reason });
  expect((await host.call(getBooking, { id })).status).toBe('cancelled');
  expect((await host.call(getKey, { id: keyId })).status).toBe('lost');
  expect((await agent.attempt(recordLoss, { id, reason })).status).toBe(409);
  await expectInActivity(keyId);
});

it('puts the code of the guest who wrote before the booking’s others', async () => {
  const booking = await storeKeys(host, shop);
  const { id } = await addCode(host, booking);
  await addCode(host, booking);
  const { items } = await agent.call(lookUpBookings, { codeId: id });
  expect(items[0]!.codes[0]).toMatchObject({ id, matches: true });
});

it('shows the log to an admin, and to no agent', async () => {
  const { id } = await storeKeys(host, shop);
  await agent.call(lookUpBookings, { bookingId: id });
  await agent.call(recordLoss, { id, reason: 'Drawer flooded' });
  const admin = await server.signIn('admin@example.com');
  const loss = {
    act: 'loss',
    agentName: agent.user.name,
    storeName: expect.any(String),
    bookingIds: [id],
  };

  const first = await admin.call(listSupportLog, { limit: 1 });
  expect(first.items).toMatchObject([loss]);
  const next = await admin.call(listSupportLog, { limit: 1, cursor: first.nextCursor! });
  expect(next.items).toMatchObject([{ act: 'look_up', detail: id, storeName: loss.storeName }]);
  expect((await admin.call(listSupportLog, { q: 'flood' })).items).toMatchObject([loss]);
  expect((await agent.attempt(listSupportLog)).status).toBe(403);
});
