import { subscriptions } from '@latchway/db/schema/plans';
import {
  endWarningDue,
  GRACE_HOURS,
  isRenewalDue,
  nextPeriodEnd,
  planEndsAt,
  planStatusAt,
  WARNING_HOURS,
} from '@latchway/shared/rules/plans';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, ne, or, sql } from 'drizzle-orm';
import { Clock, HOUR } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { eachApart } from '../../infra/jobs/each-apart.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Notifier, type NewNotice } from '../../infra/messages/notifier.ts';
import { PaymentsService } from './payments.service.ts';
import { Subscriptions, type SubscriptionRow } from './subscriptions.ts';

/** Renews, warns about and ends weekly plans as their time comes. */
@Injectable()
export class Renewals {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    private readonly payments: PaymentsService,
    private readonly subscriptions: Subscriptions,
    jobs: Jobs,
  ) {
    jobs.every('advance-plans', '* * * * *', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const { status, periodEnd, cancelAtPeriodEnd, warnedHours, userId } = subscriptions;
    const owesWarning = WARNING_HOURS.map((hours) =>
      and(
        lte(periodEnd, this.clock.after(hours * HOUR)),
        sql`coalesce(${warnedHours} > ${hours}, true)`,
      ),
    );
    const due = await this.db.orm
      .select({ userId })
      .from(subscriptions)
      .where(
        and(
          ne(status, 'cancelled'),
          or(
            lte(periodEnd, this.clock.now()),
            and(eq(cancelAtPeriodEnd, true), or(...owesWarning)),
          ),
        ),
      );
    await eachApart(this.db, due, (plan) => this.advance(plan.userId));
  }

  private async advance(userId: string): Promise<void> {
    await this.subscriptions.lockAccount(userId);
    const plan = await this.subscriptions.of(userId);
    if (!plan || plan.status === 'cancelled') return;
    const now = this.clock.now();

    if (planStatusAt(plan, now) === 'cancelled') {
      await this.subscriptions.save({ ...plan, status: 'cancelled', periodEnd: planEndsAt(plan)! });
      return this.tell(userId, 'plan_ended');
    }
    if (isRenewalDue(plan, now)) {
      if (await this.renew(plan, now)) return;
      if (plan.status === 'active') {
        await this.subscriptions.save({ ...plan, status: 'past_due', warnedHours: GRACE_HOURS });
        return this.tell(userId, 'plan_past_due', planEndsAt({ ...plan, status: 'past_due' }));
      }
    }
    const warnedHours = endWarningDue(plan, plan.warnedHours, now);
    if (warnedHours === null) return;
    await this.subscriptions.save({ ...plan, warnedHours });
    if ((await this.subscriptions.countBookings(userId)) > 0) {
      await this.tell(userId, 'plan_ending', planEndsAt(plan));
    }
  }

  /** Credit pays first. A renewal fails while the operator has an earlier charge marked unpaid. */
  private async renew(plan: SubscriptionRow, now: Date): Promise<boolean> {
    const { userId, country } = plan;
    let payment = (await this.payments.credit(userId)).find((credit) => credit.plan === 'weekly');
    if (!payment && (await this.payments.owesMoney(userId))) return false;
    payment ??= await this.payments.charge({ userId, country, plan: 'weekly' });
    await this.payments.spend(payment.id);
    await this.subscriptions.save({
      ...plan,
      status: 'active',
      paymentRef: payment.paymentRef,
      periodEnd: nextPeriodEnd(plan.periodEnd, now),
      warnedHours: null,
    });
    return true;
  }

  private async tell(
    userId: string,
    kind: `plan_${'ending' | 'ended' | 'past_due'}`,
    end?: Date | null,
  ) {
    // Hours, since a plan has no time zone of its own.
    const hours =
      end && Math.max(1, Math.round((end.getTime() - this.clock.now().getTime()) / HOUR));
    const notice = (to: string[], wording: string, link: string): NewNotice => ({
      to,
      kind,
      link,
      email: true,
      text: (t) => ({
        title: t(`plans:notices.${wording}.title`, { hours }),
        body: t(`plans:notices.${wording}.body`, { hours }),
      }),
    });
    const offices = await this.subscriptions.dependentOffices(userId);
    await this.notifier.send([
      notice([userId], kind, '/account/plan'),
      notice(offices, end ? 'office_plan_ending' : 'office_plan_ended', '/keys?status=in_store'),
    ]);
  }
}
