import { deleteAccount } from '@latchway/shared/contracts/account';
import { cancelBooking, createBooking } from '@latchway/shared/contracts/bookings';
import { getPlan, listPayments } from '@latchway/shared/contracts/plans';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addKey, openShop, paidFor } from '../../../test/bookings.ts';
import { PRODUCTION, startServer, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { PaymentsService } from './payments.service.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: { BILLING: 'invoice' } });
});
afterAll(() => server.stop());

it('starts plans with no payment, lists each charge, and holds back an account that owes', async () => {
  const [host, { storeId }] = [await server.signUp(), await openShop(server, { capacity: 2 })];
  const book = async (plan: 'weekly' | 'single', paymentRef?: string) =>
    host.attempt(createBooking, { keyId: (await addKey(host)).id, storeId, plan, paymentRef });
  const payments = server.app.get(PaymentsService);
  const charges = async () =>
    (await server.app.get(Database).inBackground(() => payments.charges())).filter(
      ({ email }) => email === host.user.email,
    );

  expect((await book('weekly', paidFor('weekly'))).body.code).toBe('payment_declined');
  expect((await book('weekly')).status).toBe(200);
  expect((await book('single')).status).toBe(200);
  expect((await book('single')).body.code).toBe('store_full');
  server.clock.advance(7 * DAY);
  await server.runJobs();
  expect(
    (await charges()).map(({ plan, state, currency }) => `${plan} ${state} ${currency}`),
  ).toEqual(['weekly invoiced GBP', 'single invoiced GBP', 'weekly invoiced GBP']);

  const [renewal] = (await host.call(listPayments)).items;
  await payments.settle(renewal!.id, 'unpaid');
  server.clock.advance(7 * DAY);
  await server.runJobs();
  expect((await host.call(getPlan)).subscription?.status).toBe('past_due');
  expect((await book('weekly')).body.reason).toContain('invoice is unpaid');

  await payments.settle(renewal!.id, 'paid');
  await server.runJobs();
  expect((await host.call(getPlan)).subscription?.status).toBe('active');
});

it('keeps an account until its charges are paid, so that each has someone to invoice', async () => {
  const [host, { storeId }] = [await server.signUp(), await openShop(server)];
  const keyId = (await addKey(host)).id;
  await host.call(
    cancelBooking,
    await host.call(createBooking, { keyId, storeId, plan: 'weekly' }),
  );
  const [charge] = (await host.call(listPayments)).items;
  const payments = server.app.get(PaymentsService);

  expect((await host.attempt(deleteAccount)).body.code).toBe('unpaid_charge');
  await payments.settle(charge!.id, 'unpaid');
  expect((await host.attempt(deleteAccount)).body.code).toBe('unpaid_charge');
  await payments.settle(charge!.id, 'paid');
  expect((await host.attempt(deleteAccount)).status).toBe(200);
});

it('refuses a local reference in production', async () => {
  const production = await startServer({ env: PRODUCTION });
  const order = { userId: crypto.randomUUID(), plan: 'single', country: 'GB' } as const;
  await expect(
    production.app.get(PaymentsService).redeem(order, paidFor('single')),
  ).rejects.toMatchObject({ code: 'payment_declined' });
  await production.stop();
});
