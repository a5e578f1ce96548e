import { users } from '@latchway/db/schema/users';
import type { updateProfile } from '@latchway/shared/contracts/account';
import type { InputOf } from '@latchway/shared/contracts/call';
import { toE164 } from '@latchway/shared/rules/phone';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import { violates } from '../../infra/database/sql-errors.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, Refusal } from '../../infra/http/refusal.ts';
import type { Visitor } from '../../infra/http/visitor.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { textIn } from '../../infra/text/text.ts';
import { EmailedCodesService } from '../auth/emailed-codes.service.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { UsersService } from '../auth/users.service.ts';

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
    private readonly outbox: Outbox,
    private readonly codes: EmailedCodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  async update(userId: string, changes: InputOf<typeof updateProfile>): Promise<void> {
    const { name, language } = changes;
    const phone = changes.phone && toE164(changes.phone);
    if (changes.phone && !phone) throw new FieldRefusal('phone', 'validation:phone');
    if (name) await this.users.rename(userId, name);
    if (phone !== undefined || language)
      await this.db.orm.update(users).set({ phone, language }).where(eq(users.id, userId));
  }

  /** Answers the same whether or not the address is taken; only its owner gets to find out. */
  async requestEmailChange({ userId }: Caller, email: string, visitor: Visitor): Promise<void> {
    if (email === (await this.users.get(userId)).email)
      throw new FieldRefusal('email', 'account:sameEmail');
    await this.codes.send({ email, movingUserId: userId }, visitor);
  }

  async confirmEmailChange(
    { userId, language, credential }: Caller,
    email: string,
    code: string,
  ): Promise<void> {
    await this.codes.spend({ email, movingUserId: userId }, code);
    const before = await this.users.get(userId);
    try {
      await this.db.orm.update(users).set({ email }).where(eq(users.id, userId));
    } catch (error) {
      throw violates(error, 'users_email_unique')
        ? new Refusal(409, 'email_taken', 'account:emailTaken')
        : error;
    }
    // People move because the old mailbox is no longer theirs, and it may have let others in.
    await this.sessions.endAll(userId, credential.id);
    const t = textIn(language);
    const body = t('account:moved.body', { email, phone: this.config.supportPhone });
    await this.outbox.email([
      { to: before.email, language, subject: t('account:moved.subject'), paragraphs: [body] },
    ]);
  }
}
