import { randomUUID } from 'node:crypto';
import { payments } from '@latchway/db/schema/plans';
import { users } from '@latchway/db/schema/users';
import { id, instant, type Page } from '@latchway/shared/contracts/fields';
import type { Payment, PlanOverview } from '@latchway/shared/contracts/plans';
import type { Plan } from '@latchway/shared/contracts/vocabulary';
import { isLocalPaymentFor, localPaymentRef } from '@latchway/shared/rules/plans';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, isNull, lt, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { PricesService } from '../prices/prices.service.ts';

type PaymentRow = typeof payments.$inferSelect;

export interface Order {
  userId: string;
  plan: Plan;
  /** Of the store; it decides the price. */
  country: string;
}

export const declined = (why: 'needed' | 'unverified' | 'alreadyUsed' | 'unpaid'): Refusal =>
  new Refusal(402, 'payment_declined', `plans:declined.${why}`);

/** The money has been taken whatever the answer, so a refusal must not undo its redemption. */
export function keepPayment(error: unknown): never {
  throw error instanceof Refusal ? error.keepWrites() : error;
}

const toPayment = (row: PaymentRow): Payment => ({
  ...row,
  state: row.spentAt === null && row.settlement !== 'unpaid' ? 'credit' : row.settlement,
  createdAt: row.createdAt.toISOString(),
});

/** Money comes in as credit and is spent from there, so a payment that buys nothing is never lost. */
@Injectable()
export class PaymentsService {
  readonly mode: PlanOverview['billing'];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly prices: PricesService,
  ) {
    this.mode = config.settings.BILLING ?? 'purchase';
  }

  /** Checks a reference from the app's `Billing` and turns it into credit, once. */
  async redeem(order: Order, paymentRef: string): Promise<void> {
    const trustsLocal = this.config.isLocal && this.mode === 'purchase';
    if (!trustsLocal || !isLocalPaymentFor(order.plan, paymentRef)) throw declined('unverified');
    const reference = paymentRef.toLowerCase();
    if (await this.add(order, reference, 'paid')) return;
    // Offering one's own unspent payment again is a retry, not a second redemption.
    const credit = await this.credit(order.userId);
    if (!credit.some((payment) => payment.paymentRef === reference)) throw declined('alreadyUsed');
  }

  /** Unspent payments, oldest first. */
  credit(userId: string): Promise<PaymentRow[]> {
    return this.db.orm
      .select()
      .from(payments)
      .where(
        and(
          eq(payments.userId, userId),
          isNull(payments.spentAt),
          ne(payments.settlement, 'unpaid'),
        ),
      )
      .orderBy(payments.createdAt);
  }

  async owesMoney(userId: string): Promise<boolean> {
    const unpaid = and(eq(payments.userId, userId), eq(payments.settlement, 'unpaid'));
    return (await this.db.orm.$count(payments, unpaid)) > 0;
  }

  /** Counts a charge that the operator has yet to invoice, or to mark paid. */
  async hasOpenCharge(userId: string): Promise<boolean> {
    const open = and(eq(payments.userId, userId), ne(payments.settlement, 'paid'));
    return (await this.db.orm.$count(payments, open)) > 0;
  }

  /** Bills the account with nobody at a payment sheet: an invoice line, or a local renewal. */
  async charge(order: Order): Promise<PaymentRow> {
    const charged =
      this.mode === 'invoice'
        ? await this.add(order, `invoice:${order.plan}:${randomUUID()}`, 'invoiced')
        : await this.add(order, localPaymentRef(order.plan, randomUUID()), 'paid');
    return charged!;
  }

  spend(paymentId: string): Promise<unknown> {
    return this.change(paymentId, { spentAt: this.clock.now() });
  }

  returnToCredit(paymentId: string): Promise<unknown> {
    return this.change(paymentId, { spentAt: null });
  }

  /** The operator's word on a charge. False if there is no such charge. */
  async settle(paymentId: string, settlement: 'paid' | 'unpaid'): Promise<boolean> {
    return (await this.change(paymentId, { settlement })).length > 0;
  }

  async list(
    userId: string,
    { cursor, limit }: { cursor?: string; limit: number },
  ): Promise<Page<Payment>> {
    const after = readCursor(cursor, z.tuple([instant, id]));
    const rows = await this.db.orm
      .select()
      .from(payments)
      .where(
        and(
          eq(payments.userId, userId),
          after &&
            sql`(${payments.createdAt}, ${payments.id}) < (${new Date(after[0])}, ${after[1]})`,
        ),
      )
      .orderBy(desc(payments.createdAt), desc(payments.id))
      .limit(limit + 1);
    return toPage(rows, limit, toPayment, (row) => [row.createdAt, row.id]);
  }

  /** Every account's charges from `from` and before `to`, for the operator to invoice. */
  async charges(from?: Date, to?: Date): Promise<(Payment & { email: string | null })[]> {
    const rows = await this.db.orm
      .select({ payment: payments, email: users.email })
      .from(payments)
      .leftJoin(users, eq(users.id, payments.userId))
      .where(and(from && gte(payments.createdAt, from), to && lt(payments.createdAt, to)))
      .orderBy(payments.createdAt);
    return rows.map(({ payment, email }) => ({
      ...toPayment(payment),
      state: payment.settlement,
      email,
    }));
  }

  private async add(
    { userId, plan, country }: Order,
    paymentRef: string,
    settlement: PaymentRow['settlement'],
  ): Promise<PaymentRow | undefined> {
    const { currency, [plan]: amount } = await this.prices.forCountry(country);
    const [added] = await this.db.asSystem(() =>
      this.db.orm
        .insert(payments)
        .values({
          userId,
          plan,
          paymentRef,
          amount,
          currency,
          settlement,
          createdAt: this.clock.now(),
        })
        .onConflictDoNothing()
        .returning(),
    );
    return added;
  }

  private change(paymentId: string, values: Partial<PaymentRow>): Promise<unknown[]> {
    return this.db.asSystem(() =>
      this.db.orm
        .update(payments)
        .set(values)
        .where(eq(payments.id, paymentId))
        .returning({ id: payments.id }),
    );
  }
}
