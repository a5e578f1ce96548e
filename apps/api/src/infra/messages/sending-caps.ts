import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock, DAY } from '../clock.ts';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { Limits } from '../security/limits.ts';
import type { Channel } from './outbox.ts';

const NEW_FOR = 7 * DAY;
// Email costs nothing, but a free account could still use it to pester.
const EMAILS_PER_SMS = 10;

const cap = (fallback: number) => z.coerce.number().int().min(0).default(fallback);
const settings = z.object({
  SMS_DAILY_CAP: cap(500),
  SMS_DAILY_CAP_NEW_ACCOUNT: cap(30),
  SMS_DAILY_CAP_DESTINATION: cap(20),
});

const NEW_TENANTS = {
  name: 'new_tenants',
  text: `select id from users where id = any ($1) and created_at > $2
    union all select id from orgs where id = any ($1) and created_at > $2`,
};

@Injectable()
export class SendingCaps {
  private readonly caps: z.infer<typeof settings>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    config: Config,
  ) {
    this.caps = config.read(settings);
  }

  /** Counts the messages, and gives for each the reason to hold it, if any. */
  async spend(
    channel: Channel,
    items: { to: string; tenantId?: string }[],
  ): Promise<(string | undefined)[]> {
    const capped = items.filter(({ tenantId }) => tenantId);
    if (capped.length === 0) return [];
    const scale = channel === 'sms' ? 1 : EMAILS_PER_SMS;
    const problems = new Map<object, string>();

    const [bySender, { rows }] = await Promise.all([
      this.limits.count(
        capped.map(({ tenantId }) => `${channel}-from:${tenantId}`),
        DAY,
      ),
      this.db.asSystem(() =>
        this.db.query<{ id: string }>(NEW_TENANTS, [
          [...new Set(capped.map(({ tenantId }) => tenantId))],
          this.clock.after(-NEW_FOR),
        ]),
      ),
    ]);
    const newTenants = new Set(rows.map(({ id }) => id));
    capped.forEach((item, index) => {
      const isNew = newTenants.has(item.tenantId!);
      const most = scale * (isNew ? this.caps.SMS_DAILY_CAP_NEW_ACCOUNT : this.caps.SMS_DAILY_CAP);
      if (bySender[index]! > most) problems.set(item, isNew ? 'newAccountCap' : 'accountCap');
    });

    // What a sender can't send must not use up the recipient's allowance.
    const allowed = capped.filter((item) => !problems.has(item));
    const byRecipient = await this.limits.count(
      allowed.map(({ to }) => `${channel}-to:${to}`),
      DAY,
    );
    allowed.forEach((item, index) => {
      if (byRecipient[index]! > scale * this.caps.SMS_DAILY_CAP_DESTINATION)
        problems.set(item, 'destinationCap');
    });
    return items.map((item) => problems.get(item));
  }
}
