import { storeCodes } from '@latchway/db/schema/bookings';
import { CODE_CHANNELS, type CodeChannel } from '@latchway/shared/contracts/codes';
import { withPlainPunctuation } from '@latchway/shared/rules/chase-template';
import { nextValidMoment } from '@latchway/shared/rules/codes';
import { openingStateAt } from '@latchway/shared/rules/hours';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import { Outbox, type MessageRow } from '../../infra/messages/outbox.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import type { CodeRecord, CodeRow } from '../bookings/booking-records.service.ts';

/** Why a collector who was turned away can now come again. It stands in for the code's times. */
type News = 'letIn' | 'keysBack';

export const addressOf = (code: CodeRow, channel: CodeChannel): string | null =>
  channel === 'sms' ? code.recipientPhone : code.recipientEmail;

/** The recorded addresses that the code has gone to. */
const reached = (code: CodeRow) =>
  CODE_CHANNELS.flatMap((channel) => {
    const to = addressOf(code, channel);
    return to && code.sentTo.includes(to) ? { channel, to } : [];
  });

/** What a collector is told, in their language. It names the store, never the key or its property. */
@Injectable()
export class CodeMessages {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly outbox: Outbox,
  ) {}

  passUrl({ code }: CodeRecord): string {
    return `${this.config.publicUrl}/p/${code.token}`;
  }

  /** Enough on its own, for a guest with no data connection. */
  text(record: CodeRecord, news?: News): string {
    const { code } = record;
    const t = textIn(code.language);
    return [
      ...this.headline(record, news),
      t('codes:message.code', { code: code.code }),
      ...this.details(record, news),
      t('codes:message.pass', { url: this.passUrl(record) }),
    ].join('\n');
  }

  async sendToAll(record: CodeRecord, news?: News): Promise<void> {
    for (const channel of CODE_CHANNELS) {
      const to = addressOf(record.code, channel);
      if (to) await this.send(record, channel, to, news);
    }
  }

  async send(record: CodeRecord, channel: CodeChannel, to: string, news?: News): Promise<void> {
    const [message] = await this.queue(record, channel, to, news);
    if (message?.status === 'held') return;
    const sentTo = sql`array_append(array_remove(${storeCodes.sentTo}, ${to}), ${to})`;
    await this.db.orm
      .update(storeCodes)
      .set({ sentTo, isWithdrawn: false })
      .where(eq(storeCodes.id, record.code.id));
  }

  /** Undoes a withdrawal. */
  async sendAgain(record: CodeRecord): Promise<void> {
    if (!record.code.isWithdrawn) return;
    for (const { channel, to } of reached(record.code)) await this.send(record, channel, to);
  }

  /** It has no pass link, since a code is also revoked for having reached the wrong person. */
  async withdraw(record: CodeRecord): Promise<void> {
    const { code, store } = record;
    if (code.isWithdrawn || reached(code).length === 0) return;
    await this.db.orm
      .update(storeCodes)
      .set({ isWithdrawn: true })
      .where(eq(storeCodes.id, code.id));
    const t = textIn(code.language);
    const subject = t('codes:message.withdrawn', { code: code.code, store: store.name });
    const paragraphs = [
      subject,
      t('codes:message.askHost'),
      t('codes:message.help', { phone: this.config.supportPhone }),
    ];
    for (const { channel, to } of reached(code)) {
      const envelope = { to, tenantId: code.tenantId, aboutId: code.id };
      await (channel === 'sms'
        ? this.outbox.sms([{ ...envelope, text: withPlainPunctuation(paragraphs.join('\n')) }])
        : this.outbox.email([{ ...envelope, language: code.language, subject, paragraphs }]));
    }
  }

  private queue(
    record: CodeRecord,
    channel: CodeChannel,
    to: string,
    news?: News,
  ): Promise<MessageRow[]> {
    const { code, store } = record;
    const envelope = { to, tenantId: code.tenantId, aboutId: code.id };
    if (channel === 'sms')
      return this.outbox.sms([
        { ...envelope, text: withPlainPunctuation(this.text(record, news)) },
      ]);
    const t = textIn(code.language);
    const [headline] = this.headline(record, news);
    return this.outbox.email([
      {
        ...envelope,
        language: code.language,
        subject: headline ?? t('codes:message.subject', { store: store.name }),
        code: code.code,
        paragraphs: [
          t('codes:message.greeting', { name: code.recipientName }),
          ...this.details(record, news),
        ],
        action: { label: t('codes:message.openPass'), url: this.passUrl(record) },
      },
    ]);
  }

  private headline({ code, store }: CodeRecord, news?: News): string[] {
    if (!news) return [];
    const until =
      code.letInUntil && storeClock(store.timezone, code.language).time(code.letInUntil);
    return [textIn(code.language)(`codes:message.${news}`, { until })];
  }

  private details(record: CodeRecord, news?: News): string[] {
    const { code, store } = record;
    const t = textIn(code.language);
    const now = this.clock.now();
    return [
      t('codes:message.where', { store: store.name, address: store.address }),
      ...(news ? [] : this.times(record, now)),
      ...this.opening(record, news ? now : nextValidMoment(code, store.timezone, now)),
      t('codes:message.help', { phone: this.config.supportPhone }),
    ];
  }

  private times({ code, store }: CodeRecord, now: Date): string[] {
    const t = textIn(code.language);
    const moment = storeClock(store.timezone, code.language).dayAndTime;
    const from = code.validFrom > now ? moment(code.validFrom) : null;
    const to = code.validTo && moment(code.validTo);
    const span = from ? (to ? 'between' : 'from') : to ? 'until' : 'now';
    return [
      t(`codes:message.${span}`, { from, to }),
      ...(code.dailyEarliest ? [t('codes:message.daily', { time: code.dailyEarliest })] : []),
    ];
  }

  /** Nothing for a store that stays open. Otherwise a late flight would end at a locked door. */
  private opening({ code, store }: CodeRecord, arrival: Date): string[] {
    const { open, closesAt, opensAt } = openingStateAt(store, arrival);
    const change = closesAt ?? opensAt;
    if (!change) return [];
    const at = storeClock(store.timezone, code.language).dayAndTime(new Date(change));
    return [textIn(code.language)(`codes:message.${open ? 'closes' : 'closedUntil'}`, { at })];
  }
}
