import { messages, notices } from '@latchway/db/schema/messages';
import { users } from '@latchway/db/schema/users';
import type { OutboxItem } from '@latchway/shared/contracts/service';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { emailText } from '../../infra/messages/email-html.ts';
import type { Email, Sms } from '../../infra/messages/outbox.ts';
import { Secrets } from '../../infra/security/secrets.ts';

const MOST_SHOWN = 1000;

@Injectable()
export class LocalService {
  constructor(
    private readonly db: Database,
    private readonly secrets: Secrets,
  ) {}

  async outbox(to?: string): Promise<OutboxItem[]> {
    const lists = await this.db.asSystem(() =>
      Promise.all([this.mailAndTexts(to), this.pushes(to)]),
    );
    return lists.flat().sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  }

  private async mailAndTexts(to?: string): Promise<OutboxItem[]> {
    const rows = await this.db.orm
      .select()
      .from(messages)
      .where(and(ne(messages.status, 'held'), to ? eq(messages.to, to) : undefined))
      .orderBy(desc(messages.sequence))
      .limit(MOST_SHOWN);
    return rows.map(({ channel, to, sealedContent, createdAt }) => {
      const content: Email | Sms = JSON.parse(this.secrets.open(sealedContent));
      const words =
        'text' in content
          ? { subject: null, body: content.text }
          : { subject: content.subject, body: `${content.subject}\n\n${emailText(content)}` };
      return { channel, to, ...words, at: createdAt.toISOString() };
    });
  }

  private async pushes(to?: string): Promise<OutboxItem[]> {
    const rows = await this.db.orm
      .select({ notice: notices, email: users.email })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.userId))
      .where(to ? eq(users.email, to) : undefined)
      .orderBy(desc(notices.sequence))
      .limit(MOST_SHOWN);
    return rows.map(({ notice: { title, body, createdAt }, email }) => ({
      channel: 'push',
      to: email,
      subject: title,
      body: `${title}\n\n${body}`,
      at: createdAt.toISOString(),
    }));
  }
}
