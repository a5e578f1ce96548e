import type { CodeChannel } from '@latchway/shared/contracts/codes';
import { withPlainPunctuation } from '@latchway/shared/rules/chase-template';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import type { CodeRecord } from '../bookings/booking-records.service.ts';

/** What a collector is told, in their language. It names the store, never the key or its property. */
@Injectable()
export class CodeMessages {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly outbox: Outbox,
  ) {}

  passUrl({ code }: CodeRecord): string {
    return `${this.config.publicUrl}/p/${code.token}`;
  }

  /** Enough on its own, for a guest with no data connection. */
  text(record: CodeRecord): string {
    const { code } = record;
    const t = textIn(code.language);
    return [
      t('codes:message.code', { code: code.code }),
      ...this.details(record),
      t('codes:message.pass', { url: this.passUrl(record) }),
    ].join('\n');
  }

  async send(record: CodeRecord, channel: CodeChannel, to: string): Promise<void> {
    const { code, store } = record;
    const envelope = { to, tenantId: code.tenantId, aboutId: code.id };
    if (channel === 'sms') {
      await this.outbox.sms([{ ...envelope, text: withPlainPunctuation(this.text(record)) }]);
      return;
    }
    const t = textIn(code.language);
    await this.outbox.email([
      {
        ...envelope,
        language: code.language,
        subject: t('codes:message.subject', { store: store.name }),
        code: code.code,
        paragraphs: [
          t('codes:message.greeting', { name: code.recipientName }),
          ...this.details(record),
        ],
        action: { label: t('codes:message.openPass'), url: this.passUrl(record) },
      },
    ]);
  }

  private details({ code, store }: CodeRecord): string[] {
    const t = textIn(code.language);
    const moment = storeClock(store.timezone, code.language).dayAndTime;
    const from = code.validFrom > this.clock.now() ? moment(code.validFrom) : null;
    const to = code.validTo && moment(code.validTo);
    const span = from ? (to ? 'between' : 'from') : to ? 'until' : 'now';
    return [
      t('codes:message.where', { store: store.name, address: store.address }),
      t(`codes:message.${span}`, { from, to }),
      ...(code.dailyEarliest ? [t('codes:message.daily', { time: code.dailyEarliest })] : []),
      t('codes:message.help', { phone: this.config.supportPhone }),
    ];
  }
}
