import { orgs } from '@latchway/db/schema/orgs';
import { storePartners } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { User } from '@latchway/shared/contracts/auth';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';
import { Samples } from '../../infra/samples.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    samples: Samples,
  ) {
    samples.add('accounts', 0, () => this.addSampleAccounts());
  }

  async get(id: string): Promise<User> {
    const user = found(await this.db.orm.select().from(users).where(eq(users.id, id)));
    const posts = await this.db.orm
      .select()
      .from(storePartners)
      .where(eq(storePartners.userId, id));
    return {
      ...user,
      storeIds: posts.map(({ storeId }) => storeId),
      createdAt: user.createdAt.toISOString(),
    };
  }

  /** Needs the system's scope. */
  async findOrCreate(
    email: string,
    language: Language,
    name = email.split('@')[0]!,
  ): Promise<string> {
    const rows = await this.db.orm
      .insert(users)
      .values({ email, name, language, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    return found(rows).id;
  }

  private async addSampleAccounts(): Promise<void> {
    const office = found(
      await this.db.orm.insert(orgs).values({ name: 'Sample Lettings' }).returning(),
    );
    const roles = ['host', 'manager', 'staff', 'partner', 'support', 'admin'] as const;
    await this.db.orm.insert(users).values(
      roles.map((role) => ({
        email: `${role}@example.com`,
        name: `Sample ${role}`,
        roles: [role],
        orgId: role === 'manager' || role === 'staff' ? office.id : null,
      })),
    );
  }
}
