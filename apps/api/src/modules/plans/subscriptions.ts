import { bookings } from '@latchway/db/schema/bookings';
import { subscriptions } from '@latchway/db/schema/plans';
import { users } from '@latchway/db/schema/users';
import { planEndsAt } from '@latchway/shared/rules/plans';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { Live } from '../../infra/live/live.ts';

export type SubscriptionRow = typeof subscriptions.$inferSelect;

// The plan's own row won't do, since an account's first booking has none to lock.
const LOCK_ACCOUNT = {
  name: 'lock_account',
  text: 'select from users where id = $1 for no key update',
};

const coveredBy = (userId: string) =>
  and(eq(bookings.userId, userId), eq(bookings.plan, 'weekly'), isNull(bookings.endedAt));

/** A plan follows its payer into offices that they have left, so its bookings are read as the system. */
@Injectable()
export class Subscriptions {
  constructor(
    private readonly db: Database,
    private readonly live: Live,
  ) {}

  /** Held by everything that spends an account's credit or changes its plan. */
  async lockAccount(userId: string): Promise<void> {
    await this.db.query(LOCK_ACCOUNT, [userId]);
  }

  async of(userId: string): Promise<SubscriptionRow | undefined> {
    const [plan] = await this.db.orm
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId));
    return plan;
  }

  countBookings(userId: string): Promise<number> {
    return this.db.asSystem(() => this.db.orm.$count(bookings, coveredBy(userId)));
  }

  /** The offices with keys on this plan, except one that its payer manages. */
  async dependentOffices(userId: string): Promise<string[]> {
    const rows = await this.db.asSystem(() =>
      this.db.orm
        .selectDistinct({ id: bookings.tenantId })
        .from(bookings)
        .innerJoin(users, eq(users.id, bookings.userId))
        .where(
          and(
            coveredBy(userId),
            ne(bookings.tenantId, userId),
            sql`(${users.orgId} = ${bookings.tenantId} and 'manager' = any (${users.roles})) is not true`,
          ),
        ),
    );
    return rows.map(({ id }) => id);
  }

  /** Saves the plan and copies its end to its bookings, which stops or restarts their codes. */
  save(plan: typeof subscriptions.$inferInsert & { cancelAtPeriodEnd: boolean }): Promise<void> {
    const { userId } = plan;
    const endsAt = planEndsAt(plan);
    return this.db.asSystem(async () => {
      await this.db.orm
        .insert(subscriptions)
        .values(plan)
        .onConflictDoUpdate({ target: subscriptions.userId, set: plan });
      const changed = await this.db.orm
        .update(bookings)
        .set({ planEndsAt: endsAt })
        .where(and(coveredBy(userId), sql`${bookings.planEndsAt} is distinct from ${endsAt}`))
        .returning({ tenantId: bookings.tenantId });
      this.live.changed(userId, ...changed.map(({ tenantId }) => tenantId));
    });
  }
}
