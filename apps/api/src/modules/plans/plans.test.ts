import {
  createBooking,
  getBooking,
  issueRetrievalCode,
  listBookings,
  takeOverBooking,
} from '@latchway/shared/contracts/bookings';
import { releaseKeys } from '@latchway/shared/contracts/counter';
import {
  cancelPlan,
  getPlan,
  getQuote,
  listPayments,
  resumePlan,
} from '@latchway/shared/contracts/plans';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { addCode, addKey, openShop, paidFor, reserve, storeKeys } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { DAY, HOUR } from '../../infra/clock.ts';
import { PaymentsService } from './payments.service.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: { WEEKLY_BOOKING_CAP: '2' } });
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const planOf = async (host: Client) => (await host.call(getPlan)).subscription!;
const pushesAbout = async (host: Client, words: string) =>
  (await server.outbox(host.user.email)).filter(
    ({ channel, body }) => channel === 'push' && body.includes(words),
  );
async function runJobsAt(moment: string, offset = 0) {
  server.clock.set(new Date(Date.parse(moment) + offset));
  await server.runJobs();
}

it('declines a missing, malformed, mismatched or spent reference, and books nothing', async () => {
  const [host, { storeId }] = [await server.signUp(), await openShop(server)];
  const spent = paidFor('single');
  await host.call(createBooking, {
    keyId: (await addKey(host)).id,
    storeId,
    plan: 'single',
    paymentRef: spent,
  });
  const { id: keyId } = await addKey(host);

  const shouted = spent.replace(/[^:]+$/, (uuid) => uuid.toUpperCase());
  for (const paymentRef of [undefined, 'declined', paidFor('weekly'), spent, shouted]) {
    const answer = await host.attempt(createBooking, {
      keyId,
      storeId,
      plan: 'single',
      paymentRef,
    });
    expect(answer).toMatchObject({ status: 402, body: { code: 'payment_declined' } });
  }
  expect((await host.call(listBookings, { keyId })).items).toEqual([]);
});

it('quotes in the store’s currency, and covers weekly bookings up to the cap', async () => {
  const host = await server.signUp();
  const { storeId } = await openShop(server, { country: 'JP', lat: 35.68, lng: 139.76 });
  const [second, third] = [await addKey(host), await addKey(host)];
  const weekly = async () =>
    (await host.call(getQuote, { keyId: third.id, storeId })).offers.find(
      ({ plan }) => plan === 'weekly',
    );

  expect(await weekly()).toMatchObject({ currency: 'JPY', cover: 'payment' });
  await reserve(host, { storeId });
  expect((await weekly())?.cover).toBe('plan');
  await host.call(createBooking, { keyId: second.id, storeId, plan: 'weekly' });
  expect((await weekly())?.cover).toBe('cap_reached');
  expect(
    (await host.attempt(createBooking, { keyId: third.id, storeId, plan: 'weekly' })).body.code,
  ).toBe('weekly_cap_reached');
  expect((await host.call(listPayments)).items).toMatchObject([
    { plan: 'weekly', currency: 'JPY', state: 'paid' },
  ]);
});

it('renews once at the end of each period', async () => {
  const host = await server.signUp();
  await storeKeys(host, await openShop(server));
  const { periodEnd } = await planOf(host);
  await runJobsAt(periodEnd, HOUR);
  await server.runJobs();

  expect(Date.parse((await planOf(host)).periodEnd) - Date.parse(periodEnd)).toBe(7 * DAY);
  expect((await host.call(listPayments)).items).toHaveLength(2);
});

