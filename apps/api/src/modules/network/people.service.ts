import { storePartners } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { Person, removeFromTeam } from '@latchway/shared/contracts/network';
import type { Role } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { arrayContains, eq } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { forbidden, notFound, Refusal } from '../../infra/http/refusal.ts';
import { MembershipsService } from '../auth/memberships.service.ts';
import { StoresService } from '../stores/stores.service.ts';

const PERSON = { id: users.id, name: users.name, email: users.email };

/** Reads as the system: row security shows an admin no one else's account. */
@Injectable()
export class PeopleService {
  constructor(
    private readonly db: Database,
    private readonly memberships: MembershipsService,
    private readonly stores: StoresService,
  ) {}

  async partnersOf(storeId: string): Promise<Person[]> {
    await this.stores.get(storeId);
    return this.db.asSystem(() =>
      this.db.orm
        .select(PERSON)
        .from(storePartners)
        .innerJoin(users, eq(users.id, storePartners.userId))
        .where(eq(storePartners.storeId, storeId))
        .orderBy(users.email),
    );
  }

  withRole(role: Role): Promise<Person[]> {
    return this.db.asSystem(() => this.selectWithRole(role));
  }

  /** Nobody gives up their own admin role, so the network always keeps one admin. */
  async removeFromTeam(
    caller: Caller,
    { role, userId }: InputOf<typeof removeFromTeam>,
  ): Promise<void> {
    if (role === 'admin' && userId === caller.userId)
      throw new Refusal(409, 'own_role', 'network:ownRole');
    // The lock stops two admins from removing each other at once.
    const holders = await this.db.asSystem(() => this.selectWithRole(role).for('no key update'));
    const holds = (id: string) => holders.some((person) => person.id === id);
    if (role === 'admin' && !holds(caller.userId)) throw forbidden();
    if (!holds(userId)) throw notFound();
    await this.memberships.revokeRole(userId, role);
  }

  private selectWithRole(role: Role) {
    return this.db.orm
      .select(PERSON)
      .from(users)
      .where(arrayContains(users.roles, [role]))
      .orderBy(users.email);
  }
}
