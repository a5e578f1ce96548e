import { invitations } from '@latchway/db/schema/invitations';
import { orgs } from '@latchway/db/schema/orgs';
import { storePartners } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { chooseMode } from '@latchway/shared/contracts/auth';
import type { InputOf } from '@latchway/shared/contracts/call';
import { OFFICE_ROLES, type InvitedRole } from '@latchway/shared/contracts/invitations';
import type { Role } from '@latchway/shared/contracts/vocabulary';
import { isKnownCountry } from '@latchway/shared/rules/phone';
import { isTimeZone } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { textIn } from '../../infra/text/text.ts';
import { SessionsService } from './sessions.service.ts';
import { TenantsService } from './tenants.service.ts';

type Person = typeof users.$inferSelect;

export interface OfficeTies {
  holdsKeys: boolean;
  isOnlyMember: boolean;
  /** Of an office that has other members. */
  isLastManager: boolean;
  officeHasRecords: boolean;
}

const OFFICE_TIES = {
  text: `with others as (select roles from users where org_id = $2 and id <> $1)
    select exists (select from keys where holder_id = $1 and tenant_id = $2 and status = 'out') as "holdsKeys",
      not exists (select from others) as "isOnlyMember",
      exists (select from others) and not exists (select from others where 'manager' = any (roles)) as "isLastManager",
      exists (select from properties where tenant_id = $2)
        or exists (select from contacts where tenant_id = $2) as "officeHasRecords"`,
};

/** Who belongs where. It acts as the system, so callers check who may ask. */
@Injectable()
export class MembershipsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly sessions: SessionsService,
    private readonly tenants: TenantsService,
  ) {}

  chooseMode(
    userId: string,
    { mode, officeName, country, timezone }: InputOf<typeof chooseMode>,
  ): Promise<void> {
    return this.change(userId, async (person) => {
      setRole(person, 'host', mode !== 'office');
      if (mode === 'host') return this.leaveOffice(person);
      if (person.orgId) return;
      const office = {
        name: officeName ?? textIn(person.language)('auth:officeName', { name: person.name }),
        country: country && isKnownCountry(country) ? country : undefined,
        timezone: timezone && isTimeZone(timezone) ? timezone : undefined,
        createdAt: this.clock.now(),
      };
      person.orgId = found(await this.db.orm.insert(orgs).values(office).returning()).id;
      setRole(person, 'manager', true);
    });
  }

  /** Someone who made an office by mistake, and never used it, gives it up for this one. */
  joinOffice(userId: string, orgId: string, role: Role): Promise<void> {
    return this.change(userId, async (person) => {
      if (person.orgId === orgId) return;
      if (person.orgId) {
        const { isOnlyMember, officeHasRecords } = await this.officeTies(userId, person.orgId);
        if (!isOnlyMember || officeHasRecords)
          throw new Refusal(409, 'in_another_office', 'auth:inAnotherOffice');
        await this.leaveOffice(person);
      }
      person.orgId = orgId;
      setRole(person, role, true);
      this.live.changed(orgId);
    });
  }

  joinStore(userId: string, storeId: string): Promise<void> {
    return this.change(userId, async (person) => {
      await this.db.orm.insert(storePartners).values({ userId, storeId }).onConflictDoNothing();
      setRole(person, 'partner', true);
    });
  }

  grantRole(userId: string, role: Role): Promise<void> {
    return this.change(userId, async (person) => setRole(person, role, true));
  }

  removeFromOffice(userId: string): Promise<void> {
    return this.change(userId, async (person) => {
      await this.detachFromOffice(person);
      await this.sessions.endAll(userId);
    });
  }

  removeFromStore(userId: string, storeId: string): Promise<void> {
    return this.change(userId, async (person) => {
      const theirs = eq(storePartners.userId, userId);
      found(
        await this.db.orm
          .delete(storePartners)
          .where(and(theirs, eq(storePartners.storeId, storeId)))
          .returning(),
      );
      setRole(person, 'partner', (await this.db.orm.$count(storePartners, theirs)) > 0);
      await this.sessions.endAll(userId);
    });
  }

  revokeRole(userId: string, role: 'support' | 'admin'): Promise<void> {
    return this.change(userId, async (person) => {
      setRole(person, role, false);
      if (role === 'admin') await this.withdrawInvitationsBy(userId, ['support', 'admin']);
      await this.sessions.endAll(userId);
    });
  }

  /** Locks the office, so that two managers can't each count on the other to stay. */
  officeTies(userId: string, orgId: string): Promise<OfficeTies> {
    return this.db.asSystem(async () => {
      await this.db.orm.select({ id: orgs.id }).from(orgs).where(eq(orgs.id, orgId)).for('update');
      return found((await this.db.query<OfficeTies>(OFFICE_TIES, [userId, orgId])).rows);
    });
  }

  private async leaveOffice(person: Person): Promise<void> {
    const { orgId } = person;
    if (!orgId) return;
    const ties = await this.officeTies(person.id, orgId);
    if (ties.holdsKeys) throw new Refusal(409, 'held_key', 'auth:blocked.held_key');
    if (ties.isLastManager) throw new Refusal(409, 'last_manager', 'auth:blocked.last_manager');
    if (ties.isOnlyMember && ties.officeHasRecords)
      throw new Refusal(409, 'office_in_use', 'auth:officeInUse');
    await this.detachFromOffice(person);
    if (ties.isOnlyMember) await this.tenants.erase(orgId);
  }

  private async detachFromOffice(person: Person): Promise<void> {
    if (person.orgId) this.live.changed(person.orgId);
    person.orgId = null;
    for (const role of OFFICE_ROLES) setRole(person, role, false);
    await this.db.orm.update(users).set({ orgId: null }).where(eq(users.id, person.id));
    await this.withdrawInvitationsBy(person.id, [...OFFICE_ROLES]);
  }

  /** Or a leaver could come back through an invitation to another address of theirs. */
  private async withdrawInvitationsBy(userId: string, roles: InvitedRole[]): Promise<void> {
    await this.db.orm
      .update(invitations)
      .set({ status: 'withdrawn' })
      .where(
        and(
          eq(invitations.inviterId, userId),
          eq(invitations.status, 'pending'),
          inArray(invitations.role, roles),
        ),
      );
  }

  /** Locks the person, lets `edit` change their roles and office, and saves those. */
  private change(userId: string, edit: (person: Person) => Promise<void>): Promise<void> {
    return this.db.asSystem(() =>
      this.db.transaction(async () => {
        const them = eq(users.id, userId);
        const person = found(
          await this.db.orm.select().from(users).where(them).for('no key update'),
        );
        await edit(person);
        await this.db.orm
          .update(users)
          .set({ roles: person.roles, orgId: person.orgId })
          .where(them);
        // An open stream hears what its owner could see when it opened, so it must open again.
        this.live.end(userId);
      }),
    );
  }
}

function setRole(person: Person, role: Role, isHeld: boolean): void {
  const others = person.roles.filter((held) => held !== role);
  person.roles = isHeld ? [...others, role] : others;
}