it('keeps a cancelled plan active until periodEnd, warns twice, and then shows it cancelled', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const entry = { storeId: shop.storeId, code: (await addCode(host, booking)).code };
  const { subscription } = await host.call(cancelPlan);
  const { periodEnd } = subscription!;
  expect(subscription).toMatchObject({
    status: 'active',
    cancelAtPeriodEnd: true,
    endsAt: periodEnd,
  });

  for (const hoursLeft of [100, 72, 50, 24, 1]) await runJobsAt(periodEnd, -hoursLeft * HOUR);
  expect(await pushesAbout(host, 'Collection codes stop when it ends')).toHaveLength(2);
  expect((await planOf(host)).status).toBe('active');

  server.clock.set(periodEnd);
  expect((await planOf(host)).status).toBe('cancelled');
  expect((await shop.partner.attempt(releaseKeys, entry)).body.code).toBe('collections_stopped');
  await server.runJobs();
  await server.runJobs();
  expect(await pushesAbout(host, 'Collection codes have stopped')).toHaveLength(1);
  expect((await host.call(listPayments)).items).toHaveLength(1);
  expect(await host.call(issueRetrievalCode, { id: booking.id })).toMatchObject({
    status: 'stored',
    retrievalOnly: true,
  });

  expect((await host.attempt(resumePlan)).body.code).toBe('payment_declined');
  await host.call(resumePlan, { paymentRef: paidFor('weekly') });
  expect((await shop.partner.call(releaseKeys, entry)).action).toBe('release');
});

it('resumes for nothing within the period', async () => {
  const host = await server.signUp();
  expect((await host.attempt(cancelPlan)).body.code).toBe('no_plan');
  const { id } = await storeKeys(host, await openShop(server));
  await host.call(cancelPlan);
  expect((await host.call(getBooking, { id })).planEndsAt).not.toBeNull();

  expect((await host.call(resumePlan)).subscription).toMatchObject({
    cancelAtPeriodEnd: false,
    endsAt: null,
  });
  expect((await host.call(getBooking, { id })).planEndsAt).toBeNull();
  expect((await host.call(listPayments)).items).toHaveLength(1);
});

it('lets guests in for three days after a failed renewal, then ends the plan', async () => {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  const booking = await storeKeys(host, shop);
  const { code } = await addCode(host, booking);
  const [payment] = (await host.call(listPayments)).items;
  await server.app.get(PaymentsService).settle(payment!.id, 'unpaid');
  const { periodEnd } = await planOf(host);

  await runJobsAt(periodEnd);
  await runJobsAt(periodEnd, HOUR);
  expect((await planOf(host)).status).toBe('past_due');
  expect(await pushesAbout(host, 'keep working for another')).toHaveLength(1);
  await shop.partner.call(releaseKeys, { storeId: shop.storeId, code });

  await runJobsAt(periodEnd, 72 * HOUR);
  expect((await planOf(host)).status).toBe('cancelled');
  expect((await host.call(getBooking, { id: booking.id })).status).toBe('expired');
});

it('warns an office whose keys are on a colleague’s plan, and lets it take them over', async () => {
  const [staff, manager] = [
    await server.signIn('staff@example.com'),
    await server.signIn('manager@example.com'),
  ];
  const shop = await openShop(server);
  const booking = await storeKeys(staff, shop);
  const { id } = booking;
  const { code } = await addCode(staff, booking);
  const { periodEnd } = (await staff.call(cancelPlan)).subscription!;
  await runJobsAt(periodEnd, -24 * HOUR);
  expect(await pushesAbout(manager, 'Move to my plan')).toHaveLength(1);
  await runJobsAt(periodEnd);

  expect((await (await server.signUp()).attempt(takeOverBooking, { id })).status).toBe(404);
  expect((await manager.attempt(takeOverBooking, { id })).body.code).toBe('payment_declined');
  expect(await manager.call(takeOverBooking, { id, paymentRef: paidFor('weekly') })).toMatchObject({
    userId: manager.user.id,
    retrievalOnly: false,
  });
  expect((await shop.partner.call(releaseKeys, { storeId: shop.storeId, code })).action).toBe(
    'release',
  );
  expect((await staff.call(getPlan)).weeklyBookings).toBe(0);
});
