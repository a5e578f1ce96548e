import { randomUUID } from 'node:crypto';
import { contacts } from '@latchway/db/schema/contacts';
import { contactReplies } from '@latchway/db/schema/fobs';
import { keys } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import type { ContactReply, ReplyForm } from '@latchway/shared/contracts/contact-replies';
import { withPlainPunctuation } from '@latchway/shared/rules/chase-template';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { Outbox } from '../../infra/messages/outbox.ts';
import { Limits } from '../../infra/security/limits.ts';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import { EventsService } from '../events/events.service.ts';
import { CustodyService } from '../fobs/custody.service.ts';
import { Offices, type Office } from './offices.ts';
import { withoutLinks } from './reminder-texts.ts';
import { ReplyLinks } from './reply-links.ts';

const REPLIES_A_DAY = 5;
const MAX_LISTED = 100;

export interface ChasedLoan {
  key: typeof keys.$inferSelect;
  office: Office;
  reply: typeof contactReplies.$inferSelect | null;
}

const isOfThisLoan = and(
  eq(contactReplies.keyId, keys.id),
  eq(contactReplies.lentAt, keys.movedAt),
);

/** What a chased contact says, and a manager's answer to it. A reply alone moves nothing. */
@Injectable()
export class RepliesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly custody: CustodyService,
    private readonly events: EventsService,
    private readonly limits: Limits,
    private readonly links: ReplyLinks,
    private readonly notifier: Notifier,
    private readonly offices: Offices,
    private readonly outbox: Outbox,
  ) {}

  /** Null for a made-up link and for a loan that has ended alike. */
  loanFor(token: string): Promise<ChasedLoan | null> {
    const keyId = this.links.keyIdIn(token);
    return this.db.asSystem(async () => {
      if (!keyId) return null;
      const [row] = await this.db.orm
        .select({ key: keys, reply: contactReplies })
        .from(keys)
        .leftJoin(contactReplies, isOfThisLoan)
        .where(eq(keys.id, keyId));
      if (row?.key.holderType !== 'contact' || !this.links.isFor(token, row.key)) return null;
      return { ...row, office: await this.officeOf(row.key.tenantId) };
    });
  }

  /** Returns false once the link has been used too often today. */
  async receive({ key }: ChasedLoan, { kind, days, note }: ReplyForm): Promise<boolean> {
    const [use] = await this.limits.count([`contact-reply:${key.id}:${key.holderId}`], DAY);
    if (use! > REPLIES_A_DAY) return false;

    const now = this.clock.now();
    const from = Math.max(now.getTime(), key.dueAt?.getTime() ?? 0);
    // A new id each time, so that a manager never confirms a reply that they haven't read.
    const reply = {
      id: randomUUID(),
      tenantId: key.tenantId,
      keyId: key.id,
      lentAt: key.movedAt!,
      kind,
      requestedDueAt: kind === 'more_time' ? new Date(from + days * DAY) : null,
      note,
      repliedAt: now,
      decision: null,
    };
    const values = { name: key.holderName, label: key.label };
    await this.db.asTenant(key.tenantId, async () => {
      await this.db.orm
        .insert(contactReplies)
        .values(reply)
        .onConflictDoUpdate({ target: contactReplies.keyId, set: reply });
      await this.events.record([
        {
          key,
          type: 'contact_replied',
          actor: { type: 'contact', id: key.holderId, name: key.holderName ?? '' },
          note,
        },
      ]);
      await this.notifier.send([
        {
          to: [key.tenantId],
          kind: 'contact_replied',
          link: `/keys/${key.id}`,
          email: true,
          text: (t) => ({
            title: t(`reminders:replied.${kind}`, values),
            body: t('reminders:replied.body'),
          }),
        },
      ]);
    });
    return true;
  }

  async waiting(keyId?: string): Promise<ContactReply[]> {
    const rows = await this.selectWaiting(keyId ? eq(keys.id, keyId) : undefined);
    return rows.map((row) => ({
      ...row,
      contactName: row.contactName ?? '',
      requestedDueAt: row.requestedDueAt?.toISOString() ?? null,
      repliedAt: row.repliedAt.toISOString(),
    }));
  }

  async decide(caller: Caller, id: string, confirm: boolean): Promise<void> {
    const isThisReply = eq(contactReplies.id, id);
    const { keyId } = found(
      await this.db.orm
        .select({ keyId: contactReplies.keyId })
        .from(contactReplies)
        .where(isThisReply),
    );
    const key = await this.custody.lock(keyId);
    const [reply] = await this.selectWaiting(isThisReply);
    if (!reply) throw new Refusal(409, 'reply_settled', 'reminders:settled');
    await this.db.orm
      .update(contactReplies)
      .set({ decision: confirm ? 'confirmed' : 'declined' })
      .where(isThisReply);

    const { requestedDueAt: dueAt, phone } = reply;
    const actor = actorOf(caller);
    if (confirm && dueAt) await this.custody.changeDueTime(actor, keyId, dueAt);
    else if (confirm) await this.custody.moveAll([key], { actor, holder: null });
    if (!dueAt || !phone) return;

    // Someone who asked for more time needs to hear the answer.
    const { name, timezone, language } = await this.officeOf(key.tenantId);
    const values = {
      office: withPlainPunctuation(name),
      label: key.label,
      time: storeClock(timezone, language).dayAndTime(dueAt),
    };
    const text = withoutLinks(
      textIn(language)(`reminders:sms.${confirm ? 'extended' : 'notExtended'}`, values),
    );
    await this.outbox.sms([{ to: phone, tenantId: key.tenantId, aboutId: keyId, text }]);
  }

  private selectWaiting(filter: SQL | undefined) {
    return this.db.orm
      .select({
        ...getTableColumns(contactReplies),
        keyLabel: keys.label,
        propertyName: properties.name,
        contactName: keys.holderName,
        phone: contacts.phone,
      })
      .from(contactReplies)
      .innerJoin(keys, isOfThisLoan)
      .innerJoin(properties, eq(properties.id, keys.propertyId))
      .innerJoin(contacts, eq(contacts.id, keys.holderId))
      .where(and(isNull(contactReplies.decision), filter))
      .orderBy(contactReplies.repliedAt)
      .limit(MAX_LISTED);
  }

  private async officeOf(tenantId: string): Promise<Office> {
    return (await this.offices.among([tenantId])).get(tenantId)!;
  }
}
