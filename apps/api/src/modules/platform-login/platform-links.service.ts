import { platformLinks } from '@latchway/db/schema/users';
import type { Session } from '@latchway/shared/contracts/auth';
import type { PlatformGrant } from '@latchway/shared/contracts/platform-login';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import type { Visitor } from '../../infra/http/visitor.ts';
import { SignInService } from '../auth/sign-in.service.ts';
import { UsersService } from '../auth/users.service.ts';
import type { Identity } from './provider.ts';
import { ProvidersService } from './providers.service.ts';

const toLink = (row: typeof platformLinks.$inferSelect) => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class PlatformLinksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly providers: ProvidersService,
    private readonly signIns: SignInService,
    private readonly users: UsersService,
  ) {}

  async signIn(grant: PlatformGrant, visitor: Visitor): Promise<Session> {
    const identity = await this.providers.identify(grant);
    return this.inSystemTransaction(async () => {
      const [known] = await this.db.orm
        .select()
        .from(platformLinks)
        .where(
          and(
            eq(platformLinks.provider, grant.provider),
            eq(platformLinks.subject, identity.subject),
          ),
        );
      if (known) return this.signIns.admit(known.userId, visitor);

      // Not even a new account: its address's real owner would later sign in to a stranger's.
      if (!identity.email || !identity.isEmailVerified)
        throw new Refusal(403, 'email_unverified', 'platform-login:unverified');
      const userId = await this.users.findOrCreate(identity.email, visitor.language, identity.name);
      await this.save(userId, grant.provider, identity);
      return this.signIns.admit(userId, visitor);
    });
  }

  /** Being signed in to both proves the link, so the platform's email doesn't matter. */
  async link(userId: string, grant: PlatformGrant) {
    const identity = await this.providers.identify(grant);
    return toLink(
      await this.inSystemTransaction(() => this.save(userId, grant.provider, identity)),
    );
  }

  async list(userId: string) {
    return (
      await this.db.orm.select().from(platformLinks).where(eq(platformLinks.userId, userId))
    ).map(toLink);
  }

  async unlink(userId: string, provider: string): Promise<void> {
    found(
      await this.db.orm
        .delete(platformLinks)
        .where(and(eq(platformLinks.userId, userId), eq(platformLinks.provider, provider)))
        .returning(),
    );
  }

  private async save(userId: string, provider: string, { subject, email }: Identity) {
    const [link] = await this.db.orm
      .insert(platformLinks)
      .values({ provider, subject, userId, email, createdAt: this.clock.now() })
      .onConflictDoUpdate({
        target: [platformLinks.provider, platformLinks.subject],
        set: { email },
        setWhere: eq(platformLinks.userId, userId),
      })
      .returning();
    if (!link) throw new Refusal(409, 'already_linked', 'platform-login:alreadyLinked');
    return link;
  }

  private inSystemTransaction<T>(work: () => Promise<T>): Promise<T> {
    return this.db.asSystem(() => this.db.transaction(work));
  }
}
