import type { PlanOffer, PlanOverview, Subscription } from '@latchway/shared/contracts/plans';
import { PLANS, type Plan } from '@latchway/shared/contracts/vocabulary';
import {
  coversNewBookings,
  nextPeriodEnd,
  planEndsAt,
  planStatusAt,
} from '@latchway/shared/rules/plans';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { PricesService } from '../prices/prices.service.ts';
import { declined, PaymentsService, type Order } from './payments.service.ts';
import { Subscriptions, type SubscriptionRow } from './subscriptions.ts';

const settings = z.object({ WEEKLY_BOOKING_CAP: z.coerce.number().int().min(1).default(50) });

/** What would pay for one more booking. */
export type Cover =
  | { kind: 'plan'; endsAt: Date | null }
  | { kind: 'credit'; payment: { id: string; paymentRef: string } }
  | { kind: 'invoice' | 'payment' | 'cap_reached' };

const noPlan = () => new Refusal(409, 'no_plan', 'plans:noPlan');

@Injectable()
export class PlansService {
  readonly weeklyCap: number;

  constructor(
    private readonly clock: Clock,
    private readonly payments: PaymentsService,
    private readonly prices: PricesService,
    private readonly subscriptions: Subscriptions,
    config: Config,
  ) {
    this.weeklyCap = config.read(settings).WEEKLY_BOOKING_CAP;
  }

  async offers(userId: string, country: string): Promise<PlanOffer[]> {
    const price = await this.prices.forCountry(country);
    return Promise.all(
      PLANS.map(async (plan) => ({
        plan,
        amount: price[plan],
        currency: price.currency,
        cover: (await this.coverFor(userId, plan)).kind,
      })),
    );
  }

  /** Locks the account until the transaction ends, and turns the reference, if any, into credit. */
  async accept(order: Order, paymentRef?: string | null): Promise<void> {
    await this.subscriptions.lockAccount(order.userId);
    if (paymentRef) await this.payments.redeem(order, paymentRef);
  }

  /** After `accept`: makes sure that `pay` will succeed, and spends nothing. */
  async secureCover({ userId, plan }: Order): Promise<Cover> {
    return this.insistOn(userId, await this.coverFor(userId, plan));
  }

  /** Pays for one booking from a secured cover, starting the weekly plan if need be. */
  async pay(
    order: Order,
    cover: Cover,
  ): Promise<{ paymentId: string | null; planEndsAt: Date | null }> {
    if (cover.kind === 'plan') return { paymentId: null, planEndsAt: cover.endsAt };
    const payment = cover.kind === 'credit' ? cover.payment : await this.payments.charge(order);
    await this.payments.spend(payment.id);
    if (order.plan === 'single') return { paymentId: payment.id, planEndsAt: null };
    await this.subscriptions.save({
      userId: order.userId,
      country: order.country,
      status: 'active',
      paymentRef: payment.paymentRef,
      periodEnd: nextPeriodEnd(null, this.clock.now()),
      cancelAtPeriodEnd: false,
      warnedHours: null,
    });
    return { paymentId: null, planEndsAt: null };
  }

  async overview(userId: string): Promise<PlanOverview> {
    const [plan, credit, weeklyBookings] = await Promise.all([
      this.subscriptions.of(userId),
      this.payments.credit(userId),
      this.subscriptions.countBookings(userId),
    ]);
    const creditFor = (wanted: Plan) => credit.filter((payment) => payment.plan === wanted).length;
    return {
      subscription: plan ? await this.describe(plan) : null,
      billing: this.payments.mode,
      weeklyBookings,
      weeklyCap: this.weeklyCap,
      credit: { weekly: creditFor('weekly'), single: creditFor('single') },
    };
  }

  async cancel(userId: string): Promise<PlanOverview> {
    const plan = await this.lockPlan(userId);
    if (!plan.cancelAtPeriodEnd)
      await this.subscriptions.save({ ...plan, cancelAtPeriodEnd: true });
    return this.overview(userId);
  }

  async resume(userId: string, paymentRef?: string | null): Promise<PlanOverview> {
    const plan = await this.lockPlan(userId);
    const order: Order = { userId, plan: 'weekly', country: plan.country };
    if (paymentRef) await this.payments.redeem(order, paymentRef);
    if (coversNewBookings(plan, this.clock.now())) {
      await this.subscriptions.save({ ...plan, cancelAtPeriodEnd: false, warnedHours: null });
    } else {
      await this.pay(order, await this.insistOn(userId, await this.fundsFor(userId, 'weekly')));
    }
    return this.overview(userId);
  }

  private async lockPlan(userId: string): Promise<SubscriptionRow> {
    await this.subscriptions.lockAccount(userId);
    const plan = await this.subscriptions.of(userId);
    if (!plan) throw noPlan();
    return plan;
  }

  private async coverFor(userId: string, wanted: Plan): Promise<Cover> {
    if (wanted === 'weekly') {
      const [plan, covered] = await Promise.all([
        this.subscriptions.of(userId),
        this.subscriptions.countBookings(userId),
      ]);
      if (covered >= this.weeklyCap) return { kind: 'cap_reached' };
      if (plan && coversNewBookings(plan, this.clock.now()))
        return { kind: 'plan', endsAt: planEndsAt(plan) };
    }
    return this.fundsFor(userId, wanted);
  }

  private async fundsFor(userId: string, wanted: Plan): Promise<Cover> {
    const payment = (await this.payments.credit(userId)).find(({ plan }) => plan === wanted);
    if (payment) return { kind: 'credit', payment };
    return { kind: this.payments.mode === 'invoice' ? 'invoice' : 'payment' };
  }

  private async insistOn(userId: string, cover: Cover): Promise<Cover> {
    if (cover.kind === 'cap_reached') {
      throw new Refusal(409, 'weekly_cap_reached', 'plans:capReached', { cap: this.weeklyCap });
    }
    if (cover.kind === 'payment') throw declined('needed');
    if (cover.kind === 'invoice' && (await this.payments.owesMoney(userId)))
      throw declined('unpaid');
    return cover;
  }

  private async describe(plan: SubscriptionRow): Promise<Subscription> {
    const { weekly: amount, currency } = await this.prices.forCountry(plan.country);
    return {
      ...plan,
      plan: 'weekly',
      status: planStatusAt(plan, this.clock.now()),
      periodEnd: plan.periodEnd.toISOString(),
      endsAt: planEndsAt(plan)?.toISOString() ?? null,
      amount,
      currency,
    };
  }
}
