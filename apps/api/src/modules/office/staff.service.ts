import { orgs } from '@latchway/db/schema/orgs';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import type {
  OfficeRole,
  removeStaff,
  setStaffRole,
  StaffMember,
} from '@latchway/shared/contracts/office';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { onePage } from '../../infra/database/paging.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, forbidden, found, Refusal } from '../../infra/http/refusal.ts';
import { MembershipsService } from '../auth/memberships.service.ts';
import { CustodyService } from '../fobs/custody.service.ts';

@Injectable()
export class StaffService {
  constructor(
    private readonly db: Database,
    private readonly custody: CustodyService,
    private readonly memberships: MembershipsService,
  ) {}

  async list(orgId: string): Promise<Page<StaffMember>> {
    const members = await this.db.orm
      .select({
        id: users.id,
        name: users.name,
        email: users.email,
        role: sql<OfficeRole>`case when 'manager' = any (users.roles) then 'manager' else 'staff' end`,
        keysHeld: sql<number>`(select count(*)::int from keys where keys.holder_id = users.id and keys.tenant_id = users.org_id)`,
      })
      .from(users)
      .where(eq(users.orgId, orgId))
      .orderBy(sql`lower(${users.name})`, users.id);
    return onePage(members);
  }

  async setRole(caller: Caller, { id, role }: InputOf<typeof setStaffRole>): Promise<void> {
    const { others } = await this.lockStaff(caller, id);
    if (role !== 'manager') requireManagerAmong(others);
    const roles = sql`array_append(array_remove(array_remove(roles, 'manager'), 'staff'), ${role}::text)`;
    await this.db.asSystem(() => this.db.orm.update(users).set({ roles }).where(eq(users.id, id)));
  }

  async remove(caller: Caller, { id, handOverTo }: InputOf<typeof removeStaff>): Promise<void> {
    const { member, others } = await this.lockStaff(caller, id);
    requireManagerAmong(others);
    if (member.keysHeld > 0 && !handOverTo) {
      throw new Refusal(409, 'staff_holds_keys', 'office:errors.holdsKeys', {
        name: member.name,
        count: member.keysHeld,
      });
    }
    if (handOverTo) {
      const to = handOverTo === 'office' ? null : others.find((other) => other.id === handOverTo);
      if (to === undefined) throw new FieldRefusal('handOverTo', 'office:errors.notColleague');
      await this.custody.handOver(actorOf(caller), { orgId: caller.orgId!, fromUserId: id, to });
    }
    await this.memberships.removeFromOffice(id);
  }

  /** Changes to one office's staff take turns, so two managers can't remove each other at once. */
  private async lockStaff(caller: Caller, memberId: string) {
    await this.db.orm
      .select({ id: orgs.id })
      .from(orgs)
      .where(eq(orgs.id, caller.orgId!))
      .for('no key update');
    const { items } = await this.list(caller.orgId!);
    if (!items.some(({ id, role }) => id === caller.userId && role === 'manager'))
      throw forbidden();
    return {
      member: found(items.filter(({ id }) => id === memberId)),
      others: items.filter(({ id }) => id !== memberId),
    };
  }
}

function requireManagerAmong(members: StaffMember[]): void {
  if (!members.some(({ role }) => role === 'manager'))
    throw new Refusal(409, 'last_manager', 'office:errors.lastManager');
}
