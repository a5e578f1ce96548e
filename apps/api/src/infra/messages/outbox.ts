import { randomUUID } from 'node:crypto';
import { messages } from '@latchway/db/schema/messages';
import type { Delivery } from '@latchway/shared/contracts/delivery';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { desc, inArray } from 'drizzle-orm';
import { Clock, DAY } from '../clock.ts';
import { Database } from '../database/database.ts';
import { insertRows } from '../database/insert-rows.ts';
import { Secrets } from '../security/secrets.ts';
import { textIn } from '../text/text.ts';
import { Courier } from './courier.ts';
import { SendingCaps } from './sending-caps.ts';

interface Envelope {
  to: string;
  /** Whose message it is. They see how it fared, and it counts against their caps. */
  tenantId?: string;
  aboutId?: string;
  /** Dropped if still undelivered by then. Three days by default. */
  expiresAt?: Date;
}

export interface Email extends Envelope {
  language: Language;
  subject: string;
  /** Shown large. */
  code?: string;
  paragraphs: string[];
  action?: { label: string; url: string };
}

export interface Sms extends Envelope {
  tenantId: string;
  text: string;
}

export type Channel = Delivery['channel'];
export type MessageRow = Omit<typeof messages.$inferSelect, 'sequence' | 'attempts'>;

/** Queues email and SMS in the surrounding transaction. All content is plain text. */
@Injectable()
export class Outbox {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    private readonly caps: SendingCaps,
    private readonly courier: Courier,
  ) {}

  email(emails: Email[]): Promise<MessageRow[]> {
    return this.queue('email', emails);
  }

  /** A text past its sender's caps comes back `held`. */
  sms(texts: Sms[]): Promise<MessageRow[]> {
    return this.queue('sms', texts);
  }

  /** How the caller's messages about these things fared, newest first. */
  async deliveriesAbout(aboutIds: string[], language: Language): Promise<Delivery[]> {
    const rows = await this.db.orm
      .select()
      .from(messages)
      .where(inArray(messages.aboutId, aboutIds))
      .orderBy(desc(messages.sequence))
      .limit(500);
    return rows.map((row) => toDelivery(row, language));
  }

  private async queue(channel: Channel, items: (Email | Sms)[]): Promise<MessageRow[]> {
    if (items.length === 0) return [];
    const now = this.clock.now();
    const problems = await this.caps.spend(channel, items);
    const rows = items.map((item, index): MessageRow => ({
      id: randomUUID(),
      tenantId: item.tenantId ?? null,
      aboutId: item.aboutId ?? null,
      channel,
      to: item.to,
      sealedContent: this.secrets.seal(JSON.stringify(item)),
      status: problems[index] ? 'held' : this.courier.carries(channel) ? 'waiting' : 'sent',
      problem: problems[index] ?? null,
      nextAttemptAt: now,
      expiresAt: item.expiresAt ?? this.clock.after(3 * DAY),
      createdAt: now,
    }));
    await this.db.asSystem(() => this.db.query(...insertRows(messages, rows)));
    this.db.afterCommit(() => this.courier.wake(channel));
    return rows;
  }
}

export const toDelivery = (row: MessageRow, language: Language): Delivery => ({
  id: row.id,
  aboutId: row.aboutId,
  channel: row.channel,
  to: row.to,
  status: row.status,
  reason: row.problem && textIn(language)(`delivery:${row.problem}`),
  createdAt: row.createdAt.toISOString(),
});
