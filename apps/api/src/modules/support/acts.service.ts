import { storeCodes } from '@latchway/db/schema/bookings';
import { supportConsents } from '@latchway/db/schema/support';
import { users } from '@latchway/db/schema/users';
import type { CodeChannel } from '@latchway/shared/contracts/codes';
import { canLetIn } from '@latchway/shared/rules/refusal';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor, Caller } from '../../infra/http/caller.ts';
import { found, notFound, Refusal } from '../../infra/http/refusal.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { textIn } from '../../infra/text/text.ts';
import { ownersOf } from '../bookings/booking-notices.service.ts';
import {
  BookingRecordsService,
  type BookingRecord,
  type CodeRecord,
} from '../bookings/booking-records.service.ts';
import { HandoverService } from '../bookings/handover.service.ts';
import { CodesService } from '../codes/codes.service.ts';
import { LockoutsService } from '../counter/lockouts.service.ts';
import { EventsService } from '../events/events.service.ts';
import { Audit, type Entry } from './audit.ts';

const actorOf = ({ userId, name }: Caller): Actor => ({ type: 'support', id: userId, name });

/** What an agent does for a customer. Each act is logged, and the owner sees it in Activity. */
@Injectable()
export class ActsService {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly codes: CodesService,
    private readonly events: EventsService,
    private readonly handovers: HandoverService,
    private readonly lockouts: LockoutsService,
    private readonly notifier: Notifier,
    private readonly records: BookingRecordsService,
    private readonly clock: Clock,
  ) {}

  resend(agent: Caller, codeId: string, channel: CodeChannel, reason: string): Promise<void> {
    return this.db.asSystem(async () => {
      const record = await this.collectionCode(codeId);
      const { deliveries } = await this.codes.send(codeId, channel, agent.language);
      const held = deliveries.find((each) => each.channel === channel && each.status === 'held');
      if (held) throw new Refusal(429, 'message_held', 'support:held', { reason: held.reason });
      await this.log(agent, 'resend', record, record.code.recipientName, reason);
    });
  }

  letIn(agent: Caller, codeId: string, reason: string): Promise<void> {
    return this.db.asSystem(async () => {
      const record = await this.collectionCode(codeId);
      const { tenantId, bookingId, recipientName: name } = record.code;
      if (
        (await this.db.orm.$count(supportConsents, eq(supportConsents.tenantId, tenantId))) === 0
      ) {
        throw new Refusal(403, 'help_not_allowed', 'support:noConsent');
      }
      if (!canLetIn(record, this.clock.now()))
        throw new Refusal(409, 'cannot_let_in', 'counter:cannotLetIn');
      await this.codes.letIn(codeId, actorOf(agent));
      await this.log(agent, 'let_in', record, name, reason);
      await this.notifier.send([
        {
          to: ownersOf(record),
          kind: 'support_action',
          link: `/bookings/${bookingId}`,
          email: true,
          text: (t) => ({
            title: t('support:helped', { name }),
            body: `${record.key.label}: ${reason}`,
          }),
        },
      ]);
    });
  }

  unlock(
    agent: Caller,
    storeId: string,
    bookingId: string | undefined,
    reason: string,
  ): Promise<void> {
    return this.db.asSystem(async () => {
      const record = bookingId ? await this.records.get(bookingId) : null;
      if (record && record.store.id !== storeId) throw notFound();
      if (!(await this.lockouts.lift(storeId)))
        throw new Refusal(409, 'not_locked', 'support:notLocked');
      await (record
        ? this.log(agent, 'unlock', record, record.store.name, reason)
        : this.audit.note(agent, { act: 'unlock', detail: reason, storeId, bookingIds: [] }));
    });
  }

  recordLoss(agent: Caller, bookingId: string, reason: string): Promise<void> {
    return this.db.asSystem(async () => {
      const record = await this.records.get(bookingId);
      if (!(await this.handovers.recordLoss(bookingId, actorOf(agent), reason))) {
        throw new Refusal(409, 'not_allowed_now', 'support:notStored');
      }
      // The loss is already an event of its own in Activity, with this reason.
      await this.audit.note(agent, {
        act: 'loss',
        detail: reason,
        storeId: record.store.id,
        bookingIds: [bookingId],
      });
    });
  }

  private async collectionCode(id: string): Promise<CodeRecord> {
    return found(
      await this.records
        .selectWithCode()
        .where(and(eq(storeCodes.id, id), eq(storeCodes.kind, 'collection'))),
    );
  }

  private async log(
    agent: Caller,
    act: Entry['act'],
    { booking, key, store }: BookingRecord,
    name: string,
    reason: string,
  ) {
    const [owner] = await this.db.orm
      .select({ language: users.language })
      .from(users)
      .where(eq(users.id, booking.userId));
    const note = textIn(owner?.language ?? 'en')(`support:logged.${act}`, { name, reason });
    await this.events.record([
      { key, type: 'support_action', actor: actorOf(agent), bookingId: booking.id, note },
    ]);
    await this.audit.note(agent, {
      act,
      detail: reason,
      storeId: store.id,
      bookingIds: [booking.id],
    });
  }
}
