import { storeCodes } from '@latchway/db/schema/bookings';
import type { supportThreads } from '@latchway/db/schema/support';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Config } from '../../infra/config/config.ts';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { textIn } from '../../infra/text/text.ts';

/** Carries an agent's reply to the customer. */
@Injectable()
export class Replies {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
    private readonly live: Live,
    private readonly notifier: Notifier,
    private readonly outbox: Outbox,
  ) {}

  async announce(
    { userId, codeId, email, language }: typeof supportThreads.$inferSelect,
    body: string,
  ): Promise<void> {
    if (userId) {
      this.live.changed(userId);
      await this.notifier.send([
        {
          to: [userId],
          kind: 'support_reply',
          text: (t) => ({ title: t('support:replied'), body }),
          link: '/support',
          email: true,
        },
      ]);
    } else if (codeId && email) {
      const t = textIn(language);
      const url = await this.passLinkFor(codeId, email);
      await this.outbox.email([
        {
          to: email,
          language,
          subject: t('support:replied'),
          paragraphs: [body, t('support:answerOnPass')],
          action: url ? { label: t('support:openConversation'), url } : undefined,
        },
      ]);
    }
  }

  /** The link opens the pass, so a mistyped address must not get it: only the host's record does. */
  private async passLinkFor(codeId: string, email: string): Promise<string | null> {
    const code = found(
      await this.db.asSystem(() =>
        this.db.orm.select().from(storeCodes).where(eq(storeCodes.id, codeId)),
      ),
    );
    return code.recipientEmail === email ? `${this.config.publicUrl}/p/${code.token}/help` : null;
  }
}
