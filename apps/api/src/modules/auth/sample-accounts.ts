import { orgs } from '@latchway/db/schema/orgs';
import { sessions, users } from '@latchway/db/schema/users';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';
import { Samples } from '../../infra/samples.ts';

const ROLES = ['host', 'manager', 'staff', 'partner', 'support', 'admin'] as const;

const emailOf = (role: string): string => `${role}@example.com`;

@Injectable()
export class SampleAccounts {
  constructor(
    private readonly db: Database,
    samples: Samples,
  ) {
    samples.add({
      name: 'accounts',
      order: 0,
      load: () => this.load(),
      retire: () => this.retire(),
    });
  }

  private async load(): Promise<void> {
    const office = found(
      await this.db.orm.insert(orgs).values({ name: 'Sample Lettings' }).returning(),
    );
    await this.db.orm.insert(users).values(
      ROLES.map((role) => ({
        email: emailOf(role),
        name: `Sample ${role}`,
        roles: [role],
        orgId: role === 'manager' || role === 'staff' ? office.id : null,
      })),
    );
  }

  private async retire(): Promise<void> {
    await this.db.orm
      .update(users)
      .set({ roles: [] })
      .where(inArray(users.email, ['partner', 'support', 'admin'].map(emailOf)));
    // The fixed sign-in code opened any account, so no local session proves who holds it.
    await this.db.orm.delete(sessions);
  }
}
