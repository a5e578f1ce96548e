import { keys } from '@latchway/db/schema/keys';
import { storePartners } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import type { User } from '@latchway/shared/contracts/auth';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';

/** A name to start with: `ana.silva@` gives Ana Silva. */
function nameFrom(email: string): string {
  const mailbox = email.split('@')[0]!.slice(0, 80);
  if (!/^[a-z]+([._][a-z]+)+$/.test(mailbox)) return mailbox;
  return mailbox
    .split(/[._]/)
    .map((word) => word[0]!.toUpperCase() + word.slice(1))
    .join(' ');
}

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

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
  async findOrCreate(email: string, language: Language, name = nameFrom(email)): Promise<string> {
    const rows = await this.db.orm
      .insert(users)
      .values({ email, name, language, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    return found(rows).id;
  }

  /** A key shows who has it now, so it follows. The log keeps names as they were. */
  async rename(id: string, name: string): Promise<void> {
    await this.db.orm.update(users).set({ name }).where(eq(users.id, id));
    await this.db.orm.update(keys).set({ holderName: name }).where(eq(keys.holderId, id));
  }
}
