import { supportConsents } from '@latchway/db/schema/support';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';

const tenantsRunBy = ({ userId, orgId, roles }: Caller): string[] =>
  orgId && roles.includes('manager') ? [userId, orgId] : [userId];

/** Whether support may act for an owner. It may not until they say so. */
@Injectable()
export class ConsentService {
  constructor(private readonly db: Database) {}

  async isGivenBy(caller: Caller): Promise<boolean> {
    return (
      (await this.db.orm.$count(
        supportConsents,
        inArray(supportConsents.tenantId, tenantsRunBy(caller)),
      )) > 0
    );
  }

  async set(caller: Caller, allowed: boolean): Promise<void> {
    const tenantIds = tenantsRunBy(caller);
    await (allowed
      ? this.db.orm
          .insert(supportConsents)
          .values(tenantIds.map((tenantId) => ({ tenantId })))
          .onConflictDoNothing()
      : this.db.orm.delete(supportConsents).where(inArray(supportConsents.tenantId, tenantIds)));
  }
}
