import { supportMessages, supportThreads } from '@latchway/db/schema/support';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import { id, instant, type Page } from '@latchway/shared/contracts/fields';
import type {
  listThreads,
  SupportMessage,
  SupportThread,
} from '@latchway/shared/contracts/support';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { Clock, HOUR } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { Limits } from '../../infra/security/limits.ts';
import { Replies } from './replies.ts';

const MESSAGES_AN_HOUR = { max: 30, windowMs: HOUR };
const PREVIEW_LENGTH = 90;

type Paging = { cursor?: string; limit: number };
type Customer = Pick<
  typeof supportThreads.$inferInsert,
  'userId' | 'codeId' | 'bookingId' | 'name' | 'email' | 'language'
>;

const toMessage = (row: typeof supportMessages.$inferSelect): SupportMessage => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
const previewOf = (body: string): string =>
  [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');

/** Conversations with support. Row security shows a person their own, and an agent all. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly live: Live,
    private readonly replies: Replies,
  ) {}

  async writeAsUser({ userId, name, language }: Caller, body: string): Promise<SupportMessage> {
    const { email } = found(
      await this.db.orm.select({ email: users.email }).from(users).where(eq(users.id, userId)),
    );
    return this.receive({ userId, name, email, language }, body);
  }

  /** The pass's token has already proved who this is. */
  writeFromPass(collector: Customer & { codeId: string }, body: string): Promise<SupportMessage> {
    return this.db.asSystem(() => this.receive(collector, body));
  }

  messagesOfUser(userId: string, paging: Paging): Promise<Page<SupportMessage>> {
    return this.messages(eq(supportThreads.userId, userId), paging);
  }

  messagesOfPass(codeId: string, paging: Paging): Promise<Page<SupportMessage>> {
    return this.db.asSystem(() => this.messages(eq(supportThreads.codeId, codeId), paging));
  }

  async messagesOfThread(threadId: string, paging: Paging): Promise<Page<SupportMessage>> {
    found(await this.db.orm.select().from(supportThreads).where(eq(supportThreads.id, threadId)));
    return this.messages(eq(supportThreads.id, threadId), paging);
  }

  async inbox({
    status,
    cursor,
    limit,
  }: InputOf<typeof listThreads>): Promise<Page<SupportThread>> {
    const after = readCursor(cursor, z.tuple([instant, id]));
    const rows = await this.db.orm
      .select()
      .from(supportThreads)
      .where(
        and(
          eq(supportThreads.status, status),
          after &&
            sql`(${supportThreads.updatedAt}, ${supportThreads.id}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(supportThreads.updatedAt), desc(supportThreads.id))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      (row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }),
      (row) => [row.updatedAt, row.id],
    );
  }

  async reply(agent: Caller, threadId: string, body: string): Promise<SupportMessage> {
    const thread = found(
      await this.db.orm
        .update(supportThreads)
        .set({ status: 'answered', preview: previewOf(body), updatedAt: this.clock.now() })
        .where(eq(supportThreads.id, threadId))
        .returning(),
    );
    await this.replies.announce(thread, body);
    return this.append(threadId, 'agent', agent.name, body);
  }

  async close(threadId: string): Promise<void> {
    found(
      await this.db.orm
        .update(supportThreads)
        .set({ status: 'closed' })
        .where(eq(supportThreads.id, threadId))
        .returning(),
    );
    this.live.changed('support');
  }

  private async receive(customer: Customer, body: string): Promise<SupportMessage> {
    await this.limits.enforce(`support:${customer.userId ?? customer.codeId}`, MESSAGES_AN_HOUR);
    const latest = {
      ...customer,
      status: 'waiting' as const,
      preview: previewOf(body),
      updatedAt: this.clock.now(),
    };
    const thread = found(
      await this.db.orm
        .insert(supportThreads)
        .values(latest)
        .onConflictDoUpdate({
          target: customer.userId ? supportThreads.userId : supportThreads.codeId,
          set: { ...latest, email: customer.email ?? undefined },
        })
        .returning({ id: supportThreads.id }),
    );
    return this.append(thread.id, 'customer', customer.name, body);
  }

  private async append(
    threadId: string,
    author: SupportMessage['author'],
    authorName: string,
    body: string,
  ) {
    const rows = await this.db.orm
      .insert(supportMessages)
      .values({ threadId, author, authorName, body, createdAt: this.clock.now() })
      .returning();
    this.live.changed('support');
    return toMessage(found(rows));
  }

  private async messages(ofThread: SQL, { cursor, limit }: Paging): Promise<Page<SupportMessage>> {
    const before = readCursor(cursor, z.int());
    const rows = await this.db.orm
      .select({ message: supportMessages })
      .from(supportMessages)
      .innerJoin(supportThreads, eq(supportThreads.id, supportMessages.threadId))
      .where(and(ofThread, before === undefined ? undefined : lt(supportMessages.sequence, before)))
      .orderBy(desc(supportMessages.sequence))
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      ({ message }) => toMessage(message),
      ({ message }) => message.sequence,
    );
  }
}
