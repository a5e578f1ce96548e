import { z } from 'zod';
import { PLAN_STATUSES } from '../rules/plans.ts';
import { bookedStore, KEY_OWNERS, paymentRef } from './bookings.ts';
import { defineCall } from './call.ts';
import { id, instant, nothing, pageOf, paging } from './fields.ts';
import { PLANS } from './vocabulary.ts';

/** `amount` is in whole minor units. */
const money = { amount: z.number(), currency: z.string() };

/** `purchase` goes through the app's `Billing`; with `invoice` the operator bills afterwards. */
export const billingMode = z.enum(['purchase', 'invoice']);

export const subscription = z.object({
  id,
  userId: id,
  plan: z.literal('weekly'),
  status: z.enum(PLAN_STATUSES),
  paymentRef: z.string(),
  periodEnd: instant,
  cancelAtPeriodEnd: z.boolean(),
  /** When collection codes stop; null while the plan renews. */
  endsAt: instant.nullable(),
  ...money,
});
export type Subscription = z.infer<typeof subscription>;

export const planOverview = z.object({
  subscription: subscription.nullable(),
  billing: billingMode,
  weeklyBookings: z.number(),
  weeklyCap: z.number(),
  /** Payments that the next booking or renewal of that plan will use. */
  credit: z.object({ weekly: z.number(), single: z.number() }),
});
export type PlanOverview = z.infer<typeof planOverview>;

export const payment = z.object({
  id,
  plan: z.enum(PLANS),
  ...money,
  state: z.enum(['paid', 'credit', 'invoiced', 'unpaid']),
  createdAt: instant,
});
export type Payment = z.infer<typeof payment>;

export const getPlan = defineCall({
  method: 'GET',
  path: '/plan',
  summary: 'The weekly plan and credit of this account',
  access: KEY_OWNERS,
  input: nothing,
  output: planOverview,
});

export const cancelPlan = defineCall({
  method: 'POST',
  path: '/plan/cancel',
  summary: 'Stop renewing; the plan stays active until `periodEnd`',
  access: KEY_OWNERS,
  input: nothing,
  output: planOverview,
});

export const resumePlan = defineCall({
  method: 'POST',
  path: '/plan/resume',
  summary: 'Take the plan up again; a payment is needed once its period is over',
  access: KEY_OWNERS,
  input: z.object({ paymentRef: paymentRef.nullish() }),
  output: planOverview,
});

export const listPayments = defineCall({
  method: 'GET',
  path: '/plan/payments',
  summary: 'Payments and invoiced charges, newest first',
  access: KEY_OWNERS,
  input: z.object(paging),
  output: pageOf(payment),
});

export const planOffer = z.object({
  plan: z.enum(PLANS),
  ...money,
  /** What pays for a booking made now; `cap_reached` means that the plan takes no more keys. */
  cover: z.enum(['payment', 'invoice', 'plan', 'credit', 'cap_reached']),
});
export type PlanOffer = z.infer<typeof planOffer>;

export const quote = z.object({
  key: z.object({ label: z.string(), isLost: z.boolean(), liveBookingId: id.nullable() }),
  store: bookedStore.extend({ free: z.number() }),
  offers: z.array(planOffer),
  weeklyCap: z.number(),
});
export type Quote = z.infer<typeof quote>;

export const getQuote = defineCall({
  method: 'GET',
  path: '/booking-quote',
  summary: 'What each plan would cost this account at a store, in the store’s currency',
  access: KEY_OWNERS,
  apiKeys: true,
  input: z.object({ keyId: id, storeId: id }),
  output: quote,
});
