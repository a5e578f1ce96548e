import { invitations } from '@latchway/db/schema/invitations';
import { orgs } from '@latchway/db/schema/orgs';
import { stores } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { Invitation } from '@latchway/shared/contracts/invitations';
import { Injectable } from '@nestjs/common';
import { desc, eq, type SQL } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';

export type InvitationRow = typeof invitations.$inferSelect;

export const isUnanswered = eq(invitations.status, 'pending');

/** The table is closed to tenants, so the conditions given here are its only guard. */
@Injectable()
export class InvitationRecords {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async describe(condition: SQL | undefined): Promise<Invitation[]> {
    const rows = await this.db.asSystem(() =>
      this.db.orm
        .select({ row: invitations, office: orgs.name, store: stores.name, inviter: users.name })
        .from(invitations)
        .leftJoin(orgs, eq(orgs.id, invitations.orgId))
        .leftJoin(stores, eq(stores.id, invitations.storeId))
        .leftJoin(users, eq(users.id, invitations.inviterId))
        .where(condition)
        .orderBy(desc(invitations.createdAt))
        .limit(500),
    );
    return rows.map(({ row, office, store, inviter }) => ({
      ...row,
      placeName: office ?? store,
      inviterName: inviter ?? office ?? 'Latchway',
      status:
        row.status === 'pending' && row.expiresAt <= this.clock.now() ? 'expired' : row.status,
      expiresAt: row.expiresAt.toISOString(),
    }));
  }

  /** Gives the rows that it changed. */
  mark(status: InvitationRow['status'], condition: SQL | undefined): Promise<InvitationRow[]> {
    return this.db.asSystem(() =>
      this.db.orm.update(invitations).set({ status }).where(condition).returning(),
    );
  }
}
